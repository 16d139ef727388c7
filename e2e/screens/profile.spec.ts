import { openFromDrawer, openFromProfile } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { captureLoadStates } from '../support/loadStates';
import { expectHeading, expectText, fillFields, getButton } from '../support/locators';

const LONG_NAME = "Nana Ɔsɛi Kwabena O'Brien-Kwakyɛ Agyemang-Prempeh";

test('Profile, the drawer and Help', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.createCustomer() });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expectText(page, 'Joined');
  await captureScreen(page, 'profile-customer');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'profile-sign-out');
  await getButton(page, 'Stay signed in').click();
  await openFromDrawer(page, 'Help');
  await page.getByRole('button', { name: 'Can I cancel' }).click();
  await captureScreen(page, 'help-customer');
  await page.getByText(/^Version/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'help-credits');
  await getButton(page, 'Open menu').click();
  await captureScreen(page, 'drawer-customer');
});

test('a driver with a long name', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.createDriver({ name: LONG_NAME }) });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expectText(page, 'Verified');
  await captureScreen(page, 'profile-driver-long-name');
  await getButton(page, 'Open menu').click();
  await captureScreen(page, 'drawer-driver-long-name');
});

test('Edit profile and Change password', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.signUpUser() });
  await openFromProfile(page, 'Edit profile');
  await captureScreen(page, 'profile-edit');
  await fillFields(page, { Phone: '024 12' });
  await getButton(page, 'Save changes').click();
  await expectText(page, 'Enter a Ghana number');
  await captureScreen(page, 'profile-edit-invalid');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'profile-edit-discard');
  await getButton(page, 'Discard').click();
  await getButton(page, 'Change password').click();
  await fillFields(page, {
    'Current password': 'wrong password',
    'New password': 'battery staple',
  });
  await getButton(page, 'Save password').click();
  await expectText(page, 'That password is not correct.');
  await captureScreen(page, 'profile-change-password-refused');
});

test('Notification settings', async ({ server, openApp }) => {
  const page = await openApp({
    user: await server.signUpUser(),
    deviceAccess: { notifications: 'blocked' },
  });
  await openFromProfile(page, 'Notification settings');
  await page.getByRole('switch', { name: 'Payments' }).click();
  await captureScreen(page, 'profile-notifications-denied');
  await page.context().setOffline(true);
  await expectText(page, 'You need a connection');
  await captureScreen(page, 'profile-notifications-offline');
});

for (const [name, path] of [
  ['Notification settings', 'notification-settings'],
  ['Delete account', 'deletion'],
]) {
  test(`${name} while loading and after a failure`, async ({ server, openApp }) => {
    const page = await openApp({ user: await server.signUpUser() });
    await captureLoadStates(page, `profile-${path}`, `/me/${path}`, () =>
      openFromProfile(page, name),
    );
  });
}

test('Delete account', async ({ server, openApp }) => {
  const user = await server.createCustomer({ balanceGhs: '4999.50' });
  const page = await openApp({ user });
  await openFromProfile(page, 'Delete account');
  await expectText(page, 'Keep this reference');
  await captureScreen(page, 'profile-delete-balance');
  await getButton(page, 'Delete my account').click();
  await fillFields(page, { Password: 'wrong password' });
  await getButton(page, 'Delete for good').click();
  await expectText(page, 'That password is not correct.');
  await captureScreen(page, 'profile-delete-refused');
  await getButton(page, 'Keep my account').click();
  await getButton(page, 'Back').click();
  await user.createBooking(await server.createDriver());
  await getButton(page, 'Delete account').click();
  await expectHeading(page, 'You can’t delete your account yet');
  await captureScreen(page, 'profile-delete-blocked');
});
