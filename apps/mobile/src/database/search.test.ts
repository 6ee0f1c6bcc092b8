import { buildBaseRecord } from "@ottempera/domain";
import fc from "fast-check";
import { expect, it } from "vitest";

import { putRecords } from "./cache";
import { openDatabaseFile } from "./connection";
import { processes } from "./schema";
import { matchIndexedSearch, matchSearch } from "./search";
import { createFakeSqlite } from "../../../../dev/fakes/device/sqlite";

async function createDatabase(titles) {
  const { database } = await openDatabaseFile(createFakeSqlite(), "account.db");
  const records = titles.map((title) => ({ ...buildBaseRecord(title, "organization", new Date(0)), title }));
  await putRecords(database, "processes", records);
  return database;
}

async function listTitles(database, condition) {
  const rows = await database.select().from(processes).where(condition).orderBy(processes.rowId);
  return rows.map(({ record }) => record.title);
}

async function searchTitles(database, search) {
  return listTitles(database, await matchIndexedSearch(database, processes, search));
}

it.each([
  ["042", ["EXT-042", "EXT-10420"]],
  ["ext-042", ["EXT-042"]],
  ["-1", ["EXT-10420"]],
  ["fuoco", ["Porta tagliafuoco dell’Unità"]],
  ["dell'unita PORTA", ["Porta tagliafuoco dell’Unità"]],
  ["асос", ["Насос"]],
  ["porta 042", []],
])("finds the titles that contain every word of %s", async (search, expectedTitles) => {
  const database = await createDatabase(["EXT-042", "EXT-10420", "Porta tagliafuoco dell’Unità", "Насос"]);

  expect(await searchTitles(database, search)).toEqual(expectedTitles);
});

it.each([250, 251, 400])("finds all %i records that share a word", async (recordCount) => {
  const database = await createDatabase(Array.from({ length: recordCount }, (_, index) => `Pump ${index}`));

  expect(await searchTitles(database, "pump")).toHaveLength(recordCount);
});

it("finds the same records with and without the index", async () => {
  const unit = fc.constantFrom("a", "à", "b", "0", "1", "-", " ");
  const database = await createDatabase(fc.sample(fc.string({ unit, minLength: 8 }), { seed: 1, numRuns: 200 }));

  const property = fc.asyncProperty(fc.string({ unit, minLength: 3, maxLength: 8 }), async (search) => {
    expect(await searchTitles(database, search)).toEqual(await listTitles(database, matchSearch(processes, search)));
  });

  await fc.assert(property, { seed: 1, numRuns: 200 });
});
