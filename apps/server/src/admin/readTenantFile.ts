import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parse as parseYaml } from 'yaml';
import { CommandError } from '../commandErrors';

/** JSON is a subset of YAML, so one parser reads both. */
export async function readTenantFile(filePath: string): Promise<unknown> {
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
