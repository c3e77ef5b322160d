import { fileURLToPath } from 'node:url';
import type { ComposeOptions } from './options';

const DEFAULT_WORK_DIR = fileURLToPath(new URL('../../../.cache/compose', import.meta.url));

export async function compose(
  kind: 'tsume' | 'tesuji',
  given: Omit<ComposeOptions, 'workDir'> & Partial<ComposeOptions>,
): Promise<void> {
  const options = { workDir: DEFAULT_WORK_DIR, ...given };
  if (kind === 'tsume') await (await import('./tsume/compose')).composeTsume(options);
  else await (await import('./tesuji/compose')).composeTesuji(options);
}
