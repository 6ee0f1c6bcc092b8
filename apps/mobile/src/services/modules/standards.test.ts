import { beforeEach, expect, it } from "vitest";

import { listClauseCoverage } from "./standards";
import { getSuccessBody } from "../../../../../tests/support/apiClient";
import { createCompany } from "../../../../../tests/support/company";
import { createDevice } from "../../../../../tests/support/device";
import { buildChecklistItem, createActivity, createProcess, switchModule } from "../../../../../tests/support/records";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

function createLinkedProcess(clauses, fields) {
  return createProcess(company, { isoClauses: clauses.map((clause) => ({ standard: "iso55001", clause })), ...fields });
}

async function listAssetManagementClauses() {
  const device = await createDevice(company, company.auditor);
  return (await device.runQuery(listClauseCoverage)).filter(({ standard }) => standard === "iso55001");
}

it("sums the on-time counts and open non-conformities of a clause's processes", async () => {
  const checklistItems = [buildChecklistItem({ checked: true, outcome: "failed" })];
  const activity = await createActivity(company, {
    processId: (await createLinkedProcess(["8.1"])).id,
    dueDate: "2027-01-15",
    checklistItems,
  });
  getSuccessBody(await company.operator.post(`/activities/${activity.id}/complete`, { version: 1 }));
  await createActivity(company, { processId: (await createLinkedProcess(["8.1"])).id, dueDate: "2027-01-10" });

  expect(await listAssetManagementClauses()).toMatchObject([
    { clause: "8.1", processCount: 2, compliance: { onTimeCount: 1, dueCount: 2 }, openNonConformityCount: 1 },
  ]);
});

it("orders clauses by number", async () => {
  await createLinkedProcess(["10.2", "9.1.2", "9.1"]);

  expect((await listAssetManagementClauses()).map(({ clause }) => clause)).toEqual(["9.1", "9.1.2", "10.2"]);
});

it("lists a clause of an enabled module as a gap while its only process is a draft", async () => {
  await switchModule(company, "fire_safety", true);
  await createLinkedProcess(["8.1"], { status: "draft" });

  expect(await listAssetManagementClauses()).toContainEqual(
    expect.objectContaining({ clause: "8.1", processCount: 0 }),
  );
});
