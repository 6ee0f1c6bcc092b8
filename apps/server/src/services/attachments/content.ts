import { createHash } from "node:crypto";

import { assertAttachmentSize, FILE_HEADER_BYTES, getAttachmentMime, type Attachment } from "@ottempera/domain";

import type { FileStorage } from "../../adapters/fileStorage";

export type StoredContent = Pick<Attachment, "storageKey" | "mime" | "sizeBytes" | "sha256">;

/** Streams `content` to storage and describes it. When this or the later write fails, the caller deletes the file. */
export async function storeContent(
  fileStorage: FileStorage,
  storageKey: string,
  content: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): Promise<StoredContent> {
  const hash = createHash("sha256");
  let headerBytes = Buffer.alloc(0);
  let sizeBytes = 0;

  async function* inspectChunks(): AsyncGenerator<Uint8Array> {
    for await (const chunk of content) {
      sizeBytes += chunk.length;
      assertAttachmentSize(sizeBytes);
      headerBytes = Buffer.concat([headerBytes, chunk], Math.min(sizeBytes, FILE_HEADER_BYTES));
      hash.update(chunk);
      yield chunk;
    }
  }

  await fileStorage.writeFile(storageKey, inspectChunks());
  return { storageKey, mime: getAttachmentMime(headerBytes), sizeBytes, sha256: hash.digest("hex") };
}
