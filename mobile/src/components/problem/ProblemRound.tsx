import type { Problem } from '@atamakin/models';
import Eye from 'lucide-react-native/icons/eye';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { Board } from '@/components/board/Board';
import { Button } from '@/components/ui/Button';
import { usePreferences } from '@/hooks/usePreferences';
import type { Puzzle } from '@/practice/solving/puzzle';
import { ButtonRow } from './ButtonRow';
import { Instruction } from './Instruction';
import { IntroCard } from './IntroCard';
import type { Onward, Outcome } from './outcome';
import { ResultDetails } from './result/ResultDetails';
import { ResultSheet } from './result/ResultSheet';
import { useHint } from './useHint';
import { useRound } from './useRound';
import { Veiled } from './Veiled';

/** Long enough to see the mate and its tick. */
const AUTO_ADVANCE_MS = 900;

interface Props {
  /** In the language on screen. */
  problem: Problem;
  puzzle: Puzzle;
  isPractice: boolean;
  onward: Onward;
  onOutcome: (outcome: Outcome) => void;
  onTryAgain: () => void;
}

/** One try at a problem: instruction, board and help, and then the Result sheet. */
export function ProblemRound({
  problem,
  puzzle,
  isPractice,
  onward,
  onOutcome,
  onTryAgain,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { preferences, change } = usePreferences();
  const sheetTop = useSharedValue(useWindowDimensions().height);
  const needsIntro = !preferences.introSeen && puzzle.kind === 'tsume';
  const round = useRound(puzzle, !needsIntro, onOutcome);
  const hint = useHint(problem.hint, round.state);
  const { outcome } = round;
  const movesOn = outcome?.result === 'correct' && preferences.autoAdvance && onward.opensBoard;
  const goOn = useLatestCallback(onward.go);

  useEffect(() => {
    if (!movesOn) return;
    const timer = setTimeout(goOn, AUTO_ADVANCE_MS);
    return () => clearTimeout(timer);
  }, [movesOn, goOn]);

  return (
    <View className="flex-1 overflow-hidden">
      <Veiled when={outcome !== undefined && !movesOn}>
        <View className="min-h-[52px] justify-center py-1">
          <Instruction problem={problem} color={puzzle.start.turn} hint={hint.text} />
        </View>
      </Veiled>
      <Board {...round.board} hint={outcome ? undefined : hint.spot} sheetTop={sheetTop} />
      <Veiled when={outcome !== undefined}>
        <ButtonRow>
          <Button
            label={t(`problem.${hint.offer}`)}
            icon={Lightbulb}
            variant="light"
            size="compact"
            onPress={hint.ask}
            className="flex-1"
          />
          <Button
            label={t('problem.showSolution')}
            icon={Eye}
            variant="light"
            size="compact"
            onPress={round.giveUp}
            className="flex-1"
          />
        </ButtonRow>
      </Veiled>
      {outcome && !movesOn && (
        <ResultSheet
          top={sheetTop}
          actions={
            <>
              <Button label={onward.label} size="compact" onPress={onward.go} className="flex-1" />
            </>
          }
        >
          <ResultDetails
            problem={problem}
            round={round}
            outcome={outcome}
            isPractice={isPractice}
            onTryAgain={onTryAgain}
          />
        </ResultSheet>
      )}
      {needsIntro && <IntroCard onClose={() => change({ introSeen: true })} />}
    </View>
  );
}
