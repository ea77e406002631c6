import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { use, useCallback, useEffect, useMemo } from 'react';

import { ApiContext, useApiClient } from './ApiContext';

/** @typedef {keyof import('./generated/schema').paths} ApiPath */

/**
 * Reads `path`. The query key is `['get', path, {params}]`. After a 404 the result has no `data`,
 * because the cached record has since been deleted or hidden from this user.
 * @param {ApiPath} path The OpenAPI path template.
 * @param {{path?: object, query?: object}} [params]
 * @param {Partial<import('@tanstack/react-query').UseQueryOptions>} [options]
 */
export function useApiQuery(path, params = {}, options = {}) {
  const { getQueryOptions } = use(ApiContext);
  const query = useQuery(getQueryOptions('get', path, { params }, options));
  return query.error?.status === 404 ? { ...query, data: undefined } : query;
}

/**
 * Reads an `{items, nextCursor}` list. Returns the infinite query's result with `items`, the rows
 * of every loaded page. The query key is `['get', path, {params}, 'pages']`.
 * @param {ApiPath} path
 */
export function usePaginatedQuery(path, params = {}, options = {}) {
  const client = useApiClient();
  const result = useInfiniteQuery({
    queryKey: ['get', path, { params }, 'pages'],
    async queryFn({ pageParam, signal }) {
      const query = { ...params.query, cursor: pageParam ?? undefined };
      const { data } = await client.GET(path, { params: { ...params, query }, signal });
      return data;
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
  const { data } = result;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  return { ...result, items };
}

/** Loads one further page of a paginated `query` after another, for as long as `isNeeded`. */
export function useNextPages(query, isNeeded) {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const pageCount = data?.pages.length;
  const canFetch = hasNextPage && !isFetching && !isError;
  // A fast response can arrive without a render in which `isFetching` is true, hence `pageCount`.
  useEffect(() => {
    if (isNeeded && canFetch) fetchNextPage();
  }, [isNeeded, canFetch, pageCount, fetchNextPage]);
}

/** Like usePaginatedQuery, but loads every page. For the options of a picker. */
export function useCompleteList(path, params, options) {
  const query = usePaginatedQuery(path, params, options);
  useNextPages(query, true);
  return query;
}

/** Returns the query filter for reads whose path template starts with one of `pathPrefixes`. */
export function createPathFilter(...pathPrefixes) {
  return {
    predicate: ({ queryKey: [method, path] }) =>
      method === 'get' &&
      pathPrefixes.some((prefix) => path === prefix || path.startsWith(`${prefix}/`)),
  };
}

/**
 * Refetches the reads that match `filter`. TanStack Query keeps a request in flight when it is a
 * first load or `cancelRefetch` is false. Its response may predate the change, so it is repeated.
 */
export async function invalidateReads(queryClient, filter = {}, { cancelRefetch = true } = {}) {
  const keptQueries = queryClient
    .getQueryCache()
    .findAll({ ...filter, fetchStatus: 'fetching' })
    .filter(({ state }) => !cancelRefetch || state.data === undefined);
  await queryClient.invalidateQueries(filter, { cancelRefetch });
  await queryClient.invalidateQueries(
    { predicate: (query) => keptQueries.includes(query) },
    { cancelRefetch: false },
  );
}

/** Returns `invalidatePaths(...pathPrefixes)`, which refetches the matching reads. */
export function useInvalidatePaths() {
  const queryClient = useQueryClient();
  return useCallback(
    (...pathPrefixes) => invalidateReads(queryClient, createPathFilter(...pathPrefixes)),
    [queryClient],
  );
}

/**
 * Writes to `path`: `mutate({params: {path}, body})`. `invalidates` lists the path prefixes to
 * refetch after a success, and after a 409, which shows that the cached data is outdated.
 * @param {'post' | 'put' | 'patch' | 'delete'} method
 * @param {ApiPath} path
 */
export function useApiMutation(method, path, { invalidates = [], ...options } = {}) {
  const client = useApiClient();
  const invalidatePaths = useInvalidatePaths();
  return useMutation({
    async mutationFn(init) {
      try {
        const { data } = await client.request(method, path, init);
        invalidatePaths(...invalidates);
        return data;
      } catch (error) {
        if (error.status === 409) invalidatePaths(...invalidates);
        throw error;
      }
    },
    ...options,
  });
}
