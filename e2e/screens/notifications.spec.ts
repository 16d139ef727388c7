import { openFromDrawer } from '../support/account';
import { arrangeBooking } from '../support/bookings';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { captureLoadStates } from '../support/loadStates';
import { expectText } from '../support/locators';

test('a full inbox', async ({ server, openApp }) => {
  const { customer, driver } = await arrangeBooking(server, { status: 'completed' });
  await customer.sendRequest('POST', '/notifications/read');
  await server.advanceClock({ hours: 24 });
  await driver.reportPosition({ lat: 5.5655, lng: -0.187 });
  const { id } = await customer.createBooking(driver);
  await driver.advanceBooking(id, 'assigned');
  await driver.sendRequest('POST', `/bookings/${id}/abandon`, { reason: 'Vehicle broke down' });
  const page = await openApp({ user: customer, deviceAccess: { notifications: 'granted' } });
  await openFromDrawer(page, 'Notifications');
  await expectText(page, 'Refund issued');
  await captureScreen(page, 'notifications-inbox-list');
  await page.context().setOffline(true);
  await expectText(page, 'Last updated');
  await captureScreen(page, 'notifications-inbox-offline');
});

test('an empty inbox with notifications blocked', async ({ server, openApp }) => {
  const page = await openApp({
    user: await server.createCustomer(),
    deviceAccess: { notifications: 'blocked' },
  });
  await openFromDrawer(page, 'Notifications');
  await expectText(page, 'Nothing new yet');
  await captureScreen(page, 'notifications-inbox-empty');
  await captureLoadStates(page, 'notifications-inbox', '/notifications', () =>
    openFromDrawer(page, 'Notifications'),
  );
});
