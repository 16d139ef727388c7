import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useBookingQuery } from '../../api/bookingQueries';
import { useIsUploadingPhoto } from '../../api/media';
import type { ScreenProps } from '../../navigation/routes';
import { useIsOnline } from '../../stores/connection';
import {
  Button,
  DiscardGuard,
  ErrorBanner,
  FieldError,
  FormTextField,
  Header,
  ListGroup,
  OfflineBanner,
  PhotoField,
  RadioRow,
  Screen,
  SectionLabel,
  showToast,
  useFormSubmission,
} from '../../ui';
import { describeBooking } from '../services';
import {
  createProblemReport,
  MAX_NOTE_CHARACTERS,
  problemReportSchema,
  reasonOptions,
  REASONS,
} from './problemReport';

export function ReportProblemScreen({
  navigation,
  route,
}: ScreenProps<'ReportProblem'>): ReactElement {
  const { bookingId } = route.params;
  const booking = useBookingQuery(bookingId).data;
  const isOnline = useIsOnline();
  const isUploadingPhoto = useIsUploadingPhoto();
  const form = useForm({
    resolver: zodResolver(problemReportSchema),
    defaultValues: { reason: undefined, note: '', photoUrl: '' },
  });
  const submission = useFormSubmission(form, {
    send: (input) => createProblemReport(bookingId, input),
    onSuccess: () => {
      showToast('Report sent. We’ll tell you the outcome.', 'success');
      navigation.goBack();
    },
  });

  return (
    <Screen
      header={
        <Header
          title="Report a problem"
          subtitle={booking && `${describeBooking(booking)} · ${booking.reference}`}
        />
      }
      footer={
        <>
          <OfflineBanner message="You need a connection to send your report." />
          <ErrorBanner error={submission.error} />
          <FieldError message={form.formState.errors.reason?.message} />
          <Button
            label="Send report"
            disabled={!isOnline || isUploadingPhoto}
            loading={submission.isPending}
            onPress={submission.submit}
          />
        </>
      }
    >
      <SectionLabel>What went wrong?</SectionLabel>
      <Controller
        control={form.control}
        name="reason"
        render={({ field }) => (
          <ListGroup role="radiogroup" aria-label="What went wrong?">
            {REASONS.map((reason) => (
              <RadioRow
                key={reason}
                {...reasonOptions[reason]}
                selected={field.value === reason}
                onPress={() => field.onChange(reason)}
              />
            ))}
          </ListGroup>
        )}
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Tell us more"
        placeholder="What happened, and when?"
        multiline
        characterLimit={MAX_NOTE_CHARACTERS}
      />
      <SectionLabel>Photo (optional)</SectionLabel>
      <Controller
        control={form.control}
        name="photoUrl"
        render={({ field }) => (
          <PhotoField
            label="Problem photo"
            urls={field.value ? [field.value] : []}
            onChange={([url]) => field.onChange(url ?? '')}
          />
        )}
      />
      <DiscardGuard enabled={form.formState.isDirty && submission.isUnsent} />
    </Screen>
  );
}
