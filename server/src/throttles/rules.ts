import { ApiError } from '../api-error';
import { fingerprint } from '../secrets';
import type { Services } from '../services';
import { instantAfter } from '../time';
import type { ThrottleLimits } from './limits';

type Scope = keyof ThrottleLimits;

export function throttledError(): ApiError {
  return new ApiError('throttled', 'Too many tries. Wait a few minutes');
}

/** Counts one try, and refuses it when it is past the limit. */
export async function countAgainst(services: Services, scope: Scope, name: string): Promise<void> {
  const { max, windowMs } = services.throttleLimits[scope];
  const now = services.clock();
  const count = await services.repositories.throttles.increment(
    keyOf(scope, name),
    now.toISOString(),
    instantAfter(now, windowMs),
  );
  if (count > max) throw throttledError();
}

export async function forgive(services: Services, scope: Scope, name: string): Promise<void> {
  await services.repositories.throttles.reset(keyOf(scope, name));
}

function keyOf(scope: Scope, name: string): string {
  return fingerprint(`${scope} ${name}`);
}
