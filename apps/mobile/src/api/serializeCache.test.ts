import { dehydrate } from '@tanstack/react-query';
import { queryClient } from './queryClient';
import { CACHE_MAX_AGE_MS, MAX_STORED_PAGE_COUNT, serializeCache } from './serializeCache';

function cacheData(name: string, data: unknown, ageMs = 0) {
  queryClient.setQueryData([name], data, { updatedAt: Date.now() - ageMs });
}

const serialize = () =>
  serializeCache({ buster: '', timestamp: Date.now(), clientState: dehydrate(queryClient) });
const listStoredQueries = () => JSON.parse(serialize()).clientState.queries;
const listStoredNames = () => listStoredQueries().map((query) => query.queryKey[0]);

test('stays below the 2 MB that Android can read', () => {
  for (let index = 0; index < 300; index++) cacheData(`thread ${index}`, '₵'.repeat(10_000));
  expect(Buffer.byteLength(serialize())).toBeLessThan(2_000_000);
});

test('drops the least recently updated query when not all fit', () => {
  cacheData('older', 'a'.repeat(400_000), 1000);
  cacheData('newer', 'a'.repeat(400_000));
  expect(listStoredNames()).toEqual(['newer']);
});

test('drops a query that is past the maximum age', () => {
  cacheData('expired', {}, CACHE_MAX_AGE_MS);
  cacheData('current', {});
  expect(listStoredNames()).toEqual(['current']);
});

test('stores only the first pages of a list', () => {
  const pages = Array.from({ length: 50 }, (_, index) => index);
  cacheData('list', { pages, pageParams: pages });
  const expected = pages.slice(0, MAX_STORED_PAGE_COUNT);
  expect(listStoredQueries()[0].state.data).toEqual({ pages: expected, pageParams: expected });
});
