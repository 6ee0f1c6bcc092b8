import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, it } from "vitest";

import { updateMemberAsAdmin } from "../../../../../tests/support/approvals";
import { createCompany } from "../../../../../tests/support/company";
import {
  createModelVersion,
  createNonConformity,
  patchNonConformity,
  postModelVersion,
} from "../../../../../tests/support/controls";
import { createUnit } from "../../../../../tests/support/records";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

function postAcknowledgement(member, modelVersion, fields = {}) {
  return member.post("/model-acknowledgements", { id: randomUUID(), modelVersionId: modelVersion.id, ...fields });
}

async function listOpenActivities() {
  return (await company.admin.get("/activities?status=open")).body.items;
}

describe("versions", () => {
  it.each([
    ["2026-05-31", { code: "not_found" }],
    ["2026-06-01", { title: "First edition" }],
    ["2026-11-30", { title: "First edition" }],
    ["2026-12-01", { title: "Second edition" }],
  ])("answers which was in force on %s with %j", async (date, expectedBody) => {
    await postModelVersion(company.officer, { title: "Second edition", resolutionDate: "2026-12-01" });
    await postModelVersion(company.officer, { title: "First edition", resolutionDate: "2026-06-01" });

    expect((await company.operator.get(`/model-versions/in-force?date=${date}`)).body).toMatchObject(expectedBody);
  });

  it.each(["approver", "operator", "auditor"])("cannot be recorded by the %s", async (role) => {
    expect((await postModelVersion(company[role])).status).toBe(403);
  });

  it("can be corrected before the first acknowledgement", async () => {
    const { id } = await createModelVersion(company);

    const response = await company.officer.patch(`/model-versions/${id}`, { version: 1, resolutionDate: "2026-06-02" });

    expect(response.body.resolutionDate).toBe("2026-06-02");
  });

  it("cannot be backdated after an acknowledgement", async () => {
    const modelVersion = await createModelVersion(company);
    await postAcknowledgement(company.operator, modelVersion);

    const response = await company.admin.patch(`/model-versions/${modelVersion.id}`, {
      version: 1,
      resolutionDate: "2020-01-01",
    });

    expect(response.body.code).toBe("model_version_acknowledged");
  });

  it("cannot be archived after an acknowledgement", async () => {
    const modelVersion = await createModelVersion(company);
    await postAcknowledgement(company.operator, modelVersion);

    expect((await company.admin.delete(`/model-versions/${modelVersion.id}?version=1`)).body.code).toBe(
      "model_version_acknowledged",
    );
  });
});

describe("an acknowledgement", () => {
  it("records the caller and the time", async () => {
    const response = await postAcknowledgement(company.operator, await createModelVersion(company));

    expect(response.body).toMatchObject({ memberId: company.operator.id, createdAt: "2027-01-15T09:00:00.000Z" });
  });

  it("cannot be given by an admin for someone else", async () => {
    expect(
      (await postAcknowledgement(company.admin, await createModelVersion(company), { memberId: company.operator.id }))
        .status,
    ).toBe(400);
  });

  it("is refused to the read-only auditor", async () => {
    expect((await postAcknowledgement(company.auditor, await createModelVersion(company))).status).toBe(403);
  });

  it("is given once", async () => {
    const modelVersion = await createModelVersion(company);
    await postAcknowledgement(company.operator, modelVersion);

    expect((await postAcknowledgement(company.operator, modelVersion)).body.code).toBe("duplicate_acknowledgement");
  });

  it("requires the PDF", async () => {
    const { body } = await postModelVersion(company.officer);

    expect((await postAcknowledgement(company.operator, body)).body.code).toBe("model_document_required");
  });

  it("is refused before the resolution date", async () => {
    const modelVersion = await createModelVersion(company, { resolutionDate: "2027-01-16" });

    expect((await postAcknowledgement(company.operator, modelVersion)).body.code).toBe("model_version_not_adopted");
  });
});

describe("the review activity", () => {
  it("does not open before a version is in force", async () => {
    await createModelVersion(company, { resolutionDate: "2027-01-16" });

    await createNonConformity(company, { isModelViolation: true });

    expect(await listOpenActivities()).toEqual([]);
  });

  it.each([
    ["a violation", () => createNonConformity(company, { isModelViolation: true })],
    [
      "a later violation mark",
      async () => patchNonConformity(company.admin, await createNonConformity(company), { isModelViolation: true }),
    ],
    ["a new unit", () => createUnit(company)],
  ])("opens for the officer after %s", async (_name, triggerReview) => {
    await createModelVersion(company);

    await triggerReview();

    expect(await listOpenActivities()).toMatchObject([{ assigneeId: company.officer.id, dueDate: "2027-02-14" }]);
  });

  it("does not open a second time while it is open", async () => {
    await createModelVersion(company);
    await createUnit(company);

    await createNonConformity(company, { isModelViolation: true });

    expect(await listOpenActivities()).toHaveLength(1);
  });

  it("opens again after its process was archived", async () => {
    await createModelVersion(company);
    await createUnit(company);
    const [review] = await listOpenActivities();
    await company.admin.delete(`/processes/${review.processId}?version=1`);

    await createNonConformity(company, { isModelViolation: true });

    expect(await listOpenActivities()).toEqual([expect.not.objectContaining({ id: review.id })]);
  });

  it("goes to the admin when no officer is active", async () => {
    await createModelVersion(company);
    await updateMemberAsAdmin(company, company.officer, { active: false });

    await createUnit(company);

    expect(await listOpenActivities()).toMatchObject([{ assigneeId: company.admin.id }]);
  });
});

it("refuses another PDF for an acknowledged version", async () => {
  const modelVersion = await createModelVersion(company);
  await postAcknowledgement(company.operator, modelVersion);

  const response = await company.admin.uploadAttachment("model_version", modelVersion.id);

  expect(response.body.code).toBe("model_version_acknowledged");
});
