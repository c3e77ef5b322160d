import Encoding from 'encoding-japanese';
import { isCsa, readCsa, splitCsa } from './csa';
import { isKakinoki, readKakinoki } from './kakinoki/record';
import type { ProblemRecord } from './record';

/** One problem's place in the input. `read` throws if what stands there cannot be read. */
export interface Entry {
  label: string;
  read(): ProblemRecord;
}

const SFEN_BOARD = /(\/[^/\s]+){4}/;

/** The problems in one file. Its text tells the format, since a pasted record is often a .txt. */
export function entriesOf(name: string, bytes: Uint8Array): Entry[] {
  const text = Encoding.convert(bytes, { to: 'UNICODE', from: 'AUTO', type: 'string' });
  const lines = text.split(/\r\n?|\n/).map((line) => line.trim());

  if (isKakinoki(lines)) return [{ label: name, read: () => readKakinoki(lines) }];
  if (isCsa(lines)) return csaEntries(name, splitCsa(lines));
  return sfenEntries(
    name,
    lines.map((line) => line.normalize('NFKC')),
  );
}

function csaEntries(name: string, records: string[][]): Entry[] {
  return records.map((lines, index) => ({
    label: records.length > 1 ? `${name}, record ${index + 1}` : name,
    read: () => readCsa(lines),
  }));
}

function sfenEntries(name: string, lines: string[]): Entry[] {
  if (!lines.some((line) => SFEN_BOARD.test(line))) return [];
  return lines.flatMap((line, index) =>
    line === '' || line.startsWith('#')
      ? []
      : { label: `${name}, line ${index + 1}`, read: () => readSfenLine(line) },
  );
}

/** `<sfen>` or `<sfen> moves <usi> <usi> …`. */
function readSfenLine(line: string): ProblemRecord {
  const words = line.split(/\s+/);
  const end = words.includes('moves') ? words.indexOf('moves') : words.length;
  return { sfen: words.slice(0, end).join(' '), moves: words.slice(end + 1), comments: [] };
}
