import type { TenantConfig } from '@toeboard/shared';
import type { Database } from '../db/database';
import { withTenantTransaction } from '../db/tenantTransaction';
import { selectTenantConfig } from './configRepository';

export interface ConfigCache {
  /** `version` is the tenant's current `config_version`, which each request reads with its session. */
  getConfig: (tenantId: string, version: number) => Promise<TenantConfig>;
}

export function loadTenantConfig(database: Database, tenantId: string): Promise<TenantConfig> {
  return withTenantTransaction(database, tenantId, (transaction) =>
    selectTenantConfig(transaction, tenantId),
  );
}

/** Concurrent requests share one load, because every phone of a tenant returns after a restart. */
export function createConfigCache(database: Database): ConfigCache {
  const entryByTenantId = new Map<string, { version: number; config: Promise<TenantConfig> }>();
  return {
    getConfig(tenantId, version) {
      const entry = entryByTenantId.get(tenantId);
      if (entry?.version === version) return entry.config;
      const config = loadTenantConfig(database, tenantId);
      entryByTenantId.set(tenantId, { version, config });
      config.catch(() => entryByTenantId.delete(tenantId));
      return config;
    },
  };
}
