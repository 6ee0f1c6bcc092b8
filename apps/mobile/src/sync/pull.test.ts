import { beforeEach, describe, expect, it, vi } from "vitest";

import { pullChanges } from "./pull";
import { pullStateSetting } from "./pullState";
import { createCompany } from "../../../../tests/support/company";
import { createDevice } from "../../../../tests/support/device";
import { createActivity, createAsset, createUnit } from "../../../../tests/support/records";
import {
  countRequests,
  createManyUnits,
  describePendingChanges,
  injectFaults,
  recordSurvey,
  UNREACHABLE,
  updateOnServer,
} from "../../../../tests/support/sync";
import { sites } from "../database/schema";
import { completeActivity } from "../services/activities/commands";
import { getRecord, listRecords } from "../services/records";

let company;
let asset;
let device;

beforeEach(async () => {
  company = await createCompany();
  asset = await createAsset(company);
  device = await createDevice(company, company.operator);
});

async function moveOperatorToEmptyUnit() {
  await updateOnServer(company, "members", company.operator.id, { unitId: (await createUnit(company)).id });
}

it("starts without a network, with the cache and the outbox", async () => {
  await recordSurvey(device, asset);
  device.setAirplaneMode(true);

  await device.restartApp();
  await device.synchronize();

  expect(device.getState()).toMatchObject({ isOffline: true, pendingCount: 1 });
  expect(await device.runQuery(listRecords, "assets")).toMatchObject([{ code: "EXT-001" }]);
});

it("resumes an interrupted first sync at the page that failed", async () => {
  await createManyUnits(company, 2100);
  await device.signOut();
  injectFaults(device, "GET /sync", [null, UNREACHABLE]);
  await device.signIn(company.operator);
  expect(device.getState().profile).toBeNull();
  await device.restartApp();
  device.transport.requestLines.length = 0;

  await device.synchronize();

  expect(countRequests(device, "GET /sync")).toBe(1);
  expect(await device.runQuery(listRecords, "units")).toHaveLength(2101);
});

it("does not make the screens query again when nothing is new", async () => {
  const { cacheRevision } = device.getState();

  await device.synchronize();

  expect(device.getState().cacheRevision).toBe(cacheRevision);
});

describe("a cache reset", () => {
  it("keeps the old cache until its last page", async () => {
    await createManyUnits(company, 2100);
    await moveOperatorToEmptyUnit();
    injectFaults(device, "GET /sync", [null, UNREACHABLE]);

    await device.synchronize();
    expect(await device.runQuery(listRecords, "assets")).toHaveLength(1);

    await device.synchronize();
    expect(await device.runQuery(listRecords, "assets")).toHaveLength(0);
  });

  it("keeps a pending change visible and queued", async () => {
    const activity = await createActivity(company);
    await device.synchronize();
    await device.runCommand(completeActivity, activity.id);
    await moveOperatorToEmptyUnit();

    await pullChanges(device.getAccount());

    expect((await device.runQuery(getRecord, "activities", activity.id)).status).toBe("done");
    expect(await describePendingChanges(device)).toEqual(["waiting complete activities"]);
  });
});

describe("a server of another release", () => {
  function editNextPage(editPage) {
    const { api } = device.getAccount();
    const { sendRequest } = api;
    vi.spyOn(api, "sendRequest").mockImplementationOnce(async (request) => editPage(await sendRequest(request)));
  }

  it("can add or omit collections", async () => {
    await createActivity(company);
    editNextPage((page) => ({
      ...page,
      records: { activities: page.records.activities, vehicles: [{ id: "1" }] },
      removedIds: {},
    }));

    await device.synchronize();

    expect(await device.runQuery(listRecords, "activities")).toHaveLength(1);
  });

  it("sends a skipped collection once the app is updated to know it", async () => {
    const { database } = device.getAccount();
    const state = await pullStateSetting.read(database);
    await database.delete(sites);
    await pullStateSetting.write(database, {
      ...state,
      collectionNames: state.collectionNames.filter((name) => name !== "sites"),
    });

    await device.synchronize();

    expect(await device.runQuery(listRecords, "sites")).toMatchObject([{ name: "North plant" }]);
  });
});
