import { beforeEach, expect, it } from "vitest";

import { archiveAsset, createAsset, updateAsset } from "./commands";
import { createCompany } from "../../../../../tests/support/company";
import { createDevice } from "../../../../../tests/support/device";
import { createSiteWithAssets, fetchItems, fetchRecord } from "../../../../../tests/support/field";
import { getRecord } from "../records";
import { archiveSite, createSite } from "../sites/commands";
import { createSurvey } from "../surveys/commands";

let company;
let device;
let site;
let assets;

beforeEach(async () => {
  company = await createCompany();
  ({ site, assets } = await createSiteWithAssets(company, 2));
  device = await createDevice(company, company.operator);
});

it("refuses a duplicate code before it is queued", async () => {
  const creation = device.runCommand(createAsset, { siteId: site.id, code: "ext-001", category: "lift" });

  await expect(creation).rejects.toMatchObject({ code: "duplicate_asset_code" });
  expect(device.getState().pendingCount).toBe(0);
});

it("refuses a change to another asset's code", async () => {
  await expect(device.runCommand(updateAsset, assets[1], { code: "EXT-001" })).rejects.toMatchObject({
    code: "duplicate_asset_code",
  });
});

it("moves an asset to a site that was created offline", async () => {
  const depot = await device.runCommand(createSite, { name: "Depot" });
  await device.runCommand(updateAsset, assets[0], { siteId: depot.id, code: "DEP-001" });

  await device.synchronize();

  expect(await fetchRecord(company, `/assets/${assets[0].id}`)).toMatchObject({ siteId: depot.id, code: "DEP-001" });
});

it("shows a survey's condition on its asset before the sync", async () => {
  const survey = await device.runCommand(createSurvey, { assetId: assets[0].id, condition: "fair" });

  expect(await device.runQuery(getRecord, "assets", assets[0].id)).toMatchObject({
    condition: "fair",
    lastSurveyId: survey.id,
    version: 1,
  });
});

it("delivers an offline survey of an asset that was archived meanwhile", async () => {
  await company.officer.delete(`/assets/${assets[0].id}?version=1`);
  await device.runCommand(createSurvey, { assetId: assets[0].id, condition: "poor", notes: "Dented" });

  await device.synchronize();

  expect(await fetchItems(company, "/surveys")).toMatchObject([{ notes: "Dented" }]);
});

it("refuses to archive a site that has assets", async () => {
  await expect(device.runCommand(archiveSite, site)).rejects.toMatchObject({
    code: "site_has_assets",
    details: { count: 2 },
  });
});

it("archives a site after its assets, offline", async () => {
  await device.runCommand(archiveAsset, assets[0]);
  await device.runCommand(archiveAsset, assets[1]);
  await device.runCommand(archiveSite, site);

  await device.synchronize();

  expect((await fetchRecord(company, `/sites/${site.id}`)).archivedAt).toBe("2027-01-15T09:00:00.000Z");
});
