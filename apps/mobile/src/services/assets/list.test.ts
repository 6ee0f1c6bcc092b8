import { beforeAll, expect, it } from "vitest";

import { listAssets } from "./list";
import { createCompany } from "../../../../../tests/support/company";
import { createDevice } from "../../../../../tests/support/device";
import { createAsset, createSite } from "../../../../../tests/support/records";
import { listSites } from "../sites/list";

const FIRST_PAGE = { offset: 0, limit: 10 };
let device;

beforeAll(async () => {
  const company = await createCompany();
  const { siteId } = await createAsset(company, { code: "B-2", position: "Boiler room" });
  await createAsset(company, { siteId, code: "a-1", category: "Pallet rack", condition: "poor" });
  const archivedAsset = await createAsset(company, { siteId, code: "C-3" });
  await company.officer.delete(`/assets/${archivedAsset.id}?version=1`);
  await createSite(company, { name: "Depot" });
  device = await createDevice(company, company.operator);
});

it.each([
  [{}, ["a-1", "B-2"]],
  [{ search: "estintore boiler" }, ["B-2"]],
  [{ search: "rack" }, ["a-1"]],
  [{ condition: "poor" }, ["a-1"]],
  [{ category: "fire_extinguisher" }, ["B-2"]],
])("lists the unarchived assets that match %j", async (filter, expectedCodes) => {
  expect((await device.runQuery(listAssets, filter, FIRST_PAGE)).map(({ asset }) => asset.code)).toEqual(expectedCodes);
});

it("counts each site's unarchived assets", async () => {
  expect(await device.runQuery(listSites, {}, FIRST_PAGE)).toMatchObject([
    { site: { name: "Depot" }, assetCount: 0 },
    { site: { name: "North plant" }, assetCount: 2 },
  ]);
});
