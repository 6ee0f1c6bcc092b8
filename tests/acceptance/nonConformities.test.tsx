import { screen, waitFor } from "@testing-library/react-native";

import { enterText, openAppAs, openDrawerEntry, pressControl, selectOption } from "../support/app";
import { createCompany } from "../support/company";
import { createCorrectedNonConformity, createNonConformity } from "../support/controls";
import { createRound, postSurvey } from "../support/field";
import { createProcess } from "../support/records";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

async function openNonConformityAs(member, description = "Exit blocked") {
  await openAppAs(company, member);
  await openDrawerEntry("Non-conformities");
  await pressControl(description);
}

async function waitForServerRecords(expectedRecords) {
  await waitFor(async () => expect((await company.auditor.pullChanges()).records).toMatchObject(expectedRecords));
}

it("sends a report and its corrective action that were recorded offline", async () => {
  const phone = await openAppAs(company, company.operator);
  await phone.setAirplaneMode(true);
  await openDrawerEntry("Non-conformities");
  await pressControl("New non-conformity");
  await enterText("What is wrong", "Exit blocked");
  await pressControl("Save");
  await pressControl("Not sent yet");
  await pressControl("Record corrective action");
  await enterText("Corrective action", "Pallets removed");
  await pressControl("PDF");
  await screen.findByText("document.pdf");
  await pressControl("Save");

  await phone.setAirplaneMode(false);

  await waitForServerRecords({
    nonConformities: [{ description: "Exit blocked", correctiveAction: "Pallets removed" }],
    attachments: [{ ownerType: "non_conformity" }],
  });
});

it("assigns a non-conformity from its form", async () => {
  await createNonConformity(company);
  await openNonConformityAs(company.officer);

  await pressControl("More actions");
  await pressControl("Edit");
  await selectOption("Assignee", "Test operator");
  await pressControl("Save");

  await waitForServerRecords({ nonConformities: [{ assigneeId: company.operator.id }] });
});

it("tells the author of the corrective action that a second person must close", async () => {
  await createCorrectedNonConformity(company, {}, company.officer);
  await openNonConformityAs(company.officer);

  await pressControl("Close non-conformity");

  expect(await screen.findByRole("alert")).toHaveTextContent(/another compliance officer or administrator must close/);
});

it("closes a violation with its disciplinary outcome", async () => {
  await createCorrectedNonConformity(company, { isModelViolation: true });
  await openNonConformityAs(company.officer);

  await pressControl("Close non-conformity");
  await pressControl("Sanction applied");
  await enterText("Measure taken, or reasons", "Written warning");
  await pressControl("Close non-conformity");

  expect(await screen.findByText("Closed · Sanction applied")).toBeOnTheScreen();
  await waitForServerRecords({ nonConformities: [{ status: "closed", disciplinaryNote: "Written warning" }] });
});

it("leads an auditor from a failed check to its offence family", async () => {
  const process = await createProcess(company, { offenseKeys: ["workplace_safety"] });
  const { round, assets } = await createRound(company, 1, { processId: process.id, checklistItems: [] });
  await postSurvey(company.operator, assets[0], { activityId: round.id, result: "failed" });
  await openNonConformityAs(company.auditor, "Failed check: EXT-001");

  await pressControl(/^Art\. 25-septies/);

  expect(await screen.findByText("D.Lgs. 231/2001 art. 25-septies")).toBeOnTheScreen();
});

it("shows an auditor no control that writes", async () => {
  await createNonConformity(company);
  await openNonConformityAs(company.auditor);
  await screen.findByText("Progress");

  expect(
    screen.queryAllByRole("button", { name: /corrective action|Close non-conformity|Camera|Gallery|PDF/ }),
  ).toHaveLength(0);
});
