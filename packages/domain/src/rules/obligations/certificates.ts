import type { Obligation } from "../../modules";
import type { Activity, CalendarDate, Certificate } from "../../schemas";
import { calculateFilingDeadline, getIntervalMonths } from "../activities";
import { addCalendarMonths, countDaysBetween, getCalendarDate } from "../calendar";
import { getNoticeDays } from "./notice";

const CERTIFICATE_NOTICE_DAYS = 30;

/** Most urgent first. */
export const CERTIFICATE_STATUSES = ["expired", "missing", "expiring", "valid"] as const;
export type CertificateStatus = (typeof CERTIFICATE_STATUSES)[number];

export function isCertificateObligation({ subjectType, recurrenceAnchor }: Obligation): boolean {
  return subjectType === "person" || subjectType === "contractor" || recurrenceAnchor === "document_expiry";
}

/** Returns null unless `activity` renews a certificate that is valid for a number of months from its course or visit. */
export function findCertificateValidityMonths(obligation: Obligation | undefined, activity: Activity): number | null {
  return obligation && isCertificateObligation(obligation) && activity.recurrenceAnchor === "completion_date"
    ? getIntervalMonths(activity)
    : null;
}

/** Returns the certificate that completing `occurrence` obtained or, unless it is done, the one that it was to renew. */
export function findLatestCertificate(occurrence: Activity, timeZone: string): Certificate | null {
  if (occurrence.completedAt === null) {
    return occurrence.previousCertificate;
  }
  const date = getCalendarDate(occurrence.completedAt, timeZone);
  const expiryDate = occurrence.expiryDate ?? addCalendarMonths(date, getIntervalMonths(occurrence) ?? 0);
  return { completion: { activityId: occurrence.id, date }, expiryDate };
}

/**
 * A certificate is valid through its expiry date, and expiring from the notice period of its filing deadline.
 * The due date of `renewal` is ignored: postponing the activity does not extend the certificate.
 */
export function getCertificateStatus(
  certificate: Certificate | null,
  renewal: Activity,
  today: CalendarDate,
): CertificateStatus {
  if (certificate === null) {
    return "missing";
  }
  if (certificate.expiryDate < today) {
    return "expired";
  }
  const filingDeadline = calculateFilingDeadline(certificate.expiryDate, renewal.filingLeadMonths);
  return countDaysBetween(today, filingDeadline) <= getNoticeDays(renewal, CERTIFICATE_NOTICE_DAYS)
    ? "expiring"
    : "valid";
}
