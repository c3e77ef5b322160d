import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { withProgress } from '../progress';

/** About what starting the threads costs, so work that takes less is better done without them. */
const ALONE_FOR_MS = 500;

/** Like `tasks.map(work)`, with progress. worker.mjs has to export `work` under its own name. */
export function mapOnAllCores<Task, Result>(
  label: string,
  tasks: Task[],
  work: (task: Task) => Result,
): Promise<Result[]> {
  return withProgress(label, tasks.length, async (advance) => {
    const results: Result[] = [];
    const aloneUntil = Date.now() + ALONE_FOR_MS;
    while (results.length < tasks.length && Date.now() < aloneUntil) {
      results.push(work(tasks[results.length]));
      advance(1);
    }
    const rest = tasks.slice(results.length);
    if (rest.length === 0) return results;

    const threads = Math.min(availableParallelism(), rest.length);
    const pool = new Piscina<Task, Result>({
      filename: new URL('worker.mjs', import.meta.url).href,
      name: work.name,
      minThreads: threads,
      maxThreads: threads,
    });
    try {
      const running = rest.map((task) => pool.run(task).finally(() => advance(1)));
      return results.concat(await Promise.all(running));
    } finally {
      await pool.destroy();
    }
  });
}
