import type { PurchaseProof } from '@atamakin/models';

interface VerifiedPurchase {
  /** Stays the same across renewals, as Apple's original transaction id does. */
  purchaseId: string;
  productId: string;
  expiresAt: string;
}

export interface PurchaseVerifier {
  /** Gives nothing unless the store vouches for the proof. */
  verify(proof: PurchaseProof): Promise<VerifiedPurchase | undefined>;
}

/** Production's verifier while no store is connected: what cannot be checked grants nothing. */
export const refusingPurchaseVerifier: PurchaseVerifier = { verify: async () => undefined };
