import { idSchema, LIMITS, problemSchema } from '@atamakin/models';
import { z } from 'zod';
import { replies, type Api } from '../http/api';
import type { Services } from '../services';
import { findOpenProblems } from './rules';

const idListSchema = z
  .string()
  .describe(`At most ${LIMITS.problemsPerLookup} ids, separated by commas`)
  .transform((list) => list.split(',').filter((id) => id !== ''))
  .pipe(z.array(idSchema).max(LIMITS.problemsPerLookup));

export function problemRoutes(api: Api, services: Services): void {
  api.get(
    '/v1/problems',
    {
      schema: {
        summary: 'Read those of the named problems that the user may open',
        querystring: z.object({ ids: idListSchema }),
        response: replies(problemSchema.array()),
      },
    },
    ({ caller, query }) => findOpenProblems(services, caller, query.ids),
  );
}
