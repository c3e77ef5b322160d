import { mayOpen, type Problem } from '@atamakin/models';
import type { Caller } from '../auth/guard';
import type { DayRange } from '../daily/repository';
import { dailyWindow } from '../daily/rules';
import type { Services } from '../services';
import type { FoundProblem } from './repository';

export async function findOpenProblems(
  { repositories, clock }: Services,
  caller: Caller,
  ids: string[],
): Promise<Problem[]> {
  const window = dailyWindow(clock());
  const candidates = await repositories.problems.find(ids, caller.userId);
  return candidates
    .filter((found) => isOpenInLibrary(found, caller.subscribed) || isOpenAsDaily(found, window))
    .map((found) => found.problem);
}

function isOpenInLibrary({ problem, listed, premium }: FoundProblem, subscribed: boolean): boolean {
  return listed && mayOpen({ kind: 'problem', premium, number: problem.number }, subscribed);
}

/** A daily that has left the window stays open to those who practised it, so their notes work. */
function isOpenAsDaily({ dailyDates, practised }: FoundProblem, window: DayRange): boolean {
  return dailyDates.some((date) => date <= window.to && (practised || date >= window.from));
}
