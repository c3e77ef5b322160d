import type { LocalizedText } from '@atamakin/models';
import { attackersOf, pieceAt } from '@atamakin/shogi';
import { ATTACKER, kingOf } from '../../board';
import { pieceName, roleName, speaker, squareNames, type Facts } from '../../words';
import { canBeTaken } from '../analysis/alternatives';
import {
  declinesPromotion,
  forbiddenPawnDrop,
  isDistantDrop,
  isDoubleCheck,
  pinAfter,
  supporterOf,
  uncoveredChecker,
} from '../analysis/features';
import { flightsByCoverer } from '../analysis/flights';
import type { Sacrifice } from '../analysis/sacrifices';
import { moverOf, type Study } from '../analysis/study';
import { checkFacts, purposeOf, sacrificeFacts } from './checks';
import { pinFacts } from './mate';
import { HINTS } from './phrases/hints';

/** What a hint is about, with any facts that only it needs. */
type Idea = [kind: keyof typeof HINTS, facts?: Facts];

/** A longer list of squares is harder to read than the problem. */
const MOST_FLIGHTS_NAMED = 2;

function sacrificeIdea(sacrifice: Sacrifice, study: Study): Idea {
  const facts = sacrificeFacts(sacrifice, study);
  const purpose = purposeOf(sacrifice);
  switch (purpose) {
    case 'clearance':
    case 'decoy':
    case 'blocksEscape':
    case 'dropsGuard':
    case 'vacatesSquare':
    case 'opensLine':
      return [purpose, facts];
    case 'blocksAndDropsGuard':
      return ['blocksEscape', facts];
    default:
      return ['misplacesGuard', facts];
  }
}

function oneMoveIdea({ start, mate }: Study): Idea {
  const covered = flightsByCoverer(mate).get(mate.move.to) ?? [];
  const open = covered.filter(
    (square) => !pieceAt(start, square) && attackersOf(start, square, ATTACKER).length === 0,
  );
  const supporter = supporterOf(mate);
  if (supporter !== undefined && (open.length === 0 || open.length > MOST_FLIGHTS_NAMED))
    return ['foothold', { supporter: pieceName(start, supporter) }];
  return open.length > 0 ? ['flights', { flights: squareNames(...open) }] : ['boxedIn'];
}

function ideaOf(study: Study): Idea {
  const {
    start,
    key,
    sacrifices: [sacrifice],
  } = study;
  if (forbiddenPawnDrop(start)) return ['pawnDropMate'];
  if (isDoubleCheck(key)) return ['doubleCheck'];
  if (sacrifice?.offer === key) return sacrificeIdea(sacrifice, study);
  if (uncoveredChecker(key) !== undefined) return ['discoveredCheck'];
  if (pinAfter(key)) return ['pin', pinFacts(key)];
  if (declinesPromotion(key)) return ['nonPromotion'];
  if (isDistantDrop(key)) return ['distantDrop'];
  if (canBeTaken(key)) return ['offer'];
  return sacrifice ? ['laterSacrifice', { offered: roleName(sacrifice.role) }] : oneMoveIdea(study);
}

/** Points at the key move's idea. The problem is a mate in 1 or has a sacrifice. */
export function hintOf(study: Study): LocalizedText {
  const say = speaker(`hint ${study.sfen}`);
  const [kind, facts] = ideaOf(study);
  const shared = {
    ...checkFacts(study.key, study),
    king: squareNames(kingOf(study.start)),
    lastPiece: roleName(moverOf(study.mate)),
  };
  return say(HINTS[kind], { ...shared, ...facts });
}
