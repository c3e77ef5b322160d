import { SingleBar } from 'cli-progress';

const QUIET_FOR_MS = 1000;
const LOG_EVERY_MS = 10_000;

/**
 * Shows progress on standard error once the work has proved slow: a bar on a terminal, and a line
 * now and then in a log.
 */
export async function withProgress<Result>(
  label: string,
  total: number,
  work: (advance: (steps: number) => void) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar({
    format: `${label} [{bar}] {value}/{total}`,
    clearOnComplete: process.stderr.isTTY,
    noTTYOutput: true,
    notTTYSchedule: LOG_EVERY_MS,
  });
  let done = 0;
  const showing = setTimeout(() => bar.start(total, done), QUIET_FOR_MS);
  try {
    return await work((steps) => {
      done += steps;
      if (bar.isActive) bar.update(done);
    });
  } finally {
    clearTimeout(showing);
    bar.stop();
  }
}
