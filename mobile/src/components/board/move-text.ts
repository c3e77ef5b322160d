import {
  COLOR_MARKS,
  isCheck,
  japaneseSquareName,
  movedRole,
  pieceAt,
  squareName,
  toJapanese,
  toWestern,
  type Square,
  type Step,
} from '@atamakin/shogi';
import { t } from 'i18next';
import type { Language } from '@/i18n/language';

export function squareText(square: Square, language: Language): string {
  return language === 'ja' ? japaneseSquareName(square) : squareName(square);
}

/** A move as it is printed: `▲G*5b` or `▲５二金`. The previous step gives Japanese its `同`. */
export function writtenMove({ before, move }: Step, language: Language, previous?: Step): string {
  const text =
    language === 'ja' ? toJapanese(before, move, previous?.move) : toWestern(before, move);
  return COLOR_MARKS[before.turn] + text;
}

/** A move in whole words, for a screen reader. */
export function spokenMove({ before, move, after }: Step, language: Language): string {
  const color = t(`board.colors.${before.turn}`);
  const role = t(`board.roles.${movedRole(before, move)}`);
  const to = squareText(move.to, language);
  const captured = pieceAt(before, move.to);
  const parts: string[] = [
    move.kind === 'drop'
      ? t('board.spoken.drop', { color, role, to })
      : t('board.spoken.move', { color, role, to, from: squareText(move.from, language) }),
  ];
  if (captured) parts.push(t('board.spoken.captures', { role: t(`board.roles.${captured.role}`) }));
  if (move.kind === 'board' && move.promote) parts.push(t('board.spoken.promotes'));
  if (isCheck(after)) parts.push(t('board.spoken.check'));
  return parts.join(t('board.spoken.separator'));
}
