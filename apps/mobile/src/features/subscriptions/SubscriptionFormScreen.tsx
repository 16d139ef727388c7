import type { ReactElement } from 'react';
import { usePlacesQuery, useSubscriptionsQuery } from '../../api/queries';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState, Header, QueryState, Screen, Vehicle } from '../../ui';
import { SubscriptionEditor } from './SubscriptionEditor';

export function SubscriptionFormScreen({
  navigation,
  route,
}: ScreenProps<'SubscriptionForm'>): ReactElement {
  const placesQuery = usePlacesQuery();
  // A subscription is edited from the list, so the list is already in the cache.
  const subscription = useSubscriptionsQuery().data?.find(
    ({ id }) => id === route.params?.subscriptionId,
  );
  const header = (
    <Header
      title={subscription ? 'Edit subscription' : 'New subscription'}
      subtitle="Regular rubbish pickup"
      trailing={<Vehicle kind="rubbish" width={68} />}
    />
  );
  const places = placesQuery.data ?? [];
  const [defaultPlace] = places;

  return defaultPlace ? (
    <SubscriptionEditor
      header={header}
      subscription={subscription}
      places={places}
      defaultPlaceId={defaultPlace.id}
    />
  ) : (
    <Screen header={header}>
      <QueryState query={placesQuery}>
        {() => (
          <EmptyState
            icon="home"
            title="Where should we collect?"
            message="Save a place first, then choose your pickup day."
            action={{ label: 'Add a place', onPress: () => navigation.navigate('PlaceForm') }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
