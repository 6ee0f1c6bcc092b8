import {
  ApiError,
  assertCanResolve,
  buildNewNonConformity,
  resolveLinkId,
  type CreateNonConformityRequest,
  type NewRecord,
  type NonConformity,
  type Survey,
} from "@ottempera/domain";

import type { WriteContext } from "../../core/context";
import { generateReference } from "../../core/counters";
import { getLinkedRecord, getRecord, listRecords } from "../../core/recordQueries";
import { insertRecord } from "../../core/recordWrites";
import { openModelReview } from "../model/review";

export function insertNonConformity(context: WriteContext, newRecord: NewRecord<NonConformity>): NonConformity {
  return insertRecord(context, "nonConformities", { ...newRecord, reference: generateReference(context, "NC") });
}

function getUnreportedSurvey(context: WriteContext, surveyId: string): Survey {
  const survey = getRecord(context, "surveys", surveyId);
  if (listRecords(context, "nonConformities", { assetId: survey.assetId, surveyId }).length > 0) {
    throw new ApiError("duplicate_survey_non_conformity", `surveyId=${surveyId} already has a non-conformity`);
  }
  return survey;
}

/** Archived records are accepted: a finding that was made offline must not be lost to a later archiving. */
function assertLinksVisible(context: WriteContext, request: CreateNonConformityRequest): void {
  const links = [
    ["activities", request.activityId],
    ["processes", request.processId],
    ["sites", request.siteId],
    ["assets", request.assetId],
  ] as const;
  for (const [collection, id] of links) {
    if (id) {
      getRecord(context, collection, id);
    }
  }
}

export function createNonConformity(context: WriteContext, request: CreateNonConformityRequest): NonConformity {
  assertLinksVisible(context, request);
  const survey = request.surveyId ? getUnreportedSurvey(context, request.surveyId) : null;
  const activityId = resolveLinkId("activityId", survey?.activityId, request.activityId);
  // A survey's round can be outside the caller's scope, so the system reads it. One of a disabled module is refused.
  const activity = activityId === null ? null : getRecord({ ...context, member: null }, "activities", activityId);
  const assetId = resolveLinkId("assetId", survey?.assetId ?? activity?.assetId, request.assetId);
  const asset = assetId === null ? null : getLinkedRecord(context, "assets", assetId);
  const newRecord = buildNewNonConformity(context, request, { activity, asset });
  if (newRecord.assigneeId !== null) {
    assertCanResolve(getRecord(context, "members", newRecord.assigneeId));
  }
  const nonConformity = insertNonConformity(context, newRecord);
  if (nonConformity.isModelViolation) {
    openModelReview(context);
  }
  return nonConformity;
}
