import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getJson } from '../../api/client';
import { queryKeys } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import type { Coordinates } from '../../lib/geo';

const SEARCH_PATH = '/geocoding/search';
const REVERSE_PATH = '/geocoding/reverse';

// A lookup fails at once while offline, because a paused one would show as loading forever.
const LOOKUP_OPTIONS = { networkMode: 'always', retry: false, staleTime: 600_000 } as const;

/** Matches near `near` come first. Earlier results stay while the next ones load. */
export function useAddressSearchQuery(
  query: string,
  near: Coordinates | undefined,
): UseQueryResult<Schemas['Address'][]> {
  const params = { query, lat: near?.lat, lng: near?.lng };
  return useQuery({
    ...LOOKUP_OPTIONS,
    queryKey: queryKeys.lookup(SEARCH_PATH, params),
    queryFn: async () => (await getJson<Schemas['AddressPage']>(SEARCH_PATH, params)).items,
    enabled: query !== '',
    placeholderData: keepPreviousData,
  });
}

export function useReverseGeocodingQuery(
  coordinates: Coordinates | undefined,
): UseQueryResult<Schemas['Address']> {
  const params = coordinates && { lat: coordinates.lat, lng: coordinates.lng };
  return useQuery({
    ...LOOKUP_OPTIONS,
    queryKey: queryKeys.lookup(REVERSE_PATH, params),
    queryFn: params ? () => getJson<Schemas['Address']>(REVERSE_PATH, params) : skipToken,
  });
}
