// The three ways to lose access: sign-out, an expired session and deactivation. None of them deletes an unsent change.
import type { Session, SessionNotice } from "../../stores/sessionStore";
import { clearCache } from "../../sync/cleanup";
import { listUnsentItems } from "../../sync/outboxQueries";
import { cancelMemberReminders } from "../reminders/schedule";
import type { AppRuntime } from "../runtime";
import { closeAccount } from "./accounts";
import { deleteTokens, updateSessionState } from "./storage";

/** Runs `callback` alone, unless `session` has ended in the meantime. */
export function runInSession(
  runtime: AppRuntime,
  session: Session | null,
  callback: (session: Session) => Promise<void>,
): Promise<void> {
  return runtime.sessionMutex.runExclusive(async () => {
    if (session && runtime.sessionStore.getState().session === session) {
      await callback(session);
    }
  });
}

async function endSession(runtime: AppRuntime, session: Session, notice: SessionNotice | null): Promise<void> {
  const { accounts } = runtime.sessionStore.getState();
  const { refreshToken } = session.tokenManager.closeSession();
  // Sign-out works offline. The device deletes the tokens either way, and unrevoked ones expire.
  void Promise.allSettled([session.http.sendRequest({ method: "POST", path: "/auth/logout", body: { refreshToken } })]);
  await deleteTokens(runtime);
  await updateSessionState(runtime, { session: null, accounts: [], selectedMemberId: null, notice });
  await Promise.all(accounts.map(closeAccount));
  await runtime.adapters.notifications.cancelAllNotifications();
  runtime.adapters.downloads.clearCache();
}

export function signOut(runtime: AppRuntime): Promise<void> {
  return runInSession(runtime, runtime.sessionStore.getState().session, async (session) => {
    const { accounts } = runtime.sessionStore.getState();
    await endSession(runtime, session, null);
    await Promise.all(accounts.map(clearCache));
  });
}

/** The caches stay, so the same user resumes without a first sync. No other user can open their files. */
export function expireSession(runtime: AppRuntime, session: Session): Promise<void> {
  return runInSession(runtime, session, () => endSession(runtime, session, { type: "expired" }));
}

/** Removes a deactivated membership. The caller holds `sessionMutex`. */
export async function removeAccount(runtime: AppRuntime, session: Session, memberId: string): Promise<void> {
  const { accounts } = runtime.sessionStore.getState();
  const account = accounts.find(({ membership }) => membership.memberId === memberId);
  if (!account) {
    return;
  }
  await closeAccount(account);
  const unsentLabels = (await listUnsentItems(account.database)).map((item) => item.label);
  const notice = {
    type: "deactivated",
    organizationName: account.membership.organizationName,
    unsentLabels: [...new Set(unsentLabels)],
  } satisfies SessionNotice;
  const otherAccounts = accounts.filter((otherAccount) => otherAccount !== account);
  await (otherAccounts.length > 0
    ? updateSessionState(runtime, { accounts: otherAccounts, notice })
    : endSession(runtime, session, notice));
  await clearCache(account);
  await cancelMemberReminders(runtime, memberId);
  runtime.adapters.downloads.clearCache();
}
