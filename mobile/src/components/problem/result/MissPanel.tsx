import { t } from 'i18next';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { writtenMove } from '@/components/board/move-text';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import type { Language } from '@/i18n/language';
import type { Miss } from '@/practice/solving/explain';
import type { SolvingState } from '@/practice/solving/judge';

interface Props {
  state: SolvingState;
  /** Undefined for the moment that the search takes. */
  miss?: Miss;
  onTryAgain: () => void;
  onReplay: () => void;
}

function sentenceFor(miss: Miss, { puzzle, played }: SolvingState, language: Language): string {
  const wrong = played[played.length - 1];
  const move = writtenMove(wrong, language, played.at(-2));
  if (miss.kind !== 'escapes') return t(`problem.misses.${miss.kind}`, { move });
  const reply = writtenMove(miss.reply, language, wrong);
  return t('problem.misses.escapes', { move, reply, count: puzzle.solution.length });
}

/** Says why the move failed. It gives away nothing of the answer until the learner asks. */
export function MissPanel({ state, miss, onTryAgain, onReplay }: Props): ReactElement {
  const language = useLanguage();
  return (
    <>
      <View className="min-h-14 justify-center rounded-row bg-wrong-tint px-3 py-2">
        {miss && <Text variant="small">{sentenceFor(miss, state, language)}</Text>}
      </View>
      <View className="flex-row gap-2">
        <Button
          label={t('problem.tryAgain')}
          icon={RotateCcw}
          variant="light"
          size="compact"
          onPress={onTryAgain}
          className="flex-1"
        />
        <Button
          label={t('problem.replaySolution')}
          icon={Play}
          variant="light"
          size="compact"
          onPress={onReplay}
          className="flex-1"
        />
      </View>
    </>
  );
}
