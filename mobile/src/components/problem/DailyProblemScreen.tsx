import { dailyLevelSchema, daySchema } from '@atamakin/models';
import { useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { goBack } from '@/components/layouts/go-back';
import { ScrollBody } from '@/components/layouts/ScrollBody';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { StateCard } from '@/components/ui/StateCard';
import { useDaily } from '@/hooks/useDailies';
import { useLanguage } from '@/hooks/useLanguage';
import { usePracticeActions } from '@/hooks/usePracticeActions';
import { useToday } from '@/hooks/useToday';
import { formatDay } from '@/i18n/format';
import { NoProblem } from './NoProblem';
import { ProblemFrame } from './ProblemFrame';
import { ProblemPlayer } from './ProblemPlayer';

const linkSchema = z.object({ date: daySchema, level: dailyLevelSchema });

function DailyProblem({ date, level }: z.infer<typeof linkSchema>): ReactElement {
  const { t } = useTranslation();
  const { saveAttempt } = usePracticeActions();
  const daily = useDaily(date, level);
  // A board opened before midnight counts for that day, however late it is solved.
  const [openedOn] = useState(useToday());
  const dailyDate = date === openedOn ? date : null;

  // The device holds the next days' problems too, and a link must not open them early.
  if (date > openedOn) return <NoProblem status="missing" onRetry={daily.retry} />;
  if (daily.status === 'none') {
    return (
      <ScrollBody>
        <StateCard
          icon={CalendarClock}
          title={t(dailyDate ? 'daily.onItsWay' : 'problem.noDaily')}
          action={{ label: t('problem.goBack'), onPress: goBack }}
        />
      </ScrollBody>
    );
  }
  if (daily.status !== 'ready') return <NoProblem status={daily.status} onRetry={daily.retry} />;

  const problemId = daily.data.id;
  return (
    <ProblemPlayer
      problem={daily.data}
      onward={{ label: t('problem.done'), go: goBack, opensBoard: false }}
      onAttempt={(outcome) => void saveAttempt({ ...outcome, problemId, mode: 'daily', dailyDate })}
    />
  );
}

export function DailyProblemScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const link = linkSchema.safeParse(useLocalSearchParams());
  if (!link.success) return <NotFoundScreen />;

  const { date, level } = link.data;
  return (
    <ProblemFrame
      hasBoard
      title={t('problem.dailyTitle', { level: t(`common.levels.${level}`) })}
      tag={{ text: formatDay(date, language, { month: 'short', day: 'numeric' }) }}
    >
      <DailyProblem key={`${date} ${level}`} date={date} level={level} />
    </ProblemFrame>
  );
}
