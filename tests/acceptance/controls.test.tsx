import { screen, waitFor } from "@testing-library/react-native";

import { enterText, openAppAs, openDrawerEntry, pressControl, selectDate, selectOption } from "../support/app";
import { createCompany } from "../support/company";
import { createModelVersion, createNonConformity } from "../support/controls";
import { createProcess } from "../support/records";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

async function openControlsAs(member) {
  const phone = await openAppAs(company, member);
  await openDrawerEntry("231 controls");
  return phone;
}

async function waitForServerRecords(expectedRecords) {
  await waitFor(async () => expect((await company.auditor.pullChanges()).records).toMatchObject(expectedRecords));
}

it("excludes an offence family from its gap", async () => {
  await openControlsAs(company.officer);

  await pressControl("27 offence families not assessed");
  await pressControl("Organised crime");
  await pressControl("Exclude");
  await enterText("Reason for exclusion", "No exposure");
  await pressControl("Exclude");

  await waitForServerRecords({ offenseExclusions: [{ offenseKey: "organized_crime", reason: "No exposure" }] });
});

it("returns an administrative process to draft when it is linked from the risk map", async () => {
  await createProcess(company, { title: "Expense claims", type: "administrative" });
  await openControlsAs(company.officer);
  await selectOption("Risk map", "Organised crime");

  await selectOption("Link a process", "Expense claims");
  await pressControl("Save as draft");

  await waitForServerRecords({ processes: [{ offenseKeys: ["organized_crime"], status: "draft" }] });
});

it("presets the offence family of a process created from the risk map", async () => {
  await openControlsAs(company.officer);
  await selectOption("Risk map", "Organised crime");

  await selectOption("Link a process", "Create a new process…");
  await enterText("Title", "Supplier selection");
  await pressControl("Save");

  await waitForServerRecords({ processes: [{ title: "Supplier selection", offenseKeys: ["organized_crime"] }] });
});

it("records a model version with its PDF", async () => {
  await openControlsAs(company.officer);

  await pressControl("No version of the model is in force");
  await pressControl("New version");
  await enterText("Title", "First edition");
  await selectDate("Board resolution date", "2026-12-01");
  await pressControl("PDF");
  await screen.findByText("document.pdf");
  await pressControl("Save");

  await waitForServerRecords({
    modelVersions: [{ resolutionDate: "2026-12-01" }],
    attachments: [{ ownerType: "model_version" }],
  });
});

it("lets an operator acknowledge the model", async () => {
  await createModelVersion(company);
  await openControlsAs(company.operator);

  await pressControl("Read the model");
  await pressControl("I have read the model");
  await pressControl("Confirm");

  await waitForServerRecords({ modelAcknowledgements: [{ memberId: company.operator.id }] });
});

it("stores a typed e-mail address as the whistleblowing channel", async () => {
  await openControlsAs(company.admin);

  await pressControl("Whistleblowing");
  await pressControl("Set the address");
  await enterText("Channel address", "reports@example.com");
  await pressControl("Save");

  await waitForServerRecords({ organizations: [{ whistleblowingUrl: "mailto:reports@example.com" }] });
});

it("opens the whistleblowing channel without any request to the server", async () => {
  await company.admin.patch("/organization", { version: 1, whistleblowingUrl: "https://reports.example.com" });
  const phone = await openControlsAs(company.operator);
  const requestCount = phone.transport.requestLines.length;

  await pressControl("Whistleblowing");
  await pressControl("Open the channel");

  expect(phone.adapters.system.openedUrls).toEqual(["https://reports.example.com"]);
  expect(phone.transport.requestLines.slice(requestCount)).toEqual([]);
});

it("shows an auditor a severe non-conformity in the feed", async () => {
  await createNonConformity(company, { severity: "high" });
  await openControlsAs(company.auditor);

  await pressControl("Supervisory feed");

  expect(await screen.findByText("Severe non-conformity")).toBeOnTheScreen();
});

it("shares the evidence export from an auditor's phone", async () => {
  const phone = await openControlsAs(company.auditor);

  await pressControl("Evidence export");
  await pressControl("Export and share");

  await waitFor(() => expect(phone.adapters.system.sharedFiles).toMatchObject([{ mime: "application/zip" }]));
});
