// The manifest is written last, so a backup that has one is complete.
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { timestampSchema } from "@ottempera/domain";
import { z } from "zod";

import { syncDirectory } from "../../adapters/fileStorage";

const MANIFEST_FILE_NAME = "manifest.json";

const manifestSchema = z.object({
  createdAt: timestampSchema,
  databaseSha256: z.string(),
  attachmentCount: z.int(),
  /** Damage found when the backup was made. It does not prevent a restore, or one lost file would void every backup. */
  defects: z.array(z.string()),
});
export type BackupManifest = z.infer<typeof manifestSchema>;

export async function writeManifest(backupDirectory: string, manifest: BackupManifest): Promise<void> {
  await writeFile(join(backupDirectory, MANIFEST_FILE_NAME), `${JSON.stringify(manifest, null, 2)}\n`, { flush: true });
  await syncDirectory(backupDirectory);
}

export async function readManifest(backupDirectory: string): Promise<BackupManifest> {
  try {
    return manifestSchema.parse(JSON.parse(await readFile(join(backupDirectory, MANIFEST_FILE_NAME), "utf8")));
  } catch (error) {
    const reason = `cannot read ${MANIFEST_FILE_NAME}: ${(error as Error).message}`;
    throw new Error(`directory=${backupDirectory} is not a complete backup; ${reason}`);
  }
}
