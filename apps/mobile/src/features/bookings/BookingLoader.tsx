import type { ReactElement, ReactNode } from 'react';
import { useBookingQuery } from '../../api/bookingQueries';
import type { Schemas } from '../../api/types';
import { Header, QueryState, Screen } from '../../ui';

interface BookingLoaderProps {
  bookingId: string;
  title: string;
  skeleton?: ReactNode;
  /** Renders the whole screen. */
  children: (booking: Schemas['Booking']) => ReactElement;
}

/** Shows the loading, offline or error screen until the booking is known. */
export function BookingLoader({
  bookingId,
  title,
  skeleton,
  children,
}: BookingLoaderProps): ReactElement {
  const query = useBookingQuery(bookingId);
  if (query.data) return children(query.data);
  return (
    <Screen header={<Header title={title} />}>
      <QueryState query={query} skeleton={skeleton}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
