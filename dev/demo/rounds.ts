import { randomUUID } from "node:crypto";

import { buildPassedOutcomes, listRoundEntries, type Activity } from "@ottempera/domain";

import type { WriteContext } from "../../apps/server/src/core/context";
import { listRecords } from "../../apps/server/src/core/recordQueries";
import { createSurvey } from "../../apps/server/src/services/surveys/creation";

/** Passes the assets of `round` that have no result yet: all of them, or the first `maxCount` by code. */
export function recordRoundResults(context: WriteContext, round: Activity, maxCount: number = Infinity): void {
  const assets = listRecords(context, "assets").sort((first, second) => first.code.localeCompare(second.code));
  const entries = listRoundEntries(round, assets, listRecords(context, "surveys", { activityId: round.id }));
  for (const { asset } of entries.filter(({ survey }) => survey === null).slice(0, maxCount)) {
    createSurvey(context, {
      id: randomUUID(),
      assetId: asset.id,
      activityId: round.id,
      result: "passed",
      checklistOutcomes: buildPassedOutcomes(round),
    });
  }
}
