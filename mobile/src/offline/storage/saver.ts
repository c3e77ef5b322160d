import { RetryLoop } from '../retry-loop';
import type { UserStorage } from './user-storage';

export interface PendingWrite {
  key: string;
  json: string;
  onWritten(): void;
}

/** Something held in memory that knows which of its rows the device does not have yet. */
export interface Saveable {
  pendingWrites(): PendingWrite[];
}

interface SaverOptions {
  /** Frees some space by evicting what can be downloaded again. */
  makeRoom(): Promise<void>;
  /** Called once for each spell of failing writes. */
  onSaveFailed(): void;
}

/** Writes changes to the device. What cannot be written stays in memory and is tried again. */
export class Saver {
  private readonly storage: UserStorage;
  private readonly options: SaverOptions;
  private readonly parts: Saveable[] = [];
  private readonly loop = new RetryLoop(() => this.writeOrReport());
  private failing = false;

  constructor(storage: UserStorage, options: SaverOptions) {
    this.storage = storage;
    this.options = options;
  }

  /** Parts are written in the order given, and none is written after one that failed. */
  track(...parts: Saveable[]): void {
    this.parts.push(...parts);
  }

  /** Answers whether everything changed so far is on the device. */
  save(): Promise<boolean> {
    return this.loop.run();
  }

  async close(): Promise<void> {
    await this.save();
    await this.loop.stop();
  }

  private async writeOrReport(): Promise<void> {
    try {
      await this.write().catch(async () => {
        await this.options.makeRoom();
        await this.write();
      });
      this.failing = false;
    } catch (error) {
      if (!this.failing) this.options.onSaveFailed();
      this.failing = true;
      throw error;
    }
  }

  private async write(): Promise<void> {
    // All parts are read in one go, so a later part is never newer than an earlier one.
    const batches = this.parts.map((part) => part.pendingWrites());
    for (const batch of batches) {
      await this.storage.write(batch);
      for (const write of batch) write.onWritten();
    }
  }
}
