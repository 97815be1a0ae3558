import type { Page, ViewportSize } from '@playwright/test';

type ColorScheme = 'light' | 'dark';

/** The rows of a longer list only repeat those above them. */
const MAX_VIEWPORT_HEIGHT = 2400;
/** A virtualised list knows its height only after it has rendered the rows of a first resize. */
const RESIZE_COUNT = 2;

/** Waits for layout, fonts, images and fades. Spinners never finish, so they are ignored. */
async function waitUntilRendered(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
    const finiteAnimations = document
      .getAnimations()
      .filter((animation) => animation.effect?.getTiming().iterations !== Infinity);
    const visibleImages = [...document.images].filter((image) => image.checkVisibility());
    await Promise.allSettled([
      document.fonts.ready,
      ...finiteAnimations.map((animation) => animation.finished),
      ...visibleImages.map((image) => image.decode()),
    ]);
  });
}

/** Selects the open sheet or dialog, or else the app. */
export async function getSceneSelector(page: Page): Promise<string> {
  const modalCount = await page.locator('[aria-modal]').count();
  return modalCount > 0 ? '[aria-modal]' : '#root';
}

async function measureOverflowHeight(page: Page): Promise<number> {
  return page.locator(await getSceneSelector(page)).evaluate((root) => {
    const overflowHeights = [...root.querySelectorAll('div, ul')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflowHeights);
  });
}

/** Sets the viewport to `phoneSize`, and then lengthens it until nothing needs scrolling. */
export async function fitViewportToContent(page: Page, phoneSize: ViewportSize): Promise<void> {
  let { height } = phoneSize;
  await page.setViewportSize(phoneSize);
  await waitUntilRendered(page);
  for (let resizeIndex = 0; resizeIndex < RESIZE_COUNT; resizeIndex += 1) {
    const overflowHeight = await measureOverflowHeight(page);
    if (overflowHeight === 0) return;
    height = Math.min(height + overflowHeight, MAX_VIEWPORT_HEIGHT);
    await page.setViewportSize({ ...phoneSize, height });
    await waitUntilRendered(page);
  }
}

/** Starts with the current scheme and ends in the other, since each switch renders the whole app. */
export async function forEachColorScheme(
  page: Page,
  callback: (colorScheme: ColorScheme) => Promise<void>,
): Promise<void> {
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  await callback(isDark ? 'dark' : 'light');

  const colorScheme = isDark ? 'light' : 'dark';
  await page.emulateMedia({ colorScheme });
  await waitUntilRendered(page);
  await callback(colorScheme);
}
