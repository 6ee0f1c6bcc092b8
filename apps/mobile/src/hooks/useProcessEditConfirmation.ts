import type { Process, ProcessEdit } from "@ottempera/domain";
import { useTranslation } from "react-i18next";

import { useAccount } from "./useAccount";
import { useConfirm } from "./useConfirm";
import { createContext } from "../services/context";
import { previewProcessChanges } from "../services/processes/commands";

/** Returns the function that asks before an edit that returns a process to draft. It resolves with true to proceed. */
export function useProcessEditConfirmation(): (process: Process, edit: ProcessEdit) => Promise<boolean> {
  const { t } = useTranslation();
  const account = useAccount();
  const requestConfirmation = useConfirm();
  const confirmation = {
    title: t("processes.returnToDraft.title"),
    message: t("processes.returnToDraft.message"),
    confirmLabel: t("processes.returnToDraft.confirm"),
  };
  return async (process, edit) => {
    const changes = await previewProcessChanges(createContext(account), process, edit);
    return changes.status !== "draft" || requestConfirmation(confirmation);
  };
}
