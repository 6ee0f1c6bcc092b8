import { beforeEach, expect, it } from "vitest";

import { verifyDatabase } from "./database";
import { createCompany } from "../../../../../tests/support/company";
import { createActivity } from "../../../../../tests/support/records";

let company;

beforeEach(async () => {
  company = await createCompany();
});

/** Runs `statement` as someone with access to the database file can: without the append-only triggers. */
function executeWithoutTriggers(statement) {
  const connection = company.server.database.$client;
  for (const name of connection.prepare("select name from sqlite_schema where type = 'trigger'").pluck().all()) {
    connection.exec(`drop trigger ${name}`);
  }
  connection.exec(statement);
}

async function listFaults(headHash) {
  return (await verifyDatabase(company.server, headHash)).faults;
}

it("accepts a trail that has grown since the given head hash", async () => {
  const headHash = company.listAuditEvents().at(-1).hash;
  await company.operator.uploadAttachment("activity", (await createActivity(company)).id);

  expect(await listFaults(headHash)).toEqual([]);
});

it.each(["id", "actor_id", "entity_type", "entity_id", "entity_label", "action", "diff", "at", "hash"])(
  "detects a changed %s",
  async (column) => {
    executeWithoutTriggers(`update audit_events set ${column} = 'changed' where sequence = 3`);

    expect(await listFaults()).toEqual(['"Acme Srl": the event with sequence=3 was changed or removed']);
  },
);

it("detects a removed event", async () => {
  executeWithoutTriggers("delete from audit_events where sequence = 3");

  expect(await listFaults()).toEqual(['"Acme Srl": the event with sequence=3 was changed or removed']);
});

it("detects an emptied trail", async () => {
  executeWithoutTriggers("delete from audit_events");

  expect(await listFaults()).toEqual(['"Acme Srl": the event with sequence=1 was changed or removed']);
});

it("detects a removed tail, given the head hash", async () => {
  const headHash = company.listAuditEvents().at(-1).hash;
  executeWithoutTriggers("delete from audit_events where sequence > 3");

  expect(await listFaults(headHash)).toEqual([expect.stringContaining("no verified event has hash=")]);
});

it("detects a changed file", async () => {
  const { body } = await company.operator.uploadAttachment("activity", (await createActivity(company)).id);
  company.server.fileStorage.contentByKey.set(body.storageKey, Buffer.from("%PDF changed"));

  expect(await listFaults()).toEqual([
    `"Acme Srl": the file of attachmentId=${body.id} differs from the hash in the audit trail`,
  ]);
});
