// Syncs over a faulty network, restarts, sign-outs, and the user's answers to rejections.
import { ApiError } from "@ottempera/domain";

import { selectEntry } from "./selection";
import { userActions } from "./userActions";
import { NetworkError } from "../../apps/mobile/src/api/errors";
import { findConflict } from "../../apps/mobile/src/services/pendingChanges/conflict";
import { listItemsToDiscard } from "../../apps/mobile/src/services/pendingChanges/list";
import { discardItem, reapplyItem, retryItem } from "../../apps/mobile/src/sync/attention";
import { delayResponse, findRejectedItem, injectFaults, updateOnServer } from "../support/sync";

/** Starts a sync and runs `callback` while the response to one of its first requests is outstanding. */
async function interruptSync({ device, variant }, callback) {
  const { isRequested, releaseResponse } = delayResponse(device, "", variant % 3);
  const sync = device.synchronize();
  await Promise.race([isRequested, sync]);
  await callback();
  releaseResponse();
  await sync;
  // A restart ends the sync while the server is still handling its request, which would race with the next step.
  await device.transport.waitForRequests();
  device.transport.setFaultSelector(null);
}

export async function resolveRejections({ device, ledger }) {
  for (const { position, rejection } of await ledger.listAttentionItems()) {
    const conflict = rejection && (await device.runQuery(findConflict, position));
    if (conflict) {
      await device.runCommand(reapplyItem, position, conflict.serverRecord);
    } else if (rejection) {
      await device.runCommand(retryItem, position);
    }
  }
}

async function discardRejection({ device, ledger }) {
  const item = await findRejectedItem(device);
  if (item) {
    ledger.withdrawChanges(await device.runQuery(listItemsToDiscard, item.position));
    await device.runCommand(discardItem, item.position);
  }
}

export async function synchronizeWithFaults({ device, faults }) {
  injectFaults(device, "", faults);
  await device.synchronize();
  device.transport.setFaultSelector(null);
  const { syncError } = device.getState();
  if (syncError && !(syncError instanceof NetworkError || syncError instanceof ApiError)) {
    throw syncError;
  }
}

export const deviceEvents = {
  resolveRejections,
  discardRejection,
  actDuringRequest(step) {
    const runAction = selectEntry([...Object.values(userActions), resolveRejections, discardRejection], step.choice);
    return interruptSync(step, () => runAction(step));
  },
  restartDuringRequest: (step) => interruptSync(step, () => step.device.restartApp()),
  async signOutAndIn({ device, member }) {
    await device.signOut();
    await device.signIn(member);
  },
  async deactivateAndReactivate({ company, device, member }) {
    await updateOnServer(company, "members", member.id, { active: false });
    await device.synchronize();
    await device.getSessionState();
    await updateOnServer(company, "members", member.id, { active: true });
    await device.signIn(member);
  },
};
