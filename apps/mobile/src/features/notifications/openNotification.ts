import type { AlertData } from '../../adapters';
import { navigationRef, openDrawerScreen, openTab } from '../../navigation/routes';
import { useSessionStore } from '../../stores/session';

function openBookingScreen(type: unknown, bookingId: string): void {
  const params = { bookingId };
  if (type === 'message_received') navigationRef.navigate('Chat', params);
  else if (useSessionStore.getState().user?.role === 'driver')
    navigationRef.navigate('JobDetail', params);
  else if (type === 'problem_resolved') navigationRef.navigate('BookingDetail', params);
  else navigationRef.navigate('Tracking', params);
}

/** Opens the screen that a notification is about. `data` is an inbox item or an alert's payload. */
export function openNotification({ type, bookingId, subscriptionId }: AlertData): void {
  const isCustomer = useSessionStore.getState().user?.role === 'customer';
  if (isCustomer && (type === 'refund_issued' || type === 'late_payment_credited'))
    openTab('Wallet');
  else if (typeof bookingId === 'string') openBookingScreen(type, bookingId);
  else if (isCustomer && subscriptionId) openDrawerScreen('Subscriptions');
  else openDrawerScreen('Notifications');
}
