import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, it } from "vitest";

import { getSuccessBody } from "../../../../../tests/support/apiClient";
import { createCompany } from "../../../../../tests/support/company";
import {
  createActivity,
  createAsset,
  createProcess,
  createSite,
  createUnit,
  switchModule,
} from "../../../../../tests/support/records";
import { createBackup, createManyUnits, updateOnServer } from "../../../../../tests/support/sync";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

function omitEmptyLists(listByCollection) {
  return Object.fromEntries(Object.entries<unknown[]>(listByCollection).filter(([, list]) => list.length > 0));
}

/** Returns what the member's feed reports after `changeServer`, without the empty collections. */
async function pullAfterChange(member, changeServer) {
  const { cursor } = await member.pullChanges();
  await changeServer();
  const { records, removedIds, resetReason } = await member.pullChanges(cursor);
  return { records: omitEmptyLists(records), removedIds: omitEmptyLists(removedIds), resetReason };
}

async function uploadAttachment(ownerType, ownerId) {
  return getSuccessBody(await company.officer.uploadAttachment(ownerType, ownerId));
}

async function createSurvey(asset, takenAt) {
  return getSuccessBody(
    await company.officer.post("/surveys", { id: randomUUID(), assetId: asset.id, condition: "good", takenAt }),
  );
}

const NO_CHANGES = { records: {}, removedIds: {}, resetReason: null };

it("reports nothing of another organization", async () => {
  const otherCompany = await createCompany({ server: company.server, emailDomain: "beta.example.com" });

  expect(await pullAfterChange(company.admin, () => createActivity(otherCompany))).toEqual(NO_CHANGES);
});

it("refuses a malformed cursor", async () => {
  expect(await company.admin.get("/sync?cursor=abc")).toMatchObject({ status: 400, body: { code: "invalid_request" } });
});

describe("an operator's scope", () => {
  const assignActivity = (activity, member) =>
    updateOnServer(company, "activities", activity.id, { assigneeId: member.id });

  it("omits other people's activities", async () => {
    const feed = await pullAfterChange(company.operator, () =>
      createActivity(company, { assigneeId: company.officer.id }),
    );

    expect(feed).toEqual(NO_CHANGES);
  });

  it("omits the e-mail addresses of colleagues", async () => {
    const { members } = (await company.operator.pullChanges()).records;

    expect(members.map(({ email }) => email).filter(Boolean)).toEqual(["operator@example.com"]);
  });

  it("gains a newly assigned activity with its process and attachments", async () => {
    const activity = await createActivity(company, { assigneeId: company.officer.id });
    const attachment = await uploadAttachment("activity", activity.id);

    const { records } = await pullAfterChange(company.operator, () => assignActivity(activity, company.operator));

    expect(records).toMatchObject({
      activities: [{ id: activity.id }],
      processes: [{ id: activity.processId }],
      attachments: [{ id: attachment.id }],
    });
  });

  it("loses a reassigned activity with its process and attachments", async () => {
    const activity = await createActivity(company);
    const attachment = await uploadAttachment("activity", activity.id);

    const { removedIds } = await pullAfterChange(company.operator, () => assignActivity(activity, company.officer));

    expect(removedIds).toEqual({
      activities: [activity.id],
      processes: [activity.processId],
      attachments: [attachment.id],
    });
  });

  it("keeps a process that another of their activities needs", async () => {
    const activity = await createActivity(company);
    await createActivity(company, { processId: activity.processId });

    const { removedIds } = await pullAfterChange(company.operator, () => assignActivity(activity, company.officer));

    expect(removedIds).toEqual({ activities: [activity.id] });
  });

  it("loses an asset that moves to another unit's site, with its survey", async () => {
    const { id: unitId } = await createUnit(company);
    const operator = await company.addMember("operator", { unitId });
    const asset = await createAsset(company, { siteId: (await createSite(company, { unitId })).id });
    const survey = await createSurvey(asset, "2027-01-10T09:00:00Z");
    const { id: siteId } = await createSite(company, { name: "Head office" });

    const { removedIds } = await pullAfterChange(operator, () =>
      updateOnServer(company, "assets", asset.id, { siteId }),
    );

    expect(removedIds).toEqual({ assets: [asset.id], surveys: [survey.id] });
  });
});

