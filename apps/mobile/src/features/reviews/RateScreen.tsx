import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { getAdapters } from '../../adapters';
import type { Schemas } from '../../api/types';
import { formatDate } from '../../lib/dates';
import type { ScreenProps } from '../../navigation/routes';
import { useIsOnline } from '../../stores/connection';
import {
  Avatar,
  Button,
  Card,
  Column,
  DiscardGuard,
  FormTextField,
  Header,
  OfflineBanner,
  Screen,
  showToast,
  SubmitButton,
  Text,
  useFormSubmission,
} from '../../ui';
import { BookingLoader, getDriverFirstName } from '../bookings';
import { CompletionSummary } from './CompletionSummary';
import { MAX_COMMENT_CHARACTERS, reviewSchema, saveReview } from './review';
import { StarPicker } from './StarPicker';

function ReviewForm({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const { id: bookingId, review, driver } = booking;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const form = useForm({
    resolver: zodResolver(reviewSchema),
    defaultValues: { stars: review?.stars ?? 0, comment: review?.comment ?? '' },
  });
  const submission = useFormSubmission(form, {
    send: (input) => saveReview(booking, input),
    onSuccess: () => {
      getAdapters().system.playHaptic('success');
      showToast('Thanks for your rating', 'success');
      navigation.goBack();
    },
  });

  return (
    <Screen
      header={<Header navigationButton="close" />}
      footer={
        <>
          <OfflineBanner message="You need a connection to send your rating." />
          <SubmitButton
            label={review ? 'Update rating' : 'Submit rating'}
            disabled={!isOnline}
            submission={submission}
          />
        </>
      }
    >
      <CompletionSummary booking={booking} />
      <Card>
        <Column gap="sm" align="center">
          {driver && <Avatar name={driver.name} size={56} />}
          <Text variant="cardTitle" align="center">
            How was {getDriverFirstName(booking)}?
          </Text>
          <Controller
            control={form.control}
            name="stars"
            render={({ field, fieldState }) => (
              <StarPicker
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        </Column>
      </Card>
      <FormTextField
        control={form.control}
        name="comment"
        label="Comment (optional)"
        placeholder="What went well, or what could be better?"
        hint={review && `You can change your rating until ${formatDate(review.editableUntil)}.`}
        multiline
        characterLimit={MAX_COMMENT_CHARACTERS}
      />
      <Button
        variant="link"
        label="Report a problem"
        onPress={() => navigation.navigate('ReportProblem', { bookingId })}
      />
      <DiscardGuard enabled={Boolean(form.formState.dirtyFields.comment) && submission.isUnsent} />
    </Screen>
  );
}

export function RateScreen({ route }: ScreenProps<'Rate'>): ReactElement {
  return (
    <BookingLoader bookingId={route.params.bookingId} title="Rate your driver">
      {(booking) => <ReviewForm key={booking.id} booking={booking} />}
    </BookingLoader>
  );
}
