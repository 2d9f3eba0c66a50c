import { json } from 'node:stream/consumers';
import { getHeapSnapshot, setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SAMPLE_RATE } from '@/config/limits';
import { largestDifference, peak } from '../testing/measures';
import { BAR, BEAT, join, Rig } from '../testing/rig';
import { clipOf, movingEffects, playing, scoreWith } from '../testing/scores';
import { drums, loopOf, noise, sine, sum } from '../testing/sounds';
import type { Command } from './protocol';

const beat = loopOf(drums(120), { id: 'beat', percussive: true, right: drums(120, 5) });
const pad = loopOf(sum(sine(220), sine(277), noise(500)), { id: 'pad' });
const score = scoreWith([clipOf(beat, { bars: 2 }), clipOf(pad, { bars: 2, semitones: 3 })], {
  bpm: 150,
  loopRegion: { startBar: 0, endBar: 2 },
});

describe('whatever the host', () => {
  const script: [frame: number, command: Command][] = [
    [77, { type: 'startTake' }],
    ...Array.from({ length: 100 }, (_, move): [number, Command] => [
      move * 2111,
      playing(movingEffects(move / 10)),
    ]),
    [50_001, { type: 'seek', bar: 1.25 }],
    [90_000, { type: 'startPreview', loopId: 'pad', semitones: 3 }],
    [200_003, { type: 'stop' }],
    [200_003, { type: 'play' }],
  ];
  const inOrder = script.toSorted(([a], [b]) => a - b);

  function stamped(sizes: number[]): Float32Array {
    const rig = new Rig([beat, pad], score);
    for (const [frame, command] of script) rig.engine.send(command, frame);
    const parts = [];
    for (let i = 0; rig.read('frame') < 3 * BAR; i++) parts.push(rig.hear(sizes[i % sizes.length]));
    return join(parts).subarray(0, 3 * BAR);
  }
  const expected = stamped([3 * BAR]);

  it('buffers of any length give the same samples', () => {
    expect(peak(expected)).toBeGreaterThan(20_000);
    const sizes = fc.array(fc.integer({ min: 1, max: 3000 }), { minLength: 3 });
    fc.assert(
      fc.property(sizes, (each) => largestDifference(stamped([...each, 128]), expected) === 0),
      { seed: 1, numRuns: 10 },
    );
  });

  it('a command sent on its frame gives what one stamped with that frame gives', () => {
    const rig = new Rig([beat, pad], score);
    const parts = inOrder.map(([frame, command]) => {
      const part = rig.hear(frame - rig.read('frame'));
      rig.engine.send(command);
      return part;
    });
    expect(largestDifference(join([...parts, rig.hear(3 * BAR - rig.read('frame'))]), expected)).toBe(0);
  });

  it('every sample is a whole 16-bit value', () => {
    expect(expected.every(Number.isInteger)).toBe(true);
  });
});

describe('memory', () => {
  /** Collects all garbage, and weighs what is left but compiled code, which comes and goes as V8 pleases. */
  async function heldBytes(): Promise<number> {
    const { snapshot, nodes } = await json(getHeapSnapshot());
    const { node_fields: fields, node_types: types } = snapshot.meta;
    const [type, size] = [fields.indexOf('type'), fields.indexOf('self_size')];
    let bytes = 0;
    for (let node = 0; node < nodes.length; node += fields.length)
      if (types[type][nodes[node + type]] !== 'code') bytes += nodes[node + size];
    return bytes;
  }

  it('returns to where it began after 200 seeks and 100 plays and stops', async () => {
    const rig = new Rig([beat, pad], score, { delay: {}, looper: {} });
    async function heldAfterCycles(): Promise<number> {
      for (let cycle = 0; cycle < 100; cycle++) {
        rig.setScore({ ...score, bpm: 80 + cycle }).play();
        for (const bar of [0.7, 1.3]) rig.seek(bar).hear(SAMPLE_RATE / 50);
        rig.send({ type: 'stop' }).hearUntil('idle');
      }
      rig.events.length = rig.bars.length = rig.splices.length = 0;
      return heldBytes();
    }
    const start = await heldAfterCycles();
    expect((await heldAfterCycles()) - start).toBeLessThan(100_000);
  });

  it('lets go of an unloaded loop at once, even one that is playing and previewed', async () => {
    const rig = new Rig([], score);
    const samples = (() => {
      const loop = { ...pad, pcm: pad.pcm.slice() };
      rig.send({ type: 'loadLoop', loop });
      return new WeakRef(loop.pcm);
    })();
    rig.play().send({ type: 'startPreview', loopId: pad.id, semitones: 3 }).hear(BEAT);
    rig.setScore({ ...score, bpm: 70 }).planner.work();
    rig.send({ type: 'unloadLoop', loopId: pad.id });
    // A WeakRef holds on until the current job ends.
    await new Promise(setImmediate);
    setFlagsFromString('--expose-gc');
    runInNewContext('gc')();
    expect(samples.deref()).toBeUndefined();
    expect(rig.read('playing')).toBe(1);
  });
});
