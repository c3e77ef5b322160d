import type { Color } from '@atamakin/shogi';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { pieceColors } from '@/configs/board-theme';
import { colors } from '@/configs/theme';
import type { Point } from '../grid';
import { PIECE_OUTLINE } from './PieceShape';

interface Props {
  color: Color;
  centre: Point;
  size: number;
}

/** The black or white piece that marks a stand as sente's or gote's. */
export function SideMark({ color, centre, size }: Props): ReactElement {
  return (
    <Path
      d={PIECE_OUTLINE}
      transform={`translate(${centre.x} ${centre.y}) scale(${size / 100})`}
      fill={color === 'sente' ? pieceColors.ink : colors.white}
      stroke={pieceColors.face}
      strokeWidth={7}
      strokeLinejoin="round"
    />
  );
}
