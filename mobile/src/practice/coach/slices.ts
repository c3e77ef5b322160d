/** Half a frame at 60 Hz. A phone fires timers once a frame, so shorter slices end much later. */
const SLICE_MS = 8;

/**
 * Visits every item, but hands the thread back before the first and after each few milliseconds,
 * so that taps and frames never wait for a long history. It stops early once `signal` aborts.
 */
export async function visitInSlices<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
  signal?: AbortSignal,
): Promise<void> {
  let sliceEnd = -Infinity;
  for (const item of items) {
    if (performance.now() >= sliceEnd) {
      await new Promise((resolve) => setTimeout(resolve, 1));
      if (signal?.aborted) return;
      sliceEnd = performance.now() + SLICE_MS;
    }
    visit(item);
  }
}
