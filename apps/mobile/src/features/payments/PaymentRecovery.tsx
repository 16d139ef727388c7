import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { isTransientError } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessages';
import { formatAmount } from '../../lib/money';
import { navigationRef } from '../../navigation/routes';
import { useDraftStore } from '../../stores/bookingDraft';
import { ConfirmDialog, showToast } from '../../ui';
import { usePaymentStore } from './paymentStore';
import { sendPayment, useIsSendingPayment } from './sendPayment';
import { useTrackedPaymentCompletion } from './useTrackedPaymentCompletion';

async function restorePayment(): Promise<void> {
  await useDraftStore.persist.rehydrate();
  await usePaymentStore.persist.rehydrate();
  const paymentId = usePaymentStore.getState().trackedPayment?.id;
  if (paymentId) navigationRef.navigate('PaymentProgress', { paymentId });
}

/** Reopens the payment that a restart interrupted, and offers to repeat one that got no response. */
export function PaymentRecovery(): ReactElement | null {
  useEffect(() => void restorePayment(), []);
  useTrackedPaymentCompletion();
  const request = usePaymentStore((state) => state.unconfirmedRequest);
  const isSending = useIsSendingPayment();
  const retry = useMutation({
    mutationFn: sendPayment,
    onError: (error) => {
      if (!isTransientError(error)) showToast(getErrorMessage(error), 'error');
    },
  });
  if (!request || (isSending && !retry.isPending)) return null;

  const amountGhs =
    request.path === '/checkouts' ? request.body.expectedTotalGhs : request.body.amountGhs;
  return (
    <ConfirmDialog
      visible
      title="Finish your payment"
      message={`We couldn’t confirm your ${formatAmount(amountGhs)} payment. It’s safe to try again: you can only be charged once.`}
      confirmLabel="Try again"
      loading={retry.isPending}
      error={isTransientError(retry.error) && retry.error}
      onConfirm={() => retry.mutate(request)}
      onCancel={() => {
        retry.reset();
        usePaymentStore.setState({ unconfirmedRequest: undefined });
      }}
    />
  );
}
