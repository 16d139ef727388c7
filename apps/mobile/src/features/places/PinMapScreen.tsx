import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import {
  Icon,
  IconButton,
  MapPin,
  MapScreen,
  MapView,
  Row,
  Text,
  Touchable,
  type IconName,
} from '../../ui';
import { AddressSearchSheet } from './AddressSearchSheet';
import { LocationNotice } from './LocationNotice';
import { isLocationDenied, type LocationPin } from './useLocationPin';

interface PinMapScreenProps {
  pin: LocationPin;
  /** Names the marker for screen readers. */
  pinLabel: string;
  pinIcon?: IconName;
  /** Controls on either side of the search bar. */
  leading?: ReactNode;
  trailing?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A map whose pin moves by dragging, tapping, address search and GPS, above a panel. */
export function PinMapScreen({
  pin,
  pinLabel,
  pinIcon,
  leading,
  trailing,
  footer,
  children,
}: PinMapScreenProps): ReactElement {
  const [isSearching, setIsSearching] = useState(false);
  const marker = pin.point && {
    id: 'pin',
    coordinates: pin.point,
    label: pinLabel,
    view: <MapPin icon={pinIcon} />,
    anchor: 'bottom' as const,
    onDragEnd: pin.moveTo,
  };
  const locateButton = pin.isLocating ? (
    <ActivityIndicator aria-label="Finding you" color={colors.accent} style={styles.spinner} />
  ) : (
    <IconButton icon="locate" label="Use my location" onPress={pin.locate} />
  );

  return (
    <MapScreen
      map={
        <MapView
          markers={marker ? [marker] : []}
          focusPoints={pin.focus.point ? [pin.focus.point] : []}
          focusKey={pin.focus.key}
          onPress={pin.moveTo}
        />
      }
      header={
        <Row style={styles.header}>
          {leading}
          <Touchable onPress={() => setIsSearching(true)} style={styles.searchBar}>
            <Icon name="search" color={colors.textSecondary} />
            <Text color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              Search an area or landmark
            </Text>
          </Touchable>
          {trailing}
        </Row>
      }
      mapAction={!isLocationDenied(pin) && locateButton}
      footer={footer}
    >
      <LocationNotice pin={pin} />
      {children}
      <AddressSearchSheet
        visible={isSearching}
        near={pin.point}
        onSelect={pin.jumpTo}
        onClose={() => setIsSearching(false)}
      />
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  searchBar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.input,
  },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
