import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, it } from "vitest";

import {
  createApprovedProcess,
  createAuthorization,
  createPendingRequest,
  fetchProcess,
  sendAction,
  sendProcessUpdate,
  TWO_APPROVAL_STEPS,
} from "../../../../../tests/support/approvals";
import { createCompany } from "../../../../../tests/support/company";
import { createActivity, createProcess, createUnit } from "../../../../../tests/support/records";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

function sendCreation(member, fields) {
  return member.post("/processes", {
    id: randomUUID(),
    title: "New compressor",
    type: "authorization",
    ownerId: member.id,
    ...fields,
  });
}

describe("creation", () => {
  it("activates a process without approval steps and gives it a reference", async () => {
    expect(await createProcess(company)).toMatchObject({ status: "active", reference: "PR-2027-0001" });
  });

  it("gives an authorization an approval step and keeps it a draft", async () => {
    expect(await createAuthorization(company, { status: "active" })).toMatchObject({
      status: "draft",
      steps: [{ order: 1, title: "Approval", approverRole: "approver" }],
    });
  });

  it("lets an approver create their own authorization", async () => {
    expect((await sendCreation(company.approver)).status).toBe(200);
  });

  it("refuses an approver's process of another type", async () => {
    expect((await sendCreation(company.approver, { type: "administrative" })).status).toBe(403);
  });

  it("refuses an auditor as owner", async () => {
    expect((await sendCreation(company.officer, { ownerId: company.auditor.id })).body.code).toBe("owner_read_only");
  });

  it("refuses a named approver from another organization", async () => {
    const { approver } = await createCompany({ server: company.server, emailDomain: "example.org" });

    const response = await sendCreation(company.officer, { steps: [{ title: "Approval", approverId: approver.id }] });

    expect(response.status).toBe(404);
  });

  const step = { id: randomUUID(), title: "Approval", approverRole: "approver" };
  it.each([
    ["an unknown offense family", { offenseKeys: ["parking"] }],
    ["an unknown standard", { isoClauses: [{ standard: "iso1", clause: "4" }] }],
    ["a negative amount", { amountCents: -1 }],
    ["two steps with one id", { steps: [step, step] }],
    ["51 steps", { steps: Array.from({ length: 51 }, () => ({ title: "Step" })) }],
  ])("refuses %s", async (_name, fields) => {
    expect((await sendCreation(company.officer, fields)).status).toBe(400);
  });
});

describe("reading", () => {
  it("shows an operator the process of their activity", async () => {
    const { processId } = await createActivity(company);

    expect((await company.operator.get(`/processes/${processId}`)).body.title).toBe("Waste register");
  });

  it("hides another process from an operator", async () => {
    const process = await createProcess(company);

    expect((await company.operator.get(`/processes/${process.id}`)).status).toBe(404);
  });
});

