import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type StoredQuery = DehydratedState['queries'][number];

export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
// Android cannot read an AsyncStorage value above 2 MB, and a UTF-16 code unit takes up to 3 bytes.
const MAX_QUERIES_LENGTH = 600_000;
// A restored list also refetches each of its pages in turn.
export const MAX_STORED_PAGE_COUNT = 5;

function limitPages(query: StoredQuery): StoredQuery {
  const { pages, pageParams } = query.state.data as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return query;
  const data = {
    pages: pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
  return { ...query, state: { ...query.state, data } };
}

/**
 * Keeps the most recently updated queries that fit. Old ones are dropped here,
 * because each restore restarts their garbage collection timers.
 */
export function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .filter(({ state }) => client.timestamp - state.dataUpdatedAt < CACHE_MAX_AGE_MS)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(limitPages);
  const queries: StoredQuery[] = [];
  let remainingLength = MAX_QUERIES_LENGTH;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    remainingLength -= length;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
