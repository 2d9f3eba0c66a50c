import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { loopFrames } from '../../../packs/builder/sound';
import { writePack } from '../../../packs/builder/writePack';

const LEVEL = 0.25;

const hiss = (frame: number) => (2 * (Math.abs(Math.sin(frame * 12.9898) * 43_758.5453) % 1) - 1) * LEVEL;
const tone = (hz: number) => (frame: number) => Math.cos((2 * Math.PI * hz * frame) / 48_000) * LEVEL;
const clicks = (bpm: number) => (frame: number) => hiss(frame) * Math.exp(-(frame % (2_880_000 / bpm)) / 400);

const track = (title, bpm, key, loops) => ({
  title,
  bpm,
  key,
  loops: loops.map(([name, part, bars, sample]) => ({
    name,
    part,
    bars,
    sound: [Float32Array.from({ length: loopFrames(bars, bpm) }, (_, frame) => sample(frame))],
  })),
});

/** Seventeen loops in Steady, to pass the cap; and Swift, at another tempo and two semitones up. */
const tracks = () => [
  track('Steady', 120, 'A minor', [
    ['Clicks', 'beat', 4, clicks(120)],
    ['Bass', 'bass', 2, tone(110)],
    ['Tone', 'lead', 4, tone(440)],
    ['Voice', 'vocal', 8, tone(660)],
    ['Noise', 'fx', 4, hiss],
    ...Array.from({ length: 12 }, (_, index) => [`Spare ${index + 1}`, 'fx', 1, tone(1000 + 100 * index)]),
  ]),
  track('Swift', 150, 'B minor', [
    ['Quick Clicks', 'beat', 2, clicks(150)],
    ['High Tone', 'lead', 4, tone(987.5)],
  ]),
];

async function build(): Promise<string> {
  const parent = mkdtempSync(join(tmpdir(), 'music-remix-pack-'));
  process.on('exit', () => rmSync(parent, { recursive: true, force: true }));
  await writePack(join(parent, 'pack'), { artist: 'Test Signals', licence: 'CC0-1.0', tracks: tracks() });
  return join(parent, 'pack');
}

let built: Promise<string> | undefined;

export const testPackDir = () => (built ??= build());
