import { openFromDrawer, openFromProfile } from '../support/account';
import { readDeviceLog } from '../support/deviceStorage';
import { expect, test } from '../support/fixtures';
import { expectHeading, expectText, fillFields, getButton } from '../support/locators';
import { PASSWORD } from '../support/TestServer';

test('a new name and phone number appear on Profile', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.signUpUser() });
  await openFromProfile(page, 'Edit profile');
  await fillFields(page, { 'Full name': 'Ama Serwaa', Phone: '+233 (0)20 765 4321' });
  await getButton(page, 'Save changes').click();

  await expectText(page, 'Ama Serwaa');
  await expectText(page, '020 765 4321');
});

test('a changed password works for the next sign-in', async ({ server, openApp }) => {
  const email = 'ama@example.com';
  const page = await openApp({ user: await server.signUpUser({ email }) });
  await openFromProfile(page, 'Change password');
  await fillFields(page, { 'Current password': PASSWORD, 'New password': 'battery staple' });
  await getButton(page, 'Save password').click();

  await expectHeading(page, 'Profile');
  await expect(
    server.sendRequest('POST', '/auth/sign-in', { email, password: 'battery staple' }),
  ).resolves.toHaveProperty('token');
});

test('quick changes of notification settings all reach the server', async ({ server, openApp }) => {
  const user = await server.signUpUser();
  const page = await openApp({ user });
  await openFromProfile(page, 'Notification settings');
  await page.getByRole('switch', { name: 'Chat messages' }).click();
  await page.getByRole('switch', { name: 'Payments' }).click();

  await expect
    .poll(() => user.sendRequest('GET', '/me/notification-settings'))
    .toEqual({
      bookingUpdates: true,
      chatMessages: false,
      paymentUpdates: false,
      subscriptionUpdates: true,
    });
});

test('Help calls the support number that the operator configured', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.signUpUser() });
  await openFromDrawer(page, 'Help');
  await page.getByRole('button', { name: 'Call support' }).click();

  await expect.poll(() => readDeviceLog(page, 'urls')).toContain('tel:+233302000000');
});

test('scenario 17: deletion during an en_route job is refused with the reason, and removes nothing', async ({
  server,
  openApp,
}) => {
  const user = await server.createCustomer();
  const driver = await server.createDriver();
  const page = await openApp({ user });
  await openFromProfile(page, 'Delete account');
  await getButton(page, 'Delete my account').click();
  await fillFields(page, { Password: PASSWORD });
  const booking = await user.createBooking(driver);
  await driver.advanceBooking(booking.id, 'en_route');
  await getButton(page, 'Delete for good').click();

  await expectText(page, 'You have 1 open booking.');
  expect(await user.getBooking(booking.id)).toMatchObject({
    status: 'en_route',
    customer: { name: 'Ama Boateng' },
    location: { addressText: 'Anumansa Street, Osu' },
  });
});

test('Delete account shows the remaining balance and its claim reference', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await server.createCustomer({ balanceGhs: '85.50' }) });

  await openFromProfile(page, 'Delete account');

  await expectText(page, 'Keep this reference');
  await expectText(page, 'GH₵85.50');
});

test('deletion erases an account that has a balance', async ({ server, openApp }) => {
  const user = await server.createCustomer({ balanceGhs: '85.50' });
  const page = await openApp({ user });
  await openFromProfile(page, 'Delete account');

  await getButton(page, 'Delete my account').click();
  await fillFields(page, { Password: PASSWORD });
  await getButton(page, 'Delete for good').click();

  await expectText(page, 'Your account has been deleted.');
  await expect(getButton(page, 'Create account')).toBeVisible();
  expect(
    await server.executeSql('SELECT id FROM users WHERE email = $1', [user.session.user.email]),
  ).toEqual([]);
});

test('a driver deletes their account', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.createDriver({ isOnline: false }) });
  await openFromProfile(page, 'Delete account');
  await getButton(page, 'Delete my account').click();
  await fillFields(page, { Password: PASSWORD });
  await getButton(page, 'Delete for good').click();

  await expect(getButton(page, 'Create account')).toBeVisible();
});
