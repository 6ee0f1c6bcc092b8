import { beforeEach, expect, it } from "vitest";

import { archiveProcess, createProcess as createLocalProcess, updateProcess } from "./commands";
import { getProcessDetail } from "./detail";
import { listProcesses } from "./list";
import { createAuthorization, fetchProcess, updateMemberAsAdmin } from "../../../../../tests/support/approvals";
import { createCompany } from "../../../../../tests/support/company";
import { createDevice } from "../../../../../tests/support/device";
import { createActivity, createProcess, createUnit } from "../../../../../tests/support/records";

let company;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
});

async function listTitles(filter) {
  const device = await createDevice(company, company.officer);
  const summaries = await device.runQuery(listProcesses, filter, { offset: 0, limit: 50 });
  return summaries.map(({ process }) => process.title).sort();
}

it.each([
  [{}, ["New compressor", "Waste register"]],
  [{ type: "authorization" }, ["New compressor"]],
  [{ status: "active" }, ["Waste register"]],
  [{ status: "archived" }, ["Old permit"]],
  [{ search: "pr-2027-0002" }, ["New compressor"]],
])("filters the list by %j", async (filter, expectedTitles) => {
  await createProcess(company, { title: "Waste register" });
  await createAuthorization(company, { title: "New compressor" });
  await company.officer.delete(`/processes/${(await createProcess(company, { title: "Old permit" })).id}?version=1`);

  expect(await listTitles(filter)).toEqual(expectedTitles);
});

it("includes the units below the filtered one", async () => {
  const division = await createUnit(company, { name: "Production" });
  const team = await createUnit(company, { name: "Paint shop", parentId: division.id });
  await createProcess(company, { title: "Solvent register", unitId: team.id });
  await createProcess(company, { title: "Company accounts" });

  expect(await listTitles({ unitId: division.id })).toEqual(["Solvent register"]);
});

it("lists the processes of a deactivated owner for reassignment", async () => {
  await createProcess(company, { title: "Solvent register", ownerId: company.approver.id });
  await createProcess(company, { title: "Company accounts" });
  await updateMemberAsAdmin(company, company.approver, { active: false });

  expect(await listTitles({ needsReassignment: true })).toEqual(["Solvent register"]);
});

it("sends a process that was created and edited offline", async () => {
  const device = await createDevice(company, company.officer);
  const fields = { title: "New compressor", type: "authorization", ownerId: company.officer.id };
  const process = await device.runCommand(createLocalProcess, fields);
  await device.runCommand(updateProcess, process, { amountCents: 900 });

  await device.synchronize();

  expect(await fetchProcess(company, process.id)).toMatchObject({
    reference: "PR-2027-0001",
    amountCents: 900,
    steps: process.steps,
  });
});

it("shows the future activities as cancelled before the archiving is sent", async () => {
  const process = await createProcess(company);
  await createActivity(company, { processId: process.id });
  const device = await createDevice(company, company.officer);

  await device.runCommand(archiveProcess, process);

  expect(await device.runQuery(getProcessDetail, process.id)).toMatchObject({
    process: { status: "archived" },
    unfinishedActivityCount: 0,
  });
});

it("lists everything that blocks a draft", async () => {
  const process = await createProcess(company, { type: "administrative", offenseKeys: ["tax"], amountCents: 900 });
  const device = await createDevice(company, company.officer);

  const { blockers } = await device.runQuery(getProcessDetail, process.id);

  expect(blockers.map(({ code }) => code)).toEqual([
    "protocol_required",
    "protocol_approval_step_required",
    "amount_approval_step_required",
  ]);
});
