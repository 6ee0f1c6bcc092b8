import type { Command } from "commander";

import type { CommandEnvironment } from "./environment";
import { createBackup } from "../services/backup/creation";
import type { BackupManifest } from "../services/backup/manifest";
import { restoreBackup } from "../services/backup/restoration";

/** The copy is usable, but its source was damaged. Status 1 means that there is no usable copy. */
const DEFECTS_EXIT_CODE = 2;

function reportDefects({ defects }: BackupManifest): void {
  if (defects.length > 0) {
    console.error(`The data had these defects when the backup was made:\n${defects.join("\n")}`);
    process.exitCode = DEFECTS_EXIT_CODE;
  }
}

export function registerBackupCommands(program: Command, environment: CommandEnvironment): void {
  program
    .command("create-backup")
    .description("copy the database and attachments; the server can keep running")
    .argument("<directory>", "a new or empty directory")
    .action(async (backupDirectory: string) => {
      const manifest = await createBackup({ ...environment, backupDirectory }, new Date());
      console.log(`Created a backup in ${backupDirectory} (attachments: ${manifest.attachmentCount}).`);
      reportDefects(manifest);
    });

  program
    .command("restore-backup")
    .description("verify a backup and copy it into DATA_DIRECTORY, which must be empty")
    .argument("<directory>", "a directory written by create-backup")
    .action(async (backupDirectory: string) => {
      const manifest = await restoreBackup({ ...environment, backupDirectory });
      console.log(`Restored the backup of ${manifest.createdAt} to ${environment.dataDirectory}.`);
      console.log("Every session and set-password link was revoked.");
      console.log("Repeat any deactivation, role change or password change made after that time.");
      reportDefects(manifest);
    });
}
