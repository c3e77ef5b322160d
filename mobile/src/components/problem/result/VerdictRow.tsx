import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors, tones } from '@/configs/theme';
import { formatDuration } from '@/i18n/format';
import type { Outcome } from '../outcome';

const LOOKS = {
  correct: { Icon: Check, tone: 'correct' },
  wrong: { Icon: X, tone: 'wrong' },
  gaveUp: { Icon: Eye, tone: 'info' },
} as const;

interface Props {
  outcome: Outcome;
  /** A second try is not recorded, so it shows no time. */
  isPractice: boolean;
  onTryAgain?: () => void;
}

export function VerdictRow({ outcome, isPractice, onTryAgain }: Props): ReactElement {
  const { t } = useTranslation();
  const { Icon, tone } = LOOKS[outcome.result];
  const time = formatDuration(outcome.timeMs);
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center gap-2">
      <View
        className="h-8 w-8 items-center justify-center rounded-full"
        style={{ backgroundColor: tones[tone].solid }}
      >
        <Icon size={18} color={colors.white} strokeWidth={3} />
      </View>
      <Text role="heading" variant="section" color={tone} className="grow">
        {t(`problem.results.${outcome.result}`)}
      </Text>
      {isPractice ? (
        <Badge label={t('problem.practice')} tone="neutral" />
      ) : (
        <View accessible aria-label={t('problem.timeTaken', { time })}>
          <Badge label={time} tone="neutral" icon={Timer} />
        </View>
      )}
      {onTryAgain && (
        <IconButton
          icon={RotateCcw}
          label={t('problem.tryAgain')}
          color={tones.primary.solid}
          onPress={onTryAgain}
        />
      )}
    </View>
  );
}
