import { takeHousePhoto } from '../support/account';
import { arrangeBooking, openTracking } from '../support/bookings';
import { getComposer, getThread, insertMessages, openChat, typeAndSend } from '../support/chat';
import { DRIVER_PHONE } from '../support/driver';
import { expect, test as base } from '../support/fixtures';
import { expectText, getButton } from '../support/locators';
import { doubleTextSize } from '../support/textSize';
import type { Page } from '@playwright/test';

const test = base.extend<{ chat: { customerPage: Page; driverPage: Page } }>({
  chat: async ({ server, openApp }, provide) => {
    const { customer, driver } = await arrangeBooking(server, { status: 'en_route' });
    const customerPage = await openApp({ user: customer });
    const driverPage = await openApp({ user: driver, ...DRIVER_PHONE });
    await openChat(customerPage, 'customer');
    await openChat(driverPage, 'driver');
    await provide({ customerPage, driverPage });
  },
});

test('acceptance 7: the driver sees a message in under 5 s', async ({ chat }) => {
  await typeAndSend(chat.customerPage, 'It’s the blue gate');
  await expect(getThread(chat.driverPage)).toContainText('It’s the blue gate', { timeout: 5000 });
});

test('scenario 19: markup and emoji in a message are shown as typed', async ({ chat }) => {
  await typeAndSend(chat.customerPage, '<b>100%</b> 👍🏾');
  await expect(getThread(chat.driverPage)).toContainText('<b>100%</b> 👍🏾');
});

test('a quick reply reaches the customer', async ({ chat }) => {
  await getButton(chat.driverPage, 'I’m on my way').click();
  await expect(getThread(chat.customerPage)).toContainText('I’m on my way');
});

test('a photo reaches the driver', async ({ chat }) => {
  await getButton(chat.customerPage, 'Add a photo').click();
  await takeHousePhoto(chat.customerPage);

  const photo = chat.driverPage.getByRole('button', { name: 'Photo you received' }).locator('img');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});

test('a message written offline survives a restart and is stored once', async ({
  chat,
  server,
}) => {
  const { customerPage, driverPage } = chat;
  await customerPage.context().setOffline(true);
  await customerPage.reload();
  await openChat(customerPage, 'customer');
  await typeAndSend(customerPage, 'Two bags');
  await expectText(customerPage, 'Not sent');

  await customerPage.reload();
  await customerPage.context().setOffline(false);

  await expect(getThread(driverPage)).toContainText('Two bags');
  expect(await server.executeSql('SELECT text FROM messages')).toEqual([{ text: 'Two bags' }]);
});

test('reading the chat clears the unread count', async ({ server, openApp }) => {
  const { customer, driver, booking } = await arrangeBooking(server, { status: 'en_route' });
  await insertMessages(server, booking.id, [
    [driver, 'Good morning'],
    [driver, 'Are the bags outside?'],
  ]);
  const page = await openApp({ user: customer });
  await openTracking(page);

  await getButton(page, /^Chat.*2/).click();
  await expectText(page, 'Are the bags outside?');
  await getButton(page, 'Back').click();

  await expect(page.getByRole('button', { name: 'Chat', exact: true })).toBeVisible();
});

test('an open chat becomes read-only 24 hours after completion', async ({ server, openApp }) => {
  const { driver, booking } = await arrangeBooking(server, { status: 'in_progress' });
  const page = await openApp({ user: driver, ...DRIVER_PHONE });
  await openChat(page, 'driver');
  await driver.advanceBooking(booking.id, 'completed');
  await expect(page.getByRole('button', { name: 'Thank you' })).toBeVisible();

  await server.advanceClock({ hours: 24, minutes: 1 });
  await page.clock.fastForward('00:31');

  await expectText(page, 'This chat closed 24 hours after the booking ended.');
  await expect(getComposer(page)).toHaveCount(0);
});

test('scenario 14: four lines of large text and Send stay visible above the keyboard', async ({
  server,
  openApp,
}) => {
  const keyboardHeight = 260;
  const { customer } = await arrangeBooking(server, { status: 'en_route' });
  const page = await openApp({ user: customer, viewport: { width: 360, height: 640 } });
  await openChat(page, 'customer');
  await page.setViewportSize({ width: 360, height: 640 - keyboardHeight });

  await getComposer(page).fill('Blue gate\nSecond left\nTwo bags\nPlease call');
  await doubleTextSize(page);

  await expect(getComposer(page)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Send' })).toBeInViewport({ ratio: 1 });
  expect(await getComposer(page).evaluate((input) => input.scrollHeight - input.clientHeight)).toBe(
    0,
  );
});
