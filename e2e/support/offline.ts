import { LOCAL_STORE_PREFIX } from '@/dev/browser/browserStore';

import type { AppDriver } from './app';

/** Waits until the stored cache includes each of `texts`. The app writes it once a second. */
export const waitUntilCached = async ({ page }: AppDriver, ...texts: string[]): Promise<void> => {
  await page.waitForFunction(
    ({ key, expectedTexts }) =>
      expectedTexts.every((text) => localStorage.getItem(key)?.includes(text)),
    { key: `${LOCAL_STORE_PREFIX}cache`, expectedTexts: texts },
  );
};
