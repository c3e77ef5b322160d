import type { CollectionKind } from '@atamakin/models';
import { mapOnAllCores } from '../cores/on-all-cores';
import { InputError, messageOf } from '../input-error';
import type { ProblemDraft } from '../library/collection';
import { readBytes } from '../text-file';
import { draftOrRefuse } from './draft';
import { entriesOf, type Entry } from './entries';
import type { ProblemRecord } from './record';

const MAX_MEGABYTES = 1;

/** Each remark and failure starts with the file, and the line or record, that it is about. */
export interface Imported {
  drafts: ProblemDraft[];
  remarks: string[];
  failures: string[];
}

interface Read {
  records: { label: string; record: ProblemRecord }[];
  failures: string[];
}

/** Reads the files in natural order, 2 before 10. One bad problem never hides another's message. */
export async function importProblems(files: string[], kind: CollectionKind): Promise<Imported> {
  const read = files.toSorted(new Intl.Collator('en', { numeric: true }).compare).map(readRecords);
  const tasks = read.flatMap(({ records }) => records).map((found) => ({ ...found, kind }));
  const outcomes = await mapOnAllCores('Importing', tasks, draftOrRefuse);

  const drafts: ProblemDraft[] = [];
  const remarks: string[] = [];
  const failures = read.flatMap((file) => file.failures);
  const labelBySfen = new Map<string, string>();
  outcomes.forEach((outcome, index) => {
    const { label } = tasks[index];
    if ('refusal' in outcome) {
      failures.push(`${label}: ${outcome.refusal}`);
    } else if (labelBySfen.has(outcome.draft.sfen)) {
      failures.push(
        `${label}: It has the same position as ${labelBySfen.get(outcome.draft.sfen)}.`,
      );
    } else {
      labelBySfen.set(outcome.draft.sfen, label);
      drafts.push(outcome.draft);
      remarks.push(...outcome.remarks.map((remark) => `${label}: ${remark}`));
    }
  });
  return { drafts, remarks, failures };
}

function readRecords(file: string): Read {
  let entries: Entry[];
  try {
    entries = entriesInFile(file);
  } catch (error) {
    return { records: [], failures: [messageOf(error)] };
  }
  const found: Read = { records: [], failures: [] };
  for (const { label, read } of entries) {
    try {
      found.records.push({ label, record: read() });
    } catch (error) {
      found.failures.push(`${label}: ${messageOf(error)}`);
    }
  }
  return found;
}

function entriesInFile(file: string): Entry[] {
  const entries = entriesOf(file, readBytes(file, MAX_MEGABYTES));
  if (entries.length === 0) {
    throw new InputError(`${file}: holds no KIF, KI2, CSA or SFEN position`);
  }
  return entries;
}
