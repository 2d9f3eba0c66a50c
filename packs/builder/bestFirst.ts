import type { PartType } from '@/services/core/pack/format';
import { Harmony } from '@/services/core/pack/harmony';
import { beatKindOf } from '@/services/core/remix/loopKinds';
import type { ManifestLoop } from './manifest/schema';
import type { Sound } from './sound';
import { dot, highest, range } from './statistics';

/** The parts of the twelve loops that Jam and the starters use, in turns, so that any first few make a band. */
const TURNS = 'beat bass lead vocal beat fx lead vocal bass beat lead fx'.split(' ') as PartType[];
/** 12 dB under the loop's loudest bar. A pad that starts any fainter seems not to have worked. */
const FAINT_START = 1 / 16;
/** What each thing is worth, beside 1 for coming from the stem that carries the song most. */
const WORTH = { fit: 1, newStem: 0.6, newTone: 0.5, newKind: 0.8, fill: -1 };

export interface Candidate extends Pick<ManifestLoop, 'name' | 'part' | 'bars' | 'file' | 'stream'> {
  sound: Sound;
  notes?: number[];
}

function soundsAtOnce({ sound, bars }: Candidate): boolean {
  const frames = sound[0].length / bars;
  const powers = range(bars).map((bar) =>
    highest(
      sound.map((channel) => channel.subarray(bar * frames, (bar + 1) * frames)).map((own) => dot(own, own)),
    ),
  );
  return powers[0] > FAINT_START * highest(powers);
}

/** In octaves, about where most of the sound lies. A kick and a hat are seven or so apart. */
function brightnessOf({ sound: [left] }: Candidate): number {
  const power = dot(left, left) || 1;
  return Math.log2(1e-9 + 1 - dot(left.subarray(1), left) / power) / 2;
}

/**
 * Puts a track's best twelve loops first: balanced over the parts, sounding from their first bar, and fitting each
 * other. `loops` come with those of the stems that carry the song first. The artist's `settled` loops stand ahead
 * of them all, and count among the twelve.
 */
export function bestFirst<Loop extends Candidate>(settled: readonly Loop[], loops: readonly Loop[]): Loop[] {
  if (loops.length === 0) return [...settled];
  const best: Loop[] = [];
  const harmony = new Harmony();
  const brightness = new Map([...settled, ...loops].map((loop) => [loop, brightnessOf(loop)]));
  function take(loop: Loop) {
    best.push(loop);
    harmony.addLoop(loop.notes ?? []);
  }

  function bestOf(rivals: Loop[]): Loop {
    const fits = rivals.map(({ notes = [] }) => harmony.agreementOf(notes));
    const widestFit = highest(fits.map(Math.abs)) || 1;
    const worths = rivals.map((loop, place) => {
      const fellows = best.filter(({ part }) => part === loop.part);
      const octavesApart = Math.min(
        ...fellows.map((other) => Math.abs(brightness.get(other)! - brightness.get(loop)!)),
      );
      const kind = beatKindOf(loop);
      const isNewKind = fellows.every((other) => beatKindOf(other) !== kind);
      const asBeat = WORTH.newTone * Math.min(1, octavesApart / 3) + WORTH.newKind * Number(isNewKind);
      return (
        -place / Math.max(4, rivals.length) +
        (WORTH.fit * fits[place]) / widestFit +
        WORTH.newStem *
          Number(!best.some(({ file, stream }) => file === loop.file && stream === loop.stream)) +
        (loop.part === 'beat' ? asBeat : 0) +
        WORTH.fill * Number(loop.part !== 'fx' && kind === 'fill')
      );
    });
    return rivals[worths.indexOf(Math.max(...worths))];
  }

  settled.forEach(take);
  const ready = loops.filter(soundsAtOnce);
  // A part that has run out gives up its turns, and the turns go round until there are twelve.
  const turns = ready.flatMap(() => TURNS);
  const owed = settled.map(({ part }) => part);
  for (const part of turns) {
    if (best.length >= TURNS.length) break;
    const rivals = ready.filter((loop) => loop.part === part && !best.includes(loop));
    if (owed.includes(part)) owed.splice(owed.indexOf(part), 1);
    else if (rivals.length > 0) take(bestOf(rivals));
  }
  return [...new Set([...best, ...ready, ...loops])];
}
