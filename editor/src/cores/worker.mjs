// A worker thread does not inherit the main thread's TypeScript loader, so it registers its own.
import { register } from 'tsx/esm/api';

register();

export const { checkProblem } = await import('../check/problem.ts');
export const { draftOrRefuse } = await import('../import/draft.ts');
