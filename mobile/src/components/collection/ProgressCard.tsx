import { LIMITS } from '@atamakin/models';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Gradient } from '@/components/ui/Gradient';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { MARK_ICONS, type Mark } from './marks';

const LEGEND: Mark[] = ['correct', 'wrong', 'noted'];

interface Props {
  solved: number;
  total: number;
  locked: boolean;
}

/** The head of the grid: how far the user has come, and what the marks mean. */
export function ProgressCard({ solved, total, locked }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3 p-1 pb-2">
      <View className="gap-3 overflow-hidden rounded-feature p-5">
        <Gradient name="primary" horizontal />
        <View className="flex-row items-center gap-2">
          <Text variant="section" color="white" className="flex-1">
            {t('library.solved', { solved, total })}
          </Text>
          <Text variant="button" color="white">{`${Math.floor((100 * solved) / total)}%`}</Text>
        </View>
        <ProgressBar done={solved} total={total} tone="white" />
        {locked && (
          <View className="flex-row">
            <Badge
              tone="amber"
              icon={LockOpen}
              label={t('library.freeSample', { last: LIMITS.freeProblems })}
            />
          </View>
        )}
      </View>
      <View aria-hidden className="flex-row flex-wrap gap-2">
        {LEGEND.map((mark) => (
          <Badge
            key={mark}
            tone={mark}
            icon={MARK_ICONS[mark]}
            label={t(`library.statuses.${mark}`)}
          />
        ))}
      </View>
    </View>
  );
}
