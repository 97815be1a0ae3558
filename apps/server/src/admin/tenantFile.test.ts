import { expect, it } from 'vitest';
import { buildMinimalTenantFile } from '../../../../test/support/server/testTenant';
import { parseCommandInput } from '../commandErrors';
import { tenantFileSchema } from './tenantFile';

const FILE = buildMinimalTenantFile();
const FIELD = { key: 'cause', label: 'Cause', kind: 'text' };
const ITEM = { id: 'rungs', text: 'Rungs sound' };

function buildFields(...incident: object[]) {
  return { form_templates: { ...FILE.form_templates, incident } };
}

function buildBands(...bands: object[]) {
  const fullBands = bands.map((band) => ({
    min: 1,
    max: 25,
    label: 'Low',
    colour: '#b7eb8f',
    ...band,
  }));
  return { severity_matrix: { ...FILE.severity_matrix, bands: fullBands } };
}

function buildSchedules(...schedules: object[]) {
  const schedule = {
    key: 'a',
    checklist: 'ladder',
    site: 'depot',
    assignee: 'a@example.test',
    frequency: 'daily',
  };
  return { inspection_schedules: schedules.map((overrides) => ({ ...schedule, ...overrides })) };
}

function parseFile(overrides: object) {
  return parseCommandInput(tenantFileSchema, { ...FILE, ...overrides }, 'tenant file');
}

it.each([
  ['slug: must be', { slug: 'Example Ltd' }],
  ['name: is required', { name: undefined }],
  ['time_zone: must be', { time_zone: 'Europe/Leeds' }],
  ['time_zone: must be a time zone such as Europe/London', { time_zone: 'BST' }],
  ['Unrecognized key: "checklist"', { checklist: [] }],
  ['modules[1]:', { modules: ['reports', 'permits'] }],
  ['role_modules', { role_modules: { visitor: [] } }],
  ['terminology', { terminology: { hazard: 'Risk' } }],
  ['sites[0].lat:', { sites: [{ ...FILE.sites[0], lat: 91 }] }],
  ['sites[1].key: duplicate value "depot"', { sites: [...FILE.sites, ...FILE.sites] }],
  ['form_templates.incident[1].key: duplicate', buildFields(FIELD, FIELD)],
  ['form_templates.incident[0].key: must be', buildFields({ ...FIELD, key: '__proto__' })],
  ['incident[0].options: is required', buildFields({ ...FIELD, kind: 'choice' })],
  ['incident[0].options: is not allowed', buildFields({ ...FIELD, options: ['Yes'] })],
  ['severity_matrix.bands: no band covers score 10, 11', buildBands({ max: 9 }, { min: 12 })],
  ['more than one band covers score 9', buildBands({ max: 9 }, { min: 9 })],
  ['bands[0].max: must not be less than min', buildBands({ min: 9, max: 1 })],
  ['bands[0].colour: must be a hex colour in quotes', buildBands({ colour: null })],
  [
    'severity_matrix.likelihood_levels:',
    { severity_matrix: { ...FILE.severity_matrix, likelihood_levels: 1e12 } },
  ],
  [
    'approval_chains.incident[0]:',
    { approval_chains: { ...FILE.approval_chains, incident: ['worker'] } },
  ],
  ['approval_chains.near_miss: is required', { approval_chains: { incident: [] } }],
  [
    'checklists[0].items[1].id: duplicate',
    { checklists: [{ key: 'a', name: 'A', items: [ITEM, ITEM] }] },
  ],
  ['inspection_schedules[1].key: duplicate', buildSchedules({}, {})],
  ['inspection_schedules[0].site: sites has no entry', buildSchedules({ site: 'quay' })],
  ['[0].checklist: checklists has no entry', buildSchedules({ checklist: 'crane' })],
  ['[0].assignee: is required', buildSchedules({ assignee: undefined })],
  [/\[0\].frequency: .*daily.*weekly.*monthly/, buildSchedules({ frequency: 'yearly' })],
  ['[0].weekdays: is required', buildSchedules({ frequency: 'weekly' })],
  ['[0].weekdays[0]:', buildSchedules({ frequency: 'weekly', weekdays: ['monday'] })],
  ['[0]: Unrecognized key: "weekdays"', buildSchedules({ weekdays: ['mon'] })],
  ['[0].day_of_month:', buildSchedules({ frequency: 'monthly', day_of_month: 32 })],
])('reports %s', (expectedMessage, overrides) => {
  expect(() => parseFile(overrides)).toThrow(expectedMessage);
});

it('refuses more than 200 fields in a template', () => {
  const fields = Array.from({ length: 201 }, (_, index) => ({ ...FIELD, key: `field${index}` }));

  expect(() => parseFile(buildFields(...fields))).toThrow(/form_templates.incident: .*200/);
});

it('reports the issues of different sections together', () => {
  const overrides = { name: undefined, sites: [{}], ...buildBands({ max: 24 }) };

  expect(() => parseFile(overrides)).toThrow(/name: .*sites\[0\].key: .*covers score 25/s);
});
