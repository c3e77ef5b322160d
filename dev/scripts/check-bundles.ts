/** `npm run check:bundles`: both production bundles build, and hold nothing from dev/. */
import assert from 'node:assert/strict';
import { exportProductionBundles } from './production-bundles';

const bundles = exportProductionBundles();
assert.deepEqual(bundles.map(({ platform }) => platform).sort(), ['android', 'ios']);

for (const { platform, sources } of bundles) {
  assert.ok(sources.includes('/mobile/index.tsx'), `The ${platform} bundle lacks its entry`);
  const standIns = sources.filter((source) => source.startsWith('/dev/'));
  assert.deepEqual(standIns, [], `The ${platform} bundle holds ${standIns.join(', ')}`);
  console.log(`The ${platform} bundle holds ${sources.length} files, and none from dev/.`);
}
