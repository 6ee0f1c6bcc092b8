import { useTranslation } from "react-i18next";

import { showToast } from "./toast";
import { useAccount } from "./useAccount";
import { useAsyncAction } from "./useCommand";
import { hasErrorCode, NetworkError } from "../api/errors";
import { runServerCommand, type ServerContext } from "../services/context";

interface ApprovalCommand<Parameters extends unknown[]> {
  /** Resolves with true on success, and with false after it has shown the error. */
  run: (...parameters: Parameters) => Promise<boolean>;
  isRunning: boolean;
}

/** As `useServerCommand`, but it reports success, and reports a lack of network as "Approvals need a connection". */
export function useApprovalCommand<Parameters extends unknown[]>(
  command: (context: ServerContext, ...parameters: Parameters) => Promise<void>,
  successMessage: string,
): ApprovalCommand<Parameters> {
  const { t } = useTranslation();
  const account = useAccount();
  const action = useAsyncAction(async (...parameters: Parameters) => {
    try {
      await runServerCommand(account, (context) => command(context, ...parameters));
      showToast("success", successMessage);
      return true;
    } catch (error) {
      const isQueuedOffline = hasErrorCode(error, "process_changes_unsent") && account.store.getState().isOffline;
      if (!isQueuedOffline && !(error instanceof NetworkError)) {
        throw error;
      }
      showToast("error", t("approvals.offline"));
      return false;
    }
  });
  return {
    run: async (...parameters) => (await action.run(...parameters))?.result ?? false,
    isRunning: action.isRunning,
  };
}
