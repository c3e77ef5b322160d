import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Board } from '@/components/board/Board';
import { useSolving } from '@/components/board/useSolving';
import { useLanguage } from '@/hooks/useLanguage';
import { localize } from '@/i18n/language';
import type { Drill } from '@/practice/drills/drill';
import type { Verdict } from '@/practice/solving/judge';
import type { DrillPlan } from '@/stores/drill';
import { CountIn } from './CountIn';
import { DrillPrompt } from './DrillPrompt';

interface Props {
  plan: DrillPlan;
  drill: Drill;
  onAnswer: (verdict: Verdict) => void;
}

/** The board is built unseen during the count-in, so that building it takes none of the time. */
export function DrillBoard({ plan, drill, onAnswer }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { collectionId, setup, rounds } = plan;
  const round = rounds[drill.index];
  const { instruction } = localize(round.problem, useLanguage());
  const isFlash = setup.mode === 'flash';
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
        className="flex-1 justify-center"
        style={{ opacity: isCountingIn ? 0 : 1 }}
      >
        <DrillPrompt drill={drill} instruction={instruction} />
        <Board {...board} hidden={isCountingIn || (isFlash && isAnswering)} />
      </View>
      {isCountingIn && <CountIn deadline={drill.deadline} contest={{ collectionId, ...setup }} />}
    </View>
  );
}
