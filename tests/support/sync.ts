// Network faults, outbox inspection and server restores for tests on headless devices.
import { randomUUID } from "node:crypto";

import { getSuccessBody } from "./apiClient";
import { storePickedFile } from "../../apps/mobile/src/services/attachments";
import { findConflict } from "../../apps/mobile/src/services/pendingChanges/conflict";
import { listPendingChanges } from "../../apps/mobile/src/services/pendingChanges/list";
import { createSurvey } from "../../apps/mobile/src/services/surveys/commands";
import { reapplyItem } from "../../apps/mobile/src/sync/attention";
import { insertRecord } from "../../apps/server/src/core/recordWrites";
import { runSystemWrite } from "../../apps/server/src/services/organization/system";
import { SAMPLE_JPEG_BYTES } from "../../dev/fakes/device/sampleFiles";
import { createInMemoryApi } from "../../dev/fakes/inMemoryApi";

export const UNREACHABLE = { type: "unreachable" };
export const LOST_RESPONSE = { type: "lost_response" };

/** Applies `faults` in order to the next requests whose line starts with `prefix`; null lets a request pass. */
export function injectFaults(device, prefix, faults) {
  const remainingFaults = [...faults];
  device.transport.setFaultSelector((line) => (line.startsWith(prefix) ? (remainingFaults.shift() ?? null) : null));
}

/** Withholds the response to the matching request at `requestIndex`. `isRequested` resolves when it is sent. */
export function delayResponse(device, prefix, requestIndex = 0) {
  let releaseResponse;
  let matchCount = 0;
  const release = new Promise((resolve) => (releaseResponse = resolve));
  const isRequested = new Promise((resolve) =>
    device.transport.setFaultSelector((line) => {
      if (!line.startsWith(prefix) || matchCount++ !== requestIndex) {
        return null;
      }
      resolve(true);
      return { type: "slow", release };
    }),
  );
  return { isRequested, releaseResponse };
}

export function countRequests(device, requestLine) {
  return device.transport.requestLines.filter((line) => line === requestLine).length;
}

export function storePhoto(device, fileName) {
  return device.runQuery(storePickedFile, device.adapters.files.addTemporaryFile(fileName, SAMPLE_JPEG_BYTES));
}

export async function recordSurvey(device, asset, fileNames = []) {
  const photos = await Promise.all(fileNames.map((fileName) => storePhoto(device, fileName)));
  return device.runCommand(createSurvey, { assetId: asset.id, condition: "good" }, photos);
}

/** Returns one line for each pending change, such as `rejected create assets duplicate_asset_code`. */
export async function describePendingChanges(device) {
  return (await device.runQuery(listPendingChanges)).map(({ status, mainItem }) =>
    [status, mainItem.action, mainItem.collection, mainItem.rejection?.code].filter(Boolean).join(" "),
  );
}

export async function findRejectedItem(device) {
  return (await device.runQuery(listPendingChanges)).find(({ status }) => status === "rejected")?.mainItem;
}

export async function reapplyConflict(device) {
  const { position } = await findRejectedItem(device);
  const { serverRecord } = await device.runQuery(findConflict, position);
  await device.runCommand(reapplyItem, position, serverRecord);
}

export async function listServerRecords({ admin }, collection) {
  return (await admin.pullChanges()).records[collection];
}

export async function getServerRecord(company, collection, id) {
  return (await listServerRecords(company, collection)).find((record) => record.id === id);
}

/** Updates the current version of a record as the admin. `collection` must also be the record's path. */
export async function updateOnServer(company, collection, id, changes) {
  const { version } = await getServerRecord(company, collection, id);
  return getSuccessBody(await company.admin.patch(`/${collection}/${id}`, { ...changes, version }));
}

/** Fills the sync feed, in one transaction. */
export function createManyUnits({ server, organization, rootUnitId }, unitCount) {
  return runSystemWrite(server, organization, (context) => {
    for (let index = 0; index < unitCount; index += 1) {
      insertRecord(context, "units", { id: randomUUID(), name: `Unit ${index}`, parentId: rootUnitId });
    }
  });
}

/** Takes a backup, and returns the function that restores the company's server from it and reconnects `devices`. */
export function createBackup({ server }) {
  const databaseSource = server.database.$client.serialize();
  return async function restoreBackup(...devices) {
    const { app, database, fileStorage } = await createInMemoryApi({
      now: server.clock.getCurrentTime(),
      databaseSource,
    });
    Object.assign(server, { app, database, fileStorage });
    devices.forEach((device) => device.transport.setServer(app));
  };
}
