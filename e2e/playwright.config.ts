import { defineConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  globalSetup: './support/buildAll.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: chromiumPath,
      args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
    },
  },
  projects: [
    { name: 'flows', testDir: './flows' },
    { name: 'screens', testDir: './screens', use: { deviceScaleFactor: 2 } },
  ],
});
