import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { ListGroup, ListRow, SectionLabel } from '../../ui';
import { DriverCard, getDriverFirstName } from '../bookings';

/** Renders nothing unless a driver accepted the booking. */
export function DriverSection({ booking }: { booking: Schemas['Booking'] }): ReactElement | null {
  const navigation = useNavigation();
  const { driver, statusHistory, unreadMessageCount } = booking;
  if (!driver || !statusHistory.some(({ status }) => status === 'assigned')) return null;
  return (
    <>
      <SectionLabel>Driver</SectionLabel>
      <DriverCard driver={driver} />
      <ListGroup>
        <ListRow
          icon="chatbubble-ellipses"
          title={`Chat with ${getDriverFirstName(booking)}`}
          subtitle={unreadMessageCount > 0 ? `${unreadMessageCount} unread` : undefined}
          onPress={() => navigation.navigate('Chat', { bookingId: booking.id })}
        />
      </ListGroup>
    </>
  );
}
