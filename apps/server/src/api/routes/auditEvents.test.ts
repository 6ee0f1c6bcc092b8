import { parse } from "csv-parse/sync";
import { beforeEach, describe, expect, it } from "vitest";

import { createCompany } from "../../../../../tests/support/company";
import { createActivity, createProcess, createUnit } from "../../../../../tests/support/records";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

async function getPage(query) {
  return (await company.auditor.get(`/audit-events?${query}`)).body;
}

async function listLabels(query) {
  return (await getPage(query)).items.map(({ entityLabel }) => entityLabel);
}

async function createUnitsAt(timesByName) {
  for (const [name, time] of Object.entries(timesByName)) {
    company.server.clock.setTime(time);
    await createUnit(company, { name });
  }
}

async function exportRows(query, delimiter = ",") {
  return parse((await company.auditor.get(`/audit-events/export?${query}`)).bytes, {
    bom: true,
    columns: true,
    delimiter,
  });
}

describe("GET /audit-events", () => {
  it("continues a page, newest first, without the events written since", async () => {
    for (const title of ["First", "Second", "Third"]) {
      await createProcess(company, { title });
    }
    const { nextCursor } = await getPage("entityType=process&limit=1");
    await createProcess(company, { title: "Fourth" });

    expect(await listLabels(`entityType=process&cursor=${nextCursor}`)).toEqual(["Second", "First"]);
  });

  it("filters by person", async () => {
    await createUnit(company, { name: "By the admin" });
    await createProcess(company, { title: "By the officer" });

    expect(await listLabels(`actorId=${company.officer.id}`)).toEqual(["By the officer", "Test officer"]);
  });

  it("combines the record type and the action", async () => {
    const unit = await createUnit(company);
    await company.admin.patch(`/units/${unit.id}`, { version: 1, name: "Workshop" });

    expect(await listLabels("entityType=unit&action=update")).toEqual(["Workshop"]);
  });

  it("reads the dates in the organization's time zone", async () => {
    await createUnitsAt({
      Before: "2027-03-27T22:59:59.999Z",
      First: "2027-03-27T23:00:00.000Z",
      Last: "2027-03-28T21:59:59.999Z",
      After: "2027-03-28T22:00:00.000Z",
    });

    expect(await listLabels("from=2027-03-28&to=2027-03-28")).toEqual(["Last", "First"]);
  });

  it("finds every event of a day after the server's clock was set back", async () => {
    await createUnitsAt({
      Morning: "2027-02-01T08:00:00Z",
      Future: "2027-06-01T08:00:00Z",
      Evening: "2027-02-01T18:00:00Z",
    });

    expect(await listLabels("from=2027-02-01&to=2027-02-01")).toEqual(["Evening", "Morning"]);
  });

  it("includes a record's attachments in its history", async () => {
    const activity = await createActivity(company, { title: "Fire drill" });
    await company.operator.uploadAttachment("activity", activity.id, { fileName: "drill.pdf" });
    await company.operator.uploadAttachment("activity", (await createActivity(company)).id);

    expect(await listLabels(`entityId=${activity.id}`)).toEqual(["drill.pdf", "Fire drill"]);
  });

  it("shows no history of another organization's record", async () => {
    const otherCompany = await createCompany({ server: company.server, emailDomain: "other.example.com" });

    expect(await listLabels(`entityId=${otherCompany.rootUnitId}`)).toEqual([]);
  });

  it.each(["cursor=abc", "from=2027-02-31", "action=erase"])("refuses %s", async (query) => {
    expect((await getPage(query)).code).toBe("invalid_request");
  });
});

describe("GET /audit-events/export", () => {
  it("writes an event in words, at the organization's time", async () => {
    const activity = await createActivity(company, { title: "Fire drill" });
    await company.officer.patch(`/activities/${activity.id}`, { version: 1, assigneeId: company.approver.id });

    expect(await exportRows(`entityId=${activity.id}&action=update`)).toMatchObject([
      {
        "Time (Europe/Rome)": "2027-01-15 10:00:00",
        Person: "Test officer",
        Action: "Change",
        "Record type": "Activity",
        Record: "Fire drill",
        Changes: "Assignee: Test operator → Test approver",
      },
    ]);
  });

  it("starts an Italian file with a byte order mark and semicolons", async () => {
    const response = await company.auditor.get("/audit-events/export?language=it");

    expect(response.bytes.toString()).toMatch(/^\uFEFFN\.;Data e ora \(Europe\/Rome\);Persona;/);
  });

  it("keeps a formula, separators and quotes in a title as text", async () => {
    await createProcess(company, { title: "=1+1" });
    await createProcess(company, { title: 'Conformità; "unità"' });

    const rows = await exportRows("entityType=process&language=it", ";");

    expect(rows.map((row) => row.Elemento)).toEqual(['Conformità; "unità"', "'=1+1"]);
  });

  it("writes each event of a log of several pages once", async () => {
    await Promise.all(Array.from({ length: 210 }, () => createProcess(company)));

    const rows = await exportRows("entityType=process");

    expect([rows.length, new Set(rows.map((row) => row["No."])).size]).toEqual([210, 210]);
  });

  it("shortens changes that exceed a spreadsheet cell", async () => {
    const process = await createProcess(company, { description: "a".repeat(10_000), protocol: "b".repeat(10_000) });
    await company.officer.patch(`/processes/${process.id}`, {
      version: 1,
      description: "c".repeat(10_000),
      protocol: "d".repeat(10_000),
    });

    const [row] = await exportRows(`entityId=${process.id}`);

    expect(row.Changes).toHaveLength(32_001);
  });

  it("is audited with its filter", async () => {
    await exportRows("entityType=unit&from=2027-01-01");

    expect(company.listAuditEvents().at(-1)).toMatchObject({
      actorId: company.auditor.id,
      action: "export",
      entityLabel: "audit-log.csv",
      diff: { entityType: { to: "unit" }, from: { to: "2027-01-01" } },
    });
  });

  it("refuses to record a filter on a member of another organization", async () => {
    const otherCompany = await createCompany({ server: company.server, emailDomain: "other.example.com" });

    expect((await company.auditor.get(`/audit-events/export?actorId=${otherCompany.admin.id}`)).status).toBe(404);
  });
});

describe("GET /audit-events/verification", () => {
  it("returns the head of an intact chain", async () => {
    const { sequence, hash } = company.listAuditEvents().at(-1);

    expect((await company.auditor.get("/audit-events/verification")).body).toEqual({
      isChainValid: true,
      eventCount: sequence,
      headHash: hash,
    });
  });

  it("stops before a changed event", async () => {
    const connection = company.server.database.$client;
    const triggerNames = connection.prepare("select name from sqlite_schema where type = 'trigger'").pluck().all();
    triggerNames.forEach((name) => connection.exec(`drop trigger ${name}`));
    connection.exec("update audit_events set entity_label = 'Changed' where sequence = 3");

    expect((await company.auditor.get("/audit-events/verification")).body).toMatchObject({
      isChainValid: false,
      eventCount: 2,
    });
  });
});
