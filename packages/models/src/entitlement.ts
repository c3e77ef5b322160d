import { z } from 'zod';
import { idSchema, instantSchema } from './fields';

export const entitlementSchema = z.object({
  userId: idSchema,
  active: z.boolean(),
  productId: z.string(),
  expiresAt: instantSchema,
  source: z.literal('store'),
  updatedAt: instantSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** What a store hands the app for a purchase. Only the server decides what it is worth. */
export const purchaseProofSchema = z.object({
  store: z.enum(['appStore', 'playStore']),
  receipt: z.string().min(1).max(32_768),
});
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;
