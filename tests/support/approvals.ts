import { randomUUID } from "node:crypto";

import { getSuccessBody } from "./apiClient";
import { createProcess } from "./records";

export const TWO_APPROVAL_STEPS = [
  { title: "Budget check", approverRole: "admin" },
  { title: "Final approval", approverRole: "approver" },
];

/** The draft is owned by the officer unless `fields` has an `ownerId`. */
export function createAuthorization(company, fields = {}) {
  return createProcess(company, { title: "New compressor", type: "authorization", ...fields });
}

export async function fetchProcess(company, processId) {
  return getSuccessBody(await company.auditor.get(`/processes/${processId}`));
}

export async function listPendingRequests(company) {
  return (await company.auditor.pullChanges()).records.approvalRequests.filter(({ status }) => status === "pending");
}

export function sendSubmission(member, { id, version }) {
  return member.post(`/processes/${id}/submit`, { version });
}

/** Creates an authorization that `requester` owns, submits it as them, and returns its first request. */
export async function createPendingRequest(company, fields = {}, requester = company.officer) {
  const process = await createAuthorization(company, { ownerId: requester.id, ...fields });
  getSuccessBody(await sendSubmission(requester, process));
  return (await listPendingRequests(company)).find(({ processId }) => processId === process.id);
}

export function sendAction(member, action, { id, version }, fields = {}) {
  return member.post(`/approval-requests/${id}/${action}`, { version, ...fields });
}

/** Returns an active process whose single step the company's approver approved. */
export async function createApprovedProcess(company, fields = {}) {
  const request = await createPendingRequest(company, fields);
  getSuccessBody(await sendAction(company.approver, "approve", request));
  return fetchProcess(company, request.processId);
}

export function sendProcessUpdate(member, { id, version }, fields) {
  return member.patch(`/processes/${id}`, { version, ...fields });
}

export async function updateMemberAsAdmin({ admin }, member, fields) {
  const { version } = (await admin.pullChanges()).records.members.find(({ id }) => id === member.id);
  return getSuccessBody(await admin.patch(`/members/${member.id}`, { version, ...fields }));
}

/** The default period starts on the default date of `createCompany`. */
export function sendDelegation(delegator, delegate, fields = {}) {
  const period = { startDate: "2027-01-15", endDate: "2027-01-20" };
  return delegator.post("/delegations", { id: randomUUID(), delegateId: delegate.id, ...period, ...fields });
}

export async function createTemplate({ admin }, fields = {}) {
  const template = { id: randomUUID(), title: "Purchase", type: "authorization", steps: TWO_APPROVAL_STEPS, ...fields };
  return getSuccessBody(await admin.post("/process-templates", template));
}
