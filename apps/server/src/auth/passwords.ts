import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

/** Lower case and without look-alike characters, because it is typed on a phone. */
const PASSWORD_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const GENERATED_PASSWORD_LENGTH = 16;

/**
 * Hashes and file operations share libuv's four threads and one queue. Without a limit, each write
 * of an upload would wait for a whole burst of sign-ins.
 */
const limitVerification = pLimit(2);

export function generatePassword(): string {
  const pickCharacter = (): string => PASSWORD_ALPHABET.charAt(randomInt(PASSWORD_ALPHABET.length));
  return Array.from({ length: GENERATED_PASSWORD_LENGTH }, pickCharacter).join('');
}

/** The library's defaults are Argon2id with 19 MiB of memory and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Takes as long without `passwordHash` as with it, so timing does not reveal unknown accounts. */
export function verifyPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  return limitVerification(async () => {
    if (passwordHash !== undefined) return verify(passwordHash, password);
    await hashPassword(password);
    return false;
  });
}
