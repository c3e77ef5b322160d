import {
  credentialsSchema,
  nonceSchema,
  platformCredentialsSchema,
  signedInSchema,
} from '@atamakin/models';
import { z } from 'zod';
import { ignoringBody, NO_CONTENT, replies, type Api } from '../http/api';
import type { Services } from '../services';
import { throttleByAddress } from '../throttles/guard';
import { PUBLIC } from './guard';
import { issueNonce, signIn, signInWithPlatform, signUp } from './rules';

const anyCredentialsSchema = z.object({ email: z.string(), password: z.string() });

export function authRoutes(api: Api, services: Services): void {
  api.register(async (scope: Api) => {
    await throttleByAddress(scope, services);
    signInRoutes(scope, services);
  });

  ignoringBody(api, (scope) => {
    scope.post(
      '/v1/auth/sign-out',
      { schema: { summary: 'Revoke this token', response: NO_CONTENT } },
      async ({ caller }, reply) => {
        await services.repositories.auth.revokeToken(caller.tokenHash);
        return reply.code(204).send();
      },
    );
  });
}

function signInRoutes(api: Api, services: Services): void {
  const signsIn = { ...PUBLIC, response: replies(signedInSchema) };

  api.post(
    '/v1/auth/sign-up',
    { schema: { ...signsIn, summary: 'Create an account', body: credentialsSchema } },
    async ({ body }, reply) => reply.code(201).send(await signUp(services, body)),
  );

  api.post(
    '/v1/auth/sign-in',
    { schema: { ...signsIn, summary: 'Sign in with a password', body: anyCredentialsSchema } },
    ({ body }) => signIn(services, body),
  );

  api.post(
    '/v1/auth/platform',
    {
      schema: {
        ...signsIn,
        summary: 'Sign in with Apple or Google',
        body: platformCredentialsSchema,
      },
    },
    ({ body }) => signInWithPlatform(services, body),
  );

  ignoringBody(api, (scope) => {
    scope.post(
      '/v1/auth/nonce',
      {
        schema: {
          ...PUBLIC,
          summary: 'Get a nonce for one platform sign-in',
          response: replies(nonceSchema),
        },
      },
      async () => ({ nonce: await issueNonce(services) }),
    );
  });
}
