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
  if (result.success) return result.data;

  const { issues } = result.error;
  const lines = issues
    .slice(0, MOST_FAULTS_SHOWN)
    .map((issue) => [path, z.core.toDotPath(issue.path), issue.message].filter(Boolean).join(': '));
  if (issues.length > lines.length) lines.push(`${path}: and ${issues.length - lines.length} more`);
  throw new InputError(lines.join('\n'));
}
