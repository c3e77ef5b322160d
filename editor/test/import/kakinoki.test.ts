import { expect, test } from 'vitest';
import { DEFLECTION } from '../support/content';
import { fixtureText } from '../support/files';
import { recordOf } from '../support/import';

const KIF = fixtureText('deflection.kifu');
const KI2 = fixtureText('deflection.ki2');
const GOTE_FIRST = fixtureText('gote-first.ki2');
const RECORD = {
  sfen: DEFLECTION.sfen,
  moves: DEFLECTION.solution,
  comments: ['角を捨てて、銀を２二から遠ざけます。', '頭金までの３手詰です。'],
};

test.each([
  ['１二角打', '12角打'],
  ['１二角打', '１２角打'],
  ['１二角打', '１二角'],
  ['１二角打', '☗１二角打'],
  ['同　銀(11)', '同銀'],
  ['同　銀(11)', '１二銀(11)'],
  ['   2 ', '2. '],
  ['00:00:01)', '00:00:01)+'],
  ['詰み', '投了'],
  ['*頭金', '＊頭金'],
  ['手数--', '手合割：平手\n手数--'],
  ['手合割：平手', '変化：あり\n3 手詰の問題'],
])('reads a KIF with %j written as %j', (usual, typed) => {
  expect(recordOf(KIF.replace(usual, typed))).toEqual(RECORD);
});

test.each([
  ['▲１二角', '正解：▲１二角'],
  ['同　銀', '１二同銀'],
  ['    ▲', '、▲'],
  ['    ▲', ' '],
  ['▲２二金', '▲２二金まで３手詰'],
])('reads a KI2 with %j written as %j', (usual, typed) => {
  expect(recordOf(KI2.replace(usual, typed))).toEqual(RECORD);
});

test.each(['先手の持駒:角金', '先手持ち駒：角1、金一', '攻方持駒：角 金', '持駒　角・金'])(
  "reads the attacker's hand written %s",
  (typed) => {
    expect(recordOf(KI2.replace('先手の持駒：角　金', typed))).toEqual(RECORD);
  },
);

test.each(['玉方持駒：残り駒全部', '後手の持駒：飛2 角 金3 銀2 桂4 香3 歩18'])(
  "reads the defender's hand written %s",
  (typed) => {
    expect(recordOf(KI2.replace('後手の持駒：残り全部', typed))).toEqual(RECORD);
  },
);

test.each([
  ['成', '2c2b+'],
  ['不成', '2c2b'],
  ['成らず', '2c2b'],
  ['生', '2c2b'],
])('reads ２二銀%s as %s', (word, usi) => {
  expect(recordOf(KI2.replace('２二金', `２二銀${word}`)).moves.at(-1)).toBe(usi);
});

test.each([
  ['KIF', `${KIF}\n変化：2手\n   2 同　玉(21)\n*これは変化です。`],
  ['KI2', `${KI2}\n変化：3手\n▲２二銀成`],
])('leaves the variations of a %s out', (_, text) => {
  expect(recordOf(text)).toEqual(RECORD);
});

test.each([
  ['a 後手番 line', GOTE_FIRST],
  ['a 手番 field', GOTE_FIRST.replace('後手番', '手番：後手').replace('△', '')],
  ['the first mark', GOTE_FIRST.replace('後手番', '')],
])('knows from %s that gote moves first', (_, text) => {
  expect(recordOf(text)).toMatchObject({ sfen: '9/9/9/9/9/9/4p4/9/4K4 w g 1', moves: ['G*5h'] });
});

test.each([
  ['角　金', '角　釜', 'The hand "先手の持駒:角 釜" cannot be read.'],
  ['後手の持駒', '持駒', 'One side has two hands.'],
  ['v香v玉', 'v番v玉', 'is not nine squares and a rank.'],
  ['|九', '|八', 'with the rows 一 to 九 in order.'],
  ['２二金', '２二釜', '"▲2二釜" is not a move.'],
  ['▲２二金', '▲２二金が好手', '"が好手" is not a move.'],
  ['同　銀', '同　玉(11)', "Move 2, 同玉(11), fits none of gote's pieces"],
  ['△同　銀', '▲同　銀', "Move 2, 同銀, is marked sente's on gote's turn."],
  ['まで3手詰', '4 千日手', 'It ends in 千日手, so it is not a problem.'],
])('refuses %s written as %s', (usual, typed, cause) => {
  expect(() => recordOf(KI2.replace(usual, typed))).toThrow(cause);
});

test('refuses two problems pasted into one file', () => {
  expect(() => recordOf(KIF + KIF)).toThrow('A file holds one board');
});

test('refuses a game without a diagram', () => {
  expect(() => recordOf('手合割：平手\n1 ７六歩(77)')).toThrow('It has no board diagram');
});
