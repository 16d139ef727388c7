import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getAdapters } from '../../adapters';
import { hasErrorCode } from '../../api/ApiError';
import { sendJson } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import { useIsOnline } from '../../stores/connection';
import { Button, OfflineBanner, Row, showToast } from '../../ui';
import { refreshJobs, removeOpenJob, storeJob } from './queries';

// A toast, because a refused offer leaves the list together with its card.
function reportFailure(error: unknown): void {
  const isGone = hasErrorCode(error, 'not_found', 'status_transition_invalid');
  showToast(isGone ? 'This offer is no longer available.' : getErrorMessage(error), 'error');
  getAdapters().system.playHaptic('error');
  void refreshJobs();
}

interface OfferActionsProps {
  bookingId: string;
  onAccepted?: () => void;
  onDeclined?: () => void;
}

export function OfferActions({
  bookingId,
  onAccepted,
  onDeclined,
}: OfferActionsProps): ReactElement {
  const isOnline = useIsOnline();
  const path = `/bookings/${bookingId}`;
  const accept = useMutation({
    mutationFn: () =>
      sendJson<Schemas['Booking']>('post', `${path}/status`, { status: 'assigned' }),
    onSuccess: (job) => {
      getAdapters().system.playHaptic('success');
      storeJob(job);
      onAccepted?.();
    },
    onError: reportFailure,
  });
  const decline = useMutation({
    mutationFn: () => sendJson('post', `${path}/decline`),
    onSuccess: () => {
      removeOpenJob(bookingId);
      onDeclined?.();
    },
    onError: reportFailure,
  });

  return (
    <>
      <OfflineBanner message="You need a connection to answer this offer." />
      <Row align="stretch">
        <Button
          variant="outline"
          label="Decline"
          loading={decline.isPending}
          disabled={!isOnline || accept.isPending}
          onPress={() => decline.mutate()}
          style={styles.decline}
        />
        <Button
          label="Accept"
          loading={accept.isPending}
          disabled={!isOnline || decline.isPending}
          onPress={() => accept.mutate()}
          style={styles.accept}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ decline: { flexGrow: 1 }, accept: { flexGrow: 4 } });
