import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, it } from "vitest";

import { discardItem, retryItem } from "./attention";
import { enqueueCreate, enqueueUpdate } from "./enqueue";
import { createCompany } from "../../../../tests/support/company";
import { createDevice } from "../../../../tests/support/device";
import {
  buildChecklistItem,
  createActivity,
  createAsset as createServerAsset,
} from "../../../../tests/support/records";
import {
  describePendingChanges,
  findRejectedItem,
  getServerRecord,
  injectFaults,
  listServerRecords,
  LOST_RESPONSE,
  reapplyConflict,
  recordSurvey,
  updateOnServer,
} from "../../../../tests/support/sync";
import { answerChecklistItem, completeActivity, updateActivity } from "../services/activities/commands";
import { createAsset, updateAsset } from "../services/assets/commands";
import { listAttachments, removeAttachment } from "../services/attachments";
import { findConflict } from "../services/pendingChanges/conflict";
import { getItemDiff } from "../services/pendingChanges/diff";
import { listItemsToDiscard } from "../services/pendingChanges/list";
import { findRecord } from "../services/records";

let company;
let asset;
let activity;
let device;

beforeEach(async () => {
  company = await createCompany();
  asset = await createServerAsset(company);
  const checklistItems = [buildChecklistItem({ text: "Seal" }), buildChecklistItem({ text: "Gauge" })];
  activity = await createActivity(company, { checklistItems });
  device = await createDevice(company, company.operator);
});

function answerFirstItem() {
  return device.runCommand(answerChecklistItem, activity.id, activity.checklistItems[0].id, "passed");
}

async function resolveRejection(command) {
  await device.runCommand(command, (await findRejectedItem(device)).position);
}

describe("an asset with a duplicate code", () => {
  let duplicateAsset;

  beforeEach(async () => {
    const fields = { siteId: asset.siteId, code: "EXT-002", category: "fire_extinguisher" };
    await createServerAsset(company, fields);
    duplicateAsset = await device.runCommand(createAsset, fields);
    await recordSurvey(device, duplicateAsset, ["a.jpg"]);
    await recordSurvey(device, asset);
    await device.synchronize();
  });

  it("holds its own survey and not another asset's", async () => {
    expect(await describePendingChanges(device)).toEqual([
      "rejected create assets duplicate_asset_code",
      "held create surveys",
    ]);
    expect(await listServerRecords(company, "surveys")).toMatchObject([{ assetId: asset.id }]);
  });

  it("is sent with its survey once the code is corrected", async () => {
    await device.runCommand(updateAsset, duplicateAsset, { code: "EXT-003" });
    await device.synchronize();

    expect(await describePendingChanges(device)).toEqual([]);
    expect(await getServerRecord(company, "assets", duplicateAsset.id)).toMatchObject({
      code: "EXT-003",
      lastSurveyAt: "2027-01-15T09:00:00.000Z",
    });
  });

  it("is not rejected again for a code that an edit behind it had set", async () => {
    await resolveRejection(retryItem);
    await device.runCommand(updateAsset, duplicateAsset, { code: "ext-002" });
    await device.synchronize();

    await device.runCommand(updateAsset, duplicateAsset, { code: "EXT-003" });
    await device.synchronize();

    expect(await describePendingChanges(device)).toEqual([]);
  });

  it("names the survey and photo that a discard would remove", async () => {
    const items = await device.runQuery(listItemsToDiscard, (await findRejectedItem(device)).position);

    expect(items.map((item) => item.collection)).toEqual(["assets", "surveys", "attachments"]);
  });

  it("leaves the cache and the outbox when it is discarded", async () => {
    await resolveRejection(discardItem);

    expect(await device.runQuery(findRecord, "assets", duplicateAsset.id)).toBeNull();
    expect(device.getState().pendingCount).toBe(0);
  });
});

describe("two edits on a version that someone else replaced", () => {
  beforeEach(async () => {
    device = await createDevice(company, company.officer);
    await device.runCommand(updateActivity, activity, { title: "My title" });
    await device.runCommand(updateActivity, activity, { subjectName: "Boiler" });
    await updateOnServer(company, "activities", activity.id, { title: "Their title", requiresEvidence: true });
    await device.synchronize();
  });

  it("conflict, and neither overwrites that version", async () => {
    expect(await describePendingChanges(device)).toEqual([
      "rejected update activities version_conflict",
      "held update activities",
    ]);
    expect(await getServerRecord(company, "activities", activity.id)).toMatchObject({
      title: "Their title",
      subjectName: null,
      version: 2,
    });
  });

  it("are compared with the server's copy field by field", async () => {
    const conflict = await device.runQuery(findConflict, (await findRejectedItem(device)).position);

    expect(conflict.draftDiff).toEqual({
      title: { from: "Their title", to: "My title" },
      subjectName: { from: null, to: "Boiler" },
    });
    expect(conflict.keptDiff).toEqual({ requiresEvidence: { from: false, to: true } });
  });

  it("are reapplied over the latest pulled version, whose other fields stay", async () => {
    await updateOnServer(company, "activities", activity.id, { recurrence: "yearly" });
    await device.synchronize();

    await reapplyConflict(device);
    await device.synchronize();

    expect(await getServerRecord(company, "activities", activity.id)).toMatchObject({
      title: "My title",
      subjectName: "Boiler",
      requiresEvidence: true,
      recurrence: "yearly",
    });
  });

  it("give way to the latest server copy when they are discarded", async () => {
    await resolveRejection(discardItem);

    expect(await device.runQuery(findRecord, "activities", activity.id)).toMatchObject({
      title: "Their title",
      subjectName: null,
      version: 2,
    });
  });
});

