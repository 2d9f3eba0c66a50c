import { clamp } from '@/config/clamp';
import { MAX_DELAY_FEEDBACK } from '@/config/limits';
import { beatsToFrames } from '../time/musicalTime';
import { BLOCK_FRAMES, copy, createStereo, silence, type Stereo } from './block';
import { Ramp } from './Ramp';
import { Ring, RING_FRAMES, ringIndexOf } from './Ring';

export interface DelayParams {
  enabled: boolean;
  timeBeats: number;
  feedback: number;
  wet: number;
}

/** Echoes that have fallen to this share of full scale are under half a 16-bit step. */
const INAUDIBLE = 1e-5;

/**
 * A feedback delay in time with the song. Echoes are added to the dry sound. A new delay time is reached by
 * crossfading between two taps, because sliding one tap would bend the echoes' pitch.
 */
export class Delay {
  private readonly line = new Ring();
  private readonly send = new Ramp();
  private readonly feedback = new Ramp();
  private readonly wet = new Ramp();
  private timeBeats = 1;
  private tapFrames = 0;
  private oldTapFrames = 0;
  /** From the old tap at 0 to the new one at 1. */
  private readonly tapFade = new Ramp();
  /** While the input is closed and the echoes go on, how long they can still be heard. */
  private ringingFrames = 0;
  private open = false;
  private readonly oldEchoes = createStereo();

  set({ enabled, timeBeats, feedback, wet }: DelayParams): void {
    this.timeBeats = timeBeats;
    this.open = enabled;
    this.ringingFrames = 0;
    this.send.moveTo(enabled ? 1 : 0);
    this.feedback.moveTo(clamp(feedback, 0, MAX_DELAY_FEEDBACK));
    this.wet.moveTo(enabled ? clamp(wet, 0, 1) : 0);
  }

  /** Closes the input, and lets the echoes die as they were last set. Switching off would cut them. */
  ringOut(): void {
    if (!this.open) return;
    this.open = false;
    this.send.moveTo(0);
    const echoes = 2 + Math.log(INAUDIBLE) / Math.log(this.feedback.to);
    this.ringingFrames = echoes * this.tapFrames;
  }

  reset(): void {
    this.send.settle();
    this.feedback.settle();
    this.wet.settle();
    this.tapFrames = 0;
  }

  /** The longest silence that an echo can still follow. */
  gapFrames(): number {
    return this.tapFrames;
  }

  process(block: Stereo, frame: number, bpm: number): void {
    const { send, tapFade } = this;
    send.advance();
    this.feedback.advance();
    this.wet.advance();
    if (this.ringingFrames > 0) {
      this.ringingFrames -= BLOCK_FRAMES;
    } else if (send.restsAt(0)) {
      this.tapFrames = 0;
      return;
    }

    this.moveTap(Math.round(beatsToFrames(this.timeBeats, bpm)));
    const { line } = this;
    const tapFrame = ringIndexOf(frame - this.tapFrames);
    const fading = !tapFade.restsAt(1);
    if (!fading && tapFrame + BLOCK_FRAMES <= RING_FRAMES) this.echo(block, frame, line.whole, tapFrame);
    else this.echo(block, frame, this.gatherEchoes(frame, fading), 0);
  }

  /** For when they do not lie in one piece in the line. */
  private gatherEchoes(frame: number, fading: boolean): Stereo {
    const { line } = this;
    if (fading) copy(line.read(frame - this.oldTapFrames), this.oldEchoes);
    const echoes = line.read(frame - this.tapFrames);
    if (fading) this.tapFade.blend(this.oldEchoes, echoes);
    return echoes;
  }

  private moveTap(tapFrames: number): void {
    const { tapFade } = this;
    if (this.tapFrames === 0) {
      // Just switched on: what the line still holds is stale.
      silence(this.line.whole);
      this.tapFrames = tapFrames;
      tapFade.jumpTo(1);
    } else if (tapFrames !== this.tapFrames && tapFade.to === 1) {
      this.oldTapFrames = this.tapFrames;
      this.tapFrames = tapFrames;
      tapFade.jumpTo(0);
      tapFade.moveTo(1);
    }
    tapFade.advance();
  }

  private echo({ left, right }: Stereo, frame: number, echoes: Stereo, echoFrame: number): void {
    const { left: echoesLeft, right: echoesRight } = echoes;
    const { left: lineLeft, right: lineRight } = this.line.blockAt(frame);
    const sendStep = this.send.stepPerFrame();
    const feedbackStep = this.feedback.stepPerFrame();
    const wetStep = this.wet.stepPerFrame();
    let send = this.send.from;
    let feedback = this.feedback.from;
    let wet = this.wet.from;
    for (let i = 0; i < BLOCK_FRAMES; i += 1) {
      const dryLeft = left[i];
      const dryRight = right[i];
      const read = echoFrame + i;
      const echoLeft = echoesLeft[read];
      const echoRight = echoesRight[read];
      lineLeft[i] = dryLeft * send + echoLeft * feedback;
      lineRight[i] = dryRight * send + echoRight * feedback;
      left[i] = dryLeft + echoLeft * wet;
      right[i] = dryRight + echoRight * wet;
      send += sendStep;
      feedback += feedbackStep;
      wet += wetStep;
    }
  }
}
