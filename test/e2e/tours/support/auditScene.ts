import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { PHONE_SIZE } from '../../../../dev/preview/phoneMetrics';
import { getSceneSelector, setColorScheme, showWholeScreen } from './display';

const FAILING_IMPACTS = ['serious', 'critical'];

async function listViolations(axe: AxeBuilder): Promise<string[]> {
  // The app has no frames, and the default mode opens a second page to merge their results.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact!))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Fails the test, without ending it, on each serious or critical accessibility violation. */
export async function auditScene(page: Page, sceneName: string): Promise<void> {
  await showWholeScreen(page, PHONE_SIZE);
  const rootSelector = await getSceneSelector(page);
  const createAxe = () =>
    new AxeBuilder({ page }).include(rootSelector).options({ resultTypes: ['violations'] });

  const lightViolations = await listViolations(createAxe());
  expect.soft(lightViolations, `${sceneName} in the light theme`).toEqual([]);

  await setColorScheme(page, 'dark');
  const darkViolations = await listViolations(createAxe().withRules('color-contrast'));
  expect.soft(darkViolations, `${sceneName} in the dark theme`).toEqual([]);
}
