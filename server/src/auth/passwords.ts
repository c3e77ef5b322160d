import { hash, verify } from '@node-rs/argon2';

/** OWASP's costs for Argon2id, which is the library's default algorithm. */
const COSTS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** NFKC makes a password the same whichever keyboard typed it. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'), COSTS);
}

/** Takes as long without a hash as with one, so timing does not tell which accounts exist. */
export async function isRightPassword(
  password: string,
  passwordHash: string | null,
): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
