import { Command, InvalidArgumentError } from 'commander';
import { InputError } from './input-error';

function wholeNumber(least: number, most: number): (text: string) => number {
  return (text) => {
    const value = Number(text);
    if (/^\d+$/.test(text) && value >= least && value <= most) return value;
    throw new InvalidArgumentError(`Give a whole number from ${least} to ${most}.`);
  };
}

// Each verb is imported when it runs, so that none waits for another's libraries.
const program = new Command('npm run content --').description("Tools for Atamakin's editors");

program
  .command('load')
  .description('add or update collections and columns in the database at DATABASE_URL')
  .argument('[files...]', 'collection (.json) and column (.md) files; all of content/ by default')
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
