import {
  assertNotArchived,
  buildNewSurvey,
  getSurveyedAssetChanges,
  type CreateSurveyRequest,
  type Survey,
} from "@ottempera/domain";
import { and, desc, eq, sql } from "drizzle-orm";

import { authorizeSurvey } from "./authorization";
import type { WriteContext } from "../../core/context";
import { cacheStatement } from "../../core/database";
import { getRecord } from "../../core/recordQueries";
import { insertRecord, updateRecord } from "../../core/recordWrites";
import { surveys } from "../../models";
import { openSurveyNonConformity } from "../nonConformities/automatic";

const getLatestObservationStatement = cacheStatement((database) =>
  database
    .select({ takenAt: surveys.takenAt })
    .from(surveys)
    .where(and(eq(surveys.assetId, sql.placeholder("assetId")), sql`${surveys.result} is not 'not_found'`))
    .orderBy(desc(surveys.takenAt))
    .prepare(),
);

/** A request with `takenAt` may come from a device that was offline, so it is stored even if its asset was archived meanwhile. */
export function createSurvey(context: WriteContext, request: CreateSurveyRequest): Survey {
  const asset = getRecord(context, "assets", request.assetId);
  const round = authorizeSurvey(context, request, asset);
  if (request.takenAt === undefined) {
    assertNotArchived(asset);
  }
  const activityId = round?.id ?? null;
  const latestObservation = getLatestObservationStatement(context.database).get({ assetId: asset.id });
  const survey = insertRecord(context, "surveys", buildNewSurvey(context, { ...request, activityId }, asset));
  const assetChanges = getSurveyedAssetChanges(asset, survey, latestObservation?.takenAt ?? null);
  updateRecord(context, "assets", asset, assetChanges, { raisesVersion: false });
  if (round?.status === "open") {
    updateRecord(context, "activities", round, { status: "in_progress" }, { raisesVersion: false });
  }
  openSurveyNonConformity(context, survey);
  return survey;
}
