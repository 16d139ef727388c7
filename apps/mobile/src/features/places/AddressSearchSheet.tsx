import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import type { Schemas } from '../../api/types';
import type { Coordinates } from '../../lib/geo';
import { colors } from '../../theme';
import {
  BottomSheet,
  Column,
  EmptyState,
  ErrorBanner,
  ListGroup,
  ListRow,
  SkeletonList,
  Text,
  TextField,
} from '../../ui';
import { useAddressSearchQuery } from './geocoding';

const DEBOUNCE_MS = 250;

const KIND_STYLES = {
  area: { icon: 'map', iconColor: colors.info },
  landmark: { icon: 'business', iconColor: colors.warning },
  street: { icon: 'navigate', iconColor: colors.accentText },
} as const;

interface AddressSearchProps {
  /** Matches near this point come first. */
  near?: Coordinates;
  onSelect: (address: Schemas['Address']) => void;
}

function AddressSearch({ near, onSelect }: AddressSearchProps): ReactElement {
  const [text, setText] = useState('');
  const [searchText, setSearchText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSearchText(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  const query = useAddressSearchQuery(searchText, near);
  // The sheet stays at full height, so the field does not move as the results change.
  const { height } = useWindowDimensions();

  const renderResults = (): ReactElement => {
    if (searchText === '')
      return (
        <EmptyState
          icon="map"
          title="Search all of Ghana"
          message="Type an area, a street or a landmark, like Osu or East Legon."
        />
      );
    if (query.error) return <ErrorBanner error={query.error} onRetry={() => query.refetch()} />;
    if (!query.data) return <SkeletonList rowCount={3} />;
    if (query.data.length === 0)
      return (
        <EmptyState
          icon="search"
          title={`No match for “${searchText}”`}
          message="Check the spelling, or try the name of your area."
        />
      );
    return (
      <Column>
        <ListGroup>
          {query.data.map((address) => (
            <ListRow
              key={`${address.addressText} ${address.lat} ${address.lng}`}
              {...KIND_STYLES[address.kind]}
              title={address.name}
              subtitle={address.area}
              onPress={() => onSelect(address)}
            />
          ))}
        </ListGroup>
        <Text variant="caption" color="textSecondary" align="center">
          © OpenStreetMap contributors, GeoNames
        </Text>
      </Column>
    );
  };

  return (
    <>
      <TextField
        label="Area, street or landmark"
        hideLabel
        placeholder="Area, street or landmark"
        icon="search"
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        maxLength={200}
        value={text}
        onChangeText={setText}
        trailing={query.isFetching && <ActivityIndicator aria-hidden color={colors.accent} />}
      />
      <View style={{ minHeight: height }}>
        <View>{renderResults()}</View>
      </View>
    </>
  );
}

export function AddressSearchSheet({
  visible,
  near,
  onSelect,
  onClose,
}: AddressSearchProps & { visible: boolean; onClose: () => void }): ReactElement {
  return (
    <BottomSheet visible={visible} title="Find an address" onClose={onClose}>
      <AddressSearch
        near={near}
        onSelect={(address) => {
          onSelect(address);
          onClose();
        }}
      />
    </BottomSheet>
  );
}
