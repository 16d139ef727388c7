import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { useIsOnline } from '../../stores/connection';
import { Avatar, callPhone, Header, IconButton } from '../../ui';
import { isLive, statusLabels, useTrackingQuery, useTrackingUpdates } from '../bookings';

interface ChatHeaderProps {
  booking: Schemas['Booking'];
  contact: Schemas['BookingCustomer'] | undefined;
}

export function ChatHeader({ booking, contact }: ChatHeaderProps): ReactElement {
  const isOnline = useIsOnline();
  const { name, phone } = contact ?? {};
  useTrackingUpdates(booking.id);
  const etaMinutes = useTrackingQuery(booking.id).data?.etaMinutes;
  const estimate = isLive(booking.status) && etaMinutes ? ` · ${etaMinutes} min` : '';
  const onlineColor = isLive(booking.status) ? 'success' : 'textSecondary';
  return (
    <Header
      title={name ?? 'Chat'}
      // With large text, a wrapped header would push the composer under the keyboard.
      maxLineCount={1}
      subtitle={isOnline ? statusLabels[booking.status] + estimate : 'Offline'}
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
