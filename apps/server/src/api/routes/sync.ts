import { getCalendarDate, idempotencyKeyListSchema, syncQuerySchema, syncResponseSchema } from "@ottempera/domain";
import type { z } from "zod";

import type { ReadContext } from "../../core/context";
import { createReadCache, type DataVersion } from "../../core/readCache";
import { runInSnapshot } from "../../core/transaction";
import { listUnusedKeys } from "../../services/idempotency";
import { getSyncPage, type SyncPage } from "../../services/sync/feed";
import type { ApiInstance } from "../types";

// A usual page takes a few milliseconds. Pages that wait for the thread pool instead hold their buffers until a full
// garbage collection, which costs 60 MB when many devices sync at once.
const MAX_INLINE_COMPRESSION_BYTES = 4 * 1024 * 1024;

export function registerSyncRoutes(app: ApiInstance): void {
  const getEmptyPages = createReadCache<SyncPage>();

  /** Most polls find nothing new. That page returns its own cursor, and holds until the data or the date changes. */
  function readPage(context: ReadContext, dataVersion: DataVersion, cursor: string | undefined): SyncPage {
    const emptyPageByKey = getEmptyPages(dataVersion);
    const key = `${context.member.id} ${getCalendarDate(context.now, context.organization.timeZone)}`;
    const emptyPage = emptyPageByKey.get(key);
    if (emptyPage && emptyPage.cursor === cursor) {
      return emptyPage;
    }
    const page = runInSnapshot(context.database, () => getSyncPage(context, cursor));
    if (page.cursor === cursor) {
      emptyPageByKey.set(key, page);
    }
    return page;
  }

  // The handler returns the response already serialized, so its types do not come from the schemas.
  app.get<{ Querystring: z.infer<typeof syncQuerySchema>; Reply: string }>(
    "/sync",
    {
      config: { permission: "records.read" },
      compress: {
        encodings: ["gzip"],
        threshold: 4096,
        syncThreshold: MAX_INLINE_COMPRESSION_BYTES,
        zlibOptions: { level: 1 },
      },
      schema: {
        summary: "Get the changes after a cursor",
        querystring: syncQuerySchema,
        response: { 200: syncResponseSchema },
      },
    },
    ({ readContext, dataVersion, query }, reply) => {
      reply.type("application/json; charset=utf-8");
      return readPage(readContext, dataVersion, query.cursor).json;
    },
  );

  app.post(
    "/sync/missing-writes",
    {
      config: { permission: "records.read" },
      schema: {
        summary: "List those of the caller's idempotency keys that have no stored write",
        body: idempotencyKeyListSchema,
        response: { 200: idempotencyKeyListSchema },
      },
    },
    (request) => ({ idempotencyKeys: listUnusedKeys(request.readContext, request.body.idempotencyKeys) }),
  );
}
