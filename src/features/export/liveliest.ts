import { clamp } from '@/config/clamp';
import { momentAt } from '@/services/core/performance/performance';
import { lengthMs, type Span } from '@/services/export/excerpt';
import { cutPlacesOf, levelIn, nearestIndex, type Shape } from '../recordings/shape/shape';

/** A viewer hears about this much of the build before the best part lands. */
const LEAD_IN_MS = 3000;
/** A drop is judged by this long on either side of it. */
const AROUND_MS = 4000;
const DROP_WEIGHT = 0.5;
const STEP_MS = 500;
/** The limiter makes a busy mix hardly louder than a plain one, so each further lane counts for this much. */
const LANE_WEIGHT = 0.25;

/** The bar lines on which a video of this length can start. The last lets it end where the span does. */
export function startsFor({ performance }: Shape, span: Span, videoMs: number): number[] {
  const lastMs = span.endMs - videoMs;
  return lastMs > span.startMs ? cutPlacesOf(performance, { ...span, endMs: lastMs }) : [span.startMs];
}

/** Just before the part that is loudest and fullest, and that rises most over what comes before it. */
export function liveliestStart(shape: Shape, span: Span, videoMs: number): number {
  const energies = Array.from({ length: Math.ceil(lengthMs(span) / STEP_MS) }, (_, step) => {
    const startMs = span.startMs + step * STEP_MS;
    const moment = shape.performance && momentAt(shape.performance, startMs + STEP_MS / 2);
    const lanes = moment?.bar.lanes.filter(Boolean).length ?? 0;
    return levelIn(shape.peaks, { startMs, endMs: startMs + STEP_MS }) * (1 + LANE_WEIGHT * lanes);
  });
  function energyIn(startMs: number, endMs: number): number {
    const [from, to] = [startMs, endMs].map((ms) =>
      clamp(Math.round((ms - span.startMs) / STEP_MS), 0, energies.length),
    );
    return energies.slice(from, to).reduce((sum, energy) => sum + energy, 0) / ((endMs - startMs) / STEP_MS);
  }
  function scoreOf(atMs: number): number {
    const beforeMs = Math.max(span.startMs, atMs - AROUND_MS);
    const rise = atMs > beforeMs ? energyIn(atMs, atMs + AROUND_MS) - energyIn(beforeMs, atMs) : 0;
    return energyIn(atMs, atMs + videoMs - LEAD_IN_MS) + DROP_WEIGHT * rise;
  }
  const places = cutPlacesOf(shape.performance, span);
  const scores = places.map(scoreOf);
  const starts = startsFor(shape, span, videoMs);
  return starts[nearestIndex(starts, places[scores.indexOf(Math.max(...scores))] - LEAD_IN_MS)];
}
