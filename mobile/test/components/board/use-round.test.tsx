import '@/i18n';
import { parseUsi } from '@atamakin/shogi';
import { act, renderHook } from '@testing-library/react-native';
import { useRound } from '@/components/problem/useRound';
import { readPuzzle } from '@/practice/solving/puzzle';
import { HEAD_GOLD, ROOK_SACRIFICE } from '../../practice/solving/puzzles';

const first = readPuzzle(ROOK_SACRIFICE);
const next = readPuzzle(HEAD_GOLD);

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

function start(isInView) {
  const hook = renderHook((props) => useRound(props.puzzle, props.isInView, jest.fn()), {
    initialProps: { puzzle: first, isInView },
  });
  return { ...hook, move: (usi) => act(() => hook.result.current.board.onMove(parseUsi(usi))) };
}

const wait = (milliseconds) => act(() => jest.advanceTimersByTime(milliseconds));

test.each([
  ['the next problem opens', true, next],
  ['a covered board comes into view', false, first],
])('the clock starts when %s', (_, wasInView, puzzle) => {
  const { result, rerender } = start(wasInView);
  wait(60_000);

  rerender({ puzzle, isInView: true });
  wait(2000);
  act(() => result.current.giveUp());

  expect(result.current.outcome.timeMs).toBe(2000);
});

test("the defender's delayed escape never lands on the next problem", () => {
  const { result, move, rerender } = start(true);
  move('S*3b');
  wait(1);

  rerender({ puzzle: next, isInView: true });
  wait(5000);

  expect(result.current.board.position).toBe(next.start);
});
