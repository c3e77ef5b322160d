import { draftProblem } from '../../src/import/draft';
import { entriesOf } from '../../src/import/entries';

/** What the first problem in this text, or these bytes, says. */
export function recordOf(content) {
  const [entry] = entriesOf('file', Buffer.from(content));
  return entry.read();
}

export function draftOf(content, kind = 'tsume') {
  return draftProblem(recordOf(content), kind).draft;
}
