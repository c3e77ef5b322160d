import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createHttp } from '@/configs/axios';
import { fetchUser } from '@/services/account';
import { errorCodeOf } from '@/services/api-error';

async function askServerThat(answer) {
  const server = createServer((_request, response) => answer(response)).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const onSignedOut = vi.fn();
  const http = createHttp(`http://127.0.0.1:${server.address().port}`, {
    token: 'token',
    onSignedOut,
  });
  const code = await fetchUser(http).catch(errorCodeOf);
  return { code, signedOut: onSignedOut.mock.calls.length > 0 };
}

function replying(status, body) {
  return (response) => response.writeHead(status).end(body);
}

test('a dropped connection is unreachable', async () => {
  const outcome = await askServerThat((response) => response.destroy());

  expect(outcome).toEqual({ code: 'unreachable', signedOut: false });
});

test("the server's 401 signs out", async () => {
  const outcome = await askServerThat(replying(401, '{"code":"signedOut","message":""}'));

  expect(outcome).toEqual({ code: 'signedOut', signedOut: true });
});

test.each([
  [403, 'locked'],
  [503, 'unavailable'],
])('a %i keeps its code and signs nobody out', async (status, code) => {
  const outcome = await askServerThat(replying(status, JSON.stringify({ code, message: '' })));

  expect(outcome).toEqual({ code, signedOut: false });
});

test.each([200, 401])(
  "a hotspot's page sent as a %i is an error that signs nobody out",
  async (status) => {
    const outcome = await askServerThat(replying(status, '<html>Accept our terms</html>'));

    expect(outcome).toEqual({ code: 'serverError', signedOut: false });
  },
);
