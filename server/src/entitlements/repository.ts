import type { Entitlement, PurchaseProof } from '@atamakin/models';
import { and, eq, exists, isNotNull, lt, or } from 'drizzle-orm';
import type { Database } from '../db/connection';
import { entitlements, purchases, users } from '../db/schema';

interface PurchaseClaim {
  store: PurchaseProof['store'];
  purchaseId: string;
  userId: string;
}

export interface EntitlementRepository {
  find(userId: string): Promise<Entitlement | undefined>;
  /** False when the purchase belongs to another user who has not asked for deletion. */
  claimPurchase(claim: PurchaseClaim): Promise<boolean>;
  /** Stores the entitlement unless the user has one that lasts as long. */
  extend(entitlement: Entitlement): Promise<void>;
}

export function createEntitlementRepository(db: Database): EntitlementRepository {
  const ownerIsDeleted = exists(
    db
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, purchases.userId), isNotNull(users.deletionRequestedAt))),
  );

  return {
    async find(userId) {
      const [entitlement] = await db
        .select()
        .from(entitlements)
        .where(eq(entitlements.userId, userId));
      return entitlement;
    },

    async claimPurchase(claim) {
      const { rowCount } = await db
        .insert(purchases)
        .values(claim)
        .onConflictDoUpdate({
          target: [purchases.store, purchases.purchaseId],
          set: { userId: claim.userId },
          setWhere: or(eq(purchases.userId, claim.userId), ownerIsDeleted),
        });
      return rowCount === 1;
    },

    async extend(entitlement) {
      await db
        .insert(entitlements)
        .values(entitlement)
        .onConflictDoUpdate({
          target: entitlements.userId,
          set: entitlement,
          setWhere: lt(entitlements.expiresAt, entitlement.expiresAt),
        });
    },
  };
}
