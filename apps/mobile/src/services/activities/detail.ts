import {
  calculateNextSchedule,
  countRemainingAssets,
  isActivityFinished,
  listCompletionBlockers,
  type Activity,
  type ApiError,
  type Asset,
  type Attachment,
  type CalendarDate,
  type Member,
  type Process,
} from "@ottempera/domain";
import { and, eq } from "drizzle-orm";

import { activities } from "../../database/schema";
import { listAttachments } from "../attachments";
import type { QueryContext } from "../context";
import { findRecord, getRecord, listRecords } from "../records";
import { listSiteUnits, needsReassignment, type ActivitySummary } from "./list";
import { listCachedRoundEntries } from "../rounds/entries";

export interface ActivityDetail extends ActivitySummary {
  process: Process;
  asset: Asset | null;
  completer: Member | null;
  attachments: Attachment[];
  completionBlockers: ApiError[];
  /** The series' open occurrence. Its `id` is null until the server has created it. */
  nextOccurrence: { id: string | null; dueDate: CalendarDate } | null;
}

export async function listActivityBlockers(context: QueryContext, activity: Activity): Promise<ApiError[]> {
  return listCompletionBlockers({
    activity,
    process: await getRecord(context, "processes", activity.processId),
    attachmentCount: (await listAttachments(context, activity.id)).length,
    remainingAssetCount: countRemainingAssets(await listCachedRoundEntries(context, activity)),
  });
}

async function findNextOccurrence(
  context: QueryContext,
  activity: Activity,
): Promise<ActivityDetail["nextOccurrence"]> {
  const [openOccurrence] = await listRecords(
    context,
    "activities",
    and(eq(activities.seriesId, activity.seriesId), eq(activities.isFinished, false)),
  );
  if (openOccurrence) {
    return { id: openOccurrence.id, dueDate: openOccurrence.dueDate };
  }
  const isCompletionUnsent = activity.status === "done" && activity.receivedAt === null;
  const schedule = isCompletionUnsent ? calculateNextSchedule(activity, context.organization.timeZone) : null;
  return schedule && { id: null, dueDate: schedule.dueDate };
}

export async function buildActivityDetail(context: QueryContext, activity: Activity): Promise<ActivityDetail> {
  const summary = {
    activity,
    assignee: await findRecord(context, "members", activity.assigneeId),
    site: await findRecord(context, "sites", activity.siteId),
  };
  const isFinished = isActivityFinished(activity);
  return {
    ...summary,
    needsReassignment: needsReassignment(summary, await listSiteUnits(context, [summary])),
    process: await getRecord(context, "processes", activity.processId),
    asset: await findRecord(context, "assets", activity.assetId),
    completer: await findRecord(context, "members", activity.completedBy),
    attachments: await listAttachments(context, activity.id),
    completionBlockers: isFinished ? [] : await listActivityBlockers(context, activity),
    nextOccurrence: isFinished ? await findNextOccurrence(context, activity) : null,
  };
}
