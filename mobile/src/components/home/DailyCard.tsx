import type { DailyLevel } from '@atamakin/models';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Diagram } from '@/components/board/Diagram';
import { OutcomeBadge } from '@/components/daily/OutcomeBadge';
import { openDaily } from '@/components/problem/links';
import { TouchableCard } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useDaily } from '@/hooks/useDailies';
import { useDailyOutcome } from '@/hooks/useDailyResults';
import { useLanguage } from '@/hooks/useLanguage';
import { localize } from '@/i18n/language';

/** What each of the two cards loses of half the screen to gutter, gap, border and padding. */
const CARD_MARGINS = 56;

const ABSENCES = {
  none: { icon: Hourglass, message: 'daily.onItsWay' },
  offline: { icon: WifiOff, message: 'common.problemNotDownloaded' },
  error: { icon: CircleAlert, message: 'common.errorMessage' },
} as const;

interface Props {
  today: string;
  level: DailyLevel;
}

export function DailyCard({ today, level }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { width } = useWindowDimensions();
  const { status, data, retry } = useDaily(today, level);
  const outcome = useDailyOutcome(today, data?.id);
  const name = t(`common.levels.${level}`);

  if (status === 'loading') return <Skeleton heights={[230]} />;
  if (status !== 'ready') {
    const { icon, message } = ABSENCES[status];
    return (
      <TouchableCard onPress={retry} className="grow items-center gap-2">
        <Text variant="button" color="heading">
          {name}
        </Text>
        <IconDisc icon={icon} tone="amber" />
        <Text variant="small" color="muted" className="text-center">
          {t(message)}
        </Text>
        <Text variant="label" color="primary">
          {t('common.checkAgain')}
        </Text>
      </TouchableCard>
    );
  }
  const { instruction, sfen } = localize(data, language);
  return (
    <TouchableCard
      aria-label={[name, instruction, t(`daily.outcomes.${outcome}`)].join(', ')}
      onPress={() => openDaily(today, level)}
      className="grow items-start justify-between gap-2"
    >
      <View>
        <Text variant="badge" color={level === 'beginner' ? 'correct' : 'violet'}>
          {name}
        </Text>
        <Text variant="button" color="heading">
          {instruction}
        </Text>
      </View>
      <Diagram sfen={sfen} width={width / 2 - CARD_MARGINS} crop />
      <OutcomeBadge outcome={outcome} />
    </TouchableCard>
  );
}
