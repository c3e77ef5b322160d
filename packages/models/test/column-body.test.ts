import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitColumnBody } from '../src';

const SFEN = '4k4/9/4P4/9/9/9/9/9/9 b G 1';
const DIAGRAM = { kind: 'diagram', sfen: SFEN, caption: '', moves: [] };
const RUNS = { seed: 1, numRuns: 1000 };

const scrap = fc.oneof(
  fc.constantFrom('{{', '{{diagram ', '}}', '|', '\n', '\r\n', ' ', SFEN, '\0', '\ud800'),
  fc.string({ unit: 'binary' }),
);
const mangledBody = fc.string({ unit: scrap, maxLength: 30 });

test('splits text around a diagram', () => {
  expect(splitColumnBody(`# Gold\n\nBefore\n{{diagram ${SFEN}}}\nAfter`)).toEqual([
    { kind: 'text', markdown: '# Gold\n\nBefore' },
    DIAGRAM,
    { kind: 'text', markdown: 'After' },
  ]);
});

test('reads a caption and moves', () => {
  const parts = splitColumnBody(`{{diagram ${SFEN} | 頭金 | G*5b  5a4a}}`);

  expect(parts).toEqual([{ ...DIAGRAM, caption: '頭金', moves: ['G*5b', '5a4a'] }]);
});

test.each([
  ['Windows line ends', `\r\n{{diagram ${SFEN}}}\r\n`],
  ['a byte order mark', `\ufeff{{diagram ${SFEN}}}`],
  ['spaces and a capital', `  {{ Diagram  ${SFEN} }} `],
  ['no closing braces', `{{diagram ${SFEN}`],
])('reads a marker with %s', (_variation, body) => {
  expect(splitColumnBody(body)).toEqual([DIAGRAM]);
});

test('leaves a marker in the middle of a line as text', () => {
  const markdown = `Write {{diagram ${SFEN}}} on its own line.`;

  expect(splitColumnBody(markdown)).toEqual([{ kind: 'text', markdown }]);
});

test('finds a good marker whatever is mangled around it', () => {
  fc.assert(
    fc.property(mangledBody, mangledBody, (before, after) => {
      const parts = splitColumnBody(`${before}\n{{diagram ${SFEN} | The good one}}\n${after}`);

      expect(parts).toContainEqual({ ...DIAGRAM, caption: 'The good one' });
    }),
    RUNS,
  );
});
