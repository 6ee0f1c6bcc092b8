import { beforeEach, describe, expect, it } from "vitest";

import {
  createApprovedProcess,
  createAuthorization,
  createPendingRequest,
  sendAction,
  sendProcessUpdate,
  sendSubmission,
  TWO_APPROVAL_STEPS,
  updateMemberAsAdmin,
} from "../../../../../tests/support/approvals";
import { createCompany } from "../../../../../tests/support/company";
import { createActivity, createProcess, createUnit } from "../../../../../tests/support/records";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

describe("decision protocols", () => {
  const mappedFields = { type: "administrative", offenseKeys: ["public_corruption"] };

  it("keeps a mapped process without a protocol a draft", async () => {
    expect((await createProcess(company, mappedFields)).status).toBe("draft");
  });

  it("exempts a legal obligation", async () => {
    expect((await createProcess(company, { offenseKeys: ["environmental"] })).status).toBe("active");
  });

  it("refuses to create a mapped process active", async () => {
    await expect(createProcess(company, { ...mappedFields, status: "active" })).rejects.toThrow("protocol_required");
  });

  it("refuses an admin's direct activation with a protocol and no approval step", async () => {
    const process = await createProcess(company, { ...mappedFields, protocol: "Two quotes" });

    const response = await sendProcessUpdate(company.admin, process, { status: "active" });

    expect(response.body.code).toBe("protocol_approval_step_required");
  });

  it("refuses a submission with a blank protocol", async () => {
    const process = await createAuthorization(company, { offenseKeys: ["tax"], protocol: "  " });

    expect((await sendSubmission(company.admin, process)).body.code).toBe("protocol_required");
  });

  it("activates a mapped process with a protocol and a passed step", async () => {
    const process = await createApprovedProcess(company, { offenseKeys: ["tax"], protocol: "Two quotes" });

    expect(process.status).toBe("active");
  });

  it("returns the process to draft when its protocol is erased after approval", async () => {
    const process = await createApprovedProcess(company, { offenseKeys: ["tax"], protocol: "Two quotes" });

    expect((await sendProcessUpdate(company.admin, process, { protocol: "" })).body.status).toBe("draft");
  });

  it("returns an active process to draft when it is mapped later", async () => {
    const process = await createProcess(company, { type: "administrative" });

    expect((await sendProcessUpdate(company.admin, process, { offenseKeys: ["tax"] })).body.status).toBe("draft");
  });

  it("returns a mapped obligation to draft when its type changes", async () => {
    const process = await createProcess(company, { offenseKeys: ["tax"] });

    expect((await sendProcessUpdate(company.admin, process, { type: "administrative" })).body.status).toBe("draft");
  });
});

describe("financial controls", () => {
  it("gives an approver no spending power by default", async () => {
    const request = await createPendingRequest(company, { amountCents: 1 });

    expect(await sendAction(company.approver, "approve", request)).toMatchObject({
      status: 422,
      body: { code: "approval_limit_exceeded" },
    });
  });

  it("accepts an amount equal to the limit", async () => {
    await updateMemberAsAdmin(company, company.approver, { approvalLimitCents: 100_000 });

    expect((await createApprovedProcess(company, { amountCents: 100_000 })).status).toBe("active");
  });

  it("applies the limit to an admin", async () => {
    const request = await createPendingRequest(company, { amountCents: 1, steps: TWO_APPROVAL_STEPS.slice(0, 1) });

    expect((await sendAction(company.admin, "approve", request)).body.code).toBe("approval_limit_exceeded");
  });

  it("applies the limit to the last approval step when a plain step follows it", async () => {
    const steps = [{ title: "Approval", approverRole: "approver" }, { title: "Send the order" }];
    const request = await createPendingRequest(company, { amountCents: 1, steps });

    expect((await sendAction(company.approver, "approve", request)).body.code).toBe("approval_limit_exceeded");
  });

  it("does not apply the limit to an earlier step", async () => {
    const request = await createPendingRequest(company, { amountCents: 1, steps: TWO_APPROVAL_STEPS });

    expect((await sendAction(company.admin, "approve", request)).body.status).toBe("approved");
  });

  it("audits a refused over-limit approval", async () => {
    await updateMemberAsAdmin(company, company.approver, { approvalLimitCents: 100_000 });
    const request = await createPendingRequest(company, { amountCents: 100_001 });

    await sendAction(company.approver, "approve", request);

    expect(company.listAuditEvents(request.id).at(-1)).toMatchObject({
      action: "refuse_over_limit_approval",
      diff: { amountCents: { to: 100_001 }, approvalLimitCents: { to: 100_000 } },
    });
  });

  it("routes the final step past a nearer approver whose limit is too low", async () => {
    const farApprover = await company.addMember("approver", { unitId: (await createUnit(company)).id });
    await updateMemberAsAdmin(company, farApprover, { approvalLimitCents: 500 });

    expect((await createPendingRequest(company, { amountCents: 500 })).approverId).toBe(farApprover.id);
  });

  it("reserves for the final step the only approver whose limit covers the amount", async () => {
    const farApprover = await company.addMember("approver", { unitId: (await createUnit(company)).id });
    await updateMemberAsAdmin(company, company.approver, { approvalLimitCents: 500 });
    const steps = ["First review", "Final approval"].map((title) => ({ title, approverRole: "approver" }));

    expect((await createPendingRequest(company, { amountCents: 500, steps })).approverId).toBe(farApprover.id);
  });

  it("keeps a process with an amount and no approval step a draft", async () => {
    expect((await createProcess(company, { amountCents: 1 })).status).toBe("draft");
  });

  it("refuses an admin's direct activation of an amount with no approval step", async () => {
    const process = await createProcess(company, { amountCents: 1 });

    const response = await sendProcessUpdate(company.admin, process, { status: "active" });

    expect(response.body.code).toBe("amount_approval_step_required");
  });

  it("returns an active process without steps to draft when it gains an amount", async () => {
    const process = await createProcess(company);

    expect((await sendProcessUpdate(company.admin, process, { amountCents: 1 })).body.status).toBe("draft");
  });
});

describe("completing an activity", () => {
  async function completeNewActivity(process) {
    const { id } = await createActivity(company, { processId: process.id });
    return (await company.admin.post(`/activities/${id}/complete`, { version: 1 })).body;
  }

  it.each([
    { type: "administrative", amountCents: 1 },
    { type: "legal_obligation", amountCents: 1 },
    { type: "administrative", offenseKeys: ["tax"], protocol: "Two quotes" },
  ])("is refused while %j awaits approval", async (fields) => {
    const { processId } = await createPendingRequest(company, { ...fields, steps: TWO_APPROVAL_STEPS });

    expect((await completeNewActivity({ id: processId })).code).toBe("process_not_active");
  });

  it("succeeds once the amount is approved", async () => {
    await updateMemberAsAdmin(company, company.approver, { approvalLimitCents: 1 });
    const fields = { type: "administrative", amountCents: 1, steps: TWO_APPROVAL_STEPS.slice(1) };

    expect((await completeNewActivity(await createApprovedProcess(company, fields))).status).toBe("done");
  });

  it("succeeds in a draft that no control applies to", async () => {
    const process = await createProcess(company, { offenseKeys: ["environmental"], status: "draft" });

    expect((await completeNewActivity(process)).status).toBe("done");
  });
});
