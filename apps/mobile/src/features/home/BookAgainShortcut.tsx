import type { ReactElement } from 'react';
import { useBookingsQuery } from '../../api/bookingQueries';
import { useIsOnline } from '../../stores/connection';
import { ListGroup, ListRow } from '../../ui';
import { bookAgain } from '../booking/startBooking';
import { describeBooking } from '../services';

export function BookAgainShortcut(): ReactElement | null {
  const isOnline = useIsOnline();
  const booking = useBookingsQuery('past').data?.find(({ status }) => status === 'completed');
  if (!booking) return null;
  const { label, addressText } = booking.location;
  return (
    <ListGroup>
      <ListRow
        icon="refresh"
        title="Book again"
        subtitle={`${describeBooking(booking)} · ${label ?? addressText}`}
        disabled={!isOnline}
        onPress={() => bookAgain(booking)}
      />
    </ListGroup>
  );
}