it("stores a field that only an update accepts when the update corrects a rejected create", async () => {
  device = await createDevice(company, company.admin);
  const body = {
    id: randomUUID(),
    email: "new@example.com",
    displayName: "New approver",
    role: "approver",
    unitId: company.rootUnitId,
  };
  const newRecord = { ...device.getState().profile.member, ...body };
  const member = await device.runCommand(enqueueCreate, "members", { label: "", path: "/members", body, newRecord });
  injectFaults(device, "POST /members", [{ type: "status", status: 422 }]);
  await device.synchronize();

  const update = { action: "update", label: "", path: `/members/${member.id}`, body: { approvalLimitCents: 500 } };
  await device.runCommand(enqueueUpdate, "members", member, update);
  await device.synchronize();

  expect((await getServerRecord(company, "members", member.id)).approvalLimitCents).toBe(500);
});

it("conflicts on the version that a form was opened on, although a pull brought a newer one", async () => {
  device = await createDevice(company, company.officer);
  await updateOnServer(company, "activities", activity.id, { title: "Their title" });
  await device.synchronize();

  await device.runCommand(updateActivity, activity, { title: "My title" });
  await device.synchronize();

  expect(await describePendingChanges(device)).toEqual(["rejected update activities version_conflict"]);
});

it("reapplies a checklist answer without undoing other people's answers and items", async () => {
  await answerFirstItem();
  const [seal, gauge] = activity.checklistItems;
  const checklistItems = [
    { ...seal, text: "Seal intact" },
    { ...gauge, checked: true, outcome: "failed" },
    buildChecklistItem({ text: "Hose" }),
  ];
  await updateOnServer(company, "activities", activity.id, { checklistItems });
  await device.synchronize();

  await reapplyConflict(device);
  await device.synchronize();

  expect((await getServerRecord(company, "activities", activity.id)).checklistItems).toMatchObject([
    { text: "Seal intact", outcome: "passed" },
    { text: "Gauge", outcome: "failed" },
    { text: "Hose", outcome: null },
  ]);
});

describe("a refused completion", () => {
  beforeEach(async () => {
    await device.runCommand(completeActivity, activity.id);
    injectFaults(device, "POST", [{ type: "status", status: 403 }]);
    await device.synchronize();
  });

  it("does not show the activity as done", async () => {
    expect(await describePendingChanges(device)).toEqual(["rejected complete activities forbidden"]);
    expect((await device.runQuery(findRecord, "activities", activity.id)).status).toBe("open");
  });

  it("keeps its original time when it is retried", async () => {
    company.server.clock.advanceMinutes(5);

    await resolveRejection(retryItem);
    await device.synchronize();

    expect((await getServerRecord(company, "activities", activity.id)).completedAt).toBe("2027-01-15T09:00:00.000Z");
  });

  it("is replaced by a second completion", async () => {
    await device.runCommand(completeActivity, activity.id);

    expect(await describePendingChanges(device)).toEqual(["waiting complete activities"]);
  });

  it("is discarded without the answers that were given after it", async () => {
    await answerFirstItem();

    await resolveRejection(discardItem);

    expect(await describePendingChanges(device)).toEqual(["waiting update activities"]);
  });
});

describe("work on an activity that was reassigned in the meantime", () => {
  beforeEach(async () => {
    await answerFirstItem();
    await device.runCommand(completeActivity, activity.id);
    await updateOnServer(company, "activities", activity.id, { assigneeId: company.officer.id });
    await device.synchronize();
  });

  it("stays readable in the pending changes", async () => {
    expect(await describePendingChanges(device)).toEqual([
      "rejected update activities not_found",
      "held complete activities",
    ]);
    expect(getItemDiff(await findRejectedItem(device)).checklistItems.to).toMatchObject([
      { outcome: "passed" },
      { outcome: null },
    ]);
  });

  it("does not bring the activity back into the cache", async () => {
    expect(await device.runQuery(findRecord, "activities", activity.id)).toBeNull();
  });
});

it.each([
  [403, "", "forbidden"],
  [413, "", "attachment_too_large"],
  [415, "", "attachment_type_unsupported"],
  [410, '{"code":"added_in_a_later_release","message":"gone"}', "invalid_request"],
])("keeps a photo that is refused with %i and sends the next one", async (status, body, expectedCode) => {
  await recordSurvey(device, asset, ["a.jpg", "b.jpg"]);
  injectFaults(device, "POST /attachments", [{ type: "status", status, body }]);

  await device.synchronize();

  expect(await describePendingChanges(device)).toEqual([`rejected create attachments ${expectedCode}`]);
  expect(await listServerRecords(company, "attachments")).toMatchObject([{ fileName: "b.jpg" }]);
});

it("cancels a refused upload when the user removes the attachment", async () => {
  const survey = await recordSurvey(device, asset, ["a.jpg"]);
  injectFaults(device, "POST /attachments", [{ type: "status", status: 413 }]);
  await device.synchronize();
  const [attachment] = await device.runQuery(listAttachments, survey.id);

  await device.runCommand(removeAttachment, attachment);

  expect(await describePendingChanges(device)).toEqual([]);
});

it("confirms a stored write whose retry a proxy refused", async () => {
  await recordSurvey(device, asset);
  injectFaults(device, "POST /surveys", [LOST_RESPONSE, { type: "status", status: 403 }]);
  await device.synchronize();
  await device.synchronize();

  await resolveRejection(retryItem);
  await device.synchronize();

  expect(await describePendingChanges(device)).toEqual([]);
});
