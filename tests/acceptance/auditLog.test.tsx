import { screen, waitFor } from "@testing-library/react-native";

import { openAppAs, openDrawerEntry, pressControl, selectDate, selectOption } from "../support/app";
import { createCompany } from "../support/company";
import { createActivity, createUnit } from "../support/records";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

async function openAuditLog() {
  const phone = await openAppAs(company, company.auditor);
  await openDrawerEntry("Audit log");
  return phone;
}

async function openRecordOfEvent(sentence) {
  await openAuditLog();
  await pressControl(sentence);
  await pressControl("Open the record");
}

it("shares the auditor's filtered log as CSV", async () => {
  await createActivity(company, { title: "Fire drill" });
  const { adapters } = await openAuditLog();

  await selectOption("Record type", "Activity");
  await pressControl("Export CSV");

  await waitFor(() => expect(adapters.system.sharedFiles).toMatchObject([{ mime: "text/csv" }]));
  const csv = Buffer.from(adapters.downloads.readBytes(adapters.system.sharedFiles[0].uri)).toString();
  expect(csv.trim().split("\r\n").slice(1)).toEqual([
    expect.stringContaining(",2027-01-15 10:00:00,Test officer,Addition,Activity,Fire drill,"),
  ]);
});

it("shows a record's history with old and new values", async () => {
  const activity = await createActivity(company, { title: "Fire drill", dueDate: "2027-01-31" });
  await company.officer.patch(`/activities/${activity.id}`, {
    version: 1,
    dueDate: "2027-02-15",
    reason: "Plant closed",
  });
  await openAppAs(company, company.auditor);
  await pressControl("Fire drill");

  await selectOption("More actions", "History");

  expect(await screen.findByText("Test officer changed the activity “Fire drill”")).toBeOnTheScreen();
  expect(screen.getByText("Due date: 31 Jan → 15 Feb")).toBeOnTheScreen();
});

it("shows no match for a period without events", async () => {
  await openAuditLog();

  await pressControl("Period");
  await selectDate("To", "2027-01-14");
  await pressControl("Apply");

  expect(await screen.findByText("Nothing matches")).toBeOnTheScreen();
});

it("shows an auditor no edit control for units", async () => {
  await createUnit(company, { name: "Production" });
  await openRecordOfEvent("Test admin added the unit “Production”");
  await screen.findByText("Production");
  expect(screen.queryAllByRole("button", { name: /New unit|Organisation details/ })).toHaveLength(0);

  await pressControl("Production");

  await screen.findByText("See its people");
  expect(screen.queryAllByText(/Add a unit|Rename|Delete/)).toHaveLength(0);
});

it("shows an auditor no edit control for a person", async () => {
  await createActivity(company, { assigneeId: company.approver.id });
  await company.admin.patch(`/members/${company.approver.id}`, { version: 1, approvalLimitCents: 100 });
  await openRecordOfEvent("Test admin changed the profile of “Test approver”");
  await screen.findByText("approver@example.com");
  expect(screen.queryAllByRole("button", { name: /Edit|Approval limit|Reassign/ })).toHaveLength(0);

  await pressControl("More actions");

  await screen.findByText("History");
  expect(screen.queryByText("Deactivate")).toBeNull();
});

it("shows an auditor the approval limits without edit controls", async () => {
  await createUnit(company, { name: "Production" });
  await openRecordOfEvent("Test admin added the unit “Production”");

  await pressControl("Approval limits");

  expect(await screen.findAllByText("No spending power")).toHaveLength(3);
  expect(screen.queryAllByRole("button", { name: /No spending power/ })).toHaveLength(0);
});
