import { HEADER_BYTES } from '../../../src/services/core/flac/header';
import { RATE, recordingRecord, seeded, takeSample, together, writtenTake } from './samples';

const SECONDS = 4;

/** What crashes leave: one take cut at awkward and at seeded bytes. The longest comes last and is the newest. */
export function cutTakes() {
  const { sound, peaks, frameEnds } = writtenTake(SECONDS);
  const random = seeded(1436);
  const awkward = [0, 100, HEADER_BYTES, frameEnds[0].bytes - 1, frameEnds[0].bytes, frameEnds[5].bytes + 1];
  const cuts = [...awkward, ...Array.from({ length: 12 }, () => Math.floor(random() * sound.length))]
    .sort((a, b) => a - b)
    .map((bytes) => ({ id: `Cut${bytes}`, bytes, whole: frameEnds.findLast((end) => end.bytes <= bytes) }))
    .map(({ id, bytes, whole }) => ({
      id,
      bytes,
      wholeBytes: whole?.bytes ?? 0,
      frames: whole?.frames ?? 0,
    }));

  const stored = together(
    ...cuts.map(({ id, bytes }) => ({
      ...recordingRecord(id, { status: 'writing', createdAt: new Date(bytes).toISOString() }),
      files: {
        [`takes/${id}.flac`]: sound.subarray(0, bytes),
        [`takes/${id}.flac.peaks`]: peaks.subarray(0, Math.floor(random() * peaks.length)),
      },
    })),
  );
  return {
    stored,
    cuts,
    sound: Int16Array.from({ length: SECONDS * RATE }, (_, frame) => takeSample(frame)),
  };
}
