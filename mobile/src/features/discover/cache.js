// A campaign or brand is cached in many responses: lists, On your route, Saved and its own page.
import { createPathFilter } from '../../api';

/** The path prefixes of every read that embeds a campaign card or a saveable brand. */
export const DISCOVERY_PATHS = ['/campaigns', '/brands', '/saved'];

/** Returns the objects inside `value` that have this `id` and an `isSaved` field. */
function findRecords(value, id) {
  if (value === null || typeof value !== 'object') return [];
  if (value.id === id && 'isSaved' in value) return [value];
  return Object.values(value).flatMap((child) => findRecords(child, id));
}

function replaceRecords(value, records, changes) {
  if (value === null || typeof value !== 'object') return value;
  if (records.includes(value)) return { ...value, ...changes };
  const replaceChild = (child) => replaceRecords(child, records, changes);
  if (Array.isArray(value)) return value.map(replaceChild);
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, replaceChild(child)]),
  );
}

function listQueries(queryClient) {
  return queryClient.getQueryCache().findAll(createPathFilter(...DISCOVERY_PATHS));
}

/** Returns the most recently loaded copy of the campaign or brand `id`, if any is cached. */
export function findCachedRecord(queryClient, id) {
  return listQueries(queryClient)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ state }) => findRecords(state.data, id))[0];
}

/**
 * Applies `changes` to every cached copy of the campaign or brand `id`. Structural sharing keeps
 * the identity of all other records, so their memoized cards do not render again.
 */
export function updateCachedRecords(queryClient, id, changes) {
  for (const { queryKey, state } of listQueries(queryClient)) {
    const records = findRecords(state.data, id);
    if (records.length === 0) continue;
    // Writing data marks a query as fresh, which would skip a refetch that it is due.
    const updatedAt = state.isInvalidated ? 1 : state.dataUpdatedAt;
    queryClient.setQueryData(queryKey, replaceRecords(state.data, records, changes), { updatedAt });
  }
}
