import { beforeEach, describe, expect, it } from "vitest";

import { deliverMail } from "./deliverMail";
import { markOverdueActivities } from "./markOverdueActivities";
import { sendDailyDigests } from "./sendDailyDigests";
import { getSuccessBody } from "../../../../../tests/support/apiClient";
import { createCompany } from "../../../../../tests/support/company";
import { createActivity, createProcess, createSite, switchModule } from "../../../../../tests/support/records";
import { getRecord } from "../../core/recordQueries";
import { updateRecord } from "../../core/recordWrites";
import { runSystemWrite } from "../../services/organization/system";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T06:00:00Z" });
});

/** Runs the job and returns every digest that `member` has received. */
async function collectDigests(member) {
  await sendDailyDigests(company.server);
  await deliverMail(company.server);
  return company.server.mailer.sentMails.filter(
    ({ to, subject }) => to === member.email && /^(Daily digest|Riepilogo)/.test(subject),
  );
}

function setFields(collection, id, changes) {
  return runSystemWrite(company.server, company.organization, (context) =>
    updateRecord(context, collection, getRecord(context, collection, id), changes),
  );
}

describe("content", () => {
  it("lists the member's overdue and upcoming work", async () => {
    const site = await createSite(company);
    await createActivity(company, { title: "Drill", dueDate: "2027-01-14", siteId: site.id });
    await createActivity(company, { title: "Course", dueDate: "2027-01-15", subjectName: "Test worker" });

    expect(await collectDigests(company.operator)).toMatchObject([
      {
        subject: "Daily digest · Acme Srl · 15/01/2027",
        text: [
          "Hello Test operator,",
          "Your overdue activities (1)\n- 14/01/2027 · Drill · North plant",
          "Your upcoming deadlines (1)\n- 15/01/2027 · Course · Test worker",
          "You can turn this digest off in Ottempera, under Settings.",
        ].join("\n\n"),
      },
    ]);
  });

  it.each([
    ["quarterly", "2027-01-22", 1],
    ["quarterly", "2027-01-23", 0],
    ["yearly", "2027-04-15", 1],
    ["yearly", "2027-04-16", 0],
  ])("for a %s activity due on %s, sends %i digests", async (recurrence, dueDate, expectedCount) => {
    await createActivity(company, { recurrence, dueDate });

    expect(await collectDigests(company.operator)).toHaveLength(expectedCount);
  });

  it("reports overdue work to the process owner", async () => {
    await createActivity(company, { title: "Drill", dueDate: "2027-01-14" });

    expect((await collectDigests(company.officer))[0].text).toContain(
      "Overdue in the processes you own (1)\n- 14/01/2027 · Drill (Test operator)",
    );
  });

  it("lists an owner's own overdue activity once", async () => {
    await createActivity(company, { title: "Drill", dueDate: "2027-01-14", assigneeId: company.officer.id });

    expect((await collectDigests(company.officer))[0].text.match(/Drill/g)).toHaveLength(1);
  });

  it("lists waiting approvals", async () => {
    const process = await createProcess(company, { type: "authorization", title: "Hot work permit" });
    getSuccessBody(await company.officer.post(`/processes/${process.id}/submit`, { version: 1 }));

    expect((await collectDigests(company.approver))[0].text).toContain(
      "Approvals waiting for you (1)\n- Hot work permit",
    );
  });

  it("keeps the 20 earliest items of a section, whatever their status, and counts the rest", async () => {
    const { processId } = await createActivity(company, { title: "Earliest", dueDate: "2027-01-01" });
    await markOverdueActivities(company.server);
    await Promise.all(Array.from({ length: 204 }, () => createActivity(company, { processId, dueDate: "2027-01-10" })));

    expect((await collectDigests(company.operator))[0].text).toMatch(
      /\(205\)\n- 01\/01\/2027 · Earliest\n(- .*\n){19}More in the app: 185\n/,
    );
  });

  it("keeps a title with a line break on one line", async () => {
    await createActivity(company, { title: "Drill\nPart two", dueDate: "2027-01-15" });

    expect((await collectDigests(company.operator))[0].text).toContain("- 15/01/2027 · Drill Part two");
  });

  it("leaves out a disabled module", async () => {
    await switchModule(company, "privacy", true);
    const process = await createProcess(company, { moduleKey: "privacy" });
    await createActivity(company, { processId: process.id, dueDate: "2027-01-14" });
    await switchModule(company, "privacy", false);

    expect(await collectDigests(company.operator)).toEqual([]);
  });
});

describe("delivery", () => {
  beforeEach(async () => {
    await createActivity(company, { dueDate: "2027-01-14" });
  });

  it("sends nothing to a member without work", async () => {
    expect(await collectDigests(company.auditor)).toEqual([]);
  });

  it("uses the member's language", async () => {
    await setFields("members", company.operator.id, { language: "it" });

    expect((await collectDigests(company.operator))[0].text).toContain("Le tue attività scadute (1)");
  });

  it.each([{ isDigestEnabled: false }, { active: false }, { hasPassword: false }])(
    "sends nothing to a member with %j",
    async (changes) => {
      await setFields("members", company.operator.id, changes);

      expect(await collectDigests(company.operator)).toEqual([]);
    },
  );

  it("waits for 07:00 in the organization's time zone", async () => {
    await setFields("organizations", company.organization.id, { timeZone: "Europe/London" });

    expect(await collectDigests(company.operator)).toEqual([]);
  });

  it.each([
    ["2027-01-15T22:45:00Z", 1],
    ["2027-01-16T06:00:00Z", 2],
  ])("after a second run at %s, has sent %i digests", async (time, expectedCount) => {
    await sendDailyDigests(company.server);
    company.server.clock.setTime(time);

    expect(await collectDigests(company.operator)).toHaveLength(expectedCount);
  });
});
