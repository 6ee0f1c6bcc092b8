import { z } from "zod";

import { COLLECTION_NAMES, recordSchemas, type CollectionName } from "./collections";
import { idSchema } from "./common";

export const syncQuerySchema = z.object({ cursor: z.string().max(1000).optional() });

const recordListSchemas = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, z.array(recordSchemas[name])])) as {
  [Name in CollectionName]: z.ZodArray<(typeof recordSchemas)[Name]>;
};

export const syncResponseSchema = z.object({
  records: z.object(recordListSchemas),
  removedIds: z.record(z.enum(COLLECTION_NAMES), z.array(idSchema)),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** Set on the first page only of a feed that starts again from the beginning. */
  resetReason: z.enum(["database_restored", "scope_changed"]).nullable(),
  /** Fraction of the organization's history that `cursor` covers, from 0 to 1. */
  progress: z.number(),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

export const MAX_IDEMPOTENCY_KEYS_PER_LOOKUP = 1000;
export const idempotencyKeySchema = z.string().min(1).max(200);

export const idempotencyKeyListSchema = z.object({
  idempotencyKeys: z.array(idempotencyKeySchema).max(MAX_IDEMPOTENCY_KEYS_PER_LOOKUP),
});
export type IdempotencyKeyList = z.infer<typeof idempotencyKeyListSchema>;
