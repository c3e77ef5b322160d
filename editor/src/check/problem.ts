import type { Collection, Problem } from '@atamakin/models';
import { COLORS, kingSquare, parseSfen, parseUsi } from '@atamakin/shogi';
import { messageOf } from '../input-error';
import { surveyLine } from '../solve/survey';
import { tsumeFlaws, type Flaw } from '../soundness';
import { whyUnplayable } from './line';

export interface Finding {
  message: string;
  /** True of what published books allow. It is only a remark on a licensed collection. */
  isBookConvention: boolean;
}

export interface ProblemTask {
  kind: Collection['kind'];
  problem: Pick<Problem, 'sfen' | 'mateLength' | 'solution' | 'altFirstMoves'>;
}

export interface ProblemReport {
  findings: Finding[];
  /** Moves that mate in time, but that `altFirstMoves` lacks. */
  missingAlternatives: string[];
}

export function checkProblem({ kind, problem }: ProblemTask): ProblemReport {
  if (kind === 'tesuji') return { findings: tesujiFindings(problem), missingAlternatives: [] };

  const flaws = tsumeFlaws(problem);
  const findings = flaws.map((flaw) => ({
    message: flaw.message,
    isBookConvention: flaw.severity === 'departure' || isListedChoice(flaw, problem.altFirstMoves),
  }));
  const hasOtherMates = flaws.some(
    (flaw) =>
      flaw.alternatives.length > 0 ||
      flaw.kind === 'shorterMate' ||
      flaw.kind === 'notLongestDefence',
  );
  return {
    findings: [...findings, ...misspeltMoves(problem.altFirstMoves)],
    missingAlternatives: hasOtherMates ? missingAlternatives(problem) : [],
  };
}

function fault(message: string): Finding {
  return { message, isBookConvention: false };
}

/** A book's second answer does no harm once the app knows to accept it. */
function isListedChoice({ alternatives }: Flaw, listed: string[]): boolean {
  return alternatives.length > 0 && alternatives.every((move) => listed.includes(move));
}

function missingAlternatives({ sfen, solution, altFirstMoves }: ProblemTask['problem']): string[] {
  const { alternatives } = surveyLine(parseSfen(sfen), solution.map(parseUsi));
  return alternatives.filter((move) => !altFirstMoves.includes(move));
}

function misspeltMoves(altFirstMoves: string[]): Finding[] {
  try {
    altFirstMoves.forEach(parseUsi);
    return [];
  } catch (error) {
    return [fault(`In altFirstMoves: ${messageOf(error)}.`)];
  }
}

/** Whether the line is the best one is the editor's judgement; only its legality is checked. */
function tesujiFindings({
  sfen,
  mateLength,
  solution,
  altFirstMoves,
}: ProblemTask['problem']): Finding[] {
  const unplayable = whyUnplayable(sfen, solution);
  if (unplayable) return [fault(unplayable)];

  const findings: Finding[] = [];
  if (solution.length === 0) findings.push(fault('The solution has no moves.'));
  if (mateLength !== null) findings.push(fault('A tesuji has no mateLength.'));
  for (const move of altFirstMoves) {
    const reason = whyUnplayable(sfen, [move]);
    if (reason) findings.push(fault(`In altFirstMoves: ${reason}`));
  }
  const start = parseSfen(sfen);
  if (COLORS.some((color) => kingSquare(start, color) === undefined)) {
    findings.push({ message: 'A king is missing from the board.', isBookConvention: true });
  }
  return findings;
}
