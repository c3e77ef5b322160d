/** What the app's fakes produce and the server's fakes accept. Both import it, so it imports nothing. */

export const FAKE_IDENTITY_PREFIX = 'fake-identity:';
export const FAKE_RECEIPT_PREFIX = 'fake-receipt:';

interface FakeIdentity {
  sub: string;
  email?: string | null;
  nonce: string;
}

export interface FakePurchase {
  purchaseId: string;
  productId: string;
  /** As `toISOString` writes it. */
  expiresAt: string;
}

export function fakeIdentityToken(identity: FakeIdentity): string {
  return FAKE_IDENTITY_PREFIX + JSON.stringify(identity);
}

export function fakeReceipt(purchase: FakePurchase): string {
  return FAKE_RECEIPT_PREFIX + JSON.stringify(purchase);
}
