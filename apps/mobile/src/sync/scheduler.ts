import { refreshAccountState, type Account } from "./account";
import { synchronizeAccount } from "./synchronize";

const POLL_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Syncs now, after each command, on reconnection and every 30 seconds; after a failure it backs off instead.
 * Returns the function that stops it.
 */
export function startSyncScheduler(account: Account): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isConnected = true;
  let isStopped = false;
  let failureCount = 0;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    timer = isStopped ? undefined : setTimeout(() => void runScheduledSync(), delayMs);
  }

  async function runScheduledSync(): Promise<void> {
    await refreshAccountState(account);
    if (isConnected) {
      await synchronizeAccount(account);
    }
    // Checked last, because a sync that outlives the connection ends by reporting the device online.
    if (!isConnected) {
      account.store.setState({ isOffline: true });
    }
    failureCount = isConnected && account.store.getState().syncError ? failureCount + 1 : 0;
    scheduleSync(
      failureCount === 0
        ? POLL_INTERVAL_MS
        : Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS),
    );
  }

  const unsubscribeFromStore = account.store.subscribe((state, previousState) => {
    if (state.commandCount !== previousState.commandCount && isConnected && state.syncError === null) {
      void runScheduledSync();
    }
  });
  // The adapter reports the current state at once, which starts the first sync.
  const unsubscribeFromNetwork = account.adapters.network.subscribeToConnection((hasNetwork) => {
    isConnected = hasNetwork;
    void runScheduledSync();
  });

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribeFromStore();
    unsubscribeFromNetwork();
  };
}
