import {
  credentialsSchema,
  userSummarySchema,
  type TenantConfig,
  type User,
} from '@toeboard/shared';
import type { TenantFile, UserInput } from '../demo';
import type { FakeEnvironment } from './environment';
import { mergeTenantFile, type TenantSettings } from './tenantConfig';

export interface Account {
  user: User;
  tenantSlug: string;
  password: string;
}

function normalizeEmail(email: string): string {
  return credentialsSchema.shape.email.parse(email);
}

/** Holds the tenants and their accounts. */
export class TenantStore {
  private readonly settingsBySlug = new Map<string, TenantSettings>();
  private readonly accounts: Account[] = [];

  constructor(private readonly environment: FakeEnvironment) {}

  applyTenant(file: TenantFile): TenantConfig {
    const settings = this.settingsBySlug.get(file.slug);
    this.settingsBySlug.set(
      file.slug,
      mergeTenantFile(settings, file, this.environment.generateId),
    );
    return this.getConfig(file.slug);
  }

  getConfig(tenantSlug: string): TenantConfig {
    const settings = this.settingsBySlug.get(tenantSlug);
    if (!settings) throw new Error(`no tenant with slug ${tenantSlug}`);
    const accounts = this.accounts.filter((account) => account.tenantSlug === tenantSlug);
    return { ...settings, users: accounts.map(({ user }) => userSummarySchema.parse(user)) };
  }

  createUser({ tenantSlug, email, name, role, password }: UserInput): User {
    if (this.findAccountByEmail(email)) throw new Error(`a user with email ${email} exists`);
    const user: User = {
      id: this.environment.generateId(),
      tenant_id: this.getConfig(tenantSlug).tenant.id,
      name,
      email: normalizeEmail(email),
      role,
      active: true,
    };
    this.accounts.push({ user, tenantSlug, password });
    return user;
  }

  getUser(email: string): User {
    const account = this.findAccountByEmail(email);
    if (!account) throw new Error(`no user with email ${email}`);
    return account.user;
  }

  findAccountByEmail(email: string): Account | undefined {
    const normalizedEmail = normalizeEmail(email);
    return this.accounts.find(({ user }) => user.email === normalizedEmail);
  }

  findAccountById(userId: string): Account | undefined {
    return this.accounts.find(({ user }) => user.id === userId);
  }
}
