import type { Schemas } from '../../api/types';
import { getBookingTime, isLive } from '../bookings';

/** The open booking that needs attention first: a live job, otherwise the earliest. */
export function findFeaturedBooking(
  openBookings: Schemas['Booking'][],
): Schemas['Booking'] | undefined {
  const byTime = [...openBookings].sort(
    (first, second) => Date.parse(getBookingTime(first)) - Date.parse(getBookingTime(second)),
  );
  return byTime.find((booking) => isLive(booking.status)) ?? byTime[0];
}
