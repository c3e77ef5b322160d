import Constants from 'expo-constants';
import { z } from 'zod';

const buildSettingsSchema = z.object({
  apiUrl: z.string(),
  termsUrl: z.string(),
  privacyUrl: z.string(),
  /** Empty turns Google sign-in off. */
  googleWebClientId: z.string(),
  /** Empty turns crash reports off. */
  sentryDsn: z.string(),
});

/** What app.config.js took from the environment of a production build. */
export const buildSettings = buildSettingsSchema.parse(Constants.expoConfig?.extra);
