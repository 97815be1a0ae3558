import type { Command } from 'commander';
import { stringify as stringifyYaml } from 'yaml';
import { applyTenant, previewTenant } from './applyTenant';
import { formatRedirectExample } from './commandParts';
import { exportTenant } from './exportTenant';
import { readTenantFile } from './readTenantFile';
import { withDatabase } from './withDatabase';

async function runApply(filePath: string, { dryRun }: { dryRun?: boolean }): Promise<void> {
  const content = await readTenantFile(filePath);
  const changes = await withDatabase((database) =>
    dryRun ? previewTenant(database, content) : applyTenant(database, content),
  );
  console.log(changes.length > 0 ? changes.join('\n') : 'No changes');
  if (dryRun) console.log('Dry run: nothing was saved');
}

async function runExport(slug: string): Promise<void> {
  const file = await withDatabase((database) => exportTenant(database, slug));
  process.stdout.write(stringifyYaml(file));
}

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
    .option('--dry-run', 'check the file and print what would change, without saving anything')
    .action(runApply);

  tenantCommand
    .command('export')
    .description("print a tenant's active configuration as a tenant file")
    .argument('<slug>', "the tenant's slug")
    .addHelpText('after', formatRedirectExample('tenant export SLUG > tenant.yaml'))
    .action(runExport);
}
