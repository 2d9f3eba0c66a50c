import { msToFrames } from '../time/musicalTime';
import { around, isPeak, largest } from './circular';

/** Energy is summed in cells of this length, which is also how finely a hit is placed. */
const CELL_FRAMES = 4;
const cells = (ms: number) => Math.round(msToFrames(ms) / CELL_FRAMES);

const ATTACK_CELLS = cells(3);
const LEAD_IN_CELLS = cells(10);
/**
 * A bass note can have an edge in every cycle, and a chord swells as its notes beat. Neither is a hit, so a rise
 * is compared with this much of the past as well.
 */
const MEMORY_CELLS = { percussive: cells(32), pitched: cells(80) };
const MIN_GAP_CELLS = cells(15);

/** Tilts the spectrum towards the treble, where attacks stand out from the notes ringing under them. */
const EMPHASIS = 0.95;
/** Energy this far under the loop's loudest attack counts as silence. */
const FLOOR = 5e-4;
/** A hit has this many times the energy of its lead-in... */
const MIN_RISE = 3;
/** ...and this many times the most that the remembered past held. */
const MIN_NOVELTY = { percussive: 1.5, pitched: 1.7 };
/** In drums a rise this steep is a hit whatever came before, as in a flam or a roll. */
const SURE_DRUM_RISE = 5;

function trebleEnergy(channels: Int16Array[]): Float64Array {
  const frames = channels[0].length;
  const energy = new Float64Array(Math.ceil(frames / CELL_FRAMES));
  for (const samples of channels) {
    for (let frame = 0, previous = samples[frames - 1]; frame < frames; previous = samples[frame++]) {
      const treble = samples[frame] - EMPHASIS * previous;
      energy[Math.floor(frame / CELL_FRAMES)] += treble * treble;
    }
  }
  return energy;
}

/** For each cell, the mean of `length` cells that begin `offset` after it. */
function movingMean(values: Float64Array, offset: number, length: number): Float64Array {
  let sum = 0;
  for (let i = 0; i < length; i++) sum += around(values, offset + i);
  return values.map((_, cell) => {
    const mean = Math.max(0, sum) / length;
    sum += around(values, cell + offset + length) - around(values, cell + offset);
    return mean;
  });
}

/** The frames where hits begin, ascending: the places where treble energy rises most steeply. */
export function findHits(left: Int16Array, right: Int16Array, percussive: boolean): number[] {
  const energy = trebleEnergy([left, right]);
  const attack = movingMean(energy, 0, ATTACK_CELLS);
  const leadIn = movingMean(energy, -LEAD_IN_CELLS, LEAD_IN_CELLS);
  const floor = largest(attack, 0, attack.length) * FLOOR + 1;
  const rise = attack.map((level, cell) => (level + floor) / (leadIn[cell] + floor));

  // The first test is only there to spare most cells the second.
  const isSteepest = (cell: number) => isPeak(rise, cell, 1) && isPeak(rise, cell, MIN_GAP_CELLS);
  const kind = percussive ? 'percussive' : 'pitched';
  const isSure = (cell: number) => percussive && rise[cell] >= SURE_DRUM_RISE;
  const isNovel = (cell: number) =>
    largest(attack, cell, cell + LEAD_IN_CELLS) >
    MIN_NOVELTY[kind] * largest(attack, cell - MEMORY_CELLS[kind], cell - ATTACK_CELLS);

  const hits: number[] = [];
  for (let cell = 0; cell < rise.length; cell++) {
    if (rise[cell] >= MIN_RISE && isSteepest(cell) && (isSure(cell) || isNovel(cell)))
      hits.push(cell * CELL_FRAMES);
  }
  return hits;
}
