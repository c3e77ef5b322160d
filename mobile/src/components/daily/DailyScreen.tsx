import { addDays, dailyLevelSchema, type DailyLevel } from '@atamakin/models';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollBody } from '@/components/layouts/ScrollBody';
import { StackScreen } from '@/components/layouts/StackScreen';
import { openDaily } from '@/components/problem/links';
import { Pending } from '@/components/ui/Pending';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { StateCard } from '@/components/ui/StateCard';
import { useDailies, useDaily } from '@/hooks/useDailies';
import { useStreak } from '@/hooks/useDailyResults';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { PastDay } from './PastDay';
import { StreakCard } from './StreakCard';
import { TodayCard } from './TodayCard';

interface Props {
  today: string;
  level: DailyLevel;
}

function Today({ today, level }: Props): ReactElement {
  const { t } = useTranslation();
  const { status, data, retry } = useDaily(today, level);
  if (status === 'ready') {
    return <TodayCard today={today} problem={data} onSolve={() => openDaily(today, level)} />;
  }
  if (status === 'none') {
    const action = { label: t('common.checkAgain'), onPress: retry };
    return <StateCard icon={Hourglass} title={t('daily.onItsWay')} action={action} />;
  }
  return (
    <Pending
      status={status}
      onRetry={retry}
      skeleton={[240]}
      offlineTitle={t('common.problemNotDownloaded')}
    />
  );
}

function PastWeek({ today, level }: Props): ReactElement {
  const days = [-7, -6, -5, -4, -3, -2, -1].map((offset) => addDays(today, offset));
  const dailies = useDailies(days, level);
  return (
    <View className="flex-row gap-1">
      {days.map((day, index) => (
        <PastDay key={day} day={day} level={level} problemId={dailies[index].data?.id} />
      ))}
    </View>
  );
}

export function DailyScreen(): ReactElement {
  const { t } = useTranslation();
  const { dailyLevel, changeSettings } = useSettings();
  const today = useToday();
  const streak = useStreak(today);
  const levels = dailyLevelSchema.options.map((value) => ({
    value,
    label: t(`common.levels.${value}`),
  }));
  return (
    <StackScreen title={t('daily.title')}>
      <ScrollBody>
        <Segments
          choices={levels}
          value={dailyLevel}
          onChange={(level) => changeSettings({ dailyLevel: level })}
        />
        <StreakCard streak={streak} />
        <Today today={today} level={dailyLevel} />
        <Section title={t('daily.pastWeek')}>
          <PastWeek today={today} level={dailyLevel} />
        </Section>
      </ScrollBody>
    </StackScreen>
  );
}
