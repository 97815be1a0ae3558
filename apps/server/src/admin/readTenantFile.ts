import { parse as parseYaml } from 'yaml';
import { CommandError } from '../commandErrors';
import { getErrorMessage } from '../getErrorMessage';
import { readTextFile } from './readTextFile';

/** JSON is a subset of YAML, so one parser reads both. */
export async function readTenantFile(filePath: string): Promise<unknown> {
  const text = await readTextFile(filePath, 'YAML or JSON in UTF-8');
  try {
    return parseYaml(text, { merge: true });
  } catch (error) {
    throw new CommandError(`Cannot read ${filePath}: ${getErrorMessage(error)}`, { cause: error });
  }
}
