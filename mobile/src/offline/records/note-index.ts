import type { NoteCollection, NoteItem } from '@atamakin/models';
import { compareText, Groups, SortedRows } from './groups';
import type { TableIndex } from './table';

/** The user's notes, without what was deleted. Any change makes a new object. */
export interface Notes {
  /** In the user's order. */
  collections: readonly NoteCollection[];
  /** In the order added. The same array until one of this note's items changes. */
  itemsOf(noteId: string): readonly NoteItem[];
  /** The problem's item in each note that holds it. */
  itemsWith(problemId: string): readonly NoteItem[];
  isNoted(problemId: string): boolean;
  /** Every problem that is in a note. */
  problemIds(): string[];
}

type NoteRow = NoteCollection | NoteItem;

/** Two devices can give out one `sortOrder`. The id settles it, the same way on both. */
function inUserOrder(a: NoteRow, b: NoteRow): number {
  return a.sortOrder - b.sortOrder || compareText(a.id, b.id);
}

export class NoteIndex {
  private readonly notes = new SortedRows<NoteCollection>(inUserOrder);
  private readonly byNote = new Groups<NoteItem>(inUserOrder);
  private readonly byProblem = new Groups<NoteItem>(inUserOrder);
  private view: Notes | undefined;

  readonly ofCollections: TableIndex<NoteCollection> = {
    add: (note) => this.changeNote('add', note),
    remove: (note) => this.changeNote('remove', note),
  };

  readonly ofItems: TableIndex<NoteItem> = {
    add: (item) => this.changeItem('add', item),
    remove: (item) => this.changeItem('remove', item),
  };

  snapshot(): Notes {
    this.view ??= {
      collections: this.notes.snapshot(),
      itemsOf: (noteId) => this.byNote.get(noteId),
      itemsWith: (problemId) => this.byProblem.get(problemId),
      isNoted: (problemId) => this.byProblem.has(problemId),
      problemIds: () => this.byProblem.keys(),
    };
    return this.view;
  }

  private changeNote(change: 'add' | 'remove', note: NoteCollection): void {
    if (note.deletedAt !== null) return;
    this.notes[change](note);
    this.view = undefined;
  }

  private changeItem(change: 'add' | 'remove', item: NoteItem): void {
    if (item.deletedAt !== null) return;
    this.byNote[change](item.noteCollectionId, item);
    this.byProblem[change](item.problemId, item);
    this.view = undefined;
  }
}
