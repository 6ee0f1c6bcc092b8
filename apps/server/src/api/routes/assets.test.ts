import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, it } from "vitest";

import { createCompany } from "../../../../../tests/support/company";
import { postSurvey, fetchRecord } from "../../../../../tests/support/field";
import { createActivity, createAsset, createSite, createUnit } from "../../../../../tests/support/records";

let company;
let asset;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
  asset = await createAsset(company, { code: "EXT-001" });
});

function postAsset(fields, member = company.officer) {
  return member.post("/assets", { id: randomUUID(), siteId: asset.siteId, code: "NEW-1", category: "lift", ...fields });
}

function patchAsset(fields) {
  return company.officer.patch(`/assets/${asset.id}`, { version: 1, ...fields });
}

describe("the code", () => {
  it("is trimmed and keeps its leading zeros", async () => {
    expect((await postAsset({ code: " 00042 " })).body.code).toBe("00042");
  });

  it("is refused when the site has it in another case", async () => {
    expect(await postAsset({ code: "ext-001" })).toMatchObject({
      status: 422,
      body: { code: "duplicate_asset_code", details: { code: "EXT-001" } },
    });
  });

  it("can repeat at another site", async () => {
    expect((await postAsset({ code: "EXT-001", siteId: (await createSite(company)).id })).status).toBe(200);
  });

  it("can be reused once its asset is archived", async () => {
    await company.officer.delete(`/assets/${asset.id}?version=1`);

    expect((await postAsset({ code: "EXT-001" })).status).toBe(200);
  });

  it("can change case on its own asset", async () => {
    expect((await patchAsset({ code: "Ext-001" })).body.code).toBe("Ext-001");
  });

  it("cannot change to that of another asset", async () => {
    await postAsset({ code: "EXT-002" });

    expect((await patchAsset({ code: "ext-002" })).body.code).toBe("duplicate_asset_code");
  });

  it("blocks a move to a site that has it", async () => {
    const { siteId } = await createAsset(company, { code: "EXT-001" });

    expect((await patchAsset({ siteId })).body.code).toBe("duplicate_asset_code");
  });
});

it.each([
  ["estintore", "fire_extinguisher"],
  ["Pallet rack", "Pallet rack"],
])("stores the category %s as %s", async (category, expectedCategory) => {
  expect((await postAsset({ category })).body.category).toBe(expectedCategory);
});

it("caps registeredAt at the time of receipt", async () => {
  expect((await postAsset({ registeredAt: "2030-01-01T00:00:00Z" })).body.registeredAt).toBe(
    "2027-01-15T09:00:00.000Z",
  );
});

it("hides a site outside an operator's subtree from their new asset", async () => {
  const operator = await company.addMember("operator", { unitId: (await createUnit(company)).id });

  expect((await postAsset({}, operator)).status).toBe(404);
});

it("refuses a new asset at an archived site", async () => {
  const site = await createSite(company);
  await company.officer.delete(`/sites/${site.id}?version=1`);

  expect((await postAsset({ siteId: site.id })).body.code).toBe("record_archived");
});

it("moves an asset's unfinished activities with it, at the same version", async () => {
  const activity = await createActivity(company, { assetId: asset.id });
  const site = await createSite(company);

  await patchAsset({ siteId: site.id });

  expect(await fetchRecord(company, `/activities/${activity.id}`)).toMatchObject({ siteId: site.id, version: 1 });
});

it("refuses to archive an asset with an unfinished activity", async () => {
  await createActivity(company, { assetId: asset.id });

  const response = await company.officer.delete(`/assets/${asset.id}?version=1`);

  expect(response).toMatchObject({ status: 422, body: { code: "asset_has_activities", details: { count: 1 } } });
});

it("keeps the condition that a survey found when an earlier edit arrives", async () => {
  const asset = await createAsset(company);
  await postSurvey(company.operator, asset, { condition: "out_of_service" });

  const { body } = await company.officer.patch(`/assets/${asset.id}`, { version: 1, condition: "fair", name: "CO2" });

  expect(body).toMatchObject({ condition: "out_of_service", name: "CO2" });
});
