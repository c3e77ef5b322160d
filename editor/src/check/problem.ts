import type { CollectionKind, Problem } from '@atamakin/models';
import { COLORS, kingSquare, parseSfen, parseUsi } from '@atamakin/shogi';
import { surveyLine } from '../solve/survey';
import { tsumeFlaws, type FlawKind } from '../soundness';
import { bookConvention, fault, type Finding } from './finding';
import { whyUnplayable } from './line';

export interface ProblemTask {
  kind: CollectionKind;
  problem: Problem;
  /** How many positions one question to the solver may examine. */
  nodes?: number;
}

export interface ProblemReport {
  findings: Finding[];
  /** Moves that mate in time, but that `altFirstMoves` lacks. */
  missingAlternatives: string[];
}

/** A line with one of these flaws is no solution, so it has no alternatives either. */
const BROKEN_LINE: FlawKind[] = [
  'unreadable',
  'illegalPosition',
  'defenderHand',
  'wrongLength',
  'illegalMove',
  'notCheck',
  'notCheckmate',
  'notForced',
];

export function checkProblem({ kind, problem, nodes }: ProblemTask): ProblemReport {
  return kind === 'tsume'
    ? checkTsume(problem, nodes)
    : { findings: tesujiFindings(problem), missingAlternatives: [] };
}

function checkTsume(problem: Problem, nodes: number | undefined): ProblemReport {
  const { sfen, solution, altFirstMoves, instruction, mateLength } = problem;
  const flaws = tsumeFlaws(problem, nodes);
  const findings = flaws.map(({ message, severity, alternatives }) => ({
    message,
    isBookConvention: severity === 'departure',
    alternatives,
  }));
  if (flaws.some((flaw) => BROKEN_LINE.includes(flaw.kind))) {
    return { findings, missingAlternatives: [] };
  }

  const [, statedLength] = /^mate in (\d+)$/i.exec(instruction) ?? [];
  if (statedLength && Number(statedLength) !== mateLength) {
    findings.push(fault(`The instruction is "${instruction}", but mateLength is ${mateLength}.`));
  }
  const { alternatives, unsettled } = surveyLine(parseSfen(sfen), solution.map(parseUsi), nodes);
  const strays = altFirstMoves.filter((move) => ![...alternatives, ...solution].includes(move));
  if (strays.length > 0 && unsettled.length === 0) {
    findings.push(fault(`In altFirstMoves, ${strays.join(' or ')} never mates in time.`));
  }
  return {
    findings,
    missingAlternatives: alternatives.filter((move) => !altFirstMoves.includes(move)),
  };
}

/** Whether the line is the best one is the editor's judgement; only its legality is checked. */
function tesujiFindings({ sfen, mateLength, solution, altFirstMoves }: Problem): Finding[] {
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
    findings.push(bookConvention('A king is missing from the board.'));
  }
  return findings;
}
