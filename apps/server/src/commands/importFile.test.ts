import { Command } from "commander";
import { beforeEach, expect, it, onTestFinished, vi } from "vitest";

import { registerImportCommand } from "./importFile";
import { SERVER_MIGRATIONS_DIRECTORY } from "../../../../dev/paths";
import { createCompany } from "../../../../tests/support/company";
import { listStoredRecords } from "../../../../tests/support/imports";
import { createTemporaryDirectory } from "../../../../tests/support/temporaryDirectory";
import { getDatabasePath } from "../core/dataDirectory";

let company;
let dataDirectory;
let logSpy;

beforeEach(async () => {
  dataDirectory = createTemporaryDirectory();
  company = await createCompany({ databaseSource: getDatabasePath(dataDirectory) });
  logSpy = vi.spyOn(console, "log").mockImplementation(() => undefined);
  onTestFinished(() => logSpy.mockRestore());
});

function importAssets({ email }, ...options) {
  const program = new Command();
  registerImportCommand(program, { dataDirectory, migrationsDirectory: SERVER_MIGRATIONS_DIRECTORY });
  const filePath = "tests/fixtures/imports/assets-utf8-bom.csv";
  return program.parseAsync(["import", "assets", filePath, "--member-email", email, ...options], { from: "user" });
}

it("imports the valid rows with a fixed value", async () => {
  await importAssets(company.officer, "--skip-invalid-rows", "--fixed-values", '{"siteId":"Depot"}');

  expect(await listStoredRecords(company, "sites")).toMatchObject([{ name: "Depot" }]);
  expect(logSpy).toHaveBeenCalledWith(expect.stringContaining("3 created, 0 updated, 0 unchanged, 1 invalid."));
});

it("fails and prints the row and column of an error", async () => {
  await expect(importAssets(company.officer)).rejects.toThrow("--skip-invalid-rows");

  expect(logSpy).toHaveBeenCalledWith(expect.stringContaining('Row 5, column "Matricola": "000123"'));
});

it("applies the member's permissions", async () => {
  await expect(importAssets(company.auditor)).rejects.toMatchObject({ code: "forbidden" });
});

it("needs the organization of a member who has several", async () => {
  await createCompany({ server: company.server, name: "Beta Srl" });

  await expect(importAssets(company.officer)).rejects.toThrow("--organization must select one of");
});
