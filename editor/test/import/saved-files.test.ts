import { readFileSync } from 'node:fs';
import { INITIAL_SFEN, legalMoves, parseSfen, playMove, toSfen, toUsi } from '@atamakin/shogi';
import Encoding from 'encoding-japanese';
import fc from 'fast-check';
import { exportCSA, exportKI2, exportKIF, Record } from 'tsshogi';
import { expect, test } from 'vitest';
import { DEFLECTION } from '../support/content';
import { fixturePath, fixtureText } from '../support/files';
import { draftOf, recordOf } from '../support/import';

const PROBLEM = {
  ...DEFLECTION,
  explanation: '角を捨てて、銀を２二から遠ざけます。\n頭金までの３手詰です。',
};

const ENCODERS = [
  (text) => Buffer.from(text),
  (text) => Buffer.from(`\ufeff${text}`),
  (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
  (text) => Encoding.convert(text, { from: 'UNICODE', to: 'SJIS', type: 'array' }),
];

/** Plays from the opening by these choices, and takes the last eight moves as the line. */
function gameEnding(choices) {
  const positions = [parseSfen(INITIAL_SFEN)];
  const moves = [];
  for (const choice of choices) {
    const legal = legalMoves(positions.at(-1));
    if (legal.length === 0) break;
    moves.push(legal[choice % legal.length]);
    positions.push(playMove(positions.at(-1), moves.at(-1)));
  }
  return {
    sfen: toSfen({ ...positions.at(-9), moveNumber: 1 }),
    moves: moves.slice(-8).map(toUsi),
  };
}

test.each(['deflection.kif', 'deflection.kifu', 'deflection.ki2', 'deflection.csa'])(
  'reads the same problem from %s',
  (name) => {
    expect(draftOf(readFileSync(fixturePath(name)))).toMatchObject(PROBLEM);
  },
);

test('reads the same problem in any encoding, with any line ends and padding', () => {
  const text = fc.constantFrom('kifu', 'ki2', 'csa').map((end) => fixtureText(`deflection.${end}`));
  const lineEnd = fc.constantFrom('\n', '\r\n', '\r', '\n\n', ' \r\n', '\n\t', '\u3000\n');

  fc.assert(
    fc.property(text, lineEnd, fc.constantFrom(...ENCODERS), (clean, end, encode) => {
      expect(draftOf(encode(clean.replaceAll('\n', end)))).toMatchObject(PROBLEM);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('keeps any comment as it was typed', () => {
  const comment = fc.string({ unit: 'grapheme' }).map((text) => `「${text}」`);

  fc.assert(
    fc.property(comment, (typed) => {
      expect(draftOf(`${fixtureText('gote-first.ki2')}*${typed}`).explanation).toBe(typed);
    }),
    { seed: 1 },
  );
});

test.each([
  ['KIF', exportKIF],
  ['KI2', exportKI2],
  ['CSA', exportCSA],
])('reads back any position and line that tsshogi writes as %s', (_, write) => {
  const games = fc.array(fc.noBias(fc.nat()), { minLength: 80, maxLength: 200 }).map(gameEnding);

  fc.assert(
    fc.property(games, ({ sfen, moves }) => {
      const text = write(Record.newByUSI(`sfen ${sfen} moves ${moves.join(' ')}`), {});
      expect(recordOf(text)).toMatchObject({ sfen, moves });
    }),
    { seed: 1, numRuns: 200, endOnFailure: true },
  );
});
