import type { PurchaseProof } from '@atamakin/models';

export interface Product {
  id: string;
  /** The monthly price as the store words it for this user, such as "¥600". */
  localizedPrice: string;
}

export type PurchaseResult =
  | { status: 'purchased'; proof: PurchaseProof }
  | { status: 'cancelled' | 'failed' | 'unavailable' };

/** What the store holds for the phone's store account. */
export type StoreStatus =
  { status: 'active'; proof: PurchaseProof } | { status: 'none' | 'failed' | 'unavailable' };

/** The store's own billing. It hands over proofs, and only the server decides their worth. */
export interface BillingService {
  /** The monthly plan, or null when subscriptions are not available. */
  getProduct(): Promise<Product | null>;
  purchase(): Promise<PurchaseResult>;
  /** Looks for an earlier purchase. The store may ask the user to sign in. */
  restore(): Promise<StoreStatus>;
  /** The latest purchase or renewal, without prompting the user. */
  getStatus(): Promise<StoreStatus>;
}

/** What the released app uses until the stores' products and their adapter exist. */
export const unavailableBilling: BillingService = {
  getProduct: async () => null,
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
  getStatus: async () => ({ status: 'unavailable' }),
};
