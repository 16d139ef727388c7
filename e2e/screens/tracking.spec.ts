import { arrangeBooking, openTracking, TOWING_REQUEST } from '../support/bookings';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { captureLoadStates } from '../support/loadStates';
import { getVisibleText } from '../support/locators';

test('tracking from the offer to the rating', async ({ server, openApp }) => {
  test.slow();
  await server.importAccraRoads();
  const { customer, driver, booking } = await arrangeBooking(server, { balanceGhs: '205.00' });
  const page = await openApp({ user: customer });
  const captureStage = async (heading: string | RegExp, name: string) => {
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureScreen(page, `tracking-${name}`);
  };
  await openTracking(page);
  await captureStage('Request sent', 'waiting');

  await driver.advanceBooking(booking.id, 'assigned');
  await captureStage('Driver assigned', 'accepted');

  await driver.advanceBooking(booking.id, 'en_route');
  await driver.reportPosition({ lat: 5.5655, lng: -0.187 });
  await captureStage(/min away/, 'on-the-way');

  await server.advanceClock({ minutes: 4 });
  await expect(page.getByText('Location last updated')).toBeVisible();
  await captureScreen(page, 'tracking-stale-position');

  await driver.reportPosition({ lat: 5.5557, lng: -0.1825 });
  await driver.advanceBooking(booking.id, 'arrived');
  await captureStage('Kwame is here', 'arrived');

  await driver.advanceBooking(booking.id, 'in_progress');
  await captureStage('In progress', 'in-progress');

  await driver.advanceBooking(booking.id, 'completed');
  await page.getByRole('button', { name: 'Submit rating' }).click();
  await expect(page.getByText('Tap a star to rate')).toBeVisible();
  await captureScreen(page, 'reviews-rate-invalid');

  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('Comment (optional)').fill('On time, and swept up afterwards.');
  await captureScreen(page, 'reviews-rate');

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Submit rating' })).toBeDisabled();
  await captureScreen(page, 'reviews-rate-offline');
});

test('tracking of a moved offer with notifications blocked, then cancelled', async ({
  server,
  openApp,
}) => {
  const { customer, driver, booking } = await arrangeBooking(server);
  await server.createDriver({
    name: 'Nana Akosua Frimpomaa Opoku-Agyemang',
    vehicle: 'Kia Bongo III flatbed',
    numberPlate: 'GR 19024-22',
  });
  await driver.sendRequest('POST', `/bookings/${booking.id}/decline`);
  const page = await openApp({ user: customer, deviceAccess: { notifications: 'blocked' } });
  await openTracking(page);
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreen(page, 'tracking-offer-moved');

  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await captureScreen(page, 'tracking-cancel-confirmation');

  await page.getByRole('button', { name: 'Yes, cancel booking' }).click();
  await expect(page.getByRole('heading', { name: 'Cancelled' })).toBeVisible();
  await captureScreen(page, 'tracking-cancelled');
});

test('tracking of a scheduled booking, then offline', async ({ server, openApp }) => {
  const { customer, driver, booking } = await arrangeBooking(server, {
    request: { scheduledFor: '2027-01-14T07:00:00Z', payment: { method: 'cash' } },
  });
  const page = await openApp({ user: customer });
  await openTracking(page);
  await captureScreen(page, 'tracking-scheduled');

  await driver.advanceBooking(booking.id, 'assigned');
  await expect(getVisibleText(page, 'Kwame has accepted')).toBeVisible();
  await page.context().setOffline(true);
  await expect(getVisibleText(page, /^Offline$/)).toBeVisible();
  await captureScreen(page, 'tracking-offline');
});

test('tracking of a tow that is not completed', async ({ server, openApp }) => {
  test.slow();
  await server.importAccraRoads();
  const { customer, driver, booking } = await arrangeBooking(server, {
    status: 'in_progress',
    balanceGhs: '1000.00',
    request: TOWING_REQUEST,
  });
  await driver.reportPosition({ lat: 5.5625, lng: -0.193 });
  const page = await openApp({ user: customer });
  await openTracking(page);
  await expect(page.getByRole('heading', { name: /min to go/ })).toBeVisible();
  await captureScreen(page, 'tracking-to-drop-point');

  await driver.sendRequest('POST', `/bookings/${booking.id}/abandon`, {
    reason: 'My truck broke down',
  });
  await expect(page.getByRole('heading', { name: 'Not completed' })).toBeVisible();
  await captureScreen(page, 'tracking-not-completed');
});

test('tracking opened from an old alert, while loading, failed and completed', async ({
  server,
  openApp,
}) => {
  const { customer, booking } = await arrangeBooking(server, { status: 'completed' });
  const page = await openApp({ user: customer });
  await page.route(
    (url) => url.pathname === '/bookings',
    (route) => route.abort(),
  );
  await captureLoadStates(page, 'tracking', `/bookings/${booking.id}`, async () => {
    await expect(page.getByRole('heading', { name: 'Hello, Ama' })).toBeVisible();
    await page.evaluate(
      (detail) => dispatchEvent(new CustomEvent('preview.alertTap', { detail })),
      { type: 'driver_arrived', bookingId: booking.id },
    );
  });

  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('button', { name: 'Rate Kwame' })).toBeVisible();
  await captureScreen(page, 'tracking-completed');
});
