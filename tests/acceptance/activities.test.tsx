import { screen, waitFor } from "@testing-library/react-native";

import { enterText, openAppAs, openDrawerEntry, pressControl, selectDate, selectOption } from "../support/app";
import { createCompany } from "../support/company";
import { buildChecklistItem, createActivity, createProcess } from "../support/records";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

async function openActivityAs(member, fields) {
  const activity = await createActivity(company, { title: "Check the register", ...fields });
  const phone = await openAppAs(company, member);
  await pressControl("Check the register");
  return { activity, phone };
}

async function waitForServerActivities(expectedActivities) {
  await waitFor(async () =>
    expect((await company.officer.get("/activities")).body.items).toMatchObject(expectedActivities),
  );
}

it("blocks completion without required evidence and prompts for it", async () => {
  await openActivityAs(company.operator, { requiresEvidence: true });

  await pressControl("Complete");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Attach at least one piece of evidence\./);
  await waitForServerActivities([{ status: "open" }]);
});

it("completes an activity after its checklist and evidence", async () => {
  await openActivityAs(company.operator, {
    requiresEvidence: true,
    checklistItems: [buildChecklistItem({ text: "Pages signed", mandatory: true })],
  });

  await pressControl("Pages signed");
  await pressControl("PDF");
  await screen.findByLabelText(/^Remove .*pdf$/);
  await pressControl("Complete");

  await waitForServerActivities([{ status: "done", checklistItems: [{ outcome: "passed" }] }]);
});

it("creates a recurring activity from the form", async () => {
  await createProcess(company, { title: "Waste register" });
  await openAppAs(company, company.officer);
  await openDrawerEntry("Activities");
  await pressControl("New activity");

  await selectOption("Process", "Waste register");
  await enterText("Title", "Quarterly check");
  await selectDate("Due date", "2027-01-31");
  await pressControl("Quarterly");
  await pressControl("Save");

  await waitForServerActivities([{ title: "Quarterly check", dueDate: "2027-01-31", recurrence: "quarterly" }]);
});

it("names an invalid field and keeps what was typed", async () => {
  await openActivityAs(company.officer);
  await selectOption("More actions", "Edit");

  await enterText("Title", "Ab");
  await pressControl("Save");

  expect(await screen.findByText("Use at least 3 characters.")).toBeVisible();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Ab");
});

it("restores an unsaved form after the app is killed", async () => {
  const { phone } = await openActivityAs(company.officer);
  await selectOption("More actions", "Edit");
  await enterText("Title", "Half-typed title");

  await phone.restartApp();

  expect(await screen.findByDisplayValue("Half-typed title")).toBeVisible();
});

it("asks before leaving a form with edits", async () => {
  await openActivityAs(company.officer);
  await selectOption("More actions", "Edit");
  await enterText("Title", "Half-typed title");

  await pressControl("Back");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

it("cancels an activity with a reason", async () => {
  await openActivityAs(company.officer);
  await selectOption("More actions", "Cancel activity");

  await enterText("Reason for cancelling", "Plant closed");
  await pressControl("Cancel activity");

  await waitForServerActivities([{ status: "cancelled", cancellationReason: "Plant closed" }]);
});
