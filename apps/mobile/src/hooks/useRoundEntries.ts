import type { Activity, RoundEntry } from "@ottempera/domain";
import type { UseQueryResult } from "@tanstack/react-query";

import { useCacheQuery, useServerQuery } from "./useQueries";
import { fetchRoundEntries, hasCachedResults, listCachedRoundEntries } from "../services/rounds/entries";

/** Reads an open round from the cache, and a finished one from the server. */
export function useRoundEntries(round: Activity): UseQueryResult<RoundEntry[]> {
  const isCached = hasCachedResults(round);
  const cacheQuery = useCacheQuery(["listCachedRoundEntries", round.id, round.siteId], (context) =>
    listCachedRoundEntries(context, round),
  );
  const serverQuery = useServerQuery(["fetchRoundEntries", round.id], (context) => fetchRoundEntries(context, round), {
    isEnabled: !isCached,
  });
  return isCached ? cacheQuery : serverQuery;
}
