import { createHash, randomBytes } from 'node:crypto';

export function createSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** What the database keeps in place of a secret, so that a leaked backup signs nobody in. */
export function fingerprint(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}
