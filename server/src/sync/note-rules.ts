import {
  LIMITS,
  mergeNoteCollections,
  mergeNoteItems,
  stampAfter,
  type NoteCollection,
  type NoteItem,
} from '@atamakin/models';
import { slotOf, type Draft } from './draft';
import { REFUSALS, type RowRefusal } from './refusals';

export function applyNote(draft: Draft, sent: NoteCollection): RowRefusal | undefined {
  if (draft.foreignIds.has(sent.id)) return REFUSALS.notYours;
  const stored = draft.noteCollections.get(sent.id);
  const clamped = {
    ...sent,
    updatedAt: clamp(sent.updatedAt, stored?.updatedAt, draft.now),
    movedAt: sent.movedAt && clamp(sent.movedAt, stored?.movedAt, draft.now),
  };
  const merged = mergeNoteCollections(stored ?? clamped, clamped);

  const added = countOf(merged) - countOf(stored);
  if (added > 0 && draft.noteCount >= LIMITS.noteCollections) return REFUSALS.tooManyNotes;
  draft.noteCount += added;
  draft.noteCollections.accept(sent, merged);
}

export function applyNoteItem(draft: Draft, sent: NoteItem): RowRefusal | undefined {
  const { foreignIds } = draft;
  if (foreignIds.has(sent.id) || foreignIds.has(sent.noteCollectionId)) return REFUSALS.notYours;
  const note = draft.noteCollections.get(sent.noteCollectionId);
  if (!note) return REFUSALS.unknownNote;
  // Answered as saved: the sender drops the item too when it pulls the note's deletion.
  if (note.deletedAt !== null) return undefined;
  if (!draft.problemIds.has(sent.problemId)) return REFUSALS.unknownProblem;

  const stored = draft.noteItems.get(sent.id);
  if (stored && slotOf(stored) !== slotOf(sent)) return REFUSALS.itemMoved;
  if (!stored && draft.takenSlots.has(slotOf(sent))) return REFUSALS.alreadyNoted;
  const clamped = { ...sent, updatedAt: clamp(sent.updatedAt, stored?.updatedAt, draft.now) };
  const merged = mergeNoteItems(stored ?? clamped, clamped);

  const added = countOf(merged) - countOf(stored);
  const itemCount = draft.itemCounts.get(note.id) ?? 0;
  if (added > 0 && itemCount >= LIMITS.itemsPerNote) return REFUSALS.noteFull;
  draft.itemCounts.set(note.id, itemCount + added);
  draft.takenSlots.add(slotOf(sent));
  draft.noteItems.accept(sent, merged);
}

/**
 * Brings a future stamp back to now, so that a fast clock cannot outrank later edits. It still
 * ends up after the stored stamp, which a server with a slightly faster clock may have written.
 */
function clamp(stamp: string, storedStamp: string | null | undefined, now: Date): string {
  const latest = stampAfter(storedStamp ?? null, now);
  return stamp > latest ? latest : stamp;
}

/** What a row counts for against a limit. */
function countOf(row: NoteCollection | NoteItem | undefined): number {
  return row?.deletedAt === null ? 1 : 0;
}
