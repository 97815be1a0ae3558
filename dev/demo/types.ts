import type { Role } from '@toeboard/shared';
import type { ParsedTenantFile } from '../../apps/server/src/admin/tenantFile';

type OptionalKey = 'role_modules' | 'terminology';

/** The content of a file for `npm run admin -- tenant apply`, before the tenant has users. */
export type TenantFile = Omit<ParsedTenantFile, OptionalKey | 'inspection_schedules'> &
  Partial<Pick<ParsedTenantFile, OptionalKey>>;

export interface UserInput {
  tenantSlug: string;
  email: string;
  name: string;
  role: Role;
  password: string;
}
