import { beforeEach, expect, it } from "vitest";

import { listRegisterEntries } from "./registerEntries";
import { buildRegisterRow } from "./registerRows";
import { createCompany } from "../../../../../tests/support/company";
import { createRound, postSurvey } from "../../../../../tests/support/field";
import { createActivity, createAsset, createSite } from "../../../../../tests/support/records";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

function listRows(siteId, period = { from: "2027-01-01", to: "2027-01-31" }) {
  const context = { database: company.server.database, organization: company.organization, language: "en" };
  return listRegisterEntries(context, siteId, period).map((entry) => buildRegisterRow(context, entry));
}

it("lists a failed check with its date, asset, surveyor and non-conformity", async () => {
  const { site, assets, round } = await createRound(company, 1);
  await postSurvey(company.operator, assets[0], { activityId: round.id, result: "failed" });

  expect(listRows(site.id)).toEqual([
    [
      "15/01/2027",
      "EXT-001 · Fire extinguisher",
      "Extinguisher round",
      "Failed",
      "Test operator",
      expect.stringMatching(/^NC-2027-0001 · \w+ · Open\nFailed check: EXT-001$/),
    ],
  ]);
});

it("lists the non-conformity that was already open at a later survey", async () => {
  const asset = await createAsset(company);
  await postSurvey(company.operator, asset, { condition: "poor", takenAt: "2026-12-20T09:00:00Z" });
  await postSurvey(company.operator, asset, { condition: "poor" });

  expect(listRows(asset.siteId).map((cells) => cells[5])).toEqual([expect.stringContaining("NC-2027-0001")]);
});

it("bounds the period by the organization's calendar and shows a later receipt", async () => {
  const asset = await createAsset(company);
  for (const takenAt of [
    "2027-01-09T22:59:00Z",
    "2027-01-09T23:00:00Z",
    "2027-01-11T22:59:00Z",
    "2027-01-11T23:00:00Z",
  ]) {
    await postSurvey(company.operator, asset, { condition: "good", takenAt });
  }

  const rows = listRows(asset.siteId, { from: "2027-01-10", to: "2027-01-11" });

  expect(rows.map(([date]) => date)).toEqual(["10/01/2027\nReceived 15/01/2027", "11/01/2027\nReceived 15/01/2027"]);
});

it("lists a completed activity as late, and no open one", async () => {
  const site = await createSite(company);
  const activity = await createActivity(company, { siteId: site.id, dueDate: "2027-01-14", recurrence: "monthly" });
  await company.operator.post(`/activities/${activity.id}/complete`, { version: 1 });

  expect(listRows(site.id)).toEqual([["15/01/2027", "—", "Check the register", "Done\nLate", "Test operator", "—"]]);
});

it("keeps a round's result at its site after the asset has moved", async () => {
  const { site, assets, round } = await createRound(company, 1);
  const newSite = await createSite(company, { name: "South plant" });
  await postSurvey(company.operator, assets[0], { activityId: round.id, result: "passed" });

  const response = await company.officer.patch(`/assets/${assets[0].id}`, { version: 1, siteId: newSite.id });

  expect([listRows(site.id).length, listRows(response.body.siteId).length]).toEqual([1, 0]);
});
