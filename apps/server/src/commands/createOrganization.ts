import { emailSchema, languageSchema, nameSchema, timeZoneSchema } from "@ottempera/domain";
import type { Command } from "commander";
import { z } from "zod";

import type { CommandEnvironment } from "./environment";
import { readHttpConfig } from "../core/config";
import { systemClock } from "../core/context";
import { openDataDirectory } from "../core/dataDirectory";
import { runTransaction } from "../core/transaction";
import { createPasswordLink } from "../services/auth/passwordLinks";
import { createOrganization } from "../services/organization/creation";

const optionsSchema = z.object({
  name: nameSchema,
  adminEmail: emailSchema,
  adminName: nameSchema,
  sector: nameSchema,
  timeZone: timeZoneSchema,
  language: languageSchema,
});

export function registerCreateOrganizationCommand(program: Command, environment: CommandEnvironment): void {
  program
    .command("create-organization")
    .description("create an organization and print its admin's set-password link")
    .requiredOption("--name <name>")
    .requiredOption("--admin-email <address>")
    .requiredOption("--admin-name <name>")
    .option("--sector <sector>", "business sector, which suggests modules", "other")
    .option("--time-zone <name>", "IANA time zone", "Europe/Rome")
    .option("--language <code>", "it or en", "it")
    .action(async (rawOptions: unknown) => {
      const options = optionsSchema.parse(rawOptions);
      const { PUBLIC_URL } = readHttpConfig(process.env);
      const { database } = openDataDirectory(environment.dataDirectory, environment.migrationsDirectory);
      const link = await runTransaction({ database, clock: systemClock }, (transaction) => {
        const { admin } = createOrganization(transaction, options);
        return createPasswordLink(transaction, PUBLIC_URL, { userId: admin.userId, purpose: "invitation" });
      });
      database.$client.close();
      console.log(`Created "${options.name}". Set-password link for ${options.adminEmail}, valid for 7 days:\n${link}`);
    });
}
