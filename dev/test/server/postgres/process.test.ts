import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test } from 'vitest';
import { urlOfDatabase } from '../../../server/database-server';
import { createSignedInUser } from '../../../server/signed-in-user';
import { createBlankDatabase } from '../../../server/temporary-database';
import { setUpPostgresApi } from '../support/api';
import { stallingAttempt, untilWaiting } from '../support/stalls';

const api = setUpPostgresApi();

function startServer(databaseUrl: string) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    env: { ...process.env, DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: '' },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const ending = Promise.all([once(child, 'exit'), text(child.stderr)]);
  return {
    child,
    nextLog: async () => String(await once(child.stdout, 'data')),
    ended: ending.then(([[exitCode], message]) => ({ exitCode, message })),
  };
}

function failure(advice: string) {
  return { exitCode: 1, message: expect.stringContaining(advice) };
}

describe('the production server does not start', () => {
  test('without DATABASE_URL', async () => {
    expect(await startServer('').ended).toEqual(failure('DATABASE_URL'));
  });

  test('on a database that it cannot reach', async () => {
    const { ended } = startServer(urlOfDatabase('atamakin_never_created'));

    expect(await ended).toEqual(failure('PostgreSQL at DATABASE_URL cannot be used'));
  });

  test('on a database that lacks migrations', async () => {
    const blank = await createBlankDatabase();
    onTestFinished(blank.drop);

    expect(await startServer(blank.url).ended).toEqual(failure('npm run db:migrate'));
  });
});

describe('told to stop during an upload, the production server', () => {
  async function stopDuringUpload() {
    const { token } = await createSignedInUser(api.services.repositories);
    const { attempt, resume } = await stallingAttempt(api);
    const { child, nextLog, ended } = startServer(api.database.url);
    const url = /http:[^"]+/.exec(await nextLog());
    const upload = fetch(`${url}/v1/sync`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ attempts: [attempt] }),
    });
    await untilWaiting(api, 1);
    child.kill('SIGTERM');
    await expect.poll(nextLog, { timeout: 20_000 }).toContain('closing');
    await resume();
    return { verdicts: await (await upload).json(), ended };
  }

  test('finishes the upload', async () => {
    const { verdicts } = await stopDuringUpload();

    expect(verdicts).toMatchObject({ attempts: [{ status: 'saved' }] });
  });

  test('ends cleanly, though the client would keep its connection open', async () => {
    const { ended } = await stopDuringUpload();

    expect((await ended).exitCode).toBe(0);
  });
});
