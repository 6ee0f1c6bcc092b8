// Every editable field of each kind of record, shared by its create and update requests.
export const NESTED_ID = "00000000-0000-4000-8000-000000000002";
export const TIMESTAMP = "2027-01-15T08:00:00Z";

export function buildActivityFields({ officer, site, asset }) {
  return {
    title: "Check the seal",
    assigneeId: officer.id,
    dueDate: "2027-02-28",
    recurrence: "custom",
    intervalMonths: 6,
    recurrenceAnchor: "document_expiry",
    filingLeadMonths: 1,
    requiresEvidence: true,
    siteId: site.id,
    assetId: asset.id,
    subjectName: "Contractor",
    checklistItems: [{ id: NESTED_ID, text: "Seal intact", mandatory: true, checked: false, outcome: null }],
  };
}

function buildSteps({ approver }) {
  return [{ id: NESTED_ID, order: 1, title: "Approval", approverRole: "approver", approverId: approver.id }];
}

export function buildProcessFields(company) {
  return {
    title: "Purchase",
    type: "authorization",
    moduleKey: "fire_safety",
    description: "New hoses",
    riskLevel: "high",
    ownerId: company.officer.id,
    unitId: company.emptyUnit.id,
    siteIds: [company.site.id],
    assetIds: [company.asset.id],
    steps: buildSteps(company),
    isoClauses: [{ standard: "iso9001", clause: "8.4" }],
    offenseKeys: ["public_corruption"],
    protocol: "Two quotes",
    legalReference: "Art. 6",
    amountCents: 100,
    counterparty: "Supplier",
    status: "draft",
  };
}

export function buildTemplateFields(company) {
  const activity = {
    title: "Check",
    dueInDays: 30,
    recurrence: "custom",
    intervalMonths: 6,
    checklistItems: [{ text: "Signed" }],
  };
  return {
    title: "Purchase",
    type: "authorization",
    moduleKey: "core",
    steps: buildSteps(company),
    activities: [activity],
  };
}

export function buildSiteFields({ emptyUnit }) {
  return { name: "East plant", addressText: "Via Po 3", unitId: emptyUnit.id, lat: 45.4, lon: 9.1 };
}

export function buildAssetFields({ emptySite }) {
  return {
    siteId: emptySite.id,
    code: "EXT-900",
    category: "fire_hydrant",
    name: "Hydrant",
    position: "Yard",
    serialNumber: "007",
    registeredAt: TIMESTAMP,
  };
}

export function buildNonConformityFields({ operator, roundProcess }) {
  return {
    description: "Missing sign",
    severity: "high",
    dueDate: "2027-02-15",
    assigneeId: operator.id,
    processId: roundProcess.id,
    isModelViolation: false,
  };
}
