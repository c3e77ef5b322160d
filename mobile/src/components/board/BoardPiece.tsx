import type { Piece, Square } from '@atamakin/shogi';
import { memo, useEffect, useState, type ReactElement } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { boardTimings } from '@/configs/board-theme';
import type { PieceStyle } from '@/stores/preferences';
import { centreOf, type Grid, type Point } from './grid';
import { PieceImage } from './PieceImage';

interface Props extends Piece {
  grid: Grid;
  square: Square;
  pieceStyle: PieceStyle;
  /** Where the piece slides in from when it first appears. */
  from?: Point;
  /** It is being dragged, so only a trace of it stays on its square. */
  isLifted: boolean;
}

/** Reanimated skips the slide when the phone asks for reduced motion. */
export const BoardPiece = memo(function BoardPiece({
  grid,
  square,
  color,
  role,
  pieceStyle,
  from,
  isLifted,
}: Props): ReactElement {
  const { x, y } = centreOf(grid, square);
  const size = grid.cellWidth;
  const [offset] = useState({ x: from ? from.x - x : 0, y: from ? from.y - y : 0 });
  const wayLeft = useSharedValue(from ? 1 : 0);
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.x * wayLeft.get() }, { translateY: offset.y * wayLeft.get() }],
  }));

  useEffect(() => {
    wayLeft.set(withTiming(0, { duration: boardTimings.slideMs, easing: Easing.out(Easing.quad) }));
  }, [wayLeft]);

  return (
    <Animated.View
      style={[
        { position: 'absolute', left: x - size / 2, top: y - size / 2 },
        { opacity: isLifted ? 0.3 : 1, zIndex: from ? 1 : 0 },
        sliding,
      ]}
    >
      <PieceImage
        role={role}
        pieceStyle={pieceStyle}
        size={size}
        upsideDown={color !== grid.bottom}
      />
    </Animated.View>
  );
});
