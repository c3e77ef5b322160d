import {
  LIMITS,
  memoSchema,
  noteItemId,
  noteNameSchema,
  stampAfter,
  type NoteCollection,
  type NoteItem,
} from '@atamakin/models';
import type { Device } from '../device';
import type { Records } from './records';

export type CreateNoteResult = { status: 'created'; note: NoteCollection } | { status: 'limit' };

/** `gone` means that the note was deleted meanwhile, perhaps on another device. */
export type AddItemResult =
  { status: 'added'; item: NoteItem } | { status: 'duplicate' | 'limit' | 'gone' };

type ItemText = Pick<NoteItem, 'tag' | 'memo'>;

/**
 * Each action shows in the snapshots before it returns. Forms check names and memos with the
 * shared schemas first: text that fails them throws here. Editing what is gone does nothing.
 */
export interface NoteActions {
  createNote(name: string): CreateNoteResult;
  renameNote(noteId: string, name: string): void;
  deleteNote(noteId: string): void;
  /** Takes every note's id, in the new order. */
  reorderNotes(noteIds: readonly string[]): void;
}

export interface NoteItemActions {
  addItem(noteId: string, item: ItemText & { problemId: string }): AddItemResult;
  editItem(itemId: string, changes: Partial<ItemText>): void;
  removeItem(itemId: string): void;
}

export function createNoteActions(
  records: Records,
  device: Device,
  commit: () => unknown,
): NoteActions {
  const table = records.tables.noteCollections;

  function edit(id: string, changesTo: (note: NoteCollection) => Partial<NoteCollection>): void {
    const note = table.get(id)?.row;
    if (note?.deletedAt === null)
      table.put({ row: { ...note, ...changesTo(note) }, synced: false });
  }

  return {
    createNote(name) {
      const { collections } = records.store.getState().notes;
      if (collections.length >= LIMITS.noteCollections) return { status: 'limit' };
      const now = device.now().toISOString();
      const note: NoteCollection = {
        id: device.newId(),
        name: noteNameSchema.parse(name),
        sortOrder: placeAfter(collections),
        createdAt: now,
        updatedAt: now,
        movedAt: null,
        deletedAt: null,
      };
      table.put({ row: note, synced: false });
      commit();
      return { status: 'created', note };
    },

    renameNote(noteId, name) {
      edit(noteId, (note) => ({
        name: noteNameSchema.parse(name),
        updatedAt: stampAfter(note.updatedAt, device.now()),
      }));
      commit();
    },

    deleteNote(noteId) {
      edit(noteId, (note) => ({ name: '', deletedAt: stampAfter(note.updatedAt, device.now()) }));
      records.dropItemsOfDeletedNotes();
      commit();
    },

    reorderNotes(noteIds) {
      // Every note is stamped, moved or not, so that the later of two devices' orders wins whole.
      noteIds.forEach((id, sortOrder) => {
        edit(id, (note) => ({ sortOrder, movedAt: stampAfter(note.movedAt, device.now()) }));
      });
      commit();
    },
  };
}

export function createNoteItemActions(
  records: Records,
  device: Device,
  commit: () => unknown,
): NoteItemActions {
  const { noteCollections, noteItems } = records.tables;

  function save(row: NoteItem): NoteItem {
    noteItems.put({ row, synced: false });
    commit();
    return row;
  }

  return {
    addItem(noteId, { problemId, tag, memo }) {
      if (noteCollections.get(noteId)?.row.deletedAt !== null) return { status: 'gone' };
      // Not found by its derived id, since another client may have given the item any id.
      const earlier = noteItems
        .filter((item) => item.noteCollectionId === noteId && item.problemId === problemId)
        .at(0);
      if (earlier?.deletedAt === null) return { status: 'duplicate' };
      const items = records.store.getState().notes.itemsOf(noteId);
      if (items.length >= LIMITS.itemsPerNote) return { status: 'limit' };
      const stamp = stampAfter(earlier?.updatedAt ?? null, device.now());
      const item = save({
        id: earlier?.id ?? noteItemId(noteId, problemId),
        noteCollectionId: noteId,
        problemId,
        tag,
        memo: memoSchema.parse(memo),
        sortOrder: placeAfter(items),
        addedAt: stamp,
        updatedAt: stamp,
        deletedAt: null,
      });
      return { status: 'added', item };
    },

    editItem(itemId, changes) {
      const item = noteItems.get(itemId)?.row;
      if (item?.deletedAt !== null) return;
      const { tag = item.tag, memo = item.memo } = changes;
      const updatedAt = stampAfter(item.updatedAt, device.now());
      save({ ...item, tag, memo: memoSchema.parse(memo), updatedAt });
    },

    removeItem(itemId) {
      const item = noteItems.get(itemId)?.row;
      if (item?.deletedAt !== null) return;
      const stamp = stampAfter(item.updatedAt, device.now());
      save({ ...item, memo: '', updatedAt: stamp, deletedAt: stamp });
    },
  };
}

function placeAfter(rows: readonly { sortOrder: number }[]): number {
  return (rows.at(-1)?.sortOrder ?? -1) + 1;
}
