import { StackActions } from '@react-navigation/native';
import { getAdapters } from '../../adapters';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { navigationRef } from '../../navigation/routes';
import { activateDraft, discardDraft } from '../../stores/bookingDraft';
import { openCardPage } from './cardPage';
import type { PaymentRequest } from './paymentStore';
import { cachePayment } from './queries';

export function isCurrentRoute(...names: string[]): boolean {
  return names.includes(navigationRef.getCurrentRoute()?.name ?? '');
}

/** Removes the paid forms from the history, so that Back cannot reach them. */
export function openPaidBooking(bookingId: string): void {
  navigationRef.navigate('Main', undefined, { pop: true });
  navigationRef.navigate('Tracking', { bookingId });
}

export function finishCheckout(service: Schemas['Service']): void {
  discardDraft(service);
  getAdapters().system.playHaptic('success');
  void queryClient.invalidateQueries({ queryKey: queryKeys.bookings });
}

export function showPaymentResult(
  request: PaymentRequest,
  { payment, booking }: Schemas['CheckoutResult'],
): void {
  if (booking) {
    queryClient.setQueryData(queryKeys.booking(booking.id), booking);
    openPaidBooking(booking.id);
    finishCheckout(booking.service);
    return;
  }
  cachePayment(payment);
  const isOnForm = isCurrentRoute(request.path === '/checkouts' ? 'Checkout' : 'TopUp');
  const showScreen = isOnForm ? StackActions.replace : StackActions.push;
  navigationRef.dispatch(showScreen('PaymentProgress', { paymentId: payment.id }));
  // If the browser fails to open, PaymentProgress offers the page again and reports the error.
  if (payment.nextAction?.url) openCardPage(payment.nextAction.url).catch(() => undefined);
}

/** Replaces PaymentProgress with the form that sent `request`, filled in as before. */
export function reopenPaymentForm(request: PaymentRequest): void {
  if (request.path === '/checkouts') {
    activateDraft(request.body.service);
    navigationRef.dispatch(StackActions.popTo('Checkout'));
  } else {
    const { body, resumeSubscriptionId } = request;
    navigationRef.dispatch(
      StackActions.replace('TopUp', { amountGhs: body.amountGhs, resumeSubscriptionId }),
    );
  }
}
