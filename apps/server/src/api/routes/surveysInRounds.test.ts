import { beforeEach, describe, expect, it } from "vitest";

import { createCompany } from "../../../../../tests/support/company";
import { createRound, fetchRecord, postSurvey } from "../../../../../tests/support/field";
import { createActivity, createAsset, createSite } from "../../../../../tests/support/records";

let company;
let site;
let assets;
let round;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
  ({ site, assets, round } = await createRound(company, 2));
  company.server.clock.setTime("2027-01-15T12:00:00Z");
});

async function postResult(asset, fields, member = company.operator) {
  const response = await postSurvey(member, asset, { activityId: round.id, result: "passed", ...fields });
  company.server.clock.advanceMinutes(1);
  return response;
}

function patchAsset(asset, fields) {
  return company.officer.patch(`/assets/${asset.id}`, { version: 1, ...fields });
}

async function completeRound() {
  return (await company.operator.post(`/activities/${round.id}/complete`, { version: 1 })).body;
}

function cancelRound() {
  return company.officer.post(`/activities/${round.id}/cancel`, { version: 1, reason: "Postponed" });
}

describe("a result", () => {
  it("starts the round without raising its version", async () => {
    await postResult(assets[0]);

    expect(await fetchRecord(company, `/activities/${round.id}`)).toMatchObject({ status: "in_progress", version: 1 });
  });

  it.each([
    ["passed", "fair", "fair"],
    ["passed", "poor", "good"],
    ["failed", "good", "poor"],
    ["failed", "out_of_service", "out_of_service"],
  ])("of %s without a condition turns %s into %s", async (result, condition, expectedCondition) => {
    await patchAsset(assets[0], { condition });

    await postResult(assets[0], { result });

    expect((await fetchRecord(company, `/assets/${assets[0].id}`)).condition).toBe(expectedCondition);
  });

  it("of not_found keeps the condition, whatever the request says", async () => {
    await postResult(assets[0], { result: "not_found", condition: "out_of_service" });

    expect((await fetchRecord(company, `/assets/${assets[0].id}`)).condition).toBe("good");
  });

  it("of not_found does not hide the condition of an earlier survey that arrives later", async () => {
    await postResult(assets[0], { result: "not_found" });

    await postSurvey(company.officer, assets[0], { condition: "fair", takenAt: "2027-01-15T10:00:00Z" });

    expect((await fetchRecord(company, `/assets/${assets[0].id}`)).condition).toBe("fair");
  });

  it("cannot pass with a failed checklist item", async () => {
    const checklistOutcomes = [{ id: round.checklistItems[0].id, text: "Seal intact", outcome: "failed" }];

    expect((await postResult(assets[0], { checklistOutcomes })).status).toBe(400);
  });

  it("is refused for an asset of another category", async () => {
    const lift = await createAsset(company, { siteId: site.id, code: "LIFT-1", category: "lift" });

    expect((await postResult(lift)).body.code).toBe("asset_not_in_round");
  });

  it("is refused for an asset of another site", async () => {
    expect((await postResult(await createAsset(company))).body.code).toBe("asset_not_in_round");
  });

  it("is refused for an activity that is not a round", async () => {
    const activity = await createActivity(company, { siteId: site.id });

    expect((await postResult(assets[0], { activityId: activity.id })).body.code).toBe("asset_not_in_round");
  });

  it("is stored for an asset that moved away during the round", async () => {
    await patchAsset(assets[0], { siteId: (await createSite(company)).id });

    expect((await postResult(assets[0], { takenAt: "2027-01-15T10:00:00Z" })).body.activityId).toBe(round.id);
  });

  it("is stored without its round when the round finished while the device was offline", async () => {
    await cancelRound();

    const { body } = await postResult(assets[0], { takenAt: "2027-01-15T10:00:00Z" });

    expect(body).toMatchObject({ activityId: null, result: "passed" });
  });

  it("is refused for a finished round without takenAt", async () => {
    await cancelRound();

    expect((await postResult(assets[0])).body.code).toBe("activity_finished");
  });

  it("is accepted from an approver who is the assignee", async () => {
    await company.officer.patch(`/activities/${round.id}`, { version: 1, assigneeId: company.approver.id });

    expect((await postResult(assets[0], {}, company.approver)).status).toBe(200);
  });

  it.each([
    ["approver", 403],
    ["operator", 404],
  ])("from an %s who is not the assignee gets %i", async (role, expectedStatus) => {
    expect((await postResult(assets[0], {}, await company.addMember(role))).status).toBe(expectedStatus);
  });
});

describe("a result from the former assignee of a round that was reassigned at 12:00", () => {
  beforeEach(async () => {
    await company.officer.patch(`/activities/${round.id}`, { version: 1, assigneeId: company.approver.id });
    company.server.clock.setTime("2027-01-15T18:00:00Z");
  });

  it("counts for the round when it was taken before", async () => {
    expect((await postResult(assets[0], { takenAt: "2027-01-15T11:00:00Z" })).body.activityId).toBe(round.id);
  });

  it("is stored without the round when it was taken after", async () => {
    const { body } = await postResult(assets[0], { takenAt: "2027-01-15T13:00:00Z" });

    expect(body).toMatchObject({ activityId: null, result: "passed" });
  });

  it("gets 404 without takenAt", async () => {
    expect((await postResult(assets[0])).status).toBe(404);
  });

  it("gives no access to an operator who was never the assignee", async () => {
    const operator = await company.addMember("operator");

    expect((await postResult(assets[0], { takenAt: "2027-01-15T11:00:00Z" }, operator)).status).toBe(404);
  });
});

describe("completion", () => {
  it("is refused while an asset has no result, however many another has", async () => {
    await postResult(assets[0]);
    await postResult(assets[0]);

    expect(await completeRound()).toMatchObject({ code: "round_incomplete", details: { count: 1 } });
  });

  it("requires the assets of a category that the round names in Italian", async () => {
    round = await createActivity(company, { siteId: site.id, assetCategory: "Estintore" });

    expect(await completeRound()).toMatchObject({ code: "round_incomplete", details: { count: 2 } });
  });

  it("requires an asset that was added before the first result", async () => {
    await createAsset(company, { siteId: site.id, code: "EXT-003" });
    await postResult(assets[0]);
    await postResult(assets[1]);

    expect((await completeRound()).code).toBe("round_incomplete");
  });

  it("does not require an asset that was added after the first result", async () => {
    await postResult(assets[0]);
    await createAsset(company, { siteId: site.id, code: "EXT-003" });
    await postResult(assets[1]);

    expect((await completeRound()).status).toBe("done");
  });

  it("does not require an asset that moved in after the first result", async () => {
    const spare = await createAsset(company, { code: "EXT-003" });
    await postResult(assets[0]);
    await patchAsset(spare, { siteId: site.id });
    await postResult(assets[1]);

    expect((await completeRound()).status).toBe("done");
  });

  it("still requires an asset that was renamed after the first result", async () => {
    await postResult(assets[0]);
    await patchAsset(assets[1], { name: "Powder, 6 kg" });

    expect((await completeRound()).code).toBe("round_incomplete");
  });

  it("does not require an asset that was archived", async () => {
    await postResult(assets[0]);
    await company.officer.delete(`/assets/${assets[1].id}?version=1`);

    expect((await completeRound()).status).toBe("done");
  });

  it("still requires every asset when the first result is dated before the round existed", async () => {
    await postResult(assets[0], { takenAt: "2020-01-01T00:00:00Z" });

    expect((await completeRound()).code).toBe("round_incomplete");
  });
});
