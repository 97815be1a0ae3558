import { CommandError } from '../commandErrors';
import type { Database } from '../db/database';
import { findTenantId } from '../db/owner/tenantRepository';

export async function getTenantId(database: Database, tenantSlug: string): Promise<string> {
  const tenantId = await findTenantId(database, tenantSlug);
  if (!tenantId) throw new CommandError(`No tenant has the slug ${tenantSlug}`);
  return tenantId;
}
