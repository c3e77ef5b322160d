import { pieceAt, type Position, type Square } from '@atamakin/shogi';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { markColors } from '@/configs/board-theme';
import { isInHand, type Spot } from '@/practice/solving/move-input';
import { boxOf, centreOf, type Grid } from './grid';
import type { Mark } from './square-marks';

/** Marks differ in shape as well as in colour: a fill, a disc, a dashed frame, a solid frame. */
const LOOKS: Record<Mark | 'capture', ViewStyle> = {
  lastFrom: { backgroundColor: markColors.lastFrom },
  lastTo: { backgroundColor: markColors.lastTo },
  check: { backgroundColor: markColors.check, borderRadius: 12 },
  hint: {
    backgroundColor: markColors.hint,
    borderColor: markColors.hintEdge,
    borderWidth: 2,
    borderStyle: 'dashed',
  },
  selected: {
    backgroundColor: markColors.selected,
    borderColor: markColors.selectedEdge,
    borderWidth: 2,
  },
  capture: {
    backgroundColor: markColors.capture,
    borderColor: markColors.target,
    borderWidth: 2,
    borderRadius: 10,
  },
};

const DOT_RADIUS = 4;

function dotOn(grid: Grid, square: Square): ViewStyle {
  const { x, y } = centreOf(grid, square);
  return {
    position: 'absolute',
    left: x - DOT_RADIUS,
    top: y - DOT_RADIUS,
    width: 2 * DOT_RADIUS,
    height: 2 * DOT_RADIUS,
    borderRadius: DOT_RADIUS,
    backgroundColor: markColors.target,
  };
}

interface Props {
  grid: Grid;
  position: Position;
  marks: Map<Spot, Mark>;
  targets: Square[];
}

/** Kept apart from the squares' buttons, so that a drop's seventy dots re-render none of them. */
export function MarkLayer({ grid, position, marks, targets }: Props): ReactElement {
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      {Array.from(
        marks,
        ([spot, mark]) =>
          !isInHand(spot) && <View key={spot} style={[boxOf(grid, spot), LOOKS[mark]]} />,
      )}
      {targets.map((square) => (
        <View
          key={square}
          style={
            pieceAt(position, square) ? [boxOf(grid, square), LOOKS.capture] : dotOn(grid, square)
          }
        />
      ))}
    </View>
  );
}
