import { v5 as uuidFromName } from 'uuid';
import { z } from 'zod';
import { idSchema, instantSchema, textSchema } from './fields';
import { countCharacters, LIMITS } from './limits';

export const noteNameSchema = textSchema
  .trim()
  .refine(
    (name) => name !== '' && countCharacters(name) <= LIMITS.noteNameLength,
    `A name has 1 to ${LIMITS.noteNameLength} characters`,
  );

export const memoSchema = textSchema.refine(
  (memo) => countCharacters(memo) <= LIMITS.memoLength,
  `A memo has at most ${LIMITS.memoLength} characters`,
);

export const noteTagSchema = z.enum(['strong', 'weak']);
export type NoteTag = z.infer<typeof noteTagSchema>;

export const noteCollectionSchema = z
  .object({
    id: idSchema,
    name: noteNameSchema.or(z.literal('')),
    sortOrder: z.int32(),
    createdAt: instantSchema,
    /** When the name last changed. */
    updatedAt: instantSchema,
    /** When `sortOrder` last changed. It has its own stamp so that a drag never undoes a rename. */
    movedAt: instantSchema.nullable().default(null),
    deletedAt: instantSchema.nullable().default(null),
  })
  .refine((note) => note.name !== '' || note.deletedAt !== null, 'Only a deleted note has no name');
export type NoteCollection = z.infer<typeof noteCollectionSchema>;

export const noteItemSchema = z.object({
  id: idSchema,
  noteCollectionId: idSchema,
  problemId: idSchema,
  tag: noteTagSchema,
  memo: memoSchema,
  sortOrder: z.int32(),
  addedAt: instantSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable().default(null),
});
export type NoteItem = z.infer<typeof noteItemSchema>;

const NOTE_ITEM_NAMESPACE = '6f1c0a52-7d0e-4b8f-9a36-2c5e8d41b7a9';

/** Two devices that add one problem to one note arrive at the same id, and so at one item. */
export function noteItemId(noteCollectionId: string, problemId: string): string {
  return uuidFromName(`${noteCollectionId}/${problemId}`, NOTE_ITEM_NAMESPACE);
}
