import { refreshAccountState, type Account } from "./account";
import { pullChanges } from "./pull";
import { pushOutbox } from "./push";
import { flagWritesLostInRestore, requireCheckOfSentItems } from "./restore";
import { NetworkError } from "../api/errors";

const queuedSyncByAccount = new WeakMap<Account, Promise<void>>();

async function pushThenPull(account: Account): Promise<void> {
  await requireCheckOfSentItems(account);
  try {
    await pushOutbox(account);
  } catch (error) {
    // A server that fails one write can still serve reads, so the cache stays current while the write is retried.
    if (!(error instanceof NetworkError)) {
      await pullChanges(account);
    }
    throw error;
  }
  await pullChanges(account);
  await flagWritesLostInRestore(account);
  await refreshAccountState(account);
}

async function runSync(account: Account): Promise<void> {
  account.store.setState({ isSyncing: true });
  try {
    await pushThenPull(account);
    account.store.setState({ isSyncing: false, syncError: null, isOffline: false });
  } catch (error) {
    account.store.setState({ isSyncing: false, syncError: error as Error, isOffline: error instanceof NetworkError });
  }
}

/**
 * Resolves after a sync that started after this call; callers that wait at the same time share one.
 * It never rejects: a failure is in the store's `syncError`.
 */
export function synchronizeAccount(account: Account): Promise<void> {
  const queuedSync =
    queuedSyncByAccount.get(account) ??
    account.syncMutex.runExclusive(() => {
      queuedSyncByAccount.delete(account);
      return runSync(account);
    });
  queuedSyncByAccount.set(account, queuedSync);
  return queuedSync;
}