describe("retention", () => {
  it("keeps an unfinished activity of any age until it is finished", async () => {
    const activity = await createActivity(company, { dueDate: "2024-01-31" });
    expect((await company.officer.pullChanges()).records.activities).toHaveLength(1);

    const { removedIds } = await pullAfterChange(company.officer, () =>
      company.officer.post(`/activities/${activity.id}/complete`, { version: 1 }),
    );

    expect(removedIds).toEqual({ activities: [activity.id] });
  });

  it("removes a finished activity and its evidence once it was due over 13 months ago", async () => {
    const activity = await createActivity(company, { dueDate: "2025-12-20" });
    const attachment = await uploadAttachment("activity", activity.id);
    await company.officer.post(`/activities/${activity.id}/complete`, { version: 1 });

    const { removedIds } = await pullAfterChange(company.officer, () =>
      company.server.clock.setTime("2027-02-01T09:00:00Z"),
    );

    expect(removedIds).toEqual({ activities: [activity.id], attachments: [attachment.id] });
  });

  it("removes a superseded survey", async () => {
    const asset = await createAsset(company);
    const survey = await createSurvey(asset, "2027-01-10T09:00:00Z");

    const { removedIds } = await pullAfterChange(company.officer, () => createSurvey(asset, "2027-01-11T09:00:00Z"));

    expect(removedIds).toEqual({ surveys: [survey.id] });
  });

  it("does not send an older survey that arrives late", async () => {
    const asset = await createAsset(company);
    await createSurvey(asset, "2027-01-10T09:00:00Z");

    const { records } = await pullAfterChange(company.officer, () => createSurvey(asset, "2027-01-09T09:00:00Z"));

    expect(records).toEqual({});
  });
});

describe("paging", () => {
  let firstPage;
  let restoreBackup;

  beforeEach(async () => {
    await createManyUnits(company, 2100);
    await company.admin.getHeaders();
    restoreBackup = createBackup(company);
    await createUnit(company);
    firstPage = (await company.admin.get("/sync")).body;
  });

  it("delivers each record once", async () => {
    const { records } = await company.admin.pullChanges(firstPage.cursor);

    const unitIds = [...firstPage.records.units, ...records.units].map(({ id }) => id);
    expect(firstPage.hasMore).toBe(true);
    expect([unitIds.length, new Set(unitIds).size]).toEqual([2102, 2102]);
  });

  it("delivers a record again when it changes between two pages", async () => {
    await updateOnServer(company, "units", firstPage.records.units[0].id, { name: "Renamed" });

    const { records } = await company.admin.pullChanges(firstPage.cursor);

    expect(records.units.filter(({ name }) => name === "Renamed")).toHaveLength(1);
  });

  it("reports a restore between two pages, although the backup covers the first page", async () => {
    await restoreBackup();

    expect((await company.admin.pullChanges(firstPage.cursor)).resetReason).toBe("database_restored");
  });
});

describe("resets", () => {
  it.each([
    ["role", () => updateOnServer(company, "members", company.operator.id, { role: "auditor" })],
    ["unit", (unitId) => updateOnServer(company, "members", company.operator.id, { unitId })],
    ["site's unit", async (unitId) => updateOnServer(company, "sites", (await createSite(company)).id, { unitId })],
    [
      "unit's parent",
      async (parentId) =>
        updateOnServer(company, "units", (await createUnit(company, { name: "Stores" })).id, { parentId }),
    ],
  ])("sends everything again after a change of %s", async (_name, changeScope) => {
    const unit = await createUnit(company);

    const feed = await pullAfterChange(company.operator, () => changeScope(unit.id));

    expect(feed).toMatchObject({ resetReason: "scope_changed", records: { organizations: [{ name: "Acme Srl" }] } });
  });

  it("starts again without the records of a disabled module", async () => {
    await switchModule(company, "environment", true);
    await createActivity(company, { processId: (await createProcess(company, { moduleKey: "environment" })).id });

    const { resetReason, records } = await pullAfterChange(company.officer, () =>
      switchModule(company, "environment", false),
    );

    expect([resetReason, records.processes, records.activities]).toEqual(["scope_changed", undefined, undefined]);
  });

  it("reports a restore after the restored server has passed the cursor's sequence number", async () => {
    await company.admin.getHeaders();
    const restoreBackup = createBackup(company);
    await createUnit(company);

    const { resetReason } = await pullAfterChange(company.admin, async () => {
      await restoreBackup();
      await createManyUnits(company, 3);
    });

    expect(resetReason).toBe("database_restored");
  });
});

it("lists the caller's idempotency keys that have no stored write", async () => {
  await company.officer.post("/sites", { id: randomUUID(), name: "Depot" }, { "idempotency-key": "own" });
  await company.admin.post("/sites", { id: randomUUID(), name: "Annex" }, { "idempotency-key": "foreign" });

  const response = await company.officer.post("/sync/missing-writes", {
    idempotencyKeys: ["own", "foreign", "unused"],
  });

  expect(response.body).toEqual({ idempotencyKeys: ["foreign", "unused"] });
});
