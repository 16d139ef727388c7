import type { Schemas } from '@soako/mobile/src/api/types';
import { expect, type Page } from '@playwright/test';
import { chooseAddress } from './account';
import type { ApiUser } from './ApiUser';
import { expectHeading, getButton, getField, getRadio } from './locators';
import type { TestServer } from './TestServer';

/** Numbers whose last digits choose the dev gateway's response. */
export const GATEWAY_NUMBERS = {
  declines: '0240000002',
  neverResponds: '0240000003',
  succeedsLate: '0240000004',
  asksForCode: '0240000005',
};

/** A customer with a saved home, and one driver nearby. */
export async function arrangeCustomer(server: TestServer, balanceGhs = '100.00') {
  const customer = await server.createCustomer({ balanceGhs });
  await server.createDriver();
  return customer;
}

export function addPromoCode(server: TestServer, code: string, validTo = '2100-01-01') {
  return server.executeSql(
    `INSERT INTO promo_codes (code, percent_off, max_uses, per_user_limit, valid_from, valid_to)
     VALUES ($1, 10, 100, 1, '2020-01-01', $2)`,
    [code, validTo],
  );
}

export async function listCurrentBookings(customer: ApiUser) {
  return (await customer.sendRequest<Schemas['BookingPage']>('GET', '/bookings?scope=current'))
    .items;
}

export function getConfirmButton(page: Page) {
  return page.getByRole('button', { name: /^Confirm (and pay|booking)/ });
}

/** From Home. */
export function openServiceForm(page: Page, serviceName = 'Rubbish') {
  return page.getByRole('button', { name: new RegExp(`^${serviceName} `) }).click();
}

/** From the Service Form, with the nearest driver. */
export async function continueToCheckout(page: Page) {
  await getButton(page, 'Choose a driver').click();
  await page.getByRole('button', { name: /^Continue with / }).click();
  await expect(getRadio(page, 'Wallet')).toBeVisible();
}

/** From Home, for a small rubbish pickup. */
export async function openCheckout(page: Page) {
  await openServiceForm(page);
  await continueToCheckout(page);
}

/** In the open Location Picker. */
export async function pickLocation(page: Page, address: string) {
  await getButton(page, 'Search an area or landmark').click();
  await chooseAddress(page, address);
  await page.getByRole('button', { name: /^Confirm (location|pickup point|drop point)/ }).click();
}

export async function pickTripPoint(page: Page, point: 'Pickup' | 'Drop', address: string) {
  await page.getByRole('button', { name: new RegExp(`^${point} point`) }).click();
  await pickLocation(page, address);
}

/** In the open schedule sheet. Leaves it unconfirmed. */
export async function fillSchedule(page: Page, date: string, time: string) {
  await page.getByLabel('Date', { exact: true }).fill(date);
  await page.getByLabel('Time', { exact: true }).fill(time);
}

export async function scheduleBooking(page: Page, date: string, time: string) {
  await getRadio(page, 'Schedule').click();
  await fillSchedule(page, date, time);
  await getButton(page, 'Set time').click();
}

export async function applyPromoCode(page: Page, code: string) {
  await getField(page, 'Promo code').fill(code);
  await getButton(page, 'Apply').click();
}

/** On Checkout. Ends on the pending payment. */
export async function payByMobileMoney(page: Page, phone: string) {
  await getRadio(page, 'Mobile money').click();
  await getField(page, 'Mobile money number').fill(phone);
  await getConfirmButton(page).click();
  await expectHeading(page, 'Mobile money');
}

/** Runs `openCardPage` and submits `decision` on the dev gateway's page. */
export async function submitCardPage(
  page: Page,
  openCardPage: () => Promise<void>,
  decision: 'Approve' | 'Decline',
) {
  const [cardPage] = await Promise.all([page.waitForEvent('popup'), openCardPage()]);
  // The page then redirects to the app's URL scheme, which a browser does not load.
  await getButton(cardPage, decision).click({ noWaitAfter: true });
}

/** Saves a card with a top-up of GH₵5. */
export async function saveCard(customer: ApiUser, brand: 'visa' | 'mastercard') {
  const { payment } = await customer.sendRequest<Schemas['TopUpResult']>(
    'POST',
    '/wallet/top-ups',
    {
      amountGhs: '5.00',
      payment: { method: 'card', saveCard: true },
    },
  );
  await fetch(payment.nextAction!.url!, {
    method: 'POST',
    body: new URLSearchParams({ decision: 'approve', brand }),
  });
  await customer.waitForPayment(payment.id);
}

/** From Home. */
export async function openTopUp(page: Page) {
  await page.getByRole('tab', { name: 'Wallet' }).click();
  await getButton(page, 'Top up').click();
  await expect(getRadio(page, 'Mobile money')).toBeVisible();
}

export function expectTracking(page: Page) {
  return expect(getButton(page, 'Details')).toBeVisible();
}
