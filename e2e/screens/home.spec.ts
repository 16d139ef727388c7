import { arrangeBooking } from '../support/bookings';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('home of a new customer, then offline', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.signUpUser() });
  await expect(page.getByText('Set up a regular pickup')).toBeVisible();
  await captureScreen(page, 'home-new-customer');

  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'home-offline');
});

test('home with a driver on the way and a subscription', async ({ server, openApp }) => {
  const { customer, booking } = await arrangeBooking(server, {
    status: 'en_route',
    balanceGhs: '205.00',
  });
  await customer.sendRequest('POST', '/subscriptions', {
    placeId: booking.placeId,
    size: 'small',
    weekday: 4,
    frequency: 'weekly',
  });
  const page = await openApp({ user: customer });
  await expect(page.getByText('min away')).toBeVisible();
  await captureScreen(page, 'home-active-booking');
});

test('home with a long name, a large balance and several bookings', async ({ server, openApp }) => {
  const customer = await server.createCustomer({
    name: 'Oheneba-Frimpomaa Opoku-Agyemang',
    balanceGhs: '5000.00',
  });
  await customer.fundWallet('5000.00');
  await customer.fundWallet('2500.00');
  const driver = await server.createDriver();
  await driver.advanceBooking((await customer.createBooking(driver)).id, 'completed');
  for (const scheduledFor of ['2027-01-14T07:00:00Z', '2027-01-21T07:00:00Z'])
    await customer.createBooking(driver, { scheduledFor });
  const page = await openApp({ user: customer });
  await expect(page.getByText('Book again')).toBeVisible();
  await captureScreen(page, 'home-returning-customer');
});
