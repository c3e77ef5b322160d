import { columnSchema, columnSummarySchema } from '@atamakin/models';
import { idParamsSchema, replies, type Api } from '../http/api';
import type { Services } from '../services';
import { listColumns, openColumn } from './rules';

export function columnRoutes(api: Api, services: Services): void {
  api.get(
    '/v1/columns',
    {
      schema: {
        summary: 'List the published columns',
        response: replies(columnSummarySchema.array()),
      },
    },
    () => listColumns(services),
  );

  api.get(
    '/v1/columns/:id',
    {
      schema: { summary: 'Read a column', params: idParamsSchema, response: replies(columnSchema) },
    },
    ({ caller, params }) => openColumn(services, params.id, caller.subscribed),
  );
}
