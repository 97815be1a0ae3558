import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { MEBIBYTE } from '@toeboard/shared';
import { CommandError } from '../commandErrors';

const MAX_FILE_MEBIBYTES = 10;

function describeReadError({ code, message }: NodeJS.ErrnoException, formatName: string): string {
  const isEncodingError = code === 'ERR_ENCODING_INVALID_ENCODED_DATA';
  return isEncodingError ? `it is not UTF-8 text. Save it again as ${formatName}.` : message;
}

/** Reads a UTF-8 file, without its byte-order mark. `formatName` is the fix for another encoding. */
export async function readTextFile(filePath: string, formatName: string): Promise<string> {
  // npm runs scripts in the repository's root, and passes the caller's directory as INIT_CWD.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '', filePath);
  try {
    if ((await stat(absolutePath)).size > MAX_FILE_MEBIBYTES * MEBIBYTE) {
      throw new Error(`it exceeds the limit of ${MAX_FILE_MEBIBYTES} MiB`);
    }
    return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(absolutePath));
  } catch (error) {
    const reason = describeReadError(error as Error, formatName);
    throw new CommandError(`Cannot read ${filePath}: ${reason}`, { cause: error });
  }
}
