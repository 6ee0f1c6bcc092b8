import { beforeEach, expect, it } from "vitest";

import { listActivities } from "./list";
import { createCompany } from "../../../../../tests/support/company";
import { createDevice } from "../../../../../tests/support/device";
import { createActivity, createSite, createUnit } from "../../../../../tests/support/records";
import { updateOnServer } from "../../../../../tests/support/sync";

let company;

beforeEach(async () => {
  company = await createCompany();
  const area = await createUnit(company, { name: "Area" });
  const site = await createSite(company, { unitId: (await createUnit(company, { parentId: area.id })).id });
  await createActivity(company, { title: "At the site", siteId: site.id, dueDate: "2027-01-30" });
  await createActivity(company, { title: "Without a site" });
});

async function listSummaries(view) {
  const device = await createDevice(company, company.officer);
  return device.runQuery(listActivities, { view }, { offset: 0, limit: 50 });
}

async function listTitlesToReassign() {
  return (await listSummaries("reassign_needed")).map(({ activity }) => activity.title);
}

it("does not flag an activity at a site two units below its assignee", async () => {
  expect((await listSummaries("unfinished")).map((summary) => summary.needsReassignment)).toEqual([false, false]);
});

it("lists nothing to reassign while every assignment is valid", async () => {
  expect(await listTitlesToReassign()).toEqual([]);
});

it.each([{ active: false }, { role: "auditor" }])(
  "lists every activity to reassign after its assignee changes to %j",
  async (changes) => {
    await updateOnServer(company, "members", company.operator.id, changes);

    expect(await listTitlesToReassign()).toEqual(["At the site", "Without a site"]);
  },
);

it("lists the activity to reassign at a site that left its assignee's scope", async () => {
  const otherUnit = await createUnit(company, { name: "Other area" });
  await updateOnServer(company, "members", company.operator.id, { unitId: otherUnit.id });

  expect(await listTitlesToReassign()).toEqual(["At the site"]);
});
