import {
  formatSpecialMove,
  isKnownSpecialMove,
  Move,
  SpecialMoveType,
  type ImmutableRecord,
  type SpecialMove,
} from 'tsshogi';

/** One problem as a file gives it, not yet judged. */
export interface ProblemRecord {
  sfen: string;
  /** The main line in USI. Empty when the file gives only the position. */
  moves: string[];
  comments: string[];
}

/** What programs write before and after a problem's moves. */
const PROBLEM_MARKS = [
  SpecialMoveType.START,
  SpecialMoveType.MATE,
  SpecialMoveType.RESIGN,
  SpecialMoveType.INTERRUPT,
];

/** Takes the main line of what tsshogi read, and throws if that was an error. */
export function mainLineOf(record: ImmutableRecord | Error): ProblemRecord {
  if (record instanceof Error) throw record;
  const moves: string[] = [];
  for (const { move, ply } of record.moves) {
    if (move instanceof Move) moves.push(move.usi);
    else requireProblemMark(move, ply);
  }
  const comments = record.moves.map(({ comment }) => comment.trim()).filter(Boolean);
  return { sfen: record.initialPosition.sfen, moves, comments };
}

function requireProblemMark(mark: SpecialMove, ply: number): void {
  // tsshogi takes a move that it cannot read for an unusual way of ending the game.
  if (!isKnownSpecialMove(mark)) throw new Error(`Move ${ply}, ${mark.name}, cannot be read.`);
  if (!PROBLEM_MARKS.includes(mark.type)) {
    throw new Error(`It ends in ${formatSpecialMove(mark)}, so it is not a problem.`);
  }
}
