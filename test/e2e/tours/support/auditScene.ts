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
      .options({ resultTypes: ['violations'] })
      // The app has no frames, and the default mode opens a second page to merge their results.
      .setLegacyMode()
  );
}

/** Fails the test, without ending it, on each serious or critical accessibility violation. */
export async function auditScene(page: Page, sceneName: string): Promise<void> {
  await fitViewportToContent(page, PHONE_SIZE);
  await forEachColorScheme(page, async (colorScheme) => {
    const axeBuilder = await createAxeBuilder(page);
    // The themes differ only in colour.
    if (colorScheme === 'dark') axeBuilder.withRules('color-contrast');
    const { violations } = await axeBuilder.analyze();
    const failures = violations
      .filter(({ impact }) => FAILING_IMPACTS.includes(impact!))
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
    expect.soft(failures, `${sceneName} in the ${colorScheme} theme`).toEqual([]);
  });
}
