import type { CollectionKind } from '@atamakin/models';
import {
  findMate,
  INITIAL_SFEN,
  parseSfen,
  parseUsi,
  toSfen,
  toUsi,
  withRemainingPieces,
  type Move,
  type Position,
} from '@atamakin/shogi';
import { messageOf } from '../input-error';
import type { ProblemDraft } from '../library/collection';
import { surveyLine } from '../solve/survey';
import type { Flaw } from '../soundness';
import { legalityFlaw, replayFlaws, setupFlaws } from '../soundness/replay-flaws';
import { numberedStepsOf } from '../soundness/steps';
import type { ProblemRecord } from './record';

/** Past this, the solver can seldom list the alternatives that the app needs to judge fairly. */
const MAX_SOLUTION_LENGTH = 15;

export interface Drafted {
  draft: ProblemDraft;
  remarks: string[];
}

export function draftOrRefuse(task: {
  record: ProblemRecord;
  kind: CollectionKind;
}): Drafted | { refusal: string } {
  try {
    return draftProblem(task.record, task.kind);
  } catch (error) {
    return { refusal: messageOf(error) };
  }
}

/** Throws an error that says why, if the record is not a problem of this kind. */
export function draftProblem(record: ProblemRecord, kind: CollectionKind): Drafted {
  const start = { ...parseSfen(record.sfen), moveNumber: 1 };
  const line = record.moves.map(parseUsi);
  if (toSfen(start) === INITIAL_SFEN) {
    throw new Error('It is a game from the opening, not a problem.');
  }
  if (line.length > MAX_SOLUTION_LENGTH) {
    throw new Error(`It has ${line.length} moves, and the limit is ${MAX_SOLUTION_LENGTH}.`);
  }
  const explanation = record.comments.join('\n').trim();
  return kind === 'tsume'
    ? draftTsume(withRemainingPieces(start), line, explanation)
    : draftTesuji(start, line, explanation);
}

function refuse(flaw: Flaw | undefined): void {
  if (flaw) throw new Error(flaw.message);
}

function plainDraft(start: Position, line: Move[], explanation: string): ProblemDraft {
  return {
    sfen: toSfen(start),
    mateLength: null,
    instruction: 'Find the best move',
    solution: line.map(toUsi),
    altFirstMoves: [],
    hint: null,
    explanation,
    motifs: [],
    translations: { ja: { instruction: '次の一手' } },
  };
}

function draftTesuji(start: Position, line: Move[], explanation: string): Drafted {
  if (line.length === 0) throw new Error('It has no moves, and a tesuji needs its answer.');
  refuse(legalityFlaw(start, line));
  return { draft: plainDraft(start, line, explanation), remarks: [] };
}

function draftTsume(start: Position, given: Move[], explanation: string): Drafted {
  const [setupFlaw] = setupFlaws(start);
  refuse(setupFlaw ?? legalityFlaw(start, given));
  const line = given.length > 0 ? given : solvedLine(start);
  if (line.length % 2 === 0) throw new Error("The line ends on the defender's move.");
  const flaws = [...replayFlaws(numberedStepsOf(start, line))];
  refuse(flaws.find(({ kind }) => kind === 'notCheck' || kind === 'notCheckmate'));

  const { alternatives, unforced, unsettled } = surveyLine(start, line);
  if (unforced.length > 0) {
    const [{ number, move, left }] = unforced;
    throw new Error(`Move ${number}, ${toUsi(move)}, does not force mate within ${left}.`);
  }
  return {
    draft: {
      ...plainDraft(start, line, explanation),
      mateLength: line.length,
      instruction: `Mate in ${line.length}`,
      altFirstMoves: alternatives,
      translations: { ja: { instruction: `${line.length}手詰` } },
    },
    remarks: unsettled.map(
      ({ number }) =>
        `The solver could not settle move ${number}, so it lists no alternatives there.`,
    ),
  };
}

function solvedLine(start: Position): Move[] {
  const result = findMate(start, { maxLength: MAX_SOLUTION_LENGTH });
  if (result.status === 'mate') return result.line;
  throw new Error(
    result.status === 'none'
      ? `It has no moves, and there is no mate within ${MAX_SOLUTION_LENGTH}.`
      : 'It has no moves, and the solver ran out of nodes. Add the solution to the file.',
  );
}
