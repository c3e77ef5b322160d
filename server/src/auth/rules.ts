import {
  credentialsSchema,
  DAY_MS,
  MINUTE_MS,
  type Credentials,
  type PlatformCredentials,
  type SignedIn,
  type User,
} from '@atamakin/models';
import { ApiError } from '../api-error';
import { createSecret, fingerprint } from '../secrets';
import type { Services } from '../services';
import { countAgainst, forgive } from '../throttles/rules';
import { instantAfter } from '../time';
import { hashPassword, isRightPassword } from './passwords';

const TOKEN_LIFETIME_MS = 180 * DAY_MS;
const NONCE_LIFETIME_MS = 10 * MINUTE_MS;

/** Gives nothing when the address already has an account. */
export async function createPasswordAccount(
  services: Services,
  { email, password }: Credentials,
): Promise<User | undefined> {
  return services.repositories.accounts.create({
    provider: 'password',
    subject: email,
    email,
    passwordHash: await hashPassword(password),
    createdAt: services.clock().toISOString(),
  });
}

export async function signUp(services: Services, credentials: Credentials): Promise<SignedIn> {
  const user = await createPasswordAccount(services, credentials);
  if (!user) throw new ApiError('emailTaken', 'This e-mail address already has an account');
  return issueToken(services, user);
}

/** Every bad credential gets the same refusal, even one that sign-up would never have taken. */
export async function signIn(services: Services, typed: Credentials): Promise<SignedIn> {
  const { data: credentials } = credentialsSchema.safeParse(typed);
  if (!credentials) throw passwordRefusal();
  const { email, password } = credentials;
  // Counted before the check, so that guesses sent at the same moment cannot pass the limit.
  await countAgainst(services, 'account', email);
  const account = await services.repositories.accounts.findByIdentity({
    provider: 'password',
    subject: email,
  });
  const isRight = await isRightPassword(password, account?.passwordHash ?? null);
  if (!account || !isRight || account.user.deletionRequestedAt !== null) throw passwordRefusal();
  await forgive(services, 'account', email);
  return issueToken(services, account.user);
}

function passwordRefusal(): ApiError {
  return new ApiError('badCredentials', 'The e-mail address or the password is wrong');
}

export async function issueNonce({ repositories, clock }: Services): Promise<string> {
  const nonce = createSecret();
  await repositories.auth.saveNonce(fingerprint(nonce), instantAfter(clock(), NONCE_LIFETIME_MS));
  return nonce;
}

/**
 * Opens or creates the account of a provider's `sub`. It is never matched by e-mail: a password
 * account's address is unverified, so whoever typed it first would share the account.
 */
export async function signInWithPlatform(
  services: Services,
  { provider, identityToken, nonce }: PlatformCredentials,
): Promise<SignedIn> {
  const { accounts, auth } = services.repositories;
  const now = services.clock().toISOString();
  const claims = await services.identityVerifier.verify(provider, identityToken);
  if (!claims || claims.nonce !== nonce) throw platformRefusal();
  if (!(await auth.spendNonce(fingerprint(nonce), now))) throw platformRefusal();

  const identity = { provider, subject: claims.subject };
  await accounts.create({ ...identity, email: claims.email, passwordHash: null, createdAt: now });
  const account = await accounts.findByIdentity(identity);
  if (!account || account.user.deletionRequestedAt !== null) throw platformRefusal();
  return issueToken(services, account.user);
}

function platformRefusal(): ApiError {
  return new ApiError('badCredentials', 'This sign-in was not accepted');
}

async function issueToken({ repositories, clock }: Services, user: User): Promise<SignedIn> {
  const token = createSecret();
  const expiresAt = instantAfter(clock(), TOKEN_LIFETIME_MS);
  await repositories.auth.saveToken(fingerprint(token), user.id, expiresAt);
  return { token, user };
}
