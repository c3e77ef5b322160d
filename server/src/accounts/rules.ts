import { DAY_MS, type Settings, type User } from '@atamakin/models';
import { signedOutError } from '../api-error';
import type { Services } from '../services';
import { instantAfter } from '../time';

const PURGE_DELAY_MS = DAY_MS;

export async function readUser({ repositories }: Services, userId: string): Promise<User> {
  const user = await repositories.accounts.findUser(userId);
  if (!user) throw signedOutError();
  return user;
}

export async function changeSettings(
  services: Services,
  userId: string,
  settings: Partial<Settings>,
): Promise<User> {
  if (Object.keys(settings).length > 0) {
    await services.repositories.accounts.updateSettings(userId, settings);
  }
  return readUser(services, userId);
}

/** The mark alone signs the user out everywhere, since no token of a marked user is accepted. */
export async function requestDeletion(
  { repositories, clock }: Services,
  userId: string,
): Promise<void> {
  await repositories.accounts.requestDeletion(userId, clock().toISOString());
  await repositories.auth.revokeTokensOf(userId);
}

export async function purgeDeletedAccounts({ repositories, clock }: Services): Promise<void> {
  await repositories.accounts.purge(instantAfter(clock(), -PURGE_DELAY_MS));
}
