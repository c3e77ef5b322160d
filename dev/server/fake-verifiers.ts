import { instantSchema, textSchema } from '@atamakin/models';
import type { IdentityVerifier } from '@atamakin/server/auth/identity-verifier';
import type { PurchaseVerifier } from '@atamakin/server/entitlements/purchase-verifier';
import { z } from 'zod';
import { FAKE_IDENTITY_PREFIX, FAKE_RECEIPT_PREFIX } from './fake-formats';

const nameSchema = textSchema.min(1).max(255);
const identitySchema = z.object({
  sub: nameSchema,
  email: nameSchema.nullish(),
  nonce: z.string(),
});
const purchaseSchema = z.object({
  purchaseId: nameSchema,
  productId: nameSchema,
  expiresAt: instantSchema,
});

/** Believes any token that `fakeIdentityToken` made. */
export const fakeIdentityVerifier: IdentityVerifier = {
  async verify(_provider, identityToken) {
    const identity = readFake(identityToken, FAKE_IDENTITY_PREFIX, identitySchema);
    return (
      identity && { subject: identity.sub, email: identity.email ?? null, nonce: identity.nonce }
    );
  },
};

/** Believes any receipt that `fakeReceipt` made. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  verify: async ({ receipt }) => readFake(receipt, FAKE_RECEIPT_PREFIX, purchaseSchema),
};

function readFake<Fields>(
  text: string,
  prefix: string,
  schema: z.ZodType<Fields>,
): Fields | undefined {
  if (!text.startsWith(prefix)) return undefined;
  try {
    return schema.parse(JSON.parse(text.slice(prefix.length)));
  } catch {
    return undefined;
  }
}
