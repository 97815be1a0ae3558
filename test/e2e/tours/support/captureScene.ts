import path from 'node:path';
import type { Page } from '@playwright/test';
import { PHONE_SIZE } from '../../../../dev/preview/phoneMetrics';
import { forEachColorScheme, fitViewportToContent } from './display';

/** The same phone with Display Zoom on. */
const SMALL_PHONE_SIZE = { width: 320, height: 693 };

/** Writes one image for each width and theme, such as `es-320-dark.png`, to `outputDirectory`. */
export async function captureScene(
  page: Page,
  outputDirectory: string,
  language: string,
): Promise<void> {
  for (const phoneSize of [PHONE_SIZE, SMALL_PHONE_SIZE]) {
    await fitViewportToContent(page, phoneSize);
    await forEachColorScheme(page, async (colorScheme) => {
      const fileName = `${language}-${phoneSize.width}-${colorScheme}.png`;
      await page.screenshot({ path: path.join(outputDirectory, fileName) });
    });
  }
}
