import { pieceAt, SQUARES, type Square } from '@atamakin/shogi';
import type { ReactElement } from 'react';
import type { Sight, Spot } from '@/practice/solving/move-input';
import { BoardSquare } from './BoardSquare';
import type { Grid } from './grid';
import { targetsOf, type Mark } from './square-marks';

/** From the top left, as each side sees the board, which is how a screen reader walks it. */
const READING_ORDER = { sente: SQUARES, gote: [...SQUARES].reverse() };

interface Props {
  grid: Grid;
  sight: Sight;
  marks: Map<Spot, Mark>;
  selected?: Spot;
  onPress: (square: Square) => void;
}

export function SquareLayer({ grid, sight, marks, selected, onPress }: Props): ReactElement {
  const targets = targetsOf(sight, selected);
  return (
    <>
      {READING_ORDER[grid.bottom].map((square) => (
        <BoardSquare
          key={square}
          grid={grid}
          square={square}
          content={sight.hidden ? 'hidden' : (pieceAt(sight.position, square) ?? 'empty')}
          mark={marks.get(square)}
          isTarget={targets.includes(square)}
          onPress={onPress}
        />
      ))}
    </>
  );
}
