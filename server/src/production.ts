import type { FastifyInstance } from 'fastify';
import { buildApp } from './app';
import { APPLE, createIdentityVerifier, GOOGLE } from './auth/identity-verifier';
import type { Config } from './config';
import { refusingPurchaseVerifier } from './entitlements/purchase-verifier';
import type { Repositories } from './repositories';
import { DEFAULT_THROTTLE_LIMITS } from './throttles/limits';
import { systemClock } from './time';

export function buildProductionApp(
  config: Config,
  repositories: Repositories,
): Promise<FastifyInstance> {
  const providers = {
    apple: { ...APPLE, clientIds: config.APPLE_CLIENT_IDS },
    google: { ...GOOGLE, clientIds: config.GOOGLE_CLIENT_IDS },
  };
  return buildApp(
    {
      repositories,
      identityVerifier: createIdentityVerifier(providers, systemClock),
      purchaseVerifier: refusingPurchaseVerifier,
      clock: systemClock,
      throttleLimits: DEFAULT_THROTTLE_LIMITS,
    },
    { log: { level: config.LOG_LEVEL }, trustedProxies: config.TRUSTED_PROXIES },
  );
}
