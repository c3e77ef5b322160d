import { z } from 'zod';
import { countSchema, daySchema, idSchema, instantSchema } from './fields';

/** Records travel without `userId`, which the token gives, and `synced`, which a device keeps. */
export const attemptSchema = z.object({
  id: idSchema,
  problemId: idSchema,
  sessionId: idSchema.nullable().default(null),
  mode: z.enum(['normal', 'timeAttack', 'flash', 'daily', 'review']),
  result: z.enum(['correct', 'wrong', 'timeout', 'gaveUp']),
  timeMs: countSchema,
  createdAt: instantSchema,
  /** The local day on which today's daily board was opened. Null for any other attempt. */
  dailyDate: daySchema.nullable().default(null),
});
export type Attempt = z.infer<typeof attemptSchema>;
export type AttemptResult = Attempt['result'];

export const sessionSchema = z
  .object({
    id: idSchema,
    mode: z.enum(['timeAttack', 'flash']),
    collectionId: idSchema,
    order: z.enum(['sequential', 'random', 'unsolvedFirst']),
    answerSec: countSchema,
    displaySec: countSchema.nullable().default(null),
    total: countSchema,
    correct: countSchema,
    avgTimeMs: countSchema,
    startedAt: instantSchema,
    endedAt: instantSchema.nullable().default(null),
    state: z.enum(['running', 'finished', 'abandoned']),
  })
  .refine((session) => session.correct <= session.total, 'correct cannot exceed total');
export type Session = z.infer<typeof sessionSchema>;
export type DrillMode = Session['mode'];
export type DrillOrder = Session['order'];
