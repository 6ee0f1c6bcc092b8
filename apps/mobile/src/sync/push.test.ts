import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { listUnsentItems } from "./outboxQueries";
import { pullChanges } from "./pull";
import { createCompany } from "../../../../tests/support/company";
import { createDevice } from "../../../../tests/support/device";
import { buildChecklistItem, createActivity, createAsset } from "../../../../tests/support/records";
import {
  countRequests,
  delayResponse,
  describePendingChanges,
  getServerRecord,
  injectFaults,
  listServerRecords,
  LOST_RESPONSE,
  recordSurvey,
} from "../../../../tests/support/sync";
import { markOverdueActivities } from "../../../server/src/tasks/jobs/markOverdueActivities";
import migrations from "../database/migrations.json";
import { answerChecklistItem, completeActivity, updateActivity } from "../services/activities/commands";
import { getRecord } from "../services/records";
import { createSite, updateSite } from "../services/sites/commands";

let company;
let asset;
let activity;
let device;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
  asset = await createAsset(company);
  const checklistItems = [buildChecklistItem(), buildChecklistItem(), buildChecklistItem()];
  activity = await createActivity(company, { dueDate: "2027-01-15", recurrence: "monthly", checklistItems });
  device = await createDevice(company, company.operator);
});

afterEach(() => vi.useRealTimers());

function listOperatorEvents() {
  return company
    .listAuditEvents()
    .filter((event) => event.actorId === company.operator.id && event.entityType !== "member")
    .map((event) => `${event.action} ${event.entityType}`);
}

async function listStoredFileNames() {
  return (await listServerRecords(company, "attachments")).map((attachment) => attachment.fileName).sort();
}

describe("lost responses", () => {
  it("stores a survey and its photos once when every response is lost and a manual sync overlaps the retry", async () => {
    await recordSurvey(device, asset, ["a.jpg", "b.jpg"]);
    injectFaults(device, "POST", [LOST_RESPONSE, null, LOST_RESPONSE, null, LOST_RESPONSE]);

    for (let round = 0; round < 2; round += 1) {
      const retry = device.synchronize();
      await new Promise((resolve) => setImmediate(resolve));
      await Promise.all([retry, device.synchronize()]);
    }

    expect(listOperatorEvents()).toEqual(["create survey", "update asset", "create attachment", "create attachment"]);
    expect(device.getState().pendingCount).toBe(0);
  });

  it("replays a completion after the token expires, then sends the surveys behind it", async () => {
    await device.runCommand(completeActivity, activity.id);
    await recordSurvey(device, asset);
    await recordSurvey(device, asset);
    injectFaults(device, "POST", [LOST_RESPONSE]);
    await device.synchronize();
    company.server.clock.advanceMinutes(16);

    await device.synchronize();

    expect(countRequests(device, "POST /auth/refresh")).toBe(1);
    expect(await describePendingChanges(device)).toEqual([]);
    expect((await listServerRecords(company, "activities")).map(({ dueDate }) => dueDate).sort()).toEqual([
      "2027-01-15",
      "2027-02-15",
    ]);
    expect(listOperatorEvents().filter((event) => event === "create survey")).toHaveLength(2);
  });

  it("stores one site with the address that was corrected after the app was killed", async () => {
    const site = await device.runCommand(createSite, { name: "Depot", addressText: "Via Po 1" });
    injectFaults(device, "POST /sites", [LOST_RESPONSE]);
    await device.synchronize();
    await device.restartApp();
    await device.runCommand(updateSite, site, { addressText: "Via Po 12" });

    await device.synchronize();

    const depots = (await listServerRecords(company, "sites")).filter(({ name }) => name === "Depot");
    expect(depots).toMatchObject([{ addressText: "Via Po 12" }]);
  });
});

describe("consecutive edits", () => {
  it("keeps three checklist edits and a completion visible through a pull, and stores them all", async () => {
    for (const item of activity.checklistItems) {
      await device.runCommand(answerChecklistItem, activity.id, item.id, "passed");
    }
    await device.runCommand(completeActivity, activity.id);
    company.server.clock.setTime("2027-01-16T02:00:00Z");
    await markOverdueActivities(company.server);
    const expected = { status: "done", checklistItems: [{ checked: true }, { checked: true }, { checked: true }] };

    await pullChanges(device.getAccount());
    expect(await device.runQuery(getRecord, "activities", activity.id)).toMatchObject(expected);

    await device.synchronize();
    expect(await getServerRecord(company, "activities", activity.id)).toMatchObject({ ...expected, version: 5 });
  });

  it("stores an edit that is made while the previous one is in flight", async () => {
    await device.runCommand(answerChecklistItem, activity.id, activity.checklistItems[0].id, "passed");
    const { isRequested, releaseResponse } = delayResponse(device, "PATCH");
    const sync = device.synchronize();
    await isRequested;

    await device.runCommand(answerChecklistItem, activity.id, activity.checklistItems[1].id, "passed");
    releaseResponse();
    await sync;

    expect((await getServerRecord(company, "activities", activity.id)).version).toBe(3);
  });

  it("does not conflict when a form was opened before the device's own edit was stored", async () => {
    const officerDevice = await createDevice(company, company.officer);
    await officerDevice.runCommand(updateActivity, activity, { title: "First title" });
    await officerDevice.synchronize();

    await officerDevice.runCommand(updateActivity, activity, { title: "Second title" });
    await officerDevice.synchronize();

    expect((await getServerRecord(company, "activities", activity.id)).title).toBe("Second title");
  });

  it("records an offline completion on the due date as on time, after the overdue job and two days", async () => {
    await device.runCommand(completeActivity, activity.id);
    company.server.clock.setTime("2027-01-16T00:05:00Z");
    await markOverdueActivities(company.server);
    company.server.clock.setTime("2027-01-17T09:00:00Z");

    await device.synchronize();

    expect(await getServerRecord(company, "activities", activity.id)).toMatchObject({
      status: "done",
      isLate: false,
      completedAt: "2027-01-15T09:00:00.000Z",
      receivedAt: "2027-01-17T09:00:00.000Z",
    });
  });
});

