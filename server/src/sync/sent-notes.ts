/** Notes as a client may send them: without the finer stamps, the last write still wins. */
import { instantSchema, noteCollectionSchema, noteItemSchema } from '@atamakin/models';
import { z } from 'zod';

const END_OF_TIME = '9999-12-31T23:59:59.999Z';

/** Without `movedAt`, `updatedAt` dates the note's place as well as its name. */
export const sentNoteSchema = z
  .looseObject({})
  .transform((note): unknown => ({ movedAt: note.updatedAt, ...note }))
  .pipe(noteCollectionSchema);

/** Without `updatedAt`, an item is dated on arrival, as any stamp from the future is. */
export const sentItemSchema = noteItemSchema.extend({
  updatedAt: instantSchema.default(END_OF_TIME),
});
