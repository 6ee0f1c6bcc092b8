import { beforeEach, describe, expect, it } from "vitest";

import { createCompany } from "../../../../../tests/support/company";
import { fetchItems, fetchRecord, postSurvey } from "../../../../../tests/support/field";
import { createAsset, createUnit } from "../../../../../tests/support/records";

let company;
let asset;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
  asset = await createAsset(company);
});

function surveyAsset(fields, member = company.operator) {
  return postSurvey(member, asset, { condition: "fair", ...fields });
}

async function addOperatorInOtherUnit() {
  return company.addMember("operator", { unitId: (await createUnit(company)).id });
}

describe("recording", () => {
  it("sets the asset's condition and last survey without raising its version", async () => {
    const { body: survey } = await surveyAsset();

    expect(await fetchRecord(company, `/assets/${asset.id}`)).toMatchObject({
      condition: "fair",
      lastSurveyAt: "2027-01-15T09:00:00.000Z",
      lastSurveyId: survey.id,
      version: 1,
    });
  });

  it("leaves the asset alone when an earlier survey arrives later", async () => {
    const { body: survey } = await surveyAsset({ takenAt: "2027-01-15T08:00:00Z" });

    await surveyAsset({ condition: "good", takenAt: "2027-01-14T08:00:00Z" });

    expect(await fetchRecord(company, `/assets/${asset.id}`)).toMatchObject({
      condition: "fair",
      lastSurveyId: survey.id,
    });
  });

  it("caps takenAt at the time of receipt", async () => {
    expect((await surveyAsset({ takenAt: "2030-01-01T00:00:00Z" })).body.takenAt).toBe("2027-01-15T09:00:00.000Z");
  });

  it("stores an offline survey of an asset that was archived meanwhile", async () => {
    await company.officer.delete(`/assets/${asset.id}?version=1`);
    company.server.clock.advanceMinutes(60);

    expect((await surveyAsset({ takenAt: "2027-01-15T09:30:00Z" })).status).toBe(200);
  });

  it("refuses a survey of an archived asset without takenAt", async () => {
    await company.officer.delete(`/assets/${asset.id}?version=1`);

    expect((await surveyAsset()).body.code).toBe("record_archived");
  });

  it.each([
    ["no condition", { condition: undefined }],
    ["a result without a round", { result: "passed" }],
    ["notes over 10,000 characters", { notes: "x".repeat(10_001) }],
  ])("refuses %s", async (_name, fields) => {
    expect((await surveyAsset(fields)).status).toBe(400);
  });

  it.each(["approver", "auditor"])("is forbidden to an %s", async (role) => {
    expect((await surveyAsset({}, company[role])).status).toBe(403);
  });

  it("hides an asset outside the operator's subtree", async () => {
    expect((await surveyAsset({}, await addOperatorInOtherUnit())).status).toBe(404);
  });
});

describe("history", () => {
  it("pages an asset's surveys, latest first", async () => {
    for (const day of ["12", "14", "13"]) {
      await surveyAsset({ notes: day, takenAt: `2027-01-${day}T08:00:00Z` });
    }

    const firstPage = await fetchRecord(company, `/surveys?assetId=${asset.id}&limit=2`);
    const lastPage = await fetchRecord(company, `/surveys?assetId=${asset.id}&cursor=${firstPage.nextCursor}`);

    expect([firstPage, lastPage].map(({ items }) => items.map(({ notes }) => notes))).toEqual([["14", "13"], ["12"]]);
  });

  it("omits the surveys outside an operator's subtree", async () => {
    await surveyAsset();

    expect((await (await addOperatorInOtherUnit()).get("/surveys")).body.items).toEqual([]);
  });

  it("pages the photos of all the asset's surveys, latest first", async () => {
    for (const fileName of ["earlier.pdf", "later.pdf"]) {
      company.server.clock.advanceMinutes(1);
      await company.operator.uploadAttachment("survey", (await surveyAsset()).body.id, { fileName });
    }

    const firstPage = await fetchRecord(company, `/assets/${asset.id}/photos?limit=1`);
    const lastItems = await fetchItems(company, `/assets/${asset.id}/photos?cursor=${firstPage.nextCursor}`);

    expect([firstPage.items, lastItems]).toMatchObject([[{ fileName: "later.pdf" }], [{ fileName: "earlier.pdf" }]]);
  });

  it("hides the photos of an asset outside the operator's subtree", async () => {
    expect((await (await addOperatorInOtherUnit()).get(`/assets/${asset.id}/photos`)).status).toBe(404);
  });
});
