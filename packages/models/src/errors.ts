import { z } from 'zod';

const errorCodeSchema = z.enum([
  'invalid',
  'badCredentials',
  'emailTaken',
  'signedOut',
  'locked',
  'notFound',
  'tooLarge',
  'throttled',
  'proofRefused',
  'proofInUse',
  'unavailable',
  'serverError',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** The body of every refusal. The app words its own message from `code`. */
export const errorBodySchema = z.object({ code: errorCodeSchema, message: z.string() });
export type ErrorBody = z.infer<typeof errorBodySchema>;
