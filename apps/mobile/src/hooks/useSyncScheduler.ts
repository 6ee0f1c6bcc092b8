import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import type { Account } from "../sync/account";
import { startSyncScheduler } from "../sync/scheduler";

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** Syncs `account` in the foreground while it is selected or has changes to send. Returning to the foreground syncs at once. */
export function useSyncScheduler(account: Account, isSelected: boolean): void {
  const isInForeground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== "background");
  const hasChangesToSend = useStore(account.store, (state) => state.pendingCount > state.attentionCount);
  const isActive = isInForeground && (isSelected || hasChangesToSend);
  useEffect(() => (isActive ? startSyncScheduler(account) : undefined), [account, isActive]);
}
