import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSubscriptionsQuery } from '../../api/queries';
import type { Schemas } from '../../api/types';
import { formatDateTime } from '../../lib/dates';
import { openDrawerScreen } from '../../navigation/routes';
import { colors } from '../../theme';
import { ListGroup, ListRow } from '../../ui';
import { listPickupTimes } from '../subscriptions/schedule';

function describeNextPickup(subscription: Schemas['Subscription']): string {
  const [nextPickup] = listPickupTimes(subscription);
  if (nextPickup) return `Next: ${formatDateTime(nextPickup)}`;
  return subscription.pauseReason === 'balance_insufficient'
    ? 'Paused: top up to resume'
    : 'Paused';
}

export function SubscriptionShortcut(): ReactElement | null {
  const navigation = useNavigation();
  const { data: subscriptions } = useSubscriptionsQuery();
  if (!subscriptions) return null;
  const subscription =
    subscriptions.find(({ status }) => status === 'active') ??
    subscriptions.find(({ status }) => status === 'paused');

  return (
    <ListGroup>
      {subscription ? (
        <ListRow
          icon="repeat"
          iconColor={subscription.status === 'active' ? colors.success : colors.warning}
          title={subscription.frequency === 'weekly' ? 'Weekly pickup' : 'Fortnightly pickup'}
          subtitle={describeNextPickup(subscription)}
          onPress={() => openDrawerScreen('Subscriptions')}
        />
      ) : (
        <ListRow
          icon="repeat"
          iconColor={colors.success}
          title="Set up a regular pickup"
          subtitle="Every week or every 2 weeks"
          onPress={() => navigation.navigate('SubscriptionForm')}
        />
      )}
    </ListGroup>
  );
}
