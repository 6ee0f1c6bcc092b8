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
} from "@ottempera/domain";
import { and, eq, inArray, isNull, sql } from "drizzle-orm";

import { matchOptional } from "../../database/conditions";
import { activities, processes, sites } from "../../database/schema";
import { fetchAttachments, listAttachments } from "../attachments";
import type { QueryContext, ServerContext } from "../context";
import { findRecord } from "../records";

const CERTIFICATE_OBLIGATION_KEYS = OBLIGATIONS.filter(isCertificateObligation).map(({ key }) => key);

interface CertificateFilter {
  moduleKey?: string;
  seriesId?: string;
}

export interface CertificateSummary {
  obligation: Obligation;
  /** The worker, the contractor or the site of a permit. */
  subjectName: string;
  /** The series' current occurrence. */
  renewal: Activity;
  certificate: Certificate | null;
  status: CertificateStatus;
}

/** A series that has ended, such as that of a worker who left, is not listed. */
export async function listCertificates(
  { database, organization, today }: QueryContext,
  filter: CertificateFilter,
): Promise<CertificateSummary[]> {
  const rows = await database
    .select({
      renewal: activities.record,
      obligationKey: processes.obligationKey,
      siteName: sql<string | null>`${sites.record} ->> 'name'`,
    })
    .from(processes)
    .innerJoin(activities, eq(activities.processId, processes.id))
    .leftJoin(sites, eq(sites.id, activities.siteId))
    .where(
      and(
        inArray(processes.obligationKey, CERTIFICATE_OBLIGATION_KEYS),
        isNull(processes.archivedAt),
        eq(activities.isCurrent, true),
        matchOptional(processes.moduleKey, filter.moduleKey),
        matchOptional(activities.seriesId, filter.seriesId),
      ),
    );
  return rows.flatMap(({ renewal, obligationKey, siteName }) => {
    const obligation = findObligation(obligationKey);
    if (!obligation || !isObligationOccurrence(obligation, renewal)) {
      return [];
    }
    const certificate = findLatestCertificate(renewal, organization.timeZone);
    const subjectName = renewal.subjectName ?? siteName ?? renewal.title;
    return { obligation, subjectName, renewal, certificate, status: getCertificateStatus(certificate, renewal, today) };
  });
}

/** Calls the API only for a completion that is too old to be cached. */
export async function fetchCertificateDocuments(context: ServerContext, activityId: string): Promise<Attachment[]> {
  return (await findRecord(context, "activities", activityId))
    ? listAttachments(context, activityId)
    : fetchAttachments(context, { ownerType: "activity", ownerId: activityId });
}
