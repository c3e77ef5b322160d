import Fastify, { type FastifyInstance, type FastifyLoggerOptions } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './accounts/routes';
import { ApiError } from './api-error';
import { requireSignIn } from './auth/guard';
import { authRoutes } from './auth/routes';
import { collectionRoutes } from './collections/routes';
import { columnRoutes } from './columns/routes';
import { dailyRoutes } from './daily/routes';
import { entitlementRoutes } from './entitlements/routes';
import { healthRoutes } from './health/routes';
import { scheduleHousekeeping } from './housekeeping';
import { compressReplies } from './http/compression';
import { drainOnClose } from './http/draining';
import { describeInvalidRequest, handleError } from './http/errors';
import { serveOpenApi } from './http/openapi';
import { serializeError } from './logging';
import { problemRoutes } from './problems/routes';
import type { Services } from './services';
import { syncRoutes } from './sync/routes';

export interface HttpOptions {
  /** Nothing is logged without it. */
  log?: Pick<FastifyLoggerOptions, 'level' | 'stream'>;
  /** The proxies whose X-Forwarded-For header is believed. */
  trustedProxies?: string[];
}

const BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

const RESOURCES = [
  accountRoutes,
  authRoutes,
  collectionRoutes,
  columnRoutes,
  dailyRoutes,
  entitlementRoutes,
  healthRoutes,
  problemRoutes,
  syncRoutes,
];

/** The whole API, not yet listening. It keeps no user state, so several can share a database. */
export async function buildApp(
  services: Services,
  { log, trustedProxies }: HttpOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: log ? { ...log, serializers: { err: serializeError } } : false,
    trustProxy: trustedProxies ?? false,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: handleError,
    schemaErrorFormatter: describeInvalidRequest,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(async () => {
    throw new ApiError('notFound', 'No such route');
  });
  // A phone's HTTP cache would otherwise keep tokens and paid content beyond sign-out.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  drainOnClose(app);
  requireSignIn(app, services);
  await compressReplies(app);
  await serveOpenApi(app);
  for (const addRoutes of RESOURCES) addRoutes(app, services);
  scheduleHousekeeping(app, services);
  return app;
}
