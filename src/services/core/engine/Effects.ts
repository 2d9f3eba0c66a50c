import { BLOCK_FRAMES, createStereo, type Stereo } from '../dsp/block';
import { Delay } from '../dsp/Delay';
import { Filters } from '../dsp/Filters';
import { Looper } from '../dsp/Looper';
import { Ramp } from '../dsp/Ramp';
import type { BarGrid } from '../time/BarGrid';
import { CURVE_TARGETS } from './curves';
import { createEffectsOff, heardEffects, NO_LIVE_LAYERS, writeSettings } from './effectLayers';
import { MoveReader, type Wire } from './MoveReader';
import type { LiveLayers, Score } from './protocol';

const VOLUME = CURVE_TARGETS.indexOf('volume');
const ALL_SETTINGS = (1 << CURVE_TARGETS.length) - 1;

/** The master effects in their order, and the layers that set them. */
export class Effects {
  readonly looper = new Looper();
  readonly delay = new Delay();
  /** A move's volume. It acts last, so the limiter applies it. */
  readonly volume = new Ramp();
  /** What is heard, in the order of `CURVE_TARGETS`. */
  readonly settings = new Float64Array(CURVE_TARGETS.length);
  /** A bit for each that may have changed. Whoever follows them clears it. */
  touched = 0;
  private readonly filters = new Filters();
  private readonly outputs = [createStereo(), createStereo()];
  private readonly heard = createEffectsOff();
  private readonly moves = new MoveReader();
  private live = NO_LIVE_LAYERS;
  /** The score that `heard` was worked out for. Null when a live layer has changed since. */
  private heardScore: Score | null = null;
  private highIsOnCurve = false;
  private lowIsOnCurve = false;
  /** The delay was last switched on by a layer, and not by the stored settings. */
  private delayIsBorrowed = false;

  setLiveLayers(layers: LiveLayers): void {
    this.live = layers;
    this.heardScore = null;
  }

  /** Aims each control at what the layers make of it at this place in the song. */
  follow(score: Score, bar: number): void {
    const { moves } = this;
    if (moves.goTo(score.moves, bar) || score !== this.heardScore) return this.layAnew(score);
    const { slides } = moves;
    for (let i = 0; i < slides.length; i++) {
      const wire = slides[i];
      if (!wire.covered && moves.read(wire)) this.slide(wire);
    }
  }

  /** Forgets all sound, and puts each control where it belongs at this place in the song. */
  reset(score: Score, bar: number): void {
    this.heardScore = null;
    this.delayIsBorrowed = false;
    this.follow(score, bar);
    this.looper.reset();
    this.filters.high.reset();
    this.filters.low.reset();
    this.delay.reset();
    this.volume.settle();
  }

  /** Of the block that was mixed at the Looper's input. The result is good through the next call, for the limiter. */
  process(frame: number, grid: BarGrid): Stereo {
    const output = this.outputs[(frame / BLOCK_FRAMES) & 1];
    this.filters.process(this.looper.process(frame, grid), output);
    this.delay.process(output, frame, grid.bpm);
    this.volume.advance();
    return output;
  }

  private layAnew(score: Score): void {
    const { moves, heard, settings } = this;
    this.heardScore = score;
    heardEffects(score.effects, moves.layer, this.live, heard);
    this.highIsOnCurve = Number.isNaN(heard.highFilter.cutoffHz);
    this.lowIsOnCurve = Number.isNaN(heard.lowFilter.cutoffHz);
    writeSettings(heard, settings);
    for (let i = 0; i < moves.slides.length; i++) {
      const wire = moves.slides[i];
      wire.covered = wire.effect !== null && !Number.isNaN(settings[wire.index]);
      if (wire.covered) continue;
      moves.read(wire);
      this.note(wire);
    }
    if (heard.delay.enabled) this.delayIsBorrowed = !score.effects.delay.enabled;

    this.looper.set(heard.looper);
    this.filters.high.set(heard.highFilter, this.highIsOnCurve);
    this.filters.low.set(heard.lowFilter, this.lowIsOnCurve);
    this.aimDelay();
    this.volume.moveTo(settings[VOLUME]);
    this.touched = ALL_SETTINGS;
  }

  /** Most blocks of a move change only its sliding settings, and the layers need not be laid again for those. */
  private slide(wire: Wire): void {
    const { heard, filters } = this;
    const { effect } = wire;
    this.note(wire);
    if (!effect) this.volume.moveTo(wire.value);
    else if (effect === 'highFilter') filters.high.set(heard.highFilter, this.highIsOnCurve);
    else if (effect === 'lowFilter') filters.low.set(heard.lowFilter, this.lowIsOnCurve);
    else this.aimDelay();
  }

  private note({ effect, name, index, value }: Wire): void {
    this.settings[index] = value;
    this.touched |= 1 << index;
    if (effect) (this.heard[effect] as unknown as Record<string, number>)[name] = value;
  }

  private aimDelay(): void {
    const { delay } = this.heard;
    if (!delay.enabled && this.delayIsBorrowed) this.delay.ringOut();
    else this.delay.set(delay);
  }
}
