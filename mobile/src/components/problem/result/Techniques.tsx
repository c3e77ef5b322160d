import { isMotif, MOTIF_NAMES } from '@atamakin/models';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import { useColumns } from '@/hooks/useColumns';
import { useLanguage } from '@/hooks/useLanguage';

/** Names a problem's techniques. One that a column teaches opens that column. */
export function Techniques({ motifs }: { motifs: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const columns = useColumns().data;
  const known = Array.from(new Set(motifs)).filter(isMotif);

  if (known.length === 0) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      {known.map((motif) => {
        const technique = MOTIF_NAMES[motif][language];
        const column = columns?.find((each) => each.motifs.includes(motif));
        if (!column) return <Badge key={motif} label={technique} tone="neutral" />;
        return (
          <Touchable
            key={motif}
            role="link"
            aria-label={t('problem.readAbout', { technique })}
            onPress={() => router.navigate(`/lecture/${column.id}`)}
            className="-my-1 min-h-11 justify-center"
          >
            <Badge label={technique} tone="info" icon={BookOpen} />
          </Touchable>
        );
      })}
    </View>
  );
}
