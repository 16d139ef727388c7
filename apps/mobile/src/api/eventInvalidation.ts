import type { QueryKey } from '@tanstack/react-query';
import { invalidateKeys, queryClient } from './queryClient';
import { OPEN_BOOKING_KEYS, queryKeys } from './queryKeys';
import type { SocketClient } from './SocketClient';
import type { Schemas } from './types';

const { bookings, cards, driver, notifications, payments, subscriptions, wallet } = queryKeys;

/** These change neither the wallet nor a past booking. */
const PROGRESS_NOTIFICATION_TYPES: Schemas['NotificationType'][] = [
  'driver_assigned',
  'driver_nearby',
  'driver_arrived',
  'job_offered',
  'message_received',
];

function getKeysForStatus(status: Schemas['BookingStatus']): QueryKey[] {
  switch (status) {
    case 'pending':
      return [...OPEN_BOOKING_KEYS, wallet];
    case 'assigned':
    case 'en_route':
    case 'arrived':
    case 'in_progress':
      return OPEN_BOOKING_KEYS;
    case 'completed':
    case 'cancelled':
    case 'failed':
      return [bookings, wallet];
  }
}

/** Each event invalidates only what it can change, because a paginated list refetches every loaded page. */
export function invalidateQueriesOnEvents(socket: SocketClient): void {
  socket.subscribe('booking:status', ({ status }) => {
    void invalidateKeys(...getKeysForStatus(status), driver, subscriptions);
  });
  socket.subscribe('payment:status', () => {
    void invalidateKeys(payments, wallet, cards, ...OPEN_BOOKING_KEYS);
  });
  socket.subscribe('notification:new', ({ type }) => {
    const isProgress = PROGRESS_NOTIFICATION_TYPES.includes(type);
    void invalidateKeys(
      notifications,
      ...(isProgress ? OPEN_BOOKING_KEYS : [bookings, wallet, subscriptions]),
    );
  });
  socket.subscribe('message:new', () => void invalidateKeys(...OPEN_BOOKING_KEYS));
  socket.subscribe('connected', () => {
    void queryClient.invalidateQueries({ predicate: (query) => query.queryKey[0] !== 'lookup' });
  });
}
