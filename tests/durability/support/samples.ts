// Stored data, made outside the app, for either platform to start with.
import { BLOCK_FRAMES } from '../../../src/services/core/flac/format';
import { encodeFrame } from '../../../src/services/core/flac/frame';
import { flacHeader } from '../../../src/services/core/flac/header';

export const RATE = 48_000;

export interface Stored {
  /** Text by key. */
  records?: Record<string, string>;
  /** Bytes by path in the app's folder. */
  files?: Record<string, Uint8Array>;
}

export const together = (...parts: Stored[]): Stored => ({
  records: Object.assign({}, ...parts.map((part) => part.records)),
  files: Object.assign({}, ...parts.map((part) => part.files)),
});

/** Numbers from 0 to 1 that are the same on every run. */
export function seeded(seed: number): () => number {
  return () => (seed = (Math.imul(seed, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32;
}

const MOMENT = '2026-03-14T15:09:26.535Z';

export const storedRemix = (id: string, fields = {}): Stored => ({
  records: {
    [`remix/${id}`]: JSON.stringify({
      version: 1,
      id,
      title: id,
      createdAt: MOMENT,
      updatedAt: MOMENT,
      ...fields,
    }),
  },
});

/** A remix of one four-bar loop, at the tempo of the browser tests' pack. */
export const remixOfTone = (id: string, loopId = 'steady/tone'): Stored =>
  storedRemix(id, { bpm: 120, lanes: [{ clips: [{ loopId, startBar: 0, repeats: 1, loopBars: 4 }] }] });

export const lastOpen = (remixId: string): Stored => ({
  records: { 'openRemix/last': JSON.stringify({ version: 1, remixId }) },
});

export const recordingRecord = (id: string, fields = {}): Stored => ({
  records: {
    [`recording/${id}`]: JSON.stringify({
      version: 1,
      id,
      remixId: null,
      title: id,
      fileUri: `takes/${id}.flac`,
      durationMs: 0,
      createdAt: MOMENT,
      status: 'saved',
      ...fields,
    }),
  },
});

const PERIOD_BLOCKS = 11;
const period = Int32Array.from({ length: PERIOD_BLOCKS * BLOCK_FRAMES }, (_, frame) =>
  Math.round(Math.sin(frame / 17) * Math.exp(-frame / 30_000) * 28_000),
);

const stereoPeriod = Int16Array.from({ length: 2 * period.length }, (_, at) => period[at >> 1]);

/** A tone that is struck about once a second. */
export const takeSample = (frame: number): number => period[frame % period.length];

/** A take as the output writes it, with the byte at which each frame ends. `sealed` adds the total. */
export function writtenTake(seconds: number, { sealed = false } = {}) {
  const totalFrames = Math.round(seconds * RATE);
  const chunks = [flacHeader({ channels: 2, totalFrames: sealed ? totalFrames : 0 })];
  const peaks = [];
  const frameEnds = [];
  for (let start = 0, bytes = chunks[0].length; start < totalFrames; start += BLOCK_FRAMES) {
    const frames = Math.min(BLOCK_FRAMES, totalFrames - start);
    const block = stereoPeriod.subarray(2 * (start % period.length)).subarray(0, 2 * frames);
    chunks.push(encodeFrame(block, 2, start / BLOCK_FRAMES).slice());
    peaks.push(255 * Math.exp(-(start % period.length) / 30_000));
    frameEnds.push({ bytes: (bytes += chunks.at(-1).length), frames: start + frames });
  }
  return { sound: new Uint8Array(Buffer.concat(chunks)), peaks: Uint8Array.from(peaks), frameEnds };
}

export function storedRecording(id: string, seconds: number, fields = {}): Stored {
  const { sound, peaks } = writtenTake(seconds, { sealed: true });
  return {
    ...recordingRecord(id, { durationMs: seconds * 1000, ...fields }),
    files: { [`takes/${id}.flac`]: sound, [`takes/${id}.flac.peaks`]: peaks },
  };
}

/** The length that a FLAC file's header states, in frames. */
export const statedFrames = (file: Uint8Array): number => Buffer.from(file).readUInt32BE(22);
