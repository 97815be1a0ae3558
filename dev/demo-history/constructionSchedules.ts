import type { ParsedTenantFile } from '../../apps/server/src/admin/tenantFile';
import { DEMO_USERS } from '../demo';

export const CONSTRUCTION_SCHEDULES: ParsedTenantFile['inspection_schedules'] = [
  {
    key: 'north-yard-scaffold',
    checklist: 'scaffold',
    site: 'north-yard',
    assignee: DEMO_USERS.worker.email,
    frequency: 'weekly',
    weekdays: ['mon'],
  },
  {
    key: 'riverside-scaffold',
    checklist: 'scaffold',
    site: 'riverside',
    assignee: DEMO_USERS.supervisor.email,
    frequency: 'weekly',
    weekdays: ['thu'],
  },
  {
    key: 'depot-forklift',
    checklist: 'forklift',
    site: 'depot',
    assignee: DEMO_USERS.worker.email,
    frequency: 'weekly',
    weekdays: ['tue', 'fri'],
  },
  {
    key: 'depot-ladders',
    checklist: 'ladder',
    site: 'depot',
    assignee: DEMO_USERS.supervisor.email,
    frequency: 'monthly',
    day_of_month: 15,
  },
];
