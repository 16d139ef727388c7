import { expect, type Page, type Route } from '@playwright/test';
import { captureScreen } from './captureScreen';

/**
 * Restarts the app without its offline cache, and captures `<name>-loading` and `<name>-error`
 * for the screen that requests `path`. `openScreen` leads there from the home screen.
 */
export async function captureLoadStates(
  page: Page,
  name: string,
  path: string,
  openScreen?: () => Promise<unknown>,
) {
  const matchesPath = (url: URL) => url.pathname === path;
  let releaseRequests = () => {};
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  const failRequest = (route: Route) => released.then(() => route.fulfill({ status: 503 }));
  await page.route(matchesPath, failRequest);
  await page.addInitScript(() => localStorage.removeItem('queryCache'));
  await page.reload();
  await openScreen?.();

  await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  await captureScreen(page, `${name}-loading`);
  releaseRequests();
  await expect(page.getByRole('button', { name: 'Retry' }).last()).toBeVisible();
  await captureScreen(page, `${name}-error`);
  await page.unroute(matchesPath, failRequest);
}
