import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useSubscriptionsQuery } from '../../api/queries';
import { useIsOnline } from '../../stores/connection';
import {
  Button,
  EmptyState,
  Header,
  OfflineBadge,
  OfflineBanner,
  QueryState,
  Screen,
  useLastUpdatedLabel,
} from '../../ui';
import { NotificationsOffBanner } from '../notifications';
import { SubscriptionCard } from './SubscriptionCard';
import { SubscriptionDialog, type SubscriptionChange } from './SubscriptionDialog';
import { WalletRow } from './SubscriptionFunding';

export function SubscriptionsScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useSubscriptionsQuery();
  const isOnline = useIsOnline();
  const [change, setChange] = useState<SubscriptionChange>();
  return (
    <Screen
      header={
        <Header
          title="Subscriptions"
          subtitle={useLastUpdatedLabel(query)}
          navigationButton="menu"
          trailing={<OfflineBadge />}
        />
      }
      onRefresh={query.refetch}
      footer={
        query.data && (
          <>
            <OfflineBanner message="You need a connection to make changes." />
            <Button
              label="New subscription"
              icon="add"
              variant={query.data.length === 0 ? 'primary' : 'outline'}
              disabled={!isOnline}
              onPress={() => navigation.navigate('SubscriptionForm')}
            />
          </>
        )
      }
    >
      <QueryState
        query={query}
        empty={
          <EmptyState
            vehicle="rubbish"
            title="Never miss bin day"
            message="Pick a day and we’ll come every week or every 2 weeks. Skip or stop any time."
          />
        }
      >
        {(subscriptions) => (
          <>
            <NotificationsOffBanner
              asksOnMount
              message="Notifications are off. We can’t warn you when your balance is low."
            />
            {subscriptions.map((subscription, index) => (
              <SubscriptionCard
                key={subscription.id}
                subscription={subscription}
                isHero={index === 0}
                onAction={(action) => setChange({ action, subscription })}
              />
            ))}
            <WalletRow />
          </>
        )}
      </QueryState>
      {change && <SubscriptionDialog change={change} onClose={() => setChange(undefined)} />}
    </Screen>
  );
}
