import { useAccount } from "./useAccount";
import { useAsyncAction } from "./useCommand";
import { synchronizeAccount } from "../sync/synchronize";

/** The props of a `RefreshControl`. */
export interface Refresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Pull to refresh: syncs, reports a failure, and then calls `onSynced`. */
export function useRefresh(onSynced?: () => unknown): Refresh {
  const account = useAccount();
  const syncAction = useAsyncAction(async () => {
    await synchronizeAccount(account);
    const { syncError } = account.store.getState();
    if (syncError) {
      throw syncError;
    }
    await onSynced?.();
  });
  return { refreshing: syncAction.isRunning, onRefresh: () => void syncAction.run() };
}
