import { BLOCK_FRAMES, FULL_SCALE, type Stereo } from '@/services/audio/dsp/block';
import { LOOK_AHEAD_FRAMES } from '@/services/audio/dsp/Limiter';
import { createOfflineHost } from '@/services/audio/engine/createOfflineHost';
import type { EffectParams, LoopAudio, Score } from '@/services/audio/engine/protocol';
import { endBarOf } from '@/services/audio/engine/score';
import { barsToFrames } from '@/services/audio/time/musicalTime';

const CHUNK_FRAMES = 256 * BLOCK_FRAMES;

function joined(chunks: Int16Array[]): Int16Array {
  const samples = new Int16Array(chunks.length * CHUNK_FRAMES);
  chunks.forEach((chunk, index) => samples.set(chunk, index * CHUNK_FRAMES));
  return samples.subarray(LOOK_AHEAD_FRAMES);
}

/** Plays the score once through, from bar 0 on frame 0 to the last sample of its tail. */
export function renderScore(score: Score, effects: EffectParams, loops: LoopAudio[]): Stereo<Int16Array> {
  let stopped = false;
  const host = createOfflineHost((event) => (stopped ||= event.type === 'stopped'));
  for (const loop of loops) host.send({ type: 'loadLoop', loop });
  host.send({ type: 'setScore', score: { ...score, loopRegion: null } });
  host.send({ type: 'setEffects', effects });
  host.send({ type: 'play' });

  const buffers = [new Float32Array(CHUNK_FRAMES), new Float32Array(CHUNK_FRAMES)];
  const chunks: Int16Array[][] = [[], []];
  while (!stopped) {
    host.render(buffers[0], buffers[1]);
    buffers.forEach((buffer, side) =>
      chunks[side].push(new Int16Array(buffer.map((sample) => sample * FULL_SCALE))),
    );
  }

  const [left, right] = chunks.map(joined);
  const songFrames = Math.round(barsToFrames(endBarOf(score), score.bpm));
  let frames = left.length;
  while (frames > songFrames && left[frames - 1] === 0 && right[frames - 1] === 0) frames--;
  return { left: left.subarray(0, frames), right: right.subarray(0, frames) };
}
