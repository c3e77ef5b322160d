const NO_ROWS: readonly never[] = [];

export function compareText(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** Rows in order. Adding is constant work: sorting waits for the first read after a change. */
export class SortedRows<Row> {
  private readonly compare: (a: Row, b: Row) => number;
  private readonly rows: Row[] = [];
  private sorted: readonly Row[] | undefined;

  constructor(compare: (a: Row, b: Row) => number) {
    this.compare = compare;
  }

  get size(): number {
    return this.rows.length;
  }

  add(row: Row): void {
    this.rows.push(row);
    this.sorted = undefined;
  }

  remove(row: Row): void {
    this.rows.splice(this.rows.lastIndexOf(row), 1);
    this.sorted = undefined;
  }

  /** The same array until a row comes or goes. */
  snapshot(): readonly Row[] {
    this.sorted ??= this.rows.sort(this.compare).slice();
    return this.sorted;
  }
}

/** Sorted rows by key. A change to one group leaves every other group's array as it was. */
export class Groups<Row> {
  private readonly compare: (a: Row, b: Row) => number;
  private readonly groups = new Map<string, SortedRows<Row>>();

  constructor(compare: (a: Row, b: Row) => number) {
    this.compare = compare;
  }

  add(key: string, row: Row): void {
    let group = this.groups.get(key);
    if (!group) {
      group = new SortedRows(this.compare);
      this.groups.set(key, group);
    }
    group.add(row);
  }

  remove(key: string, row: Row): void {
    const group = this.groups.get(key);
    group?.remove(row);
    if (group?.size === 0) this.groups.delete(key);
  }

  has(key: string): boolean {
    return this.groups.has(key);
  }

  get(key: string): readonly Row[] {
    return this.groups.get(key)?.snapshot() ?? NO_ROWS;
  }

  keys(): string[] {
    return Array.from(this.groups.keys());
  }
}
