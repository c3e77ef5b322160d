import { fork } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { waitFor } from '@testing-library/react-native';
import { Client } from 'pg';
import { sampleLibrary } from './sample-library';

const ROOT = join(__dirname, '../../..');

const sockets = new Set();
let reachable = true;
let relay;
let database;

/** The app reaches the server through a relay, which is where a test cuts the signal. */
function startRelay(port) {
  return createServer((socket) => {
    if (!reachable) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(port, '127.0.0.1'), socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
}

export function setReachable(value) {
  reachable = value;
  if (!value) for (const socket of sockets) socket.destroy();
}

export function apiUrl() {
  return `http://127.0.0.1:${relay.address().port}`;
}

/** The rows that a statement gives, as at an editor's console. */
export async function sql(statement, values) {
  return (await database.query(statement, values)).rows;
}

/** Call it at the top of a test file: its tests get the real server on their own database. */
export function serveLibrary(library = sampleLibrary) {
  let child;

  beforeAll(async () => {
    child = fork('dev/test/support/serve-library.ts', { cwd: ROOT, execArgv: ['--import', 'tsx'] });
    child.send(library);
    const [{ port, databaseUrl }] = await once(child, 'message');
    relay = startRelay(port);
    await once(relay, 'listening');
    database = new Client(databaseUrl);
    await database.connect();
  });

  beforeEach(async () => {
    setReachable(true);
    // A test that ends with no signal can leave a cut connection for the next one's first request.
    await waitFor(() => fetch(`${apiUrl()}/health`).then((reply) => reply.text()));
  });

  afterAll(async () => {
    setReachable(false);
    relay.close();
    await database.end();
    child.disconnect();
    await once(child, 'exit');
  });
}
