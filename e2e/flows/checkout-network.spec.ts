import type { Page } from '@playwright/test';
import type { ApiUser } from '../support/ApiUser';
import {
  arrangeCustomer,
  expectTracking,
  getConfirmButton,
  listCurrentBookings,
  openCheckout,
} from '../support/checkout';
import { test } from '../support/checkoutFixture';
import { CountingProxy } from '../support/CountingProxy';
import { expect } from '../support/fixtures';
import { expectText, getButton } from '../support/locators';

const SLOW_NETWORK = { latency: 400, downloadThroughput: 50_000, uploadThroughput: 50_000 };
const OUTAGE_MS = 30_000;
const MAX_BOOKING_BYTES = 50_000;

async function expectOneCharge(customer: ApiUser) {
  expect(await listCurrentBookings(customer)).toHaveLength(1);
  expect(await customer.getBalance()).toBe('80.00');
}

/** The server handles each checkout, and its response never reaches the app. */
function dropCheckoutResponses(page: Page, options?: { times: number }) {
  return page.route(
    '**/checkouts',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    options,
  );
}

test('scenario 1: three taps on Confirm make one booking and one charge', async ({ checkout }) => {
  const { page, customer } = checkout;
  await expect(getConfirmButton(page)).toBeEnabled();

  await getConfirmButton(page).evaluate((button: HTMLElement) => {
    for (let tap = 0; tap < 3; tap++) button.click();
  });

  await expectTracking(page);
  await expectOneCharge(customer);
});

test('scenario 1: a dropped response is retried with one booking and one charge', async ({
  checkout,
}) => {
  const { page, customer } = checkout;
  await dropCheckoutResponses(page, { times: 1 });

  await getConfirmButton(page).click();

  await expectTracking(page);
  await expectOneCharge(customer);
});

test('a checkout that got no response is finished after a restart, with one charge', async ({
  checkout,
}) => {
  const { page, customer } = checkout;
  await dropCheckoutResponses(page);
  await Promise.all([page.waitForEvent('requestfailed'), getConfirmButton(page).click()]);

  await page.reload();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await getButton(page, 'Try again').click();

  await expectTracking(page);
  await expectOneCharge(customer);
});

test('books at 400 kbps and 400 ms through a 30 s outage in checkout, with one charge', async ({
  server,
  openApp,
}) => {
  const customer = await arrangeCustomer(server);
  const page = await openApp({ user: customer });
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  const setOffline = (offline: boolean) =>
    session.send('Network.emulateNetworkConditions', { ...SLOW_NETWORK, offline });
  await setOffline(false);
  await openCheckout(page);

  // The outage begins after the server has charged the wallet and before its response arrives.
  let outageStartTime = Infinity;
  await page.route(
    '**/checkouts',
    async (route) => {
      await route.fetch();
      await setOffline(true);
      outageStartTime = Date.now();
      await route.abort();
    },
    { times: 1 },
  );
  await getConfirmButton(page).click();
  await expectText(page, 'Connection lost.');
  await page.waitForEvent('requestfailed', {
    predicate: () => Date.now() - outageStartTime >= OUTAGE_MS,
    timeout: 2 * OUTAGE_MS,
  });
  await setOffline(false);

  await expectTracking(page);
  await expectOneCharge(customer);
});

test('a booking from Home to Tracking stays within its data budget', async ({
  server,
  openApp,
}) => {
  const proxy = new CountingProxy(new URL(server.url));
  const page = await openApp({ user: await arrangeCustomer(server), apiUrl: await proxy.start() });
  await expect(getButton(page, 'Wallet balance GH₵100.00')).toBeVisible();
  const startUpBytes = proxy.byteCount;

  await openCheckout(page);
  await getConfirmButton(page).click();
  await expectTracking(page);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Wallet balance GH₵80.00')).toBeVisible();

  const actualBytes = proxy.byteCount - startUpBytes;
  console.log(`bytes for start-up: ${startUpBytes}, for a booking: ${actualBytes}`);
  expect(actualBytes).toBeLessThan(MAX_BOOKING_BYTES);
});
