import type { TenantConfig } from '../schemas/config';
import type { User } from '../schemas/user';

export type Actor = Pick<User, 'id' | 'tenant_id' | 'role'>;

/** Everything that a rule needs besides the record and the request. */
export interface RuleContext {
  actor: Actor;
  config: TenantConfig;
  /** The current time as an ISO 8601 timestamp in UTC. */
  now: string;
  generateId: () => string;
}

/** The context for applying a change without validating it. The phone may lack a configuration. */
export interface ChangeContext extends Omit<RuleContext, 'config'> {
  config: TenantConfig | null;
}

/** What a history entry needs. `actor.id` is null when the server acts on its own. */
export interface HistoryContext extends Pick<RuleContext, 'now' | 'generateId'> {
  actor: { id: string | null; tenant_id: string };
}
