import { readFileSync, statSync } from 'node:fs';
import { InputError } from './input-error';

const MEGABYTE = 1024 * 1024;

/** Refuses a missing or oversized file before reading any of it. */
export function readBytes(path: string, maxMegabytes: number): Buffer {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (stats === undefined) throw new InputError(`${path}: there is no such file`);
  if (stats.isDirectory()) throw new InputError(`${path}: is a folder; name the files in it`);
  if (stats.size > maxMegabytes * MEGABYTE) {
    throw new InputError(`${path}: is larger than the limit of ${maxMegabytes} MB`);
  }
  return readFileSync(path);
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
