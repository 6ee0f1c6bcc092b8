import { beforeEach, expect, it } from "vitest";

import { createCompany } from "../../../../../../tests/support/company";
import { postSurvey } from "../../../../../../tests/support/field";
import { listStoredRecords, runImport } from "../../../../../../tests/support/imports";
import { createAsset, createSite } from "../../../../../../tests/support/records";

let company;

beforeEach(async () => {
  company = await createCompany();
});

it("changes only the fields that have a value", async () => {
  await createAsset(company, { condition: "fair", name: "Powder 6 kg", position: "Hall" });

  await runImport(company.admin, "assets", ["Code,Site,Condition,Position", "ext-001,North plant,,Roof"]);

  expect(await listStoredRecords(company, "assets")).toMatchObject([
    { code: "EXT-001", category: "fire_extinguisher", condition: "fair", name: "Powder 6 kg", position: "Roof" },
  ]);
});

it("keeps the condition that a survey found", async () => {
  await postSurvey(company.operator, await createAsset(company), { condition: "poor" });

  await runImport(company.admin, "assets", ["Code,Site,Condition", "EXT-001,North plant,Good"]);

  expect(await listStoredRecords(company, "assets")).toMatchObject([{ condition: "poor" }]);
});

it("previews a site name as ambiguous once earlier rows have put it at two addresses", async () => {
  const lines = ["Code,Category,Site,Address", "A1,Lift,School,Via Po", "A2,Lift,School,Via Roma", "A3,Lift,School,"];

  const result = await runImport(company.admin, "assets", lines, { dryRun: true });

  expect(result.rowErrors).toMatchObject([{ row: 4, column: "Site", code: "import_site_ambiguous" }]);
});

it("selects among sites of one name by the address", async () => {
  await createSite(company, { name: "School", addressText: "Via Po" });
  const site = await createSite(company, { name: "School", addressText: "Via Roma" });

  await runImport(company.admin, "assets", ["Code,Category,Site,Address", "A1,Lift,School,Via Roma"]);

  expect(await listStoredRecords(company, "assets")).toMatchObject([{ siteId: site.id }]);
});

it("names a required field that has no column", async () => {
  const result = await runImport(company.admin, "assets", ["Code,Category", "A1,Lift"]);

  expect(result.rowErrors).toMatchObject([{ row: 2, column: null, field: "siteId", code: "import_value_required" }]);
});
