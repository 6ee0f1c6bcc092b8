import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { createCompany } from "../../../../../tests/support/company";
import { createDevice } from "../../../../../tests/support/device";
import { createAsset } from "../../../../../tests/support/records";
import {
  countRequests,
  delayResponse,
  injectFaults,
  LOST_RESPONSE,
  recordSurvey,
  updateOnServer,
} from "../../../../../tests/support/sync";
import { assets } from "../../database/schema";
import { listRecords } from "../records";
import { createSite } from "../sites/commands";

let company;
let asset;
let device;

beforeEach(async () => {
  company = await createCompany();
  asset = await createAsset(company);
  device = await createDevice(company, company.operator);
});

afterEach(() => vi.useRealTimers());

function countStoredSurveys() {
  return company.listAuditEvents().filter((event) => event.entityType === "survey").length;
}

describe("an expired access token", () => {
  beforeEach(() => company.server.clock.advanceMinutes(16));

  it("is refreshed once for five concurrent requests, which are all retried", async () => {
    const sendRequest = () => device.getAccount().api.sendRequest({ method: "GET", path: "/activities" });

    await Promise.all(Array.from({ length: 5 }, sendRequest));

    expect(countRequests(device, "POST /auth/refresh")).toBe(1);
    expect(countRequests(device, "GET /activities")).toBe(10);
  });

  it("is refreshed by the next sync when the refresh times out", async () => {
    await recordSurvey(device, asset);
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
    const { isRequested } = delayResponse(device, "POST /auth/refresh");
    const sync = device.synchronize();
    await isRequested;
    vi.advanceTimersByTime(20_000);
    await sync;
    expect((await device.getSessionState()).session).not.toBeNull();

    await device.synchronize();

    expect(countStoredSurveys()).toBe(1);
  });

  it("is refreshed after a lost refresh response and a restart", async () => {
    injectFaults(device, "POST /auth/refresh", [LOST_RESPONSE]);
    await device.synchronize();
    await device.restartApp();

    await device.synchronize();

    expect(device.getState().syncError).toBeNull();
  });

  it("leads to sign-in when the refresh gets 401, and both pending items are sent when the user is back", async () => {
    await recordSurvey(device, asset);
    await recordSurvey(device, asset);
    injectFaults(device, "POST /auth/refresh", [{ type: "status", status: 401 }]);
    await device.synchronize();
    expect(await device.getSessionState()).toMatchObject({ session: null, notice: { type: "expired" } });

    await device.signIn(company.operator);

    expect(countStoredSurveys()).toBe(2);
  });
});

it("refreshes once and then leads to sign-in when the retry gets 401 too", async () => {
  injectFaults(device, "GET /sync", Array(2).fill({ type: "status", status: 401 }));

  await device.synchronize();

  expect(countRequests(device, "POST /auth/refresh")).toBe(1);
  expect((await device.getSessionState()).session).toBeNull();
});

describe("sign-out", () => {
  it("deletes the cache", async () => {
    const { database } = device.getAccount();

    await device.signOut();

    expect(await database.$count(assets)).toBe(0);
  });

  it("keeps a pending survey and its photo for the same user", async () => {
    await recordSurvey(device, asset, ["a.jpg"]);
    await device.signOut();
    await device.restartApp();

    await device.signIn(company.operator);

    expect((await company.officer.pullChanges()).records.attachments).toMatchObject([{ fileName: "a.jpg" }]);
  });

  it("does not wait for a token refresh that is in flight", async () => {
    company.server.clock.advanceMinutes(16);
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
    const { isRequested } = delayResponse(device, "POST /auth/refresh");
    void device.synchronize();
    await isRequested;

    await device.signOut();

    expect((await device.getSessionState()).session).toBeNull();
  });

  it("during a request leaves the next user nothing of the first to see or send", async () => {
    await recordSurvey(device, asset);
    await device.runCommand(createSite, { name: "Depot" });
    const { isRequested, releaseResponse } = delayResponse(device, "POST /surveys");
    const sync = device.synchronize();
    await isRequested;

    await device.signOut();
    await device.signIn(company.officer);
    releaseResponse();
    await sync;

    expect(device.getState().pendingCount).toBe(0);
    expect(countRequests(device, "POST /sites")).toBe(0);
    expect(await device.runQuery(listRecords, "sites")).toMatchObject([{ name: "North plant" }]);
  });
});

describe("deactivation", () => {
  const deactivateOperator = () => updateOnServer(company, "members", company.operator.id, { active: false });

  it.each([0, 16])("ends the session and names the unsent changes, %i minutes after sign-in", async (minuteCount) => {
    await recordSurvey(device, asset);
    await deactivateOperator();
    company.server.clock.advanceMinutes(minuteCount);

    await device.synchronize();

    expect(await device.getSessionState()).toMatchObject({
      session: null,
      notice: { type: "deactivated", organizationName: "Acme Srl", unsentLabels: ["EXT-001"] },
    });
  });

  it("deletes that membership's cache and keeps the user's other membership", async () => {
    const otherCompany = await createCompany({
      server: company.server,
      name: "Beta Spa",
      emailDomain: "beta.example.com",
    });
    await otherCompany.addMember("operator", { email: company.operator.email });
    company.server.clock.advanceMinutes(16);
    await device.synchronize();
    await device.getSessionState();
    const { database } = device.getAccount();
    await deactivateOperator();

    await device.synchronize();

    const { accounts } = await device.getSessionState();
    expect(accounts.map(({ membership }) => membership.organizationName)).toEqual(["Beta Spa"]);
    expect(await database.$count(assets)).toBe(0);
  });
});
