import { z } from "zod";

import {
  baseRecordSchema,
  idSchema,
  nameSchema,
  timestampInputSchema,
  timestampSchema,
  versionedRequestSchema,
} from "./common";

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
  /** When the asset took its present site and category: the device's time, capped at the time of receipt. */
  registeredAt: timestampSchema,
  lastSurveyAt: timestampSchema.nullable(),
  /** The survey with the latest `takenAt`; every other survey of the asset is superseded. */
  lastSurveyId: idSchema.nullable(),
});
export type Asset = z.infer<typeof assetSchema>;

const requestFieldsSchema = editableFieldsSchema.extend({ registeredAt: timestampInputSchema }).partial();

export const createAssetSchema = requestFieldsSchema
  .required({ siteId: true, code: true, category: true })
  .extend({ id: idSchema });
export type CreateAssetRequest = z.infer<typeof createAssetSchema>;

export const updateAssetSchema = versionedRequestSchema.extend(requestFieldsSchema.shape);
export type UpdateAssetRequest = z.infer<typeof updateAssetSchema>;
