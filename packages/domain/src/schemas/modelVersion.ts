import { z } from "zod";

import {
  baseRecordSchema,
  calendarDateSchema,
  idSchema,
  textSchema,
  titleSchema,
  versionedRequestSchema,
} from "./common";

const editableFieldsSchema = z.object({
  title: titleSchema,
  /** Date of the board resolution, from which the version is in force. */
  resolutionDate: calendarDateSchema,
  notes: textSchema,
});

/** A version of the organization, management and control model, Decree 231/2001 art. 6(1)(a). */
export const modelVersionSchema = baseRecordSchema.extend(editableFieldsSchema.shape);
export type ModelVersion = z.infer<typeof modelVersionSchema>;

export const createModelVersionSchema = editableFieldsSchema.extend({ id: idSchema, notes: textSchema.default("") });
export type CreateModelVersionRequest = z.infer<typeof createModelVersionSchema>;

export const updateModelVersionSchema = versionedRequestSchema.extend(editableFieldsSchema.partial().shape);
export type UpdateModelVersionRequest = z.infer<typeof updateModelVersionSchema>;

export const versionInForceQuerySchema = z.object({ date: calendarDateSchema });

export const modelAcknowledgementSchema = baseRecordSchema.extend({ modelVersionId: idSchema, memberId: idSchema });
export type ModelAcknowledgement = z.infer<typeof modelAcknowledgementSchema>;

/** Strict, so a request that names another member is refused, not recorded for the caller. */
export const createModelAcknowledgementSchema = z.strictObject({ id: idSchema, modelVersionId: idSchema });
export type CreateModelAcknowledgementRequest = z.infer<typeof createModelAcknowledgementSchema>;
