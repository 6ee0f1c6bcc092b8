import { beforeEach, describe, expect, it } from "vitest";

import {
  createPendingRequest,
  createTemplate,
  sendAction,
  sendProcessUpdate,
  updateMemberAsAdmin,
} from "../../../../../tests/support/approvals";
import { createCompany } from "../../../../../tests/support/company";
import {
  createCorrectedNonConformity,
  createNonConformity,
  patchNonConformity,
  postClosing,
  postOffenseExclusion,
} from "../../../../../tests/support/controls";
import { createActivity, createProcess, switchModule } from "../../../../../tests/support/records";
import { markOverdueActivities } from "../../tasks/jobs/markOverdueActivities";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

/** Returns the kinds in the feed, oldest first. */
async function listKinds(query = "") {
  return (await company.auditor.get(`/supervisory-events?${query}`)).body.items
    .reverse()
    .flatMap((event) => event.kinds);
}

function cancelActivity({ id }) {
  return company.officer.post(`/activities/${id}/cancel`, { version: 1, reason: "Plant closed" });
}

function runOverdueJob() {
  company.server.clock.setTime("2027-02-01T09:00:00Z");
  return markOverdueActivities(company.server);
}

describe("approvals", () => {
  it("reports a refused self-approval", async () => {
    await sendAction(company.officer, "approve", await createPendingRequest(company));

    expect(await listKinds()).toEqual(["self_approval_refused"]);
  });

  it("reports a refused over-limit approval", async () => {
    await updateMemberAsAdmin(company, company.approver, { approvalLimitCents: 5000 });
    const request = await createPendingRequest(company, { amountCents: 5000 });
    await updateMemberAsAdmin(company, company.approver, { approvalLimitCents: 0 });

    await sendAction(company.approver, "approve", request);

    expect(await listKinds()).toEqual(["limit_changed", "limit_changed", "over_limit_approval_refused"]);
  });

  it.each([
    ["reject", ["approval_rejected"]],
    ["approve", []],
  ])("reports the decision to %s as %j", async (action, expectedKinds) => {
    await sendAction(company.approver, action, await createPendingRequest(company), { comment: "Reviewed" });

    expect(await listKinds()).toEqual(expectedKinds);
  });
});

describe("activities", () => {
  it.each([
    ["high", ["high_risk_overdue"]],
    ["medium", []],
  ])("reports overdue work of %s risk as %j", async (riskLevel, expectedKinds) => {
    await createActivity(company, { processId: (await createProcess(company, { riskLevel })).id });

    await runOverdueJob();

    expect(await listKinds()).toEqual(expectedKinds);
  });

  it.each([
    ["legal_obligation", ["obligation_cancelled"]],
    ["administrative", []],
  ])("reports a cancellation in a process of type %s as %j", async (type, expectedKinds) => {
    await cancelActivity(await createActivity(company, { processId: (await createProcess(company, { type })).id }));

    expect(await listKinds()).toEqual(expectedKinds);
  });

  it.each([
    ["2027-02-01", ["obligation_postponed"]],
    ["2027-01-30", []],
  ])("reports a move from 2027-01-31 to %s as %j", async (dueDate, expectedKinds) => {
    const { id } = await createActivity(company, { dueDate: "2027-01-31" });

    await company.officer.patch(`/activities/${id}`, { version: 1, dueDate, reason: "Supplier's agenda" });

    expect(await listKinds()).toEqual(expectedKinds);
  });

  it.each([
    [{ recurrence: "monthly" }, { recurrence: "none" }, ["obligation_cancelled"]],
    [{ recurrence: "monthly" }, { recurrence: "yearly" }, ["obligation_postponed"]],
    [{ recurrence: "custom", intervalMonths: 6 }, { intervalMonths: 24 }, ["obligation_postponed"]],
    [{ recurrence: "custom", intervalMonths: 24 }, { recurrence: "yearly" }, []],
    [{ recurrence: "none" }, { recurrence: "yearly" }, []],
  ])("reports a change from %j to %j as %j", async (fields, edit, expectedKinds) => {
    const { id } = await createActivity(company, fields);

    await company.officer.patch(`/activities/${id}`, { version: 1, ...edit });

    expect(await listKinds()).toEqual(expectedKinds);
  });

  it("reports a cancellation although a template has the id of the obligation", async () => {
    const activity = await createActivity(company);
    await createTemplate(company, { id: activity.processId });

    await cancelActivity(activity);

    expect(await listKinds()).toEqual(["obligation_cancelled"]);
  });

  it("reports a completion that was on time only by the device's clock", async () => {
    const { id } = await createActivity(company, { dueDate: "2027-01-31" });
    company.server.clock.setTime("2027-02-02T09:00:00Z");

    await company.operator.post(`/activities/${id}/complete`, { version: 1, completedAt: "2027-01-31T09:00:00Z" });

    expect(await listKinds()).toEqual(["on_time_by_device_clock"]);
  });
});

