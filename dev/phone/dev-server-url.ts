import Constants from 'expo-constants';

/** The dev server runs beside the bundler, so a phone finds it at the host that served the app. */
export function devServerUrl(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT ?? '3000';
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:${port}`;
}
