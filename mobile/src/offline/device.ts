import type { BillingService } from '@/adapters/billing';
import type { KeyValueStorage } from './storage/user-storage';

/** All that the data layer needs from the phone. It is handed in, so the layer also runs on Node. */
export interface Device {
  storage: KeyValueStorage;
  billing: BillingService;
  now(): Date;
  newId(): string;
  /** Tells the user that the device refused a write. */
  onSaveFailed(): void;
}
