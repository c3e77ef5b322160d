import type { Entitlement } from './entitlement';
import { LIMITS } from './limits';

export function isEntitled(entitlement: Entitlement | null, now: Date): boolean {
  return entitlement !== null && entitlement.active && new Date(entitlement.expiresAt) > now;
}

/** Something that a user asks to open. For a problem or a drill, `premium` is its collection's. */
export type Gate =
  | { kind: 'problem'; premium: boolean; number: number }
  | { kind: 'drill'; premium: boolean }
  | { kind: 'column'; premium: boolean };

/** The one access rule, applied by the app and by the server. Daily problems pass no gate. */
export function mayOpen(gate: Gate, subscribed: boolean): boolean {
  if (subscribed || !gate.premium) return true;
  return gate.kind === 'problem' && gate.number <= LIMITS.freeProblems;
}
