/** How many times each key has been seen. A plain map, so that it can be sent to a worker. */
export type Tally = Map<string, number>;

export function countOf(tally: Tally, key: string): number {
  return tally.get(key) ?? 0;
}

/** A key that is given twice counts once. */
export function addTo(tally: Tally, keys: string[]): void {
  for (const key of new Set(keys)) tally.set(key, countOf(tally, key) + 1);
}
