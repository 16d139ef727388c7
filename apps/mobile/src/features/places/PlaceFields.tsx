import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { Column, FormTextField, PhotoField, Text } from '../../ui';
import type { PlaceForm } from './usePlaceForm';

/** What helps a driver find the gate. */
export function PlaceFields({ form }: Pick<PlaceForm, 'form'>): ReactElement {
  return (
    <>
      <FormTextField
        control={form.control}
        name="landmark"
        label="Landmark (optional)"
        icon="flag-outline"
        placeholder="Gate colour, what’s nearby"
        returnKeyType="done"
      />
      <Column gap="xs">
        <Text variant="captionStrong" color="textSecondary">
          House photo (optional) · Only your driver sees it
        </Text>
        <Controller
          control={form.control}
          name="photoUrls"
          render={({ field }) => (
            <PhotoField label="House photo" urls={field.value} onChange={field.onChange} />
          )}
        />
      </Column>
      <FormTextField
        control={form.control}
        name="ghanaPostGps"
        label="GhanaPostGPS address (optional)"
        icon="grid-outline"
        placeholder="GA-059-3733"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={20}
        returnKeyType="done"
      />
    </>
  );
}
