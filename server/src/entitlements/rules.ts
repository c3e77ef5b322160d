import type { Entitlement, PurchaseProof } from '@atamakin/models';
import { ApiError } from '../api-error';
import type { Services } from '../services';

export async function readEntitlement(
  { repositories }: Services,
  userId: string,
): Promise<Entitlement | null> {
  return (await repositories.entitlements.find(userId)) ?? null;
}

/** Safe to repeat, in any order: an old receipt never shortens what a renewal gave. */
export async function redeemPurchase(
  services: Services,
  userId: string,
  proof: PurchaseProof,
): Promise<Entitlement | null> {
  const { entitlements } = services.repositories;
  const purchase = await services.purchaseVerifier.verify(proof);
  if (!purchase) throw new ApiError('proofRefused', 'The store did not confirm this purchase');

  const { purchaseId, productId, expiresAt } = purchase;
  if (!(await entitlements.claimPurchase({ store: proof.store, purchaseId, userId }))) {
    throw new ApiError('proofInUse', 'This purchase belongs to another account');
  }
  const now = services.clock().toISOString();
  await entitlements.extend({
    userId,
    productId,
    expiresAt,
    active: expiresAt > now,
    source: 'store',
    updatedAt: now,
  });
  return readEntitlement(services, userId);
}
