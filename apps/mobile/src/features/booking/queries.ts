import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { sendJson } from '../../api/client';
import { queryKeys } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { buildPriceRequest, type BookingPlan } from './bookingPlan';

const EMPTY_LIST_REFRESH_MS = 15_000;

export function useQuoteQuery(
  plan: BookingPlan,
  promoCode?: string,
): UseQueryResult<Schemas['Quote']> {
  const priceRequest = buildPriceRequest(plan);
  const request = priceRequest && { ...priceRequest, promoCode };
  return useQuery({
    queryKey: queryKeys.lookup('/quotes', request),
    queryFn: request ? () => sendJson<Schemas['Quote']>('post', '/quotes', request) : skipToken,
  });
}

/** Nearest first. While the list is empty, the search repeats. */
export function useDriversQuery(plan: BookingPlan): UseQueryResult<Schemas['DriverOption'][]> {
  const priceRequest = buildPriceRequest(plan);
  const request = priceRequest && { ...priceRequest, scheduledFor: plan.scheduledFor };
  return useQuery({
    queryKey: queryKeys.lookup('/drivers/search', request),
    queryFn: request
      ? async () =>
          (await sendJson<Schemas['DriverOptionPage']>('post', '/drivers/search', request)).items
      : skipToken,
    refetchInterval: ({ state }) => (state.data?.length === 0 ? EMPTY_LIST_REFRESH_MS : false),
  });
}
