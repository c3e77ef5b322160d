import { pieceAt, type Position } from '@atamakin/shogi';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { markColors } from '@/configs/board-theme';
import { isInHand, type Spot } from '@/practice/solving/move-input';
import type { PieceStyle } from '@/stores/preferences';
import { BOARD_SIZE, type Grid, type Point } from './grid';
import { PieceImage } from './PieceImage';

/** Large enough to show around a fingertip. */
const ENLARGEMENT = 1.7;
const FLOATING = { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' } as const;

interface Props {
  grid: Grid;
  position: Position;
  origin: Spot;
  pieceStyle: PieceStyle;
  finger: SharedValue<Point>;
}

/** The piece that is being dragged, over a disc around the square where it would land. */
export function LiftedPiece({ grid, position, origin, pieceStyle, finger }: Props): ReactElement {
  const role = isInHand(origin) ? origin : pieceAt(position, origin)?.role;
  const { corner, cellWidth, cellHeight } = grid;
  const size = ENLARGEMENT * cellWidth;
  const following = useAnimatedStyle(() => ({
    transform: [
      { translateX: finger.get().x - size / 2 },
      { translateY: finger.get().y - 0.75 * size },
    ],
  }));
  const radius = cellWidth;
  const disc = {
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
    backgroundColor: markColors.aim,
  };
  const aiming = useAnimatedStyle(() => {
    const column = Math.floor((finger.get().x - corner.x) / cellWidth);
    const row = Math.floor((finger.get().y - corner.y) / cellHeight);
    return {
      opacity: Math.min(column, row) >= 0 && Math.max(column, row) < BOARD_SIZE ? 1 : 0,
      transform: [
        { translateX: corner.x + (column + 0.5) * cellWidth - radius },
        { translateY: corner.y + (row + 0.5) * cellHeight - radius },
      ],
    };
  });
  return (
    <>
      <Animated.View style={[FLOATING, disc, aiming]} />
      <Animated.View style={[FLOATING, following]}>
        {role && <PieceImage role={role} pieceStyle={pieceStyle} size={size} />}
      </Animated.View>
    </>
  );
}
