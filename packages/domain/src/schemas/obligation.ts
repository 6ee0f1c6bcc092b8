import type { z } from "zod";

import { baseRecordSchema, keySchema, requiredTextSchema } from "./common";

/** Marks a catalog obligation as not applicable. */
export const obligationExclusionSchema = baseRecordSchema.extend({
  obligationKey: keySchema,
  reason: requiredTextSchema,
});
export type ObligationExclusion = z.infer<typeof obligationExclusionSchema>;
