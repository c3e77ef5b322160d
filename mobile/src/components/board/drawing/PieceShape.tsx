import { isPromoted, ROLE_KANJI, ROLE_LETTERS, unpromotedRole, type Role } from '@atamakin/shogi';
import type { ReactElement } from 'react';
import { G, Path, Text } from 'react-native-svg';
import { PIECE_FONT, pieceColors, tintedPieceColors } from '@/configs/board-theme';
import type { PieceStyle } from '@/stores/preferences';
import type { Point } from '../grid';
import { MovementMarks } from './MovementMarks';

/** The five sides, around the centre of a 100 × 100 box. */
export const PIECE_OUTLINE = 'M0 -48L32 -34L42 44H-42L-32 -34Z';
const BEVEL = 'M-38 41L-29.3 -31.8L0 -44.6L29.3 -31.8';
const THICKNESS = 5;

const SCALE_BY_RANK = {
  king: 1,
  rook: 0.98,
  bishop: 0.98,
  gold: 0.95,
  silver: 0.95,
  knight: 0.92,
  lance: 0.89,
  pawn: 0.86,
};

/** A face has room for one character, so these three take the short forms of printed diagrams. */
const FACE_KANJI = {
  ...ROLE_KANJI,
  promotedSilver: '全',
  promotedKnight: '圭',
  promotedLance: '杏',
};

export interface PieceLook {
  role: Role;
  pieceStyle: PieceStyle;
  /** The side of the box that a king fills. */
  size: number;
  /** The opponent's pieces point down. */
  upsideDown?: boolean;
}

/** A piece, for use inside an `Svg`. */
export function PieceShape({
  role,
  pieceStyle,
  size,
  upsideDown = false,
  centre,
}: PieceLook & { centre: Point }): ReactElement {
  const scale = (size / 100) * SCALE_BY_RANK[unpromotedRole(role)];
  const turn = `rotate(${upsideDown ? 180 : 0})`;
  const paint = upsideDown && pieceStyle === 'letters' ? tintedPieceColors : pieceColors;
  const ink = isPromoted(role) ? paint.promotedInk : paint.ink;
  const edge = { stroke: paint.outline, strokeWidth: 2, strokeLinejoin: 'round' } as const;
  const font = { fontFamily: PIECE_FONT, textAnchor: 'middle', fill: ink } as const;
  const letterSize = isPromoted(role) ? 31 : 44;
  return (
    <G transform={`translate(${centre.x} ${centre.y}) scale(${scale})`}>
      <Path
        {...edge}
        d={PIECE_OUTLINE}
        fill={paint.side}
        transform={`translate(0 ${THICKNESS / 2}) ${turn}`}
      />
      <G transform={`translate(0 ${-THICKNESS / 2}) ${turn}`}>
        <Path {...edge} d={PIECE_OUTLINE} fill={paint.face} />
        <Path d={BEVEL} fill="none" stroke={paint.bevel} strokeWidth={3} />
        {pieceStyle === 'kanji' ? (
          <Text {...font} y={28} fontSize={60}>
            {FACE_KANJI[role]}
          </Text>
        ) : (
          <>
            <MovementMarks role={role} color={ink} />
            {/* Turned back, so that a letter reads the right way up on either side's piece. */}
            <G transform={`translate(0 4) ${turn}`}>
              <Text {...font} y={0.36 * letterSize} fontSize={letterSize}>
                {ROLE_LETTERS[role]}
              </Text>
            </G>
          </>
        )}
      </G>
    </G>
  );
}
