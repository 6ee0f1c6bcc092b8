import { screen } from "@testing-library/react-native";

import { getSuccessBody } from "../support/apiClient";
import { openAppAs, openDrawerEntry, pressControl } from "../support/app";
import { createCompany } from "../support/company";
import { createNonConformity } from "../support/controls";
import { createRound, fetchRecord, postSurvey } from "../support/field";
import { createActivity } from "../support/records";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

/** Completes the activity and signs the auditor in two years later, when it is no longer cached. */
async function openAppAfterRetention({ id }) {
  const { version } = await fetchRecord(company, `/activities/${id}`);
  getSuccessBody(await company.operator.post(`/activities/${id}/complete`, { version }));
  company.server.clock.setTime("2029-01-15T09:00:00Z");
  return openAppAs(company, company.auditor);
}

async function openHistoryOf2027() {
  await openDrawerEntry("Activities");
  await pressControl("Done");
  await pressControl("Activities by year");
  await pressControl("Previous year");
}

it("opens an uncached activity with its evidence from the list of its year", async () => {
  const activity = await createActivity(company, { title: "Check the register" });
  await company.operator.uploadAttachment("activity", activity.id, { fileName: "register.pdf" });
  await openAppAfterRetention(activity);

  await openHistoryOf2027();
  await pressControl("Check the register");

  expect(await screen.findByText("register.pdf")).toBeVisible();
});

it("lists the results of an uncached round", async () => {
  const { round, assets } = await createRound(company, 1, { checklistItems: [] });
  getSuccessBody(await postSurvey(company.operator, assets[0], { activityId: round.id, result: "passed" }));
  await openAppAfterRetention(round);

  await openHistoryOf2027();
  await pressControl("Extinguisher round");
  await pressControl("Results");

  expect(await screen.findByRole("button", { name: "EXT-001" })).toHaveTextContent(/Passed/);
});

it("leads from a non-conformity to its uncached activity", async () => {
  const activity = await createActivity(company, { title: "Check the register" });
  await createNonConformity(company, { description: "Page missing", activityId: activity.id });
  await openAppAfterRetention(activity);
  await openDrawerEntry("Non-conformities");
  await pressControl("Page missing");

  await pressControl("Open the activity");

  expect(await screen.findByRole("heading", { name: "Check the register" })).toBeVisible();
});

it("shows a year as failed, not as empty, without a connection", async () => {
  const phone = await openAppAfterRetention(await createActivity(company));
  await phone.setAirplaneMode(true);

  await openHistoryOf2027();

  expect(await screen.findByText("This could not be loaded")).toBeVisible();
});
