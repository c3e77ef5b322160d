import { cva } from 'class-variance-authority';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, FIXED_SPACE_FONT_SCALE, tones } from '@/configs/theme';
import type { ProblemProgress } from '@/offline/records/progress';
import { MARK_ICONS, marksOf } from './marks';

const cellClasses = cva('m-1 h-14 items-center justify-center rounded-row border', {
  variants: {
    look: {
      unsolved: 'border-edge bg-white',
      locked: 'border-line bg-well',
      correct: 'border-correct/40 bg-correct-tint',
      wrong: 'border-wrong/40 bg-wrong-tint',
      noted: 'border-noted/40 bg-noted-tint',
    },
  },
});

const NOTED_RING = { borderWidth: 2, borderColor: tones.noted.solid };

interface Props extends ProblemProgress {
  number: number;
  locked: boolean;
  onOpen: (number: number) => void;
}

export const ProblemCell = memo(function ProblemCell({
  number,
  locked,
  onOpen,
  ...progress
}: Props): ReactElement {
  const { t } = useTranslation();
  const marks = marksOf(progress);
  const spoken = [t('library.problem', { number })];
  if (progress.latest === null) spoken.push(t('library.statuses.unsolved'));
  spoken.push(...marks.map((mark) => t(`library.statuses.${mark}`)));
  if (locked) spoken.push(t('common.locked'));

  return (
    <Touchable
      aria-label={spoken.join(', ')}
      onPress={() => onOpen(number)}
      className={cellClasses({ look: marks.at(0) ?? (locked ? 'locked' : 'unsolved') })}
      style={progress.noted && NOTED_RING}
    >
      <Text
        variant="row"
        color={marks.at(0) ?? (locked ? 'neutral' : 'ink')}
        maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}
      >
        {number}
      </Text>
      <View className="flex-row">
        {marks.map((mark) => {
          const Icon = MARK_ICONS[mark];
          return <Icon key={mark} size={13} strokeWidth={3} color={tones[mark].solid} />;
        })}
        {locked && <Lock size={12} color={colors.muted} />}
      </View>
    </Touchable>
  );
});
