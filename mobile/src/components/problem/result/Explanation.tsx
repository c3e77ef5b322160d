import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { writtenMove } from '@/components/board/move-text';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { leavesFutileBlocks } from '@/practice/solving/explain';
import type { SolvingState } from '@/practice/solving/judge';

interface Props {
  editorsText: string;
  state: SolvingState;
}

/** The editor's explanation, after any remark on how this line ended. */
export function Explanation({ editorsText, state }: Props): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { solution } = state.puzzle;
  const moves = solution.map((step, index) => writtenMove(step, language, solution[index - 1]));
  const paragraphs: string[] = [];
  if (state.phase === 'correct' && state.offScript)
    paragraphs.push(t('problem.alternative', { moves: moves.join(' ') }));
  if (leavesFutileBlocks(state)) paragraphs.push(t('problem.futileBlocks'));
  if (editorsText.trim()) paragraphs.push(...editorsText.trim().split(/\n\s*\n/));

  if (paragraphs.length === 0) return null;
  return (
    <View className="gap-2 rounded-row bg-primary-tint px-3 py-2">
      {paragraphs.map((paragraph, index) => (
        <Text key={index} variant="small">
          {paragraph}
        </Text>
      ))}
    </View>
  );
}
