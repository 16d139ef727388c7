import { takeHousePhoto } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import {
  addPromoCode,
  applyPromoCode,
  arrangeCustomer,
  continueToCheckout,
  fillSchedule,
  getConfirmButton,
  openCheckout,
  openServiceForm,
  pickLocation,
  pickTripPoint,
  saveCard,
} from '../support/checkout';
import { expect, test } from '../support/fixtures';
import { captureLoadStates } from '../support/loadStates';
import { expectText, getButton, getField, getRadio } from '../support/locators';

test.slow();

const DRIVERS = [
  { name: 'Efua Owusu', vehicle: 'Kia Bongo', numberPlate: 'GR 1902-22', rating: [4.8, 96] },
  { name: 'Ibrahim Sulley', vehicle: 'Aboboyaa', numberPlate: 'M 7710-23', rating: [4.6, 340] },
  {
    name: 'Nana Kwabena Ɔsɛi O’Brien-Kwakyɛ',
    vehicle: 'Mercedes-Benz Actros tipper',
    numberPlate: 'GT 655-25',
    rating: [0, 0],
  },
];

test('rubbish booking', async ({ server, openApp }) => {
  const customer = await arrangeCustomer(server, '180.00');
  await server.executeSql('UPDATE drivers SET rating_avg = 4.9, rating_count = 212');
  for (const [index, { rating, ...driver }] of DRIVERS.entries()) {
    const { id } = await server.createDriver({
      ...driver,
      position: { lat: 5.577 + index / 100, lng: -0.19 },
    });
    await server.executeSql(
      'UPDATE drivers SET rating_avg = $2, rating_count = $3 WHERE user_id = $1',
      [id, ...rating],
    );
  }
  await saveCard(customer, 'visa');
  await addPromoCode(server, 'WELCOME');
  const page = await openApp({ user: customer });

  await openServiceForm(page);
  await expectText(page, 'Price');
  await captureScreen(page, 'booking-form-rubbish');
  await getButton(page, 'Choose a driver').click();
  await expect(getButton(page, 'Continue with Kwame')).toBeVisible();
  await captureScreen(page, 'booking-drivers-list');
  await getButton(page, 'Continue with Kwame').click();
  await applyPromoCode(page, 'NOPE');
  await expectText(page, 'We don’t know this code.');
  await captureScreen(page, 'booking-checkout-promo-invalid');
  await applyPromoCode(page, 'WELCOME');
  await expectText(page, '10% off');
  await captureScreen(page, 'booking-checkout-promo');
  await server.executeSql('UPDATE price_rules SET base_ghs = base_ghs + 5');
  await getConfirmButton(page).click();
  await expect(getButton(page, 'Confirm and pay GH₵22.50')).toBeVisible();
  await captureScreen(page, 'booking-checkout-price-changed');
  await page.context().setOffline(true);
  await expect(getConfirmButton(page)).toBeDisabled();
  await captureScreen(page, 'booking-checkout-offline');
});

test('forms of the other services', async ({ server, openApp }) => {
  await server.executeSql(`DELETE FROM price_rules WHERE variant = 'stone'`);
  const page = await openApp({ user: await arrangeCustomer(server) });

  await openServiceForm(page, 'Sewage');
  await expectText(page, 'Price');
  await captureScreen(page, 'booking-form-sewage');
  await getButton(page, 'Back').click();
  await openServiceForm(page, 'Debris');
  await takeHousePhoto(page);
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
  await captureScreen(page, 'booking-form-debris');
  await getButton(page, 'Back').click();
  await openServiceForm(page, 'Supplies');
  await getButton(page, 'More').click({ clickCount: 9 });
  await expectText(page, 'GH₵22,000.00');
  await captureScreen(page, 'booking-form-supply');
  await continueToCheckout(page);
  await captureScreen(page, 'booking-checkout-shortfall');
});

test('towing and cargo', async ({ server, openApp }) => {
  const page = await openApp({ user: await arrangeCustomer(server, '1000.00') });

  await openServiceForm(page, 'Towing');
  await captureScreen(page, 'booking-form-towing-empty');
  await getButton(page, 'Choose a driver').click();
  await captureScreen(page, 'booking-location-saved');
  await pickLocation(page, 'Labone');
  await getButton(page, 'Choose a driver').click();
  await captureScreen(page, 'booking-location-drop');
  await pickLocation(page, 'Kaneshie');
  await getField(page, 'Vehicle').fill('Silver Toyota Corolla, flat battery');
  await expectText(page, /km.*min/);
  await captureScreen(page, 'booking-form-towing');
  await continueToCheckout(page);
  await captureScreen(page, 'booking-checkout-towing');

  await page.reload();
  await openServiceForm(page, 'Cargo');
  await pickTripPoint(page, 'Drop', 'Dansoman');
  await getButton(page, 'Choose a driver').click();
  await expectText(page, 'Describe the goods');
  await captureScreen(page, 'booking-form-cargo-invalid');
});

test('location without a saved place or the permission', async ({ server, openApp }) => {
  const page = await openApp({
    user: await server.signUpUser(),
    deviceAccess: { location: 'blocked' },
  });
  await openServiceForm(page);
  await getButton(page, 'Choose a driver').click();
  await expect(getButton(page, 'Confirm location')).toBeEnabled();
  await captureScreen(page, 'booking-location-denied');
});

test('no drivers and scheduling', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.createCustomer() });
  await captureLoadStates(page, 'booking-drivers', '/drivers/search', async () => {
    await openServiceForm(page);
    await getButton(page, 'Choose a driver').click();
  });
  await getButton(page, 'Retry').click();
  await expectText(page, 'No drivers available now');
  await captureScreen(page, 'booking-drivers-empty');

  await getButton(page, 'Schedule for later').click();
  await captureScreen(page, 'booking-schedule-valid');
  await fillSchedule(page, '2027-01-11', '09:30');
  await captureScreen(page, 'booking-schedule-invalid');
  await fillSchedule(page, '2027-01-14', '07:00');
  await getButton(page, 'Set time').click();
  await getButton(page, 'Change details').click();
  await page.context().setOffline(true);
  await captureScreen(page, 'booking-form-scheduled-offline');
});

test('checkout without a gateway or a phone number', async ({ server, openApp }) => {
  const customer = await server.signUpUser({ phone: undefined });
  await customer.savePlace();
  await server.createDriver();
  const page = await openApp({ user: customer });
  await page.route('**/config', async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), gatewayEnabled: false } }),
  );
  await page.reload();
  await openCheckout(page);
  await expect(getRadio(page, 'Mobile money')).toBeDisabled();
  await getConfirmButton(page).click();
  await expectText(page, 'Enter a Ghana number');
  await captureScreen(page, 'booking-checkout-unavailable');
});
