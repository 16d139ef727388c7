import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type UseFormSetValue } from 'react-hook-form';
import * as z from 'zod/mini';
import { createItemSaver } from '../../api/createItemSaver';
import { errorMessages } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import { getNow } from '../../lib/dates';
import { showToast, useFormSubmission, type FormSubmission } from '../../ui';
import { getScheduleError } from '../booking/schedule';
import { requestAlertPermissionOnce } from '../notifications';
import { getFirstPickupTime } from './schedule';
import { refetchSubscriptions } from './subscriptionRequests';

const schema = z
  .object({
    placeId: z.string(),
    size: z.enum(['small', 'large']),
    weekday: z.number(),
    frequency: z.enum(['weekly', 'fortnightly']),
    timeOfDay: z.string(),
    contactless: z.boolean(),
  })
  .check(
    z.refine(
      (schedule) => {
        const now = getNow();
        return !getScheduleError(getFirstPickupTime(schedule, now), now);
      },
      { path: ['timeOfDay'], error: errorMessages.schedule_outside_hours },
    ),
  );

type SubscriptionValues = z.infer<typeof schema>;

export interface SubscriptionForm {
  values: SubscriptionValues;
  setValue: UseFormSetValue<SubscriptionValues>;
  timeError: string | undefined;
  submission: FormSubmission;
  hasUnsavedChanges: boolean;
}

const DEFAULT_VALUES = {
  size: 'small',
  weekday: 4,
  frequency: 'weekly',
  timeOfDay: '07:00',
  contactless: false,
} as const;

export function useSubscriptionForm(
  subscription: Schemas['Subscription'] | undefined,
  defaultPlaceId: string,
  onSaved: () => void,
): SubscriptionForm {
  const defaultValues = { ...DEFAULT_VALUES, placeId: defaultPlaceId, ...subscription };
  const form = useForm<SubscriptionValues>({ resolver: zodResolver(schema), defaultValues });
  const values = { ...defaultValues, ...useWatch({ control: form.control }) };
  const { errors, isDirty } = form.formState;
  const [saveSubscription] = useState(() =>
    createItemSaver<Schemas['SubscriptionInput']>('/subscriptions', subscription?.id),
  );
  const submission = useFormSubmission(form, {
    send: async (input) => {
      await saveSubscription(input);
      await refetchSubscriptions();
    },
    onSuccess: () => {
      showToast(subscription ? 'Subscription saved' : 'Subscription started');
      // A subscriber may never open Tracking, which asks every other customer.
      void requestAlertPermissionOnce();
      onSaved();
    },
  });
  return {
    values,
    setValue: (name, value) =>
      form.setValue(name, value, { shouldDirty: true, shouldValidate: true }),
    timeError: errors.timeOfDay?.message,
    submission,
    hasUnsavedChanges: isDirty && submission.isUnsent,
  };
}
