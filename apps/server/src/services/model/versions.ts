import {
  ApiError,
  assertVersionUnacknowledged,
  findAcknowledgementError,
  findVersionInForce,
  getCalendarDate,
  type CalendarDate,
  type CreateModelAcknowledgementRequest,
  type CreateModelVersionRequest,
  type ModelAcknowledgement,
  type ModelVersion,
  type UpdateModelVersionRequest,
} from "@ottempera/domain";

import type { ReadContext, WriteContext } from "../../core/context";
import { getEditableRecord } from "../../core/editableRecord";
import { getUnarchivedRecord, listRecords } from "../../core/recordQueries";
import { archiveRecord, insertRecord, updateRecord } from "../../core/recordWrites";

export function getVersionInForce(context: ReadContext, date: CalendarDate): ModelVersion {
  const modelVersion = findVersionInForce(listRecords(context, "modelVersions"), date);
  if (!modelVersion) {
    throw new ApiError("not_found", `no model version was in force on date=${date}`);
  }
  return modelVersion;
}

export function createModelVersion(context: WriteContext, request: CreateModelVersionRequest): ModelVersion {
  return insertRecord(context, "modelVersions", request);
}

function getEditableVersion(context: WriteContext, modelVersionId: string, version: number): ModelVersion {
  const modelVersion = getEditableRecord(context, "modelVersions", modelVersionId, version);
  assertVersionUnacknowledged(modelVersion, listRecords(context, "modelAcknowledgements", { modelVersionId }));
  return modelVersion;
}

export function updateModelVersion(
  context: WriteContext,
  modelVersionId: string,
  { version, ...edit }: UpdateModelVersionRequest,
): ModelVersion {
  return updateRecord(context, "modelVersions", getEditableVersion(context, modelVersionId, version), edit);
}

export function archiveModelVersion(context: WriteContext, modelVersionId: string, version: number): ModelVersion {
  return archiveRecord(context, "modelVersions", getEditableVersion(context, modelVersionId, version));
}

export function acknowledgeModelVersion(
  context: WriteContext,
  { id, modelVersionId }: CreateModelAcknowledgementRequest,
): ModelAcknowledgement {
  const memberId = context.member.id;
  const state = {
    modelVersion: getUnarchivedRecord(context, "modelVersions", modelVersionId),
    attachments: listRecords(context, "attachments", { ownerType: "model_version", ownerId: modelVersionId }),
    acknowledgements: listRecords(context, "modelAcknowledgements", { modelVersionId, memberId }),
  };
  const error = findAcknowledgementError(state, memberId, getCalendarDate(context.now, context.organization.timeZone));
  if (error) {
    throw error;
  }
  return insertRecord(context, "modelAcknowledgements", { id, modelVersionId, memberId });
}
