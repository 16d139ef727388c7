import type { Page } from '@playwright/test';
import { pressButton } from './driver';

/** From a customer's Home. */
export async function openInbox(page: Page) {
  await pressButton(page, 'Open menu');
  await pressButton(page, /^Notifications/);
}