describe("non-conformities", () => {
  it.each([
    [{ severity: "high" }, ["severe_non_conformity"]],
    [{ isModelViolation: true }, ["model_violation"]],
    [{ severity: "medium" }, []],
  ])("reports %j as %j", async (fields, expectedKinds) => {
    await createNonConformity(company, fields);

    expect(await listKinds()).toEqual(expectedKinds);
  });

  it("reports a self-closing", async () => {
    const nonConformity = await createCorrectedNonConformity(company, {}, company.admin);
    await updateMemberAsAdmin(company, company.officer, { active: false });

    await postClosing(company.admin, nonConformity);

    expect(await listKinds()).toEqual(["self_closed_non_conformity"]);
  });
});

describe("configuration", () => {
  it.each([
    ["role_changed", () => updateMemberAsAdmin(company, company.operator, { role: "officer" })],
    ["module_changed", () => switchModule(company, "environment", true)],
    ["offense_mapping_changed", () => postOffenseExclusion(company.officer, "tax")],
  ])("reports %s", async (kind, changeConfiguration) => {
    await changeConfiguration();

    expect(await listKinds()).toEqual([kind]);
  });

  it("reports the deactivation of an auditor", async () => {
    await updateMemberAsAdmin(company, await company.addMember("auditor"), { active: false });

    expect(await listKinds()).toEqual(["auditor_deactivated"]);
  });

  it.each([
    ["unlinking", (process) => sendProcessUpdate(company.officer, process, { offenseKeys: [] })],
    ["archiving", (process) => company.officer.delete(`/processes/${process.id}?version=1`)],
  ])("reports the creation and the %s of a process at risk", async (_name, removeMapping) => {
    await removeMapping(await createProcess(company, { offenseKeys: ["tax"] }));

    expect(await listKinds()).toEqual(["offense_mapping_changed", "offense_mapping_changed"]);
  });
});

describe("a past entry", () => {
  it("stays after the process's risk is lowered", async () => {
    const process = await createProcess(company, { riskLevel: "high" });
    await createActivity(company, { processId: process.id });
    await runOverdueJob();

    await sendProcessUpdate(company.admin, process, { riskLevel: "low" });

    expect(await listKinds()).toEqual(["high_risk_overdue", "process_downgraded"]);
  });

  it("stays after the process's type is changed", async () => {
    const process = await createProcess(company);
    await cancelActivity(await createActivity(company, { processId: process.id }));

    await sendProcessUpdate(company.admin, process, { type: "administrative" });

    expect(await listKinds()).toEqual(["obligation_cancelled", "process_downgraded"]);
  });

  it("stays after the severity is lowered", async () => {
    await patchNonConformity(company.admin, await createNonConformity(company, { severity: "high" }), {
      severity: "low",
    });

    expect(await listKinds()).toEqual(["severe_non_conformity"]);
  });

  it("stays after its module is disabled", async () => {
    await switchModule(company, "environment", true);
    const process = await createProcess(company, { moduleKey: "environment" });
    await cancelActivity(await createActivity(company, { processId: process.id }));

    await switchModule(company, "environment", false);

    expect(await listKinds("kind=obligation_cancelled")).toEqual(["obligation_cancelled"]);
  });
});

describe("the list", () => {
  it.each(["approver", "operator"])("is refused to the %s", async (role) => {
    expect((await company[role].get("/supervisory-events")).status).toBe(403);
  });

  it("leaves out other organizations", async () => {
    await createNonConformity(await createCompany({ server: company.server, emailDomain: "other.example.com" }), {
      severity: "high",
    });

    expect(await listKinds()).toEqual([]);
  });

  it("continues from its cursor with the older events", async () => {
    for (const offenseKey of ["tax", "smuggling", "animals"]) {
      await postOffenseExclusion(company.officer, offenseKey);
    }
    const { nextCursor } = (await company.auditor.get("/supervisory-events?limit=2")).body;

    const response = await company.auditor.get(`/supervisory-events?limit=2&cursor=${nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ entityLabel: "tax" }], nextCursor: null });
  });
});
