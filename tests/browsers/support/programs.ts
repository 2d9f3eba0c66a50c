import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Starts a program that runs until it is stopped, with all that it starts in turn. */
export async function startProgram(command: string, args: string[], options: SpawnOptions = {}) {
  const child = spawn(command, args, { stdio: ['ignore', 'pipe', 'ignore'], detached: true, ...options });
  await once(child, 'spawn').catch(() => {
    throw new Error(`${command} was not found. docs/developers/contributing.md lists what this suite needs.`);
  });
  const exited = once(child, 'exit');
  return {
    output: child.stdout!,
    async stop() {
      if (child.exitCode === null) process.kill(-child.pid!, 'SIGTERM');
      await exited;
    },
  };
}
