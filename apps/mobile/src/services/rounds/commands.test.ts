import { beforeEach, describe, expect, it, vi } from "vitest";

import { recordRoundResult } from "./commands";
import { fetchRoundEntries, listCachedRoundEntries, resolveRoundScan } from "./entries";
import { listOpenRounds } from "./list";
import { createCompany } from "../../../../../tests/support/company";
import { createDevice } from "../../../../../tests/support/device";
import { createRound, createSiteWithAssets, fetchItems, fetchRecord } from "../../../../../tests/support/field";
import { adoptObligation } from "../../../../../tests/support/obligations";
import { createAsset as createServerAsset, createSite, switchModule } from "../../../../../tests/support/records";
import { completeActivity } from "../activities/commands";
import { createAsset } from "../assets/commands";
import { createSurvey } from "../surveys/commands";

let company;
let device;
let site;
let assets;
let round;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

async function recordResult(asset, result = "passed") {
  await device.runCommand(recordRoundResult, { assetId: asset.id, activityId: round.id, result });
  company.server.clock.advanceMinutes(1);
}

async function listResults(listEntries = listCachedRoundEntries) {
  return (await device.runQuery(listEntries, round)).map(({ survey }) => survey?.result ?? null);
}

it("completes an adopted round of 120 extinguishers offline and syncs it", { timeout: 120_000 }, async () => {
  await switchModule(company, "fire_safety", true);
  ({ site, assets } = await createSiteWithAssets(company, 120));
  const adoption = { subjects: [{ siteId: site.id }], date: "2027-01-31" };
  [round] = (await adoptObligation(company, "extinguisher_periodic_inspection", adoption)).activities;
  device = await createDevice(company, company.operator);
  const resultByCode = { "EXT-017": "failed", "EXT-088": "not_found" };

  device.setAirplaneMode(true);
  for (const asset of assets) {
    await recordResult(asset, resultByCode[asset.code]);
  }
  await device.runCommand(completeActivity, round.id);
  company.server.clock.setTime("2027-01-18T09:00:00Z");
  device.setAirplaneMode(false);
  await device.synchronize();

  const { records } = await company.officer.pullChanges();
  expect(await fetchItems(company, `/surveys?activityId=${round.id}&limit=200`)).toHaveLength(120);
  expect(records.nonConformities.map(({ description }) => description).sort()).toEqual([
    "Asset not found: EXT-088",
    "Failed check: EXT-017",
  ]);
  expect(await fetchItems(company, "/activities")).toMatchObject([
    { status: "done", completedAt: "2027-01-15T11:00:00.000Z" },
    { status: "open", dueDate: "2027-07-15", assetCategory: "fire_extinguisher" },
  ]);
  expect(device.getState().pendingCount).toBe(0);
});

describe("a round of two assets", () => {
  beforeEach(async () => {
    ({ site, assets, round } = await createRound(company, 2));
    device = await createDevice(company, company.operator);
  });

  async function listProgress(moduleKey) {
    const summaries = await device.runQuery(listOpenRounds, moduleKey, {}, { offset: 0, limit: 10 });
    return summaries.map(({ progress }) => progress);
  }

  it("refuses completion on the device while an asset has no result", async () => {
    await recordResult(assets[0]);

    await expect(device.runCommand(completeActivity, round.id)).rejects.toMatchObject({
      code: "round_incomplete",
      details: { count: 1 },
    });
  });

  it("counts the latest result of a rescanned asset", async () => {
    await recordResult(assets[0], "not_found");
    await recordResult(assets[0], "passed");

    expect(await listResults()).toEqual(["passed", null]);
  });

  it("counts a rescan made after the device clock was set back", async () => {
    company.server.clock.advanceMinutes(5);
    await recordResult(assets[0], "passed");
    vi.spyOn(device.adapters.system, "getCurrentTime").mockReturnValue(new Date("2026-01-01T00:00:00Z"));

    await recordResult(assets[0], "failed");
    await device.synchronize();

    expect(await listResults()).toEqual(["failed", null]);
  });

  it("keeps a recent asset in the round when the device clock is behind", async () => {
    company.server.clock.advanceMinutes(5);
    await createServerAsset(company, { siteId: site.id, code: "EXT-003" });
    await device.synchronize();
    vi.spyOn(device.adapters.system, "getCurrentTime").mockReturnValue(new Date("2026-01-01T00:00:00Z"));

    await recordResult(assets[0]);
    await device.synchronize();

    expect(await listResults()).toEqual(["passed", null, null]);
  });

  it("keeps an asset created offline before the first result in the round after the sync", async () => {
    await device.runCommand(createAsset, { siteId: site.id, code: "EXT-003", category: "Estintore" });
    await recordResult(assets[0]);

    await device.synchronize();

    expect(await listResults()).toEqual(["passed", null, null]);
  });

  it("completes although someone added an asset while the device was offline", async () => {
    await recordResult(assets[0]);
    await createServerAsset(company, { siteId: site.id, code: "EXT-003" });
    await recordResult(assets[1]);
    await device.runCommand(completeActivity, round.id);

    await device.synchronize();

    expect((await fetchRecord(company, `/activities/${round.id}`)).status).toBe("done");
  });

  it("holds a completion that misses an asset added before the first result, and stores its results", async () => {
    await createServerAsset(company, { siteId: site.id, code: "EXT-003" });
    await recordResult(assets[0]);
    await recordResult(assets[1]);
    await device.runCommand(completeActivity, round.id);

    await device.synchronize();

    expect(device.getState()).toMatchObject({ pendingCount: 1, attentionCount: 1 });
    expect(await listResults()).toEqual(["passed", "passed", null]);
  });

  it("reads a finished round's superseded results from the server", async () => {
    await recordResult(assets[0], "failed");
    await recordResult(assets[1]);
    await device.runCommand(completeActivity, round.id);
    await device.runCommand(createSurvey, { assetId: assets[0].id, condition: "good" });
    await device.synchronize();

    expect(await listResults(fetchRoundEntries)).toEqual(["failed", "passed"]);
  });

  it("lists a round that has not started with its asset count", async () => {
    expect(await listProgress("core")).toEqual([{ recordedCount: 0, assetCount: 2 }]);
  });

  it("lists a started round with its progress", async () => {
    await recordResult(assets[0]);

    expect(await listProgress("core")).toEqual([{ recordedCount: 1, assetCount: 2 }]);
  });

  it("omits the round from another module's list", async () => {
    expect(await listProgress("fire_safety")).toEqual([]);
  });

  it.each([
    ["in_round", "EXT-002", { code: "EXT-002", isAtOtherSite: true }],
    ["other_site", "NEW-1", { isAtOtherSite: true }],
    ["other_category", "NEW-1", { category: "lift" }],
    ["registered_later", "NEW-1", {}],
    ["unknown", "NEW-2", {}],
  ])("resolves a scan as %s", async (expectedType, data, { isAtOtherSite, ...fields }) => {
    await recordResult(assets[0]);
    const siteId = isAtOtherSite ? (await createSite(company)).id : site.id;
    await createServerAsset(company, { code: "NEW-1", ...fields, siteId });
    await device.synchronize();

    expect((await device.runQuery(resolveRoundScan, round, { type: "code128", data })).type).toBe(expectedType);
  });
});
