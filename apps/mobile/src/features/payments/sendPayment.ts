import { create } from 'zustand';
import { getAdapters } from '../../adapters';
import { hasErrorCode, isTransientError } from '../../api/ApiError';
import { sendJson } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { showPaymentResult } from './paymentNavigation';
import { saveLastChoice, usePaymentStore, type PaymentRequest } from './paymentStore';

const RETRY_DELAY_MS = 2000;
// After this timeout, only the customer repeats the request.
const RETRY_WINDOW_MS = 60_000;

interface SubmissionState {
  activeSubmission?: Promise<void>;
  /** The active submission has had at least one attempt without a response. */
  isRetrying?: boolean;
}

const useSubmissionStore = create<SubmissionState>(() => ({}));

/** False once the session that sent the request has ended. */
function isCurrentKey(idempotencyKey: string): boolean {
  return usePaymentStore.getState().idempotencyKey === idempotencyKey;
}

async function postWithRetries(
  { path, body }: PaymentRequest,
  idempotencyKey: string,
): Promise<Schemas['CheckoutResult']> {
  const deadline = Date.now() + RETRY_WINDOW_MS;
  for (;;) {
    try {
      return await sendJson('post', path, body, { 'Idempotency-Key': idempotencyKey });
    } catch (error) {
      if (!hasErrorCode(error, 'network')) throw error;
      useSubmissionStore.setState({ isRetrying: true });
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
      if (Date.now() > deadline || !isCurrentKey(idempotencyKey)) throw error;
    }
  }
}

function recordRefusal(error: unknown): void {
  usePaymentStore.setState({ unconfirmedRequest: undefined });
  // Any other refusal leaves the key unused on the server.
  if (hasErrorCode(error, 'idempotency_key_reused'))
    usePaymentStore.setState({ idempotencyKey: undefined });
  // A refusal means that a price, driver, balance or card on screen is out of date.
  void queryClient.invalidateQueries();
}

async function submitPayment(request: PaymentRequest): Promise<void> {
  const { idempotencyKey = getAdapters().system.createUuid() } = usePaymentStore.getState();
  await usePaymentStore.setState({ idempotencyKey, unconfirmedRequest: request });

  const result = await postWithRetries(request, idempotencyKey).catch((error: unknown) => {
    if (!isTransientError(error)) recordRefusal(error);
    throw error;
  });
  if (!isCurrentKey(idempotencyKey)) return;

  await usePaymentStore.setState({
    idempotencyKey: undefined,
    unconfirmedRequest: undefined,
    trackedPayment: result.booking ? undefined : { id: result.payment.id, request },
  });
  saveLastChoice(request.path, request.body.payment);
  void queryClient.invalidateQueries({ queryKey: queryKeys.wallet });
  showPaymentResult(request, result);
}

/** Sends a checkout or top-up and shows its result. A call made while one is running joins it. */
export function sendPayment(request: PaymentRequest): Promise<void> {
  const activeSubmission =
    useSubmissionStore.getState().activeSubmission ??
    submitPayment(request).finally(() => useSubmissionStore.setState({}, true));
  useSubmissionStore.setState({ activeSubmission });
  return activeSubmission;
}

export function useIsSendingPayment(): boolean {
  return useSubmissionStore((state) => state.activeSubmission !== undefined);
}

export function useIsRetryingPayment(): boolean {
  return useSubmissionStore((state) => state.isRetrying === true);
}
