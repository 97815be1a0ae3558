import type { TableRecord } from '@toeboard/shared';
import type { TenantFile, UserInput } from '../../../dev/demo';
import { FakeBackend } from '../../../dev/fake-backend';
import type { FakeClock, FakePhone } from '../../../dev/fakes/runtime';
import { generateId } from '../../support/builders';

export const FIXTURE_DIRECTORY = 'test/fixtures/phone-state';
export const FIXTURE_PASSWORD = generateId();

type Rows = Record<string, string>;

interface PhoneDump {
  secure_store: Rows;
  durable_store: Rows;
  cache_store: Rows;
  /** Base64, by relative path. */
  files: Rows;
}

export interface ServerDump {
  tenant: TenantFile;
  users: Pick<UserInput, 'email' | 'name' | 'role'>[];
  records: TableRecord[];
}

export interface PhoneStateFixture {
  captured_at: string;
  phone: PhoneDump;
  server: ServerDump;
  /** What the capturing release showed, and what the server held once that release had synced. */
  expected: { queue_item_ids: string[]; drafts: object[]; server_records: object[] };
}

export function dumpPhone({ secureStore, durableStore, cacheStore, files }: FakePhone): PhoneDump {
  return {
    secure_store: Object.fromEntries(secureStore.rows),
    durable_store: Object.fromEntries(durableStore.rows),
    cache_store: Object.fromEntries(cacheStore.rows),
    files: Object.fromEntries(
      [...files.documents].map(([path, { bytes }]) => [
        path,
        Buffer.from(bytes).toString('base64'),
      ]),
    ),
  };
}

export async function restorePhone(phone: FakePhone, dump: PhoneDump): Promise<void> {
  const { secureStore, durableStore, cacheStore, files } = phone;
  for (const [key, row] of Object.entries(dump.secure_store)) await secureStore.setItem(key, row);
  await durableStore.multiSet(Object.entries(dump.durable_store));
  await cacheStore.multiSet(Object.entries(dump.cache_store));
  for (const [path, base64] of Object.entries(dump.files)) {
    await files.importFile(files.createTemporaryFile(Buffer.from(base64, 'base64')), path);
  }
}

/** The backend's ids are sequential, so one dump always gives the same sites and users. */
export function createBackend(
  { tenant, users, records }: ServerDump,
  clock: FakeClock,
): FakeBackend {
  const backend = new FakeBackend({ getTimeMs: () => clock.getTimeMs() });
  backend.applyTenant(tenant);
  for (const user of users) {
    backend.createUser({ ...user, tenantSlug: tenant.slug, password: FIXTURE_PASSWORD });
  }
  for (const record of records) backend.seedRecord(record);
  return backend;
}
