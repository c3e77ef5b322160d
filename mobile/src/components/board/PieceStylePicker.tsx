import type { Role } from '@atamakin/shogi';
import { clsx } from 'clsx';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePreferences } from '@/hooks/usePreferences';
import type { PieceStyle } from '@/stores/preferences';
import { PieceImage } from './PieceImage';

const STYLES: PieceStyle[] = ['kanji', 'letters'];
const PREVIEW: Role[] = ['gold', 'silver', 'dragon'];

/** Chooses between kanji and lettered pieces, and saves the choice. */
export function PieceStylePicker(): ReactElement {
  const { t } = useTranslation();
  const { preferences, change } = usePreferences();

  function choose(pieceStyle: PieceStyle): void {
    void selectionAsync();
    change({ pieceStyle });
  }

  return (
    <View role="radiogroup" className="flex-row gap-2">
      {STYLES.map((style) => {
        const isChosen = style === preferences.pieceStyle;
        return (
          <Touchable
            key={style}
            role="radio"
            aria-label={t(`board.pieceStyles.${style}`)}
            aria-checked={isChosen}
            onPress={() => choose(style)}
            className={clsx(
              'flex-1 items-center gap-1 rounded-row border-2 py-2',
              isChosen ? 'border-primary bg-primary-tint' : 'border-line bg-white',
            )}
          >
            <View className="flex-row">
              {PREVIEW.map((role) => (
                <PieceImage key={role} role={role} pieceStyle={style} size={37} />
              ))}
            </View>
            <Text variant="label" color={isChosen ? 'primary' : 'muted'} className="text-center">
              {t(`board.pieceStyles.${style}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
