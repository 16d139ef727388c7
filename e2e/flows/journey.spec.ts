import { signUp } from '../support/account';
import { getBookingRows, openBookings } from '../support/bookings';
import { getConfirmButton, openCheckout, openTopUp } from '../support/checkout';
import { DRIVER_PHONE } from '../support/driver';
import { expect, test } from '../support/fixtures';
import { expectHeading, getButton, getRadio } from '../support/locators';

const STAGES = [
  { driverButton: 'Accept', customerHeading: 'Driver assigned' },
  { driverButton: 'En route', customerHeading: /\d+ min away/ },
  { driverButton: 'Arrived', customerHeading: 'Kwame is here' },
  { driverButton: 'Started', customerHeading: 'In progress' },
];

test('a new customer signs up, tops up and books, and sees each of the driver’s stages live', async ({
  server,
  openApp,
}) => {
  test.slow();
  const driverPage = await openApp({ user: await server.createDriver(), ...DRIVER_PHONE });
  const page = await openApp();

  await test.step('sign up and save a home', async () => {
    await signUp(page, { Phone: '024 000 0001' });
    await getButton(page, 'Save home').click();
    await expectHeading(page, 'Hello, Ama');
  });

  await test.step('top up by mobile money', async () => {
    await openTopUp(page);
    await getRadio(page, '₵50').click();
    await getButton(page, 'Top up GH₵50.00').click();
    await getButton(page, 'Done').click();
  });

  await test.step('book a pickup from the wallet', async () => {
    await page.getByRole('tab', { name: 'Home' }).click();
    await openCheckout(page);
    await getRadio(page, 'Wallet').click();
    await getConfirmButton(page).click();
    await expectHeading(page, 'Request sent');
  });

  for (const { driverButton, customerHeading } of STAGES)
    await test.step(`the driver taps ${driverButton}`, async () => {
      await getButton(driverPage, driverButton).click();
      await expectHeading(page, customerHeading);
    });

  await test.step('the driver completes the job', async () => {
    await getButton(driverPage, 'Completed').click();
    await getButton(driverPage, 'Complete job').click();
    await expect(page.getByText('How was Kwame?')).toBeVisible();
  });

  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Wallet balance GH₵30.00')).toBeVisible();
  await openBookings(page, 'Past');
  await expect(getBookingRows(page, 'Completed')).toHaveCount(1);
});
