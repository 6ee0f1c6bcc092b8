import assert from "node:assert/strict";

import { COLLECTION_NAMES } from "@ottempera/domain";

import { resolveRejections } from "./deviceEvents";
import { isInItems } from "./ledger";
import { getCacheTable } from "../../apps/mobile/src/database/cache";
import { discardItem } from "../../apps/mobile/src/sync/attention";
import { findRejectedItem } from "../support/sync";

async function synchronizeDevices({ devices }) {
  for (const device of devices) {
    await device.synchronize();
    assert.ifError(device.getState().syncError);
  }
}

async function assertChangesAccountedFor({ company, ledgers }) {
  const events = company.listAuditEvents();
  for (const [deviceIndex, ledger] of ledgers.entries()) {
    const attentionItems = await ledger.listAttentionItems();
    for (const change of ledger.changes) {
      const { recordId, fieldName, value, isWithdrawn } = change;
      const storedCount = events
        .filter((event) => event.entityId === recordId)
        .reduce((sum, event) => sum + change.countInDiff(event.diff), 0);
      const needsAttention = isInItems(change, attentionItems);
      const state = JSON.stringify({ deviceIndex, fieldName, value, storedCount, needsAttention, isWithdrawn });
      assert.equal(
        storedCount + Number(needsAttention) + Number(isWithdrawn),
        1,
        `change is not accounted for exactly once: ${state}`,
      );
    }
  }
}

async function resendRejections({ devices, ledgers }) {
  for (const [deviceIndex, device] of devices.entries()) {
    await resolveRejections({ device, ledger: ledgers[deviceIndex] });
    await device.synchronize();
  }
}

async function discardRejections({ devices }) {
  for (const device of devices) {
    while (device.getState().pendingCount > 0) {
      await device.runCommand(discardItem, (await findRejectedItem(device)).position);
      await device.synchronize();
    }
  }
}

async function assertCachesEqualServerViews({ devices, members }) {
  const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
  for (const [deviceIndex, device] of devices.entries()) {
    const { records } = await members[deviceIndex].pullChanges();
    for (const collection of COLLECTION_NAMES) {
      const table = getCacheTable(collection);
      const rows = await device.getAccount().database.select({ record: table.record }).from(table);
      assert.deepEqual(
        { deviceIndex, [collection]: indexById(rows.map((row) => row.record)) },
        { deviceIndex, [collection]: indexById(records[collection]) },
      );
    }
  }
}

async function assertAuditChainValid({ company }) {
  assert.equal((await company.admin.get("/audit-events/verification")).body.isChainValid, true);
}

export async function assertEndConditions(environment) {
  await synchronizeDevices(environment);
  await assertChangesAccountedFor(environment);
  await resendRejections(environment);
  await assertChangesAccountedFor(environment);
  // A cache shows the user's draft until they resolve it, so it can equal the server's view only afterwards.
  await discardRejections(environment);
  await synchronizeDevices(environment);
  await assertCachesEqualServerViews(environment);
  await assertAuditChainValid(environment);
}
