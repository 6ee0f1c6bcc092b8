import { buildNewSurvey, getSurveyedAssetChanges, type CreateSurveyRequest, type Survey } from "@ottempera/domain";
import { max } from "date-fns";

import type { StoredFile } from "../../adapters/files";
import type { LocalChange } from "../../database/schema";
import { enqueueCreate } from "../../sync/enqueue";
import { attachFiles } from "../attachments";
import type { CommandContext } from "../context";
import { findRecord, getRecord } from "../records";

export type SurveyFields = Omit<CreateSurveyRequest, "id">;

/** Queues the survey and its photos as one user action. */
export async function createSurvey(
  context: CommandContext,
  fields: SurveyFields,
  photos: StoredFile[] = [],
): Promise<Survey> {
  const asset = await getRecord(context, "assets", fields.assetId);
  const round = await findRecord(context, "activities", fields.activityId);
  // A device clock that is behind must not date this survey before the one that it follows.
  const takenAt = max([fields.takenAt ?? context.now, asset.lastSurveyAt ?? 0]).toISOString();
  const body = { ...fields, id: context.adapters.system.generateId(), takenAt };
  const newRecord = { ...buildNewSurvey(context, body, asset), takenAt };
  const assetChanges = getSurveyedAssetChanges(asset, newRecord, asset.lastSurveyAt);
  const sideEffects: LocalChange[] = [{ collection: "assets", baseRecord: asset, changedFields: assetChanges }];
  if (round?.status === "open") {
    sideEffects.push({ collection: "activities", baseRecord: round, changedFields: { status: "in_progress" } });
  }
  const request = { label: asset.code, path: "/surveys", body, newRecord, sideEffects };
  const survey = await enqueueCreate(context, "surveys", request);
  await attachFiles(context, { ownerType: "survey", ownerId: survey.id }, photos);
  return survey;
}
