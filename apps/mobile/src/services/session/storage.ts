import type { Membership } from "@ottempera/domain";

import type { Tokens } from "../../api/tokenManager";
import { defineSetting } from "../../database/settings";
import type { SessionState } from "../../stores/sessionStore";
import type { AppRuntime } from "../runtime";

const TOKENS_KEY = "tokens";

interface StoredSession {
  serverUrl: string | null;
  /** Empty when nobody is signed in. The iOS keychain outlives an uninstall, so tokens alone prove nothing. */
  memberships: Membership[];
  selectedMemberId: string | null;
}

export const sessionSetting = defineSetting<StoredSession>("session", {
  serverUrl: null,
  memberships: [],
  selectedMemberId: null,
});

export async function readTokens({ adapters }: AppRuntime): Promise<Tokens | null> {
  return JSON.parse((await adapters.secureStore.getItem(TOKENS_KEY)) ?? "null") as Tokens | null;
}

export function writeTokens({ adapters }: AppRuntime, { accessToken, refreshToken }: Tokens): Promise<void> {
  return adapters.secureStore.setItem(TOKENS_KEY, JSON.stringify({ accessToken, refreshToken }));
}

export function deleteTokens({ adapters }: AppRuntime): Promise<void> {
  return adapters.secureStore.deleteItem(TOKENS_KEY);
}

/** Updates the session store and its stored copy. */
export function updateSessionState(
  { sessionStore, deviceDatabase }: AppRuntime,
  changes: Partial<SessionState>,
): Promise<void> {
  sessionStore.setState(changes);
  const { serverUrl, accounts, selectedMemberId } = sessionStore.getState();
  return sessionSetting.write(deviceDatabase, {
    serverUrl,
    memberships: accounts.map((account) => account.membership),
    selectedMemberId,
  });
}
