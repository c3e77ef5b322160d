import { randomUUID } from 'node:crypto';
import { LIMITS } from '@atamakin/models';
import { createHttp } from '@/configs/axios';
import { FakeBilling } from '../../../dev/phone/fake-billing';
import { apiUrl } from './server';

export function newCredentials() {
  return { email: `${randomUUID()}@example.com`, password: 'a long password' };
}

/** A new account with these records. Its `api` is an axios client that acts as another device. */
export async function createAccount({ subscribed = false, sessions = [], attempts = [] } = {}) {
  const credentials = newCredentials();
  const { data } = await createHttp(apiUrl()).post('/v1/auth/sign-up', credentials);
  const api = createHttp(apiUrl(), { token: data.token });
  if (subscribed) await api.post('/v1/entitlement', new FakeBilling().pay());
  for (const [kind, rows] of Object.entries({ sessions, attempts })) {
    for (let start = 0; start < rows.length; start += LIMITS.batchRows) {
      await api.post('/v1/sync', { [kind]: rows.slice(start, start + LIMITS.batchRows) });
    }
  }
  return { ...credentials, token: data.token, user: data.user, api };
}
