import { Mutex } from "async-mutex";
import type { TFunction } from "i18next";

import { reconcileReminders } from "./schedule";
import type { Account } from "../../sync/account";
import type { AppRuntime } from "../runtime";

/** A sync or a series of checklist taps changes the cache many times; one run after the last change is enough. */
const DEBOUNCE_MS = 500;

/** Reconciles the reminders at the start and after each change to a cache or a preference. Returns the stop function. */
export function startReminderReconciler(runtime: AppRuntime, accounts: Account[], t: TFunction): () => void {
  const mutex = new Mutex();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runReconciliation(): void {
    clearTimeout(timer);
    timer = undefined;
    mutex
      .runExclusive(() => reconcileReminders(runtime, t))
      .catch((error: unknown) => console.error("reconcileReminders failed; the next change retries it", error));
  }

  function scheduleReconciliation(): void {
    clearTimeout(timer);
    timer = setTimeout(runReconciliation, DEBOUNCE_MS);
  }

  const unsubscribeFunctions = [
    runtime.preferencesStore.subscribe(scheduleReconciliation),
    ...accounts.map(({ store }) =>
      store.subscribe((state, previousState) => {
        if (state.cacheRevision !== previousState.cacheRevision) {
          scheduleReconciliation();
        }
      }),
    ),
  ];
  scheduleReconciliation();

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    // Timers do not fire in the background, so a waiting run starts now.
    if (timer !== undefined) {
      runReconciliation();
    }
  };
}
