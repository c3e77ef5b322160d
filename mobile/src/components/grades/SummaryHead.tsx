import type { Session } from '@atamakin/models';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MODE_LOOKS } from '@/components/drills/modes';
import { Badge } from '@/components/ui/Badge';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { FIXED_SPACE_FONT_SCALE } from '@/configs/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDuration, formatInstant } from '@/i18n/format';
import { accuracyOf } from '@/practice/drills/grades';
import { ScoreTile } from './ScoreTile';

const BEST_LOOK = { icon: Trophy, tone: 'amber' } as const;

const DATE_AND_TIME = {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
} as const;

interface Props {
  session: Session;
  collectionTitle: string;
  isBest: boolean;
}

export function SummaryHead({ session, collectionTitle, isBest }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { mode, state, correct, total, avgTimeMs, answerSec, displaySec } = session;
  const headline = state === 'finished' && correct === total ? 'perfect' : state;
  const timing = t(`drills.timing.${mode}`, { answerSec, displaySec });

  return (
    <View className="gap-3 pb-4">
      <View className="items-center gap-1">
        <View className="rounded-full bg-white/40 p-1.5">
          <IconDisc {...(isBest ? BEST_LOOK : MODE_LOOKS[mode])} size={60} />
        </View>
        <Text
          role="heading"
          variant="title"
          color="heading"
          maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}
          className="text-center"
        >
          {t(`grades.summary.headlines.${headline}`)}
        </Text>
        {isBest && <Badge {...BEST_LOOK} label={t('grades.personalBest')} />}
        {state === 'abandoned' && (
          <Text variant="small" className="text-center">
            {t('grades.summary.interrupted')}
          </Text>
        )}
      </View>
      <View className="flex-row gap-2">
        <ScoreTile label={t('grades.score')} value={`${correct}/${total}`} tone="blue" />
        <ScoreTile label={t('grades.accuracy')} value={`${accuracyOf(session)}%`} tone="primary" />
        <ScoreTile
          label={t('grades.averageTime')}
          value={avgTimeMs === 0 ? '–' : formatDuration(avgTimeMs)}
          tone="streak"
        />
      </View>
      <View accessible>
        <Text variant="row" color="heading" className="text-center">
          {collectionTitle}
        </Text>
        <Text variant="small" className="text-center">
          {`${t(`common.modes.${mode}`)} · ${timing}`}
        </Text>
        <Text variant="small" className="text-center">
          {formatInstant(session.startedAt, language, DATE_AND_TIME)}
        </Text>
      </View>
    </View>
  );
}
