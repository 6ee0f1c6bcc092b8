import { randomUUID } from "node:crypto";

import { beforeEach, expect, it } from "vitest";

import { getSuccessBody } from "../../../../../tests/support/apiClient";
import { createCompany } from "../../../../../tests/support/company";
import { createActivity, createProcess, createSite, createUnit } from "../../../../../tests/support/records";

let company;

beforeEach(async () => {
  company = await createCompany();
});

async function deactivateMember(member) {
  return getSuccessBody(await company.admin.delete(`/members/${member.id}?version=${member.version}`));
}

function reassignWork(member, successors) {
  return company.admin.post(`/members/${member.id}/reassign`, { version: member.version, ...successors });
}

async function submitPurchase(fields = {}) {
  const process = await createProcess(company, { type: "authorization", title: "New lathe", ...fields });
  getSuccessBody(await company.officer.post(`/processes/${process.id}/submit`, { version: process.version }));
}

async function listRecords(collection) {
  return (await company.admin.pullChanges()).records[collection];
}

it("moves activities, processes and requests in one action", async () => {
  await submitPurchase();
  const process = await createProcess(company, { ownerId: company.approver.id });
  await createActivity(company, { processId: process.id, assigneeId: company.approver.id });
  const { id } = await company.addMember("approver");

  await reassignWork(await deactivateMember(company.approver), { assigneeId: id, ownerId: id, approverId: id });

  expect(company.listAuditEvents().filter(({ action }) => action === "reassign")).toMatchObject([
    { entityType: "activity", diff: { assigneeId: { to: id } } },
    { entityType: "process", diff: { ownerId: { to: id } } },
    { entityType: "approval_request", diff: { approverId: { to: id } } },
  ]);
});

it("moves open non-conformities with the activities", async () => {
  const activity = await createActivity(company);
  await company.officer.post("/non-conformities", {
    id: randomUUID(),
    activityId: activity.id,
    description: "Page missing",
    severity: "low",
    assigneeId: company.operator.id,
  });

  await reassignWork(company.operator, { assigneeId: company.admin.id });

  expect(await listRecords("nonConformities")).toMatchObject([{ assigneeId: company.admin.id }]);
});

it("leaves a finished activity with its assignee", async () => {
  const activity = await createActivity(company);
  await company.operator.post(`/activities/${activity.id}/complete`, { version: 1 });

  await reassignWork(company.operator, { assigneeId: company.officer.id });

  expect(await listRecords("activities")).toMatchObject([{ assigneeId: company.operator.id }]);
});

it("names the site that the new assignee cannot see", async () => {
  await createActivity(company, { siteId: (await createSite(company, { name: "North plant" })).id });
  const successor = await company.addMember("operator", { unitId: (await createUnit(company)).id });

  const response = await reassignWork(company.operator, { assigneeId: successor.id });

  expect(response.body).toMatchObject({
    code: "successor_cannot_see_site",
    details: { name: "Second operator", siteName: "North plant" },
  });
});

it("names the request that nobody is eligible to decide", async () => {
  await submitPurchase();

  const response = await reassignWork(company.approver, { approverId: company.officer.id });

  expect(response.body).toMatchObject({
    code: "successor_cannot_decide",
    details: { name: "Test officer", title: "New lathe" },
  });
});

it("moves nothing when the last item is refused", async () => {
  await submitPurchase();
  await createActivity(company, { assigneeId: company.approver.id });

  await reassignWork(company.approver, { assigneeId: company.officer.id, approverId: company.officer.id });

  expect(await listRecords("activities")).toMatchObject([{ assigneeId: company.approver.id, version: 1 }]);
});

it("refuses to take a pending process from an active owner", async () => {
  await submitPurchase();

  expect((await reassignWork(company.officer, { ownerId: company.admin.id })).body.code).toBe(
    "owner_change_while_pending",
  );
});

it("refuses to give an active owner's process to the member who approved it", async () => {
  await submitPurchase();
  const [request] = await listRecords("approvalRequests");
  await company.approver.post(`/approval-requests/${request.id}/approve`, { version: request.version });

  const response = await reassignWork(company.officer, { ownerId: company.approver.id });

  expect(response.body.code).toBe("successor_approved_process");
});

it("takes a pending process from a deactivated owner", async () => {
  const owner = await company.addMember("officer");
  await submitPurchase({ ownerId: owner.id });

  await reassignWork(await deactivateMember(owner), { ownerId: company.admin.id });

  expect(await listRecords("processes")).toMatchObject([{ ownerId: company.admin.id, status: "pending_approval" }]);
});

it.each([
  ["auditor", "assignee_read_only"],
  ["operator", "successor_is_same_member"],
])("refuses to move the operator's activities to the %s", async (successorRole, expectedCode) => {
  await createActivity(company);

  expect((await reassignWork(company.operator, { assigneeId: company[successorRole].id })).body.code).toBe(
    expectedCode,
  );
});

it.each(["assigneeId", "ownerId", "approverId"])("refuses another organization's member as %s", async (fieldName) => {
  const otherCompany = await createCompany({ server: company.server, emailDomain: "other.example.com" });

  expect((await reassignWork(company.operator, { [fieldName]: otherCompany.officer.id })).status).toBe(404);
});

it("requires a successor", async () => {
  expect((await reassignWork(company.operator, {})).status).toBe(400);
});
