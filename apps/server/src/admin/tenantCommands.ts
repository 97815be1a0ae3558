import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Command } from 'commander';
import { parse as parseYaml } from 'yaml';
import { CommandError } from '../commandErrors';
import { applyTenant } from './applyTenant';
import { withDatabase } from './withDatabase';

/** JSON is a subset of YAML, so one parser reads both. */
async function readTenantFile(filePath: string): Promise<unknown> {
  // npm runs scripts in the repository's root, and passes the caller's directory as INIT_CWD.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '', filePath);
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(absolutePath));
    return parseYaml(text, { merge: true });
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new CommandError(`Cannot read ${filePath}: ${reason}`, { cause: error });
  }
}

export function addTenantCommands(program: Command): void {
  const tenantCommand = program.command('tenant').description('manage organisations');

  tenantCommand
    .command('apply')
    .summary('create or update a tenant from a file')
    .description(
      'Create or update a tenant in one transaction, and print what changed. A changed form ' +
        'template or checklist gets its next version. Sites and checklists that the file no ' +
        'longer lists are deactivated.',
    )
    .argument('<file>', 'a tenant file in YAML or JSON, encoded as UTF-8')
    .action(async (filePath: string) => {
      const content = await readTenantFile(filePath);
      const changes = await withDatabase((database) => applyTenant(database, content));
      console.log(changes.length > 0 ? changes.join('\n') : 'No changes');
    });
}
