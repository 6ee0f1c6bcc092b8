import { screen } from "@testing-library/react-native";

import { enterText, openAppAs, openDrawerEntry, pressControl, selectDate, selectOption } from "../support/app";
import {
  createAuthorization,
  createPendingRequest,
  fetchProcess,
  listPendingRequests,
  sendAction,
  TWO_APPROVAL_STEPS,
  updateMemberAsAdmin,
} from "../support/approvals";
import { createCompany } from "../support/company";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

async function openRequestAsApprover(fields = {}) {
  const request = await createPendingRequest(company, { title: "New compressor", ...fields });
  const phone = await openAppAs(company, company.approver);
  await openDrawerEntry("Approvals");
  await pressControl("New compressor");
  return { request, phone };
}

it("offers an approver no Approve button on their own request, and the API forbids it", async () => {
  await company.addMember("approver");
  await createAuthorization(company, { title: "New compressor", ownerId: company.approver.id });
  await openAppAs(company, company.approver);
  await openDrawerEntry("Processes");
  await pressControl("New compressor");

  await pressControl("Submit for approval");
  await pressControl("Open the request");

  expect(await screen.findByLabelText("Withdraw request")).toBeVisible();
  expect(screen.queryByLabelText("Approve")).toBeNull();
  const [request] = await listPendingRequests(company);
  expect((await sendAction(company.approver, "approve", request)).status).toBe(403);
});

it("blocks a rejection without a comment", async () => {
  await openRequestAsApprover();

  await pressControl("Reject");
  await pressControl("Reject");

  expect(await screen.findByText("This field is required.")).toBeOnTheScreen();
  expect(await listPendingRequests(company)).toHaveLength(1);
});

it("returns the process to draft on a rejection with a comment, and lists the audit event", async () => {
  const { request } = await openRequestAsApprover();

  await pressControl("Reject");
  await enterText("Comment", "Get a second quote");
  await pressControl("Reject");

  await screen.findByText("Rejected: Approval");
  expect((await fetchProcess(company, request.processId)).status).toBe("draft");
  expect((await company.auditor.get("/audit-events?action=reject")).body.items).toMatchObject([
    { actorId: company.approver.id, diff: { comment: { to: "Get a second quote" } } },
  ]);
});

it("activates the process on approval", async () => {
  const { request } = await openRequestAsApprover();

  await pressControl("Approve");
  await pressControl("Approve");

  await screen.findByText("Approved: Approval");
  expect((await fetchProcess(company, request.processId)).status).toBe("active");
});

it("says that approvals need a connection in airplane mode", async () => {
  const { phone } = await openRequestAsApprover();

  await phone.setAirplaneMode(true);

  expect(await screen.findByText("Approvals need a connection")).toBeVisible();
});

it("keeps the comment when the network fails during a decision", async () => {
  const { phone } = await openRequestAsApprover();
  await pressControl("Approve");
  await enterText("Comment", "Within budget");
  phone.transport.setFaultSelector(() => ({ type: "unreachable" }));

  await pressControl("Approve");

  expect(await screen.findByRole("alert", { includeHiddenElements: true })).toHaveTextContent(
    /Approvals need a connection/,
  );
  expect(screen.getByLabelText("Comment")).toHaveDisplayValue("Within budget");
});

it("shows that step 2 needs reassignment when only the requester could approve it", async () => {
  const requester = await company.addMember("approver");
  const request = await createPendingRequest(
    company,
    { title: "New compressor", steps: TWO_APPROVAL_STEPS },
    requester,
  );
  await updateMemberAsAdmin(company, company.approver, { active: false });
  await sendAction(company.admin, "approve", request);
  await openAppAs(company, company.officer);
  await openDrawerEntry("Approvals");

  await screen.findByText("1 request needs a new approver.");
  await pressControl("Reassign needed");
  await pressControl("New compressor");
  await screen.findByText("Approved · Test admin");
  await pressControl("Reassign");

  expect(await screen.findByText(/^Nobody else is eligible/)).toBeOnTheScreen();
});

it("creates and revokes a delegation", async () => {
  await openAppAs(company, company.approver);
  await openDrawerEntry("Approvals");
  await pressControl("Delegations");
  await pressControl("New delegation");
  await selectOption("Substitute", "Test officer");
  await selectDate("Last day", "2027-01-20");
  await pressControl("Save");
  await screen.findByText("In force");

  await pressControl("Revoke");
  await pressControl("Revoke");

  expect(await screen.findByText("Revoked")).toBeVisible();
});

it("lets an officer request an authorisation from Approvals", async () => {
  await openAppAs(company, company.officer);
  await openDrawerEntry("Approvals");

  await pressControl("Request an authorisation");
  await enterText("Title", "New compressor");
  await pressControl("Save");

  expect(await screen.findByLabelText("Submit for approval")).toBeVisible();
});

it("shows on a pending process that its amount is over the approver's limit", async () => {
  await createPendingRequest(company, { title: "New compressor", amountCents: 100_000 });
  await openAppAs(company, company.officer);
  await openDrawerEntry("Processes");

  await pressControl("New compressor");

  expect(await screen.findByText(/^The amount is above the approval limit of Test approver/)).toBeVisible();
});

it("warns an approver that an approval over their limit would be reported", async () => {
  await openRequestAsApprover({ amountCents: 100_000 });

  await pressControl("Approve");

  expect(await screen.findByText(/would be refused and reported to the supervisory body/)).toBeOnTheScreen();
});

it("leads an admin from a step without an approver to an invitation with the step's role", async () => {
  await updateMemberAsAdmin(company, company.approver, { active: false });
  await createAuthorization(company, { title: "New compressor" });
  await openAppAs(company, company.admin);
  await openDrawerEntry("Processes");
  await pressControl("New compressor");

  await pressControl("Invite a person");

  expect(await screen.findByLabelText("Role")).toHaveTextContent(/Approver/);
});
