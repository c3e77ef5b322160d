import { unpromotedRole, type Role } from '@atamakin/shogi';
import type { Step } from '../../../soundness/steps';
import { uncoveredChecker } from './features';
import { moverOf, type Study } from './study';

/** The share of a problem's checks that show the theme, or 0 if the problem does not turn on it. */
export type Theme = (study: Study) => number;

/** The piece, promoted or not, makes the key move, and is either given up by it or checks again. */
function ledBy(...roles: Role[]): Theme {
  return ({ attacks, key, sacrifices }) => {
    const own = attacks.filter((step) => roles.includes(unpromotedRole(moverOf(step))));
    const leads = own.includes(key) && (own.length > 1 || sacrifices[0]?.offer === key);
    return leads ? own.length / attacks.length : 0;
  };
}

const discovery: Theme = ({ attacks, key, mate }) => {
  const uncovers = (step: Step): boolean => uncoveredChecker(step) !== undefined;
  return uncovers(key) || uncovers(mate) ? attacks.filter(uncovers).length / attacks.length : 0;
};

const escapeBlock: Theme = ({ attacks, key, sacrifices }) => {
  const blocks = sacrifices.filter(({ effects }) =>
    effects.some(({ kind }) => kind === 'blocksEscape'),
  );
  return blocks[0]?.offer === key ? blocks.length / attacks.length : 0;
};

export const THEMES = {
  gold: ledBy('gold'),
  silver: ledBy('silver'),
  knightAndLance: ledBy('knight', 'lance'),
  rook: ledBy('rook'),
  bishop: ledBy('bishop'),
  discovery,
  escapeBlock,
};
