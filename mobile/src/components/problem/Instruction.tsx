import type { Problem } from '@atamakin/models';
import { COLOR_MARKS, type Color } from '@atamakin/shogi';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { FIXED_SPACE_FONT_SCALE, tones } from '@/configs/theme';

interface Props {
  problem: Problem;
  color: Color;
  hint?: string;
}

/** What to do. A hint shares its two lines, so that the board keeps its size. */
export function Instruction({
  problem: { instruction, mateLength },
  color,
  hint,
}: Props): ReactElement {
  const { t } = useTranslation();
  const usual =
    mateLength === null ? t('problem.findBestMove') : t('problem.mateIn', { length: mateLength });
  const task = instruction.trim() || usual;

  if (hint) {
    return (
      <View className="mx-2 min-h-11 flex-row items-center gap-2 rounded-row bg-white px-3 py-0.5">
        <Lightbulb size={18} color={tones.violet.solid} />
        <Text variant="small" maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE} className="flex-1">
          <Text variant="label" color="violet">
            {task}
          </Text>
          {'  '}
          {hint}
        </Text>
      </View>
    );
  }
  return (
    <View className="flex-row items-center justify-between gap-3 px-4">
      <Text
        role="heading"
        variant="section"
        color="heading"
        maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}
        className="shrink"
      >
        {task}
      </Text>
      <Text variant="label" maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}>
        {t('problem.toMove', { color: COLOR_MARKS[color] + t(`board.colors.${color}`) })}
      </Text>
    </View>
  );
}
