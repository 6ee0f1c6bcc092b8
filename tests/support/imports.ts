import { readFileSync } from "node:fs";

import { buildFormData, getSuccessBody } from "./apiClient";

/** The sample of each list, in the order in which they are imported. */
const SAMPLE_FILE_NAMES = {
  sites: "sites-windows-1252.csv",
  assets: "assets-utf8-bom.csv",
  members: "members-utf16-tab.txt",
  activities: "activities-dates.csv",
};

export function readSample(entityType) {
  return readFileSync(`tests/fixtures/imports/${SAMPLE_FILE_NAMES[entityType]}`);
}

/** `content` is bytes, or the lines of a UTF-8 file. Object fields are sent as JSON. */
export function postImport(member, entityType, content, fields = {}) {
  const encodedFields = Object.entries(fields).map(([name, value]) => [
    name,
    typeof value === "object" ? JSON.stringify(value) : value,
  ]);
  const bytes = Array.isArray(content) ? content.join("\n") : content;
  return member.post(
    "/imports",
    buildFormData({ entityType, ...Object.fromEntries(encodedFields) }, bytes, "list.csv"),
  );
}

export async function runImport(member, entityType, content, fields) {
  return getSuccessBody(await postImport(member, entityType, content, fields));
}

export async function listStoredRecords({ auditor }, collection) {
  return (await auditor.pullChanges()).records[collection];
}
