import '@/i18n';
import { parseSfen, parseUsi, playMove } from '@atamakin/shogi';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { centreOf } from '@/components/board/grid';
import { Table } from '@/components/board/Table';
import { departureOf, layOutTable } from '@/components/board/table-layout';
import { EITHER_FACE, HEAD_GOLD } from '../../practice/solving/puzzles';
import { play, spot, tap } from './touches';

jest.mock('expo-router', () => ({ useFocusEffect: jest.fn() }));

const layout = layOutTable({ width: 360, height: 456 }, 'sente');
const headGold = parseSfen(HEAD_GOLD.sfen);
const eitherFace = parseSfen(EITHER_FACE.sfen);
const onMove = jest.fn();

beforeEach(() => jest.clearAllMocks());

function table(props) {
  return (
    <Table
      layout={layout}
      pieceStyle="kanji"
      showCoords
      position={headGold}
      onMove={onMove}
      {...props}
    />
  );
}

/** Each render gives an element new props, so their identity tells which squares rendered. */
function squareProps() {
  return screen.getAllByLabelText(/^\d[a-i]/).map((square) => square.props);
}

function squaresRenderedSince(earlier) {
  const rendered = squareProps().filter((props) => !earlier.includes(props));
  return rendered.map((props) => props.accessibilityLabel.slice(0, 2));
}

async function drag(from, to, ending = State.END) {
  const touches = [
    { state: State.BEGAN, ...from },
    { state: State.ACTIVE, ...to },
    { state: ending, ...to },
  ];
  await act(async () => fireGestureHandler(getByGestureTestId('piece-drag'), touches));
}

function endsOf(usi) {
  const move = parseUsi(usi);
  return [departureOf(layout, playMove(headGold, move), move), centreOf(layout.grid, move.to)];
}

describe('tapping', () => {
  test('every square is a labelled button', () => {
    render(table());

    expect(screen.getAllByRole('button', { name: /^\d[a-i], / })).toHaveLength(81);
  });

  test("a hand piece's label gives its count", () => {
    render(table());

    expect(screen.getByRole('button', { name: "Opponent's pawn in hand, 17" })).toBeVisible();
  });

  test("a selected piece's legal targets are marked", async () => {
    render(table({ position: eitherFace }));

    await tap('2c');

    const targets = screen.getAllByHintText('The selected piece can go here');
    expect(targets.map(({ props }) => props.accessibilityLabel.slice(0, 2))).toEqual([
      '3b',
      '2b',
      '1b',
      '3d',
      '1d',
    ]);
  });

  test('an illegal move buzzes', async () => {
    render(table());

    await play('P*1b');

    expect(notificationAsync).toHaveBeenCalledWith('warning');
  });

  test('a locked board selects nothing', async () => {
    render(table({ onMove: undefined }));

    await tap('2c');

    expect(screen.getByRole('button', spot('2c'))).not.toBeSelected();
  });

  test('picking a piece in hand re-renders no square', async () => {
    render(table());
    const before = squareProps();

    await tap('G*');

    expect(squaresRenderedSince(before)).toEqual([]);
  });

  test('a move re-renders only the squares that it changes', () => {
    const lastMove = parseUsi('2c1c');
    render(table());
    const before = squareProps();

    screen.rerender(table({ position: playMove(headGold, lastMove), lastMove, onMove: undefined }));

    expect(squaresRenderedSince(before)).toEqual(['2c', '1c']);
  });
});

describe('dragging', () => {
  test.each(['2c1c', 'G*1b'])('plays %s', async (usi) => {
    render(table());

    await drag(...endsOf(usi));

    expect(onMove.mock.calls).toEqual([[parseUsi(usi)]]);
  });

  test('off the board plays nothing', async () => {
    const [from] = endsOf('2c1c');
    render(table());

    await drag(from, { x: 358, y: from.y });

    expect(onMove).not.toHaveBeenCalled();
  });

  test('plays nothing when the system takes the touch away', async () => {
    render(table());

    await drag(...endsOf('2c1c'), State.CANCELLED);

    expect(onMove).not.toHaveBeenCalled();
  });

  test('just over a line, as a tap that slides does, plays nothing', async () => {
    const [{ x, y }] = endsOf('2c1c');
    render(table());

    await drag({ x: x + 14, y }, { x: x + 24, y });

    expect(onMove).not.toHaveBeenCalled();
  });

  test('within one square counts as a tap on it', async () => {
    const [, target] = endsOf('G*1b');
    render(table());
    await tap('G*');

    await drag(target, { x: target.x + 10, y: target.y });

    expect(onMove.mock.calls).toEqual([[parseUsi('G*1b')]]);
  });
});

describe('the promotion prompt', () => {
  beforeEach(async () => {
    render(table({ position: eitherFace }));
    await play('2c2b');
  });

  test.each([
    ['Promote', '2c2b+'],
    ["Don't promote", '2c2b'],
  ])('answers "%s" with %s', (name, usi) => {
    fireEvent.press(screen.getByRole('button', { name }));

    expect(onMove.mock.calls).toEqual([[parseUsi(usi)]]);
  });

  test('closes without a move when cancelled', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(screen.queryByText('Promote?')).toBeNull();
    expect(onMove).not.toHaveBeenCalled();
  });

  test('stays open after a fast second tap on the square', () => {
    fireEvent.press(screen.getByLabelText('2b, empty', { includeHiddenElements: true }));

    expect(screen.getByText('Promote?')).toBeVisible();
  });

  test.each([
    ['the board locks, as at a timeout', { position: eitherFace, onMove: undefined }],
    ['the next problem arrives', { position: headGold }],
  ])('closes when %s', (_, props) => {
    screen.rerender(table(props));

    expect(screen.queryByText('Promote?')).toBeNull();
  });
});

describe('a hidden board', () => {
  beforeEach(() => {
    render(table({ position: eitherFace, hidden: true }));
  });

  test('draws no piece', () => {
    expect(screen.queryByTestId('board-pieces', { includeHiddenElements: true })).toBeNull();
  });

  test('tells a screen reader only the names of its squares', () => {
    expect(screen.getAllByRole('button', { name: /^\d[a-i]$/ })).toHaveLength(81);
  });

  test('offers all seven pieces to drop, with no counts', () => {
    const labels = screen.getAllByLabelText(/in hand/).map(({ props }) => props.accessibilityLabel);

    expect(labels).toEqual(
      Array(7).fill(expect.stringMatching(/^Your \w+ in hand, if you hold one$/)),
    );
  });

  test('marks no targets', async () => {
    await tap('2c');

    expect(screen.queryByHintText('The selected piece can go here')).toBeNull();
  });

  test('refuses a move without naming the rule', async () => {
    await play('G*5e');

    expect(screen.getByRole('alert')).toHaveTextContent("That move isn't possible.");
  });

  test('asks about promotion with no way to cancel', async () => {
    await play('2c2b');

    expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Promote',
      "Don't promote",
    ]);
  });
});
