import { expect, type Page } from '@playwright/test';

/** Options of `openApp` for a driver who has already allowed location, about 1.2 km from the customer. */
export const DRIVER_PHONE = {
  deviceAccess: { location: 'granted' as const },
  permissions: ['geolocation'],
  geolocation: { latitude: 5.5655, longitude: -0.187 },
};

/** From Driver Home. */
export async function openJob(page: Page) {
  await page.getByRole('button', { name: /GH₵/ }).first().click();
  await expect(page.getByRole('button', { name: 'Navigate' })).toBeVisible();
}
