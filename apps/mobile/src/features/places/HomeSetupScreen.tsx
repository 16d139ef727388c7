import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Button, Column, DiscardGuard, SubmitButton, Text } from '../../ui';
import { PinAddress } from './PinAddress';
import { PinMapScreen } from './PinMapScreen';
import { PlaceFields } from './PlaceFields';
import { usePlaceForm } from './usePlaceForm';

export function HomeSetupScreen({ navigation }: ScreenProps<'HomeSetup'>): ReactElement {
  const openHome = (): void => navigation.replace('Main');
  const placeForm = usePlaceForm({ defaultLabel: 'Home', onSaved: openHome });
  return (
    <PinMapScreen
      pin={placeForm.pin}
      pinLabel="Your home"
      trailing={<Button label="Skip" variant="link" onPress={openHome} />}
      footer={
        <SubmitButton
          label="Save home"
          submission={placeForm.submission}
          disabled={!placeForm.canSubmit}
        />
      }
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
