import { z } from "zod";

import { baseRecordSchema, idSchema } from "./common";

const attachmentOwnerTypeSchema = z.enum([
  "activity",
  "survey",
  "approval",
  "process",
  "non_conformity",
  "model_version",
]);
export type AttachmentOwnerType = z.infer<typeof attachmentOwnerTypeSchema>;

export const attachmentSchema = baseRecordSchema.extend({
  ownerType: attachmentOwnerTypeSchema,
  ownerId: idSchema,
  fileName: z.string().trim().min(1).max(255),
  mime: z.string(),
  sizeBytes: z.int().nonnegative(),
  storageKey: z.string(),
  sha256: z.string(),
  uploadedBy: idSchema,
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const createAttachmentSchema = attachmentSchema.pick({
  id: true,
  ownerType: true,
  ownerId: true,
  fileName: true,
});
export type CreateAttachmentRequest = z.infer<typeof createAttachmentSchema>;

export const attachmentOwnerSchema = attachmentSchema.pick({ ownerType: true, ownerId: true });
export type AttachmentOwnerReference = z.infer<typeof attachmentOwnerSchema>;
