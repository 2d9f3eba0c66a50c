import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { type BuildReport, buildPack } from '../../packs/builder/buildPack';
import { loudnessOf } from '../../packs/builder/loudness';
import { seamClick } from '../../packs/builder/seam';
import { peakOf } from '../../packs/builder/sound';
import { dot } from '../../packs/builder/statistics';
import { trackLoudness } from '../../packs/builder/trackGain';
import { albumTracks, LABELLED_STEMS } from './albumParts';
import { ffmpeg, REAL_AUDIO, saveManifest, soundsIn, withoutRealAudio } from './support';

describe.skipIf(withoutRealAudio('the album'))('two real tracks, given only title, BPM and key', () => {
  let report: BuildReport;
  let loops;

  beforeAll(async () => {
    const folder = mkdtempSync(join(tmpdir(), 'music-remix-album-'));
    report = await buildPack(saveManifest(folder, albumTracks(REAL_AUDIO)), join(folder, 'out'));
    const sounds = await soundsIn(join(folder, 'out'));
    loops = report.tracks.flatMap(({ settled: track }) =>
      track.loops.map((loop) => ({ ...loop, track, sound: sounds[`${track.id}/${loop.id}`] })),
    );
    return () => rmSync(folder, { recursive: true });
  });

  test('become at least 15 loops each', () => {
    expect(report.pack.tracks.map((track) => track.loops.length >= 15)).toEqual([true, true]);
  });

  test('at least 90% of stems get the right part', () => {
    const right = LABELLED_STEMS.filter(
      ({ path, part }) => loops.find((loop) => loop.file.endsWith(path))?.part === part,
    );
    expect(right.length / LABELLED_STEMS.length).toBeGreaterThanOrEqual(0.9);
  });

  test('every loop is exact in length, on a phrase, audible, unclipped and clean at the seam', () => {
    for (const { id, track, startBar, bars, sound } of loops) {
      expect(sound[0].length, id).toBe(Math.round((bars * 240 * 48_000) / track.bpm));
      expect(startBar % Math.min(bars, 4), id).toBe(0);
      expect(loudnessOf(sound), id).toBeGreaterThan(-45);
      expect(peakOf(sound), id).toBeLessThan(0.99);
      expect(seamClick(sound), id).toBeLessThan(2);
    }
  });

  test('every loop is its stem from the bar line on, to the frame', () => {
    for (const { id, track, file, startBar, sound } of loops) {
      const from = Math.round((startBar * 240 * 48_000) / track.bpm);
      const filters = `pan=mono|c0=c0,atrim=start_sample=${from}:end_sample=${from + 72_000},volume=${track.gainDb}dB`;
      const raw = ffmpeg(['-i', file, '-af', filters, '-f', 'f32le', '-']);
      const error = new Float32Array(new Uint8Array(raw).buffer).map(
        (sample, frame) => sample - sound[0][frame],
      );
      expect(peakOf([error]), id).toBeLessThan(1 / 32768);
    }
  });

  test('drums with a sharp attack on the downbeat hit within 1 ms of the cut', () => {
    for (const name of ['Clap', 'K & Snare', 'Bass Stab', 'Kick Hats', 'Breakbeat', 'Trap Beat']) {
      const { sound } = loops.find((loop) => loop.name === name);
      const threshold = peakOf(sound) / 20;
      expect(peakOf(sound, 0, 48), name).toBeGreaterThan(threshold);
      expect(peakOf(sound, sound[0].length - 48), name).toBeLessThan(threshold);
    }
  });

  test('no loop is a near copy of another', () => {
    const correlation = (a, b) => dot(a, b) / Math.sqrt(dot(a, a) * dot(b, b));
    for (const [index, a] of loops.entries()) {
      for (const b of loops.slice(0, index).filter((other) => other.track === a.track)) {
        const frames = Math.min(a.sound[0].length, b.sound[0].length);
        const [first, second] = [a, b].map(({ sound }) => sound[0].subarray(0, frames));
        expect(correlation(first, second), `${a.id} and ${b.id}`).toBeLessThan(0.8);
      }
    }
  });

  test('the two tracks are equally loud', () => {
    const [first, second] = report.tracks.map(({ settled }) =>
      trackLoudness(loops.filter((loop) => loop.track === settled).map((loop) => loop.sound)),
    );
    expect(first).toBeCloseTo(second, 0);
  });
});
