import type { Problem } from '@atamakin/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Diagram } from '@/components/board/Diagram';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useDailyOutcome } from '@/hooks/useDailyResults';
import { useLanguage } from '@/hooks/useLanguage';
import { localize } from '@/i18n/language';
import { OutcomeBadge } from './OutcomeBadge';

interface Props {
  today: string;
  problem: Problem;
  onSolve: () => void;
}

export function TodayCard({ today, problem, onSolve }: Props): ReactElement {
  const { t } = useTranslation();
  const { instruction, sfen } = localize(problem, useLanguage());
  const outcome = useDailyOutcome(today, problem.id);
  const { width } = useWindowDimensions();
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-4">
        <Diagram sfen={sfen} width={width / 2 - 40} crop />
        <View className="flex-1 items-start gap-1">
          <Text variant="label" color="muted">
            {t('daily.today')}
          </Text>
          <Text variant="section" color="heading">
            {instruction}
          </Text>
          <OutcomeBadge outcome={outcome} />
        </View>
      </View>
      <Button
        label={t(outcome === 'open' ? 'daily.solve' : 'daily.solveAgain')}
        onPress={onSolve}
      />
    </Card>
  );
}
