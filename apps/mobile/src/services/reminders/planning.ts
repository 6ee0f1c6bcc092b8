import { addCalendarDays, type CalendarDate } from "@ottempera/domain";
import { fromZonedTime } from "date-fns-tz";
import { and, count, eq, gte, min, sql } from "drizzle-orm";
import type { TFunction } from "i18next";

import type { LocalNotification } from "../../adapters/notifications";
import { activities } from "../../database/schema";
import type { Preferences } from "../../stores/preferences";
import type { QueryContext } from "../context";

/** iOS keeps 64 pending notifications and drops the rest. */
export const MAX_REMINDER_COUNT = 60;
const ADVANCE_DAY_COUNT = 3;
/** In the organization's time zone. */
const REMINDER_TIME = "08:00:00";

interface DueGroup {
  dueDate: CalendarDate;
  activityCount: number;
  /** The id and title of one of the group's activities. */
  activityId: string;
  title: string;
}

/** The activities that one day's notification announces. */
type ReminderDay = Partial<Record<"dueToday" | "dueSoon", DueGroup>>;

async function listDueGroups({ database, member, today }: QueryContext): Promise<DueGroup[]> {
  const groups = await database
    .select({
      dueDate: activities.dueDate,
      activityCount: count(),
      activityId: min(activities.id),
      // SQLite takes a bare column from the row that min() selects.
      title: sql`${activities.record} ->> 'title'`,
    })
    .from(activities)
    .where(and(eq(activities.assigneeId, member.id), eq(activities.isFinished, false), gte(activities.dueDate, today)))
    .groupBy(activities.dueDate)
    .orderBy(activities.dueDate)
    // The reminders of the first due dates can already be in the past.
    .limit(MAX_REMINDER_COUNT + ADVANCE_DAY_COUNT + 1);
  return groups as DueGroup[];
}

function groupByReminderDate(groups: DueGroup[], preferences: Preferences): Map<CalendarDate, ReminderDay> {
  const dayByDate = new Map<CalendarDate, ReminderDay>();
  for (const group of groups) {
    if (preferences.remindsOnDueDate) {
      dayByDate.set(group.dueDate, { dueToday: group });
    }
    if (preferences.remindsBeforeDueDate) {
      const date = addCalendarDays(group.dueDate, -ADVANCE_DAY_COUNT);
      dayByDate.set(date, { ...dayByDate.get(date), dueSoon: group });
    }
  }
  return dayByDate;
}

function buildNotification(
  { member, organization }: QueryContext,
  t: TFunction,
  date: CalendarDate,
  day: ReminderDay,
): LocalNotification {
  const body = (["dueToday", "dueSoon"] as const)
    .flatMap((kind) => {
      const group = day[kind];
      return group ? [t(`settings.reminders.${kind}`, { count: group.activityCount, title: group.title })] : [];
    })
    .join("\n");
  const [firstGroup, secondGroup] = Object.values(day);
  const data = {
    memberId: member.id,
    ...(firstGroup?.activityCount === 1 && !secondGroup && { activityId: firstGroup.activityId }),
  };
  const fireAt = fromZonedTime(`${date}T${REMINDER_TIME}`, organization.timeZone);
  const content = { title: organization.name, body, fireAt, data };
  // The identifier contains the content, so a reminder that changes in any way is replaced.
  return { ...content, identifier: `${member.id}${JSON.stringify(content)}` };
}

/** Returns one notification for each future day on which the member has a reminder. */
export async function planReminders(
  context: QueryContext,
  preferences: Preferences,
  t: TFunction,
): Promise<LocalNotification[]> {
  return [...groupByReminderDate(await listDueGroups(context), preferences)]
    .map(([date, day]) => buildNotification(context, t, date, day))
    .filter(({ fireAt }) => fireAt > context.now);
}
