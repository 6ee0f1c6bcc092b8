// Each action runs one of the app's commands on a record of `collection` in the device's cache, and describes the change.
import { ApiError } from "@ottempera/domain";

import { buildChecklist } from "./environment";
import { describeChecklistAnswer, describeFieldChange } from "./ledger";
import { selectCachedRecord, selectEntry } from "./selection";
import {
  answerChecklistItem,
  completeActivity,
  createActivity,
  updateActivity,
} from "../../apps/mobile/src/services/activities/commands";
import { createAsset, updateAsset } from "../../apps/mobile/src/services/assets/commands";
import { attachFiles, listAttachments } from "../../apps/mobile/src/services/attachments";
import { createSite, updateSite } from "../../apps/mobile/src/services/sites/commands";
import { createSurvey } from "../../apps/mobile/src/services/surveys/commands";
import { storePhoto } from "../support/sync";

function defineAction(collection, performAction) {
  return async function runAction(step) {
    const record = await selectCachedRecord(step, collection);
    try {
      await step.ledger.recordChange(() => record && performAction(step, record));
    } catch (error) {
      // The device refused the command and told the user, so there is no change to account for.
      if (!(error instanceof ApiError)) {
        throw error;
      }
    }
  };
}

function defineAttachAction(collection, ownerType) {
  return defineAction(collection, async ({ device, marker }, owner) => {
    await device.runCommand(attachFiles, { ownerType, ownerId: owner.id }, [await storePhoto(device, marker)]);
    const attachments = await device.runQuery(listAttachments, owner.id);
    return describeFieldChange(attachments.find(({ fileName }) => fileName === marker).id, "fileName", marker);
  });
}

export const userActions = {
  createSite: defineAction("units", async ({ device, marker }, unit) => {
    const site = await device.runCommand(createSite, { name: marker, unitId: unit.id });
    return describeFieldChange(site.id, "name", marker);
  }),
  renameSite: defineAction("sites", async ({ device, marker }, site) => {
    await device.runCommand(updateSite, site, { name: marker });
    return describeFieldChange(site.id, "name", marker);
  }),
  // All devices use one code, so that the server finds duplicates.
  createAsset: defineAction("sites", async ({ device, marker }, site) => {
    const asset = await device.runCommand(createAsset, {
      siteId: site.id,
      code: "NEW",
      category: "pump",
      name: marker,
    });
    return describeFieldChange(asset.id, "name", marker);
  }),
  changeAssetCode: defineAction("assets", async ({ device, marker }, asset) => {
    await device.runCommand(updateAsset, asset, { code: marker });
    return describeFieldChange(asset.id, "code", marker);
  }),
  createSurvey: defineAction("assets", async ({ device, marker, variant }, asset) => {
    const condition = selectEntry(["good", "poor"], variant);
    const survey = await device.runCommand(createSurvey, { assetId: asset.id, condition, notes: marker });
    return describeFieldChange(survey.id, "notes", marker);
  }),
  attachSurveyPhoto: defineAttachAction("surveys", "survey"),
  attachEvidence: defineAttachAction("activities", "activity"),
  createActivity: defineAction("processes", async ({ device, marker, members, variant }, process) => {
    const activity = await device.runCommand(createActivity, {
      processId: process.id,
      title: marker,
      assigneeId: selectEntry(members, variant).id,
      dueDate: "2027-01-31",
      checklistItems: buildChecklist(),
    });
    return describeFieldChange(activity.id, "title", marker);
  }),
  renameActivity: defineAction("activities", async ({ device, marker }, activity) => {
    await device.runCommand(updateActivity, activity, { title: marker });
    return describeFieldChange(activity.id, "title", marker);
  }),
  answerChecklistItem: defineAction("activities", async ({ device, deviceIndex, ledger }, activity) => {
    const itemId = activity.checklistItems[deviceIndex].id;
    if (ledger.changes.some(({ recordId, value }) => recordId === activity.id && value === itemId)) {
      return null;
    }
    await device.runCommand(answerChecklistItem, activity.id, itemId, "passed");
    return describeChecklistAnswer(activity.id, itemId);
  }),
  completeActivity: defineAction("activities", async ({ device, company }, activity) => {
    await device.runCommand(completeActivity, activity.id);
    return describeFieldChange(activity.id, "completedAt", company.server.clock.getCurrentTime().toISOString());
  }),
};
