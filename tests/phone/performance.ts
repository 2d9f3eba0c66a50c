import { onTestFinished } from 'vitest';
import type { AudioOutput, OutputEvent } from '@/services/audio/output/AudioOutput';
import { createOfflineHost } from '@/services/core/engine/createOfflineHost';
import { Status } from '@/services/core/engine/protocol';
import { playing } from '@/services/core/testing/scores';
import { DEMO_PACK_DIR } from '../../cli/packagePaths';
import { readLoop } from '../../packs/readPack';
import type { Build } from './rig/bundleApp';
import { PULL_FRAMES, startPhone, type Stereo } from './rig/startPhone';
import { effectsAt, scoreFor } from './song';

type Command = Parameters<AudioOutput['send']>[0];

/** A phone for the running test, with eight loops that span the demo's tracks and parts. */
export async function phoneWithSong(kind?: Build) {
  const phone = await startPhone(DEMO_PACK_DIR, kind);
  onTestFinished(phone.switchOff);
  const step = Math.floor(phone.loops.length / 8) + 1;
  const loops = Array.from({ length: 8 }, (_, lane) => phone.loops[(lane * step) % phone.loops.length]);
  return { phone, loops, score: scoreFor(loops, 124, (lane) => (lane % 3) - 1) };
}

/** The song on the phone's output, with every command noted beside the frame at which it reached the engine. */
export async function startPerformance(kind?: Build) {
  const { phone, loops, score } = await phoneWithSong(kind);
  const events: OutputEvent[] = [];
  const output = phone.app.createOutput((event) => events.push(event));
  const stamped: { frame: number; command: Command }[] = [];

  function send(command: Command): void {
    stamped.push({ frame: output.status[Status.frame], command });
    output.send(command);
    phone.runtimes.advance(0);
  }

  /** The first frames that the engine gives in Node for those commands, with loops from another decoder. */
  async function renderInNode(frames: number): Promise<Stereo> {
    const host = createOfflineHost(() => {});
    for (const loop of loops) host.send({ type: 'loadLoop', loop: await readLoop(DEMO_PACK_DIR, loop) });
    const [left, right] = [new Float32Array(frames), new Float32Array(frames)];
    const waiting = [...stamped];
    for (let frame = 0; frame < frames; frame += PULL_FRAMES) {
      while (waiting[0]?.frame === frame) host.send(waiting.shift()!.command);
      host.render(left.subarray(frame, frame + PULL_FRAMES), right.subarray(frame, frame + PULL_FRAMES));
    }
    return { left, right };
  }

  /** For `listen`: moves the effects about fifty times a second. */
  function moveEffects(frame: number): void {
    if (frame % 1024 === 0) send(playing(effectsAt((frame / 200_000) % 1)));
  }

  for (const loop of loops) await output.loadLoop(loop);
  send({ type: 'setScore', score });
  await output.resume();
  return { phone, output, events, loops, score, send, moveEffects, renderInNode };
}

/** The first place where two sounds differ, or -1. A failed `toEqual` would print millions of samples. */
export const firstDifference = (a: Float32Array, b: Float32Array): number =>
  a.findIndex((sample, frame) => sample !== b[frame]);

export const peakOf = (sound: Float32Array): number =>
  sound.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

export function joined(...parts: Stereo[]): Stereo {
  const frames = parts.reduce((sum, part) => sum + part.left.length, 0);
  const whole = { left: new Float32Array(frames), right: new Float32Array(frames) };
  let start = 0;
  for (const { left, right } of parts) {
    whole.left.set(left, start);
    whole.right.set(right, start);
    start += left.length;
  }
  return whole;
}
