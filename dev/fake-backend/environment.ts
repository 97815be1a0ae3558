export interface FakeEnvironment {
  getTimeMs: () => number;
  generateId: () => string;
}

/**
 * Generates the same UUIDs in every run. A reloaded browser preview therefore finds the users and
 * sites that its stored session and queue refer to.
 */
export function createSequentialIdGenerator(): () => string {
  let idCount = 0;
  return () => `00000000-0000-4000-8000-${(++idCount).toString(16).padStart(12, '0')}`;
}

export function getTimestamp(environment: FakeEnvironment): string {
  return new Date(environment.getTimeMs()).toISOString();
}
