import {
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getJson } from './client';
import { usePaginatedQuery } from './pagination';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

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
