import type {
  Collection,
  Column,
  ColumnSummary,
  DailyProblem,
  Outline,
  Problem,
} from '@atamakin/models';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { UserStorage } from '../storage/user-storage';

/** At three bytes a character, a part stays well below the 2 MB that Android can read back. */
const PART_CHARACTERS = 200_000;
const LABELS_KEY = 'content/labels';
const PARTS_FOLDER = 'content/parts/';

/** A problem fetched by id. `free` says that the server gave it out with no subscription. */
export interface LookedUp {
  problem: Problem;
  free: boolean;
}

/** The lists that the device can keep, by name. */
interface Lists {
  collections: Collection[];
  outlines: Outline[];
  dailies: DailyProblem[];
  lookups: LookedUp[];
  columns: ColumnSummary[];
  [problemsOfCollection: `problems/${string}`]: Problem[];
  [oneColumn: `column/${string}`]: Column[];
}
export type ListName = keyof Lists;

/** Which edition of a collection or column a list is. */
export interface Edition {
  version: number;
  /** True when only the free problems were given out. */
  sample: boolean;
}

interface Label {
  keys: string[];
  edition?: Edition;
}

export interface ShelfState {
  /** The lists that have been read into memory. */
  lists: Partial<Lists>;
  /** The edition of each list, whether in memory or on the device. */
  editions: Partial<Record<string, Edition>>;
  /** The lists that are on the device, the oldest first. */
  labels: Partial<Record<string, Label>>;
}

/** The device's copy of content. A list is replaced whole: its label moves once its parts exist. */
export class Shelf {
  readonly store = createStore<ShelfState>(() => ({ lists: {}, editions: {}, labels: {} }));
  private readonly storage: UserStorage;
  private readonly newId: () => string;
  private writing: Promise<unknown> = Promise.resolve();
  private readonly unwritten = new Set<ListName>();
  private closed = false;

  constructor(storage: UserStorage, newId: () => string) {
    this.storage = storage;
    this.newId = newId;
  }

  /** Reads the labels, and the lists that the first screens show. */
  async open(): Promise<void> {
    const [labels = {}] = await this.storage.read<Record<string, Label>>([LABELS_KEY]);
    const editions = Object.entries(labels).map(([name, label]) => [name, label.edition]);
    this.store.setState({ labels, editions: Object.fromEntries(editions) });
    await this.load('collections', 'outlines', 'dailies', 'columns');
  }

  /** Brings the device's copies into memory. One that cannot be read counts as not downloaded. */
  async load(...names: ListName[]): Promise<void> {
    await Promise.all(names.map((name) => this.loadList(name)));
  }

  /** Shows the rows at once, and answers whether they also reached the device. */
  keep<Name extends ListName>(name: Name, fresh: Lists[Name], edition?: Edition): Promise<boolean> {
    const before = this.store.getState();
    // Rows that did not change stay the same objects, so a refresh never resets a board.
    const rows = replaceEqualDeep(before.lists[name], fresh);
    const editions = replaceEqualDeep(before.editions, { ...before.editions, [name]: edition });
    if (rows !== before.lists[name] || editions !== before.editions || !before.labels[name]) {
      this.unwritten.add(name);
      this.store.setState({ lists: { ...before.lists, [name]: rows }, editions });
    }
    return this.inTurn(() => this.write(name));
  }

  /** False while the device has not taken the list's latest rows. */
  isWritten(name: ListName): boolean {
    return !this.unwritten.has(name);
  }

  /** Removes the oldest collection or column from the device. It stays usable until the app closes. */
  async evictOldest(): Promise<void> {
    await this.inTurn(async () => {
      const { labels } = this.store.getState();
      const name = Object.keys(labels).find((candidate) => labels[candidate]?.edition);
      if (!name) return;
      this.store.setState({ labels: { ...labels, [name]: undefined } });
      await this.removeUnlabelledParts();
      await this.writeLabels(this.store.getState().labels);
    });
  }

  async close(): Promise<void> {
    await this.inTurn(async () => {
      this.closed = true;
    });
  }

  private async loadList(name: ListName): Promise<void> {
    const label = this.store.getState().labels[name];
    if (!label || this.store.getState().lists[name]) return;
    const parts = await this.storage.read<unknown[]>(label.keys).catch(() => [undefined]);
    const { lists, labels } = this.store.getState();
    if (lists[name]) return;
    if (parts.includes(undefined))
      this.store.setState({ labels: { ...labels, [name]: undefined } });
    else this.store.setState({ lists: { ...lists, [name]: parts.flat() } });
  }

  private async write(name: ListName): Promise<void> {
    if (!this.unwritten.has(name)) return;
    const { lists, editions } = this.store.getState();
    const parts = splitIntoParts(lists[name] ?? []).map((json) => ({
      key: PARTS_FOLDER + this.newId(),
      json,
    }));
    await this.storage.write(parts);
    const label = { keys: parts.map(({ key }) => key), edition: editions[name] };
    await this.writeLabels({ ...this.store.getState().labels, [name]: label });
    const now = this.store.getState();
    if (now.lists[name] === lists[name] && now.editions[name] === editions[name])
      this.unwritten.delete(name);
    await this.removeUnlabelledParts();
  }

  private async writeLabels(labels: ShelfState['labels']): Promise<void> {
    await this.storage.write([{ key: LABELS_KEY, json: JSON.stringify(labels) }]);
    this.store.setState({ labels });
  }

  private async removeUnlabelledParts(): Promise<void> {
    const labels = Object.values(this.store.getState().labels);
    const inUse = new Set(labels.flatMap((label) => label?.keys ?? []));
    const keys = await this.storage.keysUnder(PARTS_FOLDER);
    await this.storage.remove(keys.filter((key) => !inUse.has(key)));
  }

  /** Changes run one at a time, so that tidying up never removes parts still to be labelled. */
  private inTurn(change: () => Promise<void>): Promise<boolean> {
    const done = this.writing
      .then(async () => {
        if (!this.closed) await change();
        return !this.closed;
      })
      .catch(() => false);
    this.writing = done;
    return done;
  }
}

/** JSON arrays of whole rows, each of a bounded length. */
function splitIntoParts(rows: readonly unknown[]): string[] {
  const parts: string[][] = [];
  let length = Infinity;
  for (const row of rows) {
    const json = JSON.stringify(row);
    if (length + json.length > PART_CHARACTERS) {
      parts.push([]);
      length = 0;
    }
    parts[parts.length - 1].push(json);
    length += json.length;
  }
  return parts.map((part) => `[${part.join(',')}]`);
}
