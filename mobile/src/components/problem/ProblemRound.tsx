import type { Problem } from '@atamakin/models';
import { useDeferredValue, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { Board } from '@/components/board/Board';
import { BOARD_SIZE, rowsInPlay } from '@/components/board/grid';
import { AddToNoteButton } from '@/components/notes/AddToNoteButton';
import { Button } from '@/components/ui/Button';
import { usePreferences } from '@/hooks/usePreferences';
import type { Puzzle } from '@/practice/solving/puzzle';
import { HelpButtons } from './HelpButtons';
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
/** The Result sheet may cover empty rows, but a full board has to shrink to make room for it. */
const SHEET_SHARES = { sparse: 0.53, full: 0.42 };

interface Props {
  /** In the language on screen. */
  problem: Problem;
  puzzle: Puzzle;
  isPractice: boolean;
  onward: Onward;
  onOutcome: (outcome: Outcome) => void;
  onTryAgain: () => void;
}

/** One try at a problem: instruction, board and help, then the Result. Another puzzle starts afresh. */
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
  // The deciding move and its badge are painted before the sheet is built.
  const isPainted = useDeferredValue(outcome) === outcome;
  const steps = [...puzzle.solution, ...round.state.played];
  const rows = rowsInPlay([puzzle.start, ...steps.map((step) => step.after)], puzzle.start.turn);
  const goOn = useLatestCallback(onward.go);

  useEffect(() => {
    if (!movesOn) return;
    const timer = setTimeout(goOn, AUTO_ADVANCE_MS);
    return () => clearTimeout(timer);
  }, [movesOn, goOn]);

  function praise(): string | undefined {
    if (movesOn) return t('problem.results.correct');
    return !outcome && round.state.played.length > 0 ? t('problem.onTrack') : undefined;
  }

  return (
    <View className="flex-1 overflow-hidden">
      <Veiled when={outcome !== undefined && !movesOn} className="mt-auto">
        <View className="min-h-[52px] justify-center py-1">
          <Instruction
            problem={problem}
            position={puzzle.start}
            praise={praise()}
            hint={hint.text}
          />
        </View>
      </Veiled>
      <Board
        {...round.board}
        hint={outcome ? undefined : hint.spot}
        sheetTop={sheetTop}
        keptRows={rows}
      />
      <Veiled when={outcome !== undefined} className="mt-auto">
        <HelpButtons hint={hint} onGiveUp={round.giveUp} />
      </Veiled>
      {outcome && isPainted && !movesOn && (
        <ResultSheet
          top={sheetTop}
          maxShare={rows < BOARD_SIZE ? SHEET_SHARES.sparse : SHEET_SHARES.full}
          actions={
            <>
              <AddToNoteButton problemId={problem.id} className="flex-1" />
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
