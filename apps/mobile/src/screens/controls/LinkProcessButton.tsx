import type { Process } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet } from "../../components/fields";
import { Button } from "../../components/ui";
import { showToast } from "../../hooks/toast";
import { useAccount } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAsyncAction, useCommand } from "../../hooks/useCommand";
import { useProcessEditConfirmation } from "../../hooks/useProcessEditConfirmation";
import { createContext } from "../../services/context";
import { updateProcess } from "../../services/processes/commands";
import { listRecords } from "../../services/records";

const NEW_PROCESS_VALUE = "new";

/** Adds an offense family to an existing process, or opens a new process with the family preset. */
export function LinkProcessButton({ offenseKey }: { offenseKey: string }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useAppNavigation();
  const confirmEdit = useProcessEditConfirmation();
  const runUpdate = useCommand(updateProcess);
  // Null while the sheet is closed.
  const [candidates, setCandidates] = useState<Process[] | null>(null);
  const label = t("controls.riskMap.linkProcess");

  const openAction = useAsyncAction(async () => {
    const processes = await listRecords(createContext(account), "processes");
    setCandidates(
      processes.filter(({ status, offenseKeys }) => status !== "pending_approval" && !offenseKeys.includes(offenseKey)),
    );
  });

  const linkAction = useAsyncAction(async (process: Process) => {
    const edit = { offenseKeys: [...process.offenseKeys, offenseKey] };
    if ((await confirmEdit(process, edit)) && (await runUpdate(process, edit))) {
      showToast("success", t("controls.riskMap.processLinked"));
    }
  });

  function selectOption(value: string): void {
    const process = candidates?.find(({ id }) => id === value);
    if (process) {
      void linkAction.run(process);
    } else {
      navigation.navigate("ProcessForm", { type: "administrative", offenseKeys: [offenseKey] });
    }
  }

  return (
    <>
      <Button label={label} isFlexible onPress={openAction.run} />
      {candidates && (
        <OptionSheet
          title={label}
          source={[
            { value: NEW_PROCESS_VALUE, label: t("controls.riskMap.createProcess") },
            ...candidates.map(({ id, title, reference }) => ({
              value: id,
              label: title,
              description: reference ?? undefined,
            })),
          ]}
          selectedValues={[]}
          onSelect={selectOption}
          onClose={() => setCandidates(null)}
        />
      )}
    </>
  );
}
