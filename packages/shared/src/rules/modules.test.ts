import { expect, it } from 'vitest';
import type { Module, Tenant } from '../schemas';
import { hasModule } from './modules';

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
