import type { Schemas } from '@soako/mobile/src/api/types';
import { expect, type Page } from '@playwright/test';
import type { ApiUser } from './ApiUser';
import type { TestServer } from './TestServer';

export const TOWING_REQUEST: Partial<Schemas['CheckoutRequest']> = {
  service: 'towing',
  details: { vehicleDescription: 'Silver Toyota Corolla, flat battery' },
  dropLat: 5.5745,
  dropLng: -0.2135,
  dropAddressText: 'Kwame Nkrumah Circle',
};

interface BookingOptions {
  status?: 'pending' | Parameters<ApiUser['advanceBooking']>[1];
  request?: Partial<Schemas['CheckoutRequest']>;
  balanceGhs?: string;
}

/** A new customer with one booking, which a new driver has taken up to `status`. */
export async function arrangeBooking(
  server: TestServer,
  { status = 'pending', request, balanceGhs }: BookingOptions = {},
) {
  const customer = await server.createCustomer({ balanceGhs });
  const driver = await server.createDriver();
  const booking = await customer.createBooking(driver, request);
  if (status !== 'pending') await driver.advanceBooking(booking.id, status);
  return { customer, driver, booking };
}

/** Adds `count` copies of a completed booking and its payment, one day apart. */
export function copyCompletedBooking(server: TestServer, bookingId: string, count: number) {
  return server.executeSql(
    `WITH copies AS (
       INSERT INTO bookings (customer_id, driver_id, service, details, lat, lng, address_text, status,
         price_ghs, discount_ghs, total_ghs, created_at, ended_at)
       SELECT customer_id, driver_id, service, details, lat, lng, address_text, status,
         copy_index, 0, copy_index, created_at - age, ended_at - age
       FROM bookings, generate_series(1, $2::int) copy_index, make_interval(days => $2::int - copy_index) age
       WHERE id = $1 ORDER BY copy_index
       RETURNING id, customer_id, total_ghs
     )
     INSERT INTO payments (booking_id, user_id, purpose, method, amount_ghs, status)
     SELECT id, customer_id, 'booking', 'cash', total_ghs, 'succeeded' FROM copies`,
    [bookingId, count],
  );
}

/** From Home. */
export async function openTracking(page: Page) {
  await page.getByRole('button', { name: /^Track / }).click();
  await expect(page.getByRole('button', { name: 'Details' })).toBeVisible();
}

export async function openBookings(page: Page, scope: 'Current' | 'Past') {
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await page.getByRole('radio', { name: scope }).click();
}

export function getBookingRows(page: Page, statusLabel: string) {
  return page.getByRole('button', { name: new RegExp(`GH₵.* ${statusLabel}$`) });
}

export async function openPastBooking(page: Page, statusLabel = 'Completed') {
  await openBookings(page, 'Past');
  await getBookingRows(page, statusLabel).first().click();
  await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
}

export async function expectMarkerAt(page: Page, { lat, lng }: Schemas['Position']) {
  await expect(page.getByRole('img', { name: 'Driver’s position' })).toHaveAttribute(
    'data-coordinates',
    `${lat},${lng}`,
  );
}
