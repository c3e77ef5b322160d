import { mkdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { InputError, messageOf } from './input-error';

const MEGABYTE = 1024 * 1024;

/** Refuses a missing or oversized file before reading any of it. */
export function readBytes(path: string, maxMegabytes: number): Buffer {
  return namingFile(path, () => {
    const stats = statSync(path, { throwIfNoEntry: false });
    if (stats === undefined) throw new Error('there is no such file');
    if (stats.isDirectory()) throw new Error('is a folder; name the files in it');
    if (stats.size > maxMegabytes * MEGABYTE) {
      throw new Error(`is larger than the limit of ${maxMegabytes} MB`);
    }
    return readFileSync(path);
  });
}

/** Reads UTF-8, with or without a byte order mark. */
export function readTextFile(path: string, maxMegabytes: number): string {
  const bytes = readBytes(path, maxMegabytes);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InputError(`${path}: is not UTF-8 text; save it as UTF-8`);
  }
}

/** A full disk or a Ctrl-C leaves the file as it was. */
export function writeTextFile(path: string, text: string): void {
  namingFile(path, () => {
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(`${path}.partial`, text);
    renameSync(`${path}.partial`, path);
  });
}

function namingFile<Result>(path: string, work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    throw new InputError(`${path}: ${messageOf(error)}`);
  }
}
