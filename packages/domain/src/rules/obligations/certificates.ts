import { findObligation, type Obligation } from "../../modules";
import type { Activity, CalendarDate, Process } from "../../schemas";
import { calculateFilingDeadline, getIntervalMonths } from "../activities";
import { addCalendarMonths, countDaysBetween, getCalendarDate } from "../calendar";
import { getNoticeDays } from "./notice";

const CERTIFICATE_NOTICE_DAYS = 30;

/** Most urgent first. `unknown` means that the series' history could not be read. */
export const CERTIFICATE_STATUSES = ["expired", "missing", "expiring", "unknown", "valid"] as const;
export type CertificateStatus = (typeof CERTIFICATE_STATUSES)[number];

export interface Certificate {
  /** The completion that obtained it and holds its documents; null when its date was entered at adoption. */
  completion: { activityId: string; date: CalendarDate } | null;
  expiryDate: CalendarDate;
}

export function isCertificateObligation({ subjectType, recurrenceAnchor }: Obligation): boolean {
  return subjectType === "person" || subjectType === "contractor" || recurrenceAnchor === "document_expiry";
}

/** Returns null unless `activity` renews a certificate that is valid for a number of months from its course or visit. */
export function findCertificateValidityMonths(process: Process, activity: Activity): number | null {
  const obligation = findObligation(process.obligationKey);
  return obligation && isCertificateObligation(obligation) && activity.recurrenceAnchor === "completion_date"
    ? getIntervalMonths(activity)
    : null;
}

/** Returns the certificate of the series' latest completion, or else the one entered at adoption, or else null. */
export function findLatestCertificate(occurrences: Activity[], timeZone: string): Certificate | null {
  const [latest] = [...occurrences].sort((first, second) =>
    (second.completedAt ?? "").localeCompare(first.completedAt ?? ""),
  );
  if (latest?.completedAt) {
    const date = getCalendarDate(latest.completedAt, timeZone);
    const expiryDate = latest.expiryDate ?? addCalendarMonths(date, getIntervalMonths(latest) ?? 0);
    return { completion: { activityId: latest.id, date }, expiryDate };
  }
  const declaredExpiryDate = occurrences.find((occurrence) => occurrence.id === occurrence.seriesId)?.expiryDate;
  return declaredExpiryDate ? { completion: null, expiryDate: declaredExpiryDate } : null;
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
