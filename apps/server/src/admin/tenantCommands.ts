import type { Command } from 'commander';
import { applyTenant } from './applyTenant';
import { readTenantFile } from './readTenantFile';
import { withDatabase } from './withDatabase';

export function addTenantCommands(program: Command): void {
  const tenantCommand = program.command('tenant').description('manage organisations');

  tenantCommand
    .command('apply')
    .summary('create or update a tenant from a file')
    .description(
      'Create or update a tenant in one transaction, and print what changed. A changed form ' +
        'template or checklist gets its next version. Sites, checklists and schedules that the ' +
        'file no longer lists are deactivated. Scheduled inspections are then brought up to date.',
    )
    .argument('<file>', 'a tenant file in YAML or JSON, encoded as UTF-8')
    .action(async (filePath: string) => {
      const content = await readTenantFile(filePath);
      const changes = await withDatabase((database) => applyTenant(database, content));
      console.log(changes.length > 0 ? changes.join('\n') : 'No changes');
    });
}
