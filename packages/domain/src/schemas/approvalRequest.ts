import { z } from "zod";

import {
  baseRecordSchema,
  centsSchema,
  idSchema,
  textSchema,
  timestampSchema,
  titleSchema,
  versionedRequestSchema,
} from "./common";

const approvalStatusSchema = z.enum(["pending", "approved", "rejected", "withdrawn"]);
export type ApprovalStatus = z.infer<typeof approvalStatusSchema>;

/** `stepTitle`, `amountCents` and `counterparty` are the values at submission; the process can change later. */
export const approvalRequestSchema = baseRecordSchema.extend({
  processId: idSchema,
  /** Shared by the requests of one pass through the approval chain. */
  submissionId: idSchema,
  stepId: idSchema,
  stepTitle: titleSchema,
  amountCents: centsSchema.nullable(),
  counterparty: z.string().nullable(),
  requesterId: idSchema,
  /** Null when nobody was eligible any more by the time the chain reached the step. */
  approverId: idSchema.nullable(),
  status: approvalStatusSchema,
  comment: z.string().nullable(),
  /** Time of the approval, rejection or withdrawal. */
  decidedAt: timestampSchema.nullable(),
  /** Differs from `approverId` when a delegate decided. Null for a withdrawal. */
  decidedBy: idSchema.nullable(),
});
export type ApprovalRequest = z.infer<typeof approvalRequestSchema>;

/** The body of an approval, a rejection or a withdrawal. */
export const approvalActionSchema = versionedRequestSchema.extend({ comment: textSchema.nullish() });
export type ApprovalAction = z.infer<typeof approvalActionSchema>;

export const approvalReassignmentSchema = approvalActionSchema.extend({
  /** When omitted, the step's routing chooses. */
  approverId: idSchema.optional(),
});
export type ApprovalReassignment = z.infer<typeof approvalReassignmentSchema>;
