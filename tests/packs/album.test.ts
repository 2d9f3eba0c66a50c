import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { MAX_LABEL_LENGTH } from '@/services/core/pack/format';
import { createRemix } from '@/services/core/remix/schema';
import { starterOf } from '@/services/core/remix/starter';
import { render } from '../../cli/commands/render';
import { buildPack, type BuildReport } from '../../packs/builder/buildPack';
import { probe } from '../../packs/builder/decode/probe';
import { loudnessOf } from '../../packs/builder/loudness';
import { attacksOf } from '../../packs/builder/pulse/attacks';
import { rivalTempo } from '../../packs/builder/pulse/tempo';
import { seamClick } from '../../packs/builder/seam';
import { peakOf } from '../../packs/builder/sound';
import { dot } from '../../packs/builder/statistics';
import { samplesToSurvey } from '../../packs/builder/stems/surveyStem';
import { trackLoudness } from '../../packs/builder/trackGain';
import { albumTracks, LABELLED_STEMS } from './albumParts';
import { ffmpeg, REAL_AUDIO, saveManifest, soundsIn, withoutRealAudio } from './support';

/** A file's left channel after ffmpeg's filters. */
function filtered(file: string, filters: string): Float32Array {
  const raw = ffmpeg(['-i', file, '-af', `pan=mono|c0=c0,${filters}`, '-f', 'f32le', '-']);
  return new Float32Array(new Uint8Array(raw).buffer);
}

describe.skipIf(withoutRealAudio('the album'))('two real tracks, given only title, BPM and key', () => {
  let report: BuildReport;
  let loops;
  let folder: string;

  beforeAll(async () => {
    folder = mkdtempSync(join(tmpdir(), 'music-remix-album-'));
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
      const filters = `atrim=start_sample=${from}:end_sample=${from + 72_000},volume=${track.gainDb}dB`;
      const error = filtered(file, filters).map((sample, frame) => sample - sound[0][frame]);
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

  test('both drops of each starter remix have bass, middle and treble, and the breakdown is quieter', async () => {
    const [remix, out] = [join(folder, 'remix.json'), join(folder, 'remix.wav')];
    for (const track of report.pack.tracks) {
      const starter = createRemix(starterOf(track));
      const [dropBar, breakBar, secondDropBar] = [/^(Drop|Chorus)$/, /^(Break|Bridge)$/, / 2$/].map(
        (name) => starter.sections.find((section) => name.test(section.name))!.startBar,
      );
      writeFileSync(remix, JSON.stringify(starter));
      await render(remix, { pack: join(folder, 'out'), out });
      const phrasesDb = (filters: string) => {
        const samples = filtered(out, filters);
        const frames = (8 * 240 * 48_000) / track.bpm;
        const phrases = [dropBar, breakBar, secondDropBar].map((bar) =>
          samples.subarray((bar / 8) * frames, (bar / 8 + 1) * frames),
        );
        return phrases.map((phrase) => 10 * Math.log10(dot(phrase, phrase) / frames));
      };
      for (const [band, leastDb] of [
        ['lowpass=150', -25],
        ['bandpass=700', -35],
        ['highpass=6000', -38],
      ] as const) {
        const [drop, , secondDrop] = phrasesDb(band);
        expect(Math.min(drop, secondDrop), `${track.title}, ${band}`).toBeGreaterThan(leastDb);
      }
      const [drop, breakdown] = phrasesDb('anull');
      expect(drop - breakdown, track.title).toBeGreaterThan(4);
    }
  });

  test('a few of their stems are enough to tell a wrong tempo from a right one', async () => {
    const stems = LABELLED_STEMS.filter(({ path }) => /Potassium_Stem_(KICK|MALLET|VOX LEAD)\./.test(path));
    const attacks: Float32Array[] = [];
    for (const { path } of stems) {
      attacks.push(attacksOf(await samplesToSurvey(await probe(join(REAL_AUDIO, 'album', path)))));
    }
    expect([45, 90, 180].map((bpm) => rivalTempo(attacks, bpm))).toEqual([undefined, undefined, undefined]);
    expect([89, 90.1, 100, 120].map((bpm) => rivalTempo(attacks, bpm))).toEqual([90, 90, 90, 90]);
  });

  test('their first twelve loops hold every part that they have, and each sounds from its first bar', () => {
    for (const { settled: track } of report.tracks) {
      const own = loops.filter((loop) => loop.track === track);
      const partsOf = (some) => new Set(some.map((loop) => loop.part));
      expect(partsOf(own.slice(0, 12))).toEqual(partsOf(own));
      for (const { id, sound, bars } of own.slice(0, 12)) {
        expect(peakOf(sound, 0, Math.floor(sound[0].length / bars)), id).toBeGreaterThan(peakOf(sound) / 8);
      }
    }
    for (const { name, label = name } of report.pack.tracks.flatMap((track) => track.loops)) {
      expect(label.length, name).toBeLessThanOrEqual(MAX_LABEL_LENGTH);
    }
  });

  test('they keep the ids, passages and lengths that 1.0.0 gave them, and draw no warning', () => {
    const passages = loops.map(({ track, id, startBar, bars }) => `${track.id}/${id} ${startBar} ${bars}`);
    expect(passages.sort()).toEqual(
      readFileSync(new URL('albumLoops.txt', import.meta.url), 'utf8')
        .trim()
        .split('\n'),
    );
    expect(report.tracks.flatMap((track) => track.warnings)).toEqual([]);
  });

  test('the two tracks are equally loud', () => {
    const [first, second] = report.tracks.map(({ settled }) =>
      trackLoudness(loops.filter((loop) => loop.track === settled).map((loop) => loop.sound)),
    );
    expect(first).toBeCloseTo(second, 0);
  });
});
