import { startEngines, type Engines } from './engines';

export interface EnginePool {
  /** Gives each item to the next free pair of engines. The results keep the items' order. */
  map<Item, Result>(
    items: Item[],
    work: (engines: Engines, item: Item) => Promise<Result>,
  ): Promise<Result[]>;
  stop(): void;
}

export async function startPool(size: number): Promise<EnginePool> {
  const pairs = await Promise.all(Array.from({ length: size }, startEngines));

  async function map<Item, Result>(
    items: Item[],
    work: (engines: Engines, item: Item) => Promise<Result>,
  ): Promise<Result[]> {
    const results: Result[] = [];
    const queue = items.entries();
    await Promise.all(
      pairs.map(async (engines) => {
        for (const [index, item] of queue) results[index] = await work(engines, item);
      }),
    );
    return results;
  }

  return { map, stop: () => pairs.forEach((engines) => engines.stop()) };
}
