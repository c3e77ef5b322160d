// Markdown, adjusted for shogi notation and for Japanese, through markdown-it's plugin hooks.
import { MarkdownIt } from 'react-native-markdown-display';

const DROP = /^[RBGSNLP]\*[1-9][a-i1-9]$/;
const JAPANESE = /[\u3001-\u30ff\u4e00-\u9fff\uff01-\uff9f]/;

interface InlineState {
  src: string;
  pos: number;
  pending: string;
}

interface DelimiterRun {
  can_open: boolean;
  can_close: boolean;
  length: number;
}

interface Token {
  type: string;
  content: string;
  children: Token[] | null;
}

/** The asterisk in `G*5b` is a drop, and never begins or ends emphasis. */
function readDrop(state: InlineState, silent: boolean): boolean {
  if (!DROP.test(state.src.slice(state.pos - 1, state.pos + 3))) return false;
  if (!silent) state.pending += '*';
  state.pos += 1;
  return true;
}

function plainTextOf(token: Token, previous?: Token): string | undefined {
  switch (token.type) {
    case 'image':
      return token.content;
    case 'hardbreak':
      return '\n';
    case 'softbreak':
      return JAPANESE.test(previous?.content.at(-1) ?? '') ? '' : ' ';
    default:
      return undefined;
  }
}

/** An image becomes its description, so nothing is fetched. Wrapped lines are joined again. */
function flattenToText({ tokens }: { tokens: Token[] }): void {
  for (const { children } of tokens) {
    children?.forEach((token, index) => {
      const content = plainTextOf(token, children[index - 1]);
      if (content !== undefined) Object.assign(token, { type: 'text', content, children: null });
    });
  }
}

export const markdownParser = new MarkdownIt();

/** CommonMark wants a space beyond punctuation, which `**「王手」**です` does not have. */
class JapaneseInlineState extends markdownParser.inline.State {
  scanDelims(this: InlineState, start: number, canSplitWord: boolean): DelimiterRun {
    const run: DelimiterRun = super.scanDelims(start, canSplitWord);
    const before = this.src.charAt(start - 1);
    const after = this.src.charAt(start + run.length);
    if (!canSplitWord || !JAPANESE.test(before + after)) return run;
    return { ...run, can_open: /\S/.test(after), can_close: /\S/.test(before) };
  }
}

markdownParser.inline.State = JapaneseInlineState;
markdownParser.inline.ruler.before('emphasis', 'drop', readDrop);
markdownParser.core.ruler.push('flatten_to_text', flattenToText);
