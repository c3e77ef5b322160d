import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // A test may hold several pools of ten, and PostgreSQL allows 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      {
        extends: true,
        test: {
          name: 'logic',
          include: ['{packages/*,server,editor,mobile,dev}/test/**/*.test.ts'],
          exclude: ['dev/test/browser/**'],
        },
      },
      {
        extends: true,
        test: { name: 'browser', include: ['dev/test/browser/*.test.ts'], hookTimeout: 900_000 },
      },
    ],
  },
});
