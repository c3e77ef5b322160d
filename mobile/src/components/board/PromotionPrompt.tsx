import { movedRole, promotedRole, type BoardMove } from '@atamakin/shogi';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FIXED_SPACE_FONT_SCALE } from '@/configs/theme';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import type { Sight } from '@/practice/solving/move-input';
import type { PieceStyle } from '@/stores/preferences';
import { PieceImage } from './PieceImage';
import { placeCard, type TableLayout } from './table-layout';

const CARD_SIZE = { width: 264, height: 186 };
/** Leaves the square's neighbours in view, since the choice depends on them. */
const ROWS_CLEAR = 1.1;

interface Props {
  layout: TableLayout;
  sight: Sight;
  move: BoardMove;
  pieceStyle: PieceStyle;
  onChoose: (move: BoardMove) => void;
  onCancel: () => void;
}

function CancelButton({ onCancel }: Pick<Props, 'onCancel'>): ReactElement {
  const { t } = useTranslation();
  useAndroidBack(onCancel);
  return <IconButton icon={X} label={t('common.cancel')} onPress={onCancel} className="-mr-2" />;
}

/**
 * It opens clear of the tapped square and a tap outside it does nothing, so a fast second tap
 * neither answers nor cancels. On a hidden board it shows no piece and cannot be cancelled, or it
 * could be used to feel out the position.
 */
export function PromotionPrompt({
  layout,
  sight,
  move,
  pieceStyle,
  onChoose,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const title = t('board.promotion.title');
  const role = movedRole(sight.position, move);
  const card = { ...CARD_SIZE, distance: ROWS_CLEAR * layout.grid.cellHeight };
  const choices = [
    { promote: true, face: promotedRole(role) ?? role, label: t('board.promotion.accept') },
    { promote: false, face: role, label: t('board.promotion.decline') },
  ];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View
      onAccessibilityEscape={sight.hidden ? undefined : onCancel}
      className="absolute rounded-card border border-edge bg-white px-3 pb-3"
      style={placeCard(layout, move.to, card)}
    >
      <View className="h-11 flex-row items-center justify-between">
        <Text
          role="heading"
          variant="button"
          color="heading"
          maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}
        >
          {title}
        </Text>
        {!sight.hidden && <CancelButton onCancel={onCancel} />}
      </View>
      <View className="flex-row gap-2">
        {choices.map(({ promote, face, label }) => (
          <Touchable
            key={label}
            aria-label={label}
            onPress={() => onChoose({ ...move, promote })}
            className="min-h-14 flex-1 items-center justify-center gap-1 rounded-row border-2 border-primary bg-primary-tint py-2"
          >
            {!sight.hidden && <PieceImage role={face} pieceStyle={pieceStyle} size={52} />}
            <Text
              variant="label"
              color="primary"
              maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}
              className="text-center"
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
