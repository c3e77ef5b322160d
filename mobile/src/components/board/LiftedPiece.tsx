import { pieceAt, type Position } from '@atamakin/shogi';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { isInHand, type Spot } from '@/practice/solving/move-input';
import type { PieceStyle } from '@/stores/preferences';
import type { Grid, Point } from './grid';
import { PieceImage } from './PieceImage';

/** Large enough to show around a fingertip. */
const ENLARGEMENT = 1.7;

interface Props {
  grid: Grid;
  position: Position;
  origin: Spot;
  pieceStyle: PieceStyle;
  finger: SharedValue<Point>;
}

/** The piece that is being dragged. */
export function LiftedPiece({ grid, position, origin, pieceStyle, finger }: Props): ReactElement {
  const role = isInHand(origin) ? origin : pieceAt(position, origin)?.role;
  const size = ENLARGEMENT * grid.cellWidth;
  const following = useAnimatedStyle(() => ({
    transform: [
      { translateX: finger.get().x - size / 2 },
      { translateY: finger.get().y - 0.75 * size },
    ],
  }));
  return (
    <Animated.View
      style={[{ position: 'absolute', left: 0, top: 0, pointerEvents: 'none' }, following]}
    >
      {role && <PieceImage role={role} pieceStyle={pieceStyle} size={size} />}
    </Animated.View>
  );
}
