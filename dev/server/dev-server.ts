import { buildApp, type HttpOptions } from '@atamakin/server/app';
import { connectDatabase } from '@atamakin/server/db/connection';
import { createRepositories, type Repositories } from '@atamakin/server/repositories';
import type { Services } from '@atamakin/server/services';
import { DEFAULT_THROTTLE_LIMITS, type ThrottleLimits } from '@atamakin/server/throttles/limits';
import { systemClock, type Clock } from '@atamakin/server/time';
import cors from '@fastify/cors';
import { fakeIdentityVerifier, fakePurchaseVerifier } from './fake-verifiers';
import type { Content } from './memory/content';
import { createMemoryRepositories } from './memory/repositories';
import { seedTestLogins } from './seed-test-logins';

/** A migrated PostgreSQL database, or content to serve from memory. */
export type Storage = { databaseUrl: string } | { content: Content };

interface DevServerOptions extends HttpOptions {
  /** Any free port by default. */
  port?: number;
  /** Loopback by default. */
  host?: string;
  clock?: Clock;
  throttleLimits?: ThrottleLimits;
}

export interface DevServer {
  url: string;
  port: number;
  close(): Promise<void>;
}

/** Tests sign up every user from one address, so only wrong passwords are limited. */
const DEV_THROTTLE_LIMITS: ThrottleLimits = {
  ...DEFAULT_THROTTLE_LIMITS,
  address: { ...DEFAULT_THROTTLE_LIMITS.address, max: Number.MAX_SAFE_INTEGER },
};

export function createDevServices(
  repositories: Repositories,
  { clock = systemClock, throttleLimits = DEV_THROTTLE_LIMITS }: DevServerOptions = {},
): Services {
  return {
    repositories,
    clock,
    throttleLimits,
    identityVerifier: fakeIdentityVerifier,
    purchaseVerifier: fakePurchaseVerifier,
  };
}

/** The real API with the fake verifiers and the test logins, open to the browser preview. */
export async function startDevServer(options: Storage & DevServerOptions): Promise<DevServer> {
  const { repositories, disconnect } = openStorage(options);
  const services = createDevServices(repositories, options);
  await seedTestLogins(services);

  const app = await buildApp(services, options);
  await app.register(cors, { methods: ['GET', 'POST', 'PATCH', 'DELETE'] });
  const url = await app.listen({ port: options.port ?? 0, host: options.host ?? '127.0.0.1' });
  async function close(): Promise<void> {
    await app.close();
    await disconnect?.();
  }
  return { url, port: Number(new URL(url).port), close };
}

function openStorage(storage: Storage): {
  repositories: Repositories;
  disconnect?: () => Promise<void>;
} {
  if ('content' in storage) return { repositories: createMemoryRepositories(storage.content) };
  const db = connectDatabase(storage.databaseUrl);
  return { repositories: createRepositories(db), disconnect: () => db.$client.end() };
}
