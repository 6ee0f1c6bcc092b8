import { z } from "zod";

import {
  baseRecordSchema,
  centsSchema,
  emailSchema,
  idSchema,
  languageSchema,
  nameSchema,
  roleSchema,
  versionedRequestSchema,
} from "./common";

const editableFieldsSchema = z.object({
  displayName: nameSchema,
  role: roleSchema,
  unitId: idSchema,
  active: z.boolean(),
  /** Largest amount that the member can approve as the final approver; 0 is no spending power. */
  approvalLimitCents: centsSchema,
});

export const memberSchema = baseRecordSchema.extend({
  ...editableFieldsSchema.shape,
  userId: z.string(),
  email: z.string(),
  /** False until the invitation is accepted. */
  hasPassword: z.boolean(),
  language: languageSchema,
  isDigestEnabled: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export const createMemberSchema = z.object({
  id: idSchema,
  email: emailSchema,
  displayName: nameSchema,
  role: roleSchema,
  unitId: idSchema,
});
export type CreateMemberRequest = z.infer<typeof createMemberSchema>;

export const updateMemberSchema = versionedRequestSchema.extend(editableFieldsSchema.partial().shape);
export type UpdateMemberRequest = z.infer<typeof updateMemberSchema>;
