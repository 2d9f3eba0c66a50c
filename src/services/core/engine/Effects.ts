import type { Stereo } from '../dsp/block';
import { Delay } from '../dsp/Delay';
import { Filters } from '../dsp/Filters';
import { Looper } from '../dsp/Looper';
import { Ramp } from '../dsp/Ramp';
import type { BarGrid } from '../time/BarGrid';
import { CURVE_TARGETS } from './curves';
import { createEffectsOff, heardEffects, NO_LIVE_LAYERS, writeSettings } from './effectLayers';
import { MoveReader, type Wire } from './MoveReader';
import type { EffectLayer, LiveLayers, Score } from './protocol';

const sets = (layer: EffectLayer, { effect, name }: Wire) =>
  effect !== null && (layer[effect] as Record<string, unknown> | undefined)?.[name] !== undefined;

/** The master effects in their order, and the layers that set them. */
export class Effects {
  readonly looper = new Looper();
  readonly delay = new Delay();
  /** A move's volume. It acts last, so the limiter applies it. */
  readonly volume = new Ramp();
  /** What is heard, in the order of `CURVE_TARGETS`. */
  readonly settings = new Float64Array(CURVE_TARGETS.length);
  /** Counts each time that they may have changed. */
  changes = 0;
  private readonly filters = new Filters();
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

  process(block: Stereo, frame: number, grid: BarGrid): void {
    this.looper.process(block, frame, grid);
    this.filters.process(block);
    this.delay.process(block, frame, grid.bpm);
    this.volume.advance();
  }

  private layAnew(score: Score): void {
    const { moves, heard, live } = this;
    const layer = moves.layer();
    this.heardScore = score;
    heardEffects(score.effects, layer, live, heard);
    let volume = 1;
    for (let i = 0; i < moves.slides.length; i++) {
      const wire = moves.slides[i];
      wire.covered = sets(live.finger, wire) || sets(live.tilt, wire);
      if (!wire.effect) volume = wire.value;
    }
    this.highIsOnCurve = heard.highFilter.cutoffHz === layer.highFilter?.cutoffHz;
    this.lowIsOnCurve = heard.lowFilter.cutoffHz === layer.lowFilter?.cutoffHz;
    if (heard.delay.enabled) this.delayIsBorrowed = !score.effects.delay.enabled;

    this.looper.set(heard.looper);
    this.filters.high.set(heard.highFilter, this.highIsOnCurve);
    this.filters.low.set(heard.lowFilter, this.lowIsOnCurve);
    this.aimDelay();
    this.volume.moveTo(volume);
    writeSettings(heard, volume, this.settings);
    this.changes += 1;
  }

  /** Most blocks of a move change only its sliding settings, and the layers need not be laid again for those. */
  private slide({ effect, name, index, value }: Wire): void {
    const { heard, filters } = this;
    this.settings[index] = value;
    this.changes += 1;
    if (!effect) return this.volume.moveTo(value);
    (heard[effect] as unknown as Record<string, number>)[name] = value;
    if (effect === 'highFilter') filters.high.set(heard.highFilter, this.highIsOnCurve);
    else if (effect === 'lowFilter') filters.low.set(heard.lowFilter, this.lowIsOnCurve);
    else this.aimDelay();
  }

  private aimDelay(): void {
    const { delay } = this.heard;
    if (!delay.enabled && this.delayIsBorrowed) this.delay.ringOut();
    else this.delay.set(delay);
  }
}
