import type { BarRange } from '../engine/protocol';
import type { Catalogue } from '../pack/catalogue';
import type { Loop } from '../pack/format';
import { Harmony } from '../pack/harmony';
import { notesOf } from '../pack/loopDetails';
import { clipEndBar, clipsOf } from './extent';
import { semitonesFor, soundingKey } from './keyMatching';
import type { Remix } from './schema';
import { isAudible } from './score';

/**
 * The loops that agree best with what sounds in `bars` come first, each as it would sound: in the remix's
 * key and in phrase. On an empty grid the pads stand for what sounds. Loops with no notes to judge, such as
 * beats and those of older packs, keep their order.
 */
export function rankByFit(
  candidates: readonly Loop[],
  remix: Remix,
  bars: BarRange,
  catalogue: Catalogue,
  ignoredClipId?: string,
): Loop[] {
  const key = soundingKey(remix, catalogue);
  function matched(loopId: string) {
    const entry = catalogue.entries.get(loopId);
    return { notes: entry ? notesOf(entry.loop) : [], semitones: entry ? semitonesFor(entry, key) : 0 };
  }

  const harmony = new Harmony(bars.startBar, bars.endBar);
  for (const lane of remix.lanes.filter((other) => isAudible(other, remix))) {
    for (const clip of lane.clips.filter(({ id }) => id !== ignoredClipId)) {
      const { notes, semitones } = matched(clip.loopId);
      const endBar = Math.min(bars.endBar, clipEndBar(clip));
      for (let bar = Math.max(bars.startBar, clip.startBar); bar < endBar; bar++) {
        harmony.addBar(bar, notes, bar - clip.startBar + clip.offsetBars, semitones, lane.volume);
      }
    }
  }
  for (const pad of clipsOf(remix).length === 0 ? remix.pads : []) {
    const { notes, semitones } = matched(pad.loopId);
    harmony.addLoop(notes, semitones);
  }

  return candidates
    .map((loop) => {
      const { notes, semitones } = matched(loop.id);
      return { loop, fit: harmony.agreementOf(notes, semitones) };
    })
    .sort((a, b) => b.fit - a.fit)
    .map(({ loop }) => loop);
}
