import { beforeEach, describe, expect, it } from "vitest";

import {
  createApprovedProcess,
  createPendingRequest,
  fetchProcess,
  listPendingRequests,
  sendAction,
  sendDelegation,
  sendSubmission,
  TWO_APPROVAL_STEPS,
} from "../../../../../tests/support/approvals";
import { createCompany } from "../../../../../tests/support/company";
import { deliverMail } from "../../tasks/jobs/deliverMail";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

function listActions(request) {
  return company.listAuditEvents(request.id).map((event) => event.action);
}

async function listMailSubjects(member) {
  await deliverMail(company.server);
  return company.server.mailer.sentMails
    .filter((mail) => mail.to === member.email && mail.subject.includes("PR-"))
    .map((mail) => mail.subject);
}

describe("decisions", () => {
  it("requests step 2 once step 1 is approved", async () => {
    const request = await createPendingRequest(company, { steps: TWO_APPROVAL_STEPS });

    await sendAction(company.admin, "approve", request);

    expect(await listPendingRequests(company)).toMatchObject([
      { stepTitle: "Final approval", approverId: company.approver.id },
    ]);
  });

  it("keeps the process pending after step 1", async () => {
    const request = await createPendingRequest(company, { steps: TWO_APPROVAL_STEPS });

    await sendAction(company.admin, "approve", request);

    expect((await fetchProcess(company, request.processId)).status).toBe("pending_approval");
  });

  it("activates the process after its last step", async () => {
    expect((await createApprovedProcess(company)).status).toBe("active");
  });

  it("refuses a second submission of a pending process", async () => {
    const process = await fetchProcess(company, (await createPendingRequest(company)).processId);

    expect((await sendSubmission(company.officer, process)).body.code).toBe("process_not_draft");
  });

  it.each([undefined, "  "])("refuses a rejection with comment %j", async (comment) => {
    const response = await sendAction(company.approver, "reject", await createPendingRequest(company), { comment });

    expect(response.body.code).toBe("rejection_comment_required");
  });

  it("starts from step 1 when a rejected process is submitted again", async () => {
    const request = await createPendingRequest(company, { steps: TWO_APPROVAL_STEPS });
    await sendAction(company.admin, "approve", request);
    await sendAction(company.approver, "reject", (await listPendingRequests(company))[0], { comment: "Over budget" });

    await sendSubmission(company.officer, await fetchProcess(company, request.processId));

    expect(await listPendingRequests(company)).toMatchObject([
      { stepTitle: "Budget check", approverId: company.admin.id },
    ]);
  });

  it("refuses an admin to whom the request is not addressed", async () => {
    expect((await sendAction(company.admin, "approve", await createPendingRequest(company))).status).toBe(403);
  });

  it("refuses to approve a rejected request", async () => {
    const request = await createPendingRequest(company);
    const { body: rejectedRequest } = await sendAction(company.approver, "reject", request, { comment: "Over budget" });

    expect((await sendAction(company.approver, "approve", rejectedRequest)).body.code).toBe("request_not_pending");
  });

  it("gives two simultaneous decisions one result and one decision event", async () => {
    const request = await createPendingRequest(company);

    const responses = await Promise.all([
      sendAction(company.approver, "approve", request),
      sendAction(company.approver, "reject", request, { comment: "Over budget" }),
    ]);

    expect(responses.map((response) => response.status)).toEqual([200, 409]);
    expect(listActions(request)).toEqual(["create", "approve"]);
  });
});

describe("segregation of duties", () => {
  it.each([1, 99])("refuses an admin's approval of their own request at version %i", async (version) => {
    const request = await createPendingRequest(company, { ownerId: company.officer.id }, company.admin);

    expect(await sendAction(company.admin, "approve", request, { version })).toMatchObject({
      status: 403,
      body: { code: "self_approval_forbidden" },
    });
  });

  it("refuses the owner of the process", async () => {
    const request = await createPendingRequest(company, { ownerId: company.admin.id });

    expect((await sendAction(company.admin, "approve", request)).body.code).toBe("self_approval_forbidden");
  });

  it("audits a refused self-approval", async () => {
    const request = await createPendingRequest(company);

    await sendAction(company.officer, "approve", request);

    expect(company.listAuditEvents(request.id).at(-1)).toMatchObject({
      action: "refuse_self_approval",
      actorId: company.officer.id,
    });
  });
});

describe("withdrawal", () => {
  it("returns the process to draft", async () => {
    const request = await createPendingRequest(company);

    await sendAction(company.officer, "withdraw", request);

    expect((await fetchProcess(company, request.processId)).status).toBe("draft");
  });

  it("refuses anyone but the requester", async () => {
    expect((await sendAction(company.admin, "withdraw", await createPendingRequest(company))).status).toBe(403);
  });

  it("refuses a request that was decided", async () => {
    const { body: request } = await sendAction(company.approver, "approve", await createPendingRequest(company));

    expect((await sendAction(company.officer, "withdraw", request)).body.code).toBe("request_not_pending");
  });
});

describe("mail", () => {
  it("tells the approver of a request in their language", async () => {
    await company.approver.put("/preferences", { language: "it" });

    await createPendingRequest(company);

    expect(await listMailSubjects(company.approver)).toEqual([
      "Richiesta di approvazione: PR-2027-0001 New compressor",
    ]);
  });

  it.each([
    ["approve", "Request approved: PR-2027-0001 New compressor"],
    ["reject", "Request rejected: PR-2027-0001 New compressor"],
  ])("tells the requester of the decision to %s", async (action, expectedSubject) => {
    await sendAction(company.approver, action, await createPendingRequest(company), { comment: "Seen" });

    expect(await listMailSubjects(company.officer)).toEqual([expectedSubject]);
  });

  it("tells the approver of a withdrawal", async () => {
    await sendAction(company.officer, "withdraw", await createPendingRequest(company));

    expect(await listMailSubjects(company.approver)).toContain("Request withdrawn: PR-2027-0001 New compressor");
  });

  it("tells the delegate of a request", async () => {
    await sendDelegation(company.approver, company.admin);

    await createPendingRequest(company);

    expect(await listMailSubjects(company.admin)).toEqual(["Approval requested: PR-2027-0001 New compressor"]);
  });
});
