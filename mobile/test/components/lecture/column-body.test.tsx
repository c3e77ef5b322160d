import '@/i18n';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import fc from 'fast-check';
import { ColumnBody } from '@/components/lecture/ColumnBody';

jest.mock('@/hooks/usePreferences', () => ({
  usePreferences: () => ({ preferences: { pieceStyle: 'kanji' } }),
}));

const HEAD_GOLD = '4k4/9/4P4/9/9/9/9/9/9 b G 1';

function show(body) {
  render(<ColumnBody body={body} />);
}

function hostElements(type) {
  return screen.root.findAll((element) => element.type === type);
}

afterEach(() => jest.clearAllMocks());

describe('text', () => {
  test.each([
    'G*5b, then S*4c',
    '▲G*5b △P*4a ▲S*4c',
    'G*52 or S*43',
    '(c) 1...2 -- "even" +-',
    '<b>no HTML</b>',
  ])('shows %s as it was written', (text) => {
    show(text);

    expect(screen.getByText(text)).toBeVisible();
  });

  test.each([
    ['これが**「王手」**です', '「王手」'],
    ['**必ず王手。**次に進みます', '必ず王手。'],
    ['**金**と**「銀」**を打つ', '「銀」'],
    ['Play **G*5b**, then S*4c', 'G*5b'],
  ])('sets the marked words of %s in bold', (body, words) => {
    show(body);

    expect(screen.getByText(words)).toHaveProp('className', 'font-bold');
  });

  test('keeps a drop inside italics', () => {
    show('Now *try G*5b first* instead');

    expect(screen.getByText('try G*5b first')).toHaveProp('className', 'italic');
  });

  test.each([
    ['a code span', '`G*5b`'],
    ['an escape', 'G\\*5b'],
  ])('shows a drop written with %s', (_way, body) => {
    show(body);

    expect(screen.getByText('G*5b')).toBeVisible();
  });

  test.each([
    ['English', 'Drop the\ngold.', 'Drop the gold.'],
    ['Windows', 'Drop the\r\ngold.', 'Drop the gold.'],
    ['Japanese', '金を\n打ちます。', '金を打ちます。'],
  ])('joins wrapped %s lines', (_kind, body, joined) => {
    show(body);

    expect(screen.getByText(joined, { normalizer: (text) => text })).toBeVisible();
  });

  test('sets a move apart from its sentence', () => {
    show('After △S6b-5c= it is over.');

    expect(screen.getByText('△S6b-5c=')).toBeVisible();
  });

  test('lets no line break fall inside a Japanese move', () => {
    show('▲３三銀不成です');

    expect(screen.getByText([...'▲３三銀不成'].join('\u2060'))).toBeVisible();
  });

  test('tells a screen reader about headings', () => {
    show('## Belly gold');

    expect(screen.getByRole('heading', { name: 'Belly gold' })).toBeVisible();
  });

  test('numbers a list that is nested in bullets', () => {
    show('- Drops\n  1. Pawn\n  2. Lance');

    expect(screen.getByText('2.')).toBeVisible();
  });
});

describe('links and images', () => {
  test('opens an https link', () => {
    show('See [the rules](https://example.com/rules).');

    fireEvent.press(screen.getByRole('link', { name: 'the rules' }));

    expect(openURL).toHaveBeenCalledWith('https://example.com/rules');
  });

  test.each([
    'http://example.com',
    'tel:0123',
    'atamakin://settings',
    'javascript:alert(1)',
    '//example.com',
    'intent://x#https://example.com',
  ])('does not open a link to %s', (url) => {
    show(`[the rules](${url})`);

    fireEvent.press(screen.getByText(/the rules/));

    expect(openURL).not.toHaveBeenCalled();
  });

  test("shows an image's description in its place", () => {
    show('![A board](https://example.com/board.png)');

    expect(screen.getByText('A board')).toBeVisible();
    expect(hostElements('Image')).toHaveLength(0);
  });
});

describe('diagrams', () => {
  test('numbers the diagrams and not the text between them', () => {
    show(`One\n{{diagram ${HEAD_GOLD}}}\nTwo\n{{diagram ${HEAD_GOLD}}}`);

    expect(screen.getAllByText(/^Diagram/).at(-1)).toHaveTextContent('Diagram 2');
  });

  test('shows a caption as it was written', () => {
    show(`{{diagram ${HEAD_GOLD} | G*5b, not G*4b}}`);

    expect(screen.getByText('G*5b, not G*4b')).toBeVisible();
  });

  test("plays through a diagram's moves", () => {
    show(`{{diagram ${HEAD_GOLD} | Mate | G*5b}}`);

    fireEvent.press(screen.getByRole('button', { name: 'Next move' }));

    expect(screen.getByRole('img')).toHaveAccessibleName(/gold on 5b/);
  });

  test('lets a bad diagram spoil only itself', () => {
    show(`{{diagram 9/9/nonsense}}\nStill here\n{{diagram ${HEAD_GOLD}}}`);

    expect(screen.getByText("This diagram can't be shown.")).toBeVisible();
    expect(screen.getByText('Still here')).toBeVisible();
    expect(screen.getByRole('img', { name: /king on 5a/ })).toBeVisible();
  });
});

describe('a mangled body', () => {
  const RUNS = { seed: 1, numRuns: 100 };
  const scrap = fc.oneof(
    fc.constantFrom('\n', '\n\n', '  \n', '\r\n', ' ', '\t', '\0', '\ud800', '\\'),
    fc.constantFrom('\n# ', '\n- ', '\n1. ', '\n> ', '\n```', '\n---\n', '\n\na|b\n-|-\n', '|'),
    fc.constantFrom('*', '**', '_', '~~', '`', '[', ']', '&amp;', '「王手」', 'G*5b', '▲５二金'),
    fc.constantFrom('![', '](https://example.com)', '![a](b.png)', '[a](tel:1)', '<sms:1>'),
    fc.constantFrom('\n{{diagram ', HEAD_GOLD, '}}'),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const mangledBody = fc.string({ unit: scrap, minLength: 10, maxLength: 40, size: 'max' });

  function forEveryBody(check) {
    fc.assert(
      fc.property(mangledBody, (body) => {
        show(`First words\n\n${body}`);
        check();
        screen.unmount();
      }),
      RUNS,
    );
  }

  test('keeps the text before it', () => {
    forEveryBody(() => expect(screen.getByText('First words')).toBeOnTheScreen());
  });

  test('loads no image', () => {
    forEveryBody(() => expect(hostElements('Image')).toHaveLength(0));
  });

  test('draws no complaint from React or the renderer', () => {
    const error = jest.spyOn(console, 'error');
    const warn = jest.spyOn(console, 'warn');

    forEveryBody(() => expect([...error.mock.calls, ...warn.mock.calls]).toEqual([]));
  });
});
