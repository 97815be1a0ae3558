import { text } from 'node:stream/consumers';
import { roleSchema, type Role } from '@toeboard/shared';
import { Option, type Command } from 'commander';
import { generatePassword } from '../auth/passwords';
import { createTenantOption } from './commandParts';
import { formatTable } from './formatTable';
import { addUserImportCommand } from './userImportCommand';
import {
  createUser,
  listUsers,
  resetPassword,
  setUserActive,
  setUserRole,
  type UserFields,
} from './users';
import { withDatabase } from './withDatabase';

interface PasswordOptions {
  email: string;
  passwordStdin?: boolean;
}

type CreateOptions = UserFields & PasswordOptions & { tenant: string };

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

async function runList({ tenant }: { tenant: string }): Promise<void> {
  const users = await withDatabase((database) => listUsers(database, tenant));
  const rows = users.map((user) => ({ ...user, state: user.active ? 'active' : 'disabled' }));
  console.log(formatTable(['email', 'role', 'state', 'name'], rows));
}

async function runSetActive(email: string, isActive: boolean): Promise<void> {
  const user = await withDatabase((database) => setUserActive(database, email, isActive));
  console.log(`${isActive ? 'Enabled' : 'Disabled'} user ${user.email}`);
}

async function runResetPassword({ email, passwordStdin }: PasswordOptions): Promise<void> {
  const password = passwordStdin ? await readPasswordFromStdin() : generatePassword();
  const user = await withDatabase((database) => resetPassword(database, email, password));
  console.log(`Reset the password of user ${user.email} and ended their sessions`);
  if (!passwordStdin) console.log(`Password (shown only once): ${password}`);
  if (!user.active) console.log('The account is disabled. To let it sign in, run: user enable');
}

async function runSetRole({ email, role }: { email: string; role: Role }): Promise<void> {
  const user = await withDatabase((database) => setUserRole(database, email, role));
  console.log(`Set the role of user ${user.email} to ${user.role}`);
}

function createRoleOption(): Option {
  return new Option('--role <role>', "the user's role")
    .choices(roleSchema.options)
    .makeOptionMandatory();
}

export function addUserCommands(program: Command): void {
  const userCommand = program.command('user').description('manage accounts');
  const addAccountCommand = (name: string): Command =>
    userCommand.command(name).requiredOption('--email <email>', "the account's address");

  userCommand
    .command('create')
    .description('create an account, and print its generated password once')
    .addOption(createTenantOption())
    .requiredOption('--email <email>', 'the sign-in address, unique across all tenants')
    .requiredOption('--name <name>', 'the name that colleagues see')
    .addOption(createRoleOption())
    .option('--password-stdin', 'read the password from standard input instead')
    .action(runCreate);

  addUserImportCommand(userCommand);

  userCommand
    .command('list')
    .description("list a tenant's accounts with their role and state")
    .addOption(createTenantOption())
    .action(runList);

  addAccountCommand('disable')
    .description('block an account and end its sessions; its records are kept')
    .action(({ email }: { email: string }) => runSetActive(email, false));

  addAccountCommand('enable')
    .description('let a disabled account sign in again')
    .action(({ email }: { email: string }) => runSetActive(email, true));

  addAccountCommand('reset-password')
    .description("end an account's sessions, and print a new generated password once")
    .option('--password-stdin', 'read the password from standard input instead')
    .action(runResetPassword);

  addAccountCommand('set-role')
    .description("change an account's role, from its next request")
    .addOption(createRoleOption())
    .action(runSetRole);
}
