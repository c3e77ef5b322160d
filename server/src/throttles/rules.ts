import { ApiError } from '../api-error';
import { fingerprint } from '../secrets';
import type { Services } from '../services';
import { instantAfter, MINUTE_MS } from '../time';

interface Limit {
  max: number;
  windowMs: number;
}

export interface ThrottleLimits {
  /** Requests to the sign-up and sign-in routes from one network address. */
  address: Limit;
  /** Wrong passwords in a row for one e-mail address, from anywhere. */
  account: Limit;
}

type Scope = keyof ThrottleLimits;

/** A mobile carrier puts many phones behind one address, so that limit is the looser one. */
export const DEFAULT_THROTTLE_LIMITS: ThrottleLimits = {
  address: { max: 30, windowMs: MINUTE_MS },
  account: { max: 10, windowMs: 15 * MINUTE_MS },
};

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
