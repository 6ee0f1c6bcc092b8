import { createHash } from "node:crypto";
import type { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";

import type { Attachment } from "@ottempera/domain";

import {
  ACTIVITY_COLUMNS,
  APPROVAL_COLUMNS,
  FILE_COLUMNS,
  NON_CONFORMITY_COLUMNS,
  SUPERVISORY_COLUMNS,
  type Columns,
} from "./columns";
import type { ExportContext } from "./exportContext";
import { addActivityFinding, addSummaryItem, createFindings, type Findings } from "./findings";
import {
  CHECKSUMS_PATH,
  EVENTS_PATH,
  findUploadedHash,
  getEvidencePath,
  isAttachmentRemoval,
  MANIFEST_PATH,
  type EvidenceManifest,
} from "./format";
import { createListStream } from "./lists";
import { iterateDueActivities, iterateOpenRecords, listAttachmentIds } from "./period";
import { buildEvidenceReport, listPeriodVersions } from "./report";
import { createZipStream, type EntryContent, type EntryWriter } from "./zipStream";
import type { FileStorage } from "../../adapters/fileStorage";
import { iterateAuditEvents } from "../../core/auditVerification";
import { createReportStream } from "../../core/pdf";
import { getLinkedRecord } from "../../core/recordQueries";
import { ignoreMissingFile } from "../backup/files";
import { iterateSupervisoryEvents } from "../supervisory/feed";
import { addSummaryEvent } from "../supervisory/summary";

/** Each write to the compressor is a round trip to the thread pool, so lines are joined into chunks of this size. */
const CHUNK_BYTES = 64 * 1024;

interface Archive {
  context: ExportContext;
  manifest: EvidenceManifest;
  writeEntry: EntryWriter;
  /** The lines of SHA256SUMS for the generated entries. */
  checksumLines: string[];
  /** The files that were added in the period, and those of the listed records. */
  attachmentIds: Set<string>;
  findings: Findings;
}

async function* joinChunks(content: EntryContent): AsyncGenerator<Buffer> {
  let chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of content) {
    chunks.push(Buffer.from(chunk));
    byteCount += chunk.length;
    if (byteCount >= CHUNK_BYTES) {
      yield Buffer.concat(chunks);
      chunks = [];
      byteCount = 0;
    }
  }
  yield Buffer.concat(chunks);
}

async function writeGeneratedEntry(archive: Archive, path: string, content: EntryContent): Promise<void> {
  const hash = createHash("sha256");
  async function* hashChunks(): AsyncGenerator<Buffer> {
    for await (const chunk of joinChunks(content)) {
      hash.update(chunk);
      yield chunk;
    }
  }
  await archive.writeEntry(path, hashChunks(), true);
  archive.checksumLines.push(`${hash.digest("hex")}  ${path}\n`);
}

async function* iterateEventLines({ context, manifest, attachmentIds }: Archive): AsyncGenerator<string> {
  const { orgId, start, head } = manifest;
  for await (const event of iterateAuditEvents(context.database, orgId, start.sequence, head.sequence)) {
    if (findUploadedHash(event)) {
      attachmentIds.add(event.entityId);
    } else if (isAttachmentRemoval(event)) {
      attachmentIds.delete(event.entityId);
    }
    yield `${JSON.stringify(event)}\n`;
  }
}

function addOwnerFiles({ context, attachmentIds }: Archive, ownerId: string): void {
  listAttachmentIds(context, ownerId).forEach((attachmentId) => attachmentIds.add(attachmentId));
}

