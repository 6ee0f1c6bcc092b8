// A valid request for every route, given a company of the fixture. Text after the path names a variant.
import { SITES_CSV } from "./fixture";
import {
  buildActivityFields,
  buildAssetFields,
  buildNonConformityFields,
  buildProcessFields,
  buildSiteFields,
  buildTemplateFields,
  NESTED_ID,
  TIMESTAMP,
} from "./validFields";
import { TEST_PASSWORD } from "../../../dev/logins";

const id = "00000000-0000-4000-8000-000000000001";
const PERIOD = { from: "2027-01-01", to: "2027-01-31" };
const NEW_PASSWORD = "a-new-password";
const PAGE = { limit: 50, cursor: undefined };

function buildRead(record, query) {
  return { params: { id: record.id }, query };
}

function buildUpdate(record, fields) {
  return { params: { id: record.id }, body: { version: record.version, ...fields } };
}

function buildArchive(record) {
  return { params: { id: record.id }, query: { version: record.version } };
}

export const PUBLIC_REQUEST_BUILDERS = {
  "GET /health": () => ({}),
  "GET /openapi.json": () => ({}),
  "POST /auth/login": ({ auditor }) => ({ body: { email: auditor.email, password: TEST_PASSWORD } }),
  "POST /auth/refresh": ({ refreshToken }) => ({ body: { refreshToken } }),
  "POST /auth/logout": ({ refreshToken }) => ({ body: { refreshToken } }),
  "POST /auth/reset": ({ officer }) => ({ body: { email: officer.email } }),
  "POST /auth/password": ({ resetToken }) => ({ body: { token: resetToken, password: NEW_PASSWORD } }),
  "GET /set-password": ({ resetToken }) => ({ query: { token: resetToken } }),
  "POST /set-password": ({ resetToken }) => ({
    body: { token: resetToken, password: NEW_PASSWORD, confirmation: NEW_PASSWORD },
  }),
};

