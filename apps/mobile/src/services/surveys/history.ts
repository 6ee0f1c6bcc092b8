// The cache holds an asset's latest survey and the results of open rounds. Older surveys come from the server.
import type { Asset, Attachment, ListSurveysQuery, Member, Page, Survey, Activity } from "@ottempera/domain";

import { fetchAttachments, listAttachments } from "../attachments";
import type { QueryContext, ServerContext } from "../context";
import { findRecord, getRecord } from "../records";

/** Each photo of a page is downloaded for its thumbnail. */
const PHOTO_PAGE_SIZE = 6;

export interface SurveyDetail {
  survey: Survey;
  asset: Asset;
  surveyor: Member | null;
  round: Activity | null;
  photos: Attachment[];
}

export function fetchSurveys({ api }: ServerContext, query: ListSurveysQuery): Promise<Page<Survey>> {
  return api.sendRequest({ method: "GET", path: "/surveys", query });
}

export function fetchAssetPhotos({ api }: ServerContext, assetId: string, cursor?: string): Promise<Page<Attachment>> {
  return api.sendRequest({
    method: "GET",
    path: `/assets/${assetId}/photos`,
    query: { cursor, limit: PHOTO_PAGE_SIZE },
  });
}

/** Returns each of `records` once, latest first. */
export function mergeHistory<Item extends { id: string }>(records: Item[], getTime: (record: Item) => string): Item[] {
  const recordById = new Map(records.map((record) => [record.id, record]));
  return [...recordById.values()].sort((first, second) => getTime(second).localeCompare(getTime(first)));
}

async function buildSurveyDetail(context: QueryContext, survey: Survey, photos: Attachment[]): Promise<SurveyDetail> {
  return {
    survey,
    photos,
    asset: await getRecord(context, "assets", survey.assetId),
    surveyor: await findRecord(context, "members", survey.surveyorId),
    round: await findRecord(context, "activities", survey.activityId),
  };
}

export async function findCachedSurveyDetail(context: QueryContext, surveyId: string): Promise<SurveyDetail | null> {
  const survey = await findRecord(context, "surveys", surveyId);
  return survey && buildSurveyDetail(context, survey, await listAttachments(context, surveyId));
}

export async function fetchSurveyDetail(context: ServerContext, surveyId: string): Promise<SurveyDetail> {
  const [survey, photos] = await Promise.all([
    context.api.sendRequest<Survey>({ method: "GET", path: `/surveys/${surveyId}` }),
    fetchAttachments(context, { ownerType: "survey", ownerId: surveyId }),
  ]);
  return buildSurveyDetail(context, survey, photos);
}
