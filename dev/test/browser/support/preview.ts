import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import fastifyStatic from '@fastify/static';
import { fastify } from 'fastify';

const DEV_PROJECT = join(import.meta.dirname, '../../..');
const EXPORT = join(DEV_PROJECT, 'dist/browser-test');

/** Exports the dev entry for the web, and serves it on a free port. */
export async function servePreview() {
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', EXPORT],
    {
      cwd: DEV_PROJECT,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  const app = fastify().register(fastifyStatic, { root: EXPORT });
  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), close: () => app.close() };
}

/** Opens the preview on a new small phone with a touch screen. */
export async function openPhone(browser, { previewUrl, apiUrl }) {
  const page = await browser.newPage({
    viewport: { width: 360, height: 640 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
  });
  // Metro's cache keeps whichever API port an earlier build inlined, so calls are sent on here.
  await page.route('**/v1/**', (route) => {
    const { pathname, search } = new URL(route.request().url());
    return route.continue({ url: apiUrl + pathname + search });
  });
  await page.goto(previewUrl);
  return page;
}
