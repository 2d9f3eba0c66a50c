import { describe, expect, it } from 'vitest';
import { LOOPER_LENGTHS_BEATS, SAMPLE_RATE } from '@/config/limits';
import { BLOCK_FRAMES } from '../dsp/block';
import { largestDifference, largestStep } from '../testing/measures';
import { BAR, join, Rig } from '../testing/rig';
import { clipOf, scoreWith, withGains, type EffectChanges } from '../testing/scores';
import { loopOf, sine } from '../testing/sounds';

const SWITCH_FRAME = 300 * BLOCK_FRAMES;

describe.each([56.5, 437])('switched at the crest of a %d Hz sine', (hz) => {
  const signal = sine(hz, 9000, Math.PI / 2 - (2 * Math.PI * hz * SWITCH_FRAME) / SAMPLE_RATE);
  const tone = loopOf(signal, { bars: 2 });
  const inverse = loopOf((frame) => -signal(frame), { id: 'inverse' });
  const clip = clipOf(tone, { bars: 8 });
  const score = scoreWith([clip]);

  type Case = [name: string, act: (rig: Rig) => void, before?: EffectChanges];
  const onAndOff = (name: string, effects: EffectChanges): Case[] => [
    [`${name} on`, (rig) => rig.setEffects(effects)],
    [`${name} off`, (rig) => rig.setEffects(), effects],
  ];
  const cases: Case[] = [
    ['mute, or solo of another lane', (rig) => rig.setScore(withGains(score, 0))],
    ['volume', (rig) => rig.setScore(withGains(score, 0.3))],
    ['stop', (rig) => rig.send({ type: 'stop' })],
    ['seek to bar 0', (rig) => rig.seek(0)],
    ['seek to the opposite crest', (rig) => rig.seek((SWITCH_FRAME + SAMPLE_RATE / hz / 2) / BAR)],
    ['deleting the clip', (rig) => rig.setScore(scoreWith([clipOf(tone, { startBar: 4 })]))],
    ['replacing the clip', (rig) => rig.setScore(scoreWith([clipOf(inverse)]))],
    ['unloading the loop', (rig) => rig.send({ type: 'unloadLoop', loopId: tone.id })],
    ['tempo', (rig) => rig.setScore({ ...score, bpm: 97 })],
    ['key', (rig) => rig.setScore(scoreWith([{ ...clip, semitones: -2 }]))],
    [
      'a region that cuts the clip',
      (rig) => rig.setScore({ ...score, loopRegion: { startBar: 0, endBar: 1 } }),
    ],
    ['a preview', (rig) => rig.send({ type: 'startPreview', loopId: inverse.id, semitones: 0 })],
    ...onAndOff('low filter', { lowFilter: { cutoffHz: 20 } }),
    ...onAndOff('high filter', { highFilter: { cutoffHz: 6000 } }),
    ...onAndOff('delay', { delay: { timeBeats: 0.25, wet: 0.5, feedback: 0.2 } }),
    ['cutoff', (rig) => rig.setEffects({ lowFilter: { cutoffHz: 20 } }), { lowFilter: {} }],
    [
      'delay time',
      (rig) => rig.setEffects({ delay: { timeBeats: 0.75, feedback: 0 } }),
      { delay: { timeBeats: 0.25, feedback: 0 } },
    ],
    ...LOOPER_LENGTHS_BEATS.flatMap((lengthBeats): Case[] => [
      ...onAndOff(`Looper of ${lengthBeats}`, { looper: { lengthBeats } }),
      [
        `Looper from ${lengthBeats}`,
        (rig) => rig.setEffects({ looper: { lengthBeats: lengthBeats === 1 ? 0.125 : 1 } }),
        { looper: { lengthBeats } },
      ],
    ]),
    ['seek under the Looper', (rig) => rig.seek(2.3), { looper: { lengthBeats: 1 } }],
  ];

  it.each(cases)('%s makes no step over twice the sine’s own', (_, act, before) => {
    const start = () => {
      const rig = new Rig([tone, inverse], score).send({ type: 'play' });
      // The effects join once the song's own abrupt start has passed.
      rig.hear(SWITCH_FRAME - 100 * BLOCK_FRAMES);
      rig.setEffects(before).hear(99 * BLOCK_FRAMES);
      return rig;
    };
    const rig = start();
    const lead = rig.hear(BLOCK_FRAMES);
    act(rig);
    const sound = join([lead, rig.hear(BAR)]);

    expect(largestStep(sound)).toBeLessThanOrEqual(2 * largestStep(tone.left));
    expect(largestDifference(sound, start().hear(sound.length)), 'the switch did nothing').toBeGreaterThan(0);
  });

  it('a clip that begins and ends in mid-wave makes none either', () => {
    const cut = loopOf(sine(hz, 9000, Math.PI / 2));
    const sound = new Rig([cut], scoreWith([clipOf(cut, { startBar: 1 })])).play().hear(3 * BAR);
    expect(largestStep(sound)).toBeLessThanOrEqual(2 * largestStep(cut.left));
  });
});
