import { createStore, type StoreApi } from "zustand/vanilla";

import type { ApiClient } from "../api/http";
import type { TokenManager } from "../api/tokenManager";
import type { Account } from "../sync/account";

export interface Session {
  serverUrl: string;
  http: ApiClient;
  tokenManager: TokenManager;
}

/** Why the user was taken back to Sign-in or to the organization picker. */
export type SessionNotice =
  { type: "expired" } | { type: "deactivated"; organizationName: string; unsentLabels: string[] };

export interface SessionState {
  /** The server of the current or most recent sign-in. */
  serverUrl: string;
  session: Session | null;
  accounts: Account[];
  selectedMemberId: string | null;
  notice: SessionNotice | null;
  /** Set from the tap until the navigator of that membership has opened the work. */
  tappedReminder: { memberId: string; activityId?: string } | null;
}

export function createSessionStore(serverUrl: string): StoreApi<SessionState> {
  return createStore<SessionState>(() => ({
    serverUrl,
    session: null,
    accounts: [],
    selectedMemberId: null,
    notice: null,
    tappedReminder: null,
  }));
}

export function findSelectedAccount({ accounts, selectedMemberId }: SessionState): Account | undefined {
  return accounts.find((account) => account.membership.memberId === selectedMemberId);
}
