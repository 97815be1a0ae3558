import { isDeepStrictEqual } from 'node:util';
import { hasModule, type User } from '@toeboard/shared';
import { createIssueListError } from '../commandErrors';
import { selectTenantConfig } from '../config/configRepository';
import { selectTenantSchedules, upsertSchedule } from '../db/owner/scheduleRepository';
import { findAccountByEmail } from '../db/owner/userRepository';
import type { TenantUpdate } from './tenantChanges';

function describeAssigneeProblem(
  user: User | undefined,
  { tenantId, file }: TenantUpdate,
): string | null {
  if (user?.tenant_id !== tenantId) {
    return (
      `is not a user of tenant ${file.slug}. Create the user, then apply this file again. ` +
      'For a new tenant, first apply the file without inspection_schedules.'
    );
  }
  if (!user.active) return 'is disabled. Enable the user or name another.';
  if (file.modules.includes('inspections') && !hasModule(file, user.role, 'inspections')) {
    return `has role ${user.role}, which lacks the inspections module.`;
  }
  return null;
}

/** Returns the users that the file's schedules name, or throws with each issue and its path. */
async function loadAssignees(update: TenantUpdate): Promise<User[]> {
  const assignees: User[] = [];
  const issues: string[] = [];
  for (const [index, { assignee }] of update.file.inspection_schedules.entries()) {
    const account = await findAccountByEmail(update.transaction, assignee);
    if (account) assignees.push(account.user);
    const problem = describeAssigneeProblem(account?.user, update);
    if (problem) issues.push(`inspection_schedules[${index}].assignee: ${assignee} ${problem}`);
  }
  if (issues.length > 0) throw createIssueListError('Invalid tenant file', issues);
  return assignees;
}

function getRowId<Row extends { id: string }>(
  rows: Row[],
  property: keyof Row & string,
  value: string,
): string {
  const row = rows.find((candidate) => candidate[property] === value);
  if (!row) throw new Error(`no row with ${property} ${value}`);
  return row.id;
}

/** Runs after the sites and checklists are stored, because a schedule refers to their ids. */
export async function applySchedules(update: TenantUpdate): Promise<void> {
  const { transaction, tenantId, file, reportChange } = update;
  const assignees = await loadAssignees(update);
  const { sites, checklists } = await selectTenantConfig(transaction, tenantId);
  const storedSchedules = await selectTenantSchedules(transaction, tenantId);
  const unlistedSchedules = new Map(storedSchedules.map(({ id, ...row }) => [row.key, row]));

  for (const { key, checklist, site, assignee, ...recurrence } of file.inspection_schedules) {
    const schedule = {
      tenant_id: tenantId,
      key,
      checklist_id: getRowId(checklists, 'key', checklist),
      site_id: getRowId(sites, 'key', site),
      assignee_id: getRowId(assignees, 'email', assignee),
      recurrence,
      active: true,
    };
    const stored = unlistedSchedules.get(key);
    unlistedSchedules.delete(key);
    if (isDeepStrictEqual(stored, schedule)) continue;
    await upsertSchedule(transaction, schedule);
    if (!stored) reportChange(`Created inspection schedule ${key}`);
    else reportChange(`${stored.active ? 'Updated' : 'Reactivated'} inspection schedule ${key}`);
  }
  for (const schedule of unlistedSchedules.values()) {
    if (!schedule.active) continue;
    await upsertSchedule(transaction, { ...schedule, active: false });
    reportChange(`Deactivated inspection schedule ${schedule.key}`);
  }
}
