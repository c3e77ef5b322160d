import type { LocalizedText } from '@atamakin/models';
import type { Move, Role } from '@atamakin/shogi';
import { moveNames, roleName } from '../../words';
import type { Play } from '../techniques/technique';

const ALL_OF = new Intl.ListFormat('en-GB');
const ANY_OF = new Intl.ListFormat('en-GB', { type: 'disjunction' });
const COUNTS = ['two', 'three', 'four'];

/** Give the opponent's move before it, if any, to get 同. */
export function playName(
  { position, move }: Pick<Play, 'position' | 'move'>,
  previous?: Move,
): LocalizedText {
  return moveNames([{ before: position, move }], previous);
}

export function replyName({ after, move }: Play, reply: Move): LocalizedText {
  return moveNames([{ before: after, move: reply }], move);
}

export function anyOf(names: LocalizedText[]): LocalizedText {
  return { en: ANY_OF.format(names.map(({ en }) => en)), ja: names.map(({ ja }) => ja).join('や') };
}

/** Such as "rook and two pawns", or with an article "a rook and two pawns". */
export function roleList(roles: Role[], article: '' | 'a ' = ''): LocalizedText {
  const names = [...new Set(roles)].map((role) => {
    const { en, ja } = roleName(role);
    const count = roles.filter((other) => other === role).length;
    return count === 1
      ? { en: article + en, ja }
      : { en: `${COUNTS[count - 2]} ${en}s`, ja: `${ja}${count}枚` };
  });
  return {
    en: ALL_OF.format(names.map(({ en }) => en)),
    ja: names.map(({ ja }) => ja).join(names.length > 2 ? '・' : 'と'),
  };
}
