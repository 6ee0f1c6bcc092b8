import type { z } from "zod";

import { baseRecordSchema, calendarDateSchema, idSchema, textSchema, titleSchema } from "./common";

/** A version of the organization, management and control model, Decree 231/2001 art. 6(1)(a). */
export const modelVersionSchema = baseRecordSchema.extend({
  title: titleSchema,
  resolutionDate: calendarDateSchema,
  notes: textSchema,
});
export type ModelVersion = z.infer<typeof modelVersionSchema>;

export const modelAcknowledgementSchema = baseRecordSchema.extend({ modelVersionId: idSchema, memberId: idSchema });
export type ModelAcknowledgement = z.infer<typeof modelAcknowledgementSchema>;
