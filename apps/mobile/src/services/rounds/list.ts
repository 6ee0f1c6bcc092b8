import { countRemainingAssets, type Activity, type Member, type RoundEntry, type Site } from "@ottempera/domain";
import { and, eq, exists, isNotNull } from "drizzle-orm";

import { activities, members, processes, sites, surveys } from "../../database/schema";
import { selectAssetCount } from "../assets/list";
import type { PageRange, QueryContext } from "../context";
import { listCachedRoundEntries } from "./entries";
import { excludeIndexes, matchOptional } from "../../database/conditions";
import { matchSearch } from "../../database/search";

export interface RoundFilter {
  search?: string;
  siteId?: string;
}

export interface RoundProgress {
  recordedCount: number;
  assetCount: number;
}

export interface RoundSummary {
  round: Activity;
  site: Site | null;
  assignee: Member | null;
  progress: RoundProgress;
}

export function calculateProgress(entries: RoundEntry[]): RoundProgress {
  return { recordedCount: entries.length - countRemainingAssets(entries), assetCount: entries.length };
}

/** Lists a module's unfinished rounds, most urgent first. */
export async function listOpenRounds(
  context: QueryContext,
  moduleKey: string,
  { search, siteId }: RoundFilter,
  { offset, limit }: PageRange,
): Promise<RoundSummary[]> {
  const { database } = context;
  const rows = await database
    .select({
      round: activities.record,
      site: sites.record,
      assignee: members.record,
      assetCount: selectAssetCount(activities.siteId, activities.assetCategory),
      isStarted: exists(database.select().from(surveys).where(eq(surveys.activityId, activities.id))),
    })
    .from(activities)
    .innerJoin(processes, eq(processes.id, activities.processId))
    .leftJoin(sites, eq(sites.id, activities.siteId))
    .leftJoin(members, eq(members.id, activities.assigneeId))
    .where(
      and(
        eq(excludeIndexes(processes.moduleKey), moduleKey),
        eq(activities.isFinished, false),
        isNotNull(activities.assetCategory),
        matchSearch(activities, search),
        matchOptional(activities.siteId, siteId),
      ),
    )
    .orderBy(activities.dueDate, activities.rowId)
    .limit(limit)
    .offset(offset);
  // Most open rounds have not started, and those need a count of their assets and not the records.
  return Promise.all(
    rows.map(async ({ assetCount, isStarted, ...row }) => ({
      ...row,
      progress: isStarted
        ? calculateProgress(await listCachedRoundEntries(context, row.round))
        : { recordedCount: 0, assetCount },
    })),
  );
}
