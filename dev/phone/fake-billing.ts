import type { PurchaseProof } from '@atamakin/models';
import { randomUUID } from 'expo-crypto';
import type { BillingService, Product, PurchaseResult, StoreStatus } from '@/adapters/billing';
import { fakeReceipt } from '../server/fake-formats';

export const STORE_COMMANDS = ['succeed', 'cancel', 'fail', 'find nothing'] as const;
export type StoreCommand = (typeof STORE_COMMANDS)[number];

const PRODUCT: Product = { id: 'atamakin.monthly', localizedPrice: '¥600' };
const MONTH_MS = 30 * 24 * 60 * 60 * 1000;

/** A store account that does as it is told. It forgets its purchase when the app reloads. */
export class FakeBilling implements BillingService {
  private command: StoreCommand = 'succeed';
  private proof: PurchaseProof | null = null;
  private readonly purchaseId = randomUUID();

  obey(command: StoreCommand): void {
    this.command = command;
  }

  /** Pays for the subscription, or renews it, until `durationMs` from now. */
  pay(durationMs: number = MONTH_MS): PurchaseProof {
    const expiresAt = new Date(Date.now() + durationMs).toISOString();
    const receipt = fakeReceipt({ purchaseId: this.purchaseId, productId: PRODUCT.id, expiresAt });
    this.proof = { store: 'appStore', receipt };
    return this.proof;
  }

  async getProduct(): Promise<Product> {
    return PRODUCT;
  }

  async purchase(): Promise<PurchaseResult> {
    if (this.command === 'cancel') return { status: 'cancelled' };
    if (this.command === 'fail') return { status: 'failed' };
    return { status: 'purchased', proof: this.pay() };
  }

  async restore(): Promise<StoreStatus> {
    return this.getStatus();
  }

  async getStatus(): Promise<StoreStatus> {
    if (this.command === 'fail') return { status: 'failed' };
    if (this.command === 'find nothing' || this.proof === null) return { status: 'none' };
    return { status: 'active', proof: this.proof };
  }
}
