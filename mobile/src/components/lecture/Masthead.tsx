import { isMotif, MOTIF_NAMES, type ColumnSummary } from '@atamakin/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Gradient } from '@/components/ui/Gradient';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { formatInstant } from '@/i18n/format';
import { localize } from '@/i18n/language';

/** The title is large already. Any larger, and a long word would not fit a small phone. */
const TITLE_FONT_SCALE = 1.5;

export function Masthead({ column }: { column: ColumnSummary }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { title, publishedAt, motifs } = localize(column, language);
  const techniques = Array.from(new Set(motifs)).filter(isMotif);
  return (
    <View className="gap-3 px-5 pb-11 pt-6">
      <Gradient name="signature" />
      <Text role="heading" variant="title" color="heading" maxFontSizeMultiplier={TITLE_FONT_SCALE}>
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-x-3">
        <Text variant="label">{t('lecture.byline')}</Text>
        <Text variant="small">{formatInstant(publishedAt, language)}</Text>
      </View>
      {techniques.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {techniques.map((motif) => (
            <Badge key={motif} label={MOTIF_NAMES[motif][language]} tone="primary" />
          ))}
        </View>
      )}
    </View>
  );
}
