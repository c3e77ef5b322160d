import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Board } from '@/components/board/Board';
import { useSolving } from '@/components/board/useSolving';
import { useLanguage } from '@/hooks/useLanguage';
import { localize } from '@/i18n/language';
import type { Round } from '@/practice/drills/draw';
import type { Drill } from '@/practice/drills/drill';
import type { Verdict } from '@/practice/solving/judge';
import { CountIn } from './CountIn';
import { DrillPrompt } from './DrillPrompt';

interface Props {
  drill: Drill;
  round: Round;
  onAnswer: (verdict: Verdict) => void;
}

/** The board is built unseen during the count-in, so that building it takes none of the time. */
export function DrillBoard({ drill, round, onAnswer }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { instruction } = localize(round.problem, useLanguage());
  const isFlash = drill.setup.mode === 'flash';
  const isCountingIn = drill.phase === 'countIn';
  const isAnswering = drill.phase === 'answer';
  const { board } = useSolving(round.puzzle, {
    onVerdict: onAnswer,
    firstMoveOnly: isFlash,
    paused: !isAnswering,
    isInTime: () => performance.now() < drill.deadline,
  });

  return (
    <View className="flex-1" style={{ paddingBottom: insets.bottom + 8 }}>
      <View
        aria-hidden={isCountingIn}
        collapsable={false}
        className="flex-1"
        style={{ opacity: isCountingIn ? 0 : 1 }}
      >
        <DrillPrompt drill={drill} instruction={instruction} />
        <Board {...board} hidden={isCountingIn || (isFlash && isAnswering)} />
      </View>
      {isCountingIn && <CountIn deadline={drill.deadline} />}
    </View>
  );
}
