import { describe, expect, it } from 'vitest';
import { BAR, Rig } from '../testing/rig';
import { clipOf, scoreWith } from '../testing/scores';
import { loopOf, noise } from '../testing/sounds';
import { keyOf } from './needs';

const loops = ['a', 'b', 'c', 'd', 'e'].map((id, seed) => loopOf(noise(5000, seed + 1), { id }));
/** One loop after another, two bars apart. */
const inTurn = (bpm: number) =>
  scoreWith([loops.map((loop, index) => clipOf(loop, { startBar: 2 * index }))], { bpm });

const planned = (rig: Rig) => rig.splices.filter(({ plan }) => plan);
function held(rig: Rig): string[] {
  const keys = new Set<string>();
  for (const message of rig.splices) keys[message.plan ? 'add' : 'delete'](keyOf(message));
  return [...keys].sort();
}

describe('the planner', () => {
  it('has nothing to do for loops at their own tempo and key', () => {
    const rig = new Rig(loops, inTurn(120));
    expect(rig.planner.work()).toBe(false);
    expect(rig.splices).toEqual([]);
  });

  it('plans in the order of play, round the region, and what lies outside it last', () => {
    const rig = new Rig(loops, { ...inTurn(100), loopRegion: { startBar: 1, endBar: 7 } }).seek(4);
    rig.hear(1);
    expect(
      planned(rig)
        .map(({ loopId }) => loopId)
        .join(''),
    ).toBe('cdbae');
  });

  it('works in slices, and turns to what a seek needs', () => {
    const rig = new Rig(loops, inTurn(70));
    expect(rig.planner.work()).toBe(true);
    expect(rig.splices).toEqual([]);
    rig.seek(8).hear(1);
    expect(planned(rig)[0].loopId).toBe('e');
  });

  it('plans a rendition once, however many clips use it and however often the score is sent', () => {
    const everyBar = Array.from({ length: 64 }, (_, startBar) => clipOf(loops[startBar % 2], { startBar }));
    const rig = new Rig(loops);
    for (let edit = 0; edit < 5; edit++)
      rig.setScore(scoreWith(Array(8).fill(everyBar), { bpm: 100 })).hear(1);
    expect(planned(rig)).toHaveLength(2);
  });

  it('keeps the tempo being heard until the new one takes over, and then forgets it', () => {
    const at = (bpm: number) => scoreWith([clipOf(loops[0], { bars: 8 })], { bpm });
    const rig = new Rig(loops, at(100)).play();
    for (const bpm of [101, 102, 103]) rig.setScore(at(bpm)).hear(100);
    expect(held(rig)).toEqual(['100 0 a', '103 0 a']);
    rig.hear(2 * BAR);
    rig.hear(1);
    expect(held(rig)).toEqual(['103 0 a']);
  });

  it('forgets loops that are removed, unloaded or no longer previewed', () => {
    const rig = new Rig(loops, inTurn(100)).send({ type: 'startPreview', loopId: 'e', semitones: 2 });
    rig.hear(1);
    expect(held(rig)).toHaveLength(6);
    rig.setScore(scoreWith([clipOf(loops[0]), clipOf(loops[1])], { bpm: 100 }));
    rig.send({ type: 'stopPreview' }).send({ type: 'unloadLoop', loopId: 'a' }).hear(1);
    expect(held(rig)).toEqual(['100 0 b']);
  });

  it('sends only what survives JSON', () => {
    const rig = new Rig(loops, scoreWith([clipOf(loops[0], { semitones: 1 })], { bpm: 100 }));
    rig.hear(1);
    expect(JSON.parse(JSON.stringify(rig.splices))).toEqual(planned(rig));
  });
});
