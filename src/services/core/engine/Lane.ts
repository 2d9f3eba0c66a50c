import { clamp } from '@/config/clamp';
import { BLOCK_FRAMES, FADE_FRAMES, FULL_SCALE } from '../dsp/block';
import { leftOf, LOW_HALF, RIGHT_BIAS, rightOf } from '../dsp/pcm';
import { Ramp } from '../dsp/Ramp';
import type { StretchPlan, StretchSource } from '../stretch/plan';
import { Voice, type Span } from '../stretch/Voice';
import type { BarGrid } from '../time/BarGrid';
import type { Bus } from './Bus';

/**
 * Why a lane is being cued. At a `start` nothing was sounding. At a `boundary` the song has reached the end of
 * the loop region, and nothing beyond it may be heard. A `change` is any other.
 */
export type Occasion = 'start' | 'boundary' | 'change';

/** A seam whose last samples are under this, about -54 dB, is a cut in silence and needs no fade. */
const QUIET_SEAM = 64;
/** A drum hit hides the step of an unfaded entry. A note may begin too softly for that. */
const SHORTEST_PITCHED_ENTRY_FRAMES = 96;

/** Meters are read this often, about once a screen frame, from a dozen samples. */
export const METER_FRAMES = 8 * BLOCK_FRAMES;
const METER_STRIDE_FRAMES = 83;

const coincide = (frame: number, other: number) => Math.abs(frame - other) < 1e-3;

function hasQuietSeam({ pcm }: StretchSource): boolean {
  const last = pcm[pcm.length - 1];
  return Math.max(Math.abs(leftOf(last)), Math.abs(rightOf(last))) < QUIET_SEAM;
}

/** One voice and its volume. It decides how the voice enters and leaves, so that nothing clicks and no hit is dulled. */
export class Lane {
  readonly gain = new Ramp();
  readonly voice = new Voice();
  private passStart = 0;
  private passEnd = 0;
  private enteredFrame = 0;
  private entryFrames = 0;
  private readonly span: Span = { frame: 0, from: 0, to: 0, fromGain: 0, toGain: 0 };

  constructor(private bus: Bus) {}

  /** The voice fades out where it was, and in again on the new bus when it is next cued. */
  route(bus: Bus, frame: number): void {
    if (bus === this.bus) return;
    this.release(frame, 'change');
    this.bus = bus;
  }

  /** From `frame` on, plays the pass of `loop` that begins on `passBar`. */
  play(
    loop: StretchSource,
    plan: StretchPlan,
    grid: BarGrid,
    passBar: number,
    frame: number,
    occasion: Occasion,
  ): void {
    const { voice } = this;
    const start = grid.frameOf(passBar);
    const atPassStart = frame === Math.round(start);
    const samePlan = voice.plan === plan;
    const followsOn = coincide(start, this.passEnd) && (samePlan || atPassStart);
    const unbroken = voice.loop === loop && (followsOn || (samePlan && coincide(start, this.passStart)));

    if (!unbroken) this.release(frame, occasion);
    this.passStart = start;
    this.passEnd = grid.frameOf(passBar + plan.bars);
    voice.place(loop, plan, start, this.passEnd);
    if (unbroken) return;

    this.enteredFrame = frame;
    // The fade is over by the time that a hit comes.
    const shortest = loop.percussive ? 0 : SHORTEST_PITCHED_ENTRY_FRAMES;
    const asCut = atPassStart && (occasion === 'start' || hasQuietSeam(loop));
    this.entryFrames = asCut ? 0 : clamp(voice.framesToHit(frame), shortest, FADE_FRAMES);
  }

  release(frame: number, occasion: Occasion): void {
    const { voice } = this;
    if (voice.loop && frame > this.enteredFrame) {
      const meetsSeam = this.passEnd - frame < FADE_FRAMES && hasQuietSeam(voice.loop);
      // Fading onward would let a sliver of the next hit through.
      const mirrored = occasion === 'boundary' || meetsSeam || voice.framesToHit(frame) < FADE_FRAMES;
      this.bus.tails.add(
        voice,
        frame,
        this.gain.to * this.entryGainAt(frame),
        mirrored ? 'mirrored' : 'onward',
      );
    }
    voice.clear();
  }

  /** Adds the block that begins on `frame` before the mixer begins, as most can be. False if it needs `addTo`. */
  addAhead(frame: number): boolean {
    const { voice, gain } = this;
    const { plan } = voice;
    const level = gain.to;
    const rests = gain.from === level;
    if (!plan || (rests && level === 0)) return true;
    const hasEntered = frame >= this.enteredFrame + this.entryFrames;
    if (rests && hasEntered && voice.addSteadyBlock(this.bus.mixer, frame, level)) return true;
    if (plan.rate === 1) return false;
    // The resampler's noise depends on the order of its lanes, so none may be put off.
    this.addTo(frame, 0, BLOCK_FRAMES);
    return true;
  }

  /** Adds frames `from` up to `to` of the block that begins on `frame`. */
  addTo(frame: number, from: number, to: number): void {
    if (!this.voice.loop || this.gain.restsAt(0)) return;
    const entered = clamp(this.enteredFrame + this.entryFrames - frame, from, to);
    if (from < entered) this.addSpan(frame, from, entered);
    if (entered < to) this.addSpan(frame, entered, to);
  }

  /** A glance at what the loop has just played, from 0 to 1. A meter needs no more, and every sample would cost too much. */
  level(): number {
    const { loop } = this.voice;
    if (!loop) return 0;
    const { pcm } = loop;
    const to = (this.voice.position | 0) % pcm.length;
    let peak = 0;
    for (let i = Math.max(0, to - METER_FRAMES); i < to; i += METER_STRIDE_FRAMES) {
      const word = pcm[i];
      const sum = (word >> 16) + (word & LOW_HALF) - RIGHT_BIAS;
      if (sum > peak) peak = sum;
      else if (-sum > peak) peak = -sum;
    }
    return (this.gain.to * peak) / (2 * FULL_SCALE);
  }

  private entryGainAt(frame: number): number {
    const age = frame - this.enteredFrame;
    return age < this.entryFrames ? age / this.entryFrames : 1;
  }

  private addSpan(frame: number, from: number, to: number): void {
    const { span, gain } = this;
    const step = gain.stepPerFrame();
    span.frame = frame;
    span.from = from;
    span.to = to;
    span.fromGain = (gain.from + from * step) * this.entryGainAt(frame + from);
    span.toGain = (gain.from + to * step) * this.entryGainAt(frame + to);
    this.voice.addTo(this.bus.mixer, span);
  }
}
