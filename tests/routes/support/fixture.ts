// Two companies on one in-memory API, each with a record of every kind.
import { randomUUID } from "node:crypto";

import { postLogin, requestResetToken } from "../../support/accounts";
import { buildFormData, getSuccessBody } from "../../support/apiClient";
import { createCompany } from "../../support/company";
import { createRound } from "../../support/field";
import {
  buildChecklistItem,
  createActivity,
  createProcess,
  createSite,
  createUnit,
  switchModule,
} from "../../support/records";

export const ROLES = ["admin", "officer", "approver", "operator", "auditor"];
export const SITES_CSV = "name,address\r\nSouth plant,Via Po 2\r\n";

async function postRecord(member, path, fields) {
  return getSuccessBody(await member.post(path, { id: randomUUID(), ...fields }));
}

async function createOrganizationRecords(company) {
  const { admin, officer } = company;
  const modelVersion = await postRecord(officer, "/model-versions", {
    title: "First edition",
    resolutionDate: "2026-06-01",
  });
  getSuccessBody(await officer.uploadAttachment("model_version", modelVersion.id));
  const importForm = buildFormData({ entityType: "sites", dryRun: true, background: true }, SITES_CSV, "sites.csv");
  const reason = "Does not apply";
  return {
    modelVersion,
    emptyUnit: await createUnit(company),
    secondApprover: await company.addMember("approver"),
    invitedMember: await postRecord(admin, "/members", { email: `invited.${admin.email}`, role: "operator" }),
    obligationExclusion: await postRecord(officer, "/obligation-exclusions", {
      obligationKey: "supervisory_meeting",
      reason,
    }),
    offenseExclusion: await postRecord(officer, "/offense-exclusions", { offenseKey: "cybercrime", reason }),
    importJob: getSuccessBody(await officer.post("/imports", importForm)),
  };
}

/** The officer owns the processes and made the request, which is addressed to the approver. */
async function createProcessRecords(company, secondApprover) {
  const { admin, officer, approver } = company;
  const steps = [{ title: "Approval", approverRole: "approver", approverId: approver.id }];
  const pendingProcess = await createProcess(company, { type: "authorization", steps });
  getSuccessBody(await officer.post(`/processes/${pendingProcess.id}/submit`, { version: 1 }));
  const period = { startDate: "2027-08-01", endDate: "2027-08-15" };
  return {
    process: await createProcess(company),
    draftProcess: await createProcess(company, { type: "authorization" }),
    approverProcess: await createProcess(company, { type: "authorization", ownerId: approver.id }),
    approvalRequest: (await officer.pullChanges()).records.approvalRequests[0],
    template: await postRecord(admin, "/process-templates", { title: "Register", type: "administrative" }),
    delegation: await postRecord(approver, "/delegations", { delegateId: secondApprover.id, ...period }),
  };
}

/** These are in the operator's scope. */
async function createFieldRecords(company) {
  const { operator } = company;
  const { site, assets, round } = await createRound(company, 1);
  const activity = await createActivity(company, { recurrence: "monthly", checklistItems: [buildChecklistItem()] });
  const { id } = await postRecord(operator, "/non-conformities", { description: "Blocked exit" });
  getSuccessBody(await operator.uploadAttachment("non_conformity", id));
  return {
    site,
    asset: assets[0],
    round,
    roundProcess: getSuccessBody(await operator.get(`/processes/${round.processId}`)),
    activity,
    emptySite: await createSite(company, { name: "Depot" }),
    survey: await postRecord(operator, "/surveys", { assetId: assets[0].id, condition: "good" }),
    attachment: getSuccessBody(await operator.uploadAttachment("activity", activity.id)),
    nonConformity: getSuccessBody(
      await operator.patch(`/non-conformities/${id}`, { version: 1, correctiveAction: "Cleared" }),
    ),
  };
}

async function createPopulatedCompany(options) {
  const company = await createCompany(options);
  // Sessions are created here, because a test rolls back whatever it writes.
  await Promise.all(ROLES.map((role) => company[role].getHeaders()));
  const { refreshToken } = getSuccessBody(await postLogin(company.server, company.auditor.email));
  const resetToken = await requestResetToken(company.server, company.auditor.email);
  await switchModule(company, "fire_safety", true);
  const organizationRecords = await createOrganizationRecords(company);
  return {
    ...company,
    ...organizationRecords,
    ...(await createProcessRecords(company, organizationRecords.secondApprover)),
    ...(await createFieldRecords(company)),
    rootUnit: { id: company.rootUnitId },
    refreshToken,
    resetToken,
  };
}

export async function createRouteFixture() {
  const company = await createPopulatedCompany({ environment: { RATE_LIMIT_PER_MINUTE: "1000000" } });
  const { server } = company;
  const otherCompany = await createPopulatedCompany({ server, name: "Other Srl", emailDomain: "other.example.com" });
  const recordNames = Object.keys(company).filter((name) => company[name].id !== undefined);

  /** An operator with no work of their own, in a unit that has no sites. */
  async function addUnrelatedOperator() {
    const unit = await createUnit(company, { name: "Branch office" });
    return company.addMember("operator", { unitId: unit.id });
  }

  async function runWithRollback(callback) {
    server.database.$client.exec("begin");
    try {
      return await callback();
    } finally {
      server.database.$client.exec("rollback");
    }
  }

  return {
    server,
    company,
    otherCompany,
    foreignIdById: new Map(recordNames.map((name) => [company[name].id, otherCompany[name].id])),
    openApiPaths: getSuccessBody(await company.admin.get("/openapi.json")).paths,
    addUnrelatedOperator,
    runWithRollback,
  };
}
