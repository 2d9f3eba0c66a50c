import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Environment } from '../settings';

/** `music-remix serve` in a process of its own, so that it can be signalled, killed and measured. */
export async function spawnServer(env: Environment, packDir: string) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'cli/main.ts', 'serve', '--pack', packDir], {
    env: { ...process.env, ...env, PORT: '0', LOG_LEVEL: 'info' },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const closed = once(child, 'close');
  const logLines: string[] = [];

  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stderr).on('line', (line) => {
      logLines.push(line);
      if (line.includes('"msg":"listening"')) resolve(JSON.parse(line).port);
    });
    void closed.then(() => reject(new Error(`The server ended: ${logLines.join('\n')}`)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    logLines,
    /** Gives the exit code. */
    async end(signal: NodeJS.Signals): Promise<number | null> {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
