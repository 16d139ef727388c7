import { expect, type Page } from '@playwright/test';

/** What the preview recorded in place of a phone's action. */
export function readDeviceLog(page: Page, name: 'alerts' | 'urls' | 'directions') {
  return page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? '[]'),
    `preview.log.${name}`,
  );
}

/** The offline cache is written up to a second after the data arrives. */
export async function waitUntilCached(page: Page, text: string) {
  await expect.poll(() => page.evaluate(() => localStorage.getItem('queryCache'))).toContain(text);
}
