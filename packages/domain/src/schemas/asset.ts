import { z } from "zod";

import { baseRecordSchema, idSchema, nameSchema, timestampSchema, versionedRequestSchema } from "./common";

export const conditionSchema = z.enum(["good", "fair", "poor", "out_of_service"]);
export type Condition = z.infer<typeof conditionSchema>;

const editableFieldsSchema = z.object({
  siteId: idSchema,
  code: nameSchema,
  /** A catalog category key, or the user's own text. */
  category: nameSchema,
  condition: conditionSchema,
  name: nameSchema.nullable(),
  position: nameSchema.nullable(),
  serialNumber: nameSchema.nullable(),
});

export const assetSchema = baseRecordSchema.extend({
  ...editableFieldsSchema.shape,
  /** `code` in the form that uniqueness and scanning compare. */
  normalizedCode: z.string(),
  lastSurveyAt: timestampSchema.nullable(),
  /** The survey with the latest `takenAt`; every other survey of the asset is superseded. */
  lastSurveyId: idSchema.nullable(),
});
export type Asset = z.infer<typeof assetSchema>;

export const createAssetSchema = editableFieldsSchema
  .partial()
  .required({ siteId: true, code: true, category: true })
  .extend({ id: idSchema });
export type CreateAssetRequest = z.infer<typeof createAssetSchema>;

export const updateAssetSchema = versionedRequestSchema.extend(editableFieldsSchema.partial().shape);
export type UpdateAssetRequest = z.infer<typeof updateAssetSchema>;
