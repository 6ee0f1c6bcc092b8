import { z } from "zod";

import {
  baseRecordSchema,
  calendarDateSchema,
  hasUniqueValues,
  idSchema,
  nameSchema,
  pageQuerySchema,
  requiredTextSchema,
  timestampInputSchema,
  timestampSchema,
  titleSchema,
  versionedRequestSchema,
} from "./common";
import { MAX_CHECKLIST_ITEMS, MAX_INTERVAL_MONTHS } from "./limits";

const activityStatusSchema = z.enum(["open", "in_progress", "done", "overdue", "cancelled"]);
export type ActivityStatus = z.infer<typeof activityStatusSchema>;

export const recurrenceSchema = z.enum(["none", "monthly", "quarterly", "yearly", "custom"]);
export type Recurrence = z.infer<typeof recurrenceSchema>;

export const recurrenceAnchorSchema = z.enum(["due_date", "completion_date", "document_expiry"]);
export type RecurrenceAnchor = z.infer<typeof recurrenceAnchorSchema>;

export const intervalMonthsSchema = z.int().min(1).max(MAX_INTERVAL_MONTHS);

export const checklistOutcomeSchema = z.enum(["passed", "failed", "not_applicable"]);
export type ChecklistOutcome = z.infer<typeof checklistOutcomeSchema>;

export const checklistItemSchema = z.object({
  id: idSchema,
  text: z.string().trim().min(1).max(500),
  mandatory: z.boolean().default(false),
  checked: z.boolean().default(false),
  /** Stored as null exactly when the item is unchecked. */
  outcome: checklistOutcomeSchema.nullable().default(null),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

const checklistSchema = z
  .array(checklistItemSchema)
  .max(MAX_CHECKLIST_ITEMS)
  .refine((items) => hasUniqueValues(items.map((item) => item.id)), { error: "item ids must be unique" });

const certificateSchema = z.object({
  /** The completion that obtained it and holds its documents; null when its date was entered at adoption. */
  completion: z.object({ activityId: idSchema, date: calendarDateSchema }).nullable(),
  expiryDate: calendarDateSchema,
});
export type Certificate = z.infer<typeof certificateSchema>;

const editableFieldsSchema = z.object({
  title: titleSchema,
  assigneeId: idSchema,
  dueDate: calendarDateSchema,
  recurrence: recurrenceSchema,
  /** Stored as null unless `recurrence` is `custom`. */
  intervalMonths: intervalMonthsSchema.nullable(),
  recurrenceAnchor: recurrenceAnchorSchema,
  /** With `document_expiry`, the next due date is the expiry date less this many months. */
  filingLeadMonths: intervalMonthsSchema.nullable(),
  requiresEvidence: z.boolean(),
  checklistItems: checklistSchema,
  siteId: idSchema.nullable(),
  assetId: idSchema.nullable(),
  /** The worker, contractor, permit or unit that the activity concerns. */
  subjectName: nameSchema.nullable(),
});

export const activitySchema = baseRecordSchema.extend({
  ...editableFieldsSchema.shape,
  processId: idSchema,
  status: activityStatusSchema,
  /** Set on an inspection round, which covers the assets of this category at `siteId`. */
  assetCategory: nameSchema.nullable(),
  /** Id of the first occurrence. */
  seriesId: idSchema,
  /** The date of this occurrence in its series. It differs from `dueDate` when the occurrence alone was moved. */
  seriesDate: calendarDateSchema,
  /** Day of the month that the series returns to after a shorter month. */
  anchorDay: z.int().min(1).max(31),
  /** The due date before its first change; null if it never changed. */
  originalDueDate: calendarDateSchema.nullable(),
  dueDateChangeReason: z.string().nullable(),
  /** Device time of completion, capped at `receivedAt`. */
  completedAt: timestampSchema.nullable(),
  completedBy: idSchema.nullable(),
  /** Server time at which the completion arrived. */
  receivedAt: timestampSchema.nullable(),
  /** Fixed at completion, so a later change of the organization's time zone does not alter the record. */
  isLate: z.boolean(),
  /** Expiry of the document obtained by completing this occurrence. */
  expiryDate: calendarDateSchema.nullable(),
  /** The certificate that this occurrence renews. It is copied here because its completion can be too old to be cached. */
  previousCertificate: certificateSchema.nullable(),
  cancellationReason: z.string().nullable(),
});
export type Activity = z.infer<typeof activitySchema>;

export const createActivitySchema = editableFieldsSchema
  .partial()
  .required({ title: true, assigneeId: true, dueDate: true })
  .extend({ id: idSchema, processId: idSchema, assetCategory: activitySchema.shape.assetCategory.optional() });
export type CreateActivityRequest = z.infer<typeof createActivitySchema>;

export const updateActivitySchema = versionedRequestSchema.extend({
  ...editableFieldsSchema.partial().shape,
  /** Required when `dueDate` changes. */
  reason: requiredTextSchema.optional(),
  /** True moves the later occurrences with the new `dueDate`. */
  moveSeries: z.boolean().optional(),
});
export type UpdateActivityRequest = z.infer<typeof updateActivitySchema>;

export const completeActivitySchema = versionedRequestSchema.extend({
  completedAt: timestampInputSchema.optional(),
  expiryDate: calendarDateSchema.optional(),
});
export type CompleteActivityRequest = z.infer<typeof completeActivitySchema>;

export const cancelActivitySchema = versionedRequestSchema.extend({
  reason: requiredTextSchema,
  endSeries: z.boolean().optional(),
});
export type CancelActivityRequest = z.infer<typeof cancelActivitySchema>;

export const listActivitiesSchema = pageQuerySchema.extend({
  processId: idSchema.optional(),
  assigneeId: idSchema.optional(),
  siteId: idSchema.optional(),
  status: activityStatusSchema.optional(),
  dueFrom: calendarDateSchema.optional(),
  dueTo: calendarDateSchema.optional(),
});
export type ListActivitiesQuery = z.infer<typeof listActivitiesSchema>;
