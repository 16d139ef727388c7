import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { useIsOnline } from '../../stores/connection';
import { Button } from '../../ui';
import { bookAgain } from './startBooking';

export function BookAgainButton({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Button
      icon="refresh"
      label={isOnline ? 'Book again' : 'Reconnect to book again'}
      disabled={!isOnline}
      onPress={() => bookAgain(booking)}
    />
  );
}
