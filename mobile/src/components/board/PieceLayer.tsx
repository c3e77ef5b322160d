import { placedPieces, type Move, type Position } from '@atamakin/shogi';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Spot } from '@/practice/solving/move-input';
import type { PieceStyle } from '@/stores/preferences';
import { BoardPiece } from './BoardPiece';
import { departureOf, type TableLayout } from './table-layout';

interface Props {
  layout: TableLayout;
  position: Position;
  pieceStyle: PieceStyle;
  /** The move whose piece slides to its square. */
  arriving?: Move;
  lifted?: Spot;
}

/** The pieces on the board. Touches and screen readers go to the squares beneath. */
export function PieceLayer({
  layout,
  position,
  pieceStyle,
  arriving,
  lifted,
}: Props): ReactElement {
  return (
    <View aria-hidden testID="board-pieces" pointerEvents="none" className="absolute inset-0">
      {placedPieces(position).map(({ square, color, role }) => (
        <BoardPiece
          key={`${square} ${color} ${role}`}
          grid={layout.grid}
          square={square}
          color={color}
          role={role}
          pieceStyle={pieceStyle}
          from={arriving?.to === square ? departureOf(layout, position, arriving) : undefined}
          isLifted={lifted === square}
        />
      ))}
    </View>
  );
}
