import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { sendJson } from '../../api/client';
import { invalidateKeys, queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { formatAmount } from '../../lib/money';
import { useIsOnline } from '../../stores/connection';
import { Button, ConfirmDialog } from '../../ui';
import { isCancellable, isRefundable } from '../bookings';

/** Stays mounted in every status, so that its dialog can explain a cancellation that came too late. */
export function CancelBookingButton({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useMutation({
    mutationFn: () => sendJson<Schemas['Booking']>('post', `/bookings/${booking.id}/cancel`),
    onSuccess: (cancelled) => {
      queryClient.setQueryData(queryKeys.booking(booking.id), cancelled);
      setIsConfirming(false);
    },
    onSettled: () => {
      void invalidateKeys(queryKeys.bookings, queryKeys.wallet);
    },
  });

  return (
    <>
      {isCancellable(booking.status) && (
        <Button
          variant="destructiveLink"
          label={isOnline ? 'Cancel booking' : 'Reconnect to cancel'}
          disabled={!isOnline}
          onPress={() => {
            cancellation.reset();
            setIsConfirming(true);
          }}
        />
      )}
      <ConfirmDialog
        visible={isConfirming && booking.status !== 'cancelled'}
        destructive
        title="Cancel this booking?"
        message={
          isRefundable(booking)
            ? `${formatAmount(booking.totalGhs)} goes back to your wallet straight away.`
            : 'You haven’t paid anything, and cancelling is free.'
        }
        confirmLabel="Yes, cancel booking"
        cancelLabel="Keep booking"
        loading={cancellation.isPending}
        error={cancellation.error}
        onConfirm={() => cancellation.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
