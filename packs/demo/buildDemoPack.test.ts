import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import FFT from 'fft.js';
import { beforeAll, expect, it } from 'vitest';
import { isPitched, PART_TYPES } from '@/services/core/pack/format';
import { KEYS, semitonesBetween } from '@/services/core/pack/keys';
import { DEMO_PACK_DIR } from '../../cli/packagePaths';
import { buildDemoPackIfStale } from '../../scripts/build/demoPack';
import { loudnessOf } from '../builder/loudness';
import { seamClick } from '../builder/seam';
import { loopFrames, peakOf } from '../builder/sound';
import { scratchFolder } from '../builder/testing/folders';
import { writePack } from '../builder/writePack';
import { readPack, readSamples } from '../readPack';
import { composeTrack, PART_LOUDNESS_LUFS } from './compose/composeTrack';
import { MINOR_SCALE } from './compose/harmony';
import { slipstream } from './tracks/slipstream';

let pack;
let loops;

beforeAll(async () => {
  await buildDemoPackIfStale();
  pack = await readPack(DEMO_PACK_DIR);
  loops = [];
  for (const track of pack.tracks) {
    for (const loop of track.loops) {
      const { left, right } = await readSamples(DEMO_PACK_DIR, loop);
      loops.push({
        ...loop,
        track,
        sound: [left, right].map((samples) => new Float32Array(samples).map((sample) => sample / 32768)),
      });
    }
  }
});

const idsWhere = (fails) => loops.filter(fails).map(({ id }) => id);

/** Each pitch class's share of the energy, from C upward, going by the strongest tone of each moment. */
function chromaOf({ sound: [samples], partType }) {
  // Bass notes are short and want a short window; chords want a long one to tell their notes apart.
  const size = partType === 'bass' ? 4096 : 16384;
  const fft = new FFT(size);
  const spectrum = fft.createComplexArray();
  const chroma = new Array(12).fill(0);
  for (let start = 0; start + size <= samples.length; start += size / 2) {
    fft.realTransform(
      spectrum,
      samples.slice(start, start + size).map((sample, at) => sample * Math.sin((Math.PI * at) / size) ** 2),
    );
    const energies = Array.from(
      { length: size / 24 },
      (_, bin) => spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2,
    );
    const top = energies.indexOf(Math.max(...energies.slice(2, -1)));
    const [below, peak, above] = energies.slice(top - 1, top + 2).map(Math.log);
    const hz = ((top + (below - above) / (2 * (below - 2 * peak + above))) * 48000) / size;
    if (hz > 20) chroma[Math.round(12 * Math.log2(hz / 16.352)) % 12] += energies[top];
  }
  const total = chroma.reduce((sum, energy) => sum + energy);
  return chroma.map((energy) => energy / total);
}

const shareInMinorKey = (chroma, tonic) =>
  MINOR_SCALE.reduce((sum, step) => sum + chroma[(tonic + step) % 12], 0);

it('has six tracks in neighbouring keys, each with its own tempo and cover and ten loops over all five parts', () => {
  expect(new Set(pack.tracks.map((track) => track.bpm)).size).toBe(6);
  expect(new Set(pack.tracks.map((track) => track.coverAsset)).size).toBe(6);
  for (const track of pack.tracks) {
    expect(track.loops.length).toBeGreaterThanOrEqual(10);
    expect(new Set(track.loops.map((loop) => loop.partType))).toEqual(new Set(PART_TYPES));
    expect(Math.abs(semitonesBetween(track.key, 'A minor'))).toBeLessThanOrEqual(2);
  }
});

it('is under 50 MB', async () => {
  const files = await readdir(DEMO_PACK_DIR, { recursive: true });
  const sizes = await Promise.all(files.map(async (file) => (await stat(join(DEMO_PACK_DIR, file))).size));
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(50e6);
});

it('gives every loop its exact length, a clean seam and no clipping', () => {
  expect(idsWhere(({ sound, bars, track }) => sound[0].length !== loopFrames(bars, track.bpm))).toEqual([]);
  expect(idsWhere(({ sound }) => seamClick(sound) > 1.5)).toEqual([]);
  expect(idsWhere(({ sound }) => peakOf(sound) > 0.75)).toEqual([]);
});

it('keeps every loop within 2 LU of its part’s loudness', () => {
  expect(
    idsWhere(({ sound, partType }) => !(Math.abs(loudnessOf(sound) - PART_LOUDNESS_LUFS[partType]) < 2)),
  ).toEqual([]);
});

it('keeps tonal parts in their track’s key, and no other key fits a track as well', () => {
  for (const track of pack.tracks) {
    const tonic = KEYS.indexOf(track.key) - 12;
    const tonal = loops
      .filter((loop) => loop.track === track && isPitched(loop.partType))
      .map((loop) => ({ id: loop.id, chroma: chromaOf(loop) }));
    for (const { id, chroma } of tonal) expect.soft(shareInMinorKey(chroma, tonic), id).toBeGreaterThan(0.9);
    const fits = Array.from({ length: 12 }, (_, key) =>
      tonal.reduce((sum, { chroma }) => sum + shareInMinorKey(chroma, key), 0),
    );
    expect(fits.indexOf(Math.max(...fits)), track.title).toBe(tonic);
  }
});

it('comes out the same every time', async () => {
  const again = await writePack(scratchFolder(), {
    artist: 'Again',
    licence: 'CC0-1.0',
    tracks: [await composeTrack(slipstream)],
  });
  // Assets are named by their content, so equal indexes mean equal files.
  expect(again.tracks[0]).toEqual(pack.tracks.find(({ title }) => title === slipstream.title));
});
