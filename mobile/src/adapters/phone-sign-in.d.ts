import type { PlatformSignIn } from './platform-sign-in';

/** Written once for each platform, because Google's native module is linked on Android only. */
export const phoneSignIn: PlatformSignIn | null;
