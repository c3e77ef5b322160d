const FIRST_DELAY_MS = 2_000;
const LONGEST_DELAY_MS = 60_000;

/** Runs a task on request, never twice at once, and again after a growing delay while it fails. */
export class RetryLoop {
  private readonly task: () => Promise<void>;
  private latest = Promise.resolve(true);
  private queued = false;
  private stopped = false;
  private delayMs = FIRST_DELAY_MS;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(task: () => Promise<void>) {
    this.task = task;
  }

  /** Answers whether a run that started after this call succeeded. Waiting calls share one run. */
  run(): Promise<boolean> {
    if (!this.queued) {
      this.queued = true;
      this.latest = this.latest.then(() => this.attempt());
    }
    return this.latest;
  }

  /** Resolves when the run in progress has ended. No other will start. */
  async stop(): Promise<void> {
    this.stopped = true;
    clearTimeout(this.timer);
    await this.latest;
  }

  private async attempt(): Promise<boolean> {
    this.queued = false;
    clearTimeout(this.timer);
    if (this.stopped) return false;
    try {
      await this.task();
      this.delayMs = FIRST_DELAY_MS;
      return true;
    } catch {
      if (!this.stopped) this.timer = setTimeout(() => void this.run(), this.delayMs);
      this.delayMs = Math.min(this.delayMs * 2, LONGEST_DELAY_MS);
      return false;
    }
  }
}
