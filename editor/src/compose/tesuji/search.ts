import { join } from 'node:path';
import { COLORS, type Color } from '@atamakin/shogi';
import { Piscina } from 'piscina';
import { withProgress } from '../../progress';
import type { ComposeOptions } from '../options';
import { randomFrom } from '../random';
import { openWorkFile } from '../work-file';
import type { Engines } from './engines/engines';
import type { Opinion } from './engines/opinion';
import { startPool } from './engines/pool';
import { withMemory, type Referees } from './engines/referees';
import { playGame, type Game } from './scout/games';
import { settingOf } from './scout/habits';
import type { Lead } from './scout/lead';
import type { ScoutTask } from './scout/scout';
import { sharpen } from './scout/sharpen';
import { studyLead, type Study } from './study/study';
import { wantsAfter, type Want } from './wants';

const ROUNDS = 40;
const GAMES_A_ROUND = 10;
/** How many versions of one lead the judges look at. */
const MOST_HEARINGS = 3;

/** One game, seen from one player's side. */
interface Side {
  gameName: string;
  solver: Color;
}

/**
 * Searches game after game for the techniques that are still wanted. The wants change only between
 * rounds, so they do not depend on which worker finishes first.
 */
export async function searchStudies({ seed, workers, workDir }: ComposeOptions): Promise<Study[]> {
  const games = openWorkFile<Game>(join(workDir, 'tesuji-games.jsonl'));
  const finds = openWorkFile<Lead[]>(join(workDir, 'tesuji-leads.jsonl'));
  const opinions = openWorkFile<Opinion>(join(workDir, 'tesuji-opinions.jsonl'));
  const pool = await startPool(workers);
  const scouts = new Piscina<ScoutTask, Lead[]>({
    filename: new URL('scout/worker.mjs', import.meta.url).href,
    name: 'scoutGame',
    minThreads: workers,
    maxThreads: workers,
  });

  /** At most one sound lead for each want. */
  async function findLeads(
    engines: Engines,
    { gameName, solver }: Side,
    wants: Want[],
  ): Promise<Lead[]> {
    const game = await games.remember(gameName, () =>
      playGame(engines, randomFrom(`game/${gameName}`)),
    );
    const random = randomFrom(`sharpen/${gameName}/${solver}`);
    const { habits } = settingOf(game, solver);
    const found: Lead[] = [];
    for (const want of wants) {
      const leads = await scouts.run({ ...want, game, solver, seed: `${gameName}/${solver}` });
      const lead = await firstSound(
        withMemory(engines, opinions),
        sharpen(engines, leads, habits, random),
      );
      if (lead) found.push(lead);
    }
    return found;
  }

  async function studySide(engines: Engines, side: Side, wants: Want[]): Promise<Study[]> {
    const leads = await finds.remember(`${side.gameName}/${side.solver}`, () =>
      findLeads(engines, side, wants),
    );
    const studies: Study[] = [];
    for (const lead of leads) {
      const study = await studyLead(withMemory(engines, opinions), lead);
      if (study) studies.push(study);
    }
    return studies;
  }

  async function playRounds(advance: (steps: number) => void): Promise<Study[]> {
    const studies: Study[] = [];
    for (let round = 0; round < ROUNDS; round++) {
      const wants = wantsAfter(studies);
      if (wants.length === 0) break;
      const found = await pool.map(sidesOf(seed, round), (engines, side) =>
        studySide(engines, side, wants),
      );
      studies.push(...found.flat());
      advance(GAMES_A_ROUND);
    }
    return studies;
  }

  try {
    return await withProgress('Searching games', ROUNDS * GAMES_A_ROUND, playRounds);
  } finally {
    pool.stop();
    await scouts.destroy();
  }
}

function sidesOf(seed: number, round: number): Side[] {
  const gameNames = Array.from({ length: GAMES_A_ROUND }, (_, game) => `${seed}/${round}/${game}`);
  return COLORS.flatMap((solver) => gameNames.map((gameName) => ({ gameName, solver })));
}

async function firstSound(
  referees: Referees,
  leads: AsyncIterable<Lead>,
): Promise<Lead | undefined> {
  let hearings = 0;
  for await (const lead of leads) {
    if (await studyLead(referees, lead)) return lead;
    if (++hearings === MOST_HEARINGS) break;
  }
  return undefined;
}
