import type { Problem } from '@atamakin/models';
import { COLOR_MARKS, type Position } from '@atamakin/shogi';
import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { describePosition } from '@/components/board/diagrams/describe-position';
import { Text } from '@/components/ui/Text';
import { FIXED_SPACE_FONT_SCALE, tones } from '@/configs/theme';
import { useLanguage } from '@/hooks/useLanguage';

interface Props {
  problem: Problem;
  /** Where the problem starts. */
  position: Position;
  /** Said of the moves so far, in place of the learner's side. */
  praise?: string;
  hint?: string;
}

function Praise({ text }: { text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1 rounded-full bg-correct-tint px-2 py-1">
      <Check size={14} color={tones.correct.solid} strokeWidth={3} />
      <Text variant="label" color="correct" maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}>
        {text}
      </Text>
    </View>
  );
}

/** What to do. A hint shares its two lines, so that the board keeps its size. */
export function Instruction({
  problem: { instruction, mateLength },
  position,
  praise,
  hint,
}: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const usual =
    mateLength === null ? t('problem.findBestMove') : t('problem.mateIn', { length: mateLength });
  const task = instruction.trim() || usual;
  const side = t(`board.colors.${position.turn}`);
  const pieces = useMemo(() => describePosition(position, language), [position, language]);
  const overview = `${t('problem.toMove', { color: side })}. ${pieces}`;

  // Spares a screen reader's user a walk over 81 squares to find the pieces.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${task}. ${overview}`);
  }, [task, overview]);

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
      {praise ? (
        <Praise text={praise} />
      ) : (
        <Text variant="label" aria-label={overview} maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}>
          {t('problem.toMove', { color: COLOR_MARKS[position.turn] + side })}
        </Text>
      )}
    </View>
  );
}
