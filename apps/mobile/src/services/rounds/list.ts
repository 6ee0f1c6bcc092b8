import { countRemainingAssets, type Activity, type Member, type RoundEntry, type Site } from "@ottempera/domain";
import { and, eq, isNotNull } from "drizzle-orm";

import { activities, members, processes, sites, surveys } from "../../database/schema";
import { countAssets } from "../assets/list";
import type { PageRange, QueryContext } from "../context";
import { listCachedRoundEntries } from "./entries";
import { matchOptional } from "../../database/cache";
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

/** Most open rounds have not started, and those need a count of their assets and not the records. */
async function getRoundProgress(context: QueryContext, round: Activity): Promise<RoundProgress> {
  const { siteId, assetCategory: category } = round;
  if (siteId && category && (await context.database.$count(surveys, eq(surveys.activityId, round.id))) === 0) {
    return { recordedCount: 0, assetCount: await countAssets(context, { siteId, category }) };
  }
  return calculateProgress(await listCachedRoundEntries(context, round));
}

/** Lists a module's unfinished rounds, most urgent first. */
export async function listOpenRounds(
  context: QueryContext,
  moduleKey: string,
  { search, siteId }: RoundFilter,
  { offset, limit }: PageRange,
): Promise<RoundSummary[]> {
  const rows = await context.database
    .select({ round: activities.record, site: sites.record, assignee: members.record })
    .from(activities)
    .innerJoin(processes, eq(processes.id, activities.processId))
    .leftJoin(sites, eq(sites.id, activities.siteId))
    .leftJoin(members, eq(members.id, activities.assigneeId))
    .where(
      and(
        eq(processes.moduleKey, moduleKey),
        eq(activities.isFinished, false),
        isNotNull(activities.assetCategory),
        matchSearch(activities, search),
        matchOptional(activities.siteId, siteId),
      ),
    )
    .orderBy(activities.dueDate, activities.id)
    .limit(limit)
    .offset(offset);
  return Promise.all(rows.map(async (row) => ({ ...row, progress: await getRoundProgress(context, row.round) })));
}
