import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { usePlacesQuery } from '../../api/queries';
import type { ScreenProps } from '../../navigation/routes';
import { updateDraft } from '../../stores/bookingDraft';
import { useUser } from '../../stores/session';
import { Button, Chip, DiscardGuard, IconButton, Row, Text, TextField } from '../../ui';
import { PinAddress } from '../places/PinAddress';
import { PinMapScreen } from '../places/PinMapScreen';
import { getPlaceIcon } from '../places/placeIcon';
import { useLocationPin } from '../places/useLocationPin';
import { hasDropPoint } from '../services';
import { toPlanLocation, useBookingPlan } from './bookingPlan';
import { tripPoints } from './tripPoints';

const TRIP_QUESTIONS = { pickup: 'Where do we pick up?', drop: 'Where is it going?' };

export function LocationPickerScreen({
  navigation,
  route,
}: ScreenProps<'LocationPicker'>): ReactElement {
  const { target } = route.params;
  const plan = useBookingPlan();
  const places = usePlacesQuery().data ?? [];
  const signUpLocation = useUser().location;
  const current = plan[target];
  const pin = useLocationPin(current ?? plan.pickup ?? signUpLocation);
  const initialLandmark = current?.placeId ? '' : (current?.landmark ?? '');
  const [landmark, setLandmark] = useState(initialLandmark);
  const [isConfirmed, setIsConfirmed] = useState(false);

  const locateCustomer = useEffectEvent(() => {
    if (!plan.pickup && target === 'pickup') pin.locate();
  });
  useEffect(() => locateCustomer(), []);
  // Leaves only after a render has turned DiscardGuard off.
  useEffect(() => {
    if (isConfirmed) navigation.goBack();
  }, [isConfirmed, navigation]);

  const { location } = pin;
  const isAtPin = (point: { lat: number; lng: number } | undefined): boolean =>
    point?.lat === location?.lat && point?.lng === location?.lng;
  const selectedPlace = places.find(isAtPin);
  const isDropAtPickup = target === 'drop' && isAtPin(plan.pickup);
  const isTrip = hasDropPoint(plan.service);
  const { label, icon } = tripPoints[target];

  const confirmLocation = (): void => {
    const oneOffLocation = { ...location, landmark: landmark.trim() || undefined };
    updateDraft({ [target]: selectedPlace ? toPlanLocation(selectedPlace) : oneOffLocation });
    setIsConfirmed(true);
  };

  return (
    <PinMapScreen
      pin={pin}
      pinLabel={isTrip ? label : 'Location'}
      pinIcon={icon}
      leading={<IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />}
      footer={
        <Button
          label={`Confirm ${isTrip ? label.toLowerCase() : 'location'}`}
          disabled={!location || isDropAtPickup}
          onPress={confirmLocation}
        />
      }
    >
      <Text role="heading" variant="title">
        {isTrip ? TRIP_QUESTIONS[target] : 'Where should we come?'}
      </Text>
      {isDropAtPickup ? (
        <Text color="textSecondary">Search, or tap the map to move the pin to the drop point.</Text>
      ) : (
        <PinAddress pin={pin} />
      )}
      {places.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <Row role="radiogroup" aria-label="Saved places" gap="sm">
            {places.map((place) => (
              <Chip
                key={place.id}
                label={place.label}
                icon={getPlaceIcon(place.label)}
                selected={place === selectedPlace && !isDropAtPickup}
                onPress={() => pin.jumpTo(place)}
              />
            ))}
          </Row>
        </ScrollView>
      )}
      {target === 'pickup' && !selectedPlace && (
        <TextField
          label="Landmark (optional)"
          hideLabel
          placeholder="Landmark (optional)"
          icon="flag-outline"
          returnKeyType="done"
          maxLength={200}
          value={landmark}
          onChangeText={setLandmark}
        />
      )}
      <DiscardGuard enabled={landmark !== initialLandmark && !isConfirmed} />
    </PinMapScreen>
  );
}
