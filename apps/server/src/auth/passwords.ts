import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** Lower case and without look-alike characters, because it is typed on a phone. */
const PASSWORD_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const GENERATED_PASSWORD_LENGTH = 16;

export function generatePassword(): string {
  const pickCharacter = (): string => PASSWORD_ALPHABET.charAt(randomInt(PASSWORD_ALPHABET.length));
  return Array.from({ length: GENERATED_PASSWORD_LENGTH }, pickCharacter).join('');
}

/** The library's defaults are Argon2id with 19 MiB of memory and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Takes as long without `passwordHash` as with it, so timing does not reveal unknown accounts. */
export async function verifyPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
