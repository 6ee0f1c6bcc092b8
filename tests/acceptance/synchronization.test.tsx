import { act, screen, waitFor, within } from "@testing-library/react-native";

import { enterText, openAppAs, openDrawerEntry, pressControl, selectOption } from "../support/app";
import { createCompany } from "../support/company";
import { buildChecklistItem, createActivity } from "../support/records";
import { createBackup, getServerRecord, injectFaults, updateOnServer } from "../support/sync";

let company;
let activity;
let phone;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
  activity = await createActivity(company, {
    title: "Fire drill",
    checklistItems: [buildChecklistItem({ text: "Alarm heard" })],
  });
  phone = await openAppAs(company, company.officer);
  await pressControl("Fire drill");
});

async function saveTitle(title) {
  await pressControl("More actions");
  await pressControl("Edit");
  await enterText("Title", title);
  await pressControl("Save");
}

function renameOnServer() {
  return act(() => updateOnServer(company, "activities", activity.id, { title: "Evacuation drill" }));
}

async function saveConflictingTitle() {
  await renameOnServer();
  await saveTitle("Night drill");
  await screen.findByText("Your draft");
}

function waitForServerActivity(expectedFields) {
  return waitFor(async () =>
    expect(await getServerRecord(company, "activities", activity.id)).toMatchObject(expectedFields),
  );
}

it("tells the second of two editors 'Changed by someone else' and keeps their draft", async () => {
  await saveConflictingTitle();

  const conflictScreen = screen.getByTestId("screen-Conflict");
  expect(within(conflictScreen).getByText("Changed by someone else")).toBeOnTheScreen();
  expect(conflictScreen).toHaveTextContent(/TitleOn the serverEvacuation drillYour draftNight drill/);
});

it("stores the draft on Reapply", async () => {
  await saveConflictingTitle();

  await pressControl("Reapply");

  await waitForServerActivity({ title: "Night drill", version: 3 });
});

it("shows the server's copy after Discard", async () => {
  await saveConflictingTitle();

  await pressControl("Discard");
  await screen.findByText("Discard this change?");
  await pressControl("Discard");

  await waitFor(() => expect(screen.getByTestId("screen-ActivityDetail")).toHaveTextContent(/Evacuation drill/));
});

it("keeps the user on their screen when an older offline edit conflicts", async () => {
  await phone.setAirplaneMode(true);
  await pressControl("Alarm heard");
  await screen.findByText("Offline — 1 changes pending");
  await renameOnServer();
  company.server.clock.advanceMinutes(5);

  await phone.setAirplaneMode(false);

  expect(await screen.findByText("1 change needs attention")).toBeOnTheScreen();
  expect(screen.queryByTestId("screen-Conflict")).toBeNull();
});

it.each([
  [403, /Not allowed/],
  [413, /This file is too large\. Attach images or PDFs of up to 15 MB/],
  [415, /This file type is not accepted\. Attach images or PDFs of up to 15 MB/],
])("shows the message of a %i at once", async (status, expectedMessage) => {
  injectFaults(phone, "POST /attachments", [{ type: "status", status }]);

  await pressControl("PDF");

  await waitFor(() => expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage));
});

describe("a rejected edit", () => {
  beforeEach(async () => {
    injectFaults(phone, "PATCH", [{ type: "status", status: 422 }]);
    await saveTitle("Night drill");
    await pressControl("1 change needs attention");
    await pressControl("Needs attention");
  });

  it("is stored on Try again", async () => {
    await pressControl("Try again");

    await waitForServerActivity({ title: "Night drill" });
  });

  it("is corrected in the record's form", async () => {
    await pressControl("Edit");
    await enterText("Title", "Day drill");
    await pressControl("Save");

    await waitForServerActivity({ title: "Day drill", version: 2 });
  });
});

it("resends everything that a server restore lost in one tap", async () => {
  const restoreBackup = createBackup(company);
  await pressControl("Alarm heard");
  await selectOption("Complete", "Complete");
  await openDrawerEntry("Settings");
  await screen.findByText("Up to date");
  await act(() => restoreBackup(phone));
  await phone.triggerSync();

  await pressControl("2 changes need attention");
  await pressControl("Resend all");

  await waitForServerActivity({ status: "done", checklistItems: [{ checked: true }] });
});
