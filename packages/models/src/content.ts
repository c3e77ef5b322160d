import { z } from 'zod';
import { dailyLevelSchema } from './account';
import { daySchema, idSchema, instantSchema } from './fields';

export const collectionKindSchema = z.enum(['tsume', 'tesuji']);
export type CollectionKind = z.infer<typeof collectionKindSchema>;

const collectionTextSchema = z.object({ title: z.string(), theme: z.string() }).partial();

export const collectionSchema = z.object({
  id: idSchema,
  kind: collectionKindSchema,
  origin: z.enum(['licensed', 'original']),
  title: z.string(),
  theme: z.string().nullable(),
  premium: z.boolean(),
  sortOrder: z.int(),
  problemCount: z.int(),
  /** False for the daily pools, which the Library leaves out. */
  listed: z.boolean(),
  /** Changes whenever the collection or one of its problems does. */
  version: z.int(),
  translations: z.object({ ja: collectionTextSchema.optional() }),
});
export type Collection = z.infer<typeof collectionSchema>;

const problemTextSchema = z
  .object({ instruction: z.string(), hint: z.string(), explanation: z.string() })
  .partial();

/** `sfen` and the moves are plain strings here, so that one malformed row spoils no other. */
export const problemSchema = z.object({
  id: idSchema,
  collectionId: idSchema,
  number: z.int(),
  sfen: z.string(),
  /** Null for tesuji. */
  mateLength: z.int().nullable(),
  instruction: z.string(),
  solution: z.array(z.string()),
  altFirstMoves: z.array(z.string()),
  hint: z.string().nullable(),
  explanation: z.string(),
  /** The techniques used, the most telling first. */
  motifs: z.array(z.string()),
  translations: z.object({ ja: problemTextSchema.optional() }),
});
export type Problem = z.infer<typeof problemSchema>;

/** A collection's problems without positions or answers: enough to show progress and locks. */
export const outlineSchema = z.object({
  collectionId: idSchema,
  version: z.int(),
  problems: z.array(problemSchema.pick({ id: true, number: true, mateLength: true, motifs: true })),
});
export type Outline = z.infer<typeof outlineSchema>;

/** The days around today, in UTC, whose daily problems the server gives out. */
export const DAILY_WINDOW = { daysBack: 8, daysAhead: 2 } as const;

export const dailyProblemSchema = z.object({
  date: daySchema,
  level: dailyLevelSchema,
  problemId: idSchema,
  problem: problemSchema,
});
export type DailyProblem = z.infer<typeof dailyProblemSchema>;

const columnTitleSchema = z.object({ title: z.string().optional() });

/** A column as the Lecture list shows it. It never carries the body. */
export const columnSummarySchema = z.object({
  id: idSchema,
  title: z.string(),
  premium: z.boolean(),
  publishedAt: instantSchema,
  /** The techniques that the column teaches. */
  motifs: z.array(z.string()),
  version: z.int(),
  translations: z.object({ ja: columnTitleSchema.optional() }),
});
export type ColumnSummary = z.infer<typeof columnSummarySchema>;

export const columnSchema = columnSummarySchema.extend({
  body: z.string(),
  translations: z.object({
    ja: columnTitleSchema.extend({ body: z.string().optional() }).optional(),
  }),
});
export type Column = z.infer<typeof columnSchema>;
