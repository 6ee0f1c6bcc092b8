import { beforeEach, expect, it } from "vitest";

import { deliverMail } from "./deliverMail";
import { sendSupervisoryMail } from "./sendSupervisoryMail";
import { updateMemberAsAdmin } from "../../../../../tests/support/approvals";
import { createCompany } from "../../../../../tests/support/company";
import { createNonConformity } from "../../../../../tests/support/controls";

const FRIDAY = "2027-01-15T09:00:00Z";
const SUNDAY_LAST_MINUTE_IN_ROME = "2027-01-17T22:59:00Z";
const MONDAY_FIRST_MINUTE_IN_ROME = "2027-01-17T23:00:00Z";

let company;

beforeEach(async () => {
  company = await createCompany({ now: FRIDAY });
});

/** Returns the mails that a run at `time` sends. */
async function runJob(time) {
  company.server.clock.setTime(time);
  await sendSupervisoryMail(company.server);
  await deliverMail(company.server);
  return company.server.mailer.sentMails.splice(0);
}

it("writes to the active auditors alone", async () => {
  await updateMemberAsAdmin(company, await company.addMember("auditor"), { active: false });

  expect(await runJob(FRIDAY)).toMatchObject([
    { to: "auditor@example.com", subject: "Acme Srl: Weekly information for the supervisory body" },
  ]);
});

it("gives the head hash in a week without events", async () => {
  const [mail] = await runJob(FRIDAY);

  expect(mail.text).toContain(company.listAuditEvents().at(-1).hash);
});

it.each([
  [SUNDAY_LAST_MINUTE_IN_ROME, 0],
  [MONDAY_FIRST_MINUTE_IN_ROME, 1],
])("sends, at %s after a mail on Friday, %i more", async (time, expectedCount) => {
  await runJob(FRIDAY);

  expect(await runJob(time)).toHaveLength(expectedCount);
});

it("lists only the events since the previous mail", async () => {
  await createNonConformity(company, { severity: "high" });
  await runJob(FRIDAY);
  await createNonConformity(company, { severity: "high" });

  const [mail] = await runJob(MONDAY_FIRST_MINUTE_IN_ROME);

  expect(mail.text.match(/NC-[\d-]+/g)).toEqual(["NC-2027-0002"]);
});

it("counts the events beyond the fifty that it lists", async () => {
  await Promise.all(Array.from({ length: 201 }, () => createNonConformity(company, { severity: "high" })));

  const [mail] = await runJob(FRIDAY);

  expect(mail.text).toContain("- Severe non-conformity: 201");
  expect(mail.text.match(/NC-/g)).toHaveLength(50);
});
