import { TransportError, type Role } from '@toeboard/shared';
import fc from 'fast-check';
import { InjectedStorageError } from '../model/faults';
import { defineCommand, defineSessionCommand } from './Command';

export const roleArbitrary = fc.constantFrom<Role>('supervisor', 'office', 'worker');

function ignoreInjectedFailure(error: unknown): void {
  if (!(error instanceof TransportError || error instanceof InjectedStorageError)) throw error;
}

const revokeSession = defineSessionCommand(
  { name: 'revokeSession', weight: 2, parameters: {} },
  async ({ phone }) => {
    await phone.revokeSession();
    return true;
  },
);

/** After a refused session, the same user or another one signs in. */
const signIn = defineCommand(
  { name: 'signIn', weight: 40, parameters: { role: roleArbitrary } },
  ({ simulation, phone }, { role }) => {
    if (!phone.isSignInRequired()) return false;
    simulation.startTask(phone.signIn(role).catch(ignoreInjectedFailure));
    return true;
  },
);

export const SESSION_COMMANDS = [revokeSession, signIn];
