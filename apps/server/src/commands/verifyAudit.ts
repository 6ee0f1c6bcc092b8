import type { Command } from "commander";
import { z } from "zod";

import type { CommandEnvironment } from "./environment";
import { openReadOnlyDatabase } from "../core/database";
import { getDatabasePath, openFileStorage } from "../core/dataDirectory";
import { assertDatabaseExists } from "../services/backup/files";
import { verifyArchive } from "../services/verification/archive";
import { verifyDatabase } from "../services/verification/database";
import type { VerificationReport } from "../services/verification/trail";

const optionsSchema = z.object({
  headHash: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[\da-f]{64}$/, "--head-hash must be 64 hexadecimal digits")
    .optional(),
});

async function verifyDataDirectory(
  { dataDirectory, migrationsDirectory }: CommandEnvironment,
  headHash: string | undefined,
): Promise<VerificationReport> {
  assertDatabaseExists(dataDirectory);
  const database = openReadOnlyDatabase(getDatabasePath(dataDirectory), migrationsDirectory);
  try {
    return await verifyDatabase({ database, fileStorage: openFileStorage(dataDirectory) }, headHash);
  } finally {
    database.$client.close();
  }
}

export function registerVerifyAuditCommand(program: Command, environment: CommandEnvironment): void {
  program
    .command("verify-audit")
    .description("verify the audit trail and files of an evidence export, or else of DATA_DIRECTORY")
    .argument("[export]", "path of an evidence export (.zip)")
    .option("--head-hash <hash>", "a head hash from an earlier weekly e-mail, which the trail must still contain")
    .action(async (zipPath: string | undefined, rawOptions: unknown) => {
      const { headHash } = optionsSchema.parse(rawOptions);
      const { facts, faults } = await (zipPath === undefined
        ? verifyDataDirectory(environment, headHash)
        : verifyArchive(zipPath, headHash));
      console.log(facts.join("\n"));
      if (faults.length > 0) {
        throw new Error(faults.map((fault) => `FAULT: ${fault}`).join("\n"));
      }
      console.log(
        headHash
          ? "No fault found."
          : "No fault found. Without --head-hash, a removed tail or a rewritten chain goes undetected.",
      );
    });
}
