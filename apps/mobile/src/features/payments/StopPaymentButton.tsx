import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { sendJson } from '../../api/client';
import type { Schemas } from '../../api/types';
import { useIsOnline } from '../../stores/connection';
import { Button, ConfirmDialog } from '../../ui';
import { cachePayment } from './queries';

interface StopPaymentButtonProps {
  paymentId: string;
  /** Not called when the payment turns out to have succeeded. */
  onStopped: () => void;
}

export function StopPaymentButton({ paymentId, onStopped }: StopPaymentButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useMutation({
    mutationFn: () => sendJson<Schemas['Payment']>('post', `/payments/${paymentId}/cancel`),
    onSuccess: (payment) => {
      cachePayment(payment);
      if (payment.status === 'failed') onStopped();
    },
  });
  return (
    <>
      <Button
        label="Pay another way"
        variant="outline"
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title="Stop this payment?"
        message="If you have already approved it, the money goes to your wallet when it arrives."
        confirmLabel="Stop payment"
        cancelLabel="Keep waiting"
        destructive
        loading={cancellation.isPending}
        error={cancellation.error}
        onConfirm={() => cancellation.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
