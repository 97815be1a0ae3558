import { hash, verify } from '@node-rs/argon2';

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
