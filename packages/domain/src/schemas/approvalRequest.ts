import { z } from "zod";

import { baseRecordSchema, idSchema, timestampSchema, titleSchema } from "./common";

export const approvalStatusSchema = z.enum(["pending", "approved", "rejected", "withdrawn"]);
export type ApprovalStatus = z.infer<typeof approvalStatusSchema>;

export const approvalRequestSchema = baseRecordSchema.extend({
  processId: idSchema,
  /** Shared by the requests of one pass through the approval chain. */
  submissionId: idSchema,
  stepId: idSchema,
  /** The step's title at submission; the process's steps can change later. */
  stepTitle: titleSchema,
  requesterId: idSchema,
  approverId: idSchema,
  status: approvalStatusSchema,
  comment: z.string().nullable(),
  decidedAt: timestampSchema.nullable(),
  /** Differs from `approverId` when a delegate decided. */
  decidedBy: idSchema.nullable(),
});
export type ApprovalRequest = z.infer<typeof approvalRequestSchema>;
