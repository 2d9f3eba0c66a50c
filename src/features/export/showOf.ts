import { clamp } from '@/config/clamp';
import { CUTOFF_HZ, MAX_LOOPS_PER_REMIX } from '@/config/limits';
import type { Catalogue } from '@/services/core/pack/catalogue';
import { PART_TYPES, type Track } from '@/services/core/pack/format';
import { waveformOf } from '@/services/core/pack/loopDetails';
import { byCount } from '@/services/core/performance/byCount';
import { momentAt, settingAt, type Moment, type Performance } from '@/services/core/performance/performance';
import { barsToMs } from '@/services/core/time/musicalTime';
import { lengthMs, type Span } from '@/services/export/excerpt';
import { FRAMES_PER_SECOND, SHOWN_EFFECTS, type Show, type ShownEffect } from '@/services/export/job';

/** A filter that has closed this many octaves is shown as fully on. */
const FULL_OCTAVES = 7;
const FULL_WET = 0.6;
/** An effect that never passes this cannot be heard, and gets no fader. */
const FAINTEST = 0.1;

const STRENGTHS: Record<ShownEffect, (moment: Moment) => number> = {
  muffle: (moment) =>
    Math.log2(CUTOFF_HZ.max / (settingAt(moment, 'lowFilter.cutoffHz') ?? CUTOFF_HZ.max)) / FULL_OCTAVES,
  thin: (moment) =>
    Math.log2((settingAt(moment, 'highFilter.cutoffHz') ?? CUTOFF_HZ.min) / CUTOFF_HZ.min) / FULL_OCTAVES,
  echo: (moment) => (settingAt(moment, 'delay.wet') ?? 0) / FULL_WET,
  stutter: (moment) => settingAt(moment, 'looper.engaged') ?? 0,
};

function effectsIn(performance: Performance, span: Span): Show['effects'] {
  const moments = Array.from({ length: Math.ceil((lengthMs(span) * FRAMES_PER_SECOND) / 1000) }, (_, frame) =>
    momentAt(performance, span.startMs + ((frame + 0.5) * 1000) / FRAMES_PER_SECOND),
  );
  const curves = SHOWN_EFFECTS.map((name) => {
    const strengths = moments.map((moment) => (moment ? clamp(STRENGTHS[name](moment), 0, 1) : 0));
    return [name, strengths.map((strength) => Math.round(strength * 100) / 100)] as const;
  });
  return Object.fromEntries(curves.filter(([, curve]) => curve.some((strength) => strength > FAINTEST)));
}

/** What a video of this span shows, and the tracks whose covers it needs: `own` first, then any other that is heard. */
export function showOf(
  performance: Performance | null,
  span: Span,
  own: Track[],
  catalogue: Pick<Catalogue, 'entries'>,
): { show: Show; tracks: Track[] } {
  const bars = (performance?.bars ?? []).filter(
    ({ startMs, durationMs }) => startMs < span.endMs && startMs + durationMs > span.startMs,
  );
  const played = bars.flatMap((bar) => bar.lanes.flatMap((lane) => (lane ? { ...lane, bar } : [])));
  const entries = byCount(played.map(({ loopId }) => loopId))
    .flatMap((loopId) => catalogue.entries.get(loopId) ?? [])
    .slice(0, MAX_LOOPS_PER_REMIX);
  const tracks =
    entries.length > 0 ? [...new Set([...own.slice(0, 1), ...entries.map(({ track }) => track)])] : own;
  entries.sort((a, b) => PART_TYPES.indexOf(a.loop.partType) - PART_TYPES.indexOf(b.loop.partType));

  const pads = entries.map(({ loop, track }) => ({
    name: loop.label ?? loop.name,
    part: loop.partType,
    cover: tracks.indexOf(track),
    levels: waveformOf(loop),
  }));
  const cues = played.flatMap(({ loopId, loopBar, loopBars, bar: { startMs, durationMs, bpm } }) => {
    const pad = entries.findIndex(({ loop }) => loop.id === loopId);
    const to = (loopBar + Math.min(1, durationMs / barsToMs(1, bpm))) / loopBars;
    return pad < 0 ? [] : { pad, startMs, endMs: startMs + durationMs, from: loopBar / loopBars, to };
  });
  const effects = performance ? effectsIn({ bars }, span) : {};
  return { show: { pads, cues, effects }, tracks };
}
