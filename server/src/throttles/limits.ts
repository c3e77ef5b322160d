import { MINUTE_MS } from '@atamakin/models';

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

/** A mobile carrier puts many phones behind one address, so that limit is the looser one. */
export const DEFAULT_THROTTLE_LIMITS: ThrottleLimits = {
  address: { max: 30, windowMs: MINUTE_MS },
  account: { max: 10, windowMs: 15 * MINUTE_MS },
};
