import { collectionSchema, outlineSchema, problemSchema } from '@atamakin/models';
import type { FastifyReply } from 'fastify';
import { idParamsSchema, replies, type Api } from '../http/api';
import { sendCompressed } from '../http/compression';
import type { Services } from '../services';
import { ReplyCache, type VersionedReply } from './reply-cache';
import { listCollections, listOpenProblems, listOutlines } from './rules';

export function collectionRoutes(api: Api, { repositories: { collections } }: Services): void {
  const cache = new ReplyCache();

  async function send(reply: FastifyReply, content: VersionedReply<unknown>): Promise<void> {
    await sendCompressed(reply, await cache.jsonOf(content));
  }

  api.get(
    '/v1/collections',
    { schema: { summary: 'List the library', response: replies(collectionSchema.array()) } },
    async (_request, reply) => send(reply, await listCollections(collections)),
  );

  api.get(
    '/v1/outlines',
    {
      schema: {
        summary: "List the library's problems without positions or answers",
        response: replies(outlineSchema.array()),
      },
    },
    async (_request, reply) => send(reply, await listOutlines(collections)),
  );

  api.get(
    '/v1/collections/:id/problems',
    {
      schema: {
        summary: "List a collection's problems that the user may open",
        params: idParamsSchema,
        response: replies(problemSchema.array()),
      },
    },
    async ({ params, caller }, reply) =>
      send(reply, await listOpenProblems(collections, params.id, caller.subscribed)),
  );
}
