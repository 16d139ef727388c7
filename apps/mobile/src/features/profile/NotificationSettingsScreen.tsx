import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { useIsOnline } from '../../stores/connection';
import { useUser } from '../../stores/session';
import { colors } from '../../theme';
import {
  ErrorBanner,
  Header,
  IntroCard,
  ListGroup,
  OfflineBanner,
  QueryState,
  Screen,
  SwitchRow,
  type ListRowProps,
} from '../../ui';
import { NotificationsOffBanner } from '../notifications';
import { useNotificationSettings } from './useNotificationSettings';

type Category = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconColor'> & {
  name: keyof Schemas['NotificationSettings'];
};

const BOOKINGS = { name: 'bookingUpdates', icon: 'navigate' } as const;
const CHAT = {
  name: 'chatMessages',
  title: 'Chat messages',
  icon: 'chatbubble-ellipses',
  iconColor: colors.info,
} as const;

const CATEGORIES: Record<Schemas['Role'], Category[]> = {
  customer: [
    { ...BOOKINGS, title: 'Booking updates', subtitle: 'Your driver’s progress' },
    { ...CHAT, subtitle: 'When your driver writes' },
    {
      name: 'paymentUpdates',
      title: 'Payments',
      subtitle: 'Top-ups and refunds',
      icon: 'wallet',
      iconColor: colors.warning,
    },
    {
      name: 'subscriptionUpdates',
      title: 'Subscriptions',
      subtitle: 'Pickups and low balance',
      icon: 'repeat',
      iconColor: colors.success,
    },
  ],
  driver: [
    { ...BOOKINGS, title: 'Job updates', subtitle: 'New offers always alert you' },
    { ...CHAT, subtitle: 'When a customer writes' },
  ],
};

export function NotificationSettingsScreen(): ReactElement {
  const { role } = useUser();
  const isOnline = useIsOnline();
  const { query, pendingSettings, saveError, saveSettings } = useNotificationSettings();
  return (
    <Screen header={<Header title="Notification settings" />}>
      <IntroCard
        icon="notifications"
        title="Choose your alerts"
        message="Anything you switch off still appears under Notifications."
      />
      <NotificationsOffBanner message="Notifications are off on this phone, so no alert reaches you." />
      <OfflineBanner message="You need a connection to make changes." />
      <ErrorBanner error={saveError} />
      <QueryState query={{ ...query, data: pendingSettings ?? query.data }}>
        {(settings) => (
          <ListGroup>
            {CATEGORIES[role].map(({ name, ...row }) => (
              <SwitchRow
                key={name}
                {...row}
                disabled={!isOnline}
                value={settings[name]}
                onValueChange={(value) => saveSettings({ ...settings, [name]: value })}
              />
            ))}
          </ListGroup>
        )}
      </QueryState>
    </Screen>
  );
}
