import type { Readable } from "node:stream";

import contentDisposition from "content-disposition";
import type { FastifyReply } from "fastify";

/** Sends `content` as a download, never as a page. `fileName` can be a user's text. */
export function sendDownload(
  reply: FastifyReply,
  fileName: string,
  contentType: string,
  content: Readable | Buffer,
): FastifyReply {
  const safeFileName = fileName.toWellFormed().replace(/[/\\]/g, "_");
  // The plain `filename` parameter is limited to ASCII; `filename*` carries the exact name.
  const asciiFileName = safeFileName.replace(/[^\w .()-]/g, "_");
  return reply
    .header("Content-Disposition", contentDisposition(safeFileName, { fallback: asciiFileName }))
    .type(contentType)
    .send(content);
}
