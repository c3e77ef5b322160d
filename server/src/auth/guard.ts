import { isEntitled } from '@atamakin/models';
import type { FastifyInstance } from 'fastify';
import { signedOutError } from '../api-error';
import { fingerprint } from '../secrets';
import type { Services } from '../services';

export interface Caller {
  userId: string;
  subscribed: boolean;
  tokenHash: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not `PUBLIC`. */
    caller: Caller;
  }
}

/** Spread into a route's schema to open it to anyone. OpenAPI reads the same field. */
export const PUBLIC = { security: [] };

/** Every route needs a token unless it says otherwise. This runs before any body is read. */
export function requireSignIn(app: FastifyInstance, services: Services): void {
  app.decorateRequest('caller');
  app.addHook('preParsing', async (request) => {
    const isPublic = request.routeOptions.schema?.security?.length === 0;
    if (isPublic || request.is404) return;
    request.caller = await identify(services, request.headers.authorization);
  });
}

async function identify(
  { repositories, clock }: Services,
  authorization: string = '',
): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (token === undefined) throw signedOutError();
  const now = clock();
  const tokenHash = fingerprint(token);
  const holder = await repositories.auth.findHolder(tokenHash, now.toISOString());
  if (!holder) throw signedOutError();
  return { userId: holder.userId, subscribed: isEntitled(holder.entitlement, now), tokenHash };
}