describe("temporary failures", () => {
  it.each([
    ["a 429", { type: "status", status: 429 }],
    ["a 500", { type: "status", status: 500 }],
    ["a proxy's 404", { type: "status", status: 404, body: "<h1>Not Found</h1>" }],
    ["a captive portal's page", { type: "status", status: 200, body: "<h1>Hotel Wi-Fi</h1>" }],
  ])("raises attempts without limit and holds the later items after %s", async (_name, fault) => {
    await recordSurvey(device, asset);
    await device.runCommand(completeActivity, activity.id);
    device.transport.setFaultSelector(() => fault);

    for (let attempt = 0; attempt < 12; attempt += 1) {
      await device.synchronize();
    }

    expect(await listUnsentItems(device.getAccount().database)).toMatchObject([
      { status: "pending", attempts: 12 },
      { status: "pending", attempts: 0 },
    ]);
  });

  it("still pulls while the server throttles a write", async () => {
    await recordSurvey(device, asset);
    const newActivity = await createActivity(company, { title: "New work" });
    injectFaults(device, "POST /surveys", [{ type: "status", status: 429 }]);

    await device.synchronize();

    expect((await device.runQuery(getRecord, "activities", newActivity.id)).title).toBe("New work");
  });

  it("counts one pending change while the second photo times out, and does not resend the first", async () => {
    await recordSurvey(device, asset, ["a.jpg", "b.jpg"]);
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
    const { isRequested } = delayResponse(device, "POST /attachments", 1);
    const sync = device.synchronize();
    await isRequested;
    vi.advanceTimersByTime(20_000);
    await sync;
    expect(device.getState().pendingCount).toBe(1);

    await device.synchronize();

    expect(countRequests(device, "POST /attachments")).toBe(3);
    expect(await listStoredFileNames()).toEqual(["a.jpg", "b.jpg"]);
  });
});

describe("storage", () => {
  it("sends three items in order, with their photos, after a restart with a newer schema", async ({
    onTestFinished,
  }) => {
    await recordSurvey(device, asset, ["a.jpg", "b.jpg"]);
    migrations.push(["ALTER TABLE outbox ADD COLUMN priority integer;"]);
    onTestFinished(() => void migrations.pop());

    await device.restartApp();
    await device.synchronize();

    const uploads = company.listAuditEvents().filter((event) => event.entityType === "attachment");
    expect(uploads.map((event) => event.diff.fileName.to)).toEqual(["a.jpg", "b.jpg"]);
    expect(await device.getAccount().database.all("select count(priority) from outbox")).toEqual([[0]]);
  });

  it.each(["clearTemporaryFiles", "moveDocumentDirectory"])("uploads a queued photo after %s", async (eventName) => {
    await recordSurvey(device, asset, ["a.jpg"]);
    device.adapters.files[eventName]();
    await device.restartApp();

    await device.synchronize();

    expect(await listStoredFileNames()).toEqual(["a.jpg"]);
  });

  it("shows a missing file as needing attention and uploads the other", async () => {
    await recordSurvey(device, asset, ["a.jpg", "b.jpg"]);
    device.adapters.files.deleteFile(device.adapters.files.listFileNames()[0]);

    await device.synchronize();

    expect(await describePendingChanges(device)).toEqual(["rejected create attachments file_missing"]);
    expect(await listStoredFileNames()).toEqual(["b.jpg"]);
  });

  it("deletes a confirmed file after 14 days and keeps an unsent one", async () => {
    await recordSurvey(device, asset, ["sent.jpg"]);
    await device.synchronize();
    await recordSurvey(device, asset, ["unsent.jpg"]);
    company.server.clock.setTime("2027-01-30T09:00:00Z");

    await device.restartApp();

    expect(device.adapters.files.listFileNames()).toEqual([expect.stringMatching(/-unsent\.jpg$/)]);
  });
});
