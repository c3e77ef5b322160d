import { opposite, placedPieces, type Move, type Position, type Square } from '@atamakin/shogi';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { markColors } from '@/configs/board-theme';
import { useLanguage } from '@/hooks/useLanguage';
import { usePreferences } from '@/hooks/usePreferences';
import { Coordinates } from '../drawing/Coordinates';
import { GridLines } from '../drawing/GridLines';
import { PieceShape } from '../drawing/PieceShape';
import { Wood } from '../drawing/Wood';
import { centreOf, cornerOf, type Grid } from '../grid';
import { describePosition } from './describe-position';
import { DiagramHand } from './DiagramHand';
import type { Framing } from './framing';

/** A narrower diagram is a thumbnail, with no room for coordinates. */
const MIN_COORDINATES_WIDTH = 180;

interface Props {
  position: Position;
  framing: Framing;
  width: number;
  lastMove?: Move;
}

function Tint({ grid, square, fill }: { grid: Grid; square: Square; fill: string }): ReactElement {
  return (
    <Rect {...cornerOf(grid, square)} width={grid.cellWidth} height={grid.cellHeight} fill={fill} />
  );
}

/** A position as one `Svg`, which a screen reader reads as a list of its pieces. */
export function DiagramPicture({ position, framing, width, lastMove }: Props): ReactElement {
  const language = useLanguage();
  const { pieceStyle } = usePreferences().preferences;
  const { bottom, region, showsUpperHand } = framing;
  const hasCoordinates = width >= MIN_COORDINATES_WIDTH;
  const margin = hasCoordinates ? 16 : 3;
  const cell = (width - 2 * margin) / region.size;
  const hand = { position, pieceStyle, width, height: Math.min(36, width / 5) };
  const handRoom = hand.height + (hasCoordinates ? 4 : 2);
  const boardTop = showsUpperHand ? handRoom : 0;
  const height = boardTop + width + handRoom;
  const corner = { x: margin, y: boardTop + margin };
  const grid: Grid = { bottom, region, corner, cellWidth: cell, cellHeight: cell, margin };

  return (
    <View
      accessible
      role="img"
      aria-label={describePosition(position, language)}
      style={{ width, height }}
    >
      <Svg aria-hidden pointerEvents="none" width={width} height={height}>
        {showsUpperHand && <DiagramHand {...hand} color={opposite(bottom)} upsideDown top={0} />}
        <Wood grid={grid} radius={Math.min(margin, hand.height / 5)} />
        {lastMove?.kind === 'board' && (
          <Tint grid={grid} square={lastMove.from} fill={markColors.lastFrom} />
        )}
        {lastMove && <Tint grid={grid} square={lastMove.to} fill={markColors.lastTo} />}
        <GridLines grid={grid} />
        {hasCoordinates && <Coordinates grid={grid} />}
        {placedPieces(position).map(({ square, color, role }) => (
          <PieceShape
            key={square}
            role={role}
            pieceStyle={pieceStyle}
            size={0.94 * cell}
            upsideDown={color !== bottom}
            centre={centreOf(grid, square)}
          />
        ))}
        <DiagramHand {...hand} color={bottom} upsideDown={false} top={height - hand.height} />
      </Svg>
    </View>
  );
}
