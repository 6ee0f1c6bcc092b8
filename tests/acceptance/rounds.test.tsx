import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { enterText, openAppAs, openDrawerEntry, pressControl, selectOption } from "../support/app";
import { createCompany } from "../support/company";
import { createRound, fetchItems, fetchRecord } from "../support/field";
import { createAsset } from "../support/records";
import { scanLabel } from "../support/scanner";
import { openSurveyForm } from "../support/surveyForm";

let company;
let round;
let phone;

beforeEach(async () => {
  company = await createCompany();
  ({ round } = await createRound(company, 3));
  await createAsset(company, { siteId: round.siteId, code: "LIFT-1", category: "lift" });
  phone = await openAppAs(company, company.operator);
  await phone.setAirplaneMode(true);
  await pressControl("Extinguisher round");
  await pressControl("Scan assets");
});

async function passFirstAsset() {
  await scanLabel(phone, "EXT-001");
  await pressControl("All passed");
  await screen.findByText("1 of 3");
}

it("completes a round offline with a pass, a failure and an asset not found", async () => {
  await passFirstAsset();
  company.server.clock.advanceMinutes(1);
  await scanLabel(phone, "EXT-002");
  await openSurveyForm("Failed");
  await enterText("Notes", "No pressure");
  await pressControl("Save");
  await pressControl("1 left");
  company.server.clock.advanceMinutes(1);
  await pressControl("EXT-003");
  await pressControl("Not found");
  await screen.findByText("Mark EXT-003 as not found?");
  await pressControl("Not found");
  await pressControl("Review and complete");
  await screen.findByText("3 of 3");
  await selectOption("Complete", "Complete");
  await phone.setAirplaneMode(false);

  await waitFor(async () => expect((await fetchRecord(company, `/activities/${round.id}`)).status).toBe("done"));
  expect(await fetchItems(company, `/surveys?activityId=${round.id}`)).toMatchObject([
    { result: "not_found", condition: "good" },
    { result: "failed", condition: "poor", notes: "No pressure" },
    { result: "passed", checklistOutcomes: [{ text: "Seal intact", outcome: "passed" }] },
  ]);
});

it("does not ask again about a label that is still in view", async () => {
  await passFirstAsset();
  const playHaptic = jest.spyOn(phone.adapters.system, "playHaptic");

  await scanLabel(phone, "EXT-001");

  expect(playHaptic).not.toHaveBeenCalled();
});

it("shows the earlier result on a rescan", async () => {
  await passFirstAsset();
  company.server.clock.advanceMinutes(1);

  await scanLabel(phone, "EXT-001");

  expect(await screen.findByText(/^Already recorded in this round: Passed\./)).toBeOnTheScreen();
});

it("says why a scanned asset is outside the round", async () => {
  await scanLabel(phone, "LIFT-1");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    /LIFT-1 is not in this round: it is in another category\./,
  );
});

it("records a round's result from the asset's own screen", async () => {
  await phone.setAirplaneMode(false);
  await openDrawerEntry("Assets");
  await pressControl("EXT-002");

  await selectOption("Check it for your round", "All passed");

  await waitFor(async () =>
    expect(await fetchItems(company, `/surveys?activityId=${round.id}`)).toMatchObject([{ result: "passed" }]),
  );
});

it("fails the asset when one of its items fails", async () => {
  await phone.setAirplaneMode(false);
  await scanLabel(phone, "EXT-001");
  await openSurveyForm("Add notes or photos");
  const [failedItemChip] = await screen.findAllByRole("button", { name: "Failed" });

  fireEvent.press(failedItemChip);
  await pressControl("Save");

  await waitFor(async () =>
    expect(await fetchItems(company, `/surveys?activityId=${round.id}`)).toMatchObject([{ result: "failed" }]),
  );
});
