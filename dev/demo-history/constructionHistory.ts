import { CONSTRUCTION_TENANT, DEMO_USERS } from '../demo';
import { CONSTRUCTION_CLOSED_REPORTS } from './constructionClosedReports';
import { CONSTRUCTION_INSPECTIONS } from './constructionInspections';
import { CONSTRUCTION_OPEN_REPORTS } from './constructionOpenReports';
import { CONSTRUCTION_SCHEDULES } from './constructionSchedules';
import type { DemoHistory } from './types';

export const CONSTRUCTION_HISTORY: DemoHistory = {
  tenant: CONSTRUCTION_TENANT,
  users: DEMO_USERS,
  reports: [...CONSTRUCTION_CLOSED_REPORTS, ...CONSTRUCTION_OPEN_REPORTS],
  inspections: CONSTRUCTION_INSPECTIONS,
  actions: [
    {
      day: -7,
      owner: 'office',
      dueDay: 12,
      site: 'depot',
      title: 'Book forklift refresher training',
      description: 'Two of the Depot’s certificates run out next month.',
    },
  ],
  schedules: CONSTRUCTION_SCHEDULES,
};
