import { randomUUID } from 'node:crypto';
import { parseCommandInput } from '../commandErrors';
import { selectTenantConfig } from '../config/configRepository';
import type { Database } from '../db/database';
import { lockTenant } from '../db/locks';
import { findTenantId } from '../db/owner/tenantRepository';
import {
  applyApprovalChains,
  applyChecklists,
  applyFormTemplates,
  applySettings,
  applySeverityMatrix,
  applySites,
  type TenantUpdate,
} from './tenantChanges';
import { tenantFileSchema } from './tenantFile';

/**
 * Validates the content of a tenant file, and creates or updates its tenant in one transaction.
 * Returns a description of each change, and none when the tenant already matches.
 */
export async function applyTenant(database: Database, content: unknown): Promise<string[]> {
  const file = parseCommandInput(tenantFileSchema, content, 'tenant file');
  return database.transaction().execute(async (transaction) => {
    await lockTenant(transaction, file.slug);
    const existingId = await findTenantId(transaction, file.slug);
    const changes: string[] = [];
    const update: TenantUpdate = {
      transaction,
      tenantId: existingId ?? randomUUID(),
      file,
      current: existingId ? await selectTenantConfig(transaction, existingId) : undefined,
      reportChange: (description) => changes.push(description),
    };
    await applySettings(update);
    await applySites(update);
    await applyFormTemplates(update);
    await applySeverityMatrix(update);
    await applyApprovalChains(update);
    await applyChecklists(update);
    return changes;
  });
}
