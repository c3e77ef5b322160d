import type { Attempt } from '@atamakin/models';
import { AttemptIndex } from '@/offline/records/attempt-index';
import { anAttempt } from '../drills/records';

export function indexOf(attempts: Partial<Attempt>[]) {
  const index = new AttemptIndex();
  for (const attempt of attempts) index.add(anAttempt(attempt));
  return index;
}

export function historyOf(attempts: Partial<Attempt>[]) {
  return indexOf(attempts).snapshot();
}
