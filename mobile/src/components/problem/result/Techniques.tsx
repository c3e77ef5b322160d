import { isMotif, MOTIF_NAMES } from '@atamakin/models';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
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
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 -my-2"
      contentContainerClassName="min-h-11 items-center gap-2 px-4"
    >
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
            className="min-h-11 justify-center"
          >
            <Badge label={technique} tone="info" icon={BookOpen} />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
