import { useMemo } from "react";

import { useProfile } from "./useAccount";
import { useCacheQuery, useServerQuery } from "./useQueries";
import {
  fetchPastOccurrences,
  listCertificateSeries,
  listProcessIdsNeedingHistory,
  summarizeCertificates,
  type CertificateFilter,
  type CertificateSummary,
} from "../services/certificates/series";

export interface CertificateQuery {
  data: CertificateSummary[] | undefined;
  error: Error | null;
  /** Why the history beyond the cache could not be loaded. The certificates that need it have the status `unknown`. */
  historyError: Error | null;
  refetch: () => Promise<unknown>;
}

/** Returns the cached certificates at once, and completes the older ones from the server. */
export function useCertificates(filter: CertificateFilter): CertificateQuery {
  const profile = useProfile();
  const cacheQuery = useCacheQuery(["listCertificateSeries", filter], (context) =>
    listCertificateSeries(context, filter),
  );
  const processIds = listProcessIdsNeedingHistory(cacheQuery.data ?? []);
  const historyQuery = useServerQuery(["fetchPastOccurrences", processIds], (context) =>
    fetchPastOccurrences(context, processIds),
  );
  const data = useMemo(
    () => cacheQuery.data && summarizeCertificates(profile, cacheQuery.data, historyQuery.data),
    [profile, cacheQuery.data, historyQuery.data],
  );
  return {
    data,
    error: cacheQuery.error,
    historyError: historyQuery.data ? null : historyQuery.error,
    refetch: () => Promise.all([cacheQuery.refetch(), historyQuery.refetch()]),
  };
}
