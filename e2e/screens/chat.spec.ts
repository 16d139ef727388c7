import { takeHousePhoto } from '../support/account';
import { arrangeBooking, openTracking } from '../support/bookings';
import { captureScreen } from '../support/captureScreen';
import { getComposer, insertMessages, openChat, typeAndSend } from '../support/chat';
import { DRIVER_PHONE } from '../support/driver';
import { expect, test } from '../support/fixtures';
import { captureLoadStates } from '../support/loadStates';
import { expectText, getButton } from '../support/locators';

test('a conversation', async ({ server, openApp }) => {
  const { customer, driver, booking } = await arrangeBooking(server, { status: 'en_route' });
  await insertMessages(server, booking.id, [
    [driver, 'Good morning. I’m leaving Danquah Circle now.'],
    [customer, 'Thanks! It’s the blue gate opposite the pharmacy.'],
    [driver, 'Can you send a photo?'],
  ]);
  const page = await openApp({ user: customer });
  await openChat(page, 'customer');
  await getButton(page, 'Add a photo').click();
  await captureScreen(page, 'chat-thread-photo-sources');
  await takeHousePhoto(page);
  await expect(page.getByRole('button', { name: 'Photo you sent' })).toBeVisible();
  await typeAndSend(page, 'Two bags, both outside.');
  await expect(page.getByText('Sending…')).toHaveCount(0);
  await captureScreen(page, 'chat-thread-messages');

  await getComposer(page).fill('Please knock. '.repeat(80));
  await captureScreen(page, 'chat-thread-too-long');

  await page.context().setOffline(true);
  await typeAndSend(page, 'Are you close?');
  await expectText(page, 'Not sent');
  await captureScreen(page, 'chat-thread-offline');
});

test('loading and error', async ({ server, openApp }) => {
  const { customer, booking } = await arrangeBooking(server, { status: 'assigned' });
  const page = await openApp({ user: customer });
  await captureLoadStates(page, 'chat-thread', `/bookings/${booking.id}/messages`, async () => {
    await openTracking(page);
    await getButton(page, /^Chat/).click();
  });
});

test('an empty chat that closes', async ({ server, openApp }) => {
  const customer = await server.createCustomer({
    name: 'Nana Akosua Ɔsɛi O’Brien-Kwakyɛ Boatemaa',
  });
  const driver = await server.createDriver();
  const booking = await customer.createBooking(driver);
  await driver.advanceBooking(booking.id, 'assigned');
  const page = await openApp({ user: driver, ...DRIVER_PHONE });
  await openChat(page, 'driver');
  await expectText(page, 'No messages yet');
  await captureScreen(page, 'chat-thread-empty');

  await insertMessages(
    server,
    booking.id,
    Array.from({ length: 120 }, (_, index) => [
      index % 3 ? customer : driver,
      `Bag ${index + 1} is outside`,
    ]),
  );
  await driver.advanceBooking(booking.id, 'completed');
  await server.advanceClock({ hours: 25 });
  await page.reload();
  await page.getByRole('tab', { name: 'Earnings' }).click();
  await getButton(page, /Job history/).click();
  await getButton(page, /Small rubbish pickup/).click();
  await getButton(page, /^Chat/).click();
  await expect(page.getByText('Bag 120 is outside')).toBeInViewport();
  await captureScreen(page, 'chat-thread-read-only');
});
