import { canWriteProcess, type Process } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { HeaderMenu } from "../../components/layout";
import { useAccount, useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAsyncAction, useCommand } from "../../hooks/useCommand";
import { useConfirm } from "../../hooks/useConfirm";
import { createContext } from "../../services/context";
import { archiveProcess, listActivitiesToCancel } from "../../services/processes/commands";

export function ProcessMenu({ process }: { process: Process }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { member } = useProfile();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const runArchive = useCommand(archiveProcess);
  const isWritable = canWriteProcess(member, process) && process.archivedAt === null;

  const archiveAction = useAsyncAction(async () => {
    const activities = await listActivitiesToCancel(createContext(account), process.id);
    const confirmation = {
      title: t("processes.archiveTitle"),
      message: t("processes.archiveMessage", { activityCount: activities.length }),
      confirmLabel: t("common.archive"),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) {
      await runArchive(process);
    }
  });

  return (
    <HeaderMenu
      historyRecordId={process.id}
      actions={[
        isWritable &&
          process.status !== "pending_approval" && {
            label: t("common.edit"),
            icon: "edit",
            onPress: () => navigation.navigate("ProcessForm", { processId: process.id }),
          },
        isWritable && { label: t("common.archive"), icon: "archive", isDestructive: true, onPress: archiveAction.run },
      ]}
    />
  );
}
