import type { Session } from '@atamakin/models';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MODE_LOOKS } from '@/components/drills/modes';
import { Badge } from '@/components/ui/Badge';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { FIXED_SPACE_FONT_SCALE, tones, type Tone } from '@/configs/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDuration, formatInstant } from '@/i18n/format';
import { accuracyOf } from '@/practice/drills/grades';

const DATE_AND_TIME = {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
} as const;

function Tile({ label, value, tone }: { label: string; value: string; tone: Tone }): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}, ${value}`}
      className="flex-1 rounded-card p-0.5"
      style={{ backgroundColor: tones[tone].solid }}
    >
      <View className="grow justify-center px-1 py-1.5">
        <Text
          variant="badge"
          color="white"
          maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}
          className="text-center"
        >
          {label}
        </Text>
      </View>
      <View className="rounded-[14px] bg-white px-1 py-3">
        <Text
          variant="section"
          color="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}
          className="text-center"
        >
          {value}
        </Text>
      </View>
    </View>
  );
}

interface Props {
  session: Session;
  collectionTitle: string;
  isBest: boolean;
}

export function SummaryHead({ session, collectionTitle, isBest }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { mode, state, correct, total, answerSec, displaySec } = session;
  const headline = state === 'finished' && correct === total ? 'perfect' : state;
  const timing = t(`drills.timing.${mode}`, { answerSec, displaySec });

  return (
    <View className="gap-4 pb-4">
      <View className="items-center gap-1">
        <View className="rounded-full bg-white/40 p-1.5">
          {isBest ? (
            <IconDisc icon={Trophy} tone="amber" size={60} />
          ) : (
            <IconDisc {...MODE_LOOKS[mode]} size={60} />
          )}
        </View>
        <Text role="heading" variant="title" color="heading" className="text-center">
          {t(`grades.summary.headlines.${headline}`)}
        </Text>
        {isBest && <Badge label={t('grades.personalBest')} tone="amber" icon={Trophy} />}
        <Text variant="row" className="text-center">
          {collectionTitle}
        </Text>
        <Text variant="small" className="text-center">
          {`${t(`common.modes.${mode}`)} · ${timing}\n${formatInstant(session.startedAt, language, DATE_AND_TIME)}`}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <Tile label={t('grades.score')} value={`${correct}/${total}`} tone="blue" />
        <Tile label={t('grades.accuracy')} value={`${accuracyOf(session)}%`} tone="primary" />
        <Tile
          label={t('grades.averageTime')}
          value={formatDuration(session.avgTimeMs)}
          tone="streak"
        />
      </View>
      {state === 'abandoned' && (
        <Text variant="small" className="text-center">
          {t('grades.summary.interrupted')}
        </Text>
      )}
    </View>
  );
}
