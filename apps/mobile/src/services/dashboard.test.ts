import { beforeEach, describe, expect, it } from "vitest";

import { getDashboard } from "./dashboard";
import { createCompany } from "../../../../tests/support/company";
import { createDevice } from "../../../../tests/support/device";
import { createActivity, createProcess, switchModule } from "../../../../tests/support/records";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

async function readDashboard() {
  return (await createDevice(company, company.officer)).runQuery(getDashboard);
}

async function createCompletedActivity(dueDate, completedAt) {
  const activity = await createActivity(company, { dueDate });
  await company.operator.post(`/activities/${activity.id}/complete`, { version: 1, completedAt });
}

describe("counts", () => {
  it.each([
    ["2027-01-14", { overdueCount: 1, dueSoonCount: 0 }],
    ["2027-01-15", { overdueCount: 0, dueSoonCount: 1 }],
    ["2027-01-22", { overdueCount: 0, dueSoonCount: 1 }],
    ["2027-01-23", { overdueCount: 0, dueSoonCount: 0 }],
  ])("counts an activity due on %s as %j", async (dueDate, expectedCounts) => {
    await createActivity(company, { dueDate });

    expect(await readDashboard()).toMatchObject(expectedCounts);
  });
});

describe("compliance", () => {
  it("divides on-time completions by everything that was due", async () => {
    await createCompletedActivity("2027-01-10", "2027-01-09T10:00:00Z");
    await createCompletedActivity("2027-01-10", "2027-01-12T10:00:00Z");
    await createActivity(company, { dueDate: "2027-01-11" });

    expect((await readDashboard()).compliance.total).toEqual({ onTimeCount: 1, dueCount: 3 });
  });

  it("covers the current month up to today and the five months before it", async () => {
    for (const dueDate of ["2026-07-31", "2026-08-01", "2027-01-15", "2027-01-16"]) {
      await createActivity(company, { dueDate });
    }

    expect((await readDashboard()).compliance.months.map((month) => month.dueCount)).toEqual([1, 0, 0, 0, 0, 1]);
  });

  it("excludes cancelled activities", async () => {
    const activity = await createActivity(company, { dueDate: "2027-01-10" });
    await company.officer.post(`/activities/${activity.id}/cancel`, { version: 1, reason: "Duplicate" });

    expect((await readDashboard()).compliance.total.dueCount).toBe(0);
  });

  it("excludes activities that are not legal obligations", async () => {
    const process = await createProcess(company, { type: "administrative" });
    await createActivity(company, { processId: process.id, dueDate: "2027-01-10" });

    expect((await readDashboard()).compliance.total.dueCount).toBe(0);
  });

  it("names a disabled module whose activities it omits", async () => {
    await switchModule(company, "environment", true);
    const process = await createProcess(company, { moduleKey: "environment" });
    await createActivity(company, { processId: process.id, dueDate: "2027-01-10" });
    await switchModule(company, "environment", false);

    expect((await readDashboard()).compliance).toMatchObject({
      total: { dueCount: 0 },
      omittedModuleKeys: ["environment"],
    });
  });
});
