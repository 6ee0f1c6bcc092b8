import { beforeEach, expect, it } from "vitest";

import { systemClock } from "./context";
import { openDatabase } from "./database";
import { runTransaction } from "./transaction";
import { SERVER_MIGRATIONS_DIRECTORY } from "../../../../dev/paths";

let dependencies;
let connection;

beforeEach(() => {
  dependencies = { database: openDatabase(":memory:", SERVER_MIGRATIONS_DIRECTORY), clock: systemClock };
  connection = dependencies.database.$client;
  connection.exec("create table samples (value text, user_id text references users deferrable initially deferred)");
});

function insertSample(value, userId = null) {
  connection.prepare("insert into samples values (?, ?)").run(value, userId);
}

function listSamples() {
  return connection.prepare("select value from samples").pluck().all();
}

async function runBatch(callbacks) {
  const results = await Promise.allSettled(callbacks.map((callback) => runTransaction(dependencies, callback)));
  return results.map((result) => result.status);
}

it("rolls back only the write that throws", async () => {
  const statuses = await runBatch([
    () => insertSample("first"),
    () => {
      insertSample("second");
      throw new Error("Refused");
    },
    () => insertSample("third"),
  ]);

  expect(statuses).toEqual(["fulfilled", "rejected", "fulfilled"]);
  expect(listSamples()).toEqual(["first", "third"]);
});

it("shows a write the earlier writes of its batch", async () => {
  const [, visibleSamples] = await Promise.all([
    runTransaction(dependencies, () => insertSample("first")),
    runTransaction(dependencies, listSamples),
  ]);

  expect(visibleSamples).toEqual(["first"]);
});

it("acknowledges no write of a batch whose commit fails", async () => {
  const statuses = await runBatch([() => insertSample("first"), () => insertSample("second", "missing-user")]);

  expect(statuses).toEqual(["rejected", "rejected"]);
  expect(listSamples()).toEqual([]);
});

it("acknowledges no write of a batch that a full disk rolls back", async () => {
  connection.pragma(`max_page_count = ${connection.pragma("page_count", { simple: true })}`);

  const statuses = await runBatch([
    () => insertSample("first"),
    () => insertSample("x".repeat(100_000)),
    () => insertSample("third"),
  ]);

  expect(statuses).toEqual(["rejected", "rejected", "rejected"]);
  expect(listSamples()).toEqual([]);
});

it("commits the batch after a failed one", async () => {
  await runBatch([() => insertSample("first", "missing-user")]);
  await runBatch([() => insertSample("second")]);

  expect(listSamples()).toEqual(["second"]);
});
