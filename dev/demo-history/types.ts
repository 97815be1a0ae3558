import type { Answers, ReportType, Role } from '@toeboard/shared';
import type { ParsedTenantFile } from '../../apps/server/src/admin/tenantFile';
import type { TenantFile, UserInput } from '../demo';

// Days are counted from today in the tenant's time zone, so -3 is three days ago. Everything happens
// before today, and a role stands for the tenant's demo user with that role.

/** A file in test/fixtures/media. */
export type FixtureName = 'scaffold-day.jpg' | 'scaffold-dusk.jpg' | 'scaffold.mp4';

/** A transition, or without `transition` an edit. */
export interface DemoStep {
  day: number;
  actor: Role;
  transition?: string;
  fields?: object;
  media?: FixtureName[];
}

export interface DemoAction {
  day: number;
  /** The supervisor by default. */
  raiser?: Role;
  owner: Role;
  dueDay: number;
  title: string;
  description: string;
  /** Only for an action with no source. */
  site?: string;
  steps?: DemoStep[];
}

export interface DemoReport {
  day: number;
  /** The worker by default. */
  author?: Role;
  type: ReportType;
  site: string;
  title: string;
  description: string;
  answers?: Answers;
  media?: FixtureName[];
  steps?: DemoStep[];
  actions?: DemoAction[];
}

export interface DemoAnswer {
  result: 'fail' | 'na';
  note?: string;
  media?: FixtureName[];
  action?: DemoAction;
}

export interface DemoInspection {
  day: number;
  checklist: string;
  site: string;
  assignee: Role;
  /** Without it, the inspection is ad hoc. */
  dueDay?: number;
  completedDay?: number;
  /** By item id. Every other item passes. */
  answers?: Record<string, DemoAnswer>;
  steps?: DemoStep[];
}

export interface DemoHistory {
  tenant: TenantFile;
  users: Record<Role, UserInput>;
  reports: DemoReport[];
  inspections: DemoInspection[];
  actions: DemoAction[];
  schedules: ParsedTenantFile['inspection_schedules'];
}
