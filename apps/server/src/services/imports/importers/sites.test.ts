import { beforeEach, expect, it } from "vitest";

import { createCompany } from "../../../../../../tests/support/company";
import { listStoredRecords, runImport } from "../../../../../../tests/support/imports";
import { createSite, createUnit } from "../../../../../../tests/support/records";

let company;

beforeEach(async () => {
  company = await createCompany();
});

it("keeps the stored values of blank cells", async () => {
  const unit = await createUnit(company);
  await createSite(company, { name: "Depot", lat: 45, lon: 9, unitId: unit.id });

  const result = await runImport(company.admin, "sites", ["Name,Address,Lat,Lon,Unit", "Depot,,,,"]);

  expect(result).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: 1 });
});

it("matches a name and address whatever their spacing, case and punctuation", async () => {
  await createSite(company, { name: "Città d’Arte", addressText: "Via Roma 1" });

  await runImport(company.admin, "sites", ["Name,Address,Lat,Lon", "CITTÀ  D'ARTE.,via roma 1,45,9"]);

  expect(await listStoredRecords(company, "sites")).toMatchObject([{ name: "Città d’Arte", lat: 45, lon: 9 }]);
});

it("creates one site for each address of a name", async () => {
  const result = await runImport(company.admin, "sites", ["Name,Address", "School,Via Po", "School,Via Roma"]);

  expect(result.createdCount).toBe(2);
});

it("refuses a latitude without a longitude", async () => {
  const result = await runImport(company.admin, "sites", ["Name,Lat,Lon", "Depot,45,"]);

  expect(result.rowErrors).toMatchObject([{ row: 2, column: "Lon", code: "import_value_required" }]);
});

it("refuses a unit name that two units have", async () => {
  const lines = ["Name,Unit", "North,Milan > Stores", "South,Rome > Stores", "East,Stores"];

  const result = await runImport(company.admin, "sites", lines);

  expect(result.rowErrors).toMatchObject([{ row: 4, column: "Unit", code: "import_value_ambiguous" }]);
});
