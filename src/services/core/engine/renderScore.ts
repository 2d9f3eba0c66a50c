import { FULL_SCALE, type Stereo } from '../dsp/block';
import { LOOK_AHEAD_FRAMES } from '../dsp/Limiter';
import { BLOCK_FRAMES as CHUNK_FRAMES } from '../flac/format';
import { barsToFrames } from '../time/musicalTime';
import { createOfflineHost } from './createOfflineHost';
import type { BarReport, LoopAudio, Score } from './protocol';
import { endBarOf, playedBars } from './score';

/** Gives how many frames of the chunk are left when the silence at its end is cut. */
function interleave({ left, right }: Stereo<Float32Array>, chunk: Int16Array): number {
  for (let frame = 0, write = 0; frame < CHUNK_FRAMES; frame += 1, write += 2) {
    chunk[write] = left[frame] * FULL_SCALE;
    chunk[write + 1] = right[frame] * FULL_SCALE;
  }
  let samples = chunk.length;
  while (samples > 0 && chunk[samples - 1] === 0) samples--;
  return Math.ceil(samples / 2);
}

/** `renderScore` for a thread that has other work: while there is only planning to do, its steps give null. */
export function* renderInSteps(
  score: Score,
  loops: LoopAudio[],
  onBar?: (bar: BarReport) => void,
): Generator<Int16Array | null, void> {
  let stopped = false;
  const host = createOfflineHost((event) => {
    if (event.type === 'barPlayed') onBar?.(event.bar);
    stopped ||= event.type === 'stopped';
  });
  for (const loop of loops) host.send({ type: 'loadLoop', loop });
  host.send({ type: 'setScore', score: { ...score, pads: [], loopRegion: null } });
  host.send({ type: 'play', run: 1 });
  while (host.plan()) yield null;
  host.render(new Float32Array(LOOK_AHEAD_FRAMES), new Float32Array(LOOK_AHEAD_FRAMES));

  const songFrames = Math.round(barsToFrames(playedBars(endBarOf(score), score.repeats), score.bpm));
  const output = { left: new Float32Array(CHUNK_FRAMES), right: new Float32Array(CHUNK_FRAMES) };
  // A chunk waits until more sound follows it, since the last one is cut short and silence after it is dropped.
  let [chunk, waiting] = [new Int16Array(2 * CHUNK_FRAMES), new Int16Array(2 * CHUNK_FRAMES)];
  let waitingFrames = 0;
  let silentChunks = 0;
  for (let frame = 0; !stopped; frame += CHUNK_FRAMES) {
    host.render(output.left, output.right);
    const frames = Math.max(interleave(output, chunk), Math.min(CHUNK_FRAMES, songFrames - frame));
    if (frames === 0) {
      silentChunks++;
      continue;
    }
    if (waitingFrames > 0) yield waiting;
    for (; silentChunks > 0; silentChunks--) yield waiting.fill(0);
    [chunk, waiting] = [waiting, chunk];
    waitingFrames = frames;
  }
  if (waitingFrames > 0) yield waiting.subarray(0, 2 * waitingFrames);
}

/**
 * Plays the score once through, from bar 0 on frame 0 to the last sample of its tail, in flat memory. Each chunk
 * is interleaved stereo and one FLAC block long, but for the last. It is good until the next is asked for.
 * `onBar` gets each bar's report, of which `performanceOf` makes the song's performance.
 */
export function* renderScore(
  score: Score,
  loops: LoopAudio[],
  onBar?: (bar: BarReport) => void,
): Generator<Int16Array, void> {
  for (const chunk of renderInSteps(score, loops, onBar)) if (chunk) yield chunk;
}
