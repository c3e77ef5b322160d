import { changesSchema, uploadSchema, verdictsSchema } from '@atamakin/models';
import { z } from 'zod';
import { replies, type Api } from '../http/api';
import type { Services } from '../services';
import { readChanges, saveUpload } from './rules';

/** Room for a full batch of note items with the longest memos. */
const UPLOAD_LIMIT_BYTES = 2 * 1024 * 1024;

export function syncRoutes(api: Api, services: Services): void {
  api.post(
    '/v1/sync',
    {
      bodyLimit: UPLOAD_LIMIT_BYTES,
      schema: {
        summary: 'Upload records and get a verdict on each',
        description: 'Rows have the shapes that GET /v1/sync gives.',
        body: uploadSchema,
        response: replies(verdictsSchema),
      },
    },
    ({ caller, body }) => saveUpload(services, caller.userId, body),
  );

  api.get(
    '/v1/sync',
    {
      schema: {
        summary: "Read the next page of the user's changed records",
        querystring: z.object({ after: z.coerce.number().int().nonnegative().default(0) }),
        response: replies(changesSchema),
      },
    },
    ({ caller, query }) => readChanges(services, caller.userId, query.after),
  );
}
