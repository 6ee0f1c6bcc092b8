import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, it } from "vitest";

import { createCompany } from "../../../../../tests/support/company";
import { adoptObligation, buildAdoption } from "../../../../../tests/support/obligations";
import { createActivity, createSite, createUnit, switchModule } from "../../../../../tests/support/records";

let company;
let site;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z", language: "it" });
  await switchModule(company, "fire_safety", true);
  site = await createSite(company);
});

function postAdoption(obligationKey, fields) {
  return company.officer.post(
    `/obligations/${obligationKey}/adopt`,
    buildAdoption(company, { subjects: [{ siteId: site.id }], ...fields }),
  );
}

function postExclusion(obligationKey, reason = "Fewer than ten workers") {
  return company.officer.post("/obligation-exclusions", { id: randomUUID(), obligationKey, reason });
}

function adoptDrill(...sites) {
  return adoptObligation(company, "evacuation_drill", { subjects: sites.map(({ id }) => ({ siteId: id })) });
}

describe("adoption", () => {
  it("creates an active process with the catalog's references", async () => {
    expect((await postAdoption("extinguisher_periodic_inspection")).body).toMatchObject({
      type: "legal_obligation",
      status: "active",
      moduleKey: "fire_safety",
      obligationKey: "extinguisher_periodic_inspection",
      legalReference: "DM 01/09/2021 artt. 3, 4, all. I; UNI 9994-1",
      offenseKeys: ["workplace_safety"],
      isoClauses: [
        { standard: "iso45001", clause: "8.2" },
        { standard: "iso55001", clause: "8.1" },
      ],
      siteIds: [site.id],
    });
  });

  it("creates a round that needs no attachment for an asset obligation", async () => {
    const { activities } = await adoptObligation(company, "extinguisher_periodic_inspection", {
      subjects: [{ siteId: site.id }],
    });

    expect(activities).toMatchObject([
      { siteId: site.id, assetCategory: "fire_extinguisher", requiresEvidence: false },
    ]);
  });

  it("writes the checklist in the organization's language", async () => {
    const { activities } = await adoptObligation(company, "extinguisher_periodic_inspection", {
      subjects: [{ siteId: site.id }],
    });

    expect(activities[0].checklistItems[0]).toMatchObject({
      text: "Qualifica del tecnico verificata",
      mandatory: true,
    });
  });

  it("uses the interval of the chosen variant", async () => {
    const { activities } = await adoptObligation(company, "extinguisher_overhaul", {
      subjects: [{ siteId: site.id }],
      variantIndex: 2,
    });

    expect(activities).toMatchObject([{ recurrence: "custom", intervalMonths: 24 }]);
  });

  it.each([
    ["an unknown obligation", "unknown", {}, 404, "not_found"],
    ["a disabled module", "mud_declaration", {}, 403, "module_disabled"],
    ["no subject", "evacuation_drill", { subjects: [] }, 400, "invalid_request"],
    ["a missing variant", "extinguisher_overhaul", {}, 422, "interval_variant_invalid"],
    ["a variant out of range", "extinguisher_overhaul", { variantIndex: 4 }, 422, "interval_variant_invalid"],
    ["a subject without its site", "evacuation_drill", { subjects: [{}] }, 422, "adoption_subject_invalid"],
    ["a site in place of a worker", "fire_warden_refresher", {}, 422, "adoption_subject_invalid"],
    ["a future last completion", "evacuation_drill", { dateType: "last_completion" }, 422, "last_completion_in_future"],
    [
      "an expiry without a document",
      "evacuation_drill",
      { dateType: "document_expiry" },
      422,
      "adoption_date_type_invalid",
    ],
  ])("refuses %s", async (_name, obligationKey, fields, status, code) => {
    expect(await postAdoption(obligationKey, fields)).toMatchObject({ status, body: { code } });
  });

  it("refuses a site of another organization", async () => {
    const otherSite = await createSite(
      await createCompany({ server: company.server, emailDomain: "other.example.com" }),
    );

    expect((await postAdoption("evacuation_drill", { subjects: [{ siteId: otherSite.id }] })).status).toBe(404);
  });

  it("stores nothing when the assignee cannot see one of the sites", async () => {
    const unit = await createUnit(company);
    const assignee = await company.addMember("operator", { unitId: unit.id });
    const ownSite = await createSite(company, { name: "South plant", unitId: unit.id });

    const response = await postAdoption("evacuation_drill", {
      assigneeId: assignee.id,
      subjects: [{ siteId: ownSite.id }, { siteId: site.id }],
    });

    expect(response.body.code).toBe("assignee_cannot_see_site");
    expect((await company.officer.pullChanges()).records).toMatchObject({ processes: [], activities: [] });
  });
});

describe("repeated adoption", () => {
  it("adds only the missing site, to the same process", async () => {
    const first = await adoptDrill(site);
    const newSite = await createSite(company, { name: "South plant" });

    const second = await adoptDrill(site, newSite);

    expect(second.process).toMatchObject({ id: first.process.id, siteIds: [site.id, newSite.id] });
    expect(second.activities).toHaveLength(2);
  });

  it("writes no audit event when nothing is missing", async () => {
    await adoptObligation(company, "supervisory_meeting");
    const eventCount = company.listAuditEvents().length;

    await adoptObligation(company, "supervisory_meeting");

    expect(company.listAuditEvents()).toHaveLength(eventCount);
  });

  it("compares names without regard to case, spacing and apostrophes", async () => {
    const subjects = [{ subjectName: "Anna D'Amico" }, { subjectName: "ANNA  D’AMICO" }];

    const { activities } = await adoptObligation(company, "fire_warden_refresher", { subjects });

    expect(activities).toMatchObject([{ subjectName: "Anna D'Amico" }]);
  });

  it("covers a site again after its series ended", async () => {
    const {
      activities: [drill],
    } = await adoptDrill(site);
    await company.officer.post(`/activities/${drill.id}/cancel`, { version: 1, reason: "Closed", endSeries: true });

    const { activities } = await adoptDrill(site);

    expect(activities).toMatchObject([{ siteId: site.id, seriesId: expect.not.stringMatching(drill.id) }]);
  });

  it("does not count a one-off activity as coverage", async () => {
    const { process } = await adoptDrill(site);
    const newSite = await createSite(company, { name: "South plant" });
    await createActivity(company, { processId: process.id, siteId: newSite.id });

    expect((await adoptDrill(newSite)).activities).toHaveLength(3);
  });
});

describe("exclusion", () => {
  it("requires a reason", async () => {
    expect((await postExclusion("evacuation_drill", " ")).status).toBe(400);
  });

  it("refuses an adopted obligation", async () => {
    await adoptDrill(site);

    expect((await postExclusion("evacuation_drill")).body.code).toBe("obligation_already_adopted");
  });

  it("refuses a second exclusion", async () => {
    await postExclusion("evacuation_drill");

    expect((await postExclusion("evacuation_drill")).body.code).toBe("obligation_already_excluded");
  });

  it("accepts a new exclusion after the first is archived", async () => {
    const exclusion = (await postExclusion("evacuation_drill")).body;
    await company.officer.delete(`/obligation-exclusions/${exclusion.id}?version=1`);

    expect((await postExclusion("evacuation_drill")).status).toBe(200);
  });

  it("is archived by adoption", async () => {
    const exclusion = (await postExclusion("evacuation_drill")).body;

    await adoptDrill(site);

    expect(company.listAuditEvents(exclusion.id)).toMatchObject([{ action: "create" }, { action: "archive" }]);
  });
});
