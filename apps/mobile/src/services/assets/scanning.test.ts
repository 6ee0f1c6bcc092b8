import { buildAssetLabelPayload } from "@ottempera/domain";
import { beforeEach, expect, it } from "vitest";

import { listScannedAssets } from "./scanning";
import { createCompany } from "../../../../../tests/support/company";
import { createDevice } from "../../../../../tests/support/device";
import { createAsset } from "../../../../../tests/support/records";

let company;

beforeEach(async () => {
  company = await createCompany();
});

async function listScannedCodes(type, data) {
  const device = await createDevice(company, company.operator);
  return (await device.runQuery(listScannedAssets, { type, data })).map(({ asset }) => asset.code);
}

it.each([
  ["036000291452", "ean13", "0036000291452"],
  ["0036000291452", "upc_a", "036000291452"],
  ["0036000291452", "ean13", "036000291452"],
  ["EXT-001", "manual", " ext-001 "],
])("finds the code %s from the %s reading '%s'", async (code, type, data) => {
  await createAsset(company, { code });

  expect(await listScannedCodes(type, data)).toEqual([code]);
});

it.each(["qr", "code128"])("takes a %s value as read", async (type) => {
  await createAsset(company, { code: "036000291452" });

  expect(await listScannedCodes(type, "0036000291452")).toEqual([]);
});

it("finds an asset by its QR label after its code changed", async () => {
  const asset = await createAsset(company);
  await company.officer.patch(`/assets/${asset.id}`, { version: 1, code: "EXT-900" });

  expect(await listScannedCodes("qr", buildAssetLabelPayload(asset.id))).toEqual(["EXT-900"]);
});

it("ignores the code of an archived asset", async () => {
  const asset = await createAsset(company, { code: "EXT-001" });
  await company.officer.delete(`/assets/${asset.id}?version=1`);

  expect(await listScannedCodes("code128", "EXT-001")).toEqual([]);
});
