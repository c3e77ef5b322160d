import { z } from 'zod';
import { InputError } from '../input-error';

const MOST_FAULTS_SHOWN = 10;

/** Parses what a file holds, or throws an InputError with a line for each faulty field. */
export function parseFields<Fields>(
  schema: z.ZodType<Fields>,
  value: unknown,
  path: string,
): Fields {
  const result = schema.safeParse(value);
  if (!result.success) throw new InputError(faultLines(result.error, path).join('\n'));

  // A misspelt field that has a default would otherwise be lost without a word.
  for (const field of new Set(droppedFields(value, result.data))) {
    console.error(`${path}: the field "${field}" is unknown, and is ignored`);
  }
  return result.data;
}

function faultLines({ issues }: z.ZodError, path: string): string[] {
  const lines = issues
    .slice(0, MOST_FAULTS_SHOWN)
    .map((issue) => [path, z.core.toDotPath(issue.path), issue.message].filter(Boolean).join(': '));
  if (issues.length > lines.length) lines.push(`${path}: and ${issues.length - lines.length} more`);
  return lines;
}

function* droppedFields(given: unknown, parsed: unknown): Generator<string> {
  if (!isObject(given) || !isObject(parsed)) return;
  for (const field of Object.keys(given)) {
    if (!(field in parsed)) yield field;
    else if (isObject(given[field])) yield* droppedFields(given[field], parsed[field]);
  }
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
