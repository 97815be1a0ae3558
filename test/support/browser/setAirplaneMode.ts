import type { Page } from '@playwright/test';
import { AIRPLANE_MODE_KEY } from '../../../dev/preview/network/airplaneMode';

/** Operates the preview's switch, also in the app view, which has no panel. Load `page` first. */
export async function setAirplaneMode(page: Page, isOn: boolean): Promise<void> {
  await page.evaluate(
    ({ key, value }) => {
      localStorage.setItem(key, value);
      window.dispatchEvent(new StorageEvent('storage'));
    },
    { key: AIRPLANE_MODE_KEY, value: String(isOn) },
  );
}
