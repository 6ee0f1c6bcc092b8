import { z } from "zod";

import { baseRecordSchema, idSchema, nameSchema, versionedRequestSchema } from "./common";

const editableFieldsSchema = z.object({ name: nameSchema, parentId: idSchema });

export const unitSchema = baseRecordSchema.extend({ name: nameSchema, parentId: idSchema.nullable() });
export type OrgUnit = z.infer<typeof unitSchema>;

export const createUnitSchema = editableFieldsSchema.extend({ id: idSchema });
export type CreateUnitRequest = z.infer<typeof createUnitSchema>;

/** What the API accepts: without a `parentId`, the unit is a child of the root unit. */
export const createUnitBodySchema = createUnitSchema.extend({ parentId: idSchema.nullish() });
export type CreateUnitBody = z.infer<typeof createUnitBodySchema>;

export const updateUnitSchema = versionedRequestSchema.extend(editableFieldsSchema.partial().shape);
export type UpdateUnitRequest = z.infer<typeof updateUnitSchema>;
