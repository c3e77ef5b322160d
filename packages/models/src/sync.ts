import { z } from 'zod';
import { noteCollectionSchema, noteItemSchema } from './notes';
import { attemptSchema, sessionSchema } from './practice';

const recordBatchSchema = z.object({
  attempts: z.array(attemptSchema),
  sessions: z.array(sessionSchema),
  noteCollections: z.array(noteCollectionSchema),
  noteItems: z.array(noteItemSchema),
});
export type RecordBatch = z.infer<typeof recordBatchSchema>;
export type RecordKind = keyof RecordBatch;
export type RecordOf<Kind extends RecordKind> = RecordBatch[Kind][number];

/** Parents come before the rows that refer to them. Records are stored and sent in this order. */
export const RECORD_KINDS = ['sessions', 'attempts', 'noteCollections', 'noteItems'] as const;

const uncheckedRowsSchema = z.array(z.unknown()).default([]);

/** The server checks each row on its own, so that a bad one never blocks the rest. */
export const uploadSchema = z.object({
  attempts: uncheckedRowsSchema,
  sessions: uncheckedRowsSchema,
  noteCollections: uncheckedRowsSchema,
  noteItems: uncheckedRowsSchema,
});
export type Upload = z.infer<typeof uploadSchema>;

const refusalSchema = z.enum([
  'invalid',
  'notYours',
  'unknownContent',
  'unknownParent',
  'tooManyNotes',
  'noteFull',
]);
export type Refusal = z.infer<typeof refusalSchema>;

const verdictSchema = z.discriminatedUnion('status', [
  z.object({ id: z.string(), status: z.literal('saved') }),
  z.object({
    id: z.string().nullable(),
    status: z.literal('refused'),
    reason: refusalSchema,
    message: z.string(),
  }),
]);
export type Verdict = z.infer<typeof verdictSchema>;

/** One verdict for each uploaded row, in the order sent. */
export const verdictsSchema = z.record(recordBatchSchema.keyof(), z.array(verdictSchema));
export type Verdicts = z.infer<typeof verdictsSchema>;

/** One page of a pull. The next page is asked for with `after=cursor`. */
export const changesSchema = recordBatchSchema.extend({ cursor: z.int(), more: z.boolean() });
export type Changes = z.infer<typeof changesSchema>;
