import type { Page } from '@playwright/test';
import { arrangeBooking, openTracking } from '../support/bookings';
import { captureScreen } from '../support/captureScreen';
import { arrangeCustomer, getConfirmButton, openServiceForm } from '../support/checkout';
import { DRIVER_PHONE, openJob } from '../support/driver';
import { expect, test } from '../support/fixtures';
import { getButton, getVisibleText } from '../support/locators';
import { doubleTextSize } from '../support/textSize';

test.slow();

async function captureLargeText(page: Page, name: string, expectedText: string | RegExp) {
  await expect(getVisibleText(page, expectedText)).toBeVisible();
  await doubleTextSize(page);
  await captureScreen(page, `large-text-${name}`);
}

test('a booking at 200% text size', async ({ server, openApp }) => {
  await captureLargeText(await openApp(), 'welcome', 'Create account');

  const page = await openApp({ user: await arrangeCustomer(server) });
  await captureLargeText(page, 'home', 'Set up a regular pickup');
  await openServiceForm(page);
  await captureLargeText(page, 'service-form', 'Price');
  await getButton(page, 'Choose a driver').click();
  await captureLargeText(page, 'drivers', 'Continue with Kwame');
  await getButton(page, 'Continue with Kwame').click();
  await expect(getConfirmButton(page)).toBeEnabled();
  await captureLargeText(page, 'checkout', 'Total');
});

test('the customer tabs and tracking at 200% text size', async ({ server, openApp }) => {
  const { customer } = await arrangeBooking(server, { status: 'en_route', balanceGhs: '1205.00' });
  const page = await openApp({ user: customer });
  await captureLargeText(page, 'home-active-booking', 'min away');
  for (const [tab, expectedText] of [
    ['Bookings', 'On the way'],
    ['Wallet', 'Top-up'],
    ['Profile', 'Edit profile'],
  ]) {
    await page.getByRole('tab', { name: tab }).click();
    await captureLargeText(page, tab.toLowerCase(), expectedText);
  }
  await page.getByRole('tab', { name: 'Home' }).click();
  await openTracking(page);
  await captureLargeText(page, 'tracking', 'Live');
});

test('driver mode at 200% text size', async ({ server, openApp }) => {
  const { driver } = await arrangeBooking(server);
  const page = await openApp({ user: driver, ...DRIVER_PHONE });
  await captureLargeText(page, 'driver-home', 'New offer');
  await getButton(page, 'Accept').click();
  await expect(getVisibleText(page, 'Accepted')).toBeVisible();
  await page.reload();
  await page.getByRole('tab', { name: 'Earnings' }).click();
  await captureLargeText(page, 'driver-earnings', 'This week');
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await openJob(page);
  await captureLargeText(page, 'driver-job', 'Details');
});
