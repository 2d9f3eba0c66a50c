import { encodeFlac } from '@/services/core/flac/encodeFlac';
import {
  isPitched,
  PACK_VERSION,
  packSchema,
  type Loop,
  type Pack,
  type PartType,
  type Track,
} from '@/services/core/pack/format';
import type { Key } from '@/services/core/pack/keys';
import {
  isPercussive,
  packLevels,
  packOnsets,
  WAVEFORM_PEAKS_PER_BAR,
} from '@/services/core/pack/loopDetails';
import { findOnsets } from '@/services/core/stretch/findOnsets';
import type { Cover } from './cover/cover';
import { drawCover } from './cover/drawCover';
import { measureNotes } from './harmony/measureNotes';
import { loopSlugOf, trackIdOf } from './ids/slugs';
import { replacePack, type SaveAsset } from './packFolder';
import { framesOf, peakOf, type Sound } from './sound';
import { range } from './statistics';

export interface LoopDraft {
  /** Stands in for the name in the loop's id. */
  id?: string;
  name: string;
  label?: string;
  part: PartType;
  bars: Loop['bars'];
  /** `loopFrames(bars, bpm)` long, and stored as it is, rounded to 16 bits. */
  sound: Sound;
  /** From `notesIn`, if they have been measured already. */
  notes?: number[];
}

export interface TrackDraft {
  /** Stands in for the title in the ids of the track and its loops. */
  id?: string;
  title: string;
  bpm: number;
  key: Key;
  genre?: string;
  /** Drawn from the title when absent. */
  cover?: Cover;
  loops: readonly LoopDraft[];
}

export interface PackDraft {
  artist: string;
  licence: string;
  credits?: readonly string[];
  /** With a generator, only one track's sound is in memory at a time. */
  tracks: Iterable<TrackDraft> | AsyncIterable<TrackDraft>;
}

/** Writes a pack into a folder that is new, empty or an older pack. If anything fails, the folder stays as it was. */
export const writePack = (dir: string, { artist, licence, credits, tracks }: PackDraft): Promise<Pack> =>
  replacePack(dir, async (save) => {
    const written: Track[] = [];
    for await (const track of tracks) written.push(await writeTrack(track, written.length, save));
    return packSchema.parse({ version: PACK_VERSION, artist, licence, credits, tracks: written });
  });

async function writeTrack(draft: TrackDraft, place: number, save: SaveAsset): Promise<Track> {
  const { title, bpm, key, genre } = draft;
  const id = trackIdOf(draft);
  const cover = draft.cover ?? (await drawCover(title, place));
  const coverAsset = save('covers', cover.extension, cover.bytes);
  const loops = draft.loops.map((loop) => writeLoop(loop, id, save));
  return { id, title, bpm, key, genre, coverAsset, bundled: true, loops };
}

function writeLoop(draft: LoopDraft, trackId: string, save: SaveAsset): Loop {
  const [left, right = left] = draft.sound.map(toSixteenBits);
  // Many stereo files hold mono sound, and storing it once halves what it takes of the memory cap.
  const channels = Buffer.from(left.buffer).equals(Buffer.from(right.buffer)) ? [left] : [left, right];
  const file = encodeFlac(channels);
  return {
    id: `${trackId}/${loopSlugOf(draft)}`,
    trackId,
    partType: draft.part,
    name: draft.name,
    label: draft.label,
    bars: draft.bars,
    audioAsset: save('loops', 'flac', file),
    fileBytes: file.length,
    frames: left.length,
    channels: channels.length === 1 ? 1 : 2,
    sizeBytes: left.byteLength * channels.length,
    onsets: packOnsets(findOnsets(left, right, isPercussive(draft.part))),
    ...detailsOf(draft),
  };
}

export const notesIn = ({ part, sound, bars }: LoopDraft): number[] | undefined =>
  isPitched(part) ? measureNotes(sound, bars) : undefined;

export function detailsOf(draft: LoopDraft): Pick<Loop, 'waveform' | 'notes'> {
  const notes = draft.notes ?? notesIn(draft);
  return { waveform: packLevels(waveformPeaks(draft)), notes: notes && packLevels(notes) };
}

function toSixteenBits(channel: Float32Array): Int16Array {
  const samples = new Int16Array(channel.length);
  for (let i = 0; i < samples.length; i++) {
    samples[i] = Math.max(-32768, Math.min(32767, Math.round(channel[i] * 32768)));
  }
  return samples;
}

/** Scaled to the loop's own peak, so that a quiet loop still shows its shape. */
function waveformPeaks({ sound, bars }: LoopDraft): number[] {
  const count = bars * WAVEFORM_PEAKS_PER_BAR;
  const edge = (slice: number) => Math.round((slice * framesOf(sound)) / count);
  const peaks = range(count).map((slice) => peakOf(sound, edge(slice), edge(slice + 1)));
  const highest = Math.max(...peaks) || 1;
  return peaks.map((peak) => peak / highest);
}
