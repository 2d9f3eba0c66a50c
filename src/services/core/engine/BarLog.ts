import { LANE_COUNT } from '@/config/limits';
import { BLOCK_FRAMES } from '../dsp/block';
import { barsToFrames } from '../time/musicalTime';
import { CURVE_SHAPES, CURVE_TARGETS, isStepped } from './curves';
import type { Effects } from './Effects';
import { EFFECT_ROW_LENGTH, type BarReport, type PlayedLoop } from './protocol';
import type { Sequencer } from './Sequencer';

/** A setting in motion is noted this often. Switches and steps are noted when they happen. */
const ROW_STEP_BARS = 1 / 32;
const MOST_ROWS = 160;
/** A bit for each setting that steps. */
const STEPPED = CURVE_TARGETS.reduce(
  (bits, target, i) => (isStepped(CURVE_SHAPES[target]) ? bits | (1 << i) : bits),
  0,
);

const lowestBit = (bits: number) => 31 - Math.clz32(bits & -bits);

/** Notes what is heard in memory of its own, and reports each bar when it is over. */
export class BarLog {
  /** The engine's frame from which reports count. */
  originFrame = 0;
  /** Null between runs. */
  private barFrame: number | null = null;
  private barFrames = 1;
  private bpm = 0;
  private heardUntilFrame = 0;
  private readonly lanes = Array.from({ length: LANE_COUNT }, (): PlayedLoop => {
    return { loopId: '', loopBars: 0, loopBar: 0, semitones: 0, gain: 0, dry: false };
  });
  private readonly rows = new Float64Array(MOST_ROWS * EFFECT_ROW_LENGTH);
  private rowCount = 0;
  private readonly settings = new Float64Array(CURVE_TARGETS.length);
  private rowPlace = 0;
  private changePlace = 0;
  private seenCues = 0;

  constructor(
    private readonly sequencer: Sequencer,
    private readonly effects: Effects,
    private readonly report: (bar: BarReport) => void,
  ) {}

  /** Call after each block of a run. */
  follow(frame: number): void {
    const { sequencer, effects } = this;
    this.heardUntilFrame = frame + BLOCK_FRAMES;
    if (sequencer.barFrame !== this.barFrame) {
      this.close(sequencer.barFrame);
      if (!sequencer.running) return;
      this.open();
    }
    const moving = effects.touched !== 0 || this.changePlace > this.rowPlace;
    if (!moving && sequencer.cues === this.seenCues) return;
    const place = Math.min(1, (this.heardUntilFrame - sequencer.barFrame) / this.barFrames);
    // What a lane plays at the middle of a bar stands for all of it, which rounds late taps and mutes to bars.
    if (sequencer.cues !== this.seenCues && place <= 0.5) this.noteLanes();
    this.seenCues = sequencer.cues;
    if (moving) this.noteEffects(place);
  }

  /** Reports the bar under way, if there is one. */
  close(endFrame = this.heardUntilFrame): void {
    if (this.barFrame === null) return;
    const frames = endFrame - this.barFrame;
    const startFrame = this.barFrame - this.originFrame;
    this.addRow(Math.max(this.rowPlace, Math.min(1, frames / this.barFrames)));
    this.forget();
    this.report({
      startFrame,
      frames,
      bpm: this.bpm,
      lanes: this.lanes.map((played) => (played.gain > 0 ? { ...played } : null)),
      effectRows: Array.from(this.rows.subarray(0, this.rowCount * EFFECT_ROW_LENGTH)),
    });
  }

  forget(): void {
    this.barFrame = null;
  }

  private open(): void {
    this.barFrame = this.sequencer.barFrame;
    this.bpm = this.sequencer.grid.bpm;
    this.barFrames = barsToFrames(1, this.bpm);
    this.settings.set(this.effects.settings);
    this.rowCount = this.changePlace = 0;
    this.addRow(0);
  }

  private noteLanes(): void {
    const { lanes, launcher, score, barsOfLoops, semitones } = this.sequencer;
    for (let i = 0; i < LANE_COUNT; i++) {
      const played = this.lanes[i];
      const { loop } = lanes[i].voice;
      const { loopId } = launcher.slots[i];
      played.gain = loop && loopId ? (score.lanes[i]?.gain ?? 0) : 0;
      if (!loop || !loopId) continue;
      played.loopId = loopId;
      played.loopBars = loop.bars;
      played.loopBar = barsOfLoops[i];
      played.semitones = semitones[i];
      played.dry = score.lanes[i]?.dry ?? false;
    }
  }

  private noteEffects(place: number): void {
    const { settings } = this;
    const { settings: heard, touched } = this.effects;
    this.effects.touched = 0;
    let changed = 0;
    for (let i = lowestBit(touched); touched >> i !== 0; i++) if (settings[i] !== heard[i]) changed |= 1 << i;
    // Two rows on one place make a jump, so that a rest before it is not taken for a slow rise.
    const jumps = (changed & STEPPED) !== 0 || (changed !== 0 && place - this.changePlace > ROW_STEP_BARS);
    if (jumps) this.addRow(place);
    if (changed !== 0) {
      for (let i = lowestBit(changed); changed >> i !== 0; i++) settings[i] = heard[i];
      this.changePlace = place;
    }
    if (jumps || (this.changePlace > this.rowPlace && place - this.rowPlace >= ROW_STEP_BARS))
      this.addRow(place);
  }

  /** When the rows run out, each replaces the last. */
  private addRow(place: number): void {
    if (this.rowCount < MOST_ROWS) this.rowCount += 1;
    const at = (this.rowCount - 1) * EFFECT_ROW_LENGTH;
    this.rows[at] = this.rowPlace = place;
    this.rows.set(this.settings, at + 1);
  }
}
