// The device database has no statistics, so a plan is the same for any number of records.
import { beforeAll, expect, it } from "vitest";

import { listActivities } from "./activities/list";
import { listAssets } from "./assets/list";
import { listNonConformities } from "./nonConformities/list";
import { listProcesses } from "./processes/list";
import { createCompany } from "../../../../tests/support/company";
import { createDevice } from "../../../../tests/support/device";
import { recordQueryPlans } from "../../../../tests/support/statements";

const LIST_BY_TABLE = {
  activities: listActivities,
  assets: listAssets,
  non_conformities: listNonConformities,
  processes: listProcesses,
};

let device;

beforeAll(async () => {
  const company = await createCompany();
  device = await createDevice(company, company.officer);
});

async function getListPlan(tableName, filter) {
  const plans = await recordQueryPlans(device, () =>
    device.runQuery(LIST_BY_TABLE[tableName], filter, { offset: 0, limit: 50 }),
  );
  return plans.find(([firstStep]) => firstStep.includes(` ${tableName}`));
}

it.each([
  ["activities", {}, "activities_due_date"],
  ["activities", { view: "done", moduleKey: "core" }, "activities_due_date"],
  ["activities", { view: "overdue", siteId: "site" }, "activities_site"],
  ["activities", { assigneeId: "member" }, "activities_assignee"],
  ["activities", { processId: "process" }, "activities_process"],
  ["assets", {}, "assets_code"],
  ["assets", { siteId: "site" }, "assets_site"],
  ["assets", { category: "pump" }, "assets_category"],
  ["assets", { condition: "poor" }, "assets_condition"],
  ["non_conformities", {}, "non_conformities_status"],
  ["non_conformities", { status: "all", siteId: "site" }, "non_conformities_site"],
  ["processes", { type: "authorization" }, "processes_created_at"],
])("reads a page of %s with filter %j in the order of %s", async (tableName, filter, indexName) => {
  const steps = await getListPlan(tableName, filter);

  expect(steps[0]).toContain(`USING INDEX ${indexName}`);
  expect(steps.join()).not.toContain("ORDER BY");
});

it.each([
  ["activities", { view: "done" }],
  ["activities", { view: "overdue" }],
  ["assets", { category: "pump", condition: "good" }],
  ["non_conformities", { status: "closed" }],
  ["processes", { moduleKey: "core" }],
])("reads only the candidates of a rare search word in %s with filter %j", async (tableName, filter) => {
  const [firstStep] = await getListPlan(tableName, { ...filter, search: "042" });

  expect(firstStep).toBe(`SEARCH ${tableName} USING INTEGER PRIMARY KEY (rowid=?)`);
});
