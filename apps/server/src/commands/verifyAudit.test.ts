import { Command } from "commander";
import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { registerVerifyAuditCommand } from "./verifyAudit";
import { SERVER_MIGRATIONS_DIRECTORY } from "../../../../dev/paths";
import { createCompany } from "../../../../tests/support/company";
import { createTemporaryDirectory } from "../../../../tests/support/temporaryDirectory";
import { getDatabasePath } from "../core/dataDirectory";

beforeEach(() => {
  vi.spyOn(console, "log").mockImplementation(() => undefined);
});

afterEach(() => vi.restoreAllMocks());

/** The entry point turns a rejection into exit code 1. */
function runVerifyAudit(dataDirectory, ...commandArguments) {
  const program = new Command();
  registerVerifyAuditCommand(program, { dataDirectory, migrationsDirectory: SERVER_MIGRATIONS_DIRECTORY });
  return program.parseAsync(["verify-audit", ...commandArguments], { from: "user" });
}

async function createDataDirectory() {
  const dataDirectory = createTemporaryDirectory();
  const company = await createCompany({ databaseSource: getDatabasePath(dataDirectory) });
  const headHash = company.listAuditEvents().at(-1).hash;
  company.server.database.$client.close();
  return { dataDirectory, headHash };
}

it("accepts a head hash that was copied in upper case", async () => {
  const { dataDirectory, headHash } = await createDataDirectory();

  await runVerifyAudit(dataDirectory, "--head-hash", headHash.toUpperCase());

  expect(console.log).toHaveBeenLastCalledWith("No fault found.");
});

it("fails on a fault", async () => {
  const { dataDirectory } = await createDataDirectory();

  await expect(runVerifyAudit(dataDirectory, "--head-hash", "a".repeat(64))).rejects.toThrow(
    "FAULT: no verified event has hash=",
  );
});

it("fails on a directory without a database, instead of passing with nothing to check", async () => {
  await expect(runVerifyAudit(createTemporaryDirectory())).rejects.toThrow("holds no database");
});
