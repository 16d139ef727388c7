import type { Page } from '@playwright/test';
import type { ApiUser } from '../support/ApiUser';
import { arrangeBooking, expectMarkerAt, openTracking, TOWING_REQUEST } from '../support/bookings';
import { DRIVER_PHONE, openJob } from '../support/driver';
import { expect, test } from '../support/fixtures';
import { getButton, getVisibleText } from '../support/locators';
import type { TestServer } from '../support/TestServer';

const FAR = { lat: 5.5655, lng: -0.187 };
const WITHIN_500_M = { lat: 5.559, lng: -0.183 };
const AT_THE_GATE = { lat: 5.5562, lng: -0.1821 };

async function listPushedTypes(server: TestServer, user: ApiUser) {
  const { items } = await server.sendRequest<{ items: { data: { type: string } }[] }>(
    'GET',
    `/dev/pushes?userId=${user.id}`,
  );
  return items.map((push) => push.data.type);
}

async function cancelBooking(page: Page) {
  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await page.getByRole('button', { name: 'Yes, cancel booking' }).click();
}

test('acceptance 6: the marker moves and the customer gets exactly one nearby push', async ({
  server,
  openApp,
}) => {
  const { customer, driver } = await arrangeBooking(server, { status: 'assigned' });
  const page = await openApp({ user: customer });
  await openTracking(page);

  const driverPage = await openApp({ user: driver, ...DRIVER_PHONE });
  await openJob(driverPage);

  await getButton(driverPage, 'En route').click();
  await expectMarkerAt(page, FAR);
  for (const position of [WITHIN_500_M, AT_THE_GATE]) {
    await driverPage.context().setGeolocation({ latitude: position.lat, longitude: position.lng });
    await server.advanceClock({ seconds: 10 });
    await driverPage.clock.fastForward(10_000);
    await expectMarkerAt(page, position);
  }

  // Pushes are sent in order, so none about being nearby can follow the one about arrival.
  await getButton(driverPage, 'Arrived').click();
  await expect
    .poll(() => listPushedTypes(server, customer))
    .toEqual(['driver_assigned', 'driver_nearby', 'driver_arrived']);
});

test('acceptance 8: cancelling an assigned mobile money booking refunds it to the wallet', async ({
  server,
  openApp,
}) => {
  const { customer } = await arrangeBooking(server, {
    status: 'assigned',
    balanceGhs: '0',
    request: { payment: { method: 'momo', phone: '0240000001', network: 'mtn' } },
  });
  const page = await openApp({ user: customer });
  await openTracking(page);

  await cancelBooking(page);

  await expect(page.getByRole('heading', { name: 'Cancelled' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Wallet balance GH₵20.00' }).click();
  await expect(page.getByRole('button', { name: /Refund.*\+GH₵20\.00/ })).toBeVisible();
});

test('scenario 11: a position that arrives late does not replace a newer one', async ({
  server,
  openApp,
}) => {
  const { customer, driver } = await arrangeBooking(server, { status: 'en_route' });
  const page = await openApp({ user: customer });
  await openTracking(page);
  await server.advanceClock({ seconds: 40 });
  const olderTime = server.getTime();
  await server.advanceClock({ seconds: 20 });
  await driver.reportPosition(WITHIN_500_M);
  await expect(page.getByRole('heading', { name: '1 min away' })).toBeVisible();

  await driver.sendRequest('POST', '/driver/locations', { ...FAR, at: olderTime });

  // Reopening the app proves that the late position was processed before the assertions.
  await page.reload();
  await openTracking(page);
  await expect(getVisibleText(page, 'Live')).toBeVisible();
  await expectMarkerAt(page, WITHIN_500_M);
  await expect(page.getByRole('heading', { name: '1 min away' })).toBeVisible();
});

test('a position older than two minutes is flagged until the next one', async ({
  server,
  openApp,
}) => {
  const { customer, driver } = await arrangeBooking(server, { status: 'en_route' });
  const page = await openApp({ user: customer });
  await openTracking(page);

  await server.advanceClock({ minutes: 3 });
  await expect(page.getByText('Location last updated 3 min ago.')).toBeVisible();

  await driver.reportPosition(WITHIN_500_M);
  await expect(page.getByText('Location last updated')).toBeHidden();
});

test('a declined offer names the driver who has it now', async ({ server, openApp }) => {
  const { customer, driver, booking } = await arrangeBooking(server);
  await server.createDriver({ name: 'Efua Owusu' });
  const page = await openApp({ user: customer });
  await openTracking(page);

  await driver.sendRequest('POST', `/bookings/${booking.id}/decline`);

  await expect(getVisibleText(page, 'we’ve asked Efua at the same price')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cancel booking' })).toBeEnabled();
});

test('a cancellation after the driver set off is refused with the reason', async ({
  server,
  openApp,
}) => {
  const { customer, driver, booking } = await arrangeBooking(server, { status: 'assigned' });
  const page = await openApp({ user: customer });
  await openTracking(page);
  await page.getByRole('button', { name: 'Cancel booking' }).click();

  await driver.advanceBooking(booking.id, 'en_route');
  await page.getByRole('button', { name: 'Yes, cancel booking' }).click();

  await expect(page.getByText('This booking can no longer be cancelled.')).toBeVisible();
});

test('a tow in progress is tracked to its drop point', async ({ server, openApp }) => {
  const { customer, driver, booking } = await arrangeBooking(server, {
    status: 'arrived',
    balanceGhs: '1000.00',
    request: TOWING_REQUEST,
  });
  const page = await openApp({ user: customer });
  await openTracking(page);

  await driver.advanceBooking(booking.id, 'in_progress');

  await expect(page.getByRole('heading', { name: /\d+ min to go/ })).toBeVisible();
  await expect(getVisibleText(page, 'Heading to Kwame Nkrumah Circle')).toBeVisible();
});

test('tracking catches up with a stage that it missed while offline', async ({
  server,
  openApp,
}) => {
  const { customer, driver, booking } = await arrangeBooking(server, { status: 'en_route' });
  const page = await openApp({ user: customer });
  await openTracking(page);
  await page.context().setOffline(true);
  await driver.advanceBooking(booking.id, 'arrived');

  await page.context().setOffline(false);

  await expect(page.getByRole('heading', { name: 'Kwame is here' })).toBeVisible();
});
