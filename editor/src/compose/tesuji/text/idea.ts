import type { LocalizedText } from '@atamakin/models';
import { fileOf, type PlacedPiece, type Position } from '@atamakin/shogi';
import { pieceName, roleName, squareNames, type Facts } from '../../words';
import { squareAhead } from '../board';
import type { Study } from '../study/study';
import type { DoubleAttack, Offer, TesujiMotif } from '../techniques/technique';
import { playName, roleList } from './names';

/** The motifs, split where one name covers moves that need different words. */
export type Idea =
  Exclude<TesujiMotif, 'numbersAttack'> | 'checkingFork' | 'breakIn' | 'reinforcement';

export function ideaOf({ key, technique }: Study): Idea {
  if (technique.family === 'numbers')
    return technique.square === key.move.to ? 'breakIn' : 'reinforcement';
  if (technique.family !== 'doubleAttack' || technique.motif === 'kingRookFork')
    return technique.motif;
  const [first, second] = technique.targets;
  if (first.role === 'king') return 'checkingFork';
  return second.role === 'king' ? 'pin' : technique.motif;
}

/** The facts that the idea's hints and first sentences may name. */
export function factsOf(study: Study): Facts {
  const { key } = study;
  return {
    key: playName(key),
    keyRole: roleName(key.piece.role),
    square: squareNames(key.move.to),
    file: numeral(fileOf(key.move.to)),
    ...techniqueFacts(study),
  };
}

function techniqueFacts(study: Study): Facts {
  const { key, technique } = study;
  switch (technique.family) {
    case 'doubleAttack':
      return targetFacts(key.after, technique);
    case 'offer':
      return {
        ...pieceFacts('struck', key.after, struckPiece(study, technique)),
        takers: roleList(technique.takers.map(({ role }) => role)),
      };
    case 'numbers':
      return {
        focus: squareNames(technique.square),
        target: pieceName(key.after, technique.square),
        attackers: numeral(technique.attackers),
        defenders: numeral(technique.defenders),
      };
    case 'danglingPawn':
      return { ahead: squareNames(squareAhead(key.move.to)) };
  }
}

export function targetFacts(position: Position, { targets }: DoubleAttack): Facts {
  return {
    ...pieceFacts('first', position, targets[0]),
    ...pieceFacts('second', position, targets[1]),
    pair: roleList(targets.map(({ role }) => role)),
  };
}

/** The piece that the main line draws away. */
function struckPiece({ story }: Study, { takers }: Offer): PlacedPiece {
  const { reply } = story.steps[0];
  return takers.find(({ square }) => reply.kind === 'board' && reply.from === square) ?? takers[0];
}

function pieceFacts(name: string, position: Position, { role, square }: PlacedPiece): Facts {
  return { [name]: pieceName(position, square), [`${name}Role`]: roleName(role) };
}

function numeral(count: number): LocalizedText {
  return { en: String(count), ja: String(count) };
}
