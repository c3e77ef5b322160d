import type { Entitlement, PurchaseProof } from '@atamakin/models';
import type { AxiosInstance } from 'axios';
import { createStore } from 'zustand/vanilla';
import { errorCodeOf } from '@/services/api-error';
import { fetchEntitlement, uploadProof } from '@/services/entitlement';
import type { Device } from './device';
import { accessLeftMs, TRUST_MS, type EntitlementCheck } from './offline-trust';
import { RetryLoop } from './retry-loop';
import type { Saver } from './storage/saver';
import { StoredValue } from './storage/stored-value';
import type { UserStorage } from './storage/user-storage';

const CLOCK_WATCH_MS = 60_000;

/** `waiting` means that the server could not be asked: the proof is kept and sent again. */
export type ProofOutcome = 'subscribed' | 'expired' | 'waiting' | 'proofRefused' | 'proofInUse';

export interface SubscriptionState {
  subscribed: boolean;
  entitlement: Entitlement | null;
  /** A purchase has been made that the server has not heard of yet. */
  proofWaiting: boolean;
}

interface Kept extends EntitlementCheck {
  proof: PurchaseProof | null;
}

interface Needs {
  saver: Saver;
  http: AxiosInstance;
  device: Device;
}

const NEVER_CHECKED: Kept = { entitlement: null, checkedAt: 0, latestSeenAt: 0, proof: null };

export class Subscription {
  readonly store = createStore<SubscriptionState>(() => ({
    subscribed: false,
    entitlement: null,
    proofWaiting: false,
  }));
  /** Every request goes through the loop, so an older reply never overwrites a newer one. */
  readonly loop = new RetryLoop(() => this.checkWithServer());
  private readonly kept: StoredValue<Kept>;
  private readonly needs: Needs;
  private readonly outcomes = new WeakMap<PurchaseProof, ProofOutcome>();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private closed = false;

  private constructor(kept: StoredValue<Kept>, needs: Needs) {
    this.kept = kept;
    this.needs = needs;
    needs.saver.track(kept);
  }

  static async open(storage: UserStorage, needs: Needs): Promise<Subscription> {
    return new Subscription(await StoredValue.open(storage, 'subscription', NEVER_CHECKED), needs);
  }

  readonly submitProof = async ({ store, receipt }: PurchaseProof): Promise<ProofOutcome> => {
    const proof = { store, receipt };
    await this.keep({ proof });
    await this.loop.run();
    return this.outcomes.get(proof) ?? 'waiting';
  };

  /** Applies the time that has passed, and remembers it in case the clock is wound back. */
  readClock(): void {
    const now = this.needs.device.now().getTime();
    void this.keep({ latestSeenAt: Math.max(now, this.kept.value.latestSeenAt) });
  }

  close(): void {
    this.closed = true;
    clearTimeout(this.timer);
    void this.loop.stop();
  }

  private async checkWithServer(): Promise<void> {
    const { proof } = this.kept.value;
    if (proof) {
      this.outcomes.set(proof, await this.send(proof));
      if (this.kept.value.proof === proof) await this.keep({ proof: null });
      if (this.outcomes.get(proof) === 'subscribed') return;
    }
    this.accept(await fetchEntitlement(this.needs.http));
    await this.pickUpRenewal();
  }

  /** Only an account that has subscribed asks, so another on this phone never takes its purchase. */
  private async pickUpRenewal(): Promise<void> {
    const { entitlement, checkedAt } = this.kept.value;
    if (!entitlement) return;
    if (entitlement.active && Date.parse(entitlement.expiresAt) > checkedAt + TRUST_MS) return;
    const latest = await this.needs.device.billing.getStatus();
    if (latest.status === 'active') await this.send(latest.proof);
  }

  /** Throws unless the server gave its verdict on the proof. */
  private async send(proof: PurchaseProof): Promise<ProofOutcome> {
    try {
      this.accept(await uploadProof(this.needs.http, proof));
      return this.store.getState().subscribed ? 'subscribed' : 'expired';
    } catch (error) {
      const code = errorCodeOf(error);
      if (code === 'proofInUse') return code;
      if (code === 'proofRefused' || code === 'invalid' || code === 'tooLarge')
        return 'proofRefused';
      throw error;
    }
  }

  private accept(entitlement: Entitlement | null): void {
    const now = this.needs.device.now().getTime();
    void this.keep({ entitlement, checkedAt: now, latestSeenAt: now });
  }

  private async keep(changes: Partial<Kept>): Promise<void> {
    if (this.closed) return;
    this.kept.value = { ...this.kept.value, ...changes };
    const { entitlement, proof } = this.kept.value;
    const leftMs = accessLeftMs(this.kept.value, this.needs.device.now());
    clearTimeout(this.timer);
    if (leftMs > 0)
      this.timer = setTimeout(() => this.readClock(), Math.min(leftMs, CLOCK_WATCH_MS));
    this.store.setState({ subscribed: leftMs > 0, entitlement, proofWaiting: proof !== null });
    await this.needs.saver.save();
  }
}
