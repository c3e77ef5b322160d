import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PracticeActions } from '@/offline/records/practice-actions';
import type { Round } from '@/practice/drills/draw';
import {
  giveAnswer,
  isComplete,
  passTime,
  startDrill,
  stopDrill,
  type Drill,
} from '@/practice/drills/drill';
import type { DrillSetup } from '@/practice/drills/setup';

export interface DrillPlan {
  collectionId: string;
  setup: DrillSetup;
  /** In the order of play. */
  rounds: Round[];
}

export interface DrillState {
  drill: Drill;
  /** Null during the count-in, so that backing out of it records nothing. */
  sessionId: string | null;
  /** Takes the step that is due, and keeps a timer for the next. The first call sets it going. */
  keepTime(): void;
  answer(result: 'correct' | 'wrong'): void;
  /** Ends the drill at once. Its session is abandoned, unless every problem has a result. */
  stop(): void;
}

/** One run of a drill, with a timer of its own. It saves each result the moment that it is known. */
export function createDrillStore(
  { collectionId, setup, rounds }: DrillPlan,
  actions: Pick<PracticeActions, 'startSession' | 'saveAttempt' | 'endSession'>,
): StoreApi<DrillState> {
  const { mode, order, answerSec, displaySec } = setup;
  const total = rounds.length;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const store = createStore<DrillState>((_set, get) => ({
    drill: startDrill(setup, total, performance.now()),
    sessionId: null,
    keepTime: () => moveTo(passTime(get().drill, performance.now())),
    answer: (result) => moveTo(giveAnswer(get().drill, result, performance.now())),
    stop: () => moveTo(stopDrill(get().drill)),
  }));

  function moveTo(drill: Drill): void {
    const before = store.getState();
    if (before.drill.phase === 'over') return;
    const sessionId = before.sessionId ?? openSession(drill);
    if (sessionId !== null) save(sessionId, before.drill, drill);
    store.setState({ drill, sessionId });

    clearTimeout(timer);
    if (drill.phase !== 'over') {
      timer = setTimeout(before.keepTime, Math.ceil(drill.deadline - performance.now()));
    }
  }

  function openSession({ phase }: Drill): string | null {
    if (phase === 'countIn' || phase === 'over') return null;
    return actions.startSession({ mode, collectionId, order, answerSec, displaySec, total }).id;
  }

  function save(sessionId: string, before: Drill, drill: Drill): void {
    if (isComplete(before)) return;
    const outcome = drill.outcomes.at(before.outcomes.length);
    if (outcome)
      void actions.saveAttempt({
        ...outcome,
        problemId: rounds[drill.index].problem.id,
        mode,
        sessionId,
      });
    if (isComplete(drill)) actions.endSession(sessionId, 'finished');
    else if (drill.phase === 'over') actions.endSession(sessionId, 'abandoned');
  }

  return store;
}
