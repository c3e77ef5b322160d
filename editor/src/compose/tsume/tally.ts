/** How many times each key has been seen. */
export class Tally {
  private readonly counts = new Map<string, number>();

  add(keys: Iterable<string>): void {
    for (const key of new Set(keys)) this.counts.set(key, this.of(key) + 1);
  }

  of(key: string): number {
    return this.counts.get(key) ?? 0;
  }
}
