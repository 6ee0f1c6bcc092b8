import { beforeEach, expect, it } from "vitest";

import { resendLostItems } from "./attention";
import { createCompany } from "../../../../tests/support/company";
import { createDevice } from "../../../../tests/support/device";
import { buildChecklistItem, createActivity, createAsset } from "../../../../tests/support/records";
import {
  createBackup,
  describePendingChanges,
  getServerRecord,
  injectFaults,
  listServerRecords,
  recordSurvey,
  UNREACHABLE,
} from "../../../../tests/support/sync";
import { sessionTokens } from "../../../server/src/models";
import { answerChecklistItem, completeActivity } from "../services/activities/commands";
import { findRecord } from "../services/records";

let company;
let asset;
let activity;
let device;
let restoreBackup;

beforeEach(async () => {
  company = await createCompany();
  asset = await createAsset(company);
  activity = await createActivity(company, { checklistItems: [buildChecklistItem()] });
  device = await createDevice(company, company.operator);
  await recordSurvey(device, asset);
  await device.synchronize();
  restoreBackup = createBackup(company);
});

it("removes the cached records that the backup lacks", async () => {
  const lostActivity = await createActivity(company);
  await device.synchronize();

  await restoreBackup(device);
  await device.synchronize();

  expect(await device.runQuery(findRecord, "activities", lostActivity.id)).toBeNull();
});

it("offers only the changes that the backup lacks", async () => {
  await recordSurvey(device, asset, ["a.jpg"]);
  await device.runCommand(completeActivity, activity.id);
  await device.synchronize();

  await restoreBackup(device);
  await device.synchronize();

  expect(await describePendingChanges(device)).toEqual([
    "rejected create surveys lost_in_restore",
    "rejected complete activities lost_in_restore",
  ]);
});

it("resends a lost survey with its photo", async () => {
  const survey = await recordSurvey(device, asset, ["a.jpg"]);
  await device.synchronize();
  await restoreBackup(device);
  await device.synchronize();

  await device.runCommand(resendLostItems);
  await device.synchronize();

  expect(await listServerRecords(company, "attachments")).toMatchObject([{ ownerId: survey.id, fileName: "a.jpg" }]);
});

it("also resends a completion that was rejected because the edit before it was lost", async () => {
  await device.runCommand(answerChecklistItem, activity.id, activity.checklistItems[0].id, "passed");
  await device.synchronize();
  await device.runCommand(completeActivity, activity.id);
  await restoreBackup(device);
  await device.synchronize();

  await device.runCommand(resendLostItems);
  await device.synchronize();

  expect(await getServerRecord(company, "activities", activity.id)).toMatchObject({
    status: "done",
    checklistItems: [{ outcome: "passed" }],
  });
});

it("notices a lost write that no pull had followed, although the cursor is still valid", async () => {
  await recordSurvey(device, asset);
  injectFaults(device, "GET /sync", [UNREACHABLE]);
  await device.synchronize();

  await restoreBackup(device);
  await device.synchronize();

  expect(await describePendingChanges(device)).toEqual(["rejected create surveys lost_in_restore"]);
});

it("offers the lost changes after the sign-in that a restore forces", async () => {
  await recordSurvey(device, asset);
  await device.synchronize();
  await restoreBackup(device);
  company.server.database.delete(sessionTokens).run();
  await device.synchronize();
  await device.getSessionState();

  await device.signIn(company.operator);

  expect(await describePendingChanges(device)).toEqual(["rejected create surveys lost_in_restore"]);
});
