import type { Schemas } from '@soako/mobile/src/api/types';
import type { Page } from '@playwright/test';
import type { ApiUser } from '../support/ApiUser';
import { arrangeBooking, openPastBooking, openTracking } from '../support/bookings';
import { expect, test } from '../support/fixtures';

function getDriverProfile(driver: ApiUser) {
  return driver.sendRequest<Schemas['Driver']>('GET', '/driver');
}

async function openRate(page: Page) {
  await openPastBooking(page);
  await page.getByRole('button', { name: 'Rate Kwame' }).click();
}

test('acceptance 9: four stars update the driver’s average, and a second review is blocked', async ({
  server,
  openApp,
}) => {
  const { customer, driver, booking } = await arrangeBooking(server, { status: 'in_progress' });
  const page = await openApp({ user: customer });
  await openTracking(page);
  await driver.advanceBooking(booking.id, 'completed');

  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('button', { name: 'Submit rating' }).click();

  await openPastBooking(page);
  await expect(page.getByRole('img', { name: '4 of 5 stars' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Rate Kwame' })).toBeHidden();
  await expect(
    customer.sendRequest('POST', `/bookings/${booking.id}/review`, { stars: 1 }),
  ).rejects.toThrow('review_exists');
  expect(await getDriverProfile(driver)).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});

test('editing a rating replaces it in the driver’s average', async ({ server, openApp }) => {
  const { customer, driver, booking } = await arrangeBooking(server, { status: 'completed' });
  await customer.sendRequest('POST', `/bookings/${booking.id}/review`, { stars: 2 });
  const page = await openApp({ user: customer });
  await openPastBooking(page);

  await page.getByRole('button', { name: 'Edit rating' }).click();
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('button', { name: 'Update rating' }).click();

  await expect(page.getByRole('img', { name: '5 of 5 stars' })).toBeVisible();
  expect(await getDriverProfile(driver)).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
});

test('a comment of 500 four-byte characters is stored whole', async ({ server, openApp }) => {
  const { customer, booking } = await arrangeBooking(server, { status: 'completed' });
  const page = await openApp({ user: customer });
  const expectedComment = '👍'.repeat(500);
  await openRate(page);

  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByLabel('Comment (optional)').fill(expectedComment);
  await page.getByRole('button', { name: 'Submit rating' }).click();

  await expect(page.getByRole('img', { name: '5 of 5 stars' })).toBeVisible();
  expect((await customer.getBooking(booking.id)).review?.comment).toBe(expectedComment);
});
