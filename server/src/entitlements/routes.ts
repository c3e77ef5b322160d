import { entitlementSchema, purchaseProofSchema } from '@atamakin/models';
import { replies, type Api } from '../http/api';
import type { Services } from '../services';
import { readEntitlement, redeemPurchase } from './rules';

export function entitlementRoutes(api: Api, services: Services): void {
  const response = replies(entitlementSchema.nullable());

  api.get(
    '/v1/entitlement',
    { schema: { summary: "Read the user's subscription", response } },
    ({ caller }) => readEntitlement(services, caller.userId),
  );

  api.post(
    '/v1/entitlement',
    {
      schema: {
        summary: "Redeem a store's proof of purchase",
        body: purchaseProofSchema,
        response,
      },
    },
    ({ caller, body }) => redeemPurchase(services, caller.userId, body),
  );
}
