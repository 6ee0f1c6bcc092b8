import { eq } from "drizzle-orm";

import { listHeadHashFaults, verifyTrail, type TrailVerification, type VerificationReport } from "./trail";
import { CHAIN_START } from "../../core/auditChain";
import { iterateAuditEvents } from "../../core/auditVerification";
import type { Dependencies } from "../../core/context";
import { attachments } from "../../models";
import { calculateSha256, ignoreMissingFile } from "../backup/files";
import { listOrganizations } from "../organization/system";

type Storage = Pick<Dependencies, "database" | "fileStorage">;

/** Compares the file that each record serves now with the hash that the chain recorded at its upload. */
async function listFileFaults({ database, fileStorage }: Storage, { uploads }: TrailVerification): Promise<string[]> {
  const faults = [];
  for (const [attachmentId, { sha256 }] of uploads) {
    const record = database
      .select({ storageKey: attachments.storageKey })
      .from(attachments)
      .where(eq(attachments.id, attachmentId))
      .get();
    const content = record && (await fileStorage.readFile(record.storageKey).catch(ignoreMissingFile));
    if (!content) {
      faults.push(`the file of attachmentId=${attachmentId} is missing`);
    } else if ((await calculateSha256(content)) !== sha256) {
      faults.push(`the file of attachmentId=${attachmentId} differs from the hash in the audit trail`);
    }
  }
  return faults;
}

/** Verifies the chain and the files of every organization. */
export async function verifyDatabase(storage: Storage, expectedHash?: string): Promise<VerificationReport> {
  const report: VerificationReport = { facts: [], faults: [] };
  const trails = [];
  for (const { id, name } of listOrganizations(storage.database)) {
    const trail = await verifyTrail(iterateAuditEvents(storage.database, id), CHAIN_START, expectedHash);
    const fileFaults = await listFileFaults(storage, trail);
    const facts = [...trail.facts, `${trail.uploads.size - fileFaults.length} files match the audit trail`];
    // The creation of an organization is its first event.
    const chainFaults = trail.head.sequence === 0 ? ["the event with sequence=1 was changed or removed"] : trail.faults;
    const addName = (message: string): string => `${JSON.stringify(name)}: ${message}`;
    report.facts.push(...facts.map(addName));
    report.faults = report.faults.concat([...chainFaults, ...fileFaults].map(addName));
    trails.push(trail);
  }
  return { ...report, faults: [...report.faults, ...listHeadHashFaults(trails, expectedHash)] };
}
