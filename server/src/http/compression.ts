import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import compress from '@fastify/compress';
import type { FastifyInstance, FastifyReply } from 'fastify';

/** A reply of a few packets arrives no sooner for being compressed. */
const THRESHOLD_BYTES = 4096;

/** A reply that is compressed once and sent many times. */
export interface CompressedJson {
  plain: Buffer;
  gzipped: Buffer;
}

/** Compresses the large replies of every route that is added after it. */
export async function compressReplies(app: FastifyInstance): Promise<void> {
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: THRESHOLD_BYTES,
    globalDecompression: false,
  });
}

export async function compressJson(body: unknown): Promise<CompressedJson> {
  const plain = Buffer.from(JSON.stringify(body));
  return { plain, gzipped: await promisify(gzip)(plain) };
}

export function sendCompressed(reply: FastifyReply, json: CompressedJson): FastifyReply {
  reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
  const takesGzip = negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip']);
  if (!takesGzip) return reply.send(json.plain);
  return reply.header('content-encoding', 'gzip').send(json.gzipped);
}
