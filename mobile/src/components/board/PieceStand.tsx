import { HAND_ROLES, handCount, type Color, type HandRole } from '@atamakin/shogi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { woodColors } from '@/configs/board-theme';
import { FIXED_SPACE_FONT_SCALE } from '@/configs/theme';
import type { Sight, Spot } from '@/practice/solving/move-input';
import type { PieceStyle } from '@/stores/preferences';
import { SideMark } from './drawing/SideMark';
import { HandPiece } from './HandPiece';
import type { Mark } from './square-marks';
import { heldRoles, STAND_INSET, STAND_MARK_WIDTH, type TableLayout } from './table-layout';

interface Props {
  layout: TableLayout;
  sight: Sight;
  color: Color;
  pieceStyle: PieceStyle;
  marks?: Map<Spot, Mark>;
  onPress: (role: HandRole) => void;
}

/** While the hands are hidden, the learner's stand offers all seven roles and the other none. */
export function rolesOnStand(
  { position, hidden }: Sight,
  color: Color,
  bottom: Color,
): readonly HandRole[] {
  if (!hidden) return heldRoles(position, color);
  return color === bottom ? HAND_ROLES : [];
}

/** One side's pieces in hand. */
export function PieceStand({
  layout,
  sight,
  color,
  pieceStyle,
  marks,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { grid, standHeight } = layout;
  const roles = rolesOnStand(sight, color, grid.bottom);
  return (
    <View
      className="flex-row items-center rounded-row border-b-2"
      style={{
        height: standHeight,
        marginHorizontal: STAND_INSET,
        backgroundColor: woodColors.stand,
        borderColor: woodColors.standSide,
      }}
    >
      <Svg aria-hidden width={STAND_MARK_WIDTH} height={standHeight}>
        <SideMark color={color} size={14} centre={{ x: 17, y: standHeight / 2 }} />
      </Svg>
      {roles.map((role) => (
        <HandPiece
          key={role}
          layout={layout}
          role={role}
          owner={color === grid.bottom ? 'own' : 'opponent'}
          held={sight.hidden ? undefined : handCount(sight.position, color, role)}
          pieceStyle={pieceStyle}
          mark={marks?.get(role)}
          onPress={onPress}
        />
      ))}
      {roles.length === 0 && (
        <Text
          variant="small"
          color="white"
          maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}
          className="pl-1"
        >
          {sight.hidden ? t('board.hand.hidden') : t('board.hand.empty')}
        </Text>
      )}
    </View>
  );
}
