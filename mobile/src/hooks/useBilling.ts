import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAdapters } from '@/adapters';
import type { Product } from '@/adapters/billing';
import type { ProofOutcome } from '@/offline/subscription';
import { useSubscription } from './useSubscription';

export type CheckoutAction = 'purchase' | 'restore';
export type CheckoutOutcome =
  Exclude<ProofOutcome, 'expired'> | 'cancelled' | 'failed' | 'unavailable' | 'none';

export function useProduct(): UseQueryResult<Product | null> {
  const { billing } = useAdapters();
  return useQuery({ queryKey: ['product'], queryFn: () => billing.getProduct() });
}

/** Asks the store for a purchase, new or earlier, and hands its proof to the server. */
export function useCheckout(): UseMutationResult<CheckoutOutcome, Error, CheckoutAction> {
  const { billing } = useAdapters();
  const { submitProof } = useSubscription();

  async function checkOut(action: CheckoutAction): Promise<CheckoutOutcome> {
    const answer = await billing[action]().catch(() => ({ status: 'failed' }) as const);
    if (!('proof' in answer)) return answer.status;
    const outcome = await submitProof(answer.proof);
    return outcome === 'expired' ? 'none' : outcome;
  }
  return useMutation({ mutationFn: checkOut });
}
