import { randomUUID } from "node:crypto";

import { getSuccessBody } from "./apiClient";

export function postNonConformity(member, fields = {}) {
  return member.post("/non-conformities", { id: randomUUID(), description: "Exit blocked", ...fields });
}

export async function createNonConformity({ officer }, fields = {}) {
  return getSuccessBody(await postNonConformity(officer, fields));
}

export function patchNonConformity(member, { id, version }, fields) {
  return member.patch(`/non-conformities/${id}`, { version, ...fields });
}

export function postClosing(member, { id, version }, fields = {}) {
  return member.post(`/non-conformities/${id}/close`, { version, ...fields });
}

/** Returns a non-conformity whose corrective action and evidence `assignee` has recorded. */
export async function createCorrectedNonConformity(company, fields = {}, assignee = company.operator) {
  const nonConformity = await createNonConformity(company, { assigneeId: assignee.id, ...fields });
  getSuccessBody(await assignee.uploadAttachment("non_conformity", nonConformity.id));
  return getSuccessBody(await patchNonConformity(assignee, nonConformity, { correctiveAction: "Pallets removed" }));
}

export function postModelVersion(member, fields = {}) {
  return member.post("/model-versions", {
    id: randomUUID(),
    title: "First edition",
    resolutionDate: "2026-06-01",
    ...fields,
  });
}

/** Returns a model version that has its PDF. */
export async function createModelVersion({ officer }, fields = {}) {
  const modelVersion = getSuccessBody(await postModelVersion(officer, fields));
  getSuccessBody(await officer.uploadAttachment("model_version", modelVersion.id, { fileName: "model.pdf" }));
  return modelVersion;
}

export function postOffenseExclusion(member, offenseKey, reason = "Not relevant to the business") {
  return member.post("/offense-exclusions", { id: randomUUID(), offenseKey, reason });
}
