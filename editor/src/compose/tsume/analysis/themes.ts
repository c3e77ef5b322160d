import { unpromotedRole, type Role } from '@atamakin/shogi';
import { uncoveredChecker } from './features';
import { moverOf, type Study } from './study';

export type Theme = (study: Study) => boolean;

/** The pieces, promoted or not, make the key move and at least half of the checks after it. */
function ledBy(...roles: Role[]): Theme {
  return ({ attacks }) => {
    const [key, ...later] = attacks.map((step) => roles.includes(unpromotedRole(moverOf(step))));
    return key && later.filter(Boolean).length * 2 >= later.length;
  };
}

export const THEMES = {
  gold: ledBy('gold'),
  silver: ledBy('silver'),
  knightAndLance: ledBy('knight', 'lance'),
  rook: ledBy('rook'),
  bishop: ledBy('bishop'),
  discovery: ({ key, mate }) => [key, mate].some((step) => uncoveredChecker(step) !== undefined),
  escapeBlock: ({ key, sacrifices }) =>
    sacrifices.some(
      ({ offer, effects }) => offer === key && effects.some(({ kind }) => kind === 'blocksEscape'),
    ),
} satisfies Record<string, Theme>;
