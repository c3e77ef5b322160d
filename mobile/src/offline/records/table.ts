import type { Refusal } from '@atamakin/models';
import type { PendingWrite, Saveable } from '../storage/saver';
import type { UserStorage } from '../storage/user-storage';

/** A page of the longest memos stays far below the 2 MB that Android can read back. */
const PAGE_SIZE = 100;

/** A record and its sync state share one value, so no crash can part them. */
export interface Entry<Row> {
  row: Row;
  synced: boolean;
  /** Why the server refused this version. It is not sent again until the user asks. */
  refusal?: Refusal;
}

type Slot<Row> = Entry<Row> | null;

/** Something derived from a table, told of every row that comes or goes. */
export interface TableIndex<Row> {
  add(row: Row): void;
  remove(row: Row): void;
}

/** Records of one kind. Each keeps its place in one page, so a change rewrites only that page. */
export class Table<Row extends { id: string }> implements Saveable {
  /** The rows to upload, by id. */
  readonly waiting = new Map<string, Row>();
  readonly refused = new Map<string, { row: Row; reason: Refusal }>();
  private readonly folder: string;
  private readonly index: TableIndex<Row>;
  private readonly slots: Slot<Row>[] = [];
  private readonly places = new Map<string, number>();
  private readonly freePlaces: number[] = [];
  /** For each page that the device lacks, the number of its latest change. */
  private readonly changedPages = new Map<number, number>();
  private changeCount = 0;

  constructor(name: string, index: TableIndex<Row>) {
    this.folder = `records/${name}/`;
    this.index = index;
  }

  /** Reads the table from the device, and answers whether every page was whole. */
  async load(storage: UserStorage): Promise<boolean> {
    const keys = await storage.keysUnder(this.folder);
    const length = Math.max(-1, ...keys.map((key) => Number(key.slice(this.folder.length)))) + 1;
    const pages = await storage.read<Slot<Row>[]>(
      Array.from({ length }, (_, page) => this.folder + page),
    );
    for (const page of pages) {
      for (let offset = 0; offset < PAGE_SIZE; offset++) this.append(page?.[offset] ?? null);
    }
    this.freePlaces.reverse();
    return !pages.includes(undefined);
  }

  get(id: string): Entry<Row> | undefined {
    const place = this.places.get(id);
    return place === undefined ? undefined : (this.slots[place] ?? undefined);
  }

  filter(matches: (row: Row) => boolean): Row[] {
    const rows: Row[] = [];
    for (const slot of this.slots) if (slot && matches(slot.row)) rows.push(slot.row);
    return rows;
  }

  put(entry: Entry<Row>): void {
    const { row } = entry;
    const previous = this.get(row.id)?.row;
    const place = this.places.get(row.id) ?? this.freePlaces.pop() ?? this.slots.length;
    this.places.set(row.id, place);
    this.fill(place, entry);
    this.dequeue(row.id);
    if (!entry.synced) this.enqueue(entry);
    if (previous === row) return;
    if (previous) this.index.remove(previous);
    this.index.add(row);
  }

  remove(id: string): void {
    const place = this.places.get(id);
    const entry = this.get(id);
    if (place === undefined || !entry) return;
    this.fill(place, null);
    this.places.delete(id);
    this.freePlaces.push(place);
    this.dequeue(id);
    this.index.remove(entry.row);
  }

  removeWhere(matches: (row: Row) => boolean): void {
    for (const row of this.filter(matches)) this.remove(row.id);
  }

  pendingWrites(): PendingWrite[] {
    return Array.from(this.changedPages, ([page, change]) => ({
      key: this.folder + page,
      json: JSON.stringify(this.slots.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE)),
      onWritten: () => {
        // A page that changed again during the write is still to be written.
        if (this.changedPages.get(page) === change) this.changedPages.delete(page);
      },
    }));
  }

  private append(slot: Slot<Row>): void {
    const place = this.slots.push(slot) - 1;
    if (slot === null) {
      this.freePlaces.push(place);
      return;
    }
    this.places.set(slot.row.id, place);
    if (!slot.synced) this.enqueue(slot);
    this.index.add(slot.row);
  }

  private enqueue({ row, refusal }: Entry<Row>): void {
    if (refusal) this.refused.set(row.id, { row, reason: refusal });
    else this.waiting.set(row.id, row);
  }

  private dequeue(id: string): void {
    this.waiting.delete(id);
    this.refused.delete(id);
  }

  private fill(place: number, slot: Slot<Row>): void {
    this.slots[place] = slot;
    this.changedPages.set(Math.floor(place / PAGE_SIZE), ++this.changeCount);
  }
}
