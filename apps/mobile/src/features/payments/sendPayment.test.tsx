import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildPayment } from '../../../test/builders';
import { buildError, fakeApi } from '../../../test/fakeApi';
import { renderElement } from '../../../test/render';
import { getAdapters } from '../../adapters';
import { endSession } from '../../stores/session';
import { PaymentRecovery } from './PaymentRecovery';
import { usePaymentStore, type PaymentRequest } from './paymentStore';
import { sendPayment } from './sendPayment';

const PATH = '/wallet/top-ups';
const REQUEST = { path: PATH, body: { amountGhs: '50.00', payment: { method: 'card' } } } as const;

function getSentKeys() {
  return fakeApi.history.post.map((request) => request.headers?.['Idempotency-Key']);
}

/** Resolves once the request has succeeded or failed. */
function settlePayment(request: PaymentRequest = REQUEST) {
  return act(() => sendPayment(request).catch(() => undefined));
}

beforeEach(() => renderElement(<PaymentRecovery />));

test('stores the idempotency key before the request is sent', async () => {
  let storedState: string | null = null;
  fakeApi.onPost(PATH).reply(async () => {
    storedState = await getAdapters().secureStore.getItem('payments');
    return [201, { payment: buildPayment() }];
  });

  await settlePayment();

  expect(storedState).toContain(getSentKeys()[0]);
});

test('sends one request for simultaneous calls', async () => {
  fakeApi.onPost(PATH).reply(201, { payment: buildPayment() });
  await act(() => Promise.all([sendPayment(REQUEST), sendPayment(REQUEST)]));
  expect(getSentKeys()).toHaveLength(1);
});

test('uses a new key after a confirmed request', async () => {
  fakeApi.onPost(PATH).reply(201, { payment: buildPayment() });
  await settlePayment();
  await settlePayment();
  expect(new Set(getSentKeys()).size).toBe(2);
});

test('keeps the key of an unconfirmed request that the customer dismissed', async () => {
  fakeApi.onPost(PATH).reply(503);
  await settlePayment();
  fireEvent.press(screen.getByRole('button', { name: 'Not now' }));

  await settlePayment({ ...REQUEST, body: { ...REQUEST.body, amountGhs: '60.00' } });

  const [firstKey] = getSentKeys();
  expect(firstKey).toEqual(expect.any(String));
  expect(getSentKeys()).toEqual([firstKey, firstKey]);
});

test('uses a new key after the server reports the old one as used', async () => {
  fakeApi.onPost(PATH).reply(409, buildError('idempotency_key_reused'));
  await settlePayment();
  await settlePayment();
  expect(new Set(getSentKeys()).size).toBe(2);
});

test('stops retrying after a minute without a response and asks the customer', async () => {
  jest.useFakeTimers();
  fakeApi.onPost(PATH).networkError();

  await act(() =>
    Promise.allSettled([sendPayment(REQUEST), jest.advanceTimersByTimeAsync(63_000)]),
  );

  expect(screen.getByText('Finish your payment')).toBeOnTheScreen();
});

test('keeps nothing of a response that arrives after sign-out', async () => {
  fakeApi.onPost(PATH).reply(async () => {
    await endSession('signed_out');
    return [201, { payment: buildPayment() }];
  });
  await settlePayment();
  expect(usePaymentStore.getState()).toEqual({ lastChoices: {} });
});

test('opens the card page that the gateway asks for', async () => {
  const url = 'https://cards.example/pay';
  fakeApi
    .onPost(PATH)
    .reply(201, { payment: buildPayment({ nextAction: { type: 'redirect', url } }) });
  await settlePayment();
  expect(getAdapters().system.openInAppBrowser).toHaveBeenCalledWith(url, 'soako://card-payment');
});

test('resumes the subscription once its top-up has succeeded', async () => {
  fakeApi.onPost(PATH).reply(201, { payment: buildPayment({ status: 'succeeded' }) });
  fakeApi.onPost('/subscriptions/subscription-1/resume').reply(200, {});

  await settlePayment({ ...REQUEST, resumeSubscriptionId: 'subscription-1' });

  expect(await screen.findByText('Your subscription is active again.')).toBeOnTheScreen();
});
