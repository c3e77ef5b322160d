/** `npm run dev`: the dev server and Expo. Any argument but --memory is passed to `expo start`. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { describeFailure } from '@atamakin/server/logging';
import { startDevServer } from '../server/dev-server';
import { TEST_LOGINS } from '../server/test-logins';
import { prepareDatabase, prepareMemory } from './dev-storage';

const MEMORY_FLAG = '--memory';

async function main(args: string[]): Promise<void> {
  const storage = args.includes(MEMORY_FLAG) ? prepareMemory() : await prepareDatabase();
  const server = await startDevServer({
    ...storage,
    // Every interface, so that a phone on the same network reaches it.
    host: '0.0.0.0',
    port: Number(process.env.PORT || 3000),
    log: { level: 'warn' },
  });
  console.log(`The API is on port ${server.port}. Test logins:`);
  console.table(TEST_LOGINS);
  try {
    process.exitCode = await runExpo(
      server.port,
      args.filter((arg) => arg !== MEMORY_FLAG),
    );
  } finally {
    await server.close();
  }
}

/** Expo gets the terminal, for its QR code and its keys. Resolves with its exit code. */
async function runExpo(apiPort: number, args: string[]): Promise<number> {
  const expo = spawn('expo', ['start', ...args], {
    cwd: join(__dirname, '..'),
    env: { ...process.env, EXPO_PUBLIC_API_PORT: String(apiPort) },
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  await once(expo, 'exit');
  return expo.exitCode ?? 0;
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(describeFailure(error));
  process.exit(1);
});
