import { z } from 'zod';
import { ApiError } from '../api-error';
import { PUBLIC } from '../auth/guard';
import { replies, type Api } from '../http/api';
import type { Services } from '../services';

export function healthRoutes(api: Api, { repositories }: Services): void {
  const response = replies(z.object({ status: z.string() }));
  api.get(
    '/health',
    { schema: { ...PUBLIC, summary: 'Check the database', response } },
    async () => {
      try {
        await repositories.health.check();
      } catch (cause) {
        throw new ApiError('unavailable', 'The database does not answer', { cause });
      }
      return { status: 'ok' };
    },
  );
}
