import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { countAgainst, throttledError } from './rules';

/**
 * Limits each network address on the routes of `scope`. The count in the database holds across
 * servers. The plugin's own count comes first, so that a flood never reaches the database.
 */
export async function throttleByAddress(scope: Api, services: Services): Promise<void> {
  const { max, windowMs } = services.throttleLimits.address;
  await scope.register(rateLimit, {
    max,
    timeWindow: windowMs,
    errorResponseBuilder: throttledError,
  });
  scope.addHook('preHandler', ({ ip }) => countAgainst(services, 'address', normalizeIP(ip)));
}
