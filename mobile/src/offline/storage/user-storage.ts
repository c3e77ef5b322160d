/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  /** Each value is written whole or not at all. The list as a whole is atomic only on Android. */
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** Every key starts with the format's version, so a later release knows what it must migrate. */
export const FORMAT = 'v1';

/** One user's corner of the device's storage. Its keys cannot name another user's rows. */
export class UserStorage {
  private readonly storage: KeyValueStorage;
  private readonly prefix: string;

  constructor(storage: KeyValueStorage, userId: string) {
    this.storage = storage;
    this.prefix = `${FORMAT}/users/${userId}/`;
  }

  async keysUnder(folder: string): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix + folder))
      .map((key) => key.slice(this.prefix.length));
  }

  /** The values in the order asked for. One that is absent or damaged is undefined. */
  async read<Value>(keys: string[]): Promise<(Value | undefined)[]> {
    if (keys.length === 0) return [];
    const texts = new Map(await this.storage.multiGet(keys.map((key) => this.prefix + key)));
    return keys.map((key) => parseJson<Value>(texts.get(this.prefix + key)));
  }

  async write(rows: { key: string; json: string }[]): Promise<void> {
    if (rows.length === 0) return;
    await this.storage.multiSet(rows.map(({ key, json }) => [this.prefix + key, json]));
  }

  async remove(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.storage.multiRemove(keys.map((key) => this.prefix + key));
  }

  async wipe(): Promise<void> {
    await this.remove(await this.keysUnder(''));
  }
}

function parseJson<Value>(text: string | null | undefined): Value | undefined {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    return undefined;
  }
}
