export interface DiagramPart {
  kind: 'diagram';
  sfen: string;
  caption: string;
  /** USI moves that the reader can step through. */
  moves: string[];
}

export type ColumnPart = { kind: 'text'; markdown: string } | DiagramPart;

const MARKER_START = /^\{\{\s*diagram\b/i;

/**
 * Splits a column into Markdown and diagrams. A diagram is a line of its own:
 * `{{diagram SFEN | caption | moves}}`. Its position and moves are not checked here, so a
 * mistyped marker is still one part and spoils no other.
 */
export function splitColumnBody(body: string): ColumnPart[] {
  const parts: ColumnPart[] = [];
  for (const line of body.split(/\r?\n/)) {
    const previous = parts.at(-1);
    if (MARKER_START.test(line.trim())) parts.push(readMarker(line.trim()));
    else if (previous?.kind === 'text') previous.markdown += `\n${line}`;
    else if (line.trim() !== '') parts.push({ kind: 'text', markdown: line });
  }
  return parts;
}

function readMarker(marker: string): DiagramPart {
  const fields = marker.replace(MARKER_START, '').replace(/\}\}$/, '').split('|');
  const [sfen, caption = '', moves = ''] = fields.map((field) => field.trim());
  return { kind: 'diagram', sfen, caption, moves: moves.match(/\S+/g) ?? [] };
}
