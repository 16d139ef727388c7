import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Button, Column, DiscardGuard, Text } from '../../ui';
import { PinAddress } from './PinAddress';
import { PinMapScreen } from './PinMapScreen';
import { PlaceFields, SavePlaceButton } from './PlaceFields';
import { usePlaceForm } from './usePlaceForm';

export function HomeSetupScreen({ navigation }: ScreenProps<'HomeSetup'>): ReactElement {
  const openHome = (): void => navigation.replace('Main');
  const placeForm = usePlaceForm({ defaultLabel: 'Home', onSaved: openHome });
  return (
    <PinMapScreen
      pin={placeForm.pin}
      pinLabel="Your home"
      trailing={<Button label="Skip" variant="link" onPress={openHome} />}
      footer={<SavePlaceButton label="Save home" placeForm={placeForm} />}
    >
      <Column gap="none">
        <Text role="heading" variant="title">
          Where is home?
        </Text>
        <Text variant="caption" color="textSecondary">
          Tap the map, or hold and drag the pin to your gate.
        </Text>
      </Column>
      <PinAddress pin={placeForm.pin} />
      <PlaceFields form={placeForm.form} />
      <DiscardGuard enabled={placeForm.hasUnsavedChanges} />
    </PinMapScreen>
  );
}
