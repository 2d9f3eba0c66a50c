import type { Stereo } from '../dsp/block';
import { Delay } from '../dsp/Delay';
import { Filter } from '../dsp/Filter';
import { Looper } from '../dsp/Looper';
import type { BarGrid } from '../time/BarGrid';
import type { EffectParams } from './protocol';

/** The master effects, in their order. */
export class Effects {
  readonly looper = new Looper();
  readonly highFilter = new Filter('high');
  readonly lowFilter = new Filter('low');
  readonly delay = new Delay();

  set(params: EffectParams): void {
    this.looper.set(params.looper);
    this.highFilter.set(params.highFilter);
    this.lowFilter.set(params.lowFilter);
    this.delay.set(params.delay);
  }

  /** Forgets all sound, and puts each control where it was last set. */
  reset(): void {
    this.looper.reset();
    this.highFilter.reset();
    this.lowFilter.reset();
    this.delay.reset();
  }

  process(block: Stereo, frame: number, grid: BarGrid): void {
    this.looper.process(block, frame, grid);
    this.highFilter.process(block);
    this.lowFilter.process(block);
    this.delay.process(block, frame, grid.bpm);
  }
}
