// A certificate is the outcome of a recurring activity: its series holds the dates and the documents.
import {
  findLatestCertificate,
  findObligation,
  getCertificateStatus,
  isCertificateObligation,
  isObligationOccurrence,
  OBLIGATIONS,
  type Activity,
  type Attachment,
  type Certificate,
  type CertificateStatus,
  type Obligation,
  type Page,
} from "@ottempera/domain";
import { and, eq, inArray, sql } from "drizzle-orm";

import { matchOptional } from "../../database/conditions";
import { activities, processes, sites } from "../../database/schema";
import type { Profile } from "../../stores/accountStore";
import { fetchAttachments, listAttachments } from "../attachments";
import type { QueryContext, ServerContext } from "../context";
import { findRecord } from "../records";

const HISTORY_PAGE_SIZE = 200;
const CERTIFICATE_OBLIGATION_KEYS = OBLIGATIONS.filter(isCertificateObligation).map(({ key }) => key);

export interface CertificateFilter {
  moduleKey?: string;
  seriesId?: string;
}

interface CertificateSeries {
  obligation: Obligation;
  /** The worker, the contractor or the site of a permit. */
  subjectName: string;
  /** The series' current occurrence. */
  renewal: Activity;
  cachedOccurrences: Activity[];
}

export interface CertificateSummary extends Omit<CertificateSeries, "cachedOccurrences"> {
  certificate: Certificate | null;
  status: CertificateStatus;
}

function groupBySeries(occurrences: Activity[]): Map<string, Activity[]> {
  const occurrencesBySeriesId = new Map<string, Activity[]>();
  for (const occurrence of occurrences) {
    occurrencesBySeriesId.set(occurrence.seriesId, [
      ...(occurrencesBySeriesId.get(occurrence.seriesId) ?? []),
      occurrence,
    ]);
  }
  return occurrencesBySeriesId;
}

/** A series that has ended, such as that of a worker who left, is not listed. */
export async function listCertificateSeries(
  { database }: QueryContext,
  filter: CertificateFilter,
): Promise<CertificateSeries[]> {
  const rows = await database
    .select({
      activity: activities.record,
      obligationKey: processes.obligationKey,
      siteName: sql<string | null>`${sites.record} ->> 'name'`,
      isCurrent: sql<number>`${activities.isCurrent} and ${processes.archivedAt} is null`,
    })
    .from(processes)
    .innerJoin(activities, eq(activities.processId, processes.id))
    .leftJoin(sites, eq(sites.id, activities.siteId))
    .where(
      and(
        inArray(processes.obligationKey, CERTIFICATE_OBLIGATION_KEYS),
        matchOptional(processes.moduleKey, filter.moduleKey),
        matchOptional(activities.seriesId, filter.seriesId),
      ),
    );
  const occurrencesBySeriesId = groupBySeries(rows.map(({ activity }) => activity));
  return rows.flatMap(({ activity, obligationKey, siteName, isCurrent }) => {
    const obligation = findObligation(obligationKey);
    if (!isCurrent || !obligation || !isObligationOccurrence(obligation, activity)) {
      return [];
    }
    return {
      obligation,
      subjectName: activity.subjectName ?? siteName ?? activity.title,
      renewal: activity,
      cachedOccurrences: occurrencesBySeriesId.get(activity.seriesId) ?? [],
    };
  });
}

/** The cache drops a series' oldest occurrences, so it is conclusive when it has a completion or the first one. */
function isCacheConclusive({ cachedOccurrences }: CertificateSeries): boolean {
  return cachedOccurrences.some(({ id, seriesId, status }) => status === "done" || id === seriesId);
}

export function listProcessIdsNeedingHistory(seriesList: CertificateSeries[]): string[] {
  return [
    ...new Set(seriesList.filter((series) => !isCacheConclusive(series)).map(({ renewal }) => renewal.processId)),
  ].sort();
}

export async function fetchPastOccurrences({ api, today }: ServerContext, processIds: string[]): Promise<Activity[]> {
  const occurrences: Activity[] = [];
  for (const processId of processIds) {
    let cursor: string | undefined;
    do {
      const query = { processId, dueTo: today, limit: HISTORY_PAGE_SIZE, cursor };
      const page: Page<Activity> = await api.sendRequest({ method: "GET", path: "/activities", query });
      occurrences.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor !== undefined);
  }
  return occurrences;
}

/** `pastOccurrences` is the result of `fetchPastOccurrences`. Without it, a series that needs it is `unknown`. */
export function summarizeCertificates(
  { organization, today }: Profile,
  seriesList: CertificateSeries[],
  pastOccurrences: Activity[] | undefined,
): CertificateSummary[] {
  const pastOccurrencesBySeriesId = groupBySeries(pastOccurrences ?? []);
  return seriesList.map((series) => {
    const { cachedOccurrences, ...fields } = series;
    const occurrences = isCacheConclusive(series)
      ? cachedOccurrences
      : pastOccurrencesBySeriesId.get(series.renewal.seriesId);
    if (occurrences === undefined) {
      return { ...fields, certificate: null, status: "unknown" };
    }
    const certificate = findLatestCertificate(occurrences, organization.timeZone);
    return { ...fields, certificate, status: getCertificateStatus(certificate, series.renewal, today) };
  });
}

/** Calls the API only for a completion that is too old to be cached. */
export async function fetchCertificateDocuments(context: ServerContext, activityId: string): Promise<Attachment[]> {
  return (await findRecord(context, "activities", activityId))
    ? listAttachments(context, activityId)
    : fetchAttachments(context, { ownerType: "activity", ownerId: activityId });
}
