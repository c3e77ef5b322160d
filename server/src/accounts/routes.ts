import { settingsSchema, userSchema } from '@atamakin/models';
import { ignoringBody, NO_CONTENT, replies, type Api } from '../http/api';
import type { Services } from '../services';
import { changeSettings, readUser, requestDeletion } from './rules';

export function accountRoutes(api: Api, services: Services): void {
  api.get(
    '/v1/me',
    { schema: { summary: 'Read the signed-in user', response: replies(userSchema) } },
    ({ caller }) => readUser(services, caller.userId),
  );

  api.patch(
    '/v1/me',
    {
      schema: {
        summary: 'Change settings',
        body: settingsSchema.partial(),
        response: replies(userSchema),
      },
    },
    ({ caller, body }) => changeSettings(services, caller.userId, body),
  );

  ignoringBody(api, (scope) => {
    scope.delete(
      '/v1/me',
      {
        schema: { summary: 'Ask for the account and its data to be deleted', response: NO_CONTENT },
      },
      async ({ caller }, reply) => {
        await requestDeletion(services, caller.userId);
        return reply.code(204).send();
      },
    );
  });
}
