// The cache leaves out finished activities that were due over 13 months ago. They come from the server.
import type { Activity, Page } from "@ottempera/domain";

import { fetchAttachments } from "../attachments";
import type { QueryContext, ServerContext } from "../context";
import { findRecord, listRecordsByIds } from "../records";
import { buildActivityDetail, type ActivityDetail } from "./detail";
import type { ActivitySummary } from "./list";

export const FINISHED_STATUSES = ["done", "cancelled"] as const;

export interface ActivityHistoryFilter {
  status: (typeof FINISHED_STATUSES)[number];
  /** The year of the due date. */
  year: number;
  assigneeId?: string;
  processId?: string;
  siteId?: string;
}

export function fetchActivity({ api }: ServerContext, activityId: string): Promise<Activity> {
  return api.sendRequest({ method: "GET", path: `/activities/${activityId}` });
}

export async function findCachedActivityDetail(
  context: QueryContext,
  activityId: string,
): Promise<ActivityDetail | null> {
  const activity = await findRecord(context, "activities", activityId);
  return activity && buildActivityDetail(context, activity);
}

export async function fetchActivityDetail(context: ServerContext, activityId: string): Promise<ActivityDetail> {
  const [activity, attachments] = await Promise.all([
    fetchActivity(context, activityId),
    fetchAttachments(context, { ownerType: "activity", ownerId: activityId }),
  ]);
  return { ...(await buildActivityDetail(context, activity)), attachments };
}

/** Returns a page of the year's activities, by due date. */
export async function fetchActivityHistory(
  context: ServerContext,
  { year, ...filter }: ActivityHistoryFilter,
  cursor?: string,
): Promise<Page<ActivitySummary>> {
  const query = { ...filter, dueFrom: `${year}-01-01`, dueTo: `${year}-12-31`, cursor };
  const { items, nextCursor } = await context.api.sendRequest<Page<Activity>>({
    method: "GET",
    path: "/activities",
    query,
  });
  const assigneeIds = items.map(({ assigneeId }) => assigneeId);
  const siteIds = items.flatMap(({ siteId }) => siteId ?? []);
  const assignees = await listRecordsByIds(context, "members", assigneeIds);
  const sites = await listRecordsByIds(context, "sites", siteIds);
  return {
    nextCursor,
    items: items.map((activity) => ({
      activity,
      assignee: assignees.find(({ id }) => id === activity.assigneeId) ?? null,
      site: sites.find(({ id }) => id === activity.siteId) ?? null,
      needsReassignment: false,
    })),
  };
}
