import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { InputError, messageOf } from '../../../input-error';

export interface UsiProcess {
  /** Sends the commands and gives the output up to the first line that starts with `lastWord`. */
  ask(commands: string[], lastWord: string): Promise<string[]>;
  stop(): void;
}

export function setOption(name: string, value: string | number): string {
  return `setoption name ${name} value ${value}`;
}

/** Starts an engine that speaks USI on its standard streams. It answers one question at a time. */
export async function startUsiProcess(program: string, args: string[]): Promise<UsiProcess> {
  const child = spawn(program, args, { stdio: ['pipe', 'pipe', 'ignore'] });
  await once(child, 'spawn').catch((error: unknown) => {
    throw new InputError(
      `Cannot start "${program}" (${messageOf(error)}). Composing tesuji needs Fairy-Stockfish ` +
        'and GPSShogi: put both on PATH. Debian installs them in /usr/games.',
    );
  });
  // A write to an engine that has died ends its output too, and `ask` reports that.
  child.stdin.on('error', () => child.kill());
  const output = createInterface({ input: child.stdout })[Symbol.asyncIterator]();

  async function ask(commands: string[], lastWord: string): Promise<string[]> {
    child.stdin.write(`${commands.join('\n')}\n`);
    const lines: string[] = [];
    while (!lines.at(-1)?.startsWith(lastWord)) {
      const line = await output.next();
      if (line.done) throw new InputError(`"${program}" stopped at: ${commands.join('; ')}`);
      lines.push(line.value);
    }
    return lines;
  }

  await ask(['usi'], 'usiok');
  return { ask, stop: () => child.kill() };
}
