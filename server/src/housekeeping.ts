import { MINUTE_MS } from '@atamakin/models';
import type { FastifyInstance } from 'fastify';
import { purgeDeletedAccounts } from './accounts/rules';
import type { Services } from './services';

const INTERVAL_MS = 10 * MINUTE_MS;

/** Removes what has had its time. Any number of servers may run this at once. */
export async function keepHouse(services: Services): Promise<void> {
  const now = services.clock().toISOString();
  await purgeDeletedAccounts(services);
  await services.repositories.auth.removeExpired(now);
  await services.repositories.throttles.removeExpired(now);
}

/** Keeps house from the moment the server listens. A failed round is made up by the next. */
export function scheduleHousekeeping(app: FastifyInstance, services: Services): void {
  let timer: NodeJS.Timeout | undefined;
  let round = Promise.resolve();

  function startRound(): void {
    round = round
      .then(() => keepHouse(services))
      .catch((error: unknown) => app.log.error({ err: error }, 'housekeeping failed'));
  }

  app.addHook('onListen', async () => {
    startRound();
    timer = setInterval(startRound, INTERVAL_MS);
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await round;
  });
}
