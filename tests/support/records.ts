// Each function creates a valid record through the API as the company's officer or admin, and returns it.
import { randomUUID } from "node:crypto";

import { getSuccessBody } from "./apiClient";

async function postRecord(member, path, fields) {
  return getSuccessBody(await member.post(path, { id: randomUUID(), ...fields }));
}

export function createProcess({ officer }, fields = {}) {
  return postRecord(officer, "/processes", {
    title: "Waste register",
    type: "legal_obligation",
    ownerId: officer.id,
    ...fields,
  });
}

/** The activity is assigned to the operator, in a new process unless `fields` has a `processId`. */
export async function createActivity(company, fields = {}) {
  const processId = fields.processId ?? (await createProcess(company)).id;
  return postRecord(company.officer, "/activities", {
    processId,
    title: "Check the register",
    assigneeId: company.operator.id,
    dueDate: "2027-01-31",
    ...fields,
  });
}

export function createUnit({ admin, rootUnitId }, fields = {}) {
  return postRecord(admin, "/units", { name: "Maintenance", parentId: rootUnitId, ...fields });
}

export function createSite({ officer, rootUnitId }, fields = {}) {
  return postRecord(officer, "/sites", {
    name: "North plant",
    addressText: "Via Roma 1",
    unitId: rootUnitId,
    ...fields,
  });
}

/** The asset is at a new site unless `fields` has a `siteId`. */
export async function createAsset(company, fields = {}) {
  const siteId = fields.siteId ?? (await createSite(company)).id;
  return postRecord(company.officer, "/assets", { siteId, code: "EXT-001", category: "fire_extinguisher", ...fields });
}

export async function switchModule({ admin }, moduleKey, enabled) {
  return getSuccessBody(await admin.put(`/modules/${moduleKey}`, { enabled }));
}

export function buildChecklistItem(fields = {}) {
  return { id: randomUUID(), text: "Entries are complete", mandatory: false, checked: false, outcome: null, ...fields };
}
