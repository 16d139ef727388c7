import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { getJson } from './client';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Follows `nextCursor`. The query's `data` is the items of all loaded pages. */
export function usePaginatedQuery<Item>(
  queryKey: QueryKey,
  path: string,
  params?: object,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => getJson<Page<Item>>(path, { ...params, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
  });
}

/** For the lists that the server returns in one page. */
export async function getItems<Item>(path: string, params?: object): Promise<Item[]> {
  return (await getJson<Page<Item>>(path, params)).items;
}

/** Fetches every page. `cursorName` is the parameter that takes `nextCursor`. */
export async function getAllItems<Item>(
  path: string,
  params: object,
  cursorName = 'cursor',
): Promise<Item[]> {
  const { items, nextCursor } = await getJson<Page<Item>>(path, { ...params, limit: 100 });
  if (nextCursor === null) return items;
  const nextParams = { ...params, [cursorName]: nextCursor };
  return [...items, ...(await getAllItems<Item>(path, nextParams, cursorName))];
}
