import { filetypemime } from "magic-bytes.js";

import { ApiError, MAX_ATTACHMENT_BYTES, MAX_ATTACHMENTS_PER_RECORD } from "../schemas";

const ALLOWED_MIME_TYPES = ["image/jpeg", "image/png", "image/webp", "image/heif", "image/gif", "application/pdf"];

/** Number of leading bytes that `getAttachmentMime` needs. */
export const FILE_HEADER_BYTES = 100;

/** Returns the MIME type of the content that starts with `headerBytes`; the file name plays no part. */
export function getAttachmentMime(headerBytes: Uint8Array): string {
  const mime = filetypemime(headerBytes).find((candidate) => ALLOWED_MIME_TYPES.includes(candidate));
  if (mime === undefined) {
    throw new ApiError("attachment_type_unsupported", `file content is none of ${ALLOWED_MIME_TYPES.join(", ")}`);
  }
  return mime;
}

export function assertAttachmentSize(sizeBytes: number): void {
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    throw new ApiError("attachment_too_large", `file exceeds maxBytes=${MAX_ATTACHMENT_BYTES}`);
  }
}

/** `attachmentCount` includes the attachments being added. */
export function assertAttachmentCount(attachmentCount: number): void {
  if (attachmentCount > MAX_ATTACHMENTS_PER_RECORD) {
    throw new ApiError(
      "attachment_count_exceeded",
      `attachmentCount=${attachmentCount} exceeds ${MAX_ATTACHMENTS_PER_RECORD} per record`,
    );
  }
}
