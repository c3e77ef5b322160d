import { existsSync } from 'node:fs';
import { parse as parsePath } from 'node:path';
import { daySchema, type Column } from '@atamakin/models';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';
import { InputError, messageOf } from '../input-error';
import { readTextFile } from '../text-file';
import { parseFields } from './fields';
import { columnIdOf } from './ids';

export type ColumnFile = Omit<Column, 'version'>;

const MAX_MEGABYTES = 1;
const FRONT_MATTER = /^---[ \t]*\n(.*?)\n---[ \t]*\n(.*)$/s;

/** YAML would take the rest of such a title for a comment. */
const UNQUOTED_HASH = /^title:\s*[^\s'"].*\s#/m;

const titleSchema = z.object({ title: z.string().trim().min(1) });

const headingSchema = titleSchema.extend({
  premium: z.boolean(),
  publishedAt: daySchema.or(
    z.iso.datetime({
      offset: true,
      error: 'Write it like 2027-01-31 or 2027-01-31T09:00:00+09:00',
    }),
  ),
  motifs: z.array(z.string()).default([]),
});

/** The path of a column's main file, given that file or its Japanese twin. */
export function mainColumnPath(path: string): string {
  return path.replace(/\.ja(\.md)$/i, '$1');
}

/** Reads `<name>.md` together with `<name>.ja.md`, when there is one. */
export function readColumnFile(path: string): ColumnFile {
  const { publishedAt, ...article } = readArticle(path, headingSchema);
  const japanesePath = path.replace(/\.md$/i, '.ja$&');
  return {
    ...article,
    id: columnIdOf(parsePath(path).name),
    publishedAt: new Date(publishedAt).toISOString(),
    translations: existsSync(japanesePath) ? { ja: readArticle(japanesePath, titleSchema) } : {},
  };
}

function readArticle<Heading>(
  path: string,
  schema: z.ZodType<Heading>,
): Heading & { body: string } {
  const text = readTextFile(path, MAX_MEGABYTES).replace(/\r\n?/g, '\n');
  const match = FRONT_MATTER.exec(text.trim());
  if (match === null) {
    throw new InputError(`${path}: needs its title between two lines of ---, and then its text`);
  }
  const [, frontMatter, body] = match;
  return { ...parseFields(schema, parseFrontMatter(frontMatter, path), path), body: body.trim() };
}

function parseFrontMatter(text: string, path: string): unknown {
  if (UNQUOTED_HASH.test(text)) throw new InputError(`${path}: put a title that has a # in quotes`);
  try {
    return parseYaml(text);
  } catch (error) {
    throw new InputError(`${path}: the heading is not valid YAML (${messageOf(error)})`);
  }
}
