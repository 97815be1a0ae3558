import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { PHONE_SIZE } from '../../../../dev/preview/phoneMetrics';
import { forEachColorScheme, getSceneSelector, fitViewportToContent } from './display';

const FAILING_IMPACTS = ['serious', 'critical'];

async function createAxeBuilder(page: Page): Promise<AxeBuilder> {
  // The builder evaluates its source for every analysis, which costs more than the analysis itself.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  return (
    new AxeBuilder({ page, axeSource: isAxeLoaded ? '// already loaded' : undefined })
      .include(await getSceneSelector(page))
      // axe leaves this WCAG 2.2 rule off by default.
      .options({ resultTypes: ['violations'], rules: { 'target-size': { enabled: true } } })
      // The app has no frames, and the default mode opens a second page to merge their results.
      .setLegacyMode()
  );
}

/** Describes each serious or critical violation, starting with its theme and its axe rule. */
export async function listSeriousViolations(page: Page): Promise<string[]> {
  const descriptions: string[] = [];
  await fitViewportToContent(page, PHONE_SIZE);
  await forEachColorScheme(page, async (colorScheme) => {
    const axeBuilder = await createAxeBuilder(page);
    // The themes differ only in colour.
    if (colorScheme === 'dark') axeBuilder.withRules('color-contrast');
    const { violations } = await axeBuilder.analyze();
    for (const { id, impact, nodes } of violations) {
      if (!FAILING_IMPACTS.includes(impact!)) continue;
      for (const { html, failureSummary } of nodes) {
        descriptions.push(`${colorScheme} theme, ${id}: ${html} ${failureSummary}`);
      }
    }
  });
  return descriptions;
}

/** Fails the test, without ending it, on each serious or critical accessibility violation. */
export async function auditScene(page: Page, sceneName: string): Promise<void> {
  expect.soft(await listSeriousViolations(page), `violations in ${sceneName}`).toEqual([]);
}
