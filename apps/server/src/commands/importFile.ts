import { createReadStream } from "node:fs";
import { basename } from "node:path";
import { setTimeout } from "node:timers/promises";

import {
  emailSchema,
  importEntityTypeSchema,
  importRequestSchema,
  type ImportProgress,
  type Member,
} from "@ottempera/domain";
import { Argument, type Command } from "commander";
import { z } from "zod";

import type { CommandEnvironment } from "./environment";
import { formatImportSummary } from "./importSummary";
import { systemClock } from "../core/context";
import type { Database } from "../core/database";
import { openDataDirectory } from "../core/dataDirectory";
import { findUserByEmail, listUserMemberships } from "../services/auth/users";
import { readImportContent } from "../services/imports/file/content";
import { importFile } from "../services/imports/fileImport";

/** A running server polls for the write lock, and would rarely find it free between back-to-back transactions. */
const WRITE_PAUSE_MS = 5;

const optionsSchema = importRequestSchema.extend({
  memberEmail: emailSchema,
  organization: z.string().optional(),
  dryRun: z.boolean().default(false),
  skipInvalidRows: z.boolean().default(false),
});

function getImportingMember(database: Database, email: string, organizationName: string | undefined): Member {
  const user = findUserByEmail(database, email);
  const memberships = (user ? listUserMemberships(database, user.id) : []).filter(
    ({ organization }) =>
      organizationName === undefined || [organization.name, organization.id].includes(organizationName),
  );
  const [membership] = memberships;
  if (!membership) {
    throw new Error(`--member-email=${email} is not a member of ${organizationName ?? "any organization"}`);
  }
  if (memberships.length > 1) {
    const choices = memberships.map(({ organization }) => `"${organization.name}" (${organization.id})`);
    throw new Error(`--organization must select one of ${choices.join(", ")}`);
  }
  return membership.member;
}

async function reportProgress({ phase, processedRowCount, rowCount }: ImportProgress): Promise<void> {
  if (process.stderr.isTTY) {
    process.stderr.write(`\r${phase} ${processedRowCount}/${rowCount}${processedRowCount === rowCount ? "\n" : ""}`);
  }
  if (phase === "writing") {
    await setTimeout(WRITE_PAUSE_MS);
  }
}

export function registerImportCommand(program: Command, environment: CommandEnvironment): void {
  program
    .command("import")
    .description("import a CSV file, with the permissions of a member and under their name")
    .addArgument(new Argument("<list>").choices(importEntityTypeSchema.options))
    .argument("<file>", "path of the CSV file")
    .requiredOption("--member-email <address>", "the importing admin or officer")
    .option("--organization <name>", "name or id, for a member of several organizations")
    .option("--mapping <json>", 'replaces the suggested mapping: {"addressText":["Via","Civico"]}')
    .option("--fixed-values <json>", 'a value for every row: {"siteId":"Parco Nord"}')
    .option("--value-mappings <json>", 'replacements for cell values: {"condition":{"Rotto":"poor"}}')
    .option("--header-row <number>", "the row that holds the column headers")
    .option("--dry-run", "print the result without writing")
    .option("--skip-invalid-rows", "write the valid rows even if others have errors")
    .action(async (entityType: string, filePath: string, rawOptions: object) => {
      const { memberEmail, organization, ...request } = optionsSchema.parse({
        ...rawOptions,
        entityType,
        fileName: basename(filePath),
      });
      const content = await readImportContent(createReadStream(filePath));
      const { database } = openDataDirectory(environment.dataDirectory, environment.migrationsDirectory);
      try {
        const member = getImportingMember(database, memberEmail, organization);
        const result = await importFile(
          { database, clock: systemClock },
          { member, request, content, onProgress: reportProgress },
        );
        console.log(formatImportSummary(result));
        if (result.invalidRowCount > 0 && !request.skipInvalidRows) {
          throw new Error(`invalidRowCount=${result.invalidRowCount}: correct those rows or pass --skip-invalid-rows`);
        }
      } finally {
        database.$client.close();
      }
    });
}
