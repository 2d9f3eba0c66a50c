import { counted } from '@/config/counted';
import { LANE_COUNT, SONG_BARS } from '@/config/limits';
import type { Catalogue } from '../pack/catalogue';
import { isPitched } from '../pack/format';
import { KEYS } from '../pack/keys';
import { brokenCap } from '../remix/caps';
import { clipsFromBars } from '../remix/clipsFromBars';
import { semitonesFor } from '../remix/keyMatching';
import { laneSchema, type Remix } from '../remix/schema';
import { barsToMs } from '../time/musicalTime';
import { byCount } from './byCount';
import { movesFromBars } from './movesFromBars';
import type { Performance, PerformedBar } from './performance';

type Played = NonNullable<PerformedBar['lanes'][number]>;

export interface CarriedOver {
  /** Of the new remix. */
  fields: Pick<Remix, 'bpm' | 'key' | 'lanes' | 'moves' | 'effects'>;
  /** What a remix could not hold, each as a sentence fit to show. */
  losses: string[];
}

const playedIn = (bars: PerformedBar[]): Played[] =>
  bars.flatMap(({ lanes }) => lanes.filter((played) => played !== null));

const sounds = (bar: PerformedBar) => bar.lanes.some((played) => played !== null);

/** A bar counts if this much of it was heard. */
const ENOUGH_HEARD = 0.5;

const shareHeard = ({ startMs, durationMs, bpm }: PerformedBar, fromMs = -Infinity, toMs = Infinity) =>
  (Math.min(startMs + durationMs, toMs) - Math.max(startMs, fromMs)) / barsToMs(1, bpm);

const upToLastSound = (bars: PerformedBar[]) => bars.slice(0, bars.map(sounds).lastIndexOf(true) + 1);

/** A span too short for any bar to count gets the one that it holds most of. */
function barsWithin({ bars }: Performance, fromMs: number, toMs?: number): PerformedBar[] {
  const shares = bars.map((bar) => shareHeard(bar, fromMs, toMs));
  const enough = Math.min(ENOUGH_HEARD, Math.max(...shares));
  return upToLastSound(bars.filter((_, index) => shares[index] > 0 && shares[index] >= enough));
}

/** The most played, as far as a remix's caps allow. */
function loopsToKeep(loopIds: string[], catalogue: Catalogue): Set<string> {
  const kept = new Set<string>();
  for (const loopId of loopIds) if (!brokenCap(new Set(kept).add(loopId), catalogue)) kept.add(loopId);
  return kept;
}

/** The key that shifts the loops as they were shifted, or as many of their bars as any key can. */
function keyOf(played: Played[], catalogue: Catalogue): { key: Remix['key']; fitsAll: boolean } {
  const pitched = played.flatMap(({ loopId, semitones }) => {
    const entry = catalogue.entries.get(loopId);
    return entry && isPitched(entry.loop.partType) ? { entry, semitones } : [];
  });
  if (pitched.length === 0) return { key: 'auto', fitsAll: true };
  const trackKeys = byCount(pitched.map(({ entry }) => entry.track.key));
  const mode = trackKeys[0].split(' ')[1];
  const [best] = [...trackKeys, ...KEYS.filter((key) => key.endsWith(mode)), null]
    .map((key) => ({
      key,
      fits: pitched.filter((each) => semitonesFor(each.entry, key) === each.semitones).length,
    }))
    .sort((a, b) => b.fits - a.fits);
  return { key: best.key ?? 'off', fitsAll: best.fits === pitched.length };
}

function laneOf(cells: (Played | null)[]) {
  const played = cells.filter((cell) => cell !== null);
  const volumes = byCount(played.map(({ gain }) => gain));
  const dry = byCount(played.map((cell) => cell.dry));
  return {
    lane: laneSchema.parse({ volume: volumes[0], dry: dry[0], clips: clipsFromBars(cells) }),
    changed: volumes.length > 1 || dry.length > 1,
  };
}

function carryOver(bars: PerformedBar[], catalogue: Catalogue, cutShort: string | false): CarriedOver | null {
  const loopIds = byCount(playedIn(bars).map(({ loopId }) => loopId));
  if (loopIds.length === 0) return null;
  const kept = loopsToKeep(loopIds, catalogue);
  const isKept = (played: Played | null) => played !== null && kept.has(played.loopId);
  const lanes = Array.from({ length: LANE_COUNT }, (_, lane) =>
    laneOf(bars.map((bar) => (isKept(bar.lanes[lane]) ? bar.lanes[lane] : null))),
  );
  const tempos = byCount(bars.map(({ bpm }) => bpm));
  const { key, fitsAll } = keyOf(playedIn(bars).filter(isKept), catalogue);
  const { effects, moves, isFaithful } = movesFromBars(bars.map(({ curves }) => curves));
  const missing = [...kept].filter((loopId) => !catalogue.entries.has(loopId)).length;
  const dropped = loopIds.length - kept.size;
  const losses = [
    cutShort,
    tempos.length > 1 && `The tempo changed, and stays at ${tempos[0]} BPM here.`,
    !fitsAll && `The key changed, and ${key === 'off' ? 'matching is off' : `stays ${key}`} here.`,
    dropped > 0 && `There was no room for the ${counted(dropped, 'loop')} that played least.`,
    missing > 0 && `This pack lacks ${missing} of its loops, so their clips are silent.`,
    lanes.some(({ changed }) => changed) && 'Changes in the Mixer were left out.',
    !isFaithful && 'The fastest moves of the effects were smoothed.',
  ];
  return {
    fields: { bpm: tempos[0], key, lanes: lanes.map(({ lane }) => lane), moves, effects },
    losses: losses.filter((loss) => loss !== false),
  };
}

/** Up to 64 bars from the trim's start: pads as clips, and finger and tilt as moves. Null if no loop played in them. */
export function remixFromPerformance(
  performance: Performance,
  catalogue: Catalogue,
  trim?: { startMs: number; endMs: number },
): CarriedOver | null {
  const bars = barsWithin(performance, trim?.startMs ?? 0, trim?.endMs);
  const cutShort = `Only the first ${SONG_BARS} of ${bars.length} bars fit. Trim the start to open later ones.`;
  return carryOver(bars.slice(0, SONG_BARS), catalogue, bars.length > SONG_BARS && cutShort);
}

/** The last 64 bars that were played, without the silence before and after them. */
export function remixFromJam(performance: Performance, catalogue: Catalogue): CarriedOver | null {
  const bars = upToLastSound(performance.bars.filter((bar) => shareHeard(bar) >= ENOUGH_HEARD));
  const last = bars.slice(-SONG_BARS);
  const cutShort = bars.slice(0, -SONG_BARS).some(sounds) && `Only the last ${SONG_BARS} bars fit.`;
  return carryOver(last.slice(last.findIndex(sounds)), catalogue, cutShort);
}
