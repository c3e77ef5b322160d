import type { HandRole } from '@atamakin/shogi';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { markColors } from '@/configs/board-theme';
import type { PieceStyle } from '@/stores/preferences';
import { PieceImage } from './PieceImage';
import type { Mark } from './square-marks';
import type { TableLayout } from './table-layout';

const BACKGROUNDS: Partial<Record<Mark, string>> = {
  selected: markColors.selectedInHand,
  hint: markColors.hintInHand,
};

interface Props {
  layout: TableLayout;
  role: HandRole;
  owner: 'own' | 'opponent';
  /** Undefined while the hands are hidden. */
  held?: number;
  pieceStyle: PieceStyle;
  mark?: Mark;
  onPress: (role: HandRole) => void;
}

export const HandPiece = memo(function HandPiece({
  layout,
  role,
  owner,
  held,
  pieceStyle,
  mark,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const name = t(`board.roles.${role}`);
  return (
    <Touchable
      aria-label={
        held === undefined
          ? t('board.hand.tray', { role: name })
          : t(`board.hand.${owner}`, { role: name, held })
      }
      aria-selected={mark === 'selected'}
      disabled={owner === 'opponent'}
      android_disableSound
      onPress={() => onPress(role)}
      className="items-center justify-center"
      style={{ width: layout.slotWidth, height: layout.standHeight }}
    >
      <View
        className="items-center justify-center self-stretch rounded-badge"
        style={{ height: layout.standHeight - 6, backgroundColor: mark && BACKGROUNDS[mark] }}
      >
        <PieceImage
          role={role}
          pieceStyle={pieceStyle}
          size={Math.min(layout.grid.cellWidth, layout.standHeight)}
          upsideDown={owner === 'opponent'}
        />
      </View>
      {held !== undefined && held > 1 && (
        <View className="absolute bottom-0.5 right-0 min-w-4 items-center rounded-full bg-white px-1">
          <Text variant="badge" color="heading" allowFontScaling={false}>
            {held}
          </Text>
        </View>
      )}
    </Touchable>
  );
});
