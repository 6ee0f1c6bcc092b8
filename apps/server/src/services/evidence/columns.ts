// The columns of the export's CSV lists, keyed by their header in `EVIDENCE_TEXT`.
import {
  COLLECTION_BY_OWNER_TYPE,
  findOffenseFamily,
  formatAuditSentence,
  getEffectiveStatus,
  type Activity,
  type ApprovalRequest,
  type Attachment,
  type NonConformity,
  type SupervisoryEvent,
} from "@ottempera/domain";

import type { ExportContext } from "./exportContext";
import { getEvidencePath } from "./format";
import { getRecordLabel } from "../../core/recordLabel";
import { getLinkedRecord } from "../../core/recordQueries";
import { formatKinds } from "../supervisory/summary";

export type ColumnName = keyof ExportContext["text"]["columns"];
export type Columns<Item> = Partial<
  Record<ColumnName, (item: Item, context: ExportContext) => string | number | null | undefined>
>;

export const ACTIVITY_COLUMNS = {
  dueDate: (activity) => activity.dueDate,
  activity: (activity) => activity.title,
  status: (activity, { labels, text, today }) =>
    activity.status === "done"
      ? text[activity.isLate ? "doneLate" : "doneOnTime"]
      : labels.status[getEffectiveStatus(activity, today)],
  process: ({ processId }, context) => context.getReferenceName("processes", processId),
  site: ({ siteId }, context) => siteId && context.getReferenceName("sites", siteId),
  asset: ({ assetId }, context) => assetId && getLinkedRecord(context, "assets", assetId).code,
  subject: (activity) => activity.subjectName,
  assignee: (activity, context) => context.getMemberName(activity.assigneeId),
  completedBy: (activity, context) => context.getMemberName(activity.completedBy),
  completedAt: (activity, context) => context.formatTime(activity.completedAt),
  receivedAt: (activity, context) => context.formatTime(activity.receivedAt),
  originalDueDate: (activity) => activity.originalDueDate,
  dueDateReason: (activity) => activity.dueDateChangeReason,
  cancellationReason: (activity) => activity.cancellationReason,
  recordId: (activity) => activity.id,
} satisfies Columns<Activity>;

export const APPROVAL_COLUMNS = {
  requestedAt: (request, context) => context.formatTime(request.createdAt),
  process: ({ processId }, context) => context.getReferenceName("processes", processId),
  step: (request) => request.stepTitle,
  status: (request, { labels }) => labels.status[request.status],
  amount: ({ amountCents }) => amountCents && amountCents / 100,
  counterparty: (request) => request.counterparty,
  requester: (request, context) => context.getMemberName(request.requesterId),
  approver: (request, context) => context.getMemberName(request.approverId),
  decidedBy: (request, context) => context.getMemberName(request.decidedBy),
  decidedAt: (request, context) => context.formatTime(request.decidedAt),
  comment: (request) => request.comment,
  recordId: (request) => request.id,
} satisfies Columns<ApprovalRequest>;

export const NON_CONFORMITY_COLUMNS = {
  reference: (nonConformity) => nonConformity.reference,
  description: (nonConformity) => nonConformity.description,
  status: ({ status }, { labels }) => labels.status[status],
  severity: ({ severity }, { labels }) => labels.severity[severity],
  process: ({ processId }, context) => processId && context.getReferenceName("processes", processId),
  article: ({ processId }, context) =>
    processId &&
    getLinkedRecord(context, "processes", processId)
      .offenseKeys.map((key) => findOffenseFamily(key)?.article)
      .join(", "),
  site: ({ siteId }, context) => siteId && context.getReferenceName("sites", siteId),
  asset: ({ assetId }, context) => assetId && getLinkedRecord(context, "assets", assetId).code,
  openedBy: ({ openedBy }, context) => context.getMemberName(openedBy),
  openedAt: ({ openedAt }, context) => context.formatTime(openedAt),
  assignee: ({ assigneeId }, context) => context.getMemberName(assigneeId),
  dueDate: (nonConformity) => nonConformity.dueDate,
  correctiveAction: (nonConformity) => nonConformity.correctiveAction,
  correctiveActionBy: ({ correctiveActionBy }, context) => context.getMemberName(correctiveActionBy),
  closedBy: ({ closedBy }, context) => context.getMemberName(closedBy),
  closedAt: ({ closedAt }, context) => context.formatTime(closedAt),
  isSelfClosed: ({ isSelfClosed }, { text }) => (isSelfClosed ? text.yes : text.no),
  isModelViolation: ({ isModelViolation }, { text }) => (isModelViolation ? text.yes : text.no),
  disciplinaryOutcome: ({ disciplinaryOutcome }, { labels }) =>
    disciplinaryOutcome && labels.disciplinaryOutcome[disciplinaryOutcome],
  disciplinaryNote: (nonConformity) => nonConformity.disciplinaryNote,
  recordId: (nonConformity) => nonConformity.id,
} satisfies Columns<NonConformity>;

export const SUPERVISORY_COLUMNS = {
  sequence: (event) => event.sequence,
  time: (event, context) => context.formatTime(event.at),
  kind: (event, context) => formatKinds(event, context.language),
  description: (event, context) => formatAuditSentence(context, event),
  recordId: (event) => event.entityId,
} satisfies Columns<SupervisoryEvent>;

export const FILE_COLUMNS = {
  path: getEvidencePath,
  fileName: (attachment) => attachment.fileName,
  ownerType: ({ ownerType }, { labels }) =>
    labels.entityType[ownerType === "approval" ? "approval_request" : ownerType],
  owner({ ownerType, ownerId }, context) {
    const collection = COLLECTION_BY_OWNER_TYPE[ownerType];
    return getRecordLabel(context, collection, getLinkedRecord(context, collection, ownerId));
  },
  uploadedBy: (attachment, context) => context.getMemberName(attachment.uploadedBy),
  receivedAt: (attachment, context) => context.formatTime(attachment.createdAt),
  removedAt: (attachment, context) => context.formatTime(attachment.archivedAt),
  recordId: (attachment) => attachment.ownerId,
} satisfies Columns<Attachment>;
