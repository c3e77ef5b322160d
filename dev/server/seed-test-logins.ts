import { DAY_MS } from '@atamakin/models';
import { createPasswordAccount } from '@atamakin/server/auth/rules';
import type { Services } from '@atamakin/server/services';
import { instantAfter } from '@atamakin/server/time';
import { TEST_LOGINS } from './test-logins';

/** Creates whichever test logins are missing, and gives the subscriber another 30 days. */
export async function seedTestLogins(services: Services): Promise<void> {
  const { repositories, clock } = services;
  await Promise.all(
    Object.values(TEST_LOGINS).map((login) => createPasswordAccount(services, login)),
  );
  const subscriber = await repositories.accounts.findByIdentity({
    provider: 'password',
    subject: TEST_LOGINS.subscriber.email,
  });
  if (!subscriber) return;
  await repositories.entitlements.extend({
    userId: subscriber.user.id,
    active: true,
    productId: 'atamakin.monthly',
    expiresAt: instantAfter(clock(), 30 * DAY_MS),
    source: 'store',
    updatedAt: clock().toISOString(),
  });
}
