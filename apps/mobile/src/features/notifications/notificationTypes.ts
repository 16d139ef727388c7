import type { Schemas } from '../../api/types';
import type { Tone } from '../../theme';
import type { IconName } from '../../ui';

interface NotificationTypeInfo {
  icon: IconName;
  tone: Tone;
  /** The setting that silences it. Absent when it cannot be silenced. */
  setting?: keyof Schemas['NotificationSettings'];
}

const types: Record<Schemas['NotificationType'], NotificationTypeInfo> = {
  driver_assigned: { icon: 'person', tone: 'info', setting: 'bookingUpdates' },
  driver_nearby: { icon: 'navigate', tone: 'accent', setting: 'bookingUpdates' },
  driver_arrived: { icon: 'location', tone: 'accent', setting: 'bookingUpdates' },
  job_offered: { icon: 'briefcase', tone: 'accent' },
  message_received: { icon: 'chatbubble-ellipses', tone: 'info', setting: 'chatMessages' },
  booking_completed: { icon: 'checkmark-circle', tone: 'success', setting: 'bookingUpdates' },
  booking_cancelled: { icon: 'close-circle', tone: 'error', setting: 'bookingUpdates' },
  booking_failed: { icon: 'alert-circle', tone: 'error', setting: 'bookingUpdates' },
  refund_issued: { icon: 'arrow-undo', tone: 'success', setting: 'paymentUpdates' },
  late_payment_credited: { icon: 'wallet', tone: 'success', setting: 'paymentUpdates' },
  subscription_booked: { icon: 'repeat', tone: 'success', setting: 'subscriptionUpdates' },
  subscription_balance_low: { icon: 'wallet', tone: 'warning', setting: 'subscriptionUpdates' },
  subscription_paused: { icon: 'pause-circle', tone: 'warning', setting: 'subscriptionUpdates' },
  problem_resolved: { icon: 'help-buoy', tone: 'success', setting: 'bookingUpdates' },
};

/** A newer server may send a type that this version of the app does not know. */
export function getTypeInfo(type: Schemas['NotificationType']): NotificationTypeInfo {
  return types[type] ?? { icon: 'notifications', tone: 'neutral' };
}
