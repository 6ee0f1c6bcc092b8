import { useTranslation } from "react-i18next";

import { useAppNavigation } from "./useAppNavigation";
import { useCommand } from "./useCommand";
import { useConfirm } from "./useConfirm";
import type { CommandContext } from "../services/context";

interface ArchiveAction {
  label: string;
  icon: "archive";
  isDestructive: true;
  onPress: () => Promise<void>;
}

/** Returns the menu action that asks for confirmation, runs `archiveRecord` and leaves the record's screen. */
export function useArchiveAction(
  name: string,
  message: string,
  archiveRecord: (context: CommandContext) => Promise<void>,
): ArchiveAction {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const runArchive = useCommand(archiveRecord);
  const label = t("common.archive");
  return {
    label,
    icon: "archive",
    isDestructive: true,
    async onPress() {
      const confirmation = {
        title: t("field.archiveTitle", { name }),
        message,
        confirmLabel: label,
        isDestructive: true,
      };
      if ((await requestConfirmation(confirmation)) && (await runArchive())) {
        navigation.goBack();
      }
    },
  };
}
