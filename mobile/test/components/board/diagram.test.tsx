import '@/i18n';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Diagram } from '@/components/board/Diagram';
import { LineDiagram } from '@/components/board/LineDiagram';
import { HEAD_GOLD } from '../../practice/solving/puzzles';

jest.mock('@/hooks/usePreferences', () => ({
  usePreferences: () => ({ preferences: { pieceStyle: 'letters' } }),
}));

test("a diagram's text alternative lists both sides' pieces", () => {
  render(<Diagram sfen={HEAD_GOLD.sfen} width={96} crop />);

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Shogi diagram. Sente: dragon on 2c. In hand: gold ×1, pawn ×1. Gote: king on 1a. In hand: all the other pieces.',
  );
});

test('a bad SFEN draws a notice', () => {
  render(<Diagram sfen="9/9/9" width={240} />);

  expect(screen.getByText("This diagram can't be shown.")).toBeVisible();
});

test('a line is stepped through on its diagram', () => {
  render(<LineDiagram sfen={HEAD_GOLD.sfen} moves={['G*1b']} width={240} />);

  fireEvent.press(screen.getByRole('button', { name: 'Next move' }));

  expect(screen.getByRole('img')).toHaveAccessibleName(/gold on 1b/);
});

test('a line that cannot be played leaves a still diagram', () => {
  render(<LineDiagram sfen={HEAD_GOLD.sfen} moves={['R*1b']} width={240} />);

  expect(screen.getByRole('img')).toHaveAccessibleName(/dragon on 2c/);
  expect(screen.queryByRole('button')).toBeNull();
});
