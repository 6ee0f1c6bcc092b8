import { beforeEach, describe, expect, it } from "vitest";

import {
  createPendingRequest,
  listPendingRequests,
  sendAction,
  sendDelegation,
  TWO_APPROVAL_STEPS,
  updateMemberAsAdmin,
} from "../../../../../tests/support/approvals";
import { createCompany } from "../../../../../tests/support/company";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

describe("creation", () => {
  it.each(["approver", "operator", "auditor"])("refuses the approver's delegation to the %s", async (role) => {
    expect((await sendDelegation(company.approver, company[role])).body.code).toBe("delegate_ineligible");
  });

  it.each([
    ["has ended", { startDate: "2027-01-10", endDate: "2027-01-14" }],
    ["ends before it starts", { startDate: "2027-01-21", endDate: "2027-01-20" }],
  ])("refuses a period that %s", async (_name, period) => {
    expect((await sendDelegation(company.approver, company.admin, period)).body.code).toBe("delegation_period_invalid");
  });

  it("starts a backdated period today", async () => {
    const response = await sendDelegation(company.approver, company.admin, { startDate: "2027-01-14" });

    expect(response.body.startDate).toBe("2027-01-15");
  });

  it("refuses a second substitute on the same day", async () => {
    await sendDelegation(company.approver, company.admin, { endDate: "2027-01-20" });

    const response = await sendDelegation(company.approver, company.officer, { startDate: "2027-01-20" });

    expect(response.body.code).toBe("delegation_overlap");
  });

  it("refuses an admin who delegates in another member's name", async () => {
    expect((await sendDelegation(company.admin, company.officer, { delegatorId: company.approver.id })).status).toBe(
      400,
    );
  });
});

describe("revocation", () => {
  it("ends the delegate's authority", async () => {
    const { body: delegation } = await sendDelegation(company.approver, company.admin);

    await company.approver.delete(`/delegations/${delegation.id}?version=1`);

    expect((await sendAction(company.admin, "approve", await createPendingRequest(company))).status).toBe(403);
  });

  it("is audited", async () => {
    const { body: delegation } = await sendDelegation(company.approver, company.admin);

    await company.officer.delete(`/delegations/${delegation.id}?version=1`);

    expect(company.listAuditEvents(delegation.id).map((event) => event.action)).toEqual(["create", "archive"]);
  });

  it("refuses an approver who is not the delegator", async () => {
    const { body: delegation } = await sendDelegation(company.officer, company.admin);

    expect((await company.approver.delete(`/delegations/${delegation.id}?version=1`)).status).toBe(403);
  });
});

describe("a delegate's decision", () => {
  it("records both people on the request", async () => {
    await sendDelegation(company.approver, company.admin);
    const request = await createPendingRequest(company);

    const response = await sendAction(company.admin, "approve", request);

    expect(response.body).toMatchObject({ approverId: company.approver.id, decidedBy: company.admin.id });
  });

  it("records both people in the audit event", async () => {
    await sendDelegation(company.approver, company.admin);
    const request = await createPendingRequest(company);

    await sendAction(company.admin, "approve", request);

    expect(company.listAuditEvents(request.id).at(-1)).toMatchObject({
      actorId: company.admin.id,
      diff: { delegatorId: { to: company.approver.id } },
    });
  });

  it.each([
    ["2027-01-17T22:59:00Z", 403],
    ["2027-01-17T23:00:00Z", 200],
    ["2027-01-20T22:59:00Z", 200],
    ["2027-01-20T23:00:00Z", 403],
  ])("follows the organization's calendar: at %s the status is %i", async (now, expectedStatus) => {
    await sendDelegation(company.approver, company.admin, { startDate: "2027-01-18", endDate: "2027-01-20" });
    const request = await createPendingRequest(company);
    company.server.clock.setTime(now);

    expect((await sendAction(company.admin, "approve", request)).status).toBe(expectedStatus);
  });

  it("refuses a delegate who is the requester", async () => {
    await sendDelegation(company.approver, company.officer);

    const response = await sendAction(company.officer, "approve", await createPendingRequest(company));

    expect(response.body.code).toBe("self_approval_forbidden");
  });

  it("refuses a delegate who approved an earlier step", async () => {
    await sendDelegation(company.approver, company.admin);
    await sendAction(company.admin, "approve", await createPendingRequest(company, { steps: TWO_APPROVAL_STEPS }));

    const response = await sendAction(company.admin, "approve", (await listPendingRequests(company))[0]);

    expect(response.body.code).toBe("repeated_approval_forbidden");
  });

  it("excludes the delegator from later steps too", async () => {
    const delegate = await company.addMember("officer");
    await sendDelegation(company.admin, delegate);
    await sendDelegation(company.approver, company.admin);
    await sendAction(delegate, "approve", await createPendingRequest(company, { steps: TWO_APPROVAL_STEPS }));

    const response = await sendAction(company.admin, "approve", (await listPendingRequests(company))[0]);

    expect(response.body.code).toBe("repeated_approval_forbidden");
  });

  it("refuses the delegate of a delegate", async () => {
    const secondDelegate = await company.addMember("officer");
    await sendDelegation(company.approver, company.admin);
    await sendDelegation(company.admin, secondDelegate);

    expect((await sendAction(secondDelegate, "approve", await createPendingRequest(company))).status).toBe(403);
  });

  it("refuses the delegate of a deactivated approver", async () => {
    await sendDelegation(company.approver, company.admin);
    const request = await createPendingRequest(company);
    await updateMemberAsAdmin(company, company.approver, { active: false });

    expect((await sendAction(company.admin, "approve", request)).status).toBe(403);
  });

  it.each([
    [499, 500, 422],
    [500, 499, 422],
    [500, 500, 200],
  ])(
    "applies the lower of limits %i and %i to an amount of 500",
    async (delegatorLimit, delegateLimit, expectedStatus) => {
      const delegate = await company.addMember("officer");
      await updateMemberAsAdmin(company, company.approver, { approvalLimitCents: delegatorLimit });
      await updateMemberAsAdmin(company, delegate, { approvalLimitCents: delegateLimit });
      await sendDelegation(company.approver, delegate);
      const request = await createPendingRequest(company, { amountCents: 500 });

      expect((await sendAction(delegate, "approve", request)).status).toBe(expectedStatus);
    },
  );
});
