import { setImmediate } from 'node:timers/promises';
import type { CollectionKind } from '@atamakin/models';
import { InputError, messageOf } from '../input-error';
import type { ProblemDraft } from '../library/collection';
import { withProgress } from '../progress';
import { readBytes } from '../text-file';
import { draftProblem } from './draft';
import { entriesOf, type Entry } from './entries';

const MAX_MEGABYTES = 1;

/** Each remark and failure starts with the file, and the line or record, that it is about. */
export interface Imported {
  drafts: ProblemDraft[];
  remarks: string[];
  failures: string[];
}

/** Reads the files in natural order, 2 before 10. One bad problem never hides another's message. */
export async function importProblems(files: string[], kind: CollectionKind): Promise<Imported> {
  const entries: Entry[] = [];
  const unread: string[] = [];
  for (const file of files.toSorted(new Intl.Collator('en', { numeric: true }).compare)) {
    try {
      entries.push(...entriesInFile(file));
    } catch (error) {
      unread.push(messageOf(error));
    }
  }
  const imported = await withProgress('Importing', entries.length, (advance) =>
    draftEntries(entries, kind, advance),
  );
  return { ...imported, failures: [...unread, ...imported.failures] };
}

function entriesInFile(file: string): Entry[] {
  const entries = entriesOf(file, readBytes(file, MAX_MEGABYTES));
  if (entries.length === 0) {
    throw new InputError(`${file}: holds no KIF, KI2, CSA or SFEN position`);
  }
  return entries;
}

async function draftEntries(
  entries: Entry[],
  kind: CollectionKind,
  advance: (steps: number) => void,
): Promise<Imported> {
  const imported: Imported = { drafts: [], remarks: [], failures: [] };
  const labelBySfen = new Map<string, string>();
  for (const { label, read } of entries) {
    try {
      const { draft, remarks } = draftProblem(read(), kind);
      const earlier = labelBySfen.get(draft.sfen);
      if (earlier) throw new Error(`It has the same position as ${earlier}.`);
      labelBySfen.set(draft.sfen, label);
      imported.drafts.push(draft);
      imported.remarks.push(...remarks.map((remark) => `${label}: ${remark}`));
    } catch (error) {
      imported.failures.push(`${label}: ${messageOf(error)}`);
    }
    advance(1);
    // The progress bar is drawn by a timer, which needs a turn of the event loop.
    await setImmediate();
  }
  return imported;
}
