import fc from "fast-check";
import { expect, it } from "vitest";

import { deleteRecords, putRecords } from "./cache";
import { openDatabaseFile } from "./connection";
import { createFakeSqlite } from "../../../../dev/fakes/device/sqlite";
import { assertDerivedTablesCurrent } from "../../../../tests/support/derivedTables";

const idArbitrary = fc.constantFrom("a", "b", "c", "d");
const timeArbitrary = fc.constantFrom(null, "2027-01-15T09:00:00.000Z");

/** It has the fields of both an asset and an activity. Few values for each make groups and terms collide. */
const recordArbitrary = fc.record({
  id: idArbitrary,
  orgId: fc.constant("organization"),
  version: fc.nat(),
  createdAt: fc.constant("2027-01-01T09:00:00.000Z"),
  updatedAt: fc.constant("2027-01-01T09:00:00.000Z"),
  archivedAt: timeArbitrary,
  title: fc.constantFrom("", "EXT-042", "EXT-0420 ext", "Porta tagliafuoco"),
  siteId: fc.constantFrom(null, "site"),
  category: fc.constantFrom("pump", "fire_door"),
  processId: fc.constantFrom("process-1", "process-2"),
  recurrence: fc.constantFrom("none", "monthly"),
  dueDate: fc.constantFrom("2027-01-31", "2027-02-01"),
  status: fc.constantFrom("open", "done", "cancelled"),
  isLate: fc.boolean(),
  receivedAt: timeArbitrary,
});

it("keeps the summary and search tables equal to the cache through inserts, updates and deletes", async () => {
  const { database } = await openDatabaseFile(createFakeSqlite(), "account.db");

  const property = fc.asyncProperty(
    fc.constantFrom("assets", "activities"),
    fc.array(recordArbitrary),
    fc.array(idArbitrary, { maxLength: 3 }),
    async (collection, records, removedIds) => {
      await putRecords(database, collection, records);
      await deleteRecords(database, collection, removedIds);
      await assertDerivedTablesCurrent(database);
    },
  );

  await expect(fc.assert(property, { seed: 1, numRuns: 200, endOnFailure: true })).resolves.toBeUndefined();
});
