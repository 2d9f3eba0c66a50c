import type { Stereo } from '../dsp/block';
import { Delay } from '../dsp/Delay';
import { Filter } from '../dsp/Filter';
import { Looper } from '../dsp/Looper';
import { Ramp } from '../dsp/Ramp';
import type { BarGrid } from '../time/BarGrid';
import { CURVE_TARGETS } from './curves';
import { createEffectsOff, heardEffects, NO_LIVE_LAYERS, writeSettings } from './effectLayers';
import { MoveReader } from './MoveReader';
import type { LiveLayers, Score } from './protocol';

/** The master effects in their order, and the layers that set them. */
export class Effects {
  readonly looper = new Looper();
  readonly highFilter = new Filter('high');
  readonly lowFilter = new Filter('low');
  readonly delay = new Delay();
  /** A move's volume. It acts last, so the limiter applies it. */
  readonly volume = new Ramp();
  readonly heard = createEffectsOff();
  /** `heard` and the volume, in the order of `CURVE_TARGETS`. */
  readonly settings = new Float64Array(CURVE_TARGETS.length);
  /** Counts each time that they may have changed. */
  changes = 0;
  private readonly moves = new MoveReader();
  private live = NO_LIVE_LAYERS;
  /** The score that `heard` was worked out for. Null when a live layer has changed since. */
  private heardScore: Score | null = null;
  /** The delay was last switched on by a layer, and not by the stored settings. */
  private delayIsBorrowed = false;

  setLiveLayers(layers: LiveLayers): void {
    this.live = layers;
    this.heardScore = null;
  }

  /** Aims each control at what the layers make of it at this place in the song. */
  follow(score: Score, bar: number): void {
    const { moves, heard } = this;
    if (!moves.read(score.moves, bar) && score === this.heardScore) return;
    this.heardScore = score;
    const { layer } = moves;
    heardEffects(score.effects, layer, this.live, heard);

    this.looper.set(heard.looper);
    this.highFilter.set(heard.highFilter, heard.highFilter.cutoffHz === layer.highFilter?.cutoffHz);
    this.lowFilter.set(heard.lowFilter, heard.lowFilter.cutoffHz === layer.lowFilter?.cutoffHz);
    if (heard.delay.enabled) this.delayIsBorrowed = !score.effects.delay.enabled;
    if (!heard.delay.enabled && this.delayIsBorrowed) this.delay.ringOut();
    else this.delay.set(heard.delay);
    this.volume.moveTo(moves.volume());
    writeSettings(heard, moves.volume(), this.settings);
    this.changes += 1;
  }

  /** Forgets all sound, and puts each control where it belongs at this place in the song. */
  reset(score: Score, bar: number): void {
    this.heardScore = null;
    this.delayIsBorrowed = false;
    this.follow(score, bar);
    this.looper.reset();
    this.highFilter.reset();
    this.lowFilter.reset();
    this.delay.reset();
    this.volume.settle();
  }

  process(block: Stereo, frame: number, grid: BarGrid): void {
    this.looper.process(block, frame, grid);
    this.highFilter.process(block);
    this.lowFilter.process(block);
    this.delay.process(block, frame, grid.bpm);
    this.volume.advance();
  }
}
