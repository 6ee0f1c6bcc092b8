import { beforeEach, describe, expect, it } from "vitest";

import { createCompany } from "../support/company";
import { postNonConformity } from "../support/controls";
import { postSurvey } from "../support/field";
import { createActivity, createAsset } from "../support/records";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

async function postCompletion(fields) {
  const { id } = await createActivity(company);
  return company.operator.post(`/activities/${id}/complete`, { version: 1, ...fields });
}

async function postAssetSurvey(fields) {
  return postSurvey(company.operator, await createAsset(company), { condition: "good", ...fields });
}

describe.each([
  ["completedAt", postCompletion],
  ["takenAt", postAssetSurvey],
  ["openedAt", (fields) => postNonConformity(company.operator, fields)],
])("%s", (fieldName, postRecord) => {
  it.each([
    ["2025-03-01T10:00:00+01:00", "2025-03-01T09:00:00.000Z"],
    ["2030-01-01T00:00:00Z", "2027-01-15T09:00:00.000Z"],
  ])("stores %s as %s", async (deviceTime, expectedTime) => {
    expect((await postRecord({ [fieldName]: deviceTime })).body[fieldName]).toBe(expectedTime);
  });

  it("refuses the time of a clock that was reset", async () => {
    expect((await postRecord({ [fieldName]: "1970-01-01T00:05:00Z" })).body.code).toBe("device_time_invalid");
  });
});
