import {
  addPromoCode,
  applyPromoCode,
  arrangeCustomer,
  continueToCheckout,
  expectTracking,
  getConfirmButton,
  listCurrentBookings,
  openCheckout,
  openServiceForm,
} from '../support/checkout';
import { test } from '../support/checkoutFixture';
import { expect } from '../support/fixtures';
import { expectHeading, expectText, getButton, getField, getRadio } from '../support/locators';

test('acceptance 3: an expired code shows an error and leaves the total unchanged', async ({
  server,
  openApp,
}) => {
  await addPromoCode(server, 'OLD10', '2020-05-01');
  const page = await openApp({ user: await arrangeCustomer(server) });
  await openCheckout(page);

  await applyPromoCode(page, 'OLD10');

  await expectText(page, 'This code has expired.');
  await expect(getButton(page, 'Confirm and pay GH₵20.00')).toBeEnabled();
});

test('acceptance 4: contactless hides Pay later', async ({ checkout }) => {
  const { page, customer } = checkout;
  await getRadio(page, 'Pay later').click();

  await getButton(page, 'Edit').click();
  await page.getByRole('switch', { name: 'Contactless' }).click();
  await continueToCheckout(page);

  await expect(getRadio(page, 'Pay later')).toBeHidden();
  await getConfirmButton(page).click();
  await expectTracking(page);
  expect(await listCurrentBookings(customer)).toMatchObject([
    { service: 'contactless', payment: { status: 'succeeded' } },
  ]);
});

test('charges the discounted total for a code typed in any case', async ({ server, openApp }) => {
  await addPromoCode(server, 'SAVE10');
  const customer = await arrangeCustomer(server);
  const page = await openApp({ user: customer });
  await openCheckout(page);

  await applyPromoCode(page, ' save10 ');
  await getButton(page, 'Confirm and pay GH₵18.00').click();

  await expectTracking(page);
  expect(await customer.getBalance()).toBe('82.00');
});

test('scenario 5: removing a code shows and charges the full price', async ({
  server,
  openApp,
}) => {
  await addPromoCode(server, 'SAVE10');
  const customer = await arrangeCustomer(server);
  const page = await openApp({ user: customer });
  await openServiceForm(page);
  await getRadio(page, 'Large').click();
  await continueToCheckout(page);
  await applyPromoCode(page, 'SAVE10');
  await expect(getButton(page, 'Confirm and pay GH₵40.50')).toBeVisible();

  await getButton(page, 'Remove').click();
  await getButton(page, 'Confirm and pay GH₵45.00').click();

  await expectTracking(page);
  expect(await customer.getBalance()).toBe('55.00');
});

test('a changed price charges nothing and shows the new total', async ({ server, checkout }) => {
  const { page, customer } = checkout;
  await server.executeSql(`UPDATE price_rules SET base_ghs = 25 WHERE service = 'rubbish'`);

  await getButton(page, 'Confirm and pay GH₵20.00').click();

  await expectText(page, 'The price has changed, and you were not charged.');
  await expect(getButton(page, 'Confirm and pay GH₵25.00')).toBeEnabled();
  expect(await customer.getBalance()).toBe('100.00');
});

test('a top-up of the shortfall returns to the same checkout', async ({ server, openApp }) => {
  const customer = await arrangeCustomer(server, '8.00');
  const page = await openApp({ user: customer });
  await openCheckout(page);
  await expect(getRadio(page, 'Wallet')).toBeDisabled();
  await expectText(page, 'GH₵12.00 short');

  await getButton(page, 'Top up').click();
  await getButton(page, 'Top up GH₵12.00').click();
  await expectHeading(page, 'Wallet topped up');
  await getButton(page, 'Done').click();

  await expect(getRadio(page, 'Wallet')).toBeChecked();
  await getConfirmButton(page).click();
  await expectTracking(page);
  expect(await customer.getBalance()).toBe('0.00');
});

test('Pay later asks for a missing phone number and saves it', async ({ server, openApp }) => {
  const customer = await server.signUpUser({ phone: undefined });
  await customer.savePlace();
  await server.createDriver();
  const page = await openApp({ user: customer });
  await openCheckout(page);

  await getRadio(page, 'Pay later').click();
  await getField(page, 'Your phone number').fill('020 123 4567');
  await getButton(page, 'Confirm booking').click();

  await expectText(page, 'Pay GH₵20.00 in cash');
  expect(await customer.sendRequest('GET', '/me')).toMatchObject({ phone: '+233201234567' });
});
