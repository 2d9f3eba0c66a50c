// Three tracks of seven loops: enough to meet the cap of 16. Ids are like `dawn/kick`; names like `Dawn Kick`.
import { SAMPLE_RATE } from '@/config/limits';
import { packSchema } from '@/services/core/pack/format';
import { packLevels, packOnsets, WAVEFORM_PEAKS_PER_BAR } from '@/services/core/pack/loopDetails';
import { barsToFrames } from '@/services/core/time/musicalTime';

const TRACKS = [
  { title: 'Dawn', bpm: 128, key: 'A minor' },
  { title: 'Noon', bpm: 120, key: 'C major' },
  { title: 'Dusk', bpm: 140, key: 'G minor' },
];

const LOOPS = [
  { name: 'Kick', partType: 'beat', bars: 1, toneHz: 60 },
  { name: 'Hats', partType: 'beat', bars: 2, toneHz: 6000 },
  { name: 'Bass', partType: 'bass', bars: 4, toneHz: 110 },
  { name: 'Chords', partType: 'lead', bars: 4, toneHz: 440 },
  { name: 'Hook', partType: 'lead', bars: 2, toneHz: 880 },
  { name: 'Voice', partType: 'vocal', bars: 2, toneHz: 330 },
  { name: 'Riser', partType: 'fx', bars: 1, toneHz: 2000 },
];

/** A file's number is its place here. */
const files: { toneHz: number; frames: number; beatFrames: number }[] = [];
export const assets: Record<string, number> = {};

const tracks = TRACKS.map((track) => {
  const trackId = track.title.toLowerCase();
  const beatFrames = barsToFrames(0.25, track.bpm);
  const loops = LOOPS.map(({ name, partType, bars, toneHz }) => {
    const id = `${trackId}/${name.toLowerCase()}`;
    const frames = Math.round(barsToFrames(bars, track.bpm));
    const audioAsset = `${id}.flac`;
    assets[audioAsset] = files.push({ toneHz, frames, beatFrames }) - 1;
    return {
      ...{ id, trackId, partType, bars, audioAsset, frames, name: `${track.title} ${name}` },
      channels: 1,
      sizeBytes: frames * Int16Array.BYTES_PER_ELEMENT,
      onsets: packOnsets(Array.from({ length: bars * 4 }, (_, beat) => Math.round(beat * beatFrames))),
      waveform: packLevels(
        Array.from({ length: bars * WAVEFORM_PEAKS_PER_BAR }, (_, at) => 1 - (at % 8) / 8),
      ),
    };
  });
  const coverAsset = `${trackId}.png`;
  assets[coverAsset] = 1;
  return { ...track, id: trackId, coverAsset, loops };
});

export const index = packSchema.parse({ version: 1, artist: 'Test Artist', licence: 'CC0-1.0', tracks });

/** A loop's sound: a tone that is struck on each beat and dies away. */
export function soundOf(fileNumber: number): Float32Array {
  const { toneHz, frames, beatFrames } = files[fileNumber];
  const { sin, round, PI } = Math;
  const radiansPerFrame = (2 * PI * toneHz) / SAMPLE_RATE;
  return new Float32Array(frames).map((_, frame) => {
    const sinceBeat = frame % beatFrames;
    return round(8000 * sin(radiansPerFrame * sinceBeat) * (1 - sinceBeat / beatFrames)) / 32768;
  });
}
