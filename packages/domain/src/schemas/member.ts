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
  /** Defaults to `email`. */
  displayName: nameSchema.optional(),
  role: roleSchema,
  /** Defaults to the root unit. */
  unitId: idSchema.optional(),
});
export type CreateMemberRequest = z.infer<typeof createMemberSchema>;

export const updateMemberSchema = versionedRequestSchema.extend(editableFieldsSchema.partial().shape);
export type UpdateMemberRequest = z.infer<typeof updateMemberSchema>;

export const updatePreferencesSchema = memberSchema.pick({ language: true, isDigestEnabled: true }).partial().strict();
export type UpdatePreferencesRequest = z.infer<typeof updatePreferencesSchema>;

/** Who takes over each kind of a member's work. A kind without a successor stays with the member. */
export const successorsSchema = z.object({
  assigneeId: idSchema.optional(),
  ownerId: idSchema.optional(),
  approverId: idSchema.optional(),
});
export type Successors = z.infer<typeof successorsSchema>;

export const reassignWorkSchema = versionedRequestSchema
  .extend(successorsSchema.shape)
  .refine(({ assigneeId, ownerId, approverId }) => assigneeId ?? ownerId ?? approverId, {
    error: "at least one of assigneeId, ownerId and approverId is required",
  });
export type ReassignWorkRequest = z.infer<typeof reassignWorkSchema>;
