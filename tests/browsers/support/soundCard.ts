import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { startProgram } from './programs';

const RATE = 48_000;

/** A sound server of the test's own. A browser started with its `env` plays into it, and is heard from outside. */
export async function startSoundCard() {
  const folder = await mkdtemp(join(tmpdir(), 'music-remix-sound-'));
  const socket = join(folder, 'socket');
  const env = { ...process.env, HOME: folder, XDG_RUNTIME_DIR: folder, PULSE_SERVER: `unix:${socket}` };
  const server = await startProgram(
    'pulseaudio',
    [
      '-n',
      '--exit-idle-time=-1',
      '--use-pid-file=no',
      `--load=module-null-sink sink_name=card rate=${RATE}`,
      `--load=module-native-protocol-unix auth-anonymous=1 socket=${socket}`,
    ],
    { env },
  );
  await expect.poll(() => existsSync(socket)).toBe(true);
  const format = [`--rate=${RATE}`, '--channels=1', '--format=s16le', '--latency-msec=50'];
  const listener = await startProgram('parec', ['--device=card.monitor', ...format], { env });
  const pieces: Buffer[] = [];
  let bytes = 0;
  listener.output.on('data', (piece) => (bytes += pieces[pieces.push(piece) - 1].length));

  const frames = () => Math.floor(bytes / 2);
  const between = (from: number, to: number) =>
    new Int16Array(new Uint8Array(Buffer.concat(pieces).subarray(2 * from, 2 * to)).buffer);

  return {
    env,
    frames,
    between,
    async listen(seconds: number): Promise<Int16Array> {
      const [from, to] = [frames(), frames() + seconds * RATE];
      await expect.poll(frames, { intervals: [50] }).toBeGreaterThanOrEqual(to);
      return between(from, to);
    },
    async stop() {
      await listener.stop();
      await server.stop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}

export type SoundCard = Awaited<ReturnType<typeof startSoundCard>>;
