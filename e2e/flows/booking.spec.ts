import type { Page } from '@playwright/test';
import { takeHousePhoto } from '../support/account';
import { arrangeBooking, getBookingRows, openBookings } from '../support/bookings';
import {
  arrangeCustomer,
  continueToCheckout,
  expectTracking,
  getConfirmButton,
  listCurrentBookings,
  openCheckout,
  openServiceForm,
  pickLocation,
  pickTripPoint,
} from '../support/checkout';
import { expect, test } from '../support/fixtures';
import { expectText, getButton, getField, getRadio } from '../support/locators';

/** Returns a function that reads how many taps the page has received since this call. */
async function countTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  return () => counter.evaluate((state) => state.tapCount);
}

async function confirmBooking(page: Page) {
  await continueToCheckout(page);
  await getConfirmButton(page).click();
  await expectTracking(page);
}

test('acceptance 2: a small pickup paid by wallet is pending under Current and lowers the balance', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await arrangeCustomer(server) });
  await openServiceForm(page);
  await confirmBooking(page);

  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Wallet balance GH₵80.00')).toBeVisible();
  await openBookings(page, 'Current');
  await expect(getBookingRows(page, 'Pending')).toHaveCount(1);
});

test('a rubbish pickup takes 4 taps from Home', async ({ server, openApp }) => {
  const page = await openApp({ user: await arrangeCustomer(server) });
  const getTapCount = await countTaps(page);
  await openServiceForm(page);
  await confirmBooking(page);
  expect(await getTapCount()).toBe(4);
});

test('Book again takes 2 taps from Home and repeats the job', async ({ server, openApp }) => {
  const request = { details: { size: 'large' } } as const;
  const { customer } = await arrangeBooking(server, { status: 'completed', request });
  const page = await openApp({ user: customer });
  const getTapCount = await countTaps(page);

  await page.getByRole('button', { name: /^Book again/ }).click();
  await getConfirmButton(page).click();

  await expectTracking(page);
  expect(await getTapCount()).toBe(2);
  expect(await listCurrentBookings(customer)).toMatchObject([request]);
});

const SERVICE_CASES = [
  {
    name: 'Supplies',
    fillForm: async (page: Page) => {
      await getRadio(page, 'Water').click();
      await getButton(page, 'More').click();
    },
    expected: { service: 'supply', details: { item: 'water', quantity: 2 }, totalGhs: '900.00' },
  },
  {
    name: 'Sewage',
    fillForm: (page: Page) => getRadio(page, 'Large').click(),
    expected: { service: 'sewage', details: { tankSize: 'large' }, totalGhs: '1400.00' },
  },
  {
    name: 'Debris',
    fillForm: async (page: Page) => {
      await getRadio(page, 'Glass').click();
      await getRadio(page, 'Large').click();
      await takeHousePhoto(page);
      await expect(getButton(page, 'Remove photo 1')).toBeVisible();
    },
    expected: {
      service: 'debris',
      details: { debrisType: 'glass', size: 'large' },
      photos: [expect.any(String)],
      totalGhs: '400.00',
    },
  },
  {
    name: 'Towing',
    fillForm: async (page: Page) => {
      await pickTripPoint(page, 'Pickup', 'Labone');
      await pickTripPoint(page, 'Drop', 'Kaneshie');
      await getField(page, 'Vehicle').fill('Corolla');
    },
    expected: {
      service: 'towing',
      details: { vehicleDescription: 'Corolla' },
      location: { addressText: expect.stringContaining('Labone') },
      dropAddressText: expect.stringContaining('Kaneshie'),
    },
  },
  {
    name: 'Cargo',
    fillForm: async (page: Page) => {
      await pickTripPoint(page, 'Drop', 'Dansoman');
      await getField(page, 'Goods').fill('A fridge');
    },
    expected: {
      service: 'cargo',
      details: { goodsDescription: 'A fridge' },
      location: { label: 'Home' },
      dropAddressText: expect.stringContaining('Dansoman'),
    },
  },
];

for (const { name, fillForm, expected } of SERVICE_CASES) {
  test(`books ${name} from the form to Tracking`, async ({ server, openApp }) => {
    const customer = await arrangeCustomer(server, '2000.00');
    const page = await openApp({ user: customer });
    await openServiceForm(page, name);
    await fillForm(page);
    await confirmBooking(page);
    expect(await listCurrentBookings(customer)).toMatchObject([expected]);
  });
}

test('asks a customer without a saved place for a location', async ({ server, openApp }) => {
  const customer = await server.signUpUser();
  await customer.fundWallet('50.00');
  await server.createDriver();
  const page = await openApp({ user: customer });
  await openServiceForm(page);

  await getButton(page, 'Choose a driver').click();
  await getField(page, 'Landmark').fill('Behind the school');
  await pickLocation(page, 'Labone');
  await confirmBooking(page);

  expect(await listCurrentBookings(customer)).toMatchObject([
    { location: { landmark: 'Behind the school' } },
  ]);
});

test('keeps the draft after going back to Home', async ({ server, openApp }) => {
  const page = await openApp({ user: await arrangeCustomer(server) });
  await openServiceForm(page, 'Cargo');
  await getField(page, 'Goods').fill('A fridge');

  await getButton(page, 'Back').click();
  await openServiceForm(page, 'Cargo');

  await expect(getField(page, 'Goods')).toHaveValue('A fridge');
});

test('Top rated books the best driver instead of the nearest', async ({ server, openApp }) => {
  const customer = await arrangeCustomer(server);
  const bestDriver = await server.createDriver({
    name: 'Efua Owusu',
    position: { lat: 5.6, lng: -0.19 },
  });
  await server.executeSql(
    'UPDATE drivers SET rating_avg = 4.8, rating_count = 96 WHERE user_id = $1',
    [bestDriver.id],
  );
  const page = await openApp({ user: customer });
  await openServiceForm(page);
  await getButton(page, 'Choose a driver').click();

  await getRadio(page, 'Top rated').click();
  await getButton(page, 'Continue with Efua').click();
  await getConfirmButton(page).click();

  await expectTracking(page);
  expect(await listCurrentBookings(customer)).toMatchObject([{ driverId: bestDriver.id }]);
});

test('Confirm is refused with the reason once the chosen driver is offline', async ({
  server,
  openApp,
}) => {
  const driver = await server.createDriver();
  const page = await openApp({ user: await server.createCustomer() });
  await openCheckout(page);
  await driver.sendRequest('PUT', '/driver/availability', { online: false });

  await getConfirmButton(page).click();

  await expectText(page, 'This driver is no longer available.');
});
