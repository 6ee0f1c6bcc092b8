import { addCalendarDays, ApiError, getStartOfDay, type InspectionRegisterQuery } from "@ottempera/domain";
import { sql } from "drizzle-orm";

import type { ReadContext } from "../../core/context";
import { getEnabledModuleCondition } from "../../core/scope";
import { activities, assets, surveys } from "../../models";

const MAX_ENTRY_COUNT = 10_000;

export interface RegisterEntry {
  collection: "surveys" | "activities";
  id: string;
}

/**
 * Returns the site's surveys and completed activities in the period, oldest first. A round's result belongs to the
 * round's site, even if its asset has moved since.
 */
export function listRegisterEntries(
  { database, organization }: ReadContext,
  siteId: string,
  { from, to }: InspectionRegisterQuery,
): RegisterEntry[] {
  const start = getStartOfDay(from, organization.timeZone);
  const end = getStartOfDay(addCalendarDays(to, 1), organization.timeZone);
  const isTakenInPeriod = sql`${surveys.takenAt} >= ${start} and ${surveys.takenAt} < ${end}`;
  // The limit is inside the sort, so an oversized period is refused without reading all of it.
  const entries = database.all<RegisterEntry>(sql`
    select collection, id from (
      select 'surveys' as collection, ${surveys.id} as id, ${surveys.takenAt} as time, ${surveys.sequence} as sequence
        from ${assets} join ${surveys} on ${surveys.assetId} = ${assets.id}
        where ${assets.siteId} = ${siteId} and likely(${surveys.activityId} is null) and ${isTakenInPeriod}
      union all
      select 'surveys', ${surveys.id}, ${surveys.takenAt}, ${surveys.sequence}
        from ${activities} join ${surveys} on ${surveys.activityId} = ${activities.id}
        where ${activities.siteId} = ${siteId} and ${isTakenInPeriod}
      union all
      select 'activities', ${activities.id}, ${activities.completedAt}, ${activities.sequence}
        from ${activities}
        where ${activities.siteId} = ${siteId} and ${getEnabledModuleCondition("activities")}
          and ${activities.completedAt} >= ${start} and ${activities.completedAt} < ${end}
      limit ${MAX_ENTRY_COUNT + 1}
    ) order by time, sequence`);
  if (entries.length > MAX_ENTRY_COUNT) {
    const message = `from=${from} to=${to} has more than ${MAX_ENTRY_COUNT} entries; select a shorter period`;
    throw new ApiError("report_too_many_entries", message, { maxCount: MAX_ENTRY_COUNT });
  }
  return entries;
}
