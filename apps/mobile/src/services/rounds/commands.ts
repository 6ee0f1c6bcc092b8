import { buildPassedOutcomes, type Survey, type SurveyResult } from "@ottempera/domain";
import { max } from "date-fns";

import type { StoredFile } from "../../adapters/files";
import type { CommandContext } from "../context";
import { getRecord } from "../records";
import { listCachedRoundEntries } from "./entries";
import { createSurvey, type SurveyFields } from "../surveys/commands";

/** Without `checklistOutcomes`, a passed result passes every checklist item. */
export async function recordRoundResult(
  context: CommandContext,
  fields: SurveyFields & { activityId: string; result: SurveyResult },
  photos: StoredFile[] = [],
): Promise<Survey> {
  const round = await getRecord(context, "activities", fields.activityId);
  const entries = await listCachedRoundEntries(context, round);
  // A device clock that is behind must not start the round before its assets were registered, which would exclude them.
  const takenAt = max([context.now, ...entries.map(({ asset }) => asset.registeredAt)]).toISOString();
  const checklistOutcomes = fields.result === "passed" ? buildPassedOutcomes(round) : [];
  return createSurvey(context, { checklistOutcomes, ...fields, takenAt }, photos);
}
