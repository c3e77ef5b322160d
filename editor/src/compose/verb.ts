import { fileURLToPath } from 'node:url';

export interface ComposeOptions {
  seed: number;
  workers: number;
  /** Keeps finished work, so that a stopped run can be taken up again. */
  workDir: string;
}

const DEFAULT_WORK_DIR = fileURLToPath(new URL('../../../.cache/compose', import.meta.url));

export async function compose(
  kind: 'tsume' | 'tesuji',
  given: Omit<ComposeOptions, 'workDir'> & Partial<ComposeOptions>,
): Promise<void> {
  const options = { workDir: DEFAULT_WORK_DIR, ...given };
  if (kind === 'tsume') await (await import('./tsume/compose')).composeTsume(options);
  else await (await import('./tesuji/compose')).composeTesuji(options);
}
