import { appendFileSync, mkdirSync, readFileSync, truncateSync } from 'node:fs';
import { dirname } from 'node:path';

export interface WorkFile<Value> {
  /** The value saved under the key. It is computed and saved first if there is none. */
  remember(key: string, compute: () => Promise<Value>): Promise<Value>;
}

/** Results that outlive a run, as one line of JSON each. */
export function openWorkFile<Value>(path: string): WorkFile<Value> {
  mkdirSync(dirname(path), { recursive: true });
  const bytes = readFileSync(path, { flag: 'a+' });
  // A run that was killed may have left half a line.
  truncateSync(path, bytes.lastIndexOf('\n') + 1);
  const lines = bytes.toString().split('\n').slice(0, -1);
  const saved = new Map(lines.map((line) => JSON.parse(line) as [string, Value]));

  async function remember(key: string, compute: () => Promise<Value>): Promise<Value> {
    const known = saved.get(key);
    if (known !== undefined) return known;
    const value = await compute();
    saved.set(key, value);
    appendFileSync(path, `${JSON.stringify([key, value])}\n`);
    return value;
  }

  return { remember };
}
