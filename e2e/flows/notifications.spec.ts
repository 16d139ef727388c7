import { openFromDrawer, signOut, submitSignIn } from '../support/account';
import { arrangeBooking } from '../support/bookings';
import { readDeviceLog } from '../support/deviceStorage';
import { expect, test } from '../support/fixtures';
import { expectText, getButton } from '../support/locators';
import type { TestServer } from '../support/TestServer';

const deviceAccess = { notifications: 'granted' as const };

async function listTokenOwners(server: TestServer) {
  const rows = await server.executeSql(
    'SELECT user_id FROM device_tokens JOIN sessions ON sessions.id = session_id',
  );
  return rows.map((row) => row.user_id);
}

test('the bell counts a new notification until the inbox is opened', async ({
  server,
  openApp,
}) => {
  const customer = await server.createCustomer();
  const driver = await server.createDriver();
  const page = await openApp({ user: driver, deviceAccess });

  await customer.createBooking(driver);
  await getButton(page, 'Notifications, 1 unread').click();
  await expectText(page, 'New job offer');

  await expect
    .poll(() => driver.sendRequest('GET', '/notifications'))
    .toMatchObject({ unreadCount: 0 });
});

test('an inbox row opens its booking', async ({ server, openApp }) => {
  const { customer } = await arrangeBooking(server, { status: 'assigned' });
  const page = await openApp({ user: customer, deviceAccess });

  await openFromDrawer(page, 'Notifications');
  await getButton(page, /Driver assigned/).click();

  await expect(page.getByRole('button', { name: 'Details' })).toBeVisible();
});

test('scenario 16: after another user signs in, the phone gets no alert for the first', async ({
  server,
  openApp,
}) => {
  const { customer, driver, booking } = await arrangeBooking(server, { status: 'en_route' });
  const nextUser = await server.createCustomer({ name: 'Esi Appiah' });
  const page = await openApp({ user: customer, deviceAccess });
  await expect.poll(() => listTokenOwners(server)).toEqual([customer.id]);
  await signOut(page);
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, nextUser.session.user.email);
  await expect.poll(() => listTokenOwners(server)).toEqual([nextUser.id]);

  await driver.advanceBooking(booking.id, 'arrived');
  await openFromDrawer(page, 'Notifications');

  await expectText(page, 'Nothing new yet');
  expect(await readDeviceLog(page, 'alerts')).toEqual([]);
});
