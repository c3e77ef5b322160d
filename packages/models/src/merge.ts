/**
 * How two versions of one record become one. The server and every device use these functions, and
 * each gives the same result whichever version arrives first, so all copies end up equal.
 */
import type { NoteCollection, NoteItem } from './notes';
import type { Session } from './practice';

/** Ranks start with the stamp. What follows it only breaks ties, the same way everywhere. */
function higher<Row>(a: Row, b: Row, rank: (row: Row) => string): Row {
  return rank(b) > rank(a) ? b : a;
}

/** The later name and the later place win, each on its own. A deletion is final. */
export function mergeNoteCollections(a: NoteCollection, b: NoteCollection): NoteCollection {
  const { createdAt } = higher(a, b, (note) => note.createdAt);
  const { name, updatedAt } = higher(a, b, (note) => `${note.updatedAt} ${note.name}`);
  const { sortOrder, movedAt } = higher(a, b, (note) => `${note.movedAt ?? ''} ${note.sortOrder}`);
  const { deletedAt } = higher(a, b, (note) => note.deletedAt ?? '');
  const keptName = deletedAt === null ? name : '';
  return { id: a.id, name: keptName, sortOrder, createdAt, updatedAt, movedAt, deletedAt };
}

/** The later edit wins. A removed item keeps no memo, and a later add brings it back. */
export function mergeNoteItems(a: NoteItem, b: NoteItem): NoteItem {
  const winner = higher(a, b, (item) =>
    [item.updatedAt, item.deletedAt, item.tag, item.sortOrder, item.addedAt, item.memo].join(' '),
  );
  return winner.deletedAt === null ? winner : { ...winner, memo: '' };
}

/** Only the device that runs a session writes it, and an ended session never changes. */
export function mergeSessions(stored: Session, incoming: Session): Session {
  return stored.state === 'running' ? incoming : stored;
}

/** The stamp for an edit: now, or just after the edited version when this clock is behind it. */
export function stampAfter(previous: string | null, now: Date): string {
  const earliest = previous === null ? 0 : Date.parse(previous) + 1;
  return new Date(Math.max(earliest, now.getTime())).toISOString();
}
