import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  mergeNoteCollections,
  mergeNoteItems,
  mergeSessions,
  stampAfter,
  type NoteCollection,
  type NoteItem,
  type Session,
} from '../src';

const [EARLY, MIDDLE, LATE] = ['01', '02', '03'].map((day) => `2030-01-${day}T00:00:00.000Z`);
const RUNS = { seed: 1, numRuns: 1000 };

// Few values, so that ties are common.
const stamp = fc.constantFrom(EARLY, MIDDLE, LATE);
const optionalStamp = fc.option(stamp, { freq: 2 });
const sortOrder = fc.constantFrom(-1, 2, 10);
const text = fc.constantFrom('a', 'a b', '金');

const anyNote = fc.record({
  id: fc.constant('note'),
  name: text,
  sortOrder,
  createdAt: stamp,
  updatedAt: stamp,
  movedAt: optionalStamp,
  deletedAt: optionalStamp,
});

const anyItem = fc.record({
  id: fc.constant('item'),
  noteCollectionId: fc.constant('note'),
  problemId: fc.constant('problem'),
  tag: fc.constantFrom('strong', 'weak'),
  memo: text,
  sortOrder,
  addedAt: stamp,
  updatedAt: stamp,
  deletedAt: optionalStamp,
});

function testMergeLaws<Row>(anyRow: fc.Arbitrary<Row>, merge: (a: Row, b: Row) => Row) {
  test('gives the same result whichever version arrives first', () => {
    fc.assert(
      fc.property(anyRow, anyRow, (a, b) => {
        expect(merge(a, b)).toEqual(merge(b, a));
      }),
      RUNS,
    );
  });

  test('gives the same result whichever two of three meet first', () => {
    fc.assert(
      fc.property(anyRow, anyRow, anyRow, (a, b, c) => {
        expect(merge(merge(a, b), c)).toEqual(merge(a, merge(b, c)));
      }),
      RUNS,
    );
  });

  test('is not changed by a version that arrives again', () => {
    fc.assert(
      fc.property(anyRow, anyRow, (a, b) => {
        expect(merge(merge(a, b), a)).toEqual(merge(a, b));
      }),
      RUNS,
    );
  });
}

describe('mergeNoteCollections', () => {
  const note: NoteCollection = {
    id: 'note',
    name: 'Silvers',
    sortOrder: 0,
    createdAt: EARLY,
    updatedAt: EARLY,
    movedAt: null,
    deletedAt: null,
  };

  testMergeLaws(anyNote, mergeNoteCollections);

  test('keeps both a rename and a later move', () => {
    const merged = mergeNoteCollections(
      { ...note, name: 'Golds', updatedAt: MIDDLE },
      { ...note, sortOrder: 3, movedAt: LATE },
    );

    expect(merged).toMatchObject({ name: 'Golds', sortOrder: 3 });
  });

  test('keeps a deletion against a later rename', () => {
    const merged = mergeNoteCollections(
      { ...note, deletedAt: MIDDLE },
      { ...note, updatedAt: LATE },
    );

    expect(merged).toMatchObject({ name: '', deletedAt: MIDDLE });
  });
});

describe('mergeNoteItems', () => {
  const item: NoteItem = {
    id: 'item',
    noteCollectionId: 'note',
    problemId: 'problem',
    tag: 'weak',
    memo: 'Count first',
    sortOrder: 0,
    addedAt: EARLY,
    updatedAt: EARLY,
    deletedAt: null,
  };
  const removed = { ...item, updatedAt: MIDDLE, deletedAt: MIDDLE };

  testMergeLaws(anyItem, mergeNoteItems);

  test('erases the memo when a removal wins', () => {
    expect(mergeNoteItems(item, removed)).toEqual({ ...removed, memo: '' });
  });

  test('lets a later add undo a removal', () => {
    expect(mergeNoteItems(removed, { ...item, updatedAt: LATE }).deletedAt).toBeNull();
  });
});

test.each([
  ['running', 'finished', 'finished'],
  ['finished', 'running', 'finished'],
  ['abandoned', 'finished', 'abandoned'],
])('a session stored as %s and sent as %s is %s', (stored, sent, state) => {
  expect(mergeSessions({ state: stored } as Session, { state: sent } as Session)).toEqual({
    state,
  });
});

describe('stampAfter', () => {
  test.each([null, EARLY])('is now for a version stamped %s', (previous) => {
    expect(stampAfter(previous, new Date(MIDDLE))).toBe(MIDDLE);
  });

  test('is just after the edited version when the clock is behind it', () => {
    expect(stampAfter(LATE, new Date(EARLY))).toBe('2030-01-03T00:00:00.001Z');
  });
});
