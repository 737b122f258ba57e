import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/find-chromium';

const PREVIEW_PORT = 4173;

/** Set PREVIEW_URL to test a running `npm run dev` instead of a fresh export. */
const PREVIEW_URL = process.env.PREVIEW_URL;

type DeviceOptions = { safeAreaInsets: { top: number; bottom: number }; fontScale: number };

const executablePath = findChromium();
const screenshots = { testDir: 'e2e/screenshots' };
const layoutScreenshots = { ...screenshots, grep: /@layout/ };

export default defineConfig<DeviceOptions>({
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    launchOptions: { executablePath },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    locale: 'en-AU',
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/flows' },
    {
      name: 'benchmark',
      testDir: 'benchmark/app',
      testMatch: '*.spec.ts',
      timeout: 600_000,
      use: { launchOptions: { executablePath, args: ['--js-flags=--jitless'] } },
    },
    { name: 'screenshots-light', ...screenshots },
    { name: 'screenshots-dark', ...screenshots, use: { colorScheme: 'dark' } },
    { name: 'screenshots-large-text', ...layoutScreenshots, use: { fontScale: 1.3 } },
    {
      name: 'screenshots-small',
      ...layoutScreenshots,
      use: { viewport: { width: 360, height: 640 }, safeAreaInsets: { top: 24, bottom: 0 } },
    },
    {
      name: 'screenshots-tablet',
      ...layoutScreenshots,
      use: { viewport: { width: 820, height: 1180 }, safeAreaInsets: { top: 24, bottom: 20 } },
    },
  ],
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `npm run build:preview && expo serve dev/dist --port ${PREVIEW_PORT}`,
        port: PREVIEW_PORT,
        timeout: 600_000,
      },
});
