import { beforeEach, describe, expect, it } from "vitest";

import {
  createAuthorization,
  createPendingRequest,
  fetchProcess,
  listPendingRequests,
  sendAction,
  sendSubmission,
  TWO_APPROVAL_STEPS,
  updateMemberAsAdmin,
} from "../../../../../tests/support/approvals";
import { createCompany } from "../../../../../tests/support/company";
import { createUnit } from "../../../../../tests/support/records";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

describe("routing", () => {
  it("prefers the approver in the nearest unit above the process", async () => {
    const division = await createUnit(company, { name: "Production" });
    const team = await createUnit(company, { name: "Paint shop", parentId: division.id });
    const nearApprover = await company.addMember("approver", { unitId: division.id });

    expect((await createPendingRequest(company, { unitId: team.id })).approverId).toBe(nearApprover.id);
  });

  it("falls back to an approver in any unit", async () => {
    const farApprover = await company.addMember("approver", { unitId: (await createUnit(company)).id });

    expect((await createPendingRequest(company, {}, company.approver)).approverId).toBe(farApprover.id);
  });

  it("prefers the named approver to the role", async () => {
    const steps = [{ title: "Approval", approverRole: "approver", approverId: company.admin.id }];

    expect((await createPendingRequest(company, { steps })).approverId).toBe(company.admin.id);
  });

  it("uses the role when the named approver is the requester", async () => {
    const steps = [{ title: "Approval", approverRole: "approver", approverId: company.officer.id }];

    expect((await createPendingRequest(company, { steps })).approverId).toBe(company.approver.id);
  });

  it("reserves the approver whom a later step names", async () => {
    const farApprover = await company.addMember("approver", { unitId: (await createUnit(company)).id });
    const steps = [
      { title: "First review", approverRole: "approver" },
      { title: "Final approval", approverId: company.approver.id },
    ];

    expect((await createPendingRequest(company, { steps })).approverId).toBe(farApprover.id);
  });

  it("refuses a submission whose only approver owns the process, and names the step", async () => {
    const process = await createAuthorization(company, { ownerId: company.approver.id, steps: TWO_APPROVAL_STEPS });

    expect(await sendSubmission(company.officer, process)).toMatchObject({
      status: 422,
      body: { code: "no_eligible_approver", details: { stepNumber: 2, stepTitle: "Final approval" } },
    });
  });

  it("refuses a submission that needs one approver for two steps", async () => {
    const steps = ["First review", "Second review"].map((title) => ({ title, approverRole: "approver" }));

    const response = await sendSubmission(company.officer, await createAuthorization(company, { steps }));

    expect(response.body.details).toEqual({ stepNumber: 2, stepTitle: "Second review" });
  });
});

describe("reassignment", () => {
  it("moves the request to the chosen approver", async () => {
    const request = await createPendingRequest(company);
    const { id: approverId } = await company.addMember("approver");

    expect((await sendAction(company.admin, "reassign", request, { approverId })).body.approverId).toBe(approverId);
  });

  it("routes the request again when no approver is chosen", async () => {
    const request = await createPendingRequest(company, {}, company.admin);
    const secondApprover = await company.addMember("approver");

    expect((await sendAction(company.officer, "reassign", request)).body.approverId).toBe(secondApprover.id);
  });

  it.each([
    ["requester", "admin"],
    ["owner", "officer"],
  ])("refuses the %s while the approver is eligible", async (_description, role) => {
    const request = await createPendingRequest(company, { ownerId: company.officer.id }, company.admin);
    const { id: approverId } = await company.addMember("approver");

    expect((await sendAction(company[role], "reassign", request, { approverId })).body.code).toBe(
      "own_request_reassignment_forbidden",
    );
  });

  it("refuses the requester who moves all the requests of the eligible approver", async () => {
    await createPendingRequest(company);
    const { id: approverId } = await company.addMember("approver");

    const response = await company.officer.post(`/members/${company.approver.id}/reassign`, { version: 1, approverId });

    expect(response.body.code).toBe("own_request_reassignment_forbidden");
  });

  it("lets the requester replace a deactivated approver", async () => {
    const request = await createPendingRequest(company);
    const { id: approverId } = await company.addMember("approver");
    await updateMemberAsAdmin(company, company.approver, { active: false });

    expect((await sendAction(company.officer, "reassign", request, { approverId })).body.approverId).toBe(approverId);
  });

  it("refuses an admin who takes a step of another role", async () => {
    const request = await createPendingRequest(company);

    const response = await sendAction(company.admin, "reassign", request, { approverId: company.admin.id });

    expect(response.body.code).toBe("approver_ineligible");
  });

  it("refuses the decision of an approver who lost the role", async () => {
    const request = await createPendingRequest(company);
    await updateMemberAsAdmin(company, company.approver, { role: "officer" });

    expect((await sendAction(company.approver, "approve", request)).status).toBe(403);
  });
});

describe.each(["before", "after"])(
  "the approver of step 2 is deactivated %s step 1, and the only other is the requester",
  (timing) => {
    let requester;
    let firstRequest;
    let secondRequest;

    beforeEach(async () => {
      requester = await company.addMember("approver");
      firstRequest = await createPendingRequest(company, { steps: TWO_APPROVAL_STEPS }, requester);
      const deactivateApprover = () => updateMemberAsAdmin(company, company.approver, { active: false });
      const approveFirstStep = () => sendAction(company.admin, "approve", firstRequest);
      for (const runEvent of timing === "before"
        ? [deactivateApprover, approveFirstStep]
        : [approveFirstStep, deactivateApprover]) {
        await runEvent();
      }
      [secondRequest] = await listPendingRequests(company);
    });

    it("never routes step 2 to the requester", async () => {
      expect((await sendAction(company.officer, "reassign", secondRequest)).body.code).toBe("no_eligible_approver");
    });

    it("refuses to reassign step 2 to the requester", async () => {
      const response = await sendAction(company.admin, "reassign", secondRequest, { approverId: requester.id });

      expect(response.body.code).toBe("approver_ineligible");
    });

    it("keeps step 1, so a new approver of step 2 completes the chain", async () => {
      const newApprover = await company.addMember("approver");
      const { body: reassignedRequest } = await sendAction(company.officer, "reassign", secondRequest);

      await sendAction(newApprover, "approve", reassignedRequest);

      expect((await fetchProcess(company, firstRequest.processId)).status).toBe("active");
    });
  },
);
