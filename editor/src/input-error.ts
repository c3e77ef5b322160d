/** A fault in what the editor supplied. The command line prints its message and no stack. */
export class InputError extends Error {}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
