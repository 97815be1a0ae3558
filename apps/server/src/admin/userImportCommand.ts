import { formatCell } from '@toeboard/shared';
import type { Command } from 'commander';
import { stringify } from 'csv-stringify/sync';
import { createTenantOption, formatRedirectExample } from './commandParts';
import {
  importUsers,
  isUserChanged,
  type CreatedUser,
  type ImportResult,
  type MatchedUser,
} from './importUsers';
import { readTextFile } from './readTextFile';
import { parseUserFile } from './userFile';
import { withDatabase } from './withDatabase';

function formatPasswordFile(users: CreatedUser[]): string {
  return stringify(users, {
    columns: ['name', 'email', 'role', 'password'],
    header: true,
    bom: true,
    cast: { string: (cell) => formatCell(cell) },
  });
}

function printProgress(hashedCount: number, totalCount: number): void {
  console.error(`Prepared ${hashedCount} of ${totalCount} new users`);
}

function printMatch({ email, name, role, previous }: MatchedUser): void {
  if (name !== previous.name) console.error(`Renamed ${email} from ${previous.name} to ${name}`);
  if (role !== previous.role) console.error(`Changed ${email} from ${previous.role} to ${role}`);
  if (!previous.active) console.error(`Left ${email} disabled`);
}

function printSummary({ created, matched }: ImportResult): void {
  const updatedCount = matched.filter(isUserChanged).length;
  const unchangedCount = matched.length - updatedCount;
  matched.forEach(printMatch);
  console.error(`${created.length} created, ${updatedCount} updated, ${unchangedCount} unchanged`);
}

async function runImport(filePath: string, { tenant }: { tenant: string }): Promise<void> {
  const rows = parseUserFile(await readTextFile(filePath, '"CSV UTF-8"'));
  const result = await withDatabase((database) =>
    importUsers(database, tenant, rows, printProgress),
  );
  if (result.created.length > 0) process.stdout.write(formatPasswordFile(result.created));
  printSummary(result);
}

export function addUserImportCommand(userCommand: Command): void {
  userCommand
    .command('import')
    .summary('create and update accounts from a CSV file')
    .description(
      'Create an account for each new address in a CSV file, and update the name and role of ' +
        'each existing one, whose password is kept. One invalid row stops the whole import. The ' +
        'generated passwords go to standard output once, as CSV, and progress to standard error.',
    )
    .addOption(createTenantOption())
    .argument('<file>', 'a UTF-8 CSV file with the columns name, email and role')
    .addHelpText(
      'after',
      formatRedirectExample('user import --tenant SLUG users.csv >> passwords.csv'),
    )
    .action(runImport);
}
