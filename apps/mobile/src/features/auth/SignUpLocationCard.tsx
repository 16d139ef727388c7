import { useState, type ReactElement } from 'react';
import { Button, Column, HeroCard, IconTile, Row, Text } from '../../ui';
import { AddressSearchSheet } from '../places/AddressSearchSheet';
import { LocationNotice } from '../places/LocationNotice';
import { PinAddress } from '../places/PinAddress';
import { isLocationDenied, type LocationPin } from '../places/useLocationPin';

export function SignUpLocationCard({ pin }: { pin: LocationPin }): ReactElement {
  const [isSearching, setIsSearching] = useState(false);
  return (
    <HeroCard>
      {pin.point ? (
        <PinAddress pin={pin} />
      ) : (
        <Row>
          <IconTile name="location" />
          <Column fill gap="none">
            <Text variant="bodyStrong">Where are you?</Text>
            <Text variant="caption" color="textSecondary">
              We use it to find drivers near you.
            </Text>
          </Column>
        </Row>
      )}
      {!pin.point && <LocationNotice pin={pin} />}
      <Row gap="sm" wrap>
        {!isLocationDenied(pin) && (
          <Button
            label="Use GPS"
            icon="locate"
            variant="outline"
            loading={pin.isLocating}
            onPress={pin.locate}
            style={{ flexGrow: 1 }}
          />
        )}
        <Button
          label="Search"
          icon="search"
          variant="outline"
          onPress={() => setIsSearching(true)}
          style={{ flexGrow: 1 }}
        />
      </Row>
      <AddressSearchSheet
        visible={isSearching}
        near={pin.point}
        onSelect={pin.jumpTo}
        onClose={() => setIsSearching(false)}
      />
    </HeroCard>
  );
}
