import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { addDays, utcDayOf } from '@atamakin/models';
import { describe, expect, test } from 'vitest';
import { readCollectionFile } from '../src/library/collection-file';
import { aCollection, DEFLECTION, MATE_IN_1, PROMOTION_CHOICE } from './support/content';
import { setUpDatabase } from './support/database';
import { saved, savedJson, scratchPath } from './support/files';

const database = setUpDatabase();

/** Runs `npm run content` in the folder of the fixtures. */
function content(args, { input = '', url = database.url } = {}) {
  const root = fileURLToPath(new URL('../..', import.meta.url));
  return spawnSync('npm', ['--prefix', root, 'run', '--silent', 'content', '--', ...args], {
    cwd: new URL('fixtures', import.meta.url),
    env: { ...process.env, DATABASE_URL: url },
    input,
    encoding: 'utf8',
  });
}

function refusal(cause) {
  return { status: 1, stdout: '', stderr: expect.stringContaining(cause) };
}

describe('solve', () => {
  test('prints a line for each position', () => {
    const input = `# Two\r\n${MATE_IN_1.sfen}\r\n\r\n${DEFLECTION.sfen}`;

    expect(content(['solve', '--max', '1'], { input })).toMatchObject({
      status: 0,
      stdout: '1 S*2c\nnone\n',
    });
  });

  test('names a bad line and keeps the rest in step', () => {
    expect(content(['solve', '--max', '1'], { input: `sfen\n${MATE_IN_1.sfen}` })).toMatchObject({
      status: 1,
      stdout: 'unknown\n1 S*2c\n',
      stderr: expect.stringContaining('line 1: Invalid SFEN'),
    });
  });

  test('refuses a length past the limit', () => {
    expect(content(['solve', '--max', '101'])).toMatchObject(refusal('from 1 to 99'));
  });
});

describe('import', () => {
  test("makes a licensed, premium collection from files in the editor's folder", () => {
    const out = scratchPath('book.json');

    content(['import', 'three-mates.sfen', 'gote-first.ki2', '--title', '詰将棋', '--out', out]);

    expect(readCollectionFile(out)).toMatchObject({
      title: '詰将棋',
      origin: 'licensed',
      premium: true,
      problemCount: 4,
    });
  });

  test('prints the same ids for the same book', () => {
    const first = content(['import', 'deflection.kif', '--title', 'Book']);
    const second = content(['import', 'deflection.csa', '--title', 'Book']);

    expect(JSON.parse(second.stdout)).toEqual(JSON.parse(first.stdout));
  });

  test('writes nothing when one file is bad', () => {
    const out = scratchPath('book.json');

    const result = content(['import', 'deflection.kif', 'missing.kif', '--out', out]);

    expect(result).toMatchObject(refusal('missing.kif: there is no such file'));
    expect(existsSync(out)).toBe(false);
  });

  test('never overwrites a file', () => {
    const out = saved('book.json', 'An evening of hints');

    content(['import', 'deflection.kif', '--out', out]);

    expect(readFileSync(out, 'utf8')).toBe('An evening of hints');
  });
});

describe('check', () => {
  const FLAWED = aCollection([MATE_IN_1, PROMOTION_CHOICE]);
  const FLAW = { status: 1, stdout: 'Book #2: Move 1, 2c2b+, mates with or without promotion.\n' };

  test('prints nothing and exits 0 for a sound file', () => {
    const path = savedJson(aCollection([MATE_IN_1]));

    expect(content(['check', path])).toMatchObject({ status: 0, stdout: '' });
  });

  test('prints the flaw and exits 1 for a flawed file', () => {
    expect(content(['check', savedJson(FLAWED)])).toMatchObject(FLAW);
  });

  test('checks the rows of the database', async () => {
    await database.load(FLAWED);

    expect(content(['check', '--database'])).toMatchObject(FLAW);
  });
});

describe('load', () => {
  test('says what it stored', () => {
    expect(content(['load', savedJson(aCollection([MATE_IN_1, DEFLECTION]))])).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('problems: 2 added, 0 changed, 0 unchanged'),
    });
  });

  test('shows the row that the database refused', () => {
    const path = savedJson(aCollection([MATE_IN_1, { ...DEFLECTION, mateLength: 2 }]));

    expect(content(['load', path])).toMatchObject(refusal(DEFLECTION.sfen));
  });

  test('asks for DATABASE_URL', () => {
    const path = savedJson(aCollection([MATE_IN_1]));

    expect(content(['load', path], { url: '' })).toMatchObject(refusal('Set DATABASE_URL'));
  });
});

describe('schedule', () => {
  test('says when each pool runs out', async () => {
    await database.load(aCollection([MATE_IN_1, DEFLECTION], { listed: false, theme: 'beginner' }));
    const today = utcDayOf(new Date());

    expect(content(['schedule', '--from', today, '--days', '1']).stdout).toBe(
      `beginner: 1 added, up to ${today}; the pool runs out on ${addDays(today, 2)}\n` +
        `advanced: none added; the pool runs out on ${today}\n`,
    );
  });

  test('refuses to spend the pools on a past year', () => {
    expect(content(['schedule', '--from', '2020-01-01'])).toMatchObject(refusal('--from takes'));
  });

  test('says that the database cannot be opened', () => {
    const url = `${database.url}_missing`;

    expect(content(['schedule'], { url })).toMatchObject(refusal('Cannot open the database'));
  });
});
