import { randomUUID } from "node:crypto";

import {
  attachmentOwnerSchema,
  attachmentSchema,
  createAttachmentSchema,
  createPageSchema,
  idParamsSchema,
  MAX_ATTACHMENT_BYTES,
  versionQuerySchema,
  type Attachment,
} from "@ottempera/domain";
import type { FastifyRequest } from "fastify";

import { getRecord } from "../../core/recordQueries";
import { storeContent } from "../../services/attachments/content";
import { archiveAttachment, createAttachment, listAttachments } from "../../services/attachments/records";
import { sendDownload } from "../download";
import { readUpload } from "../multipart";
import type { ApiInstance } from "../types";
import { runWrite } from "../write";

const response = { 200: attachmentSchema };

/** The file is durable before its record commits, so a crash can leave an orphaned file but never a missing one. */
async function uploadAttachment(request: FastifyRequest): Promise<Attachment> {
  const { fileStorage } = request.server.dependencies;
  const storageKey = randomUUID();
  let attachment: Attachment | undefined;
  try {
    const { fields, content } = await readUpload(request, {
      fieldsSchema: createAttachmentSchema,
      maxFileBytes: MAX_ATTACHMENT_BYTES,
      readContent: (stream) => storeContent(fileStorage, storageKey, stream),
    });
    attachment = await runWrite(request, (context) => createAttachment(context, fields, content));
    return attachment;
  } finally {
    // The upload was refused, or it was a retry whose first copy is already stored.
    if (attachment?.storageKey !== storageKey) {
      await fileStorage.deleteFile(storageKey);
    }
  }
}

export function registerAttachmentRoutes(app: ApiInstance): void {
  app.get(
    "/attachments",
    {
      config: { permission: "records.read" },
      schema: {
        summary: "List the attachments of a record",
        querystring: attachmentOwnerSchema,
        response: { 200: createPageSchema(attachmentSchema) },
      },
    },
    (request) => ({ items: listAttachments(request.readContext, request.query), nextCursor: null }),
  );

  app.post(
    "/attachments",
    {
      config: { permission: "attachments.write", multipartFields: createAttachmentSchema.partial({ fileName: true }) },
      schema: { summary: "Upload an attachment", response },
    },
    uploadAttachment,
  );

  app.get(
    "/attachments/:id/content",
    {
      config: { permission: "records.read" },
      schema: { summary: "Download an attachment", params: idParamsSchema },
    },
    async (request, reply) => {
      const { fileName, mime, sizeBytes, storageKey } = getRecord(
        request.readContext,
        "attachments",
        request.params.id,
      );
      const content = await app.dependencies.fileStorage.readFile(storageKey);
      return sendDownload(reply.header("Content-Length", sizeBytes), fileName, mime, content);
    },
  );

  app.delete(
    "/attachments/:id",
    {
      config: { permission: "attachments.write" },
      schema: { summary: "Archive an attachment", params: idParamsSchema, querystring: versionQuerySchema, response },
    },
    (request) => runWrite(request, (context) => archiveAttachment(context, request.params.id, request.query.version)),
  );
}
