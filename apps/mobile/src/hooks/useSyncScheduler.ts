import { useEffect } from "react";
import { useStore } from "zustand";

import { useIsInForeground } from "./useIsInForeground";
import type { Account } from "../sync/account";
import { startSyncScheduler } from "../sync/scheduler";

/** Syncs `account` in the foreground while it is selected or has changes to send. Returning to the foreground syncs at once. */
export function useSyncScheduler(account: Account, isSelected: boolean): void {
  const isInForeground = useIsInForeground();
  const hasChangesToSend = useStore(account.store, (state) => state.pendingCount > state.attentionCount);
  const isActive = isInForeground && (isSelected || hasChangesToSend);
  useEffect(() => (isActive ? startSyncScheduler(account) : undefined), [account, isActive]);
}
