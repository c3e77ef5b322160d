import { errorBodySchema, idSchema } from '@atamakin/models';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** A Fastify instance whose routes take their types from zod schemas. */
export type Api = Parameters<FastifyPluginAsyncZod>[0];

export const idParamsSchema = z.object({ id: idSchema });

export const NO_CONTENT = { 204: z.undefined(), default: errorBodySchema };

/** A route's replies: `schema` on success, and the error body for any other status. */
export function replies<Schema extends z.ZodType>(
  schema: Schema,
): { '2xx': Schema; default: typeof errorBodySchema } {
  return { '2xx': schema, default: errorBodySchema };
}

/** For routes that take no body. HTTP clients label an empty body with all manner of types. */
export function ignoringBody(api: Api, addRoutes: (scope: Api) => void): void {
  api.register(async (scope: Api) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, async () => undefined);
    addRoutes(scope);
  });
}
