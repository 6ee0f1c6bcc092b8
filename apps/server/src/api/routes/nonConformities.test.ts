import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, it } from "vitest";

import { updateMemberAsAdmin } from "../../../../../tests/support/approvals";
import { createCompany } from "../../../../../tests/support/company";
import {
  createCorrectedNonConformity,
  createNonConformity,
  patchNonConformity,
  postClosing,
  postNonConformity,
} from "../../../../../tests/support/controls";
import { createRound, postSurvey } from "../../../../../tests/support/field";
import { createActivity, createAsset, createProcess, switchModule } from "../../../../../tests/support/records";

const SANCTION = { disciplinaryOutcome: "sanction_applied", disciplinaryNote: "Written warning" };

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

describe("opening", () => {
  it("gives an operator's report a readable reference", async () => {
    const response = await postNonConformity(company.operator);

    expect(response.body).toMatchObject({ reference: "NC-2027-0001", status: "open", openedBy: company.operator.id });
  });

  it.each(["approver", "auditor"])("refuses the read-only role %s", async (role) => {
    expect((await postNonConformity(company[role])).status).toBe(403);
  });

  it("takes the process, asset and site from the activity", async () => {
    const asset = await createAsset(company);
    const activity = await createActivity(company, { assetId: asset.id });

    const response = await postNonConformity(company.operator, { activityId: activity.id });

    expect(response.body).toMatchObject({ processId: activity.processId, assetId: asset.id, siteId: asset.siteId });
  });

  it("refuses a process that is not the activity's", async () => {
    const links = { activityId: (await createActivity(company)).id, processId: (await createProcess(company)).id };

    expect((await postNonConformity(company.officer, links)).body.code).toBe("non_conformity_link_mismatch");
  });

  it("answers 404 to an asset of another organization", async () => {
    const asset = await createAsset(await createCompany({ server: company.server, emailDomain: "other.example.com" }));

    expect((await postNonConformity(company.officer, { assetId: asset.id })).status).toBe(404);
  });

  it("refuses an assignee who could not record the corrective action", async () => {
    const response = await postNonConformity(company.officer, { assigneeId: company.approver.id });

    expect(response.body.code).toBe("assignee_cannot_resolve");
  });

  it("never creates one as closed", async () => {
    expect((await postNonConformity(company.admin, { status: "closed" })).body.status).toBe("open");
  });
});

describe("an operator", () => {
  it("cannot read one that is not their own", async () => {
    const { id } = await createNonConformity(company);

    expect((await company.operator.get(`/non-conformities/${id}`)).status).toBe(404);
  });

  it("records the corrective action of their own", async () => {
    expect(await createCorrectedNonConformity(company)).toMatchObject({
      correctiveActionBy: company.operator.id,
      correctiveActionAt: "2027-01-15T09:00:00.000Z",
    });
  });

  it("cannot lower its severity", async () => {
    const nonConformity = await createNonConformity(company, { assigneeId: company.operator.id });

    expect((await patchNonConformity(company.operator, nonConformity, { severity: "low" })).status).toBe(403);
  });

  it("cannot close it", async () => {
    expect((await postClosing(company.operator, await createCorrectedNonConformity(company))).status).toBe(403);
  });

  it("cannot mark a violation of the model", async () => {
    expect((await postNonConformity(company.operator, { isModelViolation: true })).status).toBe(403);
  });
});

describe("closing", () => {
  it("records the second person", async () => {
    const response = await postClosing(company.officer, await createCorrectedNonConformity(company));

    expect(response.body).toMatchObject({ status: "closed", closedBy: company.officer.id, isSelfClosed: false });
  });

  it("requires a corrective action", async () => {
    expect((await postClosing(company.admin, await createNonConformity(company))).body.code).toBe(
      "corrective_action_required",
    );
  });

  it("requires evidence", async () => {
    const { body } = await patchNonConformity(company.officer, await createNonConformity(company), {
      correctiveAction: "Fixed",
    });

    expect((await postClosing(company.admin, body)).body.code).toBe("corrective_evidence_required");
  });

  it("refuses the admin who recorded the corrective action", async () => {
    const nonConformity = await createCorrectedNonConformity(company, {}, company.admin);

    expect((await postClosing(company.admin, nonConformity)).body.code).toBe("second_person_required");
  });

  it("keeps the author when a colleague saves the same corrective action", async () => {
    const nonConformity = await createCorrectedNonConformity(company, {}, company.admin);

    const response = await patchNonConformity(company.officer, nonConformity, { correctiveAction: "Pallets removed" });

    expect(response.body.correctiveActionBy).toBe(company.admin.id);
  });

  it("is self-closed when the other officers are deactivated or only invited", async () => {
    const nonConformity = await createCorrectedNonConformity(company, {}, company.admin);
    await updateMemberAsAdmin(company, company.officer, { active: false });
    await company.admin.post("/members", {
      id: randomUUID(),
      email: "invited@example.com",
      displayName: "Invited",
      role: "officer",
      unitId: company.rootUnitId,
    });

    expect((await postClosing(company.admin, nonConformity)).body).toMatchObject({
      status: "closed",
      isSelfClosed: true,
    });
  });

  it("conflicts when the corrective action changed after the closer read it", async () => {
    const nonConformity = await createCorrectedNonConformity(company);
    await patchNonConformity(company.operator, nonConformity, { correctiveAction: "Nothing done" });

    expect((await postClosing(company.officer, nonConformity)).status).toBe(409);
  });

  it("makes the record immutable", async () => {
    const { body } = await postClosing(company.officer, await createCorrectedNonConformity(company));

    expect((await patchNonConformity(company.admin, body, { severity: "low" })).body.code).toBe(
      "non_conformity_closed",
    );
  });
});

