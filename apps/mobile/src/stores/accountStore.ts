import type { CalendarDate, Member, Organization, Timestamp } from "@ottempera/domain";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { OutboxItem } from "../database/schema";

export interface Profile {
  member: Member;
  organization: Organization;
  enabledModuleKeys: string[];
  /** The current date in the organization's time zone. */
  today: CalendarDate;
}

export interface AccountState {
  /** Null until the first sync completes. */
  profile: Profile | null;
  /** Increases whenever a query could return a different result. */
  cacheRevision: number;
  /** Increases whenever a command commits. */
  commandCount: number;
  /** User actions that the server has not wholly stored, including those that need attention. */
  pendingCount: number;
  attentionCount: number;
  lastRejectedItem: OutboxItem | null;
  /** True when the device has no network or the last sync could not reach the server. */
  isOffline: boolean;
  isSyncing: boolean;
  /** Progress of the current pull, from 0 to 1. */
  syncProgress: number;
  lastSyncedAt: Timestamp | null;
  /** Why the last sync failed; null if it succeeded. */
  syncError: Error | null;
}

export function createAccountStore(): StoreApi<AccountState> {
  return createStore<AccountState>(() => ({
    profile: null,
    cacheRevision: 0,
    commandCount: 0,
    pendingCount: 0,
    attentionCount: 0,
    lastRejectedItem: null,
    isOffline: false,
    isSyncing: false,
    syncProgress: 0,
    lastSyncedAt: null,
    syncError: null,
  }));
}
