import { randomUUID } from 'node:crypto';
import { CommandError, parseCommandInput } from '../commandErrors';
import { selectTenantConfig } from '../config/configRepository';
import type { Database, Transaction } from '../db/database';
import { lockTenant } from '../db/locks';
import { selectTenantSchedules } from '../db/owner/scheduleRepository';
import { findTenantId } from '../db/owner/tenantRepository';
import { expandSchedule } from '../schedules/scheduleService';
import { assertTimeZoneSupported } from './assertTimeZoneSupported';
import { applySchedules } from './scheduleChanges';
import {
  applyApprovalChains,
  applyChecklists,
  applyFormTemplates,
  applySettings,
  applySeverityMatrix,
  applySites,
  type TenantUpdate,
} from './tenantChanges';
import { tenantFileSchema, type ParsedTenantFile } from './tenantFile';

async function saveTenantFile(
  transaction: Transaction,
  file: ParsedTenantFile,
): Promise<{ tenantId: string; changes: string[] }> {
  await assertTimeZoneSupported(transaction, file.time_zone);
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
  await applySchedules(update);
  return { tenantId: update.tenantId, changes };
}

/** Each schedule has its own transaction, so that a large tenant never holds many locks at once. */
async function expandTenantSchedules(
  database: Database,
  tenantId: string,
  now: string,
): Promise<void> {
  for (const schedule of await selectTenantSchedules(database, tenantId)) {
    await expandSchedule(database, schedule, now);
  }
}

/**
 * Validates the content of a tenant file, creates or updates its tenant in one transaction, and
 * then expands its schedules. Returns a description of each change to the configuration.
 */
export async function applyTenant(
  database: Database,
  content: unknown,
  now = new Date().toISOString(),
): Promise<string[]> {
  const file = parseCommandInput(tenantFileSchema, content, 'tenant file');
  const { tenantId, changes } = await database
    .transaction()
    .execute((transaction) => saveTenantFile(transaction, file));
  await expandTenantSchedules(database, tenantId, now).catch((cause: unknown) => {
    const message = `The tenant file was applied, but its schedules were not all expanded (${cause}). Run the command again.`;
    throw new CommandError(message, { cause });
  });
  return changes;
}

/** Returns what `applyTenant` would, by making the same changes and rolling them back. */
export async function previewTenant(database: Database, content: unknown): Promise<string[]> {
  const file = parseCommandInput(tenantFileSchema, content, 'tenant file');
  const transaction = await database.startTransaction().execute();
  try {
    return (await saveTenantFile(transaction, file)).changes;
  } finally {
    await transaction.rollback().execute();
  }
}
