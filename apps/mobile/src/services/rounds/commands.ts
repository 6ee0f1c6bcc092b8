import { buildPassedOutcomes, type Activity, type Survey, type SurveyResult, type Timestamp } from "@ottempera/domain";
import { max } from "date-fns";
import { and, eq, gt } from "drizzle-orm";

import type { StoredFile } from "../../adapters/files";
import { assets } from "../../database/schema";
import type { CommandContext } from "../context";
import { getRecord } from "../records";
import { listCachedRoundEntries } from "./entries";
import { createSurvey, type SurveyFields } from "../surveys/commands";

/** A device clock that is behind must not start the round before its assets were registered, which would exclude them. */
async function getResultTime(context: CommandContext, round: Activity): Promise<Timestamp> {
  const isRegisteredLater = and(
    eq(assets.siteId, round.siteId ?? ""),
    eq(assets.category, round.assetCategory ?? ""),
    gt(assets.registeredAt, context.now.toISOString()),
  );
  const isClockBehind = (await context.database.$count(assets, isRegisteredLater)) > 0;
  const entries = isClockBehind ? await listCachedRoundEntries(context, round) : [];
  return max([context.now, ...entries.map(({ asset }) => asset.registeredAt)]).toISOString();
}

/** Without `checklistOutcomes`, a passed result passes every checklist item. */
export async function recordRoundResult(
  context: CommandContext,
  fields: SurveyFields & { activityId: string; result: SurveyResult },
  photos: StoredFile[] = [],
): Promise<Survey> {
  const round = await getRecord(context, "activities", fields.activityId);
  const takenAt = await getResultTime(context, round);
  const checklistOutcomes = fields.result === "passed" ? buildPassedOutcomes(round) : [];
  return createSurvey(context, { checklistOutcomes, ...fields, takenAt }, photos);
}
