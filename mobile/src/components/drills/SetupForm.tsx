import type { Collection } from '@atamakin/models';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Footer } from '@/components/layouts/Footer';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { FIXED_SPACE_FONT_SCALE } from '@/configs/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { localize } from '@/i18n/language';
import type { DrillSetup } from '@/practice/drills/setup';
import { MODE_LOOKS } from './modes';

export interface SetupProps {
  collection: Collection;
  onStart: (setup: DrillSetup) => void;
}

interface Props extends SetupProps {
  setup: DrillSetup;
  /** The mode's option groups. */
  children: ReactNode;
}

export function SetupForm({ collection, setup, onStart, children }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { mode, answerSec, displaySec } = setup;
  const count = Math.min(collection.problemCount, setup.count === 'all' ? Infinity : setup.count);

  return (
    <>
      <ScrollView contentContainerClassName="grow justify-center gap-4 p-4">
        <View className="items-center gap-1">
          <View className="rounded-full bg-white/40 p-1.5">
            <IconDisc {...MODE_LOOKS[mode]} size={60} />
          </View>
          <Text role="heading" variant="section" color="heading" className="text-center">
            {localize(collection, language).title}
          </Text>
          <Text variant="small" className="text-center">
            {t(`drills.pitch.${mode}`)}
          </Text>
        </View>
        {children}
      </ScrollView>
      <Footer className="rounded-t-sheet bg-white">
        <Text
          variant="label"
          maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}
          className="text-center"
        >
          {`${t('drills.length', { count })} · ${t(`drills.timing.${mode}`, { answerSec, displaySec })}`}
        </Text>
        <Button label={t('drills.start')} icon={Play} onPress={() => onStart(setup)} />
      </Footer>
    </>
  );
}
