import type { FastifyInstance } from 'fastify';

/**
 * Closing ends only the connections that are idle at that moment. This ends each busy one after
 * its reply, or its keep-alive would hold the server open.
 */
export function drainOnClose(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}
