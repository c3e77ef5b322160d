import type { Phrases } from '../../../words';
import type { Fault } from '../../study/temptation';

/** How the wrong move is brought up. Each ends where its `{fault}` begins. */
export const TEMPTATIONS = {
  premature: [
    ['{move} at once is too early: {fault}.', 'すぐに{move}とするのは早く、{fault}。'],
    [
      'the order matters: if you start with {move}, {fault}.',
      '手順が大切で、先に{move}では、{fault}。',
    ],
  ],
  forcing: [
    ['{move} is tempting, but {fault}.', '初手{move}も指したくなりますが、{fault}。'],
    ['starting with {move} looks natural, but {fault}.', '初手{move}も自然に見えますが、{fault}。'],
  ],
  quiet: [
    [
      'a quieter first move such as {move} will not do: {fault}.',
      '初手{move}のような手では、{fault}。',
    ],
    ['you could start with {move}, but {fault}.', '初手{move}も考えられますが、{fault}。'],
  ],
} satisfies Record<string, Phrases>;

export const FAULTS: Record<Fault, Phrases> = {
  losesPiece: [
    ['the opponent takes the {role} with {reply}', '{reply}と{role}を取られてしまいます'],
    ['the reply {reply} costs you the {role}', '{reply}と取られて駒損です'],
  ],
  letsEscape: [
    [
      'the {replier} steps away with {reply} and the chance is gone',
      '{reply}とかわされて、好機を逃します',
    ],
    ['the reply {reply} takes the {replier} out of danger', '{reply}と先に逃げられてしまいます'],
  ],
  losesChance: [
    [
      'the opponent replies {reply} and the chance is gone',
      '{reply}とされて、狙いの手筋がなくなります',
    ],
    ['the reply {reply} spoils your idea', '{reply}とされると、もう{key}は決まりません'],
  ],
  onlyTrades: [
    ['after {reply} it is only an even trade', '{reply}と取り返されて、ただの駒交換に終わります'],
  ],
  allowsCapture: [
    ['the opponent strikes first with {reply}', '{reply}と先に駒を取られてしまいます'],
  ],
  winsLess: [['it wins only a {prize}', '取れるのは{prize}だけです']],
  leadsNowhere: [
    ['after {reply} it comes to little', '{reply}と応じられて、大きな戦果はありません'],
  ],
  tooSlow: [
    ['it gives the opponent time for {reply}', '相手に{reply}と指す余裕を与えます'],
    ['after {reply} you have less to show for it', '{reply}とされて、正解ほどの戦果は上がりません'],
  ],
};
