import {randomUUID} from 'node:crypto';
import {hash, verify} from '@node-rs/argon2';

let decoyHash: Promise<string> | undefined;

// Keyboards differ in how they compose accented letters.
const normalized = (password: string): string => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return hash(normalized(password));
}

/** Takes as long with no stored hash, so timing does not tell who has an account. */
export async function passwordMatches(
  storedHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  return verify(
    storedHash ?? (await (decoyHash ??= hash(randomUUID()))),
    normalized(password),
  );
}
