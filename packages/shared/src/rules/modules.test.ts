import { expect, it } from 'vitest';
import type { Module, Tenant } from '../schemas';
import { getCloseOutRole, hasModule } from './modules';

it.each<[Module[], Tenant['role_modules'], boolean]>([
  [['reports'], {}, true],
  [['actions'], {}, false],
  [['reports'], { worker: ['reports'] }, true],
  [['reports'], { worker: [] }, false],
  [['reports'], { supervisor: [] }, true],
  [['actions'], { worker: ['reports'] }, false],
])(
  'with modules %j and role_modules %j, a worker has reports: %s',
  (modules, roleModules, isEnabled) => {
    expect(hasModule({ modules, role_modules: roleModules }, 'worker', 'reports')).toBe(isEnabled);
  },
);

it.each<[Module[], Tenant['role_modules'], string]>([
  [['reports', 'actions'], {}, 'office'],
  [['reports', 'actions'], { office: ['reports'] }, 'supervisor'],
  [['reports', 'actions'], { office: ['reports'], supervisor: ['actions'] }, 'office'],
  [['reports'], {}, 'office'],
])(
  'with modules %j and role_modules %j, the close-out role for office is %s',
  (modules, roleModules, expectedRole) => {
    expect(getCloseOutRole({ modules, role_modules: roleModules }, 'office')).toBe(expectedRole);
  },
);
