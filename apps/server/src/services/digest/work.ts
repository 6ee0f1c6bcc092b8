import {
  addCalendarDays,
  getCalendarDate,
  getNoticeDays,
  LONG_NOTICE_DAYS,
  UNFINISHED_ACTIVITY_STATUSES,
  type Activity,
} from "@ottempera/domain";
import { and, eq, lte, sql } from "drizzle-orm";

import type { OrganizationContext } from "../../core/context";
import { cacheStatement } from "../../core/database";
import { iterateRows } from "../../core/paging";
import { limitPlaceholder } from "../../core/placeholders";
import { getEnabledModuleCondition } from "../../core/scope";
import { activities, members, processes, sites } from "../../models";

export const MAX_SECTION_ITEMS = 20;
const SHORT_NOTICE_DAYS = 7;

export interface DigestActivity extends Pick<
  Activity,
  "id" | "title" | "dueDate" | "subjectName" | "assigneeId" | "recurrence" | "intervalMonths"
> {
  /** Negative when the activity is overdue. */
  daysUntilDue: number;
  ownerId: string;
  assigneeName: string;
  siteName: string | null;
}

/** The first `MAX_SECTION_ITEMS` of `totalCount` items. */
export interface DigestSection<Item> {
  items: Item[];
  totalCount: number;
}

/** `ownedOverdue` is the overdue work of other members in the member's processes. An empty section is absent. */
export type DigestWork = Partial<Record<"overdue" | "upcoming" | "ownedOverdue", DigestSection<DigestActivity>>>;

const getPageStatement = cacheStatement((database) =>
  database
    .select({
      id: activities.id,
      title: activities.title,
      dueDate: activities.dueDate,
      subjectName: activities.subjectName,
      assigneeId: activities.assigneeId,
      recurrence: activities.recurrence,
      intervalMonths: activities.intervalMonths,
      daysUntilDue: sql<number>`julianday(${activities.dueDate}) - julianday(${sql.placeholder("today")})`,
      ownerId: processes.ownerId,
      assigneeName: members.displayName,
      siteName: sites.name,
    })
    .from(activities)
    .innerJoin(processes, eq(processes.id, activities.processId))
    .innerJoin(members, eq(members.id, activities.assigneeId))
    .leftJoin(sites, eq(sites.id, activities.siteId))
    .where(
      and(
        eq(activities.orgId, sql.placeholder("orgId")),
        // Without `unlikely` the planner takes the due date index, and one page can scan every activity.
        sql`unlikely(${activities.status} = ${sql.placeholder("status")})`,
        sql`(${activities.dueDate}, ${activities.id}) > (${sql.placeholder("afterDueDate")}, ${sql.placeholder("afterId")})`,
        lte(activities.dueDate, sql.placeholder("lastDueDate")),
        getEnabledModuleCondition("processes"),
      ),
    )
    .orderBy(activities.dueDate, activities.id)
    .limit(limitPlaceholder)
    .prepare(),
);

/** Reads one status at a time, which follows the status index and skips the finished activities. */
async function* iterateDueActivities({
  database,
  organization,
  now,
}: OrganizationContext): AsyncGenerator<DigestActivity> {
  const today = getCalendarDate(now, organization.timeZone);
  const parameters = { orgId: organization.id, today, lastDueDate: addCalendarDays(today, LONG_NOTICE_DAYS) };
  for (const status of UNFINISHED_ACTIVITY_STATUSES) {
    yield* iterateRows<DigestActivity>((lastRow, limit) =>
      getPageStatement(database).all({
        ...parameters,
        status,
        limit,
        afterDueDate: lastRow?.dueDate ?? "",
        afterId: lastRow?.id ?? "",
      }),
    );
  }
}

/** Keeps the section's items in order of due date. */
function addToSection(section: DigestSection<DigestActivity>, activity: DigestActivity): void {
  const index = section.items.findLastIndex(({ dueDate }) => dueDate <= activity.dueDate) + 1;
  section.items.splice(index, 0, activity);
  section.items.splice(MAX_SECTION_ITEMS);
  section.totalCount += 1;
}

/** Returns the overdue and upcoming work by member id, from one pass that lets requests run between its pages. */
export async function collectDigestWork(context: OrganizationContext): Promise<Map<string, DigestWork>> {
  const workByMemberId = new Map<string, DigestWork>();

  function getSection(memberId: string, sectionName: keyof DigestWork): DigestSection<DigestActivity> {
    const work = workByMemberId.get(memberId) ?? {};
    workByMemberId.set(memberId, work);
    work[sectionName] ??= { items: [], totalCount: 0 };
    return work[sectionName];
  }

  for await (const activity of iterateDueActivities(context)) {
    const isOverdue = activity.daysUntilDue < 0;
    if (activity.daysUntilDue <= getNoticeDays(activity, SHORT_NOTICE_DAYS)) {
      addToSection(getSection(activity.assigneeId, isOverdue ? "overdue" : "upcoming"), activity);
    }
    if (isOverdue && activity.ownerId !== activity.assigneeId) {
      addToSection(getSection(activity.ownerId, "ownedOverdue"), activity);
    }
  }
  return workByMemberId;
}
