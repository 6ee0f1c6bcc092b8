import { beforeEach, expect, it } from "vitest";

import { getSuccessBody } from "../../../../../tests/support/apiClient";
import { createCompany } from "../../../../../tests/support/company";
import { createCorrectedNonConformity, postClosing, postNonConformity } from "../../../../../tests/support/controls";
import { createRound, postSurvey } from "../../../../../tests/support/field";
import { buildChecklistItem, createActivity, createAsset } from "../../../../../tests/support/records";

let company;

beforeEach(async () => {
  company = await createCompany();
});

async function listNonConformities() {
  return (await company.auditor.pullChanges()).records.nonConformities;
}

async function createSurvey(asset, fields) {
  return getSuccessBody(await postSurvey(company.operator, asset, fields));
}

it.each([
  ["fair", []],
  ["poor", [{ description: "Asset in poor condition: EXT-001", severity: "medium" }]],
  ["out_of_service", [{ description: "Asset out of service: EXT-001", severity: "high" }]],
])("opens, for a survey of condition %s, %j", async (condition, expectedRecords) => {
  await createSurvey(await createAsset(company), { condition });

  expect(await listNonConformities()).toMatchObject(expectedRecords);
});

it.each([
  ["failed", "Failed check: EXT-001"],
  ["not_found", "Asset not found: EXT-001"],
])("links the round result %s to its survey, round and obligation", async (result, description) => {
  const { round, assets } = await createRound(company, 1, { checklistItems: [] });

  const survey = await createSurvey(assets[0], { activityId: round.id, result });

  expect(await listNonConformities()).toMatchObject([
    { description, surveyId: survey.id, activityId: round.id, processId: round.processId },
  ]);
});

it("writes in the organization's language", async () => {
  company = await createCompany({ language: "it" });

  await createSurvey(await createAsset(company), { condition: "poor", notes: "Manichetta lesionata" });

  expect(await listNonConformities()).toMatchObject([
    { description: "Bene in condizioni scadenti: EXT-001\nManichetta lesionata" },
  ]);
});

it("keeps the description of a survey with the longest notes within the limit", async () => {
  await createSurvey(await createAsset(company), { condition: "poor", notes: "x".repeat(10_000) });

  expect((await listNonConformities())[0].description).toHaveLength(10_000);
});

it("opens none while one is open for the asset", async () => {
  const asset = await createAsset(company);
  await createSurvey(asset, { condition: "poor" });

  await createSurvey(asset, { condition: "poor" });

  expect(await listNonConformities()).toHaveLength(1);
});

it("makes the open one severe when the asset goes out of service", async () => {
  const asset = await createAsset(company);
  await createSurvey(asset, { condition: "poor" });

  await createSurvey(asset, { condition: "out_of_service" });

  expect(await listNonConformities()).toMatchObject([{ severity: "high", version: 1 }]);
});

it("opens another after the asset's earlier one was closed", async () => {
  const asset = await createAsset(company);
  await postClosing(company.officer, await createCorrectedNonConformity(company, { assetId: asset.id }));

  await createSurvey(asset, { condition: "poor" });

  expect(await listNonConformities()).toMatchObject([{ status: "closed" }, { status: "open" }]);
});

it("refuses a second one by hand for the same survey", async () => {
  const survey = await createSurvey(await createAsset(company), { condition: "poor" });

  expect((await postNonConformity(company.officer, { surveyId: survey.id })).body.code).toBe(
    "duplicate_survey_non_conformity",
  );
});

it("opens one for each failed checklist item on completion", async () => {
  const checklistItems = ["Signed", "Dated", "Stamped"].map((text) => buildChecklistItem({ text }));
  const activity = await createActivity(company, { checklistItems });
  const answers = checklistItems.map((item) => ({
    ...item,
    checked: true,
    outcome: item.text === "Dated" ? "passed" : "failed",
  }));
  await company.operator.patch(`/activities/${activity.id}`, { version: 1, checklistItems: answers });

  await company.operator.post(`/activities/${activity.id}/complete`, { version: 2 });

  expect(await listNonConformities()).toMatchObject([
    { description: "Failed check: Signed" },
    { description: "Failed check: Stamped" },
  ]);
});
