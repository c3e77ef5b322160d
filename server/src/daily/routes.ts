import { dailyProblemSchema, daySchema } from '@atamakin/models';
import { z } from 'zod';
import { replies, type Api } from '../http/api';
import type { Services } from '../services';
import { listDailyProblems } from './rules';

export function dailyRoutes(api: Api, services: Services): void {
  api.get(
    '/v1/daily',
    {
      schema: {
        summary: 'List the daily problems of the days around today',
        querystring: z.object({ from: daySchema, to: daySchema }).partial(),
        response: replies(dailyProblemSchema.array()),
      },
    },
    ({ query }) => listDailyProblems(services, query),
  );
}
