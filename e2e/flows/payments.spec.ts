import {
  submitCardPage,
  arrangeCustomer,
  continueToCheckout,
  expectTracking,
  GATEWAY_NUMBERS,
  getConfirmButton,
  listCurrentBookings,
  openCheckout,
  openServiceForm,
  payByMobileMoney,
  saveCard,
} from '../support/checkout';
import { test } from '../support/checkoutFixture';
import { expect } from '../support/fixtures';
import { expectHeading, expectText, getButton, getField, getRadio } from '../support/locators';

test('an approved mobile money payment books, on the network that its number suggests', async ({
  server,
  checkout,
}) => {
  const { page } = checkout;

  await payByMobileMoney(page, '020 123 4567');

  await expectTracking(page);
  const rows = await server.executeSql(
    `SELECT network, status FROM payments WHERE purpose = 'booking'`,
  );
  expect(rows).toEqual([{ network: 'telecel', status: 'succeeded' }]);
});

test('a declined mobile money payment gives its reason', async ({ checkout }) => {
  await payByMobileMoney(checkout.page, GATEWAY_NUMBERS.declines);

  await expectText(checkout.page, 'The payment was declined');
});

test('retrying a declined payment after a restart keeps the draft', async ({ server, openApp }) => {
  const customer = await arrangeCustomer(server);
  const page = await openApp({ user: customer });
  await openServiceForm(page);
  await getRadio(page, 'Large').click();
  await continueToCheckout(page);
  await payByMobileMoney(page, GATEWAY_NUMBERS.declines);
  await expectText(page, 'The payment was declined');

  await page.reload();
  await getButton(page, 'Try again').click();
  await getRadio(page, 'Wallet').click();
  await getConfirmButton(page).click();

  await expectTracking(page);
  expect(await listCurrentBookings(customer)).toMatchObject([{ details: { size: 'large' } }]);
});

test('an unanswered prompt times out after 5 minutes without a booking', async ({
  server,
  checkout,
}) => {
  const { page, customer } = checkout;
  await payByMobileMoney(page, GATEWAY_NUMBERS.neverResponds);

  await server.advanceClock({ minutes: 5, seconds: 1 });

  await expectHeading(page, 'Payment timed out');
  expect(await listCurrentBookings(customer)).toEqual([]);
});

test('money that arrives after the timeout pays for the booking from the wallet', async ({
  server,
  openApp,
}) => {
  const customer = await arrangeCustomer(server, '0');
  const page = await openApp({ user: customer });
  await openCheckout(page);
  await payByMobileMoney(page, GATEWAY_NUMBERS.succeedsLate);
  await server.advanceClock({ minutes: 5, seconds: 1 });

  await server.advanceClock({ minutes: 5 });

  await getButton(page, 'Pay from wallet').click();
  await expect(getRadio(page, 'Wallet')).toBeChecked();
  await getConfirmButton(page).click();

  await expectTracking(page);
  expect(await customer.getBalance()).toBe('0.00');
});

test('the code that the gateway asks for completes the payment', async ({ checkout }) => {
  const { page } = checkout;
  await payByMobileMoney(page, GATEWAY_NUMBERS.asksForCode);

  await getField(page, 'Code').fill('123 456');
  await getButton(page, 'Submit code').click();

  await expectTracking(page);
});

test('Pay another way stops the prompt and returns to the checkout', async ({ checkout }) => {
  const { page, customer } = checkout;
  await payByMobileMoney(page, GATEWAY_NUMBERS.neverResponds);

  await getButton(page, 'Pay another way').click();
  await getButton(page, 'Stop payment').click();
  await getRadio(page, 'Wallet').click();
  await getConfirmButton(page).click();

  await expectTracking(page);
  expect(await listCurrentBookings(customer)).toMatchObject([{ payment: { method: 'wallet' } }]);
});

test('a second checkout is disabled while a payment is pending', async ({ checkout }) => {
  const { page } = checkout;
  await payByMobileMoney(page, GATEWAY_NUMBERS.neverResponds);

  await getButton(page, 'Close').click();
  await openCheckout(page);

  await expectText(page, 'Your GH₵20.00 payment is waiting for your approval.');
  await expect(getConfirmButton(page)).toBeDisabled();
});

test('scenario 20: a killed app reopens on the pending payment', async ({ checkout }) => {
  const { page } = checkout;
  await payByMobileMoney(page, GATEWAY_NUMBERS.neverResponds);

  await page.reload();

  await expectHeading(page, 'Approve on your phone');
});

test('scenario 20: a killed app reopens on the booking that was paid meanwhile', async ({
  server,
  checkout,
}) => {
  const { page, customer } = checkout;
  await payByMobileMoney(page, GATEWAY_NUMBERS.asksForCode);
  await page.goto('about:blank');
  const [{ id }] = await server.executeSql(`SELECT id FROM payments WHERE purpose = 'booking'`);
  await customer.sendRequest('POST', `/payments/${id}/otp`, { otp: '123456' });
  await customer.waitForPayment(id);

  await page.goto(server.url);

  await expectTracking(page);
});

test('a new card pays on the card page and is saved', async ({ checkout }) => {
  const { page, customer } = checkout;
  await getRadio(page, 'New card').click();

  await submitCardPage(page, () => getConfirmButton(page).click(), 'Approve');

  await expectTracking(page);
  expect(await customer.sendRequest('GET', '/cards')).toMatchObject({ items: [{ last4: '4242' }] });
});

test('a declined card makes no booking', async ({ checkout }) => {
  const { page, customer } = checkout;
  await getRadio(page, 'New card').click();

  await submitCardPage(page, () => getConfirmButton(page).click(), 'Decline');

  await expectHeading(page, 'Payment failed');
  expect(await listCurrentBookings(customer)).toEqual([]);
});

test('a saved card pays without the card page', async ({ server, openApp }) => {
  const customer = await arrangeCustomer(server);
  await saveCard(customer, 'mastercard');
  const page = await openApp({ user: customer });
  await openCheckout(page);

  await getRadio(page, 'Mastercard').click();
  await getConfirmButton(page).click();

  await expectTracking(page);
  expect(await listCurrentBookings(customer)).toMatchObject([{ payment: { method: 'card' } }]);
});
