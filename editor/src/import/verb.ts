import { existsSync } from 'node:fs';
import { parse as parsePath } from 'node:path';
import type { Collection } from '@atamakin/models';
import { InputError } from '../input-error';
import { buildCollection, type CollectionHeading } from '../library/collection';
import { formatCollection, writeCollectionFile } from '../library/collection-file';
import { importProblems } from './import-problems';

export interface ImportOptions extends Pick<Collection, 'kind' | 'origin' | 'sortOrder'> {
  out?: string;
  title?: string;
  theme?: string;
  free?: boolean;
}

/** Writes all of the problems or none, since a gap would give the later ones wrong numbers. */
export async function importFiles(files: string[], options: ImportOptions): Promise<void> {
  const { out, title, kind } = options;
  if (title?.trim() === '') throw new InputError('--title is blank');
  if (out && existsSync(out)) throw new InputError(`${out}: already exists; move it away first`);

  const { drafts, remarks, failures } = await importProblems(files, kind);
  if (failures.length > 0) throw new InputError([...failures, 'Nothing was written.'].join('\n'));
  for (const remark of remarks) console.error(remark);

  // Two books often share file names, so an untitled one is known by its first position.
  const name = `imported/${title ?? drafts[0].sfen}`;
  const collection = buildCollection(name, headingOf(files, options), drafts);
  if (out) {
    writeCollectionFile(out, collection);
    console.error(`Problems written to ${out}: ${drafts.length}`);
  } else {
    process.stdout.write(formatCollection(collection));
  }
}

function headingOf(files: string[], options: ImportOptions): CollectionHeading {
  return {
    kind: options.kind,
    origin: options.origin,
    title: options.title ?? parsePath(options.out ?? files[0]).name,
    theme: options.theme ?? null,
    premium: !options.free,
    sortOrder: options.sortOrder,
    listed: true,
    translations: {},
  };
}
