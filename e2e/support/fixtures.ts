import { test as base, expect } from '@playwright/test';

import { MS_PER_SEC } from '@/lib';
import { encodeStoredData, START_TIME_MS } from '@tests/support/stored-data';

/** Removes the focus ring and the teal switch thumb, which only the browser preview draws. */
const PHONE_APPEARANCE_CSS = `
  * { outline: none !important; }
  div:has(+ input[role="switch"]) { background-color: white !important; }
`;

/** Runs in the page. Approximates the system text size, which large numerals do not follow. */
function scaleFonts(fontScale) {
  const textElements = [
    ...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea'),
  ];
  const scalableElements = textElements
    .filter((element) => !element.dataset.scaled)
    .map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        fontFamily,
        fontSize: parseFloat(fontSize),
        lineHeight: parseFloat(lineHeight),
      };
    });
  for (const { element, fontFamily, fontSize, lineHeight } of scalableElements) {
    const isShirtNumber = element.parentElement.previousElementSibling?.tagName === 'svg';
    if (fontFamily.includes('ionicons') || fontSize >= 32 || isShirtNumber) continue;
    element.dataset.scaled = 'true';
    element.style.fontSize = `${fontSize * fontScale}px`;
    element.style.lineHeight = `${lineHeight * fontScale}px`;
  }
}

/** Runs in the page before the app. A reload keeps what the app has stored since. */
function seedStorage(entries) {
  if (localStorage.length > 0) return;
  for (const [key, text] of entries) localStorage.setItem(key, text);
}

export const test = base.extend({
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],
  fontScale: [1, { option: true }],

  app: async ({ page, safeAreaInsets, fontScale }, provideFixture, testInfo) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    let nowMs = START_TIME_MS;

    // React Native's Animated, which moves the toast, follows Date.now() in a browser.
    async function finishAnimations() {
      await page.clock.setFixedTime(nowMs + 250);
      await page.clock.runFor(50);
      await page.clock.setFixedTime(nowMs);
    }

    await provideFixture({
      /** Opens the app on storedData ({ key: data }) and storedTexts ({ key: raw text }). */
      async launch({ storedData = {}, storedTexts = {}, path = '/', usesRealTime = false } = {}) {
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
        // Keeps a development server from reloading the page during a test.
        await page.routeWebSocket(/\/(hot|message)/, () => {});
        if (!usesRealTime) await page.clock.setFixedTime(nowMs);
        await page.addInitScript(seedStorage, [
          ...encodeStoredData(storedData),
          ...Object.entries(storedTexts),
        ]);
        await page.goto(path);
        await page.getByRole('heading').first().waitFor();
      },

      /** The system time is fixed between calls. */
      async advanceTime(durationSec) {
        nowMs += durationSec * MS_PER_SEC;
        await page.clock.setFixedTime(nowMs);
        await page.clock.fastForward(durationSec * MS_PER_SEC);
      },

      async pressControl(role, name) {
        await page.getByRole(role, { name, exact: true }).click();
        await finishAnimations();
      },

      async pressButton(name) {
        await this.pressControl('button', name);
      },

      async enterText(label, text) {
        await page.getByRole('textbox', { name: label, exact: true }).fill(text);
      },

      async expectText(text) {
        await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
      },

      /** Waits for expectedText, then writes screenshots/<device>/<name>.png. */
      async captureScreen(name, expectedText) {
        if (expectedText) await this.expectText(expectedText);
        await finishAnimations();
        if (fontScale !== 1) await page.evaluate(scaleFonts, fontScale);
        const deviceName = testInfo.project.name.replace('screenshots-', '');
        await page.screenshot({
          path: `screenshots/${deviceName}/${name}.png`,
          animations: 'disabled',
          style: PHONE_APPEARANCE_CSS,
        });
      },
    });

    expect(pageErrors).toEqual([]);
  },
});

export { expect };
