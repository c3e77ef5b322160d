import type { Piece, Square } from '@atamakin/shogi';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { markColors } from '@/configs/board-theme';
import { useLanguage } from '@/hooks/useLanguage';
import { boxOf, type Grid } from './grid';
import { squareText } from './move-text';

const PRESSED = [StyleSheet.absoluteFill, { backgroundColor: markColors.pressed }];

interface Props {
  grid: Grid;
  square: Square;
  content: Piece | 'empty' | 'hidden';
  isSelected: boolean;
  isTarget: boolean;
  onPress: (square: Square) => void;
}

/** A square's button. Its marks are drawn in a layer below, and its piece in one above. */
export const BoardSquare = memo(function BoardSquare({
  grid,
  square,
  content,
  isSelected,
  isTarget,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const name = squareText(square, useLanguage());

  function label(): string {
    if (content === 'hidden') return name;
    if (content === 'empty') return t('board.square.empty', { square: name });
    const owner = content.color === grid.bottom ? 'own' : 'opponent';
    return t(`board.square.${owner}`, { square: name, role: t(`board.roles.${content.role}`) });
  }

  return (
    <Pressable
      role="button"
      aria-label={label()}
      aria-selected={isSelected}
      accessibilityHint={isTarget ? t('board.square.target') : undefined}
      android_disableSound
      onPress={() => onPress(square)}
      style={boxOf(grid, square)}
    >
      {({ pressed }) => pressed && <View style={PRESSED} />}
    </Pressable>
  );
});
