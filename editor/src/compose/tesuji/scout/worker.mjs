// A worker thread does not inherit the main thread's TypeScript loader, so it registers its own.
import { register } from 'tsx/esm/api';

register();

export const { scoutGame } = await import('./scout.ts');
