import { entitlementSchema, type Entitlement, type PurchaseProof } from '@atamakin/models';
import type { AxiosInstance } from 'axios';

const replySchema = entitlementSchema.nullable();

export async function fetchEntitlement(http: AxiosInstance): Promise<Entitlement | null> {
  const { data } = await http.get('/v1/entitlement');
  return replySchema.parse(data);
}

export async function uploadProof(
  http: AxiosInstance,
  proof: PurchaseProof,
): Promise<Entitlement | null> {
  const { data } = await http.post('/v1/entitlement', proof);
  return replySchema.parse(data);
}
