/** Limits that the app and the server both hold. Characters are counted as code points. */
export const LIMITS = {
  freeProblems: 5,
  noteCollections: 50,
  itemsPerNote: 500,
  noteNameLength: 40,
  memoLength: 500,
  batchRows: 500,
  problemsPerLookup: 100,
  passwordMinLength: 8,
  passwordMaxLength: 128,
  emailLength: 254,
} as const;

export function countCharacters(text: string): number {
  return Array.from(text).length;
}
