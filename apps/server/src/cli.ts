// Production entry point of the command line.
import { join } from "node:path";

import { Command } from "commander";
import { z } from "zod";

import { registerBackupCommands } from "./commands/backup";
import { registerCreateOrganizationCommand } from "./commands/createOrganization";
import { registerImportCommand } from "./commands/importFile";
import { registerVerifyAuditCommand } from "./commands/verifyAudit";
import { readDataDirectory } from "./core/config";

try {
  const program = new Command("ottempera");
  const environment = {
    dataDirectory: readDataDirectory(process.env),
    migrationsDirectory: join(import.meta.dirname, "../migrations"),
  };
  registerCreateOrganizationCommand(program, environment);
  registerImportCommand(program, environment);
  registerBackupCommands(program, environment);
  registerVerifyAuditCommand(program, environment);
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message);
  process.exitCode = 1;
}
