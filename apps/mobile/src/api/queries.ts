// Queries that several features read. A feature keeps its own queries in its directory.
import {
  queryOptions,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { setServerTime } from '../lib/dates';
import { getJson } from './client';
import { getItems, usePaginatedQuery } from './pagination';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

async function fetchConfig(): Promise<Schemas['Config']> {
  const config = await getJson<Schemas['Config']>('/config');
  setServerTime(config.serverTime);
  return config;
}

export function useConfigQuery(): UseQueryResult<Schemas['Config']> {
  return useQuery({
    queryKey: queryKeys.config,
    queryFn: fetchConfig,
  });
}

export function useWalletQuery(): UseQueryResult<Schemas['Wallet']> {
  return useQuery({
    queryKey: queryKeys.wallet,
    queryFn: () => getJson<Schemas['Wallet']>('/wallet'),
  });
}

export function usePlacesQuery(): UseQueryResult<Schemas['Place'][]> {
  return useQuery({
    queryKey: queryKeys.places,
    queryFn: () => getItems<Schemas['Place']>('/places'),
  });
}

export function usePricesQuery(): UseQueryResult<Schemas['PriceRule'][]> {
  return useQuery({
    queryKey: queryKeys.prices,
    queryFn: () => getItems<Schemas['PriceRule']>('/prices'),
  });
}

export function useSubscriptionsQuery(): UseQueryResult<Schemas['Subscription'][]> {
  return useQuery({
    queryKey: queryKeys.subscriptions,
    queryFn: () => getItems<Schemas['Subscription']>('/subscriptions'),
  });
}

// Operations verify and suspend drivers in the database, and no event reports that.
const DRIVER_REFRESH_INTERVAL_MS = 60_000;

export const driverQueryOptions = queryOptions({
  queryKey: queryKeys.driver,
  queryFn: () => getJson<Schemas['Driver']>('/driver'),
  refetchInterval: DRIVER_REFRESH_INTERVAL_MS,
});

export function useDriverQuery(): UseQueryResult<Schemas['Driver']> {
  return useQuery(driverQueryOptions);
}

export function useBookingsQuery(
  scope: 'current' | 'past',
): UseInfiniteQueryResult<Schemas['Booking'][]> {
  return usePaginatedQuery(queryKeys.bookingList(scope), '/bookings', { scope });
}

function findListedBooking(
  bookingId: string,
): { booking: Schemas['Booking']; updatedAt: number } | undefined {
  for (const scope of ['past', 'current'] as const) {
    const list = queryClient.getQueryState<InfiniteData<Schemas['BookingPage']>>(
      queryKeys.bookingList(scope),
    );
    const booking = list?.data?.pages
      .flatMap((page) => page.items)
      .find(({ id }) => id === bookingId);
    if (list && booking) return { booking, updatedAt: list.dataUpdatedAt };
  }
  return undefined;
}

/** A status only moves forward, so the copy with the longer history is the newer one. */
function selectNewerCopy(booking: Schemas['Booking']): Schemas['Booking'] {
  const listed = findListedBooking(booking.id)?.booking;
  return listed && listed.statusHistory.length > booking.statusHistory.length ? listed : booking;
}

/** Starts from the booking's copy in a cached list, so that a row also opens offline. */
export function useBookingQuery(bookingId: string): UseQueryResult<Schemas['Booking']> {
  return useQuery({
    initialData: () => findListedBooking(bookingId)?.booking,
    initialDataUpdatedAt: () => findListedBooking(bookingId)?.updatedAt,
    // The list may already be invalidated, which its age does not show.
    staleTime: 0,
    queryKey: queryKeys.booking(bookingId),
    queryFn: () => getJson<Schemas['Booking']>(`/bookings/${bookingId}`),
    // Inline, so that each render reads the lists again.
    select: (booking) => selectNewerCopy(booking),
  });
}

export function useUnreadNotificationCount(): number {
  const query = useQuery({
    queryKey: queryKeys.unreadNotificationCount,
    queryFn: async () =>
      (await getJson<Schemas['NotificationPage']>('/notifications', { limit: 1 })).unreadCount,
  });
  return query.data ?? 0;
}

export const notificationSettingsQueryOptions = queryOptions({
  queryKey: queryKeys.notificationSettings,
  queryFn: () => getJson<Schemas['NotificationSettings']>('/me/notification-settings'),
});
