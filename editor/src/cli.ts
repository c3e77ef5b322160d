import { availableParallelism } from 'node:os';
import { DEFAULT_NODE_BUDGET, MAX_MATE_LENGTH } from '@atamakin/shogi';
import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import { InputError } from './input-error';

const LIBRARY_FILES = 'collection (.json) and column (.md) files; all of content/ by default';

function wholeNumber(least: number, most: number): (text: string) => number {
  return (text) => {
    const value = Number(text);
    if (/^\d+$/.test(text) && value >= least && value <= most) return value;
    throw new InvalidArgumentError(`Give a whole number from ${least} to ${most}.`);
  };
}

const nodesOption = new Option('--nodes <count>', 'positions that one search may examine')
  .argParser(wholeNumber(1, 1e9))
  .default(DEFAULT_NODE_BUDGET);

// Each verb is imported when it runs, so that none waits for another's libraries.
const program = new Command('npm run content --').description("Tools for Atamakin's editors");

program
  .command('solve')
  .description(
    'read one SFEN a line, and print "<length> <usi moves>", "none" or "unknown" for each',
  )
  .requiredOption('--max <moves>', 'the longest mate to look for', wholeNumber(1, MAX_MATE_LENGTH))
  .option('--strict', 'count futile interpositions too')
  .addOption(nodesOption)
  .action(async (options) => (await import('./solve/verb')).solve(options));

program
  .command('check')
  .description('print each flawed problem and diagram, and exit 1 if there is one')
  .argument('[files...]', LIBRARY_FILES)
  .option('--database', 'check the rows in the database at DATABASE_URL instead')
  .option('--write-alternatives', 'add every unlisted mate to altFirstMoves')
  .addOption(nodesOption)
  .action(async (files, options) => (await import('./check/verb')).check(files, options));

program
  .command('import')
  .description('turn KIF, KIFU, KI2 or CSA files, or SFEN lines, into a collection file')
  .argument('<files...>', 'at most 1 MB each; taken in natural order, 2 before 10')
  .option('-o, --out <file>', 'the collection file to make (default: standard output)')
  .option('--title <text>', 'the title in the Library; the same title gives the same ids')
  .addOption(new Option('--kind <kind>').choices(['tsume', 'tesuji']).default('tsume'))
  .addOption(new Option('--origin <origin>').choices(['licensed', 'original']).default('licensed'))
  .option('--theme <text>', 'list it among the themed collections')
  .option('--sort-order <number>', 'its place in the Library', wholeNumber(0, 1e6), 0)
  .option('--free', 'open it to learners who do not subscribe')
  .action(async (files, options) => (await import('./import/verb')).importFiles(files, options));

program
  .command('compose')
  .description('compose our own problems, and write their collections into content/')
  .addArgument(new Argument('<kind>').choices(['tsume', 'tesuji']))
  .option('--seed <number>', 'where the search starts from', wholeNumber(0, 1e9), 1)
  .option('--workers <count>', 'how many cores to use', wholeNumber(1, 256), availableParallelism())
  .option('--work-dir <folder>', 'keeps finished work for the next run (default: .cache/compose)')
  .action(async (kind, options) => (await import('./compose/verb')).compose(kind, options));

program
  .command('load')
  .description('add or update collections and columns in the database at DATABASE_URL')
  .argument('[files...]', LIBRARY_FILES)
  .action(async (files) => (await import('./load/verb')).load(files));

program
  .command('schedule')
  .description('fill empty days with daily problems from the pools in the database')
  .option('--from <day>', 'the first day, as YYYY-MM-DD (default: yesterday in UTC)')
  .option('--days <count>', 'how many days to cover', wholeNumber(1, 3660), 366)
  .action(async (options) => (await import('./schedule/verb')).schedule(options));

// npm runs a script from the project's root, and keeps the editor's own folder in INIT_CWD.
process.chdir(process.env.INIT_CWD ?? '.');

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof InputError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
