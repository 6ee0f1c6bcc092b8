import { z } from "zod";

import {
  baseRecordSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  versionedRequestSchema,
} from "./common";

const editableFieldsSchema = z.object({
  unitId: idSchema,
  name: nameSchema,
  addressText: z.string().trim().max(500),
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
});

export const siteSchema = baseRecordSchema.extend(editableFieldsSchema.shape);
export type Site = z.infer<typeof siteSchema>;

export const createSiteSchema = editableFieldsSchema.partial().required({ name: true }).extend({ id: idSchema });
export type CreateSiteRequest = z.infer<typeof createSiteSchema>;

export const updateSiteSchema = versionedRequestSchema.extend(editableFieldsSchema.partial().shape);
export type UpdateSiteRequest = z.infer<typeof updateSiteSchema>;
