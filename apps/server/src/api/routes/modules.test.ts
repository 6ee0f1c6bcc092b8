import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, it } from "vitest";

import { createCompany } from "../../../../../tests/support/company";
import { adoptObligation } from "../../../../../tests/support/obligations";
import { switchModule } from "../../../../../tests/support/records";
import { markOverdueActivities } from "../../tasks/jobs/markOverdueActivities";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

it.each([
  ["the core module", "core", 422, "core_module_required"],
  ["an unknown module", "payroll", 404, "not_found"],
])("refuses to disable %s", async (_name, moduleKey, status, code) => {
  expect(await company.admin.put(`/modules/${moduleKey}`, { enabled: false })).toMatchObject({
    status,
    body: { code },
  });
});

it("audits a repeated switch once", async () => {
  await switchModule(company, "privacy", true);
  const orgModule = await switchModule(company, "privacy", true);

  expect(company.listAuditEvents(orgModule.id)).toHaveLength(1);
});

describe("a disabled module", () => {
  let process;
  let activity;
  let cursor;

  beforeEach(async () => {
    await switchModule(company, "privacy", true);
    const adoption = await adoptObligation(company, "privacy_training", { date: "2027-01-10" });
    process = adoption.process;
    [activity] = adoption.activities;
    ({ cursor } = await company.officer.pullChanges());
    await switchModule(company, "privacy", false);
  });

  it("has no activity in the list", async () => {
    expect((await company.officer.get("/activities")).body.items).toEqual([]);
  });

  it("resets the sync feed without its records", async () => {
    expect(await company.officer.pullChanges(cursor)).toMatchObject({
      resetReason: "scope_changed",
      records: { processes: [], activities: [] },
    });
  });

  it("is skipped by the overdue job", async () => {
    await markOverdueActivities(company.server);

    expect(company.listAuditEvents(activity.id)).toMatchObject([{ action: "create" }]);
  });

  it.each([
    ["a process edit", () => company.officer.patch(`/processes/${process.id}`, { version: 1, title: "Renamed" })],
    ["an activity edit", () => company.officer.patch(`/activities/${activity.id}`, { version: 1, title: "Renamed" })],
    ["a completion", () => company.operator.post(`/activities/${activity.id}/complete`, { version: 1 })],
    ["an attachment", () => company.operator.uploadAttachment("activity", activity.id)],
    [
      "an exclusion",
      () =>
        company.officer.post("/obligation-exclusions", {
          id: randomUUID(),
          obligationKey: "dpia_review",
          reason: "No DPIA",
        }),
    ],
  ])("answers %s with 403", async (_name, sendWrite) => {
    expect(await sendWrite()).toMatchObject({ status: 403, body: { code: "module_disabled" } });
  });

  it("returns its records unchanged once enabled", async () => {
    await switchModule(company, "privacy", true);

    expect((await company.officer.pullChanges(cursor)).records).toMatchObject({
      processes: [process],
      activities: [activity],
    });
  });
});
