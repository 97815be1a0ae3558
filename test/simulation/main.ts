import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runSimulation, type SimulationOptions } from './runSimulation';

const USAGE =
  'Usage: npm run simulate -- [--runs COUNT] [--backend fake|server] [--seed SEED [--path PATH]]';

const argumentsSchema = z.object({
  runs: z.coerce.number().int().min(1).default(1000),
  backend: z.enum(['fake', 'server']).default('fake'),
  seed: z.coerce.number().int().optional(),
  path: z.string().optional(),
});

function parseOptions(): SimulationOptions {
  const option = { type: 'string' } as const;
  try {
    const { values } = parseArgs({
      options: { runs: option, backend: option, seed: option, path: option },
    });
    const { runs, backend, seed, path } = argumentsSchema.parse(values);
    return { runCount: runs, backendName: backend, seed, path };
  } catch (error) {
    console.error(error instanceof z.ZodError ? z.prettifyError(error) : String(error));
    console.error(USAGE);
    process.exit(2);
  }
}

function printCounts(heading: string, countsByName: Record<string, number>): void {
  console.log(heading);
  for (const name of Object.keys(countsByName).sort()) {
    console.log(`  ${name.padEnd(64)}${String(countsByName[name]).padStart(9)}`);
  }
}

const options = parseOptions();
const { seed, statistics, failure } = await runSimulation(options);
if (failure) {
  console.error(failure);
  process.exitCode = 1;
} else {
  printCounts('Commands that applied:', statistics.commandCounts);
  printCounts('Faults that fired:', statistics.faultCounts);
  printCounts('Outcomes:', statistics.outcomeCounts);
  const seconds = Math.round(process.uptime());
  console.log(
    `${options.runCount} runs passed on the ${options.backendName} backend in ${seconds} s, seed ${seed}.`,
  );
}
