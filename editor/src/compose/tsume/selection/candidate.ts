import { squareName } from '@atamakin/shogi';
import type { Tsume } from '../../../soundness';
import { kingOf } from '../../board';
import { difficultyOf } from '../analysis/difficulty';
import { endingKey, lineKey, routeKey, settingKey } from '../analysis/likeness';
import { motifsOf } from '../analysis/motifs';
import { charmOf } from '../analysis/quality';
import { moverOf, studyOf, type Study } from '../analysis/study';
import { claimsOf, type Claim } from './near-copies';

/** A problem with everything that choosing and ordering need to know about it. */
export interface Candidate {
  study: Study;
  length: number;
  charm: number;
  difficulty: number;
  claims: Claim[];
  ending: string;
  /** What a solver notices when it comes round too often. */
  traits: string[];
}

export function candidateOf(tsume: Tsume): Candidate {
  const study = studyOf(tsume);
  const { start, steps, attacks, key, mate } = study;
  const motifs = motifsOf(study);
  const ending = endingKey(steps);
  return {
    study,
    length: steps.length,
    charm: charmOf(study, motifs),
    difficulty: difficultyOf(study),
    claims: claimsOf(study),
    ending,
    traits: [
      `ending ${ending}`,
      `route ${routeKey(steps)}`,
      `setting ${settingKey(start)}`,
      `king ${squareName(kingOf(start))}`,
      `key ${lineKey([key])}`,
      `mate ${lineKey([mate])}`,
      `pieces ${attacks.map(moverOf).join()}`,
      `motif ${motifs[0]}`,
    ],
  };
}
