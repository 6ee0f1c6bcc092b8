import { screen, waitFor } from "@testing-library/react-native";

import {
  enterText,
  listDrawerEntries,
  openAppAs,
  openDrawerEntry,
  pressControl,
  selectDate,
  selectOption,
  setSwitch,
} from "../support/app";
import { createCompany } from "../support/company";
import { adoptObligation, satisfyPrerequisites } from "../support/obligations";
import { createActivity, createAsset, createProcess, switchModule } from "../support/records";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

async function waitForServerRecords(expectedRecords) {
  await waitFor(async () => expect((await company.officer.pullChanges()).records).toMatchObject(expectedRecords));
}

async function openFireSafetyAs(member) {
  await switchModule(company, "fire_safety", true);
  await openAppAs(company, member);
  await openDrawerEntry("Fire safety");
}

it("hides a disabled sector module and restores its processes unchanged", async () => {
  await switchModule(company, "construction", true);
  const process = await createProcess(company, { moduleKey: "construction", title: "Crane register" });
  await createActivity(company, { processId: process.id });
  await openAppAs(company, company.admin);
  await openDrawerEntry("Modules");

  await setSwitch("Construction sites", false);
  await screen.findByText(/Its 1 open activity will leave lists/);
  await pressControl("Turn off");
  await waitForServerRecords({ processes: [] });
  expect(listDrawerEntries()).not.toContain("Construction sites");

  await setSwitch("Construction sites", true);
  await waitForServerRecords({ processes: [process] });
  await openDrawerEntry("Construction sites");
  await pressControl("1 process");
  expect(await screen.findByText("Crane register")).toBeOnTheScreen();
});

it("adopts an asset obligation from a chosen variant and its last date", async () => {
  const { siteId } = await createAsset(company);
  await openFireSafetyAs(company.officer);
  await pressControl("Extinguisher overhaul");
  await pressControl("Adopt");

  await selectOption("Case that applies", "Halocarbon");
  await pressControl("Last time done");
  await selectDate("Date last done", "2022-03-10");
  await screen.findByText("First deadline: 10 Mar 2028.");
  await selectOption("Assignee", "Test operator");
  await pressControl("Add to the calendar");

  expect(await screen.findByText("Adopted")).toBeOnTheScreen();
  await waitForServerRecords({
    processes: [{ obligationKey: "extinguisher_overhaul", ownerId: company.officer.id }],
    activities: [{ siteId, assigneeId: company.operator.id, dueDate: "2028-03-10", intervalMonths: 72 }],
  });
});

it("requires the choice of a variant", async () => {
  await createAsset(company);
  await openFireSafetyAs(company.officer);
  await pressControl("Extinguisher overhaul");
  await pressControl("Adopt");

  await pressControl("Add to the calendar");

  expect(await screen.findByText("This field is required.")).toBeOnTheScreen();
});

it("marks an obligation as not applicable with a reason", async () => {
  await openFireSafetyAs(company.officer);
  await pressControl("Fire compliance renewal");

  await pressControl("Not applicable");
  await enterText("Why it does not apply", "No listed activity");
  await pressControl("Mark as not applicable");

  await screen.findByLabelText("Reconsider");
  await waitForServerRecords({
    obligationExclusions: [{ obligationKey: "fire_compliance_renewal", reason: "No listed activity" }],
  });
});

it("adds workers from the certificate list", async () => {
  await openFireSafetyAs(company.officer);
  await pressControl("Certificates and permits");
  await pressControl("Add a certificate or permit");
  await pressControl("Each worker");

  await enterText("Workers", "First worker\n\nSecond worker\n");
  await selectDate("Date last done", "2021-05-10");
  await pressControl("Add to the calendar");

  expect(await screen.findByText("Expired · 2")).toBeOnTheScreen();
  await waitForServerRecords({ activities: [{ subjectName: "First worker" }, { subjectName: "Second worker" }] });
});

describe("completing a worker's refresher course", () => {
  beforeEach(async () => {
    await switchModule(company, "fire_safety", true);
    const subjects = [{ subjectName: "First worker" }];
    const { activities } = await adoptObligation(company, "fire_warden_refresher", { subjects });
    await satisfyPrerequisites(company, activities[0]);
    await openAppAs(company, company.operator);
    await openDrawerEntry("Activities");
    await pressControl(activities[0].title);
    await pressControl("Complete");
  });

  it("counts the certificate and the next due date from the day of the course", async () => {
    await selectDate("Date of the course or visit", "2026-12-03");
    await pressControl("Complete");

    await waitForServerRecords({
      activities: [
        { status: "done", expiryDate: "2031-12-03" },
        { status: "open", dueDate: "2031-12-03" },
      ],
    });
  });

  it.each([
    ["2027-01-16", "The date cannot be in the future."],
    ["2022-01-15", "A certificate of that date has already expired."],
  ])("refuses a course on %s", async (issueDate, expectedMessage) => {
    await selectDate("Date of the course or visit", issueDate);
    await pressControl("Complete");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

it("shows an auditor an obligation without edit controls", async () => {
  await openFireSafetyAs(company.auditor);

  await pressControl("Extinguisher visual check");

  await screen.findByText("This interval is common practice, not a legal deadline.");
  expect(screen.queryByLabelText(/^(Adopt|Not applicable)$/)).toBeNull();
});
