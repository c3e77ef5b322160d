import type { IdentityVerifier } from './auth/identity-verifier';
import type { PurchaseVerifier } from './entitlements/purchase-verifier';
import type { Repositories } from './repositories';
import type { ThrottleLimits } from './throttles/limits';
import type { Clock } from './time';

/** What routes and rules depend on. An entry point chooses them and hands them to `buildApp`. */
export interface Services {
  repositories: Repositories;
  identityVerifier: IdentityVerifier;
  purchaseVerifier: PurchaseVerifier;
  clock: Clock;
  throttleLimits: ThrottleLimits;
}
