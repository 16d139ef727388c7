import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';
import { createItemSaver } from '../../api/createItemSaver';
import { useIsUploadingPhoto } from '../../api/media';
import type { Schemas } from '../../api/types';
import { limitCharacters } from '../../lib/validation';
import { useUser } from '../../stores/session';
import { showToast, useFormSubmission, type FormSubmission } from '../../ui';
import { refetchPlaces } from './placeRequests';
import { useLocationPin, type LocationPin } from './useLocationPin';

const schema = z.object({
  label: z.string().check(z.trim(), z.minLength(1, 'Give this place a name.'), limitCharacters(40)),
  landmark: z.string().check(z.trim(), limitCharacters(200)),
  // The server checks its form, because only the server normalises it.
  ghanaPostGps: z.string().check(z.trim()),
  photoUrls: z.array(z.string()),
});

export interface PlaceForm {
  form: UseFormReturn<z.infer<typeof schema>>;
  pin: LocationPin;
  submission: FormSubmission;
  /** The pin has an address and no photo is still uploading. */
  canSubmit: boolean;
  hasUnsavedChanges: boolean;
}

interface PlaceFormOptions {
  /** The place to edit. A new place starts at the sign-up location. */
  place?: Schemas['Place'];
  defaultLabel?: string;
  onSaved: () => void;
}

export function usePlaceForm({ place, defaultLabel = '', onSaved }: PlaceFormOptions): PlaceForm {
  const user = useUser();
  const pin = useLocationPin(place ?? user.location);
  const isUploadingPhoto = useIsUploadingPhoto();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      label: place?.label ?? defaultLabel,
      landmark: place?.landmark ?? '',
      ghanaPostGps: place?.ghanaPostGps ?? '',
      photoUrls: place?.photoUrl ? [place.photoUrl] : [],
    },
  });
  const [savePlace] = useState(() => createItemSaver<Schemas['PlaceInput']>('/places', place?.id));
  const { isDirty } = form.formState;
  const submission = useFormSubmission(form, {
    send: async ({ photoUrls, ...values }) => {
      if (!pin.location) throw new Error('the place was submitted before its pin had an address');
      await savePlace({ ...values, ...pin.location, photoUrl: photoUrls[0] });
      await refetchPlaces();
    },
    onSuccess: ({ label }) => {
      showToast(`${label} saved`);
      onSaved();
    },
    errorFields: { ghana_post_gps_invalid: 'ghanaPostGps' },
  });
  return {
    form,
    pin,
    submission,
    canSubmit: pin.location !== undefined && !isUploadingPhoto,
    hasUnsavedChanges: (isDirty || pin.hasMoved) && submission.isUnsent,
  };
}
