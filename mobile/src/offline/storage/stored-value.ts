import type { PendingWrite, Saveable } from './saver';
import type { UserStorage } from './user-storage';

/** One small value in one storage row. */
export class StoredValue<Value> implements Saveable {
  value: Value;
  private written: Value;
  private readonly key: string;

  private constructor(key: string, value: Value) {
    this.key = key;
    this.value = value;
    this.written = value;
  }

  static async open<Value>(
    storage: UserStorage,
    key: string,
    initial: Value,
  ): Promise<StoredValue<Value>> {
    const [stored] = await storage.read<Value>([key]);
    return new StoredValue(key, stored ?? initial);
  }

  pendingWrites(): PendingWrite[] {
    const { key, value } = this;
    if (value === this.written) return [];
    return [{ key, json: JSON.stringify(value), onWritten: () => (this.written = value) }];
  }
}
