import { describe, expect, test } from 'vitest';
import { tsumeFlaws } from '../../src/soundness';

const tsume = (sfen: string, line: string) => ({ sfen, solution: line.split(' ') });
const kindsOf = (sfen: string, line: string) =>
  tsumeFlaws(tsume(sfen, line)).map(({ kind }) => kind);

const MATE_IN_3 = tsume('6lks/9/7S1/9/9/9/9/9/9 b BG2rb3g2s4n3l18p 1', 'B*1b 1a1b G*2b');

describe('a sound tsume', () => {
  test.each([
    ['6gn1/7k1/6pp1/9/8+R/9/9/9/9 b R2b3g4s3n4l16p 1', 'R*1b'],
    ['6lks/9/7S1/9/9/9/9/9/9 b BG2rb3g2s4n3l18p 1', 'B*1b 1a1b G*2b'],
    ['7r1/7sk/6+B1p/9/9/9/9/9/9 b 3Grbg3s4n4l17p 1', 'G*2c 2b2c G*1a 2a1a G*2b'],
    ['9/7g1/6+Bpk/8p/9/9/9/9/9 b R3Grb4s4n4l16p 1', 'G*2d 2c2d G*2c 2b2c G*1b 1c1b R*1a'],
  ])('has no flaw: %s', (sfen, line) => {
    expect(kindsOf(sfen, line)).toEqual([]);
  });

  test('may have gote as its attacker', () => {
    expect(kindsOf('9/9/9/9/9/9/1s7/9/SKL6 w 2RB3G2S4N3L18Pbg 1', 'B*9h 9i9h G*8h')).toEqual([]);
  });
});

describe('a fault', () => {
  test.each([
    ['unreadable', '9/9 b - 1', 'G*1b'],
    ['unreadable', '8k/9/8P/9/9/9/9/9/9 b G 1', 'gold'],
    ['illegalPosition', '1ng6/1Nk6/9/1+B+P1N4/9/9/9/9/9 b 2rb3g4sn4l17p 1', '8d8c'],
    ['illegalPosition', '9/5k3/4S4/4RB3/9/9/9/9/9 b 2Grb2g3s4n4l18p 1', 'G*3c 4b3a G*3b'],
    ['illegalPosition', '9/6BPk/6L2/9/7P1/9/9/9/9 b BS2r4g3s4n3l16p 1', 'S*2c 1b1a B*2b'],
    ['illegalPosition', '9/9/8P/9/9/9/9/9/9 b G2r2b3g4s4n4l17p 1', 'G*1b'],
    ['defenderHand', '8k/9/8P/9/9/9/9/9/9 b G 1', 'G*1b'],
    ['wrongLength', '6lks/9/7S1/9/9/9/9/9/9 b BG2rb3g2s4n3l18p 1', 'B*1b 1a1b'],
    ['illegalMove', '7nk/9/7G1/9/9/9/9/9/9 b P2r2b3g4s3n4l17p 1', 'P*1b'],
    ['notCheck', '8k/9/8P/9/9/9/9/9/9 b G2r2b3g4s4n4l17p 1', 'G*5e'],
    ['notCheckmate', '8k/9/8P/9/9/9/9/9/9 b G2r2b3g4s4n4l17p 1', 'G*2a'],
    ['leftoverPiece', '8k/9/8P/9/9/9/9/9/9 b GN2r2b3g4s3n4l17p 1', 'G*1b'],
    ['notForced', '6skn/5+R2s/6r2/9/9/9/9/9/9 b BNLb4g2s2n3l18p 1', 'N*1c 1b1c B*1b'],
    ['shorterMate', '5skn1/4+R2s1/4P4/9/9/9/9/9/9 b RBNb4g2s2n4l17p 1', 'R*3b 4a3b B*4b'],
    ['secondAnswer', '9/6g1k/9/7R1/9/9/9/9/9 b BGSrb2g3s4n4l18p 1', 'B*2a 1b1a G*1b'],
    ['slowerMate', '9/4Sks2/3B5/5BL2/9/9/9/9/9 b G2r3g2s4n3l18p 1', 'G*4c 3b4c 5b4a+'],
  ])('%s is found in %s', (kind, sfen, line) => {
    expect(tsumeFlaws(tsume(sfen, line))).toContainEqual(
      expect.objectContaining({ kind, severity: 'fault' }),
    );
  });

  test('is reported when mateLength disagrees with the solution', () => {
    expect(tsumeFlaws({ ...MATE_IN_3, mateLength: 5 })).toMatchObject([{ kind: 'wrongLength' }]);
  });

  test('is reported when the solver runs out of nodes', () => {
    expect(tsumeFlaws(MATE_IN_3, 5)).toMatchObject([{ kind: 'unproved', severity: 'fault' }]);
  });

  test('names the move and the rule that it breaks', () => {
    const [{ message }] = tsumeFlaws(tsume('7nk/9/7G1/9/9/9/9/9/9 b P2r2b3g4s3n4l17p 1', 'P*1b'));

    expect(message).toBe('Move 1, P*1b, is illegal: it mates by a pawn drop.');
  });
});

describe('a departure that books allow', () => {
  test.each([
    ['lastMoveChoice', '4+R4/6ks1/4S1pp1/9/9/9/9/9/9 b Brb4g2s4n4l16p 1', 'B*2a'],
    ['promotionChoice', '7nk/8p/7S1/9/9/9/9/9/7L1 b 2r2b4g3s3n3l17p 1', '2c2b+'],
    ['futileInterposition', '6Bnl/8k/7p1/7b1/9/9/9/9/9 b Rr4g4s3n3l17p 1', 'R*3b'],
    ['needlessPiece', '8k/9/p7P/9/9/9/9/9/9 b G2r2b3g4s4n4l16p 1', 'G*1b'],
  ])('%s is the only flaw of %s', (kind, sfen, line) => {
    const labels = tsumeFlaws(tsume(sfen, line)).map((found) => `${found.kind} ${found.severity}`);

    expect(new Set(labels)).toEqual(new Set([`${kind} departure`]));
  });

  test('is found when only a futile interposition makes the mate as long as its script', () => {
    const kinds = kindsOf('8n/6Sp1/8k/9/6s+P1/6R2/9/9/9 b BGrb3g2s3n4l16p 1', 'G*1d 1c1b B*2a');

    expect(kinds).toContain('futileInterposition');
  });

  test('lists the other mating moves', () => {
    const [{ alternatives }] = tsumeFlaws(
      tsume('4+R4/6ks1/4S1pp1/9/9/9/9/9/9 b Brb4g2s4n4l16p 1', 'B*2a'),
    );

    expect(alternatives).toEqual(['5c4b+']);
  });
});