export const REQUEST_BUILDERS = {
  ...PUBLIC_REQUEST_BUILDERS,
  "POST /auth/change-password": () => ({ body: { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD } }),
  "PUT /preferences": () => ({ body: { language: "it", isDigestEnabled: false } }),
  "GET /sync": () => ({ query: { cursor: "" } }),
  "POST /sync/missing-writes": () => ({ body: { idempotencyKeys: ["outbox-item-1"] } }),

  "PATCH /organization": () => ({
    body: {
      version: 1,
      name: "New Srl",
      sector: "construction",
      timeZone: "UTC",
      language: "it",
      whistleblowingUrl: "https://example.com",
    },
  }),
  "POST /units": ({ rootUnit }) => ({ body: { id, name: "Sales", parentId: rootUnit.id } }),
  "PATCH /units/{id}": ({ emptyUnit, rootUnit }) => buildUpdate(emptyUnit, { name: "Sales", parentId: rootUnit.id }),
  "DELETE /units/{id}": ({ emptyUnit }) => buildArchive(emptyUnit),
  "POST /members": ({ rootUnit }) => ({
    body: { id, email: "new@example.com", displayName: "New", role: "operator", unitId: rootUnit.id },
  }),
  "PATCH /members/{id}": ({ operator, emptyUnit }) =>
    buildUpdate(operator, { displayName: "New", role: "admin", unitId: emptyUnit.id, active: true }),
  "PATCH /members/{id} approval limit": ({ approver }) => buildUpdate(approver, { approvalLimitCents: 100 }),
  "PATCH /members/{id} admin's approval limit": ({ admin }) => buildUpdate(admin, { approvalLimitCents: 100 }),
  "DELETE /members/{id}": ({ invitedMember }) => buildArchive(invitedMember),
  "POST /members/{id}/resend-invitation": ({ invitedMember }) => buildUpdate(invitedMember),
  "POST /members/{id}/reassign": ({ approver, officer }) =>
    buildUpdate(approver, { assigneeId: officer.id, ownerId: officer.id }),
  "POST /members/{id}/reassign officer's request": ({ approver, secondApprover }) =>
    buildUpdate(approver, { approverId: secondApprover.id }),
  "PUT /modules/{key}": () => ({ params: { key: "fire_safety" }, body: { enabled: false } }),
  "POST /process-templates": (company) => ({ body: { id, ...buildTemplateFields(company) } }),
  "PATCH /process-templates/{id}": (company) => buildUpdate(company.template, buildTemplateFields(company)),
  "DELETE /process-templates/{id}": ({ template }) => buildArchive(template),

  "GET /processes/{id}": ({ process }) => buildRead(process),
  "GET /processes/{id} of the operator's activity": ({ roundProcess }) => buildRead(roundProcess),
  "POST /processes": (company) => ({ body: { id, ...buildProcessFields(company) } }),
  "POST /processes from a template": ({ officer, template }) => ({
    body: { id, title: "Register", type: "administrative", ownerId: officer.id, templateId: template.id },
  }),
  "POST /processes of the approver": ({ approver }) => ({
    body: { id, title: "Purchase", type: "authorization", ownerId: approver.id },
  }),
  "PATCH /processes/{id}": (company) => buildUpdate(company.draftProcess, buildProcessFields(company)),
  "PATCH /processes/{id} of the approver": ({ approverProcess }) => buildUpdate(approverProcess, { title: "Purchase" }),
  "DELETE /processes/{id}": ({ roundProcess }) => buildArchive(roundProcess),
  "POST /processes/{id}/submit": ({ draftProcess }) => buildUpdate(draftProcess),
  "POST /processes/{id}/submit of the approver": ({ approverProcess }) => buildUpdate(approverProcess),
  "POST /obligations/{key}/adopt": ({ officer, operator, site }) => ({
    params: { key: "evacuation_drill" },
    body: {
      id,
      ownerId: officer.id,
      assigneeId: operator.id,
      variantIndex: undefined,
      dateType: "first_due",
      date: "2027-03-01",
      subjects: [{ id: NESTED_ID, siteId: site.id }],
    },
  }),
  "POST /obligation-exclusions": () => ({
    body: { id, obligationKey: "supervisory_board_report", reason: "No board" },
  }),
  "DELETE /obligation-exclusions/{id}": ({ obligationExclusion }) => buildArchive(obligationExclusion),

  "GET /activities": () => ({ query: { ...PAGE, status: "open", dueFrom: PERIOD.from, dueTo: PERIOD.to } }),
  "GET /activities filtered": ({ round }) => ({
    query: { processId: round.processId, assigneeId: round.assigneeId, siteId: round.siteId },
  }),
  "GET /activities/{id}": ({ activity }) => buildRead(activity),
  "POST /activities": (company) => ({
    body: { id, processId: company.process.id, assetCategory: null, ...buildActivityFields(company) },
  }),
  "PATCH /activities/{id}": (company) =>
    buildUpdate(company.activity, { ...buildActivityFields(company), reason: "Extension", moveSeries: true }),
  "PATCH /activities/{id} checklist": ({ activity }) =>
    buildUpdate(activity, { checklistItems: [{ ...activity.checklistItems[0], checked: true, outcome: "failed" }] }),
  "POST /activities/{id}/complete": ({ activity }) =>
    buildUpdate(activity, { completedAt: TIMESTAMP, expiryDate: "2028-01-01" }),
  "POST /activities/{id}/cancel": ({ activity }) => buildUpdate(activity, { reason: "Plant closed", endSeries: false }),

  "GET /approval-requests/{id}": ({ approvalRequest }) => buildRead(approvalRequest),
  "POST /approval-requests/{id}/approve": ({ approvalRequest }) => buildUpdate(approvalRequest, { comment: "Agreed" }),
  "POST /approval-requests/{id}/reject": ({ approvalRequest }) =>
    buildUpdate(approvalRequest, { comment: "No budget" }),
  "POST /approval-requests/{id}/withdraw": ({ approvalRequest }) =>
    buildUpdate(approvalRequest, { comment: "Obsolete" }),
  "POST /approval-requests/{id}/reassign": ({ approvalRequest, secondApprover }) =>
    buildUpdate(approvalRequest, { approverId: secondApprover.id, comment: "On leave" }),
  "POST /delegations": ({ secondApprover }) => ({
    body: { id, delegateId: secondApprover.id, startDate: "2027-01-15", endDate: "2027-01-20" },
  }),
  "DELETE /delegations/{id}": ({ delegation }) => buildArchive(delegation),

  "GET /sites/{id}": ({ site }) => buildRead(site),
  "POST /sites": (company) => ({ body: { id, ...buildSiteFields(company) } }),
  "PATCH /sites/{id}": (company) => buildUpdate(company.site, buildSiteFields(company)),
  "DELETE /sites/{id}": ({ emptySite }) => buildArchive(emptySite),
  "GET /sites/{id}/labels": ({ site, asset }) => buildRead(site, { category: asset.category, language: "it" }),
  "GET /sites/{id}/inspection-register": ({ site }) => buildRead(site, { ...PERIOD, language: "it" }),
  "GET /assets/{id}": ({ asset }) => buildRead(asset),
  "GET /assets/{id}/photos": ({ asset }) => buildRead(asset, PAGE),
  "POST /assets": (company) => ({ body: { id, condition: "good", ...buildAssetFields(company) } }),
  "PATCH /assets/{id}": (company) => buildUpdate(company.asset, buildAssetFields(company)),
  "DELETE /assets/{id}": ({ asset }) => buildArchive(asset),
  "GET /surveys": () => ({ query: PAGE }),
  "GET /surveys filtered": ({ asset, round }) => ({ query: { assetId: asset.id, activityId: round.id } }),
  "GET /surveys/{id}": ({ survey }) => buildRead(survey),
  "POST /surveys": ({ asset, round }) => ({
    body: {
      id,
      assetId: asset.id,
      activityId: round.id,
      condition: "poor",
      result: "failed",
      notes: "Rust",
      lat: 45.4,
      lon: 9.1,
      takenAt: TIMESTAMP,
      checklistOutcomes: round.checklistItems.map((item) => ({ id: item.id, text: item.text, outcome: "failed" })),
    },
  }),

  "GET /attachments": ({ activity }) => ({ query: { ownerType: "activity", ownerId: activity.id } }),
  "GET /attachments/{id}/content": ({ attachment }) => buildRead(attachment),
  "POST /attachments": ({ activity }) => ({
    form: { id, ownerType: "activity", ownerId: activity.id, fileName: "report.pdf", file: "%PDF-1.4" },
  }),
  "DELETE /attachments/{id}": ({ attachment }) => buildArchive(attachment),

  "GET /non-conformities/{id}": ({ nonConformity }) => buildRead(nonConformity),
  "POST /non-conformities": (company) => ({
    body: {
      id,
      ...buildNonConformityFields(company),
      activityId: company.round.id,
      surveyId: company.survey.id,
      siteId: company.site.id,
      assetId: company.asset.id,
      openedAt: TIMESTAMP,
    },
  }),
  "PATCH /non-conformities/{id}": (company) => buildUpdate(company.nonConformity, buildNonConformityFields(company)),
  "PATCH /non-conformities/{id} corrective action": ({ nonConformity }) =>
    buildUpdate(nonConformity, { correctiveAction: "Sign replaced" }),
  "POST /non-conformities/{id}/close": ({ nonConformity }) =>
    buildUpdate(nonConformity, { disciplinaryOutcome: undefined, disciplinaryNote: undefined }),

  "GET /model-versions/in-force": () => ({ query: { date: "2027-01-15" } }),
  "POST /model-versions": () => ({
    body: { id, title: "Second edition", resolutionDate: "2027-01-10", notes: "Revised" },
  }),
  "PATCH /model-versions/{id}": ({ modelVersion }) =>
    buildUpdate(modelVersion, { title: "Edition 1", resolutionDate: "2026-06-02", notes: "Corrected" }),
  "DELETE /model-versions/{id}": ({ modelVersion }) => buildArchive(modelVersion),
  "POST /model-acknowledgements": ({ modelVersion }) => ({ body: { id, modelVersionId: modelVersion.id } }),
  "POST /offense-exclusions": () => ({ body: { id, offenseKey: "organized_crime", reason: "No exposure" } }),
  "DELETE /offense-exclusions/{id}": ({ offenseExclusion }) => buildArchive(offenseExclusion),

  "GET /audit-events": () => ({ query: { ...PAGE, ...PERIOD, action: "create", entityType: "activity" } }),
  "GET /audit-events filtered": ({ officer, activity }) => ({ query: { actorId: officer.id, entityId: activity.id } }),
  "GET /audit-events/export": () => ({ query: { ...PERIOD, language: "it" } }),
  "GET /audit-events/verification": () => ({}),
  "GET /supervisory-events": () => ({ query: { ...PAGE, kind: undefined } }),
  "GET /evidence-export": () => ({ query: { ...PERIOD, language: "it" } }),
  "GET /exports/{entityType}": () => ({ params: { entityType: "activities" }, query: { language: "it" } }),
  "POST /imports": () => ({
    form: {
      entityType: "sites",
      mapping: { name: ["name"] },
      fixedValues: { addressText: "Via Po 2" },
      valueMappings: {},
      headerRow: 1,
      dryRun: false,
      skipInvalidRows: false,
      fileName: "sites.csv",
      file: SITES_CSV,
    },
  }),
  "POST /imports people": () => ({
    form: { entityType: "members", file: "email,name,role\r\nnew@example.com,New,admin\r\n" },
  }),
  "GET /imports/{id}": ({ importJob }) => buildRead(importJob),
};
