import { gunzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { setUpMemoryApi } from './support/api';
import { signUpAndSubscribe } from './support/client';
import { handbook } from './support/content';
import { anAttempt, times } from './support/records';

const api = setUpMemoryApi();

describe.each([
  ['a collection', `/v1/collections/${handbook.id}/problems`],
  ['a page of records', '/v1/sync'],
])('%s', (_reply, url) => {
  async function readerOfLargeReply() {
    const { token, upload } = await signUpAndSubscribe(api.app);
    await upload({ attempts: times(100, () => anAttempt()) });
    return (encodings: string) =>
      api.app.inject({
        url,
        headers: { authorization: `Bearer ${token}`, 'accept-encoding': encodings },
      });
  }

  test('is gzipped for a client that asks', async () => {
    const read = await readerOfLargeReply();

    const reply = await read('gzip, deflate, br');

    expect(reply.headers['content-encoding']).toBe('gzip');
    expect(gunzipSync(reply.rawPayload).toString()).toBe((await read('identity')).body);
  });

  test.each(['', 'gzip;q=0'])('is plain JSON for Accept-Encoding "%s"', async (encodings) => {
    const read = await readerOfLargeReply();

    expect((await read(encodings)).json()).toBeTypeOf('object');
  });
});
