import { screen, waitFor } from "@testing-library/react-native";

import { enterText, openAppAs, openDrawerEntry, pressControl, selectDate, selectOption } from "../support/app";
import { createCompany } from "../support/company";
import { adoptObligation } from "../support/obligations";
import { buildChecklistItem, createActivity, createProcess, createSite, switchModule } from "../support/records";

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
  await selectOption("Complete", "Complete");

  await waitForServerActivities([{ status: "done", checklistItems: [{ outcome: "passed" }] }]);
});

it("names the failed items before it completes an activity", async () => {
  await openActivityAs(company.operator, { checklistItems: [buildChecklistItem({ text: "Pages signed" })] });
  await selectOption("Outcome of Pages signed", "Failed");
  await screen.findByText("1 of 1");

  await pressControl("Complete");

  expect(await screen.findByText(/1 item failed and will open a non-conformity\./)).toBeOnTheScreen();
});

it("leaves an activity open when its completion is not confirmed", async () => {
  const { phone } = await openActivityAs(company.operator);
  await phone.setAirplaneMode(true);

  await selectOption("Complete", "Cancel");

  expect(await screen.findByText("Offline — 0 changes pending")).toBeVisible();
});

it("names the evidence that a catalog obligation expects", async () => {
  await switchModule(company, "fire_safety", true);
  await adoptObligation(company, "evacuation_drill", { subjects: [{ siteId: (await createSite(company)).id }] });
  await openAppAs(company, company.operator);

  await pressControl("Fire drill");

  expect(await screen.findByText("Expected: Report with times and participants")).toBeVisible();
});

describe("a checklist tap", () => {
  let phone;

  beforeEach(async () => {
    const checklistItems = [buildChecklistItem({ text: "Pages signed" }), buildChecklistItem({ text: "Totals match" })];
    ({ phone } = await openActivityAs(company.operator, { checklistItems }));
  });

  it("shows its tick while the server does not answer", async () => {
    let releaseResponses;
    const release = new Promise((resolve) => (releaseResponses = resolve));
    phone.transport.setFaultSelector(() => ({ type: "slow", release }));

    await pressControl("Pages signed");

    expect(await screen.findByRole("checkbox", { name: "Pages signed", checked: true })).toBeVisible();
    releaseResponses();
  });

  it("renders no other row", async () => {
    // Each render of a row gives its native elements new props objects.
    const otherRowProps = (await screen.findByLabelText("Totals match")).props;

    await pressControl("Pages signed");
    await screen.findByRole("checkbox", { name: "Pages signed", checked: true });
    await waitForServerActivities([{ status: "in_progress" }]);

    expect(Object.is(screen.getByLabelText("Totals match").props, otherRowProps)).toBe(true);
  });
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

it("hides the error of an earlier attempt once the form is saved", async () => {
  await openActivityAs(company.officer);
  await selectOption("More actions", "Edit");
  await enterText("Title", "Ab");
  await pressControl("Save");
  await screen.findByText("Check the fields marked in red.");

  await enterText("Title", "Abatement check");
  await pressControl("Save");

  await screen.findByRole("heading", { name: "Abatement check" });
  expect(screen.queryByText("Check the fields marked in red.")).toBeNull();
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
