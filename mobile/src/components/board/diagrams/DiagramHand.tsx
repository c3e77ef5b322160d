import { handCount, type Color, type Position } from '@atamakin/shogi';
import type { ReactElement } from 'react';
import { G, Rect, Text } from 'react-native-svg';
import { PIECE_FONT, woodColors } from '@/configs/board-theme';
import { colors } from '@/configs/theme';
import type { PieceStyle } from '@/stores/preferences';
import { PieceShape } from '../drawing/PieceShape';
import { SideMark } from '../drawing/SideMark';
import { heldRoles } from '../table-layout';

/** A slot is this many pieces wide, which leaves room for a count. */
const SLOT = 1.35;

interface Props {
  position: Position;
  color: Color;
  upsideDown: boolean;
  pieceStyle: PieceStyle;
  top: number;
  width: number;
  height: number;
}

/** A piece stand inside a diagram's `Svg`. A dash stands for an empty hand. */
export function DiagramHand({
  position,
  color,
  upsideDown,
  pieceStyle,
  top,
  width,
  height,
}: Props): ReactElement {
  const roles = heldRoles(position, color);
  const left = 0.85 * height;
  const size = Math.min(0.86 * height, (width - left) / (SLOT * roles.length + 0.2));
  const font = { fontFamily: PIECE_FONT, fontSize: 0.48 * size, fill: colors.white };
  return (
    <G transform={`translate(0 ${top + height / 2})`}>
      <Rect y={-height / 2} width={width} height={height} rx={height / 5} fill={woodColors.stand} />
      <SideMark color={color} size={0.38 * height} centre={{ x: 0.45 * height, y: 0 }} />
      {roles.length === 0 && (
        <Text {...font} x={left} y={0.14 * size}>
          –
        </Text>
      )}
      {roles.map((role, index) => {
        const held = handCount(position, color, role);
        return (
          <G key={role} transform={`translate(${left + index * SLOT * size} 0)`}>
            <PieceShape
              role={role}
              pieceStyle={pieceStyle}
              size={size}
              upsideDown={upsideDown}
              centre={{ x: size / 2, y: 0 }}
            />
            {held > 1 && (
              <Text {...font} x={0.96 * size} y={0.4 * size}>
                {held}
              </Text>
            )}
          </G>
        );
      })}
    </G>
  );
}
