import { LOOP_BARS } from './format';
import { noteAt } from './keys';

export const SEMITONES = 12;

/** Every loop comes round within this many bars, so bars that far apart meet the same bar of it. */
const CYCLE_BARS = Math.max(...LOOP_BARS);

/**
 * How well two notes sound together, by the semitones between them: best the same note, then fifths and
 * thirds, and worst a semitone. The figures add up to nothing, so noise neither agrees nor clashes.
 */
const CONSONANCE = [1, -0.8, -0.1, 0.2, 0.2, 0.3, -0.6, 0.3, 0.2, 0.2, -0.1, -0.8];

/** Speech has only faint notes, by chance. Set beside this much, they say little either way. */
const FAINT_POWER = 0.05;

/** What sounds in some bars, kept as how welcome each note would be there. Notes are as `notesOf` gives them. */
export class Harmony {
  private readonly welcome = new Float64Array(CYCLE_BARS * SEMITONES);
  /** How often each bar of the cycle is among the bars. */
  private readonly visits = new Float64Array(CYCLE_BARS);

  constructor(startBar = 0, endBar = startBar + CYCLE_BARS) {
    for (let bar = startBar; bar < endBar; bar++) this.visits[bar % CYCLE_BARS]++;
  }

  /** Sounds one of a loop's bars, which go round, in one of the song's. */
  addBar(bar: number, notes: readonly number[], loopBar: number, semitones = 0, gain = 1): void {
    const [from, to] = [(loopBar * SEMITONES) % notes.length, (bar % CYCLE_BARS) * SEMITONES];
    for (let note = 0; note < SEMITONES && notes.length > 0; note++) {
      CONSONANCE.forEach((consonance, interval) => {
        this.welcome[to + noteAt(note + semitones + interval)] += gain * consonance * notes[from + note];
      });
    }
  }

  /** Sounds a loop in phrase, through all the bars. */
  addLoop(notes: readonly number[], semitones = 0): void {
    this.visits.forEach((visits, bar) => this.addBar(bar, notes, bar, semitones, visits));
  }

  /** Over 0 if a loop that joins in phrase agrees, and under it if it clashes.  */
  agreementOf(notes: readonly number[], semitones = 0): number {
    let [agreement, power] = [0, 0];
    for (let bar = 0; bar < CYCLE_BARS && notes.length > 0; bar++) {
      power += this.visits[bar] * FAINT_POWER;
      for (let note = 0; note < SEMITONES; note++) {
        const level = notes[(bar * SEMITONES + note) % notes.length];
        agreement += level * this.welcome[bar * SEMITONES + noteAt(note + semitones)];
        power += this.visits[bar] * level * level;
      }
    }
    return power > 0 ? agreement / Math.sqrt(power) : 0;
  }
}
