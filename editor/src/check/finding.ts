export interface Finding {
  message: string;
  /** True of what published books allow. It is only a remark on a licensed collection. */
  isBookConvention: boolean;
  /** The other mating moves, when the finding is a second answer. */
  alternatives: string[];
}

export function fault(message: string): Finding {
  return { message, isBookConvention: false, alternatives: [] };
}

export function bookConvention(message: string): Finding {
  return { message, isBookConvention: true, alternatives: [] };
}

/** A book's second answer does no harm once the app knows to accept it. */
export function isFineInABook(finding: Finding, altFirstMoves: string[]): boolean {
  const { isBookConvention, alternatives } = finding;
  if (isBookConvention) return true;
  return alternatives.length > 0 && alternatives.every((move) => altFirstMoves.includes(move));
}
