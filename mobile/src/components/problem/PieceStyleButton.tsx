import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { tones } from '@/configs/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { usePreferences } from '@/hooks/usePreferences';

/** Swaps kanji and letters without leaving the problem. A reader of Japanese has no need of it. */
export function PieceStyleButton(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { preferences, change } = usePreferences();
  const other = preferences.pieceStyle === 'kanji' ? 'letters' : 'kanji';

  if (language === 'ja') return null;
  return (
    <IconButton
      icon={Languages}
      label={t(`problem.switchTo.${other}`)}
      color={tones.primary.solid}
      onPress={() => change({ pieceStyle: other })}
    />
  );
}
