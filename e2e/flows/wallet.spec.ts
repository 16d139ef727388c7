import { openFromDrawer } from '../support/account';
import { arrangeBooking } from '../support/bookings';
import { openTopUp, saveCard } from '../support/checkout';
import { expect, test } from '../support/fixtures';
import { expectHeading, expectText, getButton, getField, getRadio } from '../support/locators';

test('scenario 6: amounts are read as people type them', async ({ server, openApp }) => {
  const customer = await server.createCustomer({ balanceGhs: '0' });
  const page = await openApp({ user: customer });
  await openTopUp(page);

  const expectedByText = {
    'GH₵ 50': '50.00',
    '50.5': '50.50',
    ' 20 ': '20.00',
    '1,000': '1,000.00',
  };
  for (const [text, expected] of Object.entries(expectedByText)) {
    await getField(page, 'Amount').fill(text);
    await expect(getButton(page, `Top up GH₵${expected}`)).toBeVisible();
  }
  await getButton(page, 'Top up GH₵1,000.00').click();

  await expectHeading(page, 'Wallet topped up');
  expect(await customer.getBalance()).toBe('1000.00');
});

test('scenario 6: an ambiguous or out-of-range amount is refused with the reason', async ({
  server,
  openApp,
}) => {
  const customer = await server.createCustomer({ balanceGhs: '0' });
  const page = await openApp({ user: customer });
  await openTopUp(page);

  for (const [text, expectedReason] of Object.entries({
    '5,50': 'Use a dot for pesewas, like 5.50.',
    '4.99': 'The smallest top-up is GH₵5.',
    '5000.01': 'The largest top-up is GH₵5,000.',
    '1e3': 'Use digits only, like 50 or 50.50.',
  })) {
    await getField(page, 'Amount').fill(text);
    await getButton(page, 'Top up').click();
    await expectText(page, expectedReason);
  }
  expect(
    await server.executeSql('SELECT id FROM payments WHERE user_id = $1', [customer.id]),
  ).toEqual([]);
});

test('a quick top-up appears in the list, and its row opens the payment', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await server.createCustomer({ balanceGhs: '0' }) });
  await openTopUp(page);
  await getRadio(page, '₵50').click();
  await getButton(page, 'Top up GH₵50.00').click();
  await getButton(page, 'Done').click();

  await page.getByRole('button', { name: /^Top-up \+GH₵50\.00 MTN MoMo/ }).click();

  await expectText(page, 'Wallet top-up');
});

test('a charge opens its booking', async ({ server, openApp }) => {
  const { customer, booking } = await arrangeBooking(server);
  const page = await openApp({ user: customer });
  await page.getByRole('tab', { name: 'Wallet' }).click();

  await page.getByRole('button', { name: /^Rubbish pickup.*−GH₵20\.00/ }).click();

  await expectText(page, booking.reference);
});

test('a saved card becomes the default', async ({ server, openApp }) => {
  const customer = await server.createCustomer();
  await saveCard(customer, 'visa');
  await saveCard(customer, 'mastercard');
  const page = await openApp({ user: customer });
  await openFromDrawer(page, 'Saved cards');

  await getButton(page, 'Make default: Mastercard ···· 4444').click();

  await expect(getButton(page, 'Make default: Visa ···· 4242')).toBeVisible();
});

test('a saved card is removed after a confirmation', async ({ server, openApp }) => {
  const customer = await server.createCustomer();
  await saveCard(customer, 'visa');
  const page = await openApp({ user: customer });
  await openFromDrawer(page, 'Saved cards');

  await getButton(page, 'Remove Visa ···· 4242').click();
  await getButton(page, 'Remove card').click();

  await expectHeading(page, 'No saved cards');
});
