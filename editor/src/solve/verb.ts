import { createInterface } from 'node:readline';
import { messageOf } from '../input-error';
import { answerFor, type SolveOptions } from './answer';

const BLANK_OR_COMMENT = /^\s*(#|$)/;

/** Answers each line as it arrives. A bad line gets `unknown`, so that the rest stay in step. */
export async function solve(options: SolveOptions): Promise<void> {
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber += 1;
    if (BLANK_OR_COMMENT.test(line)) continue;
    try {
      const { text, remark } = answerFor(line, options);
      console.log(text);
      if (remark) console.error(`line ${lineNumber}: ${remark}`);
    } catch (error) {
      console.log('unknown');
      console.error(`line ${lineNumber}: ${messageOf(error)}`);
      process.exitCode = 1;
    }
  }
}
