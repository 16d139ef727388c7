import type { Page } from '@playwright/test';
import { signOut, submitSignIn } from '../support/account';
import { arrangeBooking, getBookingRows, openBookings, openPastBooking } from '../support/bookings';
import { waitUntilCached } from '../support/deviceStorage';
import { expect, test } from '../support/fixtures';
import { expectHeading, getButton, getVisibleText } from '../support/locators';

async function expectCachedBookingAndNoNewBooking(page: Page) {
  await openBookings(page, 'Current');
  await expect(getBookingRows(page, 'Pending')).toBeVisible();
  await expect(getVisibleText(page, /^Offline$/)).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByRole('button', { name: /^Rubbish From/ })).toBeDisabled();
}

async function restartOffline(page: Page) {
  await page.context().setOffline(true);
  await page.reload();
}

test('acceptance 11: offline, cached bookings show with the badge and new booking is disabled', async ({
  server,
  openApp,
}) => {
  const { customer, booking } = await arrangeBooking(server);
  const page = await openApp({ user: customer });
  await waitUntilCached(page, booking.id);

  await page.context().setOffline(true);

  await expectCachedBookingAndNoNewBooking(page);
});

test('acceptance 11: cached bookings also show after a cold start with no network', async ({
  server,
  openApp,
}) => {
  const { customer, booking } = await arrangeBooking(server);
  const page = await openApp({ user: customer });
  await waitUntilCached(page, booking.reference);
  await waitUntilCached(page, 'baseGhs');

  await restartOffline(page);

  await expectCachedBookingAndNoNewBooking(page);
});

test('acceptance 11: reconnecting refreshes the cached bookings', async ({ server, openApp }) => {
  const { customer, driver, booking } = await arrangeBooking(server);
  const page = await openApp({ user: customer });
  await waitUntilCached(page, booking.reference);
  await restartOffline(page);
  await driver.advanceBooking(booking.id, 'assigned');
  await openBookings(page, 'Current');
  await expect(getBookingRows(page, 'Pending')).toBeVisible();

  await page.context().setOffline(false);

  await expect(getBookingRows(page, 'Accepted')).toBeVisible();
  await expect(getVisibleText(page, /^Offline$/)).toBeHidden();
});

test('a booking that was never opened shows its detail offline', async ({ server, openApp }) => {
  const { customer, booking } = await arrangeBooking(server, { status: 'completed' });
  const page = await openApp({ user: customer });
  await waitUntilCached(page, booking.reference);
  await restartOffline(page);

  await openPastBooking(page);

  await expect(page.getByText('Blue gate, opposite the pharmacy')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Reconnect to book again' })).toBeDisabled();
});

test('offline, a booking that was opened earlier shows the newer status of its row', async ({
  server,
  openApp,
}) => {
  const { customer, driver, booking } = await arrangeBooking(server);
  const page = await openApp({ user: customer });
  await openBookings(page, 'Current');
  await getBookingRows(page, 'Pending').click();
  await getButton(page, 'Back').click();
  await driver.advanceBooking(booking.id, 'assigned');
  await expect(getBookingRows(page, 'Accepted')).toBeVisible();
  await page.context().setOffline(true);

  await getBookingRows(page, 'Accepted').click();

  await expect(page.getByRole('button', { name: /^Chat with / })).toBeVisible();
});

test('a sign-out without a connection revokes the session when the network returns', async ({
  server,
  openApp,
}) => {
  const customer = await server.createCustomer();
  const page = await openApp({ user: customer });
  await expectHeading(page, /^Hello/);
  await page.context().setOffline(true);
  await signOut(page);
  await page.reload();
  await expect(getButton(page, 'Sign in')).toBeVisible();

  await page.context().setOffline(false);

  await expect(() => expect(customer.getBalance()).rejects.toThrow('401')).toPass();
});

test('scenario 15: the next user of a phone sees none of the previous user’s data offline', async ({
  server,
  openApp,
}) => {
  const { customer, booking } = await arrangeBooking(server);
  const nextUser = await server.signUpUser({ name: 'Kofi Asante' });
  const page = await openApp({ user: customer });
  const privateTexts = [booking.reference, 'Anumansa', '80.00'];
  for (const text of privateTexts) await waitUntilCached(page, text);
  await signOut(page);
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, nextUser.session.user.email);
  await expect(page.getByRole('heading', { name: 'Hello, Kofi' })).toBeVisible();

  await restartOffline(page);

  await openBookings(page, 'Current');
  await expect(getVisibleText(page, /^Offline$/)).toBeVisible();
  await expect(getBookingRows(page, 'Pending')).toBeHidden();
  const actualStorage = await page.evaluate(() => JSON.stringify(localStorage));
  for (const text of privateTexts) {
    await expect(page.locator('body')).not.toContainText(text);
    expect(actualStorage).not.toContain(text);
  }
});
