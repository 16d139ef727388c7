import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { getAdapters } from '../../adapters';
import type { Schemas } from '../../api/types';
import { useAnnouncement } from '../../ui';
import { describeProgress } from '../bookings';

/** Announces each change of status, and opens Rate when the job is completed while the screen is open. */
export function useStatusFeedback(booking: Schemas['Booking']): void {
  const { id: bookingId, status } = booking;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [initialStatus] = useState(status);
  const hasChanged = status !== initialStatus;

  const { headline, message } = describeProgress(booking);
  useAnnouncement(`${headline}. ${message}`);

  useEffect(() => {
    if (hasChanged) getAdapters().system.playHaptic(status === 'failed' ? 'error' : 'success');
  }, [hasChanged, status]);

  // Waiting for focus keeps Rate from interrupting a chat.
  const shouldOpenRate = isFocused && hasChanged && status === 'completed' && !booking.review;
  useEffect(() => {
    if (shouldOpenRate) navigation.dispatch(StackActions.replace('Rate', { bookingId }));
  }, [shouldOpenRate, navigation, bookingId]);
}
