import { existsSync, utimesSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { beforeEach, expect, it } from "vitest";

import { deleteOrphanedFiles } from "./deleteOrphanedFiles";
import { getSuccessBody } from "../../../../../tests/support/apiClient";
import { createCompany } from "../../../../../tests/support/company";
import { createActivity } from "../../../../../tests/support/records";
import { createTemporaryDirectory } from "../../../../../tests/support/temporaryDirectory";
import { createDiskFileStorage } from "../../adapters/fileStorage";

let company;
let attachment;

// The organization dates from 10 January and the only attachment from 15 January at 09:00.
beforeEach(async () => {
  company = await createCompany({ now: "2027-01-10T09:00:00Z" });
  company.server.clock.setTime("2027-01-15T09:00:00Z");
  const activity = await createActivity(company);
  attachment = getSuccessBody(await company.operator.uploadAttachment("activity", activity.id));
});

/** Runs the job on a directory that holds one file. */
async function isFileKept(storageKey, modifiedAt) {
  const directory = createTemporaryDirectory();
  const filePath = join(directory, storageKey);
  writeFileSync(filePath, "%PDF-1.4");
  utimesSync(filePath, new Date(modifiedAt), new Date(modifiedAt));
  await deleteOrphanedFiles({ ...company.server, fileStorage: createDiskFileStorage(directory) });
  return existsSync(filePath);
}

it("deletes a file that has had no record for over a day", async () => {
  expect(await isFileKept("orphan", "2027-01-14T08:59:00Z")).toBe(false);
});

it("keeps a more recent file, whose upload can be in progress", async () => {
  expect(await isFileKept("orphan", "2027-01-14T09:01:00Z")).toBe(true);
});

it("keeps the file of an archived attachment", async () => {
  getSuccessBody(await company.operator.delete(`/attachments/${attachment.id}?version=1`));

  expect(await isFileKept(attachment.storageKey, "2027-01-12T09:00:00Z")).toBe(true);
});

it("keeps a file that is older than the database", async () => {
  expect(await isFileKept("evidence", "2027-01-09T09:00:00Z")).toBe(true);
});

it("keeps a file that is newer than the last upload of an outdated database", async () => {
  company.server.clock.setTime("2027-03-01T09:00:00Z");

  expect(await isFileKept("evidence", "2027-02-01T09:00:00Z")).toBe(true);
});
