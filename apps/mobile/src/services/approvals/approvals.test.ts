import { beforeEach, describe, expect, it } from "vitest";

import { sendRequestAction, submitProcess } from "./commands";
import { getApprovalDetail } from "./detail";
import { countInboxRequests, listApprovals } from "./list";
import {
  createAuthorization,
  createPendingRequest,
  fetchProcess,
  listPendingRequests,
  sendAction,
  sendDelegation,
  sendProcessUpdate,
  TWO_APPROVAL_STEPS,
  updateMemberAsAdmin,
} from "../../../../../tests/support/approvals";
import { createCompany } from "../../../../../tests/support/company";
import { createDevice } from "../../../../../tests/support/device";
import { runServerCommand } from "../context";
import { updateProcess } from "../processes/commands";
import { getRecord } from "../records";

const FIRST_PAGE = { offset: 0, limit: 50 };

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

async function listTitles(device, view) {
  return (await device.runQuery(listApprovals, { view }, FIRST_PAGE)).map(({ process }) => process.title);
}

describe("lists", () => {
  it("counts and lists a delegated request, but not the delegate's own", async () => {
    await sendDelegation(company.approver, company.admin);
    await createPendingRequest(company, { title: "Delegated request" });
    await createPendingRequest(company, { title: "Own request" }, company.admin);

    const device = await createDevice(company, company.admin);

    expect(await listTitles(device, "inbox")).toEqual(["Delegated request"]);
    expect(await device.runQuery(countInboxRequests)).toBe(1);
  });

  it("lists the member's own requests", async () => {
    await createPendingRequest(company, { title: "Other request" });
    await createPendingRequest(company, { title: "Own request" }, company.admin);

    expect(await listTitles(await createDevice(company, company.admin), "own")).toEqual(["Own request"]);
  });

  it("lists a submission once, with the status of its last step", async () => {
    await sendAction(company.admin, "approve", await createPendingRequest(company, { steps: TWO_APPROVAL_STEPS }));
    const device = await createDevice(company, company.auditor);

    expect(await device.runQuery(listApprovals, { view: "all" }, FIRST_PAGE)).toMatchObject([
      { request: { stepTitle: "Final approval", status: "pending" } },
    ]);
  });

  it.each([{ active: false }, { role: "operator" }])("needs reassignment once the approver has %j", async (fields) => {
    await createPendingRequest(company, { title: "New compressor" });
    await updateMemberAsAdmin(company, company.approver, fields);

    expect(await listTitles(await createDevice(company, company.officer), "reassign_needed")).toEqual([
      "New compressor",
    ]);
  });
});

describe("detail", () => {
  it("shows a later step the files of an earlier one", async () => {
    const request = await createPendingRequest(company, { steps: TWO_APPROVAL_STEPS });
    await company.officer.uploadAttachment("approval", request.id, { fileName: "quote.pdf" });
    await sendAction(company.admin, "approve", request);
    const device = await createDevice(company, company.approver);

    const detail = await device.runQuery(getApprovalDetail, (await listPendingRequests(company))[0].id);

    expect(detail.attachments).toMatchObject([{ fileName: "quote.pdf" }]);
  });

  it("keeps the submitted amount of a rejected request after the process changes", async () => {
    const request = await createPendingRequest(company, { amountCents: 900 });
    await sendAction(company.approver, "reject", request, { comment: "Over budget" });
    await sendProcessUpdate(company.officer, await fetchProcess(company, request.processId), { amountCents: 500 });
    const device = await createDevice(company, company.auditor);

    expect(await device.runQuery(getApprovalDetail, request.id)).toMatchObject({
      request: { amountCents: 900 },
      isCurrentSubmission: false,
    });
  });
});

describe("commands", () => {
  it("submits a process whose edit is still queued", async () => {
    const process = await createAuthorization(company);
    const device = await createDevice(company, company.officer);
    await device.runCommand(updateProcess, process, { description: "Two compressors" });
    const editedProcess = await device.runQuery(getRecord, "processes", process.id);

    await runServerCommand(device.getAccount(), (context) => submitProcess(context, editedProcess));

    expect(await fetchProcess(company, process.id)).toMatchObject({
      status: "pending_approval",
      description: "Two compressors",
    });
  });

  it("does not submit content that someone else changed", async () => {
    const process = await createAuthorization(company);
    await sendProcessUpdate(company.admin, process, { amountCents: 900 });
    const device = await createDevice(company, company.officer);

    await expect(device.runQuery(submitProcess, process)).rejects.toMatchObject({ code: "version_conflict" });
  });

  it("does not submit a process whose edit the server refused", async () => {
    const process = await createAuthorization(company);
    const device = await createDevice(company, company.officer);
    await device.runCommand(updateProcess, process, { ownerId: company.auditor.id });
    await device.synchronize();

    await expect(device.runQuery(submitProcess, process)).rejects.toMatchObject({ code: "process_changes_unsent" });
  });

  it("succeeds when an approval is retried after a lost response", async () => {
    const request = await createPendingRequest(company);
    const device = await createDevice(company, company.approver);
    device.transport.setFaultSelector(() => ({ type: "lost_response" }));
    await expect(device.runQuery(sendRequestAction, request, "approve", "")).rejects.toMatchObject({
      name: "NetworkError",
    });
    device.transport.setFaultSelector(null);

    await device.runQuery(sendRequestAction, request, "approve", "");

    expect(company.listAuditEvents(request.id).map((event) => event.action)).toEqual(["create", "approve"]);
  });
});
