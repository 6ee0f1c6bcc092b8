// Each size limit, at its boundary. The rate limits are in apps/server/src/api/rateLimit.test.ts.
import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, it } from "vitest";

import { requestResetToken } from "../support/accounts";
import { buildFormData, getSuccessBody, sendRequest } from "../support/apiClient";
import { createCompany } from "../support/company";
import { postSurvey } from "../support/field";
import { buildChecklistItem, createActivity, createAsset, createProcess, createUnit } from "../support/records";

const MEBIBYTE = 1024 * 1024;

let company;

beforeEach(async () => {
  company = await createCompany();
});

async function uploadFileOfSize(sizeBytes) {
  const { id } = await createActivity(company);
  return company.operator.uploadAttachment("activity", id, { bytes: Buffer.alloc(sizeBytes, "%PDF") });
}

async function uploadFiles(fileCount) {
  const { id } = await createActivity(company);
  const uploads = Array.from({ length: fileCount }, () => company.operator.uploadAttachment("activity", id));
  const responses = await Promise.all(uploads);
  return responses.find((response) => response.status !== 200) ?? responses[0];
}

function postJsonOfSize(sizeBytes) {
  return company.officer.put("/preferences", '{"language":"it"}'.padEnd(sizeBytes), {
    "content-type": "application/json",
  });
}

function postProcess(fields) {
  const { officer } = company;
  return officer.post("/processes", {
    id: randomUUID(),
    title: "Register",
    type: "administrative",
    ownerId: officer.id,
    ...fields,
  });
}

function postDescription(length) {
  return postProcess({ description: "à".repeat(length) });
}

function postSteps(length) {
  return postProcess({ steps: Array.from({ length }, () => ({ title: "Review" })) });
}

async function postNotes(length) {
  return postSurvey(company.operator, await createAsset(company), { condition: "good", notes: "à".repeat(length) });
}

async function postComment(length) {
  const process = await createProcess(company, { type: "authorization" });
  getSuccessBody(await company.officer.post(`/processes/${process.id}/submit`, { version: 1 }));
  const [request] = (await company.approver.pullChanges()).records.approvalRequests;
  return company.approver.post(`/approval-requests/${request.id}/reject`, { version: 1, comment: "à".repeat(length) });
}

async function patchChecklist(length) {
  const { id } = await createActivity(company);
  const checklistItems = Array.from({ length }, () => buildChecklistItem());
  return company.officer.patch(`/activities/${id}`, { version: 1, checklistItems });
}

/** The root unit has depth 1. */
async function postUnitAtDepth(depth) {
  let parentId = company.rootUnitId;
  for (let parentDepth = 1; parentDepth < depth - 1; parentDepth++) {
    parentId = (await createUnit(company, { parentId })).id;
  }
  return company.admin.post("/units", { id: randomUUID(), name: "Team", parentId });
}

async function postPassword(length) {
  const token = await requestResetToken(company.server, "officer@example.com");
  return sendRequest(company.server, "POST", "/auth/password", { token, password: "p".repeat(length) });
}

/** With no column mapped, the preview reads the whole file and validates no row. */
function previewImport(content) {
  return company.admin.post(
    "/imports",
    buildFormData({ entityType: "sites", dryRun: true, mapping: "{}" }, content, "sites.csv"),
  );
}

function previewImportOfSize(sizeBytes) {
  return previewImport("name,other\n".padEnd(sizeBytes, `Depot,${"x".repeat(5000)}\n`));
}

function previewImportRows(rowCount) {
  return previewImport(`name\n${"Depot\n".repeat(rowCount)}`);
}

describe.each([
  ["attachment bytes", uploadFileOfSize, 15 * MEBIBYTE, 413, "attachment_too_large"],
  ["attachments of a record, sent at once", uploadFiles, 10, 413, "attachment_count_exceeded"],
  ["JSON body bytes", postJsonOfSize, MEBIBYTE, 413, "body_too_large"],
  ["description characters", postDescription, 10_000, 400, "invalid_request"],
  ["notes characters", postNotes, 10_000, 400, "invalid_request"],
  ["comment characters", postComment, 10_000, 400, "invalid_request"],
  ["checklist items", patchChecklist, 200, 400, "invalid_request"],
  ["process steps", postSteps, 50, 400, "invalid_request"],
  ["unit tree depth", postUnitAtDepth, 20, 422, "unit_too_deep"],
  ["password characters", postPassword, 200, 400, "invalid_request"],
  ["import file bytes", previewImportOfSize, 20 * MEBIBYTE, 413, "import_too_large"],
  ["import rows", previewImportRows, 100_000, 413, "import_too_many_rows"],
])("%s", (_name, sendInput, limit, status, code) => {
  it(`accepts ${limit}`, async () => {
    expect((await sendInput(limit)).status).toBe(200);
  });

  it(`answers ${limit + 1} with ${status}`, async () => {
    expect(await sendInput(limit + 1)).toMatchObject({ status, body: { code } });
  });
});

it.each([
  [9, 400],
  [10, 200],
])("answers a password of %i characters with %i", async (length, expectedStatus) => {
  expect((await postPassword(length)).status).toBe(expectedStatus);
});
