import { BLOCK_FRAMES } from '../dsp/block';
import type { Mixer } from '../dsp/Mixer';
import { createStrand, type Strand } from '../dsp/Strand';
import type { StretchPlan, StretchSource } from './plan';

/** A resampled pass can begin between frames, which keeps high notes in phase from one pass to the next. */
const STEPS_PER_FRAME = 1024;
/** A hit that began this recently is still at its attack. */
const ATTACK_FRAMES = 48;

/** The frames of a buffer to add to, and the gains at both ends. `frame` is the engine's frame at index 0. */
export interface Span {
  frame: number;
  from: number;
  to: number;
  fromGain: number;
  toGain: number;
}

function grainAt(starts: number[], time: number): number {
  let low = 0;
  for (let high = starts.length; high - low > 1;) {
    const middle = (low + high) >> 1;
    if (starts[middle] <= time) low = middle;
    else high = middle;
  }
  return low;
}

/** A crossfade's rising gain: two straight lines, which meet halfway at `midGain`. */
const risingGain = (progress: number, midGain: number) =>
  progress < 0.5 ? 2 * progress * midGain : 1 - 2 * (1 - progress) * (1 - midGain);

/**
 * Plays a loop by its plan. It keeps no playhead: each sample follows from its frame number alone, so a start in
 * mid-loop gives exactly what playing up to there would have.
 */
export class Voice {
  loop: StretchSource | null = null;
  plan: StretchPlan | null = null;
  private passStart = 0;
  private passFrames = 1;
  /** Between these engine frames the loop plays straight on from `steadyPosition`, with no splice. */
  private steadyFrom = 0;
  private steadyUntil = 0;
  private steadyPosition = 0;
  private steadyRate = 1;
  private readonly strand = createStrand();
  /** In a crossfade, the grain that is on its way out. */
  private readonly outgoing = createStrand();
  /** Where the loop was last read. It wraps around the loop's ends. */
  position = 0;

  /** Lays one pass between two exact frames. Frames outside it get the passes before and after. */
  place(loop: StretchSource, plan: StretchPlan, start: number, end: number): void {
    const steps = plan.rate === 1 ? 1 : STEPS_PER_FRAME;
    this.steadyUntil = 0;
    this.loop = loop;
    this.plan = plan;
    this.passStart = Math.round(start * steps) / steps;
    this.passFrames = Math.round(end * steps) / steps - this.passStart;
  }

  clear(): void {
    this.loop = this.plan = null;
  }

  /** From 0 to 1 through the loop, and 0 with none. */
  progressAt(frame: number): number {
    const { loop, plan } = this;
    return loop && plan ? ((this.timeAt(frame) / this.passFrames) * (plan.bars / loop.bars)) % 1 : 0;
  }

  /** 0 while a hit is at its attack, and Infinity for a loop with no hits. */
  framesToHit(frame: number): number {
    if (!this.loop) return Infinity;
    const { onsets, pcm } = this.loop;
    const stretch = this.passFrames / pcm.length;
    const since = this.timeAt(frame - ATTACK_FRAMES);
    let nearest = Infinity;
    for (let i = 0; i < onsets.length; i++) {
      nearest = Math.min(nearest, (onsets[i] * stretch - since + this.passFrames) % this.passFrames);
    }
    return Math.max(0, Math.floor(nearest - ATTACK_FRAMES));
  }

  /** Adds the block that begins on `frame` if it plays straight on from the last, as most do. False if it does not. */
  addSteadyBlock(mixer: Mixer, frame: number, gain: number): boolean {
    const { loop, steadyFrom, steadyRate } = this;
    if (!loop || frame + BLOCK_FRAMES > this.steadyUntil || frame < steadyFrom) return false;
    this.position = this.steadyPosition + (frame - steadyFrom) * steadyRate;
    mixer.addSteady(loop.pcm, this.position, steadyRate, gain);
    return true;
  }

  addTo(mixer: Mixer, span: Span): void {
    const { loop, plan, strand, outgoing } = this;
    if (!loop || !plan) return;
    const { starts } = plan;
    const gainStep = (span.toGain - span.fromGain) / (span.to - span.from);

    // Each turn plays up to the next corner of the crossfades' gains.
    for (strand.from = span.from; strand.from < span.to; strand.from = strand.to) {
      const time = this.timeAt(span.frame + strand.from);
      const grain = grainAt(starts, time);
      const fadeFrames = plan.fadeFrames[grain];
      const age = time - starts[grain];
      const fading = age < fadeFrames;
      const grainEnd = grain + 1 < starts.length ? starts[grain + 1] : Infinity;
      const corner = fading ? starts[grain] + (age < fadeFrames / 2 ? fadeFrames / 2 : fadeFrames) : grainEnd;
      const framesToCorner = Math.ceil(Math.min(corner, this.passFrames) - time) | 0;
      const frames = Math.min(span.to - strand.from, framesToCorner);
      strand.to = strand.from + frames;

      const first = span.fromGain + (strand.from - span.from) * gainStep;
      const last = first + (frames - 1) * gainStep;
      if (!fading) {
        this.aim(strand, grain, time, first, last);
        mixer.add(loop.pcm, strand);
        this.noteSteady(span.frame + strand.from, framesToCorner, loop.pcm.length);
        continue;
      }
      const midGain = plan.midGains[grain];
      const from = age / fadeFrames;
      const to = (age + frames - 1) / fadeFrames;
      outgoing.from = strand.from;
      outgoing.to = strand.to;
      this.aim(strand, grain, time, first * risingGain(from, midGain), last * risingGain(to, midGain));
      this.aim(
        outgoing,
        grain - 1,
        time,
        first * risingGain(1 - from, midGain),
        last * risingGain(1 - to, midGain),
      );
      mixer.add(loop.pcm, strand, outgoing);
    }
    this.position = strand.position;
  }

  private noteSteady(frame: number, frames: number, loopFrames: number): void {
    const { position, rate } = this.strand;
    this.steadyPosition = ((rate === 1 ? position | 0 : position) + loopFrames) % loopFrames;
    this.steadyRate = rate;
    this.steadyFrom = frame;
    this.steadyUntil = frame + Math.min(frames, (loopFrames - this.steadyPosition) / rate);
  }

  private timeAt(frame: number): number {
    const time = frame - this.passStart;
    return time - Math.floor(time / this.passFrames) * this.passFrames;
  }

  private aim(strand: Strand, grain: number, time: number, firstGain: number, lastGain: number): void {
    const { loop, plan } = this;
    if (!loop || !plan) return;
    const { rate, offsets } = plan;
    const offset = grain === offsets.length - 1 ? loop.pcm.length - this.passFrames * rate : offsets[grain];
    strand.position = offset + time * rate;
    strand.rate = rate;
    strand.gain = firstGain;
    strand.gainStep = (lastGain - firstGain) / Math.max(1, strand.to - strand.from - 1);
  }
}
