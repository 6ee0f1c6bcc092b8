import {
  assertAttachmentCount,
  assertAttachmentSize,
  FILE_HEADER_BYTES,
  getAttachmentMime,
  type Attachment,
  type AttachmentOwnerReference,
  type Page,
} from "@ottempera/domain";
import { and, eq, isNotNull } from "drizzle-orm";

import type { CommandContext, QueryContext, ServerContext } from "./context";
import { listRecords } from "./records";
import type { StoredFile } from "../adapters/files";
import type { PickedFile } from "../adapters/mediaPicker";
import { attachments, outbox } from "../database/schema";
import { enqueueCreate, enqueueUpdate } from "../sync/enqueue";

const MAX_FILE_NAME_LENGTH = 120;

export function listAttachments(context: QueryContext, ownerId: string): Promise<Attachment[]> {
  return listRecords(context, "attachments", eq(attachments.ownerId, ownerId));
}

/** For an owner that is too old to be cached. */
export async function fetchAttachments({ api }: ServerContext, owner: AttachmentOwnerReference): Promise<Attachment[]> {
  return (await api.sendRequest<Page<Attachment>>({ method: "GET", path: "/attachments", query: owner })).items;
}

/** Returns a name that is safe as a path segment. It keeps the extension, by which iOS chooses a viewer. */
function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[^\w.-]|^\./g, "_").slice(-MAX_FILE_NAME_LENGTH);
}

/** Copies a picked file to the document directory. It refuses one of the wrong size or type before it is queued. */
export async function storePickedFile(
  { adapters, member }: QueryContext,
  { uri, fileName }: PickedFile,
): Promise<StoredFile> {
  const { files, system } = adapters;
  const relativeName = `${member.id}-${system.generateId()}-${sanitizeFileName(fileName)}`;
  await files.storeFile(uri, relativeName);
  try {
    const sizeBytes = files.getSize(relativeName) ?? 0;
    assertAttachmentSize(sizeBytes);
    const mime = getAttachmentMime(files.readHeader(relativeName, FILE_HEADER_BYTES));
    return { relativeName, fileName: fileName.slice(-MAX_FILE_NAME_LENGTH), mime, sizeBytes };
  } catch (error) {
    files.deleteFile(relativeName);
    throw error;
  }
}

export async function attachFiles(
  context: CommandContext,
  owner: AttachmentOwnerReference,
  files: StoredFile[],
): Promise<void> {
  if (files.length === 0) {
    return;
  }
  assertAttachmentCount((await listAttachments(context, owner.ownerId)).length + files.length);
  for (const file of files) {
    const { fileName, mime, sizeBytes } = file;
    const body = { id: context.adapters.system.generateId(), ...owner, fileName };
    // The server assigns the storage key and computes the hash.
    const newRecord = { ...body, mime, sizeBytes, storageKey: "", sha256: "", uploadedBy: context.member.id };
    await enqueueCreate(context, "attachments", { label: fileName, path: "/attachments", body, file, newRecord });
  }
}

export function removeAttachment(context: CommandContext, attachment: Attachment): Promise<void> {
  return enqueueUpdate(context, "attachments", attachment, {
    action: "archive",
    label: attachment.fileName,
    path: `/attachments/${attachment.id}`,
  });
}

/** Returns a local URI of the content: this device's own file, an earlier download, or else a new download. */
export async function getAttachmentUri(
  { database, adapters, api }: ServerContext,
  { id, fileName }: Attachment,
): Promise<string> {
  const item = await database
    .select({ file: outbox.file })
    .from(outbox)
    .where(and(eq(outbox.recordId, id), isNotNull(outbox.file)))
    .get();
  if (item?.file && adapters.files.getSize(item.file.relativeName) !== null) {
    return adapters.files.getUri(item.file.relativeName);
  }
  const cachePath = [id, sanitizeFileName(fileName)];
  return (
    adapters.downloads.findCachedUri(cachePath) ?? api.downloadFile({ path: `/attachments/${id}/content`, cachePath })
  );
}
