import { splitColumnBody } from '@atamakin/models';
import type { ColumnFile } from '../library/column-file';
import { whyUnplayable } from './line';

/** A line for each flawed diagram in either language, as `<title> #<diagram number>: <reason>`. */
export function columnFlaws({ title, body, translations: { ja } }: ColumnFile): string[] {
  return [...bodyFlaws(title, body), ...bodyFlaws(`${title} (ja)`, ja?.body ?? '')];
}

function bodyFlaws(label: string, body: string): string[] {
  const parts = splitColumnBody(body);
  const flaws = parts
    .filter((part) => part.kind === 'diagram')
    .flatMap(({ sfen, moves }, index) => {
      const reason = whyUnplayable(sfen, moves);
      return reason ? [`${label} #${index + 1}: ${reason}`] : [];
    });
  const strayMarkers = parts
    .filter((part) => part.kind === 'text')
    .flatMap(({ markdown }) => markdown.match(/\{\{.{0,30}/g) ?? [])
    .map((text) => `${label}: "${text}" is not a {{diagram …}} marker on a line of its own.`);
  return [...flaws, ...strayMarkers];
}
