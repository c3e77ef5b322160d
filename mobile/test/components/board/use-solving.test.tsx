import '@/i18n';
import { parseUsi } from '@atamakin/shogi';
import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useSolving } from '@/components/board/useSolving';
import { readPuzzle } from '@/practice/solving/puzzle';
import { HEAD_GOLD, ROOK_SACRIFICE } from '../../practice/solving/puzzles';

const puzzle = readPuzzle(ROOK_SACRIFICE);
const onVerdict = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

function start(options) {
  const hook = renderHook((props) => useSolving(props.puzzle, { onVerdict, ...props }), {
    initialProps: { puzzle, ...options },
  });
  return { ...hook, move: (usi) => act(() => hook.result.current.board.onMove(parseUsi(usi))) };
}

const letTimePass = () => act(() => jest.advanceTimersByTime(5000));

test('the board takes no move while the reply is due', () => {
  const { result, move } = start();

  move('R*2b');

  expect(result.current.board.onMove).toBeUndefined();
});

test('a delayed reply never lands on the next problem', () => {
  const next = readPuzzle(HEAD_GOLD);
  const { result, move, rerender } = start();
  move('R*2b');

  rerender({ puzzle: next });
  letTimePass();

  expect(result.current.board.position).toBe(next.start);
});

test('no reply is played once the board is paused', () => {
  const { result, move, rerender } = start();
  move('R*2b');

  rerender({ puzzle, paused: true });
  letTimePass();

  expect(result.current.state.played).toHaveLength(1);
});

test('a move that comes too late is not played', () => {
  const { result, move } = start({ isInTime: () => false });

  move('R*2b');

  expect(result.current.state.played).toEqual([]);
});

test('the verdict is reported once', () => {
  const { move, rerender } = start();

  move('S*5e');
  rerender({ puzzle });
  letTimePass();

  expect(onVerdict.mock.calls).toEqual([['wrong']]);
});

test('moves, replies and the verdict are announced', () => {
  const { move } = start();

  move('R*2b');
  letTimePass();
  move('S*3b');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    'Sente drops a rook on 2b, check',
    'Gote silver from 3a to 2b, takes the rook',
    'Correct. Sente drops a silver on 3b, check',
  ]);
});