describe("a violation of the model", () => {
  let violation;

  beforeEach(async () => {
    violation = await createCorrectedNonConformity(company, { isModelViolation: true });
  });

  it.each([
    ["without a disciplinary outcome", {}],
    ["with a decision not to act that has no reasons", { disciplinaryOutcome: "no_action" }],
  ])("does not close %s", async (_name, decision) => {
    expect((await postClosing(company.admin, violation, decision)).body.code).toBe("disciplinary_outcome_required");
  });

  it("closes with a reasoned decision not to act", async () => {
    const decision = { disciplinaryOutcome: "no_action", disciplinaryNote: "The procedure was ambiguous" };

    expect((await postClosing(company.admin, violation, decision)).body).toMatchObject({
      status: "closed",
      ...decision,
    });
  });

  it("cannot be unmarked, even by an admin", async () => {
    expect((await patchNonConformity(company.admin, violation, { isModelViolation: false })).body.code).toBe(
      "violation_irreversible",
    );
  });

  it("cannot be deleted", async () => {
    expect((await company.admin.delete(`/non-conformities/${violation.id}?version=2`)).status).toBe(404);
  });

  it.each([
    ["operator", { disciplinaryOutcome: null, disciplinaryNote: null }],
    ["approver", { disciplinaryOutcome: null, disciplinaryNote: null }],
    ["auditor", SANCTION],
  ])("syncs to the %s as %j", async (role, expectedFields) => {
    await postClosing(company.officer, violation, SANCTION);

    expect((await company[role].pullChanges()).records.nonConformities).toMatchObject([expectedFields]);
  });

  it("keeps its sanction out of the operator's direct read", async () => {
    await postClosing(company.officer, violation, SANCTION);

    expect((await company.operator.get(`/non-conformities/${violation.id}`)).body.disciplinaryNote).toBeNull();
  });

  it("keeps its sanction out of the operator's conflict response", async () => {
    await postClosing(company.officer, violation, SANCTION);

    const response = await patchNonConformity(company.operator, violation, { correctiveAction: "More" });

    expect(response.body.serverRecord).toMatchObject({ status: "closed", disciplinaryNote: null });
  });
});

describe("an update that sets status=closed", () => {
  it("closes the non-conformity", async () => {
    const nonConformity = await createCorrectedNonConformity(company);

    const { body } = await patchNonConformity(company.officer, nonConformity, { status: "closed" });

    expect(body).toMatchObject({ status: "closed", closedBy: company.officer.id });
  });

  it("is refused without a corrective action", async () => {
    const { body } = await patchNonConformity(company.admin, await createNonConformity(company), { status: "closed" });

    expect(body.code).toBe("corrective_action_required");
  });

  it("is refused to the operator who is the assignee", async () => {
    const nonConformity = await createCorrectedNonConformity(company);

    expect((await patchNonConformity(company.operator, nonConformity, { status: "closed" })).body.code).toBe(
      "forbidden",
    );
  });

  it("is refused for a violation of the model", async () => {
    const nonConformity = await createCorrectedNonConformity(company, { isModelViolation: true });

    const { body } = await patchNonConformity(company.admin, nonConformity, { status: "closed" });

    expect(body.code).toBe("disciplinary_outcome_required");
  });
});

it("refuses a report on the result of a round whose module is disabled, which would hide it", async () => {
  await switchModule(company, "fire_safety", true);
  const process = await createProcess(company, { moduleKey: "fire_safety" });
  const { assets, round } = await createRound(company, 1, { processId: process.id });
  const { body: survey } = await postSurvey(company.operator, assets[0], { activityId: round.id, result: "passed" });
  await switchModule(company, "fire_safety", false);

  expect((await postNonConformity(company.operator, { surveyId: survey.id })).body.code).toBe("module_disabled");
});
