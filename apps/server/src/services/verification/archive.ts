// Verifies an evidence export without a server and without extracting it.
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";
import { json } from "node:stream/consumers";

import { openPromise, type Entry } from "yauzl";

import { listHeadHashFaults, verifyTrail, type TrailVerification, type VerificationReport } from "./trail";
import type { AuditEventRow } from "../../models";
import { calculateSha256 } from "../backup/files";
import { CHECKSUMS_PATH, EVENTS_PATH, findAttachmentId, MANIFEST_PATH, manifestSchema } from "../evidence/format";

type EntryOpener = (path: string) => Promise<Readable>;

async function listChecksumFaults(checksums: Readable, hashByPath: Map<string, string>): Promise<string[]> {
  const unlistedPaths = new Set(hashByPath.keys());
  unlistedPaths.delete(CHECKSUMS_PATH);
  const faults = [];
  for await (const line of createInterface({ input: checksums })) {
    const [sha256, path = ""] = line.split("  ");
    unlistedPaths.delete(path);
    if (hashByPath.get(path) !== sha256) {
      faults.push(`${JSON.stringify(path)} ${hashByPath.has(path) ? `differs from ${CHECKSUMS_PATH}` : "is missing"}`);
    }
  }
  return [...faults, ...[...unlistedPaths].map((path) => `${JSON.stringify(path)} is not in ${CHECKSUMS_PATH}`)];
}

/** Whoever changes a file can rewrite SHA256SUMS too, but not the hashes in the chain. */
function compareUploads({ uploads }: TrailVerification, hashByPath: Map<string, string>): VerificationReport {
  const absentUploads = new Map(uploads);
  const faults = [];
  let matchCount = 0;
  let uncoveredCount = 0;
  for (const [path, sha256] of hashByPath) {
    const attachmentId = findAttachmentId(path);
    if (attachmentId === undefined) {
      continue;
    }
    absentUploads.delete(attachmentId);
    if (!uploads.has(attachmentId)) {
      uncoveredCount += 1;
    } else if (uploads.get(attachmentId)?.sha256 === sha256) {
      matchCount += 1;
    } else {
      faults.push(`${JSON.stringify(path)} differs from the hash in the audit trail`);
    }
  }
  const missingIds = [...absentUploads].filter(([, upload]) => !upload.isRemoved).map(([attachmentId]) => attachmentId);
  return {
    facts: [
      `${matchCount} files match the audit trail; ${uncoveredCount} have no verified upload event here and rely on ${CHECKSUMS_PATH} alone`,
    ],
    faults: [...faults, ...missingIds.map((attachmentId) => `the file of attachmentId=${attachmentId} is missing`)],
  };
}

async function* parseEvents(input: Readable): AsyncGenerator<AuditEventRow> {
  for await (const line of createInterface({ input })) {
    yield JSON.parse(line) as AuditEventRow;
  }
}

async function verifyEntries(
  paths: string[],
  openEntry: EntryOpener,
  expectedHash: string | undefined,
): Promise<VerificationReport> {
  const hashByPath = new Map<string, string>();
  for (const path of paths) {
    hashByPath.set(path, await calculateSha256(await openEntry(path)));
  }
  const manifest = manifestSchema.parse(await json(await openEntry(MANIFEST_PATH)));
  const checksumFaults = await listChecksumFaults(await openEntry(CHECKSUMS_PATH), hashByPath);
  const trail = await verifyTrail(parseEvents(await openEntry(EVENTS_PATH)), manifest.start, expectedHash);
  const isTruncated = trail.faults.length === 0 && trail.head.hash !== manifest.head.hash;
  const uploadReport = compareUploads(trail, hashByPath);
  return {
    facts: [...trail.facts, ...uploadReport.facts],
    faults: [
      ...checksumFaults,
      ...trail.faults,
      ...(isTruncated
        ? [`the chain ends at sequence=${trail.head.sequence}, not at the head in ${MANIFEST_PATH}`]
        : []),
      ...uploadReport.faults,
      ...listHeadHashFaults([trail], expectedHash),
    ],
  };
}

/** Rejects when `zipPath` cannot be read as an evidence export. */
export async function verifyArchive(zipPath: string, expectedHash?: string): Promise<VerificationReport> {
  const zipFile = await openPromise(zipPath, { autoClose: false });
  const entryByPath = new Map<string, Entry>();

  function openEntry(path: string): Promise<Readable> {
    const entry = entryByPath.get(path);
    if (!entry) {
      throw new Error(`zipPath=${zipPath} is not a complete evidence export: it has no ${path}`);
    }
    return zipFile.openReadStreamPromise(entry);
  }

  try {
    for await (const entry of zipFile.eachEntry()) {
      // An extractor could keep the copy that was not verified.
      if (entryByPath.has(entry.fileName)) {
        throw new Error(`zipPath=${zipPath} has two entries named ${JSON.stringify(entry.fileName)}`);
      }
      entryByPath.set(entry.fileName, entry);
    }
    const filePaths = [...entryByPath.keys()].filter((path) => !path.endsWith("/"));
    return await verifyEntries(filePaths, openEntry, expectedHash);
  } finally {
    zipFile.close();
  }
}
