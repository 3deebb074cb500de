import path from 'node:path';

import type { Page } from '@playwright/test';

import type { AppDriver } from './app';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const NARROW_VIEWPORT = { width: 320, height: 640 };
/** Springs run in JavaScript, so Playwright can neither await nor disable them. */
const ANIMATION_DURATION_MS = 700;

const saveScreenshot = async (page: Page, fileName: string): Promise<void> => {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`) });
};

/**
 * Saves the current state as `<name>.light.png` and `<name>.dark.png`, and with `withNarrow` as
 * `<name>.320.png`. While the app is in Arabic, the names start with `<name>.ar`.
 */
export const captureState = async (
  { page, device }: AppDriver,
  name: string,
  { withNarrow = false } = {},
): Promise<void> => {
  const { layoutDirection } = await device.getRecords();
  const baseName = layoutDirection === 'rtl' ? `${name}.ar` : name;

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${baseName}.${colorScheme}`);
  }
  if (withNarrow) {
    const viewport = page.viewportSize()!;
    await page.setViewportSize(NARROW_VIEWPORT);
    await saveScreenshot(page, `${baseName}.320`);
    await page.setViewportSize(viewport);
  }
};
