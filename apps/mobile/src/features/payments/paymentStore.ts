import { getAdapters } from '../../adapters';
import type { Schemas } from '../../api/types';
import { createUserStore } from '../../stores/createUserStore';

export type PaymentRequest =
  | { path: '/checkouts'; body: Schemas['CheckoutRequest'] }
  | { path: '/wallet/top-ups'; body: Schemas['TopUpRequest']; resumeSubscriptionId?: string };

interface PaymentState {
  /** Kept until the server confirms a request with it, so a lost response cannot cause a second charge. */
  idempotencyKey?: string;
  /** Sent without a response. It may or may not have taken effect. */
  unconfirmedRequest?: PaymentRequest;
  /** A mobile money or card payment that is pending, or whose failure the customer has not seen. */
  trackedPayment?: { id: string; request: PaymentRequest };
  lastChoices: Partial<Record<PaymentRequest['path'], Schemas['PaymentChoice']>>;
}

/** In the secure store, because a request may hold a card reference. */
export const usePaymentStore = createUserStore<PaymentState>(
  'payments',
  {
    getItem: (key) => getAdapters().secureStore.getItem(key),
    setItem: (key, value) => getAdapters().secureStore.setItem(key, value),
    removeItem: (key) => getAdapters().secureStore.removeItem(key),
  },
  { lastChoices: {} },
);

/** The next form for `path` presets `choice`. */
export function saveLastChoice(
  path: PaymentRequest['path'],
  choice: Schemas['PaymentChoice'],
): void {
  usePaymentStore.setState(({ lastChoices }) => ({
    lastChoices: { ...lastChoices, [path]: choice },
  }));
}

export function untrackPayment(paymentId: string): void {
  if (usePaymentStore.getState().trackedPayment?.id === paymentId)
    usePaymentStore.setState({ trackedPayment: undefined });
}
