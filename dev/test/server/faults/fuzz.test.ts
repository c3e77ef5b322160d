import { errorBodySchema, RECORD_KINDS } from '@atamakin/models';
import fc from 'fast-check';
import type { InjectOptions } from 'fastify';
import { expect, test } from 'vitest';
import { createSignedInUser } from '../../../server/signed-in-user';
import { setUpPostgresApi } from '../support/api';
import { clientOf, signUp } from '../support/client';
import { aProof, idsOf, newCredentials, oneOfEach } from '../support/records';

const api = setUpPostgresApi();
const RUNS = { seed: 1, numRuns: Number(process.env.FUZZ_RUNS ?? 40) };

/** Values that pass for a string, a number or a date, and that a database may still refuse. */
const AWKWARD_VALUES = [
  ...['', '\0', 'eight \0 characters', '\ud800', 'eight \udfff characters', 'x'.repeat(9000)],
  ...['0000-01-01', '0001-01-01', '9999-12-31', '2030-02-29'].flatMap((day) => [
    day,
    `${day}T23:59:59.999Z`,
  ]),
  ...['00000000-0000-0000-0000-000000000000', 2 ** 31, 2 ** 53, 1e308, -1, 0.5, null],
];

const BODIES = [
  ['POST', '/v1/auth/sign-up', newCredentials()],
  ['POST', '/v1/auth/sign-in', newCredentials()],
  ['POST', '/v1/auth/platform', { provider: 'apple', identityToken: 'token', nonce: 'nonce' }],
  ['POST', '/v1/auth/nonce', { unused: '' }],
  ['POST', '/v1/auth/sign-out', { unused: '' }],
  ['PATCH', '/v1/me', { dailyLevel: 'advanced', soundOn: true, showCoords: true }],
  ['DELETE', '/v1/me', { unused: '' }],
  ['POST', '/v1/entitlement', aProof()],
  ['POST', '/v1/sync', oneOfEach()],
] as const;

const URL_STARTS = [
  '/v1/columns/',
  '/v1/problems?ids=',
  '/v1/daily?from=',
  '/v1/daily?to=',
  '/v1/sync?after=',
];

const RECORD_FIELDS = RECORD_KINDS.flatMap((kind) =>
  Object.keys(oneOfEach()[kind][0]).map((field) => [kind, field] as const),
);

const anyValue = fc.oneof(
  fc.constantFrom(...AWKWARD_VALUES),
  fc.jsonValue({ stringUnit: 'binary' }),
);

function isClearAnswer({ status, body }: { status: number; body: unknown }) {
  return status < 300 || (status < 500 && errorBodySchema.safeParse(body).success);
}

async function expectClearAnswers<Value>(
  values: fc.Arbitrary<Value>,
  toRequest: (value: Value) => InjectOptions,
  examples: Value[] = [],
) {
  const property = fc.asyncProperty(values, async (value) => {
    // A new user each time, since some of these requests sign out.
    const { token } = await createSignedInUser(api.services.repositories);
    expect(await clientOf(api.app, token).send(toRequest(value))).toSatisfy(isClearAnswer);
  });
  await fc.assert(property, { ...RUNS, examples: examples.map((value) => [value]) });
}

test.each(BODIES)('%s %s answers clearly whatever a field holds', (method, url, body) =>
  expectClearAnswers(
    fc.tuple(fc.constantFrom(...Object.keys(body)), anyValue),
    ([field, value]) => ({ method, url, body: { ...body, [field]: value } }),
  ),
);

test.each(BODIES)('%s %s answers clearly whatever bytes it is sent', (method, url) => {
  const body = fc.oneof(
    fc.json(),
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
  );
  const type = fc.constantFrom('application/json', 'application/json', 'text/plain', 'image/png');

  return expectClearAnswers(
    fc.record({ body, headers: fc.record({ 'content-type': type }) }),
    (request) => ({ method, url, ...request }),
  );
});

test.each(URL_STARTS)('GET %s answers clearly whatever follows', (start) =>
  expectClearAnswers(
    fc.string({ unit: 'binary' }),
    (text) => ({ url: start + encodeURIComponent(text.toWellFormed()) }),
    AWKWARD_VALUES.map(String),
  ),
);

test.each(RECORD_FIELDS)('syncs %s whatever awkward value is in %s', async (kind, field) => {
  const learner = await signUp(api.app);
  const batches = AWKWARD_VALUES.map(() => oneOfEach());

  const verdicts = await learner.upload({
    sessions: batches.flatMap((batch) => batch.sessions),
    noteCollections: batches.flatMap((batch) => batch.noteCollections),
    [kind]: batches.map((batch, index) => ({ ...batch[kind][0], [field]: AWKWARD_VALUES[index] })),
  });

  const saved = verdicts[kind].filter(({ status }) => status === 'saved');
  expect(idsOf((await learner.pull())[kind]).sort()).toEqual(saved.map(({ id }) => id).sort());
});
