import { setTimeout } from "node:timers/promises";

import {
  idParamsSchema,
  importJobSchema,
  importRequestSchema,
  importResultSchema,
  MAX_IMPORT_BYTES,
  type ImportJob,
} from "@ottempera/domain";
import { z } from "zod";

import { readImportContent } from "../../services/imports/file/content";
import { createImportQueue, type QueuedImport } from "../../services/imports/queue";
import { readUpload } from "../multipart";
import type { ApiInstance } from "../types";

/** A response waits this long for the result, so a small file needs no polling and a client needs no timer. */
const LONG_POLL_DURATION_MS = 700;

async function waitForJob({ id, progress, result }: QueuedImport): Promise<ImportJob> {
  return {
    id,
    progress,
    result: await Promise.race([result, setTimeout(LONG_POLL_DURATION_MS, null, { ref: false })]),
  };
}

export function registerImportRoutes(app: ApiInstance): void {
  const queue = createImportQueue(app.dependencies);
  app.addHook("preClose", () => queue.stopImports());

  app.post(
    "/imports",
    {
      config: { permission: "imports.run", multipartFields: importRequestSchema },
      schema: {
        summary: "Preview or run the import of a CSV file",
        response: { 200: z.union([importResultSchema, importJobSchema]) },
      },
    },
    async (request) => {
      const { fields, content } = await readUpload(request, {
        fieldsSchema: importRequestSchema,
        maxFileBytes: MAX_IMPORT_BYTES,
        readContent: readImportContent,
      });
      const job = queue.enqueueImport({ member: request.readContext.member, request: fields, content });
      return fields.background ? waitForJob(job) : job.result;
    },
  );

  app.get(
    "/imports/:id",
    {
      // A people file can demote the member who imports it, and they still need its result.
      config: { permission: "records.read" },
      schema: {
        summary: "Get the progress or result of one's own background import",
        params: idParamsSchema,
        response: { 200: importJobSchema },
      },
    },
    (request) => waitForJob(queue.getImport(request.readContext.member, request.params.id)),
  );
}
