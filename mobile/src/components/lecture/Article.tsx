import type { Column } from '@atamakin/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Section } from '@/components/ui/Section';
import { sizes } from '@/configs/theme';
import { useColumns } from '@/hooks/useColumns';
import { useLanguage } from '@/hooks/useLanguage';
import { localize } from '@/i18n/language';
import { ColumnBody } from './ColumnBody';
import { ColumnRow } from './ColumnRow';
import { Masthead } from './Masthead';

/** The next column takes this one's place, so Back still leads to where the reader began. */
function ReadNext({ after }: { after: Column }): ReactElement | null {
  const { t } = useTranslation();
  const newestFirst = useColumns().data ?? [];
  const index = newestFirst.findIndex(({ id }) => id === after.id);
  if (index < 1) return null;
  const next = newestFirst[index - 1];
  return (
    <Section title={t('lecture.next')}>
      <ColumnRow column={next} onPress={() => router.replace(`/lecture/${next.id}`)} />
    </Section>
  );
}

export function Article({ column }: { column: Column }): ReactElement {
  const insets = useSafeAreaInsets();
  const { body } = localize(column, useLanguage());
  return (
    <ScrollView
      className="bg-white"
      contentContainerStyle={{ paddingBottom: insets.bottom + sizes.gutter }}
    >
      <Masthead column={column} />
      <View className="-mt-6 gap-8 rounded-t-feature bg-white px-5 pb-2 pt-6">
        <ColumnBody body={body} />
        <ReadNext after={column} />
      </View>
    </ScrollView>
  );
}
