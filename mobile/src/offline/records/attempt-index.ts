import type { Attempt } from '@atamakin/models';
import { compareText, Groups, SortedRows } from './groups';
import type { TableIndex } from './table';

/**
 * The user's attempts. Any change makes a new object, but copies nothing. Lists are oldest first,
 * and each stays the same array until one of its own attempts changes, so work can be cached on it.
 */
export interface Attempts {
  count: number;
  /** Copies the whole history after each change: keep it off screens that are open while solving. */
  all(): readonly Attempt[];
  /** Every problem that has an attempt. */
  problemIds(): string[];
  /** Every problem that has an attempt that was not correct. */
  missedProblemIds(): string[];
  ofProblem(problemId: string): readonly Attempt[];
  ofSession(sessionId: string): readonly Attempt[];
  /** The attempts whose `dailyDate` is this day. */
  ofDay(day: string): readonly Attempt[];
  /** Whether the problem was ever answered correctly. */
  isSolved(problemId: string): boolean;
  /** The latest attempt made from a collection: not a daily, and not a review. */
  lastInCollection: Attempt | undefined;
}

function oldestFirst(a: Attempt, b: Attempt): number {
  return compareText(a.createdAt, b.createdAt);
}

export class AttemptIndex implements TableIndex<Attempt> {
  private readonly all = new SortedRows(oldestFirst);
  private readonly byProblem = new Groups(oldestFirst);
  private readonly bySession = new Groups(oldestFirst);
  private readonly byDay = new Groups(oldestFirst);
  private readonly solved = new Set<string>();
  private readonly missed = new Set<string>();
  private lastInCollection: Attempt | undefined;
  private view: Attempts | undefined;

  add(attempt: Attempt): void {
    this.all.add(attempt);
    this.byProblem.add(attempt.problemId, attempt);
    if (attempt.sessionId) this.bySession.add(attempt.sessionId, attempt);
    if (attempt.dailyDate) this.byDay.add(attempt.dailyDate, attempt);
    this.markResult(attempt);
    if (
      isFromCollection(attempt) &&
      attempt.createdAt >= (this.lastInCollection?.createdAt ?? '')
    ) {
      this.lastInCollection = attempt;
    }
    this.view = undefined;
  }

  remove(attempt: Attempt): void {
    this.all.remove(attempt);
    this.byProblem.remove(attempt.problemId, attempt);
    if (attempt.sessionId) this.bySession.remove(attempt.sessionId, attempt);
    if (attempt.dailyDate) this.byDay.remove(attempt.dailyDate, attempt);
    this.solved.delete(attempt.problemId);
    this.missed.delete(attempt.problemId);
    for (const other of this.byProblem.get(attempt.problemId)) this.markResult(other);
    if (attempt === this.lastInCollection) {
      this.lastInCollection = this.all.snapshot().findLast(isFromCollection);
    }
    this.view = undefined;
  }

  snapshot(): Attempts {
    this.view ??= {
      count: this.all.size,
      all: () => this.all.snapshot(),
      problemIds: () => this.byProblem.keys(),
      missedProblemIds: () => Array.from(this.missed),
      ofProblem: (problemId) => this.byProblem.get(problemId),
      ofSession: (sessionId) => this.bySession.get(sessionId),
      ofDay: (day) => this.byDay.get(day),
      isSolved: (problemId) => this.solved.has(problemId),
      lastInCollection: this.lastInCollection,
    };
    return this.view;
  }

  private markResult({ problemId, result }: Attempt): void {
    if (result === 'correct') this.solved.add(problemId);
    else this.missed.add(problemId);
  }
}

function isFromCollection({ mode }: Attempt): boolean {
  return mode !== 'daily' && mode !== 'review';
}
