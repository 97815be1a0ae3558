import { randomInt } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { roleSchema, type Role } from '@toeboard/shared';
import { Option, type Command } from 'commander';
import { createUser, setUserActive } from './users';
import { withDatabase } from './withDatabase';

interface CreateOptions {
  tenant: string;
  email: string;
  name: string;
  role: Role;
  passwordStdin?: boolean;
}

/** Lower case and without look-alike characters, because it is typed on a phone. */
const PASSWORD_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const GENERATED_PASSWORD_LENGTH = 16;

function generatePassword(): string {
  const pickCharacter = (): string => PASSWORD_ALPHABET.charAt(randomInt(PASSWORD_ALPHABET.length));
  return Array.from({ length: GENERATED_PASSWORD_LENGTH }, pickCharacter).join('');
}

async function readPasswordFromStdin(): Promise<string> {
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}

async function runCreate({ tenant, passwordStdin, ...fields }: CreateOptions): Promise<void> {
  const password = passwordStdin ? await readPasswordFromStdin() : generatePassword();
  const user = await withDatabase((database) =>
    createUser(database, { ...fields, tenantSlug: tenant, password }),
  );
  console.log(`Created user ${user.email} with role ${user.role} in tenant ${tenant}`);
  if (!passwordStdin) console.log(`Password (shown only once): ${password}`);
}

async function runSetActive(email: string, isActive: boolean): Promise<void> {
  const user = await withDatabase((database) => setUserActive(database, email, isActive));
  console.log(`${isActive ? 'Enabled' : 'Disabled'} user ${user.email}`);
}

export function addUserCommands(program: Command): void {
  const userCommand = program.command('user').description('manage accounts');

  userCommand
    .command('create')
    .description('create an account, and print its generated password once')
    .requiredOption('--tenant <slug>', "the tenant's slug")
    .requiredOption('--email <email>', 'the sign-in address, unique across all tenants')
    .requiredOption('--name <name>', 'the name that colleagues see')
    .addOption(
      new Option('--role <role>', "the user's role")
        .choices(roleSchema.options)
        .makeOptionMandatory(),
    )
    .option('--password-stdin', 'read the password from standard input instead')
    .action(runCreate);

  userCommand
    .command('disable')
    .description('block an account and end its sessions; its records are kept')
    .requiredOption('--email <email>', "the account's address")
    .action(({ email }: { email: string }) => runSetActive(email, false));

  userCommand
    .command('enable')
    .description('let a disabled account sign in again')
    .requiredOption('--email <email>', "the account's address")
    .action(({ email }: { email: string }) => runSetActive(email, true));
}
