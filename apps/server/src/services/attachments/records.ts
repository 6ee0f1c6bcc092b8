import {
  assertAttachmentCount,
  assertCurrentVersion,
  assertVersionUnacknowledged,
  COLLECTION_BY_OWNER_TYPE,
  findAttachError,
  findDetachError,
  type Attachment,
  type AttachmentOwnerReference,
  type CreateAttachmentRequest,
} from "@ottempera/domain";

import type { StoredContent } from "./content";
import type { ReadContext, WriteContext } from "../../core/context";
import { getRecord, getUnarchivedRecord, listRecords } from "../../core/recordQueries";
import { archiveRecord, insertRecord } from "../../core/recordWrites";

export function listAttachments(context: ReadContext, { ownerType, ownerId }: AttachmentOwnerReference): Attachment[] {
  const owner = getRecord(context, COLLECTION_BY_OWNER_TYPE[ownerType], ownerId);
  return listRecords(context, "attachments", { ownerType, ownerId: owner.id });
}

export function createAttachment(
  context: WriteContext,
  request: CreateAttachmentRequest,
  content: StoredContent,
): Attachment {
  const { ownerType, ownerId } = request;
  const owner = getRecord(context, COLLECTION_BY_OWNER_TYPE[ownerType], ownerId);
  const attachError = findAttachError(context.member, ownerType, owner);
  if (attachError) {
    throw attachError;
  }
  if (ownerType === "model_version") {
    assertVersionUnacknowledged(owner, listRecords(context, "modelAcknowledgements", { modelVersionId: ownerId }));
  }
  assertAttachmentCount(listRecords(context, "attachments", { ownerType, ownerId }).length + 1);
  return insertRecord(context, "attachments", { ...request, ...content, uploadedBy: context.member.id });
}

/** The file stays in storage, because the audit trail refers to its hash. */
export function archiveAttachment(context: WriteContext, attachmentId: string, version: number): Attachment {
  const attachment = getUnarchivedRecord(context, "attachments", attachmentId);
  const owner = getRecord(context, COLLECTION_BY_OWNER_TYPE[attachment.ownerType], attachment.ownerId);
  const detachError = findDetachError(context.member, attachment, owner);
  if (detachError) {
    throw detachError;
  }
  assertCurrentVersion(attachment, version);
  return archiveRecord(context, "attachments", attachment);
}
