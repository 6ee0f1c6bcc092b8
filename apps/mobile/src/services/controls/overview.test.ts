import { beforeEach, expect, it } from "vitest";

import { acknowledgeModelVersion } from "./model";
import { getControlsOverview } from "./overview";
import { listOffenseProcesses } from "./processes";
import { getOffenseEntry } from "./riskMap";
import { createApprovedProcess } from "../../../../../tests/support/approvals";
import { createCompany } from "../../../../../tests/support/company";
import { createModelVersion, createNonConformity, postOffenseExclusion } from "../../../../../tests/support/controls";
import { createDevice } from "../../../../../tests/support/device";
import { createProcess } from "../../../../../tests/support/records";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

async function runAuditorQuery(query, ...parameters) {
  return (await createDevice(company, company.auditor)).runQuery(query, ...parameters);
}

it.each([
  ["tax", "mapped"],
  ["animals", "excluded"],
  ["smuggling", "not_assessed"],
])("shows the family %s as %s", async (offenseKey, status) => {
  await createProcess(company, { offenseKeys: ["tax"] });
  await postOffenseExclusion(company.officer, "animals");

  expect(await runAuditorQuery(getOffenseEntry, offenseKey)).toMatchObject({ status });
});

it("shows an excluded family as mapped once a process links to it", async () => {
  await postOffenseExclusion(company.officer, "tax");
  await createProcess(company, { offenseKeys: ["tax"] });

  expect(await runAuditorQuery(getOffenseEntry, "tax")).toMatchObject({ status: "mapped" });
});

it("lists a family's processes from the highest risk", async () => {
  for (const riskLevel of ["medium", "high", "low"]) {
    await createProcess(company, { offenseKeys: ["smuggling", "tax"], riskLevel });
  }

  const summaries = await runAuditorQuery(listOffenseProcesses, "tax", { offset: 0, limit: 50 });

  expect(summaries.map(({ process }) => process.riskLevel)).toEqual(["high", "medium", "low"]);
});

it("counts the processes that need a protocol, and the approved ones among them", async () => {
  await createProcess(company, { type: "legal_obligation", offenseKeys: ["tax"] });
  await createProcess(company, { type: "administrative", offenseKeys: ["tax"] });
  await createApprovedProcess(company, { offenseKeys: ["tax"], protocol: "Three quotes" });

  expect((await runAuditorQuery(getControlsOverview)).protocols).toEqual({ totalCount: 2, approvedCount: 1 });
});

it("shows an open violation with the review that it caused", async () => {
  await createModelVersion(company);
  await createNonConformity(company);
  await createNonConformity(company, { isModelViolation: true });

  expect(await runAuditorQuery(getControlsOverview)).toMatchObject({
    openViolationCount: 1,
    openReview: { dueDate: "2027-02-14" },
  });
});

it("asks for a new acknowledgement when a new version comes into force", async () => {
  const { id } = await createModelVersion(company);
  const device = await createDevice(company, company.operator);
  await device.runCommand(acknowledgeModelVersion, id);
  await createModelVersion(company, { title: "Second edition", resolutionDate: "2027-01-15" });

  await device.synchronize();

  expect((await device.runQuery(getControlsOverview)).model.isAcknowledgementDue).toBe(true);
});
