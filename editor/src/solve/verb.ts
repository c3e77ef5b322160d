import { createInterface } from 'node:readline';
import { messageOf } from '../input-error';
import { answerFor, type SolveOptions } from './answer';

/** Answers each line as it arrives. A bad line gets `unknown`, so that the rest stay in step. */
export async function solve(options: SolveOptions): Promise<void> {
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber += 1;
    if (line.trim() === '') continue;
    try {
      console.log(answerFor(line, options));
    } catch (error) {
      console.log('unknown');
      console.error(`line ${lineNumber}: ${messageOf(error)}`);
      process.exitCode = 1;
    }
  }
}
