import { movedRole, type Step } from '@atamakin/shogi';
import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';
import { squareText } from '@/components/board/move-text';
import { useLanguage } from '@/hooks/useLanguage';
import type { Language } from '@/i18n/language';
import type { SolvingState } from '@/practice/solving/judge';
import { originOf, type Spot } from '@/practice/solving/move-input';
import { useStateFor } from './useStateFor';

export interface Hint {
  text?: string;
  /** The piece to mark on the board. */
  spot?: Spot;
  /** What asking again would give. */
  offer: 'hint' | 'whichPiece';
  ask: () => void;
}

function namePiece({ before, move }: Step, language: Language): string {
  const role = t(`board.roles.${movedRole(before, move)}`);
  return move.kind === 'drop'
    ? t('problem.hintDrop', { role })
    : t('problem.hintMove', { role, square: squareText(move.from, language) });
}

/** The editor's words come first, if there are any, and then the piece. Each lasts for one move. */
export function useHint(editorsHint: string | null, { puzzle, phase, ahead }: SolvingState): Hint {
  const language = useLanguage();
  const words = editorsHint?.trim() || undefined;
  const [readAt, setReadAt] = useStateFor<Step>(puzzle);
  const [askedAbout, setAskedAbout] = useStateFor<Step>(puzzle);
  const due = phase === 'toMove' ? ahead[0] : undefined;
  const pointed = askedAbout === due ? due : undefined;
  const read = due && readAt === due ? words : undefined;

  function ask(): void {
    if (!due) return;
    if (words && !readAt) {
      setReadAt(due);
      AccessibilityInfo.announceForAccessibility(words);
    } else {
      setAskedAbout(due);
      AccessibilityInfo.announceForAccessibility(namePiece(due, language));
    }
  }

  return {
    text: pointed ? namePiece(pointed, language) : read,
    spot: pointed && originOf(pointed.move),
    offer: readAt ? 'whichPiece' : 'hint',
    ask,
  };
}
