import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { ApiUser } from './ApiUser';
import { openTracking } from './bookings';
import { openJob } from './driver';
import { getButton } from './locators';
import type { TestServer } from './TestServer';

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

export function getThread(page: Page) {
  return page.getByRole('log', { name: 'Messages' });
}

/** From the home screen of either role. */
export async function openChat(page: Page, role: 'customer' | 'driver') {
  await (role === 'customer' ? openTracking(page) : openJob(page));
  await getButton(page, /^Chat/).click();
  await expect(getComposer(page)).toBeVisible();
}

export async function typeAndSend(page: Page, text: string) {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
}

/** Stores messages as if they had been sent before the app was opened. */
export async function insertMessages(
  server: TestServer,
  bookingId: string,
  messages: [sender: ApiUser, text: string][],
) {
  await server.executeSql('INSERT INTO chats (booking_id, last_sequence) VALUES ($1, $2)', [
    bookingId,
    messages.length,
  ]);
  for (const [index, [sender, text]] of messages.entries())
    await server.executeSql(
      `INSERT INTO messages (id, booking_id, sequence, sender_id, text, sent_at)
       VALUES ($1, $2, $3, $4, $5, $6)`,
      [randomUUID(), bookingId, index + 1, sender.id, text, server.getTime()],
    );
}
