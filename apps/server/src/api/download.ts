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
  // The plain `filename` parameter is limited to ASCII; `filename*` carries the exact name.
  const asciiFileName = fileName.replace(/[^\w .()-]/g, "_");
  return reply
    .header("Content-Disposition", contentDisposition(fileName, { fallback: asciiFileName }))
    .type(contentType)
    .send(content);
}
