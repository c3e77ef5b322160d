const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

/** AsyncStorage with the worst of both platforms: Android's row limit, and iOS's partial writes. */
export class Disk {
  /** How many more values can be written before every write fails. */
  writesLeft = Infinity;
  capacity = Infinity;
  readable = true;
  charactersWritten = 0;

  constructor(public rows = new Map<string, string>()) {}

  get size() {
    return [...this.rows.values()].reduce((sum, value) => sum + value.length, 0);
  }

  keysWith(text) {
    return [...this.rows.keys()].filter((key) => key.includes(text));
  }

  async getAllKeys() {
    return [...this.rows.keys()];
  }

  async multiGet(keys) {
    const pairs = keys.map((key) => [key, this.rows.get(key) ?? null]);
    const tooBig = pairs.some(([, value]) => Buffer.byteLength(value ?? '') > ANDROID_ROW_BYTES);
    if (tooBig || !this.readable) throw new Error('The row could not be read');
    return pairs;
  }

  async multiSet(pairs) {
    for (const [key, value] of pairs) {
      const full = this.capacity !== Infinity && this.size + value.length > this.capacity;
      if (full || this.writesLeft <= 0) throw new Error('The disk is full');
      this.writesLeft -= 1;
      this.charactersWritten += value.length;
      this.rows.set(key, value);
    }
  }

  async multiRemove(keys) {
    for (const key of keys) this.rows.delete(key);
  }
}
