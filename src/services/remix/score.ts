import type { Score } from '../audio/engine/protocol';
import type { Catalogue } from '../pack/catalogue';
import { clipBars, loopRegionOf } from './extent';
import { semitonesFor, soundingKey } from './keyMatching';
import type { Lane, Remix } from './schema';

export const isAudible = (lane: Lane, remix: Remix): boolean =>
  !lane.muted && (lane.solo || !remix.lanes.some((other) => other.solo));

/** What the engine plays for a remix. A clip whose loop is missing from the pack is silent. */
export function scoreOf(remix: Remix, catalogue: Catalogue): Score {
  const key = soundingKey(remix, catalogue);
  return {
    bpm: remix.bpm,
    loopRegion: loopRegionOf(remix),
    lanes: remix.lanes.map((lane) => ({
      gain: isAudible(lane, remix) ? lane.volume : 0,
      clips: lane.clips.flatMap((clip) => {
        const entry = catalogue.entries.get(clip.loopId);
        if (!entry) return [];
        return {
          loopId: clip.loopId,
          startBar: clip.startBar,
          bars: clipBars(clip),
          semitones: semitonesFor(entry, key),
        };
      }),
    })),
  };
}
