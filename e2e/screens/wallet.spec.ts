import { openFromDrawer } from '../support/account';
import { arrangeBooking } from '../support/bookings';
import { captureScreen } from '../support/captureScreen';
import { saveCard } from '../support/checkout';
import { expect, test } from '../support/fixtures';
import { captureLoadStates } from '../support/loadStates';
import { expectHeading, expectText, getButton, getField, getRadio } from '../support/locators';

test.slow();

test('wallet with transactions and cards', async ({ server, openApp }) => {
  const { customer, driver, booking } = await arrangeBooking(server, { balanceGhs: '5000.00' });
  await customer.sendRequest('POST', `/bookings/${booking.id}/cancel`);
  await saveCard(customer, 'visa');
  await saveCard(customer, 'mastercard');
  await server.advanceClock({ hours: 24 });
  await driver.reportPosition({ lat: 5.5655, lng: -0.187 });
  await customer.fundWallet('5000.00');
  await customer.createBooking(driver, {
    service: 'supply',
    details: { item: 'sand', quantity: 2 },
  });
  const page = await openApp({ user: customer });

  await page.getByRole('tab', { name: 'Wallet' }).click();
  await expectText(page, 'Refund');
  await captureScreen(page, 'wallet-list');
  await page
    .getByRole('button', { name: /^Top-up/ })
    .first()
    .click();
  await expectText(page, 'Wallet top-up');
  await captureScreen(page, 'payments-detail');
  await getButton(page, 'Back').click();
  await page.context().setOffline(true);
  await expect(getButton(page, 'Top up')).toBeDisabled();
  await captureScreen(page, 'wallet-offline');
  await page.context().setOffline(false);

  await openFromDrawer(page, 'Saved cards');
  await expectText(page, 'Mastercard');
  await captureScreen(page, 'cards-list');
  await getButton(page, 'Remove Visa ···· 4242').click();
  await captureScreen(page, 'cards-remove');
});

test('first top-up', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.createCustomer({ balanceGhs: '0' }) });
  await page.getByRole('tab', { name: 'Wallet' }).click();
  await expectHeading(page, 'No transactions yet');
  await captureScreen(page, 'wallet-empty');

  await getButton(page, 'Top up').click();
  await getField(page, 'Amount').fill('5,50');
  await getButton(page, 'Top up').click();
  await expectText(page, 'Use a dot');
  await captureScreen(page, 'wallet-top-up-invalid');
  await getRadio(page, '₵100').click();
  await captureScreen(page, 'wallet-top-up');
  await getButton(page, 'Top up GH₵100.00').click();
  await expectHeading(page, 'Wallet topped up');
  await captureScreen(page, 'wallet-top-up-success');

  await getButton(page, 'Done').click();
  await openFromDrawer(page, 'Saved cards');
  await expectHeading(page, 'No saved cards');
  await captureScreen(page, 'cards-empty');
});

test('wallet and cards while loading and after a failure', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.createCustomer() });
  await captureLoadStates(page, 'wallet', '/wallet/transactions', () =>
    page.getByRole('tab', { name: 'Wallet' }).click(),
  );
  await captureLoadStates(page, 'cards', '/cards', () => openFromDrawer(page, 'Saved cards'));
});
