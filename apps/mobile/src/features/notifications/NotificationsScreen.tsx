import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatDay } from '../../lib/dates';
import { useUser } from '../../stores/session';
import {
  EmptyState,
  Header,
  IconButton,
  PaginatedList,
  Screen,
  useLastUpdatedLabel,
} from '../../ui';
import { NotificationRow } from './NotificationRow';
import { NotificationsOffBanner } from './NotificationsOffBanner';
import { useInbox } from './useInbox';

const EMPTY_MESSAGES = {
  customer: 'News about your bookings, messages and refunds will appear here.',
  driver: 'New job offers and messages from customers will appear here.',
};

export function NotificationsScreen(): ReactElement {
  const navigation = useNavigation();
  const { role } = useUser();
  const query = useInbox();
  return (
    <Screen
      scroll={false}
      header={
        <Header
          navigationButton="menu"
          title="Notifications"
          subtitle={useLastUpdatedLabel(query)}
          trailing={
            <IconButton
              icon="options-outline"
              label="Notification settings"
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          }
        />
      }
    >
      <PaginatedList
        query={query}
        header={
          <NotificationsOffBanner message="Notifications are off. You only see updates while Soako is open." />
        }
        getSectionTitle={(notification) => formatDay(notification.createdAt)}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={
          <EmptyState icon="notifications" title="Nothing new yet" message={EMPTY_MESSAGES[role]} />
        }
      />
    </Screen>
  );
}
