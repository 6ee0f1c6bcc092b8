import { idempotencyKeyListSchema, syncQuerySchema, syncResponseSchema } from "@ottempera/domain";

import { listUnusedKeys } from "../../services/idempotency";
import { getSyncPage } from "../../services/sync/feed";
import type { ApiInstance } from "../types";

export function registerSyncRoutes(app: ApiInstance): void {
  app.get(
    "/sync",
    {
      config: { permission: "records.read" },
      compress: { encodings: ["gzip"], threshold: 4096 },
      schema: {
        summary: "Get the changes after a cursor",
        querystring: syncQuerySchema,
        response: { 200: syncResponseSchema },
      },
    },
    (request) => getSyncPage(request.readContext, request.query.cursor),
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
