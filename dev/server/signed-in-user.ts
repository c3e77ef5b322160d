import { randomUUID } from 'node:crypto';
import type { Repositories } from '@atamakin/server/repositories';
import { createSecret, fingerprint } from '@atamakin/server/secrets';

export interface SignedInUser {
  userId: string;
  token: string;
}

/** Stores a user and a token directly, for runs that need more than sign-up would allow. */
export async function createSignedInUser({ accounts, auth }: Repositories): Promise<SignedInUser> {
  const user = await accounts.create({
    provider: 'apple',
    subject: randomUUID(),
    email: null,
    passwordHash: null,
    createdAt: new Date().toISOString(),
  });
  if (!user) throw new Error('A random subject was already taken');
  const token = createSecret();
  await auth.saveToken(fingerprint(token), user.id, '9999-01-01T00:00:00.000Z');
  return { userId: user.id, token };
}
