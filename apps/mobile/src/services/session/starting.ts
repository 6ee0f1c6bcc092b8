import type { LoginRequest, LoginResponse, Membership } from "@ottempera/domain";

import { createHttpClient } from "../../api/http";
import { createTokenManager, type Tokens } from "../../api/tokenManager";
import type { Session } from "../../stores/sessionStore";
import type { Account } from "../../sync/account";
import type { AppRuntime } from "../runtime";
import { openAccount } from "./accounts";
import { expireSession, removeAccount, runInSession } from "./ending";
import { readTokens, sessionSetting, updateSessionState, writeTokens } from "./storage";

function openAccounts(runtime: AppRuntime, session: Session, memberships: Membership[]): Promise<Account[]> {
  return Promise.all(
    memberships.map((membership) =>
      openAccount(runtime, session, membership, () => {
        void runInSession(runtime, session, () => removeAccount(runtime, session, membership.memberId));
      }),
    ),
  );
}

/** Follows the memberships of a token refresh: the user may have been invited or deactivated elsewhere. */
async function updateMemberships(runtime: AppRuntime, session: Session, memberships: Membership[]): Promise<void> {
  const { accounts } = runtime.sessionStore.getState();
  const knownIds = accounts.map((account) => account.membership.memberId);
  const newAccounts = await openAccounts(
    runtime,
    session,
    memberships.filter(({ memberId }) => !knownIds.includes(memberId)),
  );
  if (newAccounts.length > 0) {
    await updateSessionState(runtime, { accounts: [...accounts, ...newAccounts] });
  }
  for (const removedId of knownIds.filter((knownId) => !memberships.some(({ memberId }) => memberId === knownId))) {
    await removeAccount(runtime, session, removedId);
  }
}

async function startSession(
  runtime: AppRuntime,
  serverUrl: string,
  tokens: Tokens,
  memberships: Membership[],
  selectedMemberId: string | null,
): Promise<void> {
  const http = createHttpClient(runtime.adapters, serverUrl);
  // The listeners run inside a sync, which a session change waits for, so they do not wait for the change.
  const tokenManager = createTokenManager(http, tokens, {
    async onRefreshed(response) {
      await writeTokens(runtime, response);
      void runInSession(runtime, session, () => updateMemberships(runtime, session, response.memberships));
    },
    onSessionRefused: () => void expireSession(runtime, session),
  });
  const session: Session = { serverUrl, http, tokenManager };
  const accounts = await openAccounts(runtime, session, memberships);
  await updateSessionState(runtime, { serverUrl, session, accounts, selectedMemberId, notice: null });
}

/** Resumes the stored session. It needs no network. */
export async function restoreSession(runtime: AppRuntime): Promise<void> {
  const { serverUrl, memberships, selectedMemberId } = await sessionSetting.read(runtime.deviceDatabase);
  if (serverUrl === null) {
    return;
  }
  runtime.sessionStore.setState({ serverUrl });
  const tokens = await readTokens(runtime);
  if (tokens && memberships.length > 0) {
    await startSession(runtime, serverUrl, tokens, memberships, selectedMemberId);
  }
}

export async function signIn(
  runtime: AppRuntime,
  { serverUrl, ...credentials }: LoginRequest & { serverUrl: string },
): Promise<void> {
  const response = await createHttpClient(runtime.adapters, serverUrl).sendRequest<LoginResponse>({
    method: "POST",
    path: "/auth/login",
    body: credentials,
  });
  const [firstMembership, ...otherMemberships] = response.memberships;
  const selectedMemberId = firstMembership && otherMemberships.length === 0 ? firstMembership.memberId : null;
  await runtime.sessionMutex.runExclusive(async () => {
    await writeTokens(runtime, response);
    await startSession(runtime, serverUrl, response, response.memberships, selectedMemberId);
  });
}

export async function requestPasswordReset(
  runtime: AppRuntime,
  { serverUrl, email }: { serverUrl: string; email: string },
): Promise<void> {
  await createHttpClient(runtime.adapters, serverUrl).sendRequest({
    method: "POST",
    path: "/auth/reset",
    body: { email },
  });
}

/** A null `memberId` returns to the organization picker. */
export function selectMembership(runtime: AppRuntime, memberId: string | null): Promise<void> {
  return updateSessionState(runtime, { selectedMemberId: memberId, notice: null });
}
