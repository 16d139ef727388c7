import type { Schemas } from '@soako/mobile/src/api/types';
import {
  arrangeBooking,
  getBookingRows,
  openBookings,
  openPastBooking,
  TOWING_REQUEST,
} from '../support/bookings';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { captureLoadStates } from '../support/loadStates';
import { getVisibleText } from '../support/locators';

const PAST_REQUESTS: Partial<Schemas['CheckoutRequest']>[] = [
  { service: 'sewage', details: { tankSize: 'medium' } },
  { service: 'debris', details: { debrisType: 'construction', size: 'large' } },
  { service: 'supply', details: { item: 'stone', quantity: 10 } },
  { service: 'supply', details: { item: 'water', quantity: 2 } },
  { service: 'contactless' },
];

test('bookings while loading, failed and empty', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.createCustomer() });
  await captureLoadStates(page, 'home', '/bookings');
  await captureLoadStates(page, 'bookings-list', '/bookings', () => openBookings(page, 'Current'));

  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Nothing booked right now')).toBeVisible();
  await captureScreen(page, 'bookings-list-empty');
});

test('bookings of every kind, then offline', async ({ server, openApp }) => {
  const { customer, driver, booking } = await arrangeBooking(server, {
    balanceGhs: '1000.00',
    request: TOWING_REQUEST,
  });
  await driver.advanceBooking(booking.id, 'en_route');
  await driver.sendRequest('POST', `/bookings/${booking.id}/abandon`, { reason: 'Flat tyre' });
  for (const request of PAST_REQUESTS) {
    const method = request.service === 'contactless' ? 'wallet' : 'cash';
    const { id } = await customer.createBooking(driver, { ...request, payment: { method } });
    await driver.advanceBooking(id, 'completed');
    await server.executeSql(`UPDATE bookings SET created_at = created_at - interval '80 hours'`);
  }
  await customer.createBooking(driver, { scheduledFor: '2027-01-14T07:00:00Z' });
  await driver.advanceBooking((await customer.createBooking(driver)).id, 'en_route');
  const page = await openApp({ user: customer });

  await openBookings(page, 'Current');
  await expect(getBookingRows(page, 'On the way')).toBeVisible();
  await captureScreen(page, 'bookings-list-current');

  await openBookings(page, 'Past');
  await expect(getBookingRows(page, 'Completed').first()).toBeVisible();
  await captureScreen(page, 'bookings-list-past');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, /^Offline$/)).toBeVisible();
  await captureScreen(page, 'bookings-list-offline');

  await getBookingRows(page, 'Not completed').click();
  await captureScreen(page, 'bookings-detail-offline');
});

test('booking detail with photos, a review and a problem report', async ({ server, openApp }) => {
  test.slow();
  const customer = await server.createCustomer();
  const driver = await server.createDriver();
  const booking = await customer.createBooking(driver, {
    service: 'contactless',
    promoCode: 'AKWAABA',
    photos: [await customer.uploadPhoto(), await customer.uploadPhoto()],
  });
  for (const stage of ['assigned', 'en_route', 'arrived', 'in_progress', 'completed'] as const) {
    await server.advanceClock({ minutes: 2 });
    await driver.advanceBooking(booking.id, stage);
  }
  await customer.sendRequest('POST', `/bookings/${booking.id}/review`, {
    stars: 4,
    comment: 'On time, and swept up afterwards.',
  });
  const page = await openApp({ user: customer });
  await openPastBooking(page);
  await captureScreen(page, 'bookings-detail');

  await page.getByRole('button', { name: 'Driver’s photo' }).click();
  await captureScreen(page, 'bookings-detail-photo-viewer');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Edit rating' }).click();
  await captureScreen(page, 'reviews-rate-edit');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Share receipt' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'bookings-detail-payment');

  await page.getByRole('button', { name: 'Report a problem' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await captureScreen(page, 'problemreports-form-invalid');
  await page.getByRole('radio', { name: 'The job wasn’t finished' }).click();
  await page.getByLabel('Tell us more').fill('One bag was left behind the gate.');
  await captureScreen(page, 'problemreports-form');

  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('In review')).toBeVisible();
  await server.executeSql(
    `UPDATE problem_reports SET resolution = 'refunded', resolution_note = 'We are sorry about the bag.'`,
  );
  await server.advanceClock({ minutes: 1 });
  await page.getByText('We are sorry about the bag.', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'bookings-detail-report-outcome');
});
