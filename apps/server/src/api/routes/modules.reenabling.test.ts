// What changes while a module is disabled must leave its records usable once it is enabled again.
import { beforeEach, expect, it } from "vitest";

import { createCompany } from "../../../../../tests/support/company";
import { fetchRecord } from "../../../../../tests/support/field";
import {
  createActivity,
  createAsset,
  createProcess,
  createSite,
  createUnit,
  switchModule,
} from "../../../../../tests/support/records";

let company;
let unit;
let asset;
let activity;

beforeEach(async () => {
  company = await createCompany();
  await switchModule(company, "fire_safety", true);
  unit = await createUnit(company);
  asset = await createAsset(company);
  const process = await createProcess(company, { moduleKey: "fire_safety", unitId: unit.id });
  activity = await createActivity(company, { processId: process.id, assetId: asset.id });
  await switchModule(company, "fire_safety", false);
});

it("returns the process of a deleted unit in the parent unit", async () => {
  await company.admin.delete(`/units/${unit.id}?version=1`);

  await switchModule(company, "fire_safety", true);

  expect((await fetchRecord(company, `/processes/${activity.processId}`)).unitId).toBe(company.rootUnitId);
});

it("returns the activity of a moved asset at the new site", async () => {
  const site = await createSite(company, { name: "South plant" });
  await company.officer.patch(`/assets/${asset.id}`, { version: 1, siteId: site.id });

  await switchModule(company, "fire_safety", true);

  expect((await fetchRecord(company, `/activities/${activity.id}`)).siteId).toBe(site.id);
});

it("lets an officer reassign the returned work of a deactivated member", async () => {
  const { admin, officer, operator } = company;
  await admin.delete(`/members/${operator.id}?version=1`);
  await switchModule(company, "fire_safety", true);

  await officer.post(`/members/${operator.id}/reassign`, { version: 2, assigneeId: officer.id });

  expect((await fetchRecord(company, `/activities/${activity.id}`)).assigneeId).toBe(officer.id);
});