describe("update", () => {
  it("activates a draft without approval steps", async () => {
    const process = await createProcess(company, { status: "draft" });

    expect((await sendProcessUpdate(company.officer, process, { status: "active" })).body.status).toBe("active");
  });

  it("refuses a stale version", async () => {
    const process = await createProcess(company);
    await sendProcessUpdate(company.admin, process, { title: "First edit" });

    expect((await sendProcessUpdate(company.officer, process, { title: "Second edit" })).status).toBe(409);
  });

  it("refuses an approver who hands their authorization to someone else", async () => {
    const process = await createAuthorization(company, { ownerId: company.approver.id });

    expect((await sendProcessUpdate(company.approver, process, { ownerId: company.officer.id })).status).toBe(403);
  });

  it("freezes a pending process", async () => {
    const process = await fetchProcess(company, (await createPendingRequest(company)).processId);

    expect((await sendProcessUpdate(company.admin, process, { title: "Other" })).body.code).toBe("process_frozen");
  });

  it.each([
    ["description", { description: "Two compressors" }],
    ["steps", { steps: TWO_APPROVAL_STEPS }],
    ["amount", { amountCents: 100 }],
    ["counterparty", { counterparty: "Other Srl" }],
    ["protocol", { protocol: "No checks" }],
    ["offense families", { offenseKeys: ["tax"] }],
  ])("returns an approved process to draft on a change of its %s", async (_name, fields) => {
    const process = await createApprovedProcess(company);

    expect((await sendProcessUpdate(company.admin, process, fields)).body.status).toBe("draft");
  });

  it("returns an approved process to draft when it moves to another unit", async () => {
    const process = await createApprovedProcess(company);
    const unit = await createUnit(company);

    expect((await sendProcessUpdate(company.admin, process, { unitId: unit.id })).body.status).toBe("draft");
  });

  it("returns an approved process to draft when its approver becomes its owner", async () => {
    const process = await createApprovedProcess(company);

    const response = await sendProcessUpdate(company.admin, process, { ownerId: company.approver.id });

    expect(response.body.status).toBe("draft");
  });

  it("keeps an approved process active on a change that is not of substance", async () => {
    const process = await createApprovedProcess(company);
    const fields = {
      title: "Air compressor",
      ownerId: company.admin.id,
      steps: [{ title: "Approval", approverRole: "approver" }],
    };

    expect((await sendProcessUpdate(company.officer, process, fields)).body.status).toBe("active");
  });

  it("returns an active process to draft when it becomes an authorization", async () => {
    const process = await createProcess(company);

    expect((await sendProcessUpdate(company.admin, process, { type: "authorization" })).body.status).toBe("draft");
  });
});

describe("bypassing the approval chain", () => {
  it.each([
    ["a direct status update", { status: "active" }],
    ["dropping the steps while activating", { type: "administrative", steps: [], status: "active" }],
  ])("refuses %s by an admin", async (_name, fields) => {
    const process = await createAuthorization(company);

    expect((await sendProcessUpdate(company.admin, process, fields)).body.code).toBe("approval_required");
  });

  it("refuses to keep a process active through a change of substance", async () => {
    const process = await createApprovedProcess(company);

    const response = await sendProcessUpdate(company.admin, process, { counterparty: "Other Srl", status: "active" });

    expect(response.body.code).toBe("approval_required");
  });

  it.each([
    ["removing the approval steps", { steps: [] }],
    ["changing the type", { type: "legal_obligation" }],
  ])("refuses %s after a rejection", async (_name, fields) => {
    const request = await createPendingRequest(company, { type: "administrative", steps: TWO_APPROVAL_STEPS });
    await sendAction(company.admin, "reject", request, { comment: "No budget" });

    const response = await sendProcessUpdate(company.admin, await fetchProcess(company, request.processId), fields);

    expect(response.body.code).toBe("approval_chain_locked");
  });
});

describe("archiving", () => {
  it("cancels the future activities, ends their series and keeps the overdue ones", async () => {
    const { id: processId } = await createProcess(company);
    await createActivity(company, { processId, dueDate: "2027-01-14" });
    await createActivity(company, { processId, dueDate: "2027-01-31", recurrence: "monthly" });

    await company.officer.delete(`/processes/${processId}?version=1`);

    expect((await company.officer.get("/activities")).body.items).toMatchObject([
      { dueDate: "2027-01-14", cancellationReason: null },
      { dueDate: "2027-01-31", status: "cancelled", cancellationReason: "Process archived" },
    ]);
  });

  it("withdraws the pending request", async () => {
    const request = await createPendingRequest(company);

    await company.admin.delete(`/processes/${request.processId}?version=2`);

    expect((await company.admin.get(`/approval-requests/${request.id}`)).body.status).toBe("withdrawn");
  });

  it("refuses to reactivate an archived process", async () => {
    const { id } = await createProcess(company);
    const { body: process } = await company.officer.delete(`/processes/${id}?version=1`);

    expect((await sendProcessUpdate(company.admin, process, { status: "active" })).body.code).toBe("record_archived");
  });
});

it("cancels the future activities when an update sets status=archived", async () => {
  const activity = await createActivity(company);

  await sendProcessUpdate(company.officer, { id: activity.processId, version: 1 }, { status: "archived" });

  expect((await company.officer.get(`/activities/${activity.id}`)).body.status).toBe("cancelled");
});
