// A script for a bare JavaScript engine: it plays and records the song on the phone's two workers, with a sound
// card and timers of its own. It runs after the workers' script, and is told what to do in `OPTIONS`.
import { SAMPLE_RATE } from '@/config/limits';
import { PUMP_BLOCK_FRAMES } from '@/services/audio/workers/phone/createPump';
import type { Letter, Role, ToMain } from '@/services/audio/workers/phone/messages';
import { PCM_FRAME_BYTES, pcmOf } from '@/services/core/dsp/pcm';
import { STATUS_LENGTH, TAKE_RING_FRAMES } from '@/services/core/engine/protocol';
import { playing, withMoves } from '@/services/core/testing/scores';
import { barsToFrames } from '@/services/core/time/musicalTime';
import { effectsAt, scoreFor } from '../song';

export interface Options {
  seconds: number;
  semitones: number[];
  keepSamples: boolean;
}

export interface Outcome {
  /** Interleaved, as 16-bit numbers. */
  samples: number[];
  takeBytes: number;
  planningMs: number;
  /** What each second of sound cost each worker. */
  msPerSecond: Record<Role, number>[];
}

declare const OPTIONS: Options;
declare const print: (text: string) => void;

const LOOP = { bpm: 120, bars: 4 };
const SONG_BPM = 128;
const BLOCKS_PER_EFFECT_MOVE = 3;

const outcome: Outcome = { samples: [], takeBytes: 0, planningMs: 0, msPerSecond: [] };
const mail: Record<Role, Letter[]> = { pump: [], helper: [] };
const timers: Partial<Record<Role, { task: () => void; waitMs: number }>> = {};
let running: Role = 'pump';
let spentMs = { pump: 0, helper: 0 };

Object.assign(globalThis, {
  setTimeout: (task: () => void, waitMs: number) => (timers[running] = { task, waitMs }),
  clearTimeout: () => delete timers[running],
});

function shared(channels: number, bytes: number) {
  const views = Array.from({ length: channels }, () => new Float32Array(Math.ceil(bytes / 4)));
  return { buffer: {}, getChannelData: (channel: number) => views[channel] };
}

/** Struck saws and noise, in whole numbers, so that every engine makes the same loop. */
function makeLoop(lane: number) {
  const frames = barsToFrames(LOOP.bars, LOOP.bpm);
  const percussive = lane < 3;
  const hitFrames = frames / LOOP.bars / (percussive ? 8 : 1);
  let noise = lane + 1;
  const [left, right] = [0, 1].map((channel) => {
    const samples = new Int16Array(frames);
    for (let frame = 0; frame < frames; frame++) {
      noise = (noise * 48271) % 2147483647;
      const wave = percussive ? noise % 16384 : (frame * (lane * 13 + channel)) % 16384;
      samples[frame] = (wave - 8192) * (1 - (frame % hitFrames) / hitFrames);
    }
    return samples;
  });
  const pcm = shared(1, frames * PCM_FRAME_BYTES);
  new Int32Array(pcm.getChannelData(0).buffer).set(pcmOf(left, right));
  const onsets = Array.from({ length: frames / hitFrames }, (_, hit) => hit * hitFrames);
  const shape = { id: `loop ${lane}`, bars: LOOP.bars, percussive, onsets };
  return { ...shape, shapeJson: JSON.stringify(shape), frames, pcm };
}

function toMain(message: ToMain): void {
  if (message.type === 'failed') throw new Error(message.reason);
  if (message.type === 'takeChunk') outcome.takeBytes += message.chunk.bytes.length;
}

const memory = { status: shared(1, STATUS_LENGTH * 8), takeRing: shared(1, TAKE_RING_FRAMES * 4) };
const workers = {
  pump: startPhoneWorker('pump', memory, { toMain, toPeer: (letter) => mail.helper.push(letter) }),
  helper: startPhoneWorker('helper', memory, { toMain, toPeer: (letter) => mail.pump.push(letter) }),
};

/** Gives a worker its mail, and runs its timer until it asks to wait. */
function run(role: Role): void {
  const startMs = Date.now();
  running = role;
  mail[role].splice(0).forEach(workers[role]);
  do timers[role]?.task();
  while (timers[role]?.waitMs === 0);
  spentMs[role] += Date.now() - startMs;
}

const tellBoth = (letter: Letter) => [mail.pump, mail.helper].forEach((box) => box.push(letter));
const letterFor = (command: object): Letter => ({ type: 'command', json: JSON.stringify(command) });
const send = (command: object) => tellBoth(letterFor(command));

const loops = OPTIONS.semitones.map((_, lane) => makeLoop(lane));
loops.forEach((loop) => tellBoth({ type: 'loadLoop', loop }));
send({ type: 'setScore', score: withMoves(scoreFor(loops, SONG_BPM, (lane) => OPTIONS.semitones[lane])) });
run('pump');
run('helper');
outcome.planningMs = spentMs.helper;

const context = { currentTime: 0 };
const block = shared(2, PUMP_BLOCK_FRAMES * 4);
const [left, right] = [block.getChannelData(0), block.getChannelData(1)];
function enqueueBuffer(): void {
  if (OPTIONS.keepSamples)
    left.forEach((sample, frame) => outcome.samples.push(sample * 32768, right[frame] * 32768));
}
send({ type: 'startTake' });
mail.pump.push(
  { type: 'setDepth', frames: 4096 },
  { type: 'feed', feed: { context, queue: {}, enqueueBuffer, block } },
);

for (let blocks = 0; outcome.msPerSecond.length < OPTIONS.seconds; blocks++) {
  context.currentTime = (blocks * PUMP_BLOCK_FRAMES) / SAMPLE_RATE;
  if (blocks % BLOCKS_PER_EFFECT_MOVE === 0)
    mail.pump.push(letterFor(playing(effectsAt((context.currentTime / 4) % 1))));
  if (context.currentTime >= outcome.msPerSecond.length + 1) {
    outcome.msPerSecond.push(spentMs);
    spentMs = { pump: 0, helper: 0 };
  }
  run('pump');
  run('helper');
}
print(JSON.stringify(outcome));
