import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { usePlacesQuery } from '../../api/queries';
import type { ScreenProps } from '../../navigation/routes';
import { Chip, DiscardGuard, FormTextField, IconButton, Row, SubmitButton, Text } from '../../ui';
import { PinAddress } from './PinAddress';
import { PinMapScreen } from './PinMapScreen';
import { PlaceFields } from './PlaceFields';
import { getPlaceIcon, PLACE_PRESETS } from './placeIcon';
import { usePlaceForm } from './usePlaceForm';

export function PlaceFormScreen({ navigation, route }: ScreenProps<'PlaceForm'>): ReactElement {
  // A place is edited from the list, so the list is already in the cache.
  const places = usePlacesQuery().data;
  const place = places?.find(({ id }) => id === route.params?.placeId);
  const placeForm = usePlaceForm({
    place,
    defaultLabel: places?.length === 0 ? 'Home' : '',
    onSaved: navigation.goBack,
  });
  const { form, pin } = placeForm;
  const label = useWatch({ control: form.control, name: 'label' });

  return (
    <PinMapScreen
      pin={pin}
      pinLabel="This place"
      pinIcon={getPlaceIcon(label)}
      leading={<IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />}
      footer={
        <SubmitButton
          label="Save place"
          submission={placeForm.submission}
          disabled={!placeForm.canSubmit}
        />
      }
    >
      <Text role="heading" variant="title">
        {place ? 'Edit place' : 'Add a place'}
      </Text>
      <PinAddress pin={pin} />
      <FormTextField
        control={form.control}
        name="label"
        label="Name"
        icon="bookmark-outline"
        placeholder="Mum’s house"
        returnKeyType="done"
      />
      {label === '' && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
        >
          <Row gap="sm">
            {PLACE_PRESETS.map((preset) => (
              <Chip
                key={preset.label}
                {...preset}
                onPress={() =>
                  form.setValue('label', preset.label, { shouldDirty: true, shouldValidate: true })
                }
              />
            ))}
          </Row>
        </ScrollView>
      )}
      <PlaceFields form={form} />
      <DiscardGuard enabled={placeForm.hasUnsavedChanges} />
    </PinMapScreen>
  );
}
