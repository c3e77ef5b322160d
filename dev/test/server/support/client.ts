import type { Changes, SignedIn, Upload, Verdicts } from '@atamakin/models';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { fakeIdentityToken } from '../../../server/fake-formats';
import { aProof, newCredentials } from './records';

export function clientOf(app: FastifyInstance, token?: string) {
  async function send(options: InjectOptions) {
    const headers = { ...(token && { authorization: `Bearer ${token}` }), ...options.headers };
    const reply = await app.inject({ ...options, headers });
    return { status: reply.statusCode, body: reply.body && reply.json(), text: reply.body };
  }
  const get = (url: string) => send({ url });
  const post = (url: string, body?: object) => send({ method: 'POST', url, body });

  return {
    send,
    get,
    post,
    patch: (url: string, body: object) => send({ method: 'PATCH', url, body }),
    deleteAccount: () => send({ method: 'DELETE', url: '/v1/me' }),
    upload: async (rows: Partial<Upload>): Promise<Verdicts> => (await post('/v1/sync', rows)).body,
    pull: async (after = 0): Promise<Changes> => (await get(`/v1/sync?after=${after}`)).body,
  };
}

export type Client = ReturnType<typeof clientOf>;

export async function signUp(app: FastifyInstance) {
  const credentials = newCredentials();
  const signedIn: SignedIn = (await clientOf(app).post('/v1/auth/sign-up', credentials)).body;
  return { ...clientOf(app, signedIn.token), ...signedIn, credentials };
}

export async function signUpAndSubscribe(app: FastifyInstance) {
  const subscriber = await signUp(app);
  await subscriber.post('/v1/entitlement', aProof());
  return subscriber;
}

/** A fresh nonce, and a fake token that carries it. */
export async function platformCredentials(guest: Client, sub: string, email?: string) {
  const { nonce } = (await guest.post('/v1/auth/nonce')).body;
  return { provider: 'apple', nonce, identityToken: fakeIdentityToken({ sub, email, nonce }) };
}

export function refusal(status: number, code: string) {
  return { status, body: { code } };
}
