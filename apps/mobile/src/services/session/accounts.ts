import type { Membership } from "@ottempera/domain";
import { Mutex } from "async-mutex";

import { createMemberClient } from "../../api/memberClient";
import { openDatabaseFile } from "../../database/connection";
import { createAccountStore } from "../../stores/accountStore";
import type { Session } from "../../stores/sessionStore";
import { refreshAccountState, type Account } from "../../sync/account";
import { pruneConfirmedItems } from "../../sync/cleanup";
import type { AppRuntime } from "../runtime";

/** The escaping is reversible, so two servers never share a file. */
function getAccountFileName(serverUrl: string, memberId: string): string {
  return `${`${memberId}@${serverUrl}`.replace(/[^a-z0-9.-]/g, (character) => `_${character.charCodeAt(0)}_`)}.db`;
}

export async function openAccount(
  runtime: AppRuntime,
  session: Session,
  membership: Membership,
  onDeactivated: () => void,
): Promise<Account> {
  const { adapters, accountFileByName } = runtime;
  const fileName = getAccountFileName(session.serverUrl, membership.memberId);
  const databaseFile = accountFileByName.get(fileName) ?? (await openDatabaseFile(adapters.sqlite, fileName));
  accountFileByName.set(fileName, databaseFile);

  const api = createMemberClient({ ...session, orgId: membership.orgId, onDeactivated });
  const account = { ...databaseFile, membership, adapters, api, store: createAccountStore(), syncMutex: new Mutex() };
  await pruneConfirmedItems(account);
  await refreshAccountState(account);
  return account;
}

/** Resolves once no sync of `account` is running, so that nothing writes to its cache afterwards. */
export function closeAccount(account: Account): Promise<void> {
  account.api.closeClient();
  return account.syncMutex.waitForUnlock();
}
