import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import { countCharacters, LIMITS } from './limits';

export const dailyLevelSchema = z.enum(['beginner', 'advanced']);
export type DailyLevel = z.infer<typeof dailyLevelSchema>;

/** The settings that follow a user to every device. */
export const settingsSchema = z.object({
  dailyLevel: dailyLevelSchema,
  soundOn: z.boolean(),
  showCoords: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const userSchema = settingsSchema.extend({
  id: idSchema,
  /** Null when a platform account shares no address. */
  email: z.string().nullable(),
  createdAt: instantSchema,
  deletionRequestedAt: instantSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

/** NFKC turns the full-width letters of a Japanese keyboard into plain ones. */
const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter a valid e-mail address').max(LIMITS.emailLength));

const passwordSchema = z.string().refine((password) => {
  const length = countCharacters(password);
  return length >= LIMITS.passwordMinLength && length <= LIMITS.passwordMaxLength;
}, `A password has ${LIMITS.passwordMinLength} to ${LIMITS.passwordMaxLength} characters`);

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

const providerSchema = z.enum(['apple', 'google']);
export type Provider = z.infer<typeof providerSchema>;

export const nonceSchema = z.object({ nonce: z.string().min(1).max(200) });

export const platformCredentialsSchema = nonceSchema.extend({
  provider: providerSchema,
  identityToken: z.string().min(1).max(8192),
});
export type PlatformCredentials = z.infer<typeof platformCredentialsSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;
