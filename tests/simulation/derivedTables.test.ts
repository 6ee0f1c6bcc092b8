import { expect, it } from "vitest";

import { runSchedules } from "./schedule";
import { assertDerivedTablesCurrent } from "../support/derivedTables";

function addAssertionAfterSync(device) {
  const { synchronize } = device;
  device.synchronize = async () => {
    const account = device.getAccount();
    // A restart waits for `syncMutex`, so it does not reopen the database during the assertion.
    await Promise.all([
      synchronize(),
      account.syncMutex.runExclusive(() => account.runTransaction(assertDerivedTablesCurrent)),
    ]);
  };
}

it("keeps the summary and search tables equal to the cache through pulls, edits, discards and resets", async () => {
  const parameters = { seed: 1, numRuns: 10, endOnFailure: true };

  await expect(runSchedules(parameters, addAssertionAfterSync)).resolves.toBeUndefined();
}, 300_000);
