import {
  arrangeBooking,
  copyCompletedBooking,
  getBookingRows,
  openBookings,
  openPastBooking,
} from '../support/bookings';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/locators';

test('a list of 1,000 bookings stays virtualised from its first row to its last', async ({
  server,
  openApp,
}) => {
  test.slow();
  const { customer, booking } = await arrangeBooking(server, { status: 'completed' });
  await copyCompletedBooking(server, booking.id, 999);
  const page = await openApp({ user: customer });
  await openBookings(page, 'Past');
  const rows = getBookingRows(page, 'Completed');
  await rows.first().hover();

  let maxRowCount = 0;
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 20_000);
        maxRowCount = Math.max(maxRowCount, await rows.count());
        return rows.filter({ hasText: 'GH₵1.00' }).count();
      },
      { intervals: [50], timeout: 300_000 },
    )
    .toBe(1);

  expect(maxRowCount).toBeLessThan(60);
});

test('the shared receipt has the reference, the discount and the total', async ({
  server,
  openApp,
}) => {
  const { customer, booking } = await arrangeBooking(server, {
    status: 'completed',
    request: { promoCode: 'AKWAABA' },
  });
  const page = await openApp({ user: customer });
  await openPastBooking(page);

  await page.getByRole('button', { name: 'Share receipt' }).click();

  const actualShares = await page.evaluate(() => localStorage.getItem('preview.log.shares'));
  for (const expectedLine of [booking.reference, 'Promo AKWAABA: −GH₵2.00', 'Paid GH₵18.00'])
    expect(actualShares).toContain(expectedLine);
});

test('the proof photo of a contactless pickup opens in the viewer', async ({ server, openApp }) => {
  const { customer } = await arrangeBooking(server, {
    status: 'completed',
    request: { service: 'contactless' },
  });
  const page = await openApp({ user: customer });
  await openPastBooking(page);

  await page.getByRole('button', { name: 'Driver’s photo' }).click();

  const photo = page.getByRole('dialog').getByAltText('Driver’s photo').last();
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});

test('a reported problem shows its outcome and refund once operations resolve it', async ({
  server,
  openApp,
}) => {
  const { customer } = await arrangeBooking(server, { status: 'completed' });
  const page = await openApp({ user: customer });
  await openPastBooking(page);
  await page.getByRole('button', { name: 'Report a problem' }).click();
  await page.getByRole('radio', { name: 'The job wasn’t finished' }).click();
  await page.getByLabel('Tell us more').fill('One bag was left behind.');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('In review')).toBeVisible();

  await server.executeSql(
    `UPDATE problem_reports SET resolution = 'refunded', resolution_note = 'Sorry about the bag.'`,
  );
  await server.advanceClock({ minutes: 1 });

  await expect(page.getByText('Sorry about the bag.', { exact: true })).toBeVisible();
  await expect(getVisibleText(page, 'GH₵20.00 refunded to your wallet')).toBeVisible();
});
