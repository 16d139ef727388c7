import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { SCREENSHOT_DIRECTORY } from './paths';

// The last size is the default one, so a test continues as it began.
const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];
const MAX_CAPTURE_ATTEMPTS = 8;

/** Repeats the capture until two in a row are equal, which means that layout and images have settled. */
async function saveStableScreenshot(page: Page, file: string) {
  let previous: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_CAPTURE_ATTEMPTS; attempt++) {
    const current = await page.screenshot({ path: file, animations: 'disabled' });
    if (previous?.equals(current)) return;
    previous = current;
  }
}

/** Saves the screen at both phone sizes, and fails the test on a serious accessibility finding. */
export async function captureScreen(page: Page, name: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    const directory = `${viewport.width}x${viewport.height}`;
    await saveStableScreenshot(page, path.join(SCREENSHOT_DIRECTORY, directory, `${name}.png`));
  }

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousFindings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect.soft(seriousFindings, `accessibility of ${name}`).toEqual([]);
}
