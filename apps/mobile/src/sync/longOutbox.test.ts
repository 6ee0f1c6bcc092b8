import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { pullChanges } from "./pull";
import { pushOutbox } from "./push";
import { createCompany } from "../../../../tests/support/company";
import { createDevice } from "../../../../tests/support/device";
import { createAsset, createSite } from "../../../../tests/support/records";
import { recordQueryPlans } from "../../../../tests/support/statements";
import {
  delayResponse,
  describePendingChanges,
  injectFaults,
  recordSurvey,
  UNREACHABLE,
} from "../../../../tests/support/sync";

const FORBIDDEN = { type: "status", status: 403 };

let company;
let asset;
let device;

beforeEach(async () => {
  company = await createCompany();
  asset = await createAsset(company);
  device = await createDevice(company, company.operator);
});

afterEach(() => vi.useRealTimers());

async function queueSurveys(surveyCount) {
  for (let index = 0; index < surveyCount; index += 1) {
    await recordSurvey(device, asset);
  }
}

async function countStatements(callback) {
  return (await recordQueryPlans(device, callback)).length;
}

it.each([1, 40])("applies a pull over %i queued surveys in under 25 statements", async (surveyCount) => {
  await queueSurveys(surveyCount);
  await createSite(company);

  expect(await countStatements(() => pullChanges(device.getAccount()))).toBeLessThan(25);
});

it("records 40 rejections in under 4 statements each", async () => {
  await queueSurveys(40);
  injectFaults(device, "POST /surveys", Array(40).fill(FORBIDDEN));

  expect(await countStatements(() => pushOutbox(device.getAccount()))).toBeLessThan(160);
});

it("records a rejection when a later request of the same push fails", async () => {
  await queueSurveys(2);
  injectFaults(device, "POST /surveys", [FORBIDDEN, UNREACHABLE]);

  await device.synchronize();

  expect(await describePendingChanges(device)).toEqual(["rejected create surveys forbidden", "waiting create surveys"]);
});

it("has the screens query once for 40 items that are stored within a second", async () => {
  await queueSurveys(40);
  const { cacheRevision } = device.getState();
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });

  await pushOutbox(device.getAccount());

  expect(device.getState().cacheRevision - cacheRevision).toBe(1);
});

it("has the screens query again while a later item is slow", async () => {
  await queueSurveys(2);
  const { cacheRevision } = device.getState();
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  const { isRequested, releaseResponse } = delayResponse(device, "POST /surveys", 1);
  const push = pushOutbox(device.getAccount());
  await isRequested;

  vi.advanceTimersByTime(3000);

  expect(device.getState().cacheRevision - cacheRevision).toBe(1);
  releaseResponse();
  await push;
});