async function writeRecordLists(archive: Archive): Promise<void> {
  const { context, findings } = archive;
  const { period, labels } = context;

  function writeList<Item extends { id: string }>(
    path: string,
    columns: Columns<Item>,
    items: AsyncIterable<Item>,
    addFinding: (item: Item) => void,
  ): Promise<void> {
    const content = createListStream(context, columns, items, (item) => {
      addFinding(item);
      addOwnerFiles(archive, item.id);
    });
    return writeGeneratedEntry(archive, path, content);
  }

  await writeList("activities.csv", ACTIVITY_COLUMNS, iterateDueActivities(context, period), (activity) =>
    addActivityFinding(context, findings, activity),
  );
  await writeList(
    "approvals.csv",
    APPROVAL_COLUMNS,
    iterateOpenRecords(context, period, "approvalRequests", ({ createdAt, decidedAt }) => [createdAt, decidedAt]),
    (request) => addSummaryItem(findings.approvals, request, labels.status[request.status]),
  );
  await writeList(
    "non-conformities.csv",
    NON_CONFORMITY_COLUMNS,
    iterateOpenRecords(context, period, "nonConformities", ({ openedAt, closedAt }) => [openedAt, closedAt]),
    (nonConformity) => addSummaryItem(findings.nonConformities, nonConformity, labels.status[nonConformity.status]),
  );
}

function writeSupervisoryList(archive: Archive): Promise<void> {
  const { context, manifest, findings } = archive;
  const events = iterateSupervisoryEvents(context, {
    afterSequence: manifest.start.sequence,
    lastSequence: manifest.head.sequence,
  });
  const content = createListStream(context, SUPERVISORY_COLUMNS, events, (event) =>
    addSummaryEvent(findings.supervisory, event),
  );
  return writeGeneratedEntry(archive, "supervisory-events.csv", content);
}

async function* iterateAttachments({ context, attachmentIds }: Archive): AsyncGenerator<Attachment> {
  for (const attachmentId of attachmentIds) {
    await setImmediate();
    yield getLinkedRecord(context, "attachments", attachmentId);
  }
}

/** A file that the storage has lost stays in SHA256SUMS, so verification names it and the rest is still exported. */
async function writeEvidenceFiles(archive: Archive, fileStorage: FileStorage): Promise<void> {
  await writeGeneratedEntry(
    archive,
    "evidence.csv",
    createListStream(archive.context, FILE_COLUMNS, iterateAttachments(archive)),
  );
  for await (const attachment of iterateAttachments(archive)) {
    const content = await fileStorage.readFile(attachment.storageKey).catch(ignoreMissingFile);
    if (content) {
      await archive.writeEntry(getEvidencePath(attachment), content, false);
      archive.findings.fileCount += 1;
    } else {
      archive.findings.missingFileCount += 1;
    }
  }
}

/** A file's line has the hash that was recorded at its upload, so a file that was changed on the server fails. */
async function* iterateChecksumLines(archive: Archive): AsyncGenerator<string> {
  yield* archive.checksumLines;
  for await (const attachment of iterateAttachments(archive)) {
    yield `${attachment.sha256}  ${getEvidencePath(attachment)}\n`;
  }
}

export function createArchiveStream(
  context: ExportContext,
  manifest: EvidenceManifest,
  fileStorage: FileStorage,
): Readable {
  return createZipStream(context.now, async (writeEntry) => {
    const archive: Archive = {
      context,
      manifest,
      writeEntry,
      checksumLines: [],
      attachmentIds: new Set(),
      findings: createFindings(),
    };
    await writeGeneratedEntry(archive, MANIFEST_PATH, [`${JSON.stringify(manifest, null, 2)}\n`]);
    await writeGeneratedEntry(archive, EVENTS_PATH, iterateEventLines(archive));
    await writeRecordLists(archive);
    await writeSupervisoryList(archive);
    listPeriodVersions(context).forEach((modelVersion) => addOwnerFiles(archive, modelVersion.id));
    await writeEvidenceFiles(archive, fileStorage);
    await writeGeneratedEntry(
      archive,
      "report.pdf",
      createReportStream(buildEvidenceReport(context, manifest, archive.findings)),
    );
    await writeEntry(CHECKSUMS_PATH, joinChunks(iterateChecksumLines(archive)), true);
  });
}
