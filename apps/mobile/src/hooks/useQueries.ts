// A change to the cache invalidates every cache query. Only those of the focused screen run again at once.
import type { Page } from "@ottempera/domain";
import { useIsFocused } from "@react-navigation/native";
import {
  keepPreviousData,
  QueryClient,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useAccount } from "./useAccount";
import { createContext, type PageRange, type QueryContext, type ServerContext } from "../services/context";
import type { Account } from "../sync/account";

const PAGE_SIZE = 50;

/** The name of the service function, followed by every argument that it is called with. */
type QueryKey = [name: string, ...parameters: unknown[]];

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

export function useAccountQueryClient(account: Account): QueryClient {
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: { queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false } },
      }),
  );
  useEffect(() => {
    const unsubscribe = account.store.subscribe((state, previousState) => {
      if (state.cacheRevision !== previousState.cacheRevision) {
        // Invalidation alone would let a first load that is still running deliver rows from before the change.
        void queryClient
          .cancelQueries({ queryKey: ["cache"] })
          .then(() => queryClient.invalidateQueries({ queryKey: ["cache"] }));
      }
    });
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [account, queryClient]);
  return queryClient;
}

export function useCacheQuery<Data>(
  key: QueryKey,
  readData: (context: QueryContext) => Promise<Data>,
): UseQueryResult<Data> {
  const account = useAccount();
  return useQuery({
    queryKey: ["cache", ...key],
    queryFn: () => readData(createContext(account)),
    staleTime: Infinity,
    subscribed: useIsFocused(),
  });
}

/** Reads once for each mount and then ignores changes, so a form keeps the record that it was opened on. */
export function useSnapshotQuery<Data>(readData: (context: QueryContext) => Promise<Data>): UseQueryResult<Data> {
  const account = useAccount();
  const [snapshotId] = useState(account.adapters.system.generateId);
  return useQuery({
    queryKey: ["snapshot", snapshotId],
    queryFn: () => readData(createContext(account)),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function usePagedCacheQuery<Item>(
  key: QueryKey,
  readPage: (context: QueryContext, range: PageRange) => Promise<Item[]>,
): PagedQuery<Item> {
  const account = useAccount();
  return useInfiniteQuery({
    queryKey: ["cache", ...key, "paged"],
    queryFn: ({ pageParam }) => readPage(createContext(account), { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) => (lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : undefined),
    select: (data) => data.pages.flat(),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    subscribed: useIsFocused(),
  });
}

/** For data that is not cached, such as older history. It loads again whenever the screen gains focus. */
export function useServerQuery<Data>(
  key: QueryKey,
  fetchData: (context: ServerContext) => Promise<Data>,
  { isEnabled = true }: { isEnabled?: boolean } = {},
): UseQueryResult<Data> {
  const account = useAccount();
  return useQuery({
    queryKey: ["server", ...key],
    queryFn: () => fetchData(createContext(account)),
    enabled: isEnabled,
    subscribed: useIsFocused(),
  });
}

/** For a record that may be too old to be cached. It calls the server only when `findCachedData` returns null. */
export function useCacheOrServerQuery<Data>(
  key: QueryKey,
  findCachedData: (context: QueryContext) => Promise<Data | null>,
  fetchData: (context: ServerContext) => Promise<Data>,
): Pick<UseQueryResult<Data>, "data" | "error"> & { refetch: () => unknown; isCached: boolean } {
  const cacheQuery = useCacheQuery(key, findCachedData);
  const isCached = cacheQuery.data !== null;
  const serverQuery = useServerQuery(key, fetchData, { isEnabled: !isCached });
  const { data, error, refetch } = isCached ? cacheQuery : serverQuery;
  return { data: data ?? undefined, error, refetch, isCached };
}

export function usePagedServerQuery<Item>(
  key: QueryKey,
  fetchPage: (context: ServerContext, cursor: string | undefined) => Promise<Page<Item>>,
): PagedQuery<Item> {
  const account = useAccount();
  return useInfiniteQuery({
    queryKey: ["server", ...key, "paged"],
    queryFn: ({ pageParam }) => fetchPage(createContext(account), pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.items),
    subscribed: useIsFocused(),
  });
}
