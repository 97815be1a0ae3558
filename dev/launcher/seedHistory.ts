import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import type { User } from '@toeboard/shared';
import { applyTenant, findAccountByEmail, type Database } from '../../apps/server/src';
import { loadTenantConfig } from '../../apps/server/src/config/configCache';
import { withTenantTransaction } from '../../apps/server/src/db/tenantTransaction';
import { createMediaDirectories } from '../../apps/server/src/media/mediaStorage';
import { receiveFile } from '../../apps/server/src/media/uploadService';
import { saveRecord } from '../../apps/server/src/records/saveRecord';
import type { UserInput } from '../demo';
import { buildDemoRecords, type DemoHistory } from '../demo-history';
import { resolveRepositoryPath } from './paths';

async function getUser(database: Database, { email }: UserInput): Promise<User> {
  const account = await findAccountByEmail(database, email);
  if (!account) throw new Error(`no user with email ${email}`);
  return account.user;
}

/** Adds the records, files and schedules of `history` to its new tenant. */
export async function seedHistory(
  database: Database,
  mediaDirectory: string,
  history: DemoHistory,
): Promise<void> {
  const users = {
    worker: await getUser(database, history.users.worker),
    supervisor: await getUser(database, history.users.supervisor),
    office: await getUser(database, history.users.office),
  };
  const config = await loadTenantConfig(database, users.office.tenant_id);
  const now = new Date().toISOString();
  const { records, files } = buildDemoRecords(history, {
    config,
    users,
    now,
    generateId: randomUUID,
  });

  const storage = { database, mediaDirectories: await createMediaDirectories(mediaDirectory) };
  for (const { upload, uploader, fixtureName } of files) {
    const content = createReadStream(resolveRepositoryPath(`test/fixtures/media/${fixtureName}`));
    await receiveFile(storage, { user: uploader, config }, { upload, minSizeBytes: 0, content });
  }
  await withTenantTransaction(database, config.tenant.id, async (transaction) => {
    for (const tableRecord of records) await saveRecord(transaction, undefined, tableRecord);
  });
  await applyTenant(database, { ...history.tenant, inspection_schedules: history.schedules });
}
