import type { ReactElement } from 'react';
import { usePlacesQuery } from '../../api/queries';
import { openDrawerScreen } from '../../navigation/routes';
import { colors } from '../../theme';
import { ListGroup, ListRow, SectionLabel } from '../../ui';

export function CustomerSection(): ReactElement {
  const placeLabels = usePlacesQuery().data?.map((place) => place.label) ?? [];
  return (
    <>
      <SectionLabel>Booking</SectionLabel>
      <ListGroup>
        <ListRow
          icon="location"
          title="Saved places"
          subtitle={placeLabels.slice(0, 3).join(', ') || 'Add your home'}
          onPress={() => openDrawerScreen('SavedPlaces')}
        />
        <ListRow
          icon="card"
          iconColor={colors.info}
          title="Saved cards"
          onPress={() => openDrawerScreen('SavedCards')}
        />
        <ListRow
          icon="repeat"
          iconColor={colors.success}
          title="Subscriptions"
          onPress={() => openDrawerScreen('Subscriptions')}
        />
      </ListGroup>
    </>
  );
}
