import type { PurchaseProof } from '@atamakin/models';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ProofOutcome, SubscriptionState } from '@/offline/subscription';
import { useUserData } from './useUserData';

interface SubscriptionControls extends SubscriptionState {
  /** Hands the server the proof from a purchase or a restore. It never rejects. */
  submitProof(proof: PurchaseProof): Promise<ProofOutcome>;
}

export function useSubscription(): SubscriptionControls {
  const { store, submitProof } = useUserData().subscription;
  return useStore(
    store,
    useShallow((state) => ({ ...state, submitProof })),
  );
}

/** For a screen that only draws locks: it renders again only when they change. */
export function useSubscribed(): boolean {
  return useStore(useUserData().subscription.store, (state) => state.subscribed);
}
