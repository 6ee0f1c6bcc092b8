import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { startSyncScheduler } from "./scheduler";
import { createCompany } from "../../../../tests/support/company";
import { createDevice } from "../../../../tests/support/device";
import { delayResponse, injectFaults, UNREACHABLE } from "../../../../tests/support/sync";
import { createSite } from "../services/sites/commands";

let device;
let stopScheduler;

function waitForSyncEnd() {
  return new Promise((resolve) => {
    const unsubscribe = device.getAccount().store.subscribe((state, previousState) => {
      if (previousState.isSyncing && !state.isSyncing) {
        unsubscribe();
        setImmediate(resolve);
      }
    });
  });
}

/** Runs the next `syncCount` scheduled syncs and returns the delay before each, in seconds. */
async function measureSyncDelays(syncCount) {
  const delays = [];
  while (delays.length < syncCount) {
    const startTime = Date.now();
    vi.advanceTimersToNextTimer();
    await waitForSyncEnd();
    delays.push((Date.now() - startTime) / 1000);
  }
  return delays;
}

beforeEach(async () => {
  const company = await createCompany();
  device = await createDevice(company, company.operator);
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "Date"] });
  stopScheduler = startSyncScheduler(device.getAccount());
  await waitForSyncEnd();
  device.transport.requestLines.length = 0;
});

afterEach(() => {
  stopScheduler();
  vi.useRealTimers();
});

it("syncs every 30 seconds", async () => {
  expect(await measureSyncDelays(2)).toEqual([30, 30]);
});

it("doubles the delay after each failure up to a minute, and returns to 30 seconds after a success", async () => {
  injectFaults(device, "GET /sync", Array(7).fill(UNREACHABLE));

  expect(await measureSyncDelays(9)).toEqual([30, 2, 4, 8, 16, 32, 60, 60, 30]);
});

it("pushes and then pulls after a command", async () => {
  await device.runCommand(createSite, { name: "Depot" });
  await waitForSyncEnd();

  expect(device.transport.requestLines).toEqual(["POST /sites", "GET /sync"]);
});

it("sends nothing without a network, and syncs on reconnection", async () => {
  device.setAirplaneMode(true);
  await device.runCommand(createSite, { name: "Depot" });
  await vi.advanceTimersByTimeAsync(90_000);
  expect(device.transport.requestLines).toEqual([]);

  device.setAirplaneMode(false);
  await waitForSyncEnd();

  expect(device.getState()).toMatchObject({ isOffline: false, pendingCount: 0 });
});

it("stays offline when a sync succeeds after the network was lost", async () => {
  const { isRequested, releaseResponse } = delayResponse(device, "GET /sync");
  vi.advanceTimersToNextTimer();
  await isRequested;

  device.setAirplaneMode(true);
  releaseResponse();
  await waitForSyncEnd();

  expect(device.getState().isOffline).toBe(true);
});
