import { expect, test } from 'vitest';
import { setUpMemoryApi } from './support/api';
import { refusal, signUp } from './support/client';
import { sampler } from './support/content';

const api = setUpMemoryApi();

test('answers without a token only on the sign-in routes and the health check', async () => {
  const { paths } = (await api.guest.get('/openapi.json')).body;
  const routes = Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => ({
      method: method as 'get',
      url: path.replace('{id}', sampler.id),
    })),
  );

  const replies = await Promise.all(routes.map(api.guest.send));

  const open = routes.filter((_, index) => replies[index].status !== 401).map(({ url }) => url);
  expect(open.sort()).toEqual([
    '/health',
    '/v1/auth/nonce',
    '/v1/auth/platform',
    '/v1/auth/sign-in',
    '/v1/auth/sign-up',
  ]);
});

test('describes a request body in OpenAPI from its schema', async () => {
  const { paths } = (await api.guest.get('/openapi.json')).body;

  const { schema } = paths['/v1/entitlement'].post.requestBody.content['application/json'];

  expect(schema.required).toEqual(['store', 'receipt']);
});

test.each([
  ['/v1/nothing', refusal(404, 'notFound')],
  ['/v1/columns/not-an-id', refusal(400, 'invalid')],
  ['/v1/columns/%E0%A4%A', refusal(400, 'invalid')],
])('refuses %s with the usual error body', async (url, expected) => {
  const learner = await signUp(api.app);

  expect(await learner.get(url)).toMatchObject(expected);
});

test.each([
  ['no body', {}],
  ['an array', { body: [] }],
  ['a form', { body: 'a=1', headers: { 'content-type': 'application/x-www-form-urlencoded' } }],
])('asks for a JSON object when it is sent %s', async (_sent, request) => {
  const { body } = await api.guest.send({ method: 'POST', url: '/v1/auth/sign-up', ...request });

  expect(body).toEqual({ code: 'invalid', message: expect.stringContaining('Send a JSON object') });
});

test('names the bad field of a request', async () => {
  const learner = await signUp(api.app);

  const { body } = await learner.get('/v1/daily?from=today');

  expect(body.message).toBe('from: Give a day such as 2027-03-10');
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'signs out on an empty body that is labelled %s',
  async (type) => {
    const learner = await signUp(api.app);
    const headers = { 'content-type': type, 'content-length': '0' };

    const reply = await learner.send({ method: 'POST', url: '/v1/auth/sign-out', headers });

    expect(reply.status).toBe(204);
  },
);

test("keeps replies out of a phone's HTTP cache", async () => {
  const reply = await api.app.inject({ method: 'POST', url: '/v1/auth/nonce' });

  expect(reply.headers['cache-control']).toBe('no-store');
});
