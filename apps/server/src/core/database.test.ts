import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { beforeEach, expect, it, onTestFinished } from "vitest";

import { openDatabase } from "./database";
import { createTemporaryDirectory } from "../../../../tests/support/temporaryDirectory";

const FIRST_MIGRATION = `
  create table parents (id integer primary key);
  create table children (parent_id integer references parents);
  insert into parents values (1);
  insert into children values (1);`;

// The statements that drizzle-kit generates to change a column.
const REBUILD_MIGRATION = `
  pragma foreign_keys = off;
  create table __new_parents (id integer primary key, name text not null default 'unnamed');
  insert into __new_parents (id) select id from parents;
  drop table parents;
  alter table __new_parents rename to parents;
  pragma foreign_keys = on;`;

let directory;

beforeEach(() => {
  directory = createTemporaryDirectory();
  mkdirSync(join(directory, "meta"));
});

/** Opens the test's database file as a release with `migrations` would. */
function openConnection(migrations) {
  const entries = migrations.map((_migration, index) => ({ tag: String(index), when: index }));
  writeFileSync(join(directory, "meta/_journal.json"), JSON.stringify({ entries }));
  migrations.forEach((migration, index) => writeFileSync(join(directory, `${index}.sql`), migration));
  const connection = openDatabase(join(directory, "test.sqlite"), directory).$client;
  onTestFinished(() => connection.close());
  return connection;
}

it.each([
  ["journal_mode", "wal"],
  ["synchronous", 2],
  ["foreign_keys", 1],
])("reopens a file with %s = %s", (pragmaName, expectedValue) => {
  openConnection([FIRST_MIGRATION]).close();

  expect(openConnection([FIRST_MIGRATION]).pragma(pragmaName, { simple: true })).toBe(expectedValue);
});

it("applies a migration that rebuilds a referenced table", () => {
  openConnection([FIRST_MIGRATION]).close();

  const connection = openConnection([FIRST_MIGRATION, REBUILD_MIGRATION]);

  expect(connection.prepare("select name from parents join children on parent_id = id").all()).toEqual([
    { name: "unnamed" },
  ]);
});

it("enforces foreign keys after a migration", () => {
  const connection = openConnection([FIRST_MIGRATION, REBUILD_MIGRATION]);

  expect(() => connection.exec("insert into children values (2)")).toThrow("FOREIGN KEY constraint failed");
});

it("rolls back a migration that leaves a dangling reference", () => {
  openConnection([FIRST_MIGRATION]).close();

  expect(() => openConnection([FIRST_MIGRATION, "delete from parents"])).toThrow("table=children");
  expect(openConnection([FIRST_MIGRATION]).prepare("select id from parents").all()).toEqual([{ id: 1 }]);
});

it("refuses a database from a newer release", () => {
  openConnection([FIRST_MIGRATION, REBUILD_MIGRATION]).close();

  expect(() => openConnection([FIRST_MIGRATION])).toThrow(
    "schemaVersion=2 from a newer release; this release supports up to 1",
  );
});
