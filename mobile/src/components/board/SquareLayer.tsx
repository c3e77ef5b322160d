import { pieceAt, SQUARES, type Square } from '@atamakin/shogi';
import type { ReactElement } from 'react';
import { isInHand, type Sight, type Spot } from '@/practice/solving/move-input';
import { BoardSquare } from './BoardSquare';
import type { Grid } from './grid';

/** From the top left, as each side sees the board, which is how a screen reader walks it. */
const READING_ORDER = { sente: SQUARES, gote: [...SQUARES].reverse() };

interface Props {
  grid: Grid;
  sight: Sight;
  selected?: Spot;
  targets: Square[];
  onPress: (square: Square) => void;
}

export function SquareLayer({ grid, sight, selected, targets, onPress }: Props): ReactElement {
  // A drop can go almost anywhere, which is not worth saying on each empty square.
  const spokenTargets = selected !== undefined && isInHand(selected) ? [] : targets;
  return (
    <>
      {READING_ORDER[grid.bottom].map((square) => (
        <BoardSquare
          key={square}
          grid={grid}
          square={square}
          content={sight.hidden ? 'hidden' : (pieceAt(sight.position, square) ?? 'empty')}
          isSelected={square === selected}
          isTarget={spokenTargets.includes(square)}
          onPress={onPress}
        />
      ))}
    </>
  );
}
