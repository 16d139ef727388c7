import { useEffect } from 'react';
import { getAdapters } from '../../adapters';
import { sendJson } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessages';
import { invalidateKeys, queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { formatAmount } from '../../lib/money';
import { showToast } from '../../ui';
import { finishCheckout, isCurrentRoute, openPaidBooking } from './paymentNavigation';
import { untrackPayment, usePaymentStore, type PaymentRequest } from './paymentStore';
import { useTrackedPayment } from './queries';

const BOOKING_FLOW_ROUTES = [
  'ServiceForm',
  'LocationPicker',
  'DriverSelect',
  'Checkout',
  'TopUp',
  'PaymentProgress',
];

async function resumeSubscriptionAfterTopUp(subscriptionId: string): Promise<void> {
  try {
    await sendJson('post', `/subscriptions/${subscriptionId}/resume`);
    showToast('Your subscription is active again.');
  } catch (error) {
    showToast(`Your subscription is still paused. ${getErrorMessage(error)}`, 'error');
  }
  await queryClient.invalidateQueries({ queryKey: queryKeys.subscriptions });
}

function completePayment(payment: Schemas['Payment'], request: PaymentRequest): void {
  untrackPayment(payment.id);
  void invalidateKeys(queryKeys.wallet, queryKeys.cards);

  if (request.path === '/checkouts') {
    if (payment.bookingId && isCurrentRoute(...BOOKING_FLOW_ROUTES))
      openPaidBooking(payment.bookingId);
    finishCheckout(request.body.service);
    showToast('Payment received. Your booking is in.');
    return;
  }
  getAdapters().system.playHaptic('success');
  if (!isCurrentRoute('PaymentProgress'))
    showToast(`${formatAmount(payment.amountGhs)} was added to your wallet.`);
  if (request.resumeSubscriptionId) void resumeSubscriptionAfterTopUp(request.resumeSubscriptionId);
}

/** Acts on the tracked payment's success, whichever screen is open. */
export function useTrackedPaymentCompletion(): void {
  const payment = useTrackedPayment();
  const request = usePaymentStore((state) => state.trackedPayment?.request);
  useEffect(() => {
    // A booking that nobody accepted may have been refunded while the app was closed.
    const isPaid = payment?.status === 'succeeded' || payment?.status === 'refunded';
    if (payment && request && isPaid) completePayment(payment, request);
  }, [payment, request]);
}
