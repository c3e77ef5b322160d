import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ProblemProgress } from '@/offline/records/progress';

/** Each is also the name of its tone. */
export type Mark = 'correct' | 'wrong' | 'noted';

export const MARK_ICONS: Record<Mark, LucideIcon> = { correct: Check, wrong: X, noted: Bookmark };

/** The latest result, then whether the problem is in a note. The first one colours the cell. */
export function marksOf({ latest, noted }: ProblemProgress): Mark[] {
  const marks: Mark[] = [];
  if (latest !== null) marks.push(latest === 'correct' ? 'correct' : 'wrong');
  if (noted) marks.push('noted');
  return marks;
}
