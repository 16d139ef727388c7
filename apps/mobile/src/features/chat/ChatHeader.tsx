import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { useIsOnline } from '../../stores/connection';
import { Avatar, callPhone, Header, IconButton } from '../../ui';
import { isLive, statusLabels } from '../bookings';
import { describeBooking } from '../services';

interface ChatHeaderProps {
  booking: Schemas['Booking'];
  contact: Schemas['BookingCustomer'] | undefined;
}

export function ChatHeader({ booking, contact }: ChatHeaderProps): ReactElement {
  const isOnline = useIsOnline();
  const { name, phone } = contact ?? {};
  const onlineColor = isLive(booking.status) ? 'success' : 'textSecondary';
  return (
    <Header
      title={name ?? 'Chat'}
      subtitle={
        isOnline ? `${statusLabels[booking.status]} · ${describeBooking(booking)}` : 'Offline'
      }
      subtitleColor={isOnline ? onlineColor : 'warning'}
      leading={name ? <Avatar name={name} size={42} /> : undefined}
      trailing={
        phone ? (
          <IconButton icon="call-outline" label="Call" onPress={() => callPhone(phone)} />
        ) : undefined
      }
    />
  );
}
