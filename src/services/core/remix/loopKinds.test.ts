import { expect, it } from 'vitest';
import { packLevels } from '../pack/loopDetails';
import { beatKindOf, likeOf } from './loopKinds';
import { loopOf } from './testing/remixes';

// The demo's and the practice album's names, and then words that only hold a kind's letters.
it.each([
  [
    'kick',
    'Kick & Clap, Ghost Break, Breakbeat, End Drums, Trap Beat, Kick Hats, K & Snare, Dry Kit, Stop Beat, Rolling Drums',
  ],
  [
    'tops',
    'Open Hats, Ride & Shaker, Snaps & Shaker, Glitch Hi-Hats, Tops, Top Loop, Drum Tops, Offbeat Hihat',
  ],
  ['percussion', 'Congas, Rim Skips, Tom Run, Machine Toms, Snare, Clap 2, Snare Drum, Chatter, Stride'],
  ['fill', 'Hat Fill, Build Percussion, Hi-Hats Build, Snare Roll'],
])('knows %s by name', (kind, names) => {
  expect(names.split(', ').filter((name) => beatKindOf({ name }) !== kind)).toEqual([]);
});

it('finds a kit like other kits, and not like one of its drums', () => {
  const beats = ['Rim Skips', 'Ghost Break', 'Clap', 'Kick Fill'].map((name) => loopOf(name, 'beat'));
  expect(beats.filter(likeOf(loopOf('Kick & Clap', 'beat')))).toMatchObject([{ name: 'Ghost Break' }]);
});

it('tells risers from impacts by their shape, whatever they are called', () => {
  const fx = (name: string, levels: number[]) => ({ ...loopOf(name, 'fx'), waveform: packLevels(levels) });
  const others = [fx('Last Stop', [0.1, 0.5, 1]), fx('Downlifter', [1, 0.5, 0.1])];
  expect(others.filter(likeOf(fx('Lift', [0, 0.2, 0.9])))).toMatchObject([{ name: 'Last Stop' }]);
});
