import { beforeEach, expect, it } from "vitest";

import { createCompany } from "../../../../../tests/support/company";
import { postOffenseExclusion } from "../../../../../tests/support/controls";
import { createProcess } from "../../../../../tests/support/records";

let company;

beforeEach(async () => {
  company = await createCompany();
});

it("requires a reason", async () => {
  expect((await postOffenseExclusion(company.officer, "tax", "  ")).status).toBe(400);
});

it("answers 404 to a family that is not in the catalog", async () => {
  expect((await postOffenseExclusion(company.officer, "unknown_family")).status).toBe(404);
});

it.each(["approver", "operator", "auditor"])("refuses the %s", async (role) => {
  expect((await postOffenseExclusion(company[role], "tax")).status).toBe(403);
});

it("refuses, even to an admin, a family that a process links to", async () => {
  await createProcess(company, { offenseKeys: ["tax"] });

  expect((await postOffenseExclusion(company.admin, "tax")).body.code).toBe("offense_family_mapped");
});

it("ignores the processes of another organization", async () => {
  await createProcess(await createCompany({ server: company.server, emailDomain: "other.example.com" }), {
    offenseKeys: ["tax"],
  });

  expect((await postOffenseExclusion(company.admin, "tax")).status).toBe(200);
});

it("refuses a second exclusion of one family", async () => {
  await postOffenseExclusion(company.officer, "tax");

  expect((await postOffenseExclusion(company.officer, "tax")).body.code).toBe("duplicate_offense_exclusion");
});

it("accepts a new exclusion after a revocation", async () => {
  const { body } = await postOffenseExclusion(company.officer, "tax");
  await company.officer.delete(`/offense-exclusions/${body.id}?version=1`);

  expect((await postOffenseExclusion(company.officer, "tax")).status).toBe(200);
});
