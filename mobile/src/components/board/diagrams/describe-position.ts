import { handCount, placedPieces, type Color, type Position } from '@atamakin/shogi';
import { t } from 'i18next';
import type { Language } from '@/i18n/language';
import { squareText } from '../move-text';
import { heldRoles } from '../table-layout';
import { holdsTheRest } from './framing';

function listOf(items: string[]): string {
  return items.join(t('board.spoken.separator')) || t('board.diagram.nothing');
}

function describeSide(position: Position, color: Color, language: Language): string {
  const pieces = placedPieces(position)
    .filter((piece) => piece.color === color)
    .map(({ role, square }) =>
      t('board.diagram.piece', {
        role: t(`board.roles.${role}`),
        square: squareText(square, language),
      }),
    );
  return t('board.diagram.side', {
    color: t(`board.colors.${color}`),
    pieces: listOf(pieces),
    hand: describeHand(position, color),
  });
}

function describeHand(position: Position, color: Color): string {
  if (holdsTheRest(position, color)) return t('board.diagram.theRest');
  return listOf(
    heldRoles(position, color).map((role) =>
      t('board.diagram.held', {
        role: t(`board.roles.${role}`),
        held: handCount(position, color, role),
      }),
    ),
  );
}

/** A diagram's text alternative: every piece of both sides. */
export function describePosition(position: Position, language: Language): string {
  return t('board.diagram.label', {
    first: describeSide(position, 'sente', language),
    second: describeSide(position, 'gote', language),
  });
}
