import path from 'node:path';
import type { Locator } from '@playwright/test';
import type { Role } from '@toeboard/shared';
import type { DemoHistory } from '../../../../dev/demo-history';
import { CONSTRUCTION_HISTORY } from '../../../../dev/demo-history/constructionHistory';
import { PHONE_SIZE } from '../../../../dev/preview/phoneMetrics';
import type { Phone } from '../../pages/Phone';
import { expect, test as baseTest } from '../../support/fixtures';
import { auditScene } from './auditScene';
import { captureScene } from './captureScene';
import { seedDemoTenant } from './seedDemoTenant';

export interface TourOptions {
  /** When set, each scene is captured into this directory instead of audited with axe. */
  screenshotDirectory: string | undefined;
}

interface TourFixtures {
  /** Signs in at a new copy of a demo tenant, by default Example Construction. */
  openDemoPhone: (role: Role, history?: DemoHistory) => Promise<Phone>;
  /** Waits until `expectedElement` is visible, and then audits or captures its page. */
  checkScene: (sceneName: string, expectedElement: Locator) => Promise<void>;
}

export const test = baseTest.extend<TourOptions & TourFixtures>({
  screenshotDirectory: [undefined, { option: true }],

  openDemoPhone: ({ server, openPhone }, use) =>
    use(async (role, history = CONSTRUCTION_HISTORY) => {
      const users = await seedDemoTenant(server, history);
      return openPhone(users[role]);
    }),

  checkScene: ({ screenshotDirectory, locale }, use) =>
    use(async (sceneName, expectedElement) => {
      const page = expectedElement.page();
      await expect(expectedElement.first(), `scene ${sceneName}`).toBeVisible();
      if (screenshotDirectory === undefined) {
        await auditScene(page, sceneName);
      } else {
        const { language } = new Intl.Locale(locale!);
        await captureScene(page, path.join(screenshotDirectory, sceneName), language);
      }
      await page.setViewportSize(PHONE_SIZE);
    }),
});

export { expect };
