import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getAdapters } from '../../adapters';
import { hasErrorCode } from '../../api/ApiError';
import { getItems } from '../../api/pagination';
import { queryKeys } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { registerSessionCleanup, useSessionStore } from '../../stores/session';

const STORAGE_KEY = 'cards';

registerSessionCleanup(() => getAdapters().secureStore.removeItem(STORAGE_KEY));

/** A card's id can be charged, so the offline copy is in the secure store and not in the query cache. */
async function fetchCards(): Promise<Schemas['SavedCard'][]> {
  const { secureStore } = getAdapters();
  const { token } = useSessionStore.getState();
  try {
    const cards = await getItems<Schemas['SavedCard']>('/cards');
    const isSameSession = useSessionStore.getState().token === token;
    if (isSameSession) await secureStore.setItem(STORAGE_KEY, JSON.stringify(cards));
    return cards;
  } catch (error) {
    const storedCards = hasErrorCode(error, 'network') && (await secureStore.getItem(STORAGE_KEY));
    if (!storedCards) throw error;
    return JSON.parse(storedCards) as Schemas['SavedCard'][];
  }
}

export function useCardsQuery(): UseQueryResult<Schemas['SavedCard'][]> {
  return useQuery({ queryKey: queryKeys.cards, queryFn: fetchCards, networkMode: 'offlineFirst' });
}
