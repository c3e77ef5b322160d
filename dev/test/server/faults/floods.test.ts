import { buildApp } from '@atamakin/server/app';
import { DEFAULT_THROTTLE_LIMITS } from '@atamakin/server/throttles/limits';
import type { InjectOptions } from 'fastify';
import { expect, test, vi } from 'vitest';
import { createDevServices } from '../../../server/dev-server';
import { createMemoryRepositories } from '../../../server/memory/repositories';
import { clientOf } from '../support/client';
import { CONTENT } from '../support/content';
import { times } from '../support/records';

const PROXY = '10.0.0.1';

/** Injects 100 requests at once into a new server that has production's limits. */
async function flood(requestOf: (index: number) => InjectOptions) {
  const repositories = createMemoryRepositories(CONTENT);
  const increment = vi.spyOn(repositories.throttles, 'increment');
  const services = createDevServices(repositories, { throttleLimits: DEFAULT_THROTTLE_LIMITS });
  const guest = clientOf(await buildApp(services, { trustedProxies: [PROXY] }));
  const replies = await Promise.all(
    times(100, (index) =>
      guest.send({ method: 'POST', url: '/v1/auth/nonce', ...requestOf(index) }),
    ),
  );
  const throttled = replies.filter(
    ({ status, body }) => status === 429 && body.code === 'throttled',
  );
  return { throttled, increment };
}

function forwarded(remoteAddress: string, forwardedFor: string) {
  return { remoteAddress, headers: { 'x-forwarded-for': forwardedFor } };
}

test.each(['sign-up', 'sign-in', 'platform', 'nonce'])(
  'lets one address call %s 30 times',
  async (route) => {
    const { throttled } = await flood(() => ({ url: `/v1/auth/${route}` }));

    expect(throttled).toHaveLength(70);
  },
);

test('refuses a flood without asking the database', async () => {
  const { increment } = await flood(() => ({}));

  expect(increment).toHaveBeenCalledTimes(30);
});

test('counts the clients behind a trusted proxy apart', async () => {
  const { throttled } = await flood((index) => forwarded(PROXY, `203.0.113.${index}`));

  expect(throttled).toEqual([]);
});

test('ignores addresses that a client puts before the one that the proxy adds', async () => {
  const { throttled } = await flood((index) => forwarded(PROXY, `203.0.113.${index}, 192.0.2.7`));

  expect(throttled).toHaveLength(70);
});

test('ignores X-Forwarded-For from anyone but a trusted proxy', async () => {
  const { throttled } = await flood((index) => forwarded('192.0.2.7', `203.0.113.${index}`));

  expect(throttled).toHaveLength(70);
});

test('counts one IPv6 network as one address', async () => {
  const { throttled } = await flood((index) => ({ remoteAddress: `2001:db8::${index}` }));

  expect(throttled).toHaveLength(70);
});
