import type { MediaUpload, Report, TableRecord, TenantConfig, User } from '@toeboard/shared';
import type { TenantFile, UserInput } from '../demo';
import { createSequentialIdGenerator, type FakeEnvironment } from './environment';
import type { Fault, MethodName } from './faults';
import { InMemoryBackend } from './InMemoryBackend';
import { copyJson } from './json';
import type { StoredMedia } from './MediaStore';

/**
 * An in-memory `BackendClient` with controls for tests. It runs in Node, Jest and browsers, starts
 * no timer, and returns only copies of its data.
 */
export class FakeBackend extends InMemoryBackend {
  constructor({
    getTimeMs = () => Date.now(),
    generateId = createSequentialIdGenerator(),
  }: Partial<FakeEnvironment> = {}) {
    super({ getTimeMs, generateId });
  }

  /** Creates or updates the tenant with the slug of `file`, as `tenant apply` does. */
  applyTenant(file: TenantFile): TenantConfig {
    return copyJson(this.tenants.applyTenant(copyJson(file)));
  }

  createUser(input: UserInput): User {
    return copyJson(this.tenants.createUser(input));
  }

  /** Disabling a user also ends their sessions and closes their event connections. */
  setUserActive(email: string, isActive: boolean): void {
    const user = this.tenants.getUser(email);
    user.active = isActive;
    if (!isActive) this.sessions.revokeUserSessions(user.id);
    this.events.closeInvalidConnections();
  }

  /** Stores a record in any state without validation, and publishes the change. */
  seedRecord(tableRecord: TableRecord): void {
    this.records.saveRecord(copyJson(tableRecord));
  }

  /** Stores a file without a request. A record that is seeded later gets it attached. */
  seedFile(upload: MediaUpload, uploader: User, bytes: Uint8Array): void {
    this.media.saveFile(upload, uploader, bytes);
  }

  /** While unreachable, every call fails with `no_response` and event connections close. */
  setReachable(isReachable: boolean): void {
    this.network.isReachable = isReachable;
    this.events.closeInvalidConnections();
  }

  /** Applies `fault` to the next `count` calls of `methodName`, after any faults injected earlier. */
  injectFault(methodName: MethodName, fault: Fault, count = 1): void {
    this.network.injectFault(methodName, fault, count);
  }

  clearFaults(): void {
    this.network.clearFaults();
  }

  getTenantConfig(tenantSlug: string): TenantConfig {
    return copyJson(this.tenants.getConfig(tenantSlug));
  }

  getUser(email: string): User {
    return copyJson(this.tenants.getUser(email));
  }

  /** Lists the records of every tenant, in order of arrival. */
  listRecords(): TableRecord[] {
    return copyJson(this.records.listRecords());
  }

  listReports(): Report[] {
    return this.listRecords().flatMap(({ table, record }) => (table === 'reports' ? record : []));
  }

  /** Lists the completely uploaded files of every tenant, in order of arrival. */
  listMedia(): StoredMedia[] {
    return this.media.listFiles().map((file) => ({ ...file, bytes: file.bytes.slice() }));
  }
}
