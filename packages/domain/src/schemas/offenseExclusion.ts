import type { z } from "zod";

import { baseRecordSchema, keySchema, requiredTextSchema } from "./common";

/** Excludes an offense family from the risk map, Decree 231/2001 art. 6(2)(a). */
export const offenseExclusionSchema = baseRecordSchema.extend({ offenseKey: keySchema, reason: requiredTextSchema });
export type OffenseExclusion = z.infer<typeof offenseExclusionSchema>;

export const createOffenseExclusionSchema = offenseExclusionSchema.pick({ id: true, offenseKey: true, reason: true });
export type CreateOffenseExclusionRequest = z.infer<typeof createOffenseExclusionSchema>;
