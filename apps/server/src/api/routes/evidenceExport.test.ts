import { beforeEach, expect, it } from "vitest";

import { SAMPLE_PDF_BYTES } from "../../../../../dev/fakes/device/sampleFiles";
import { createApprovedProcess } from "../../../../../tests/support/approvals";
import { createCompany } from "../../../../../tests/support/company";
import { createModelVersion, createNonConformity } from "../../../../../tests/support/controls";
import { downloadEvidence, splitLines } from "../../../../../tests/support/evidence";
import { createActivity, createProcess, switchModule } from "../../../../../tests/support/records";

const FEBRUARY = "from=2027-02-01&to=2027-02-28";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

it("holds the report, the lists, the events and their checksums", async () => {
  expect(Object.keys(await downloadEvidence(company))).toEqual([
    "manifest.json",
    "audit-events.jsonl",
    "activities.csv",
    "approvals.csv",
    "non-conformities.csv",
    "supervisory-events.csv",
    "evidence.csv",
    "report.pdf",
    "SHA256SUMS",
  ]);
});

it.each(["approver", "operator"])("is refused to the %s", async (role) => {
  expect((await company[role].get(`/evidence-export?${FEBRUARY}`)).status).toBe(403);
});

it("refuses a period that ends before it starts", async () => {
  expect((await company.auditor.get("/evidence-export?from=2027-02-01&to=2027-01-31")).status).toBe(400);
});

it("is audited with its actor and period", async () => {
  await downloadEvidence(company, FEBRUARY);

  expect(company.listAuditEvents().at(-1)).toMatchObject({
    action: "export",
    actorId: company.auditor.id,
    diff: { from: { to: "2027-02-01" }, to: { to: "2027-02-28" } },
  });
});

it("lists the activities that were due from the first to the last day", async () => {
  for (const dueDate of ["2027-01-31", "2027-02-01", "2027-02-28", "2027-03-01"]) {
    await createActivity(company, { dueDate });
  }

  const [, ...rows] = splitLines((await downloadEvidence(company, FEBRUARY))["activities.csv"]);

  expect(rows.map((row) => row.split(",")[0])).toEqual(["2027-02-01", "2027-02-28"]);
});

it("starts the events at midnight in the organization's time zone", async () => {
  company.server.clock.setTime("2027-01-31T22:59:59Z");
  await createProcess(company, { title: "Before midnight" });
  company.server.clock.setTime("2027-01-31T23:00:00Z");
  await createProcess(company, { title: "At midnight" });

  const lines = splitLines((await downloadEvidence(company, FEBRUARY))["audit-events.jsonl"]);

  expect(lines.map((line) => JSON.parse(line).entityLabel)).toEqual([
    "At midnight",
    "ottempera-231_2027-02-01_2027-02-28.zip",
  ]);
});

it("names who requested and who decided an approval", async () => {
  await createApprovedProcess(company);

  expect(String((await downloadEvidence(company))["approvals.csv"])).toContain(
    "Approved,,,Test officer,Test approver,Test approver,2027-01-15 10:00",
  );
});

it("lists a non-conformity from before the period that is still open", async () => {
  await createNonConformity(company);

  expect(String((await downloadEvidence(company, FEBRUARY))["non-conformities.csv"])).toContain(
    "NC-2027-0001,Exit blocked,Open",
  );
});

it("keeps the activities of a disabled module", async () => {
  await switchModule(company, "environment", true);
  await createActivity(company, { processId: (await createProcess(company, { moduleKey: "environment" })).id });
  await switchModule(company, "environment", false);

  expect(String((await downloadEvidence(company))["activities.csv"])).toContain("Check the register");
});

it("holds nothing of another organization", async () => {
  const otherCompany = await createCompany({ server: company.server, emailDomain: "other.example.com" });
  await createActivity(otherCompany, { title: "Confidential" });
  await createApprovedProcess(otherCompany, { title: "Confidential" });
  await createNonConformity(otherCompany, { description: "Confidential" });

  expect(Object.values(await downloadEvidence(company)).join()).not.toContain("Confidential");
});

it("holds an activity's earlier evidence under a safe name", async () => {
  const activity = await createActivity(company, { dueDate: "2027-02-10" });
  const { body } = await company.operator.uploadAttachment("activity", activity.id, { fileName: "unità: a*b.pdf" });

  const entries = await downloadEvidence(company, FEBRUARY);

  expect(entries[`evidence/${body.id}-unit___a_b.pdf`]).toEqual(Buffer.from(SAMPLE_PDF_BYTES));
});

it("holds the PDF of the model in force", async () => {
  await createModelVersion(company);

  expect(Object.keys(await downloadEvidence(company, FEBRUARY))).toContainEqual(expect.stringMatching(/-model\.pdf$/));
});

it("refuses a period with more than 20,000 uploads", async () => {
  company.server.database.$client.exec(`
    with recursive numbers(value) as (select 1 union all select value + 1 from numbers where value < 20001)
    insert into audit_events (id, org_id, sequence, entity_type, entity_id, entity_label, action, diff, at, hash)
    select '', '${company.organization.id}', 100 + value, 'attachment', '', '', 'create', '{}', '2027-02-10', '' from numbers`);

  expect((await company.auditor.get(`/evidence-export?${FEBRUARY}`)).body.code).toBe("evidence_period_too_long");
});
