import { describe, expect, it } from 'vitest';
import {
  buildAction,
  buildInspection,
  buildReport,
  buildRuleContext,
  generateId,
} from '../../../../test/support/builders';
import type { Module, TableRecord } from '../schemas';
import { canViewRecord } from './visibility';

const context = buildRuleContext('worker');
const { actor } = context;
const { tenant } = context.config;

describe.each<[string, Module, TableRecord]>([
  ['a report that a worker wrote', 'reports', { table: 'reports', record: buildReport(context) }],
  [
    'an inspection assigned to a worker',
    'inspections',
    { table: 'inspections', record: buildInspection(context) },
  ],
  [
    'an action that a worker owns',
    'actions',
    { table: 'corrective_actions', record: buildAction(context, { raised_by: generateId() }) },
  ],
  [
    'an action that a worker raised',
    'actions',
    { table: 'corrective_actions', record: buildAction(context, { owner_id: generateId() }) },
  ],
])('%s', (_description, module, tableRecord) => {
  it('is visible to that worker', () => {
    expect(canViewRecord(actor, tenant, tableRecord)).toBe(true);
  });

  it.each([
    ['worker', false],
    ['supervisor', true],
    ['office', true],
  ] as const)('is visible to another user with the role %s: %s', (role, isVisible) => {
    expect(canViewRecord({ ...actor, id: generateId(), role }, tenant, tableRecord)).toBe(
      isVisible,
    );
  });

  it("is hidden from another tenant's office user", () => {
    const otherActor = { id: generateId(), tenant_id: generateId(), role: 'office' } as const;

    expect(canViewRecord(otherActor, tenant, tableRecord)).toBe(false);
  });

  it(`is hidden without the module ${module}`, () => {
    const modules = tenant.modules.filter((name) => name !== module);

    expect(canViewRecord(actor, { ...tenant, modules }, tableRecord)).toBe(false);
  });
});
