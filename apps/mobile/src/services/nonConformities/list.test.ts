import { beforeEach, expect, it } from "vitest";

import { countOpenNonConformities, listNonConformities } from "./list";
import { createCompany } from "../../../../../tests/support/company";
import { createCorrectedNonConformity, createNonConformity, postClosing } from "../../../../../tests/support/controls";
import { createDevice } from "../../../../../tests/support/device";

let device;

beforeEach(async () => {
  const company = await createCompany();
  await createNonConformity(company, { description: "Oil leak", severity: "high" });
  await createNonConformity(company, { description: "Guard removed", isModelViolation: true });
  await postClosing(company.officer, await createCorrectedNonConformity(company, { description: "Exit blocked" }));
  device = await createDevice(company, company.auditor);
});

it.each([
  [{}, ["Guard removed", "Oil leak"]],
  [{ status: "closed" }, ["Exit blocked"]],
  [{ status: "all" }, ["Guard removed", "Oil leak", "Exit blocked"]],
  [{ severity: "high" }, ["Oil leak"]],
  [{ isModelViolation: true }, ["Guard removed"]],
  [{ search: "nc-2027-0001" }, ["Oil leak"]],
])("lists %j as %j", async (filter, expectedDescriptions) => {
  const summaries = await device.runQuery(listNonConformities, filter, { offset: 0, limit: 50 });

  expect(summaries.map(({ nonConformity }) => nonConformity.description)).toEqual(expectedDescriptions);
});

it("counts for the Dashboard what the default list shows", async () => {
  expect(await device.runQuery(countOpenNonConformities)).toBe(2);
});
