import { expect, it } from 'vitest';
import { buildTenantConfig } from '../../../../test/support/builders';
import type { FormTemplate } from '../schemas';
import { findLatestTemplate, findTemplate } from './templates';

const templates: FormTemplate[] = [
  { id: 'incident-2', report_type: 'incident', version: 2, fields: [] },
  { id: 'incident-10', report_type: 'incident', version: 10, fields: [] },
  { id: 'incident-1', report_type: 'incident', version: 1, fields: [] },
  { id: 'near-miss-11', report_type: 'near_miss', version: 11, fields: [] },
];
const config = { ...buildTenantConfig(), form_templates: templates };

it.each([
  [1, 'incident-1'],
  [11, undefined],
])('for incident version %d finds %s', (version, expectedId) => {
  expect(findTemplate(config, 'incident', version)?.id).toBe(expectedId);
});

it.each([
  ['incident', 'incident-10'],
  ['observation', undefined],
] as const)('for the latest %s template finds %s', (reportType, expectedId) => {
  expect(findLatestTemplate(config, reportType)?.id).toBe(expectedId);
});
