import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { usePlacesQuery } from '../../api/queries';
import type { Schemas } from '../../api/types';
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
import { DeletePlaceDialog } from './DeletePlaceDialog';
import { PlaceCard } from './PlaceCard';

export function SavedPlacesScreen(): ReactElement {
  const navigation = useNavigation();
  const query = usePlacesQuery();
  const isOnline = useIsOnline();
  const [placeToDelete, setPlaceToDelete] = useState<Schemas['Place']>();
  return (
    <Screen
      header={
        <Header
          title="Saved places"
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
              label="Add a place"
              icon="add"
              disabled={!isOnline}
              onPress={() => navigation.navigate('PlaceForm')}
            />
          </>
        )
      }
    >
      <QueryState
        query={query}
        empty={
          <EmptyState
            icon="home"
            title="No saved places yet"
            message="Save your home once, and drivers will find your gate every time."
          />
        }
      >
        {(places) =>
          places.map((place) => (
            <PlaceCard key={place.id} place={place} onDelete={() => setPlaceToDelete(place)} />
          ))
        }
      </QueryState>
      {placeToDelete && (
        <DeletePlaceDialog place={placeToDelete} onClose={() => setPlaceToDelete(undefined)} />
      )}
    </Screen>
  );
}
