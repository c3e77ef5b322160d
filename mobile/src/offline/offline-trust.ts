import { isEntitled, type Entitlement } from '@atamakin/models';

export const TRUST_MS = 72 * 60 * 60 * 1000;

/** Phones correct their own clocks by small steps, which must not lock a subscriber out. */
const CLOCK_SLACK_MS = 5 * 60 * 1000;

/** The server's last word on the entitlement. Times are this device's, in milliseconds. */
export interface EntitlementCheck {
  entitlement: Entitlement | null;
  checkedAt: number;
  /** The latest time that the clock has shown since the check. */
  latestSeenAt: number;
}

/** How much longer the check gives access. A clock wound back ends it until the next check. */
export function accessLeftMs(check: EntitlementCheck, clock: Date): number {
  const { entitlement, checkedAt, latestSeenAt } = check;
  if (clock.getTime() < latestSeenAt - CLOCK_SLACK_MS) return 0;
  const now = Math.max(clock.getTime(), latestSeenAt);
  if (!entitlement || !isEntitled(entitlement, new Date(now))) return 0;
  return Math.max(0, Math.min(Date.parse(entitlement.expiresAt), checkedAt + TRUST_MS) - now);
}
