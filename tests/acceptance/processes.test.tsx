import { screen, waitFor } from "@testing-library/react-native";

import { enterText, openAppAs, openDrawerEntry, pressControl, selectDate, selectOption } from "../support/app";
import { createApprovedProcess, createTemplate } from "../support/approvals";
import { createCompany } from "../support/company";
import { createActivity } from "../support/records";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

async function openProcessesAs(member) {
  await openAppAs(company, member);
  await openDrawerEntry("Processes");
}

async function waitForServerRecords(collection, expectedRecords) {
  await waitFor(async () =>
    expect((await company.auditor.pullChanges()).records[collection]).toMatchObject(expectedRecords),
  );
}

it("schedules 30 April after an officer creates and completes a quarterly obligation due on 31 January", async () => {
  await openProcessesAs(company.officer);
  await pressControl("New process");
  await enterText("Title", "Waste register");
  await pressControl("Legal obligation");
  await pressControl("Save");
  await pressControl("Add activity");
  await enterText("Title", "Quarterly check");
  await selectDate("Due date", "2027-01-31");
  await pressControl("Quarterly");
  await pressControl("Save");

  await pressControl("Quarterly check");
  await selectOption("Complete", "Complete");

  expect(await screen.findByText("30 Apr 2027")).toBeVisible();
  await waitFor(async () =>
    expect((await company.officer.get("/activities?status=open")).body.items).toMatchObject([
      { dueDate: "2027-04-30" },
    ]),
  );
});

it("creates a process from a template with an Italian amount, and submits it", async () => {
  await createTemplate(company, { title: "Purchase" });
  await openProcessesAs(company.officer);
  await pressControl("New process");

  await selectOption("Template", "Purchase");
  await enterText("Title", "New compressor");
  await enterText("Amount in euros", "1.250,50");
  await pressControl("Save");
  await pressControl("Submit for approval");

  expect(await screen.findByText("Pending · Test admin")).toBeVisible();
  await waitForServerRecords("approvalRequests", [{ stepTitle: "Budget check", amountCents: 125_050 }]);
});

it("returns an approved process to draft only after a confirmation", async () => {
  await createApprovedProcess(company, { title: "New compressor" });
  await openProcessesAs(company.officer);
  await pressControl("New compressor");
  await selectOption("More actions", "Edit");
  await enterText("Counterparty", "Other Srl");

  await pressControl("Save");
  await screen.findByText("Return the process to draft?");
  await pressControl("Save as draft");

  await waitForServerRecords("processes", [{ status: "draft", counterparty: "Other Srl" }]);
});

it("shows an operator the process of their activity without edit controls", async () => {
  await createActivity(company, { title: "Check the register" });
  await openProcessesAs(company.operator);

  await pressControl("Waste register");

  expect(await screen.findByText("Check the register")).toBeVisible();
  expect(screen.queryByLabelText(/Add activity|More actions/)).toBeNull();
});

it("saves a template with its steps in the chosen order and a default activity", async () => {
  await openAppAs(company, company.admin);
  await openDrawerEntry("Process templates");
  await pressControl("New template");

  await enterText("Title", "Purchase");
  await pressControl("Add step");
  await enterText("Step 1", "Final approval");
  await selectOption("Approver role", "Approver");
  await pressControl("Add step");
  await enterText("Step 2", "Collect quotes");
  await pressControl("Move before step 1");
  await pressControl("Add activity");
  await enterText("Activity 1", "Check the invoice");
  await pressControl("Save");

  await waitForServerRecords("processTemplates", [
    {
      steps: [
        { title: "Collect quotes", approverRole: null },
        { title: "Final approval", approverRole: "approver" },
      ],
      activities: [{ title: "Check the invoice", dueInDays: 30 }],
    },
  ]);
});

it("shows an auditor a template without edit controls", async () => {
  await createTemplate(company, { title: "Purchase" });
  await openAppAs(company, company.auditor);
  await openDrawerEntry("Audit log");
  await selectOption(/“Purchase”/, "Open the record");

  await pressControl("Purchase");

  expect(await screen.findByText("1. Budget check")).toBeVisible();
  expect(screen.queryByLabelText("Save")).toBeNull();
});
