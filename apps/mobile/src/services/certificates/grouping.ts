import { CERTIFICATE_STATUSES, getSubjectKey, type CertificateStatus } from "@ottempera/domain";

import type { CertificateSummary } from "./series";
import { listSearchWords, normalizeSearchText } from "../../database/search";

export interface CertificateListFilter {
  search?: string;
  status?: CertificateStatus;
}

export interface CertificateGroup {
  key: string;
  subjectName: string;
  certificates: CertificateSummary[];
}

function getUrgencySortKey({ status, certificate, subjectName }: CertificateSummary): string {
  return [CERTIFICATE_STATUSES.indexOf(status), certificate?.expiryDate, normalizeSearchText(subjectName)].join();
}

/** Groups the certificates that match `filter` by subject. Groups and their certificates come most urgent first. */
export function groupCertificates(summaries: CertificateSummary[], filter: CertificateListFilter): CertificateGroup[] {
  const searchWords = listSearchWords(filter.search);
  const rows = summaries
    .filter(({ status }) => filter.status === undefined || status === filter.status)
    .filter(({ subjectName }) => searchWords.every((word) => normalizeSearchText(subjectName).includes(word)))
    .map((summary) => ({ summary, sortKey: getUrgencySortKey(summary) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
  const groupByKey = new Map<string, CertificateGroup>();
  for (const { summary } of rows) {
    const { obligation, renewal, subjectName } = summary;
    const key = `${obligation.subjectType}/${getSubjectKey(obligation, renewal)}`;
    const group = groupByKey.get(key) ?? { key, subjectName, certificates: [] };
    group.certificates.push(summary);
    groupByKey.set(key, group);
  }
  return [...groupByKey.values()];
}
