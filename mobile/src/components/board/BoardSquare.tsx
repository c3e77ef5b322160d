import type { Piece, Square } from '@atamakin/shogi';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { markColors } from '@/configs/board-theme';
import { useLanguage } from '@/hooks/useLanguage';
import { cornerOf, type Grid } from './grid';
import { squareText } from './move-text';
import type { Mark } from './square-marks';

/** Marks differ in shape as well as in colour: a fill, a disc, a dashed frame, a solid frame. */
const MARK_STYLES: Record<Mark | 'capture' | 'pressed', ViewStyle> = {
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
  pressed: { backgroundColor: markColors.pressed },
};

const DOT: ViewStyle = {
  width: 9,
  height: 9,
  borderRadius: 5,
  margin: 'auto',
  backgroundColor: markColors.target,
};

interface Props {
  grid: Grid;
  square: Square;
  content: Piece | 'empty' | 'hidden';
  mark?: Mark;
  isTarget: boolean;
  onPress: (square: Square) => void;
}

function Fill({ look }: { look: keyof typeof MARK_STYLES }): ReactElement {
  return <View style={[StyleSheet.absoluteFill, MARK_STYLES[look]]} />;
}

/** A square's button and marks. Its piece is drawn in a layer above, where it can slide. */
export const BoardSquare = memo(function BoardSquare({
  grid,
  square,
  content,
  mark,
  isTarget,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const name = squareText(square, useLanguage());
  const { x, y } = cornerOf(grid, square);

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
      aria-selected={mark === 'selected'}
      accessibilityHint={isTarget ? t('board.square.target') : undefined}
      android_disableSound
      onPress={() => onPress(square)}
      style={{
        position: 'absolute',
        left: x,
        top: y,
        width: grid.cellWidth,
        height: grid.cellHeight,
      }}
    >
      {({ pressed }) => (
        <>
          {mark && <Fill look={mark} />}
          {isTarget && (content === 'empty' ? <View style={DOT} /> : <Fill look="capture" />)}
          {pressed && <Fill look="pressed" />}
        </>
      )}
    </Pressable>
  );
});
