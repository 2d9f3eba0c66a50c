import { addBlock, BLOCK_FRAMES, createStereo, FADE_FRAMES, silence, type Stereo } from '../dsp/block';
import { Mixer } from '../dsp/Mixer';
import type { Span, Voice } from '../stretch/Voice';

/** Which sound a voice fades out on: what would have come next, or its last moments in reverse. */
export type TailDirection = 'onward' | 'mirrored';

/**
 * The fades of voices that have ended. Each is rendered whole the moment that its voice ends, so a lane needs
 * only one voice however fast it is edited, and lets go of its loop at once.
 */
export class Tails {
  private readonly pending = createStereo(BLOCK_FRAMES + FADE_FRAMES);
  private readonly tail = createStereo(FADE_FRAMES);
  private readonly mixer = new Mixer(FADE_FRAMES);
  private readonly span: Span = { frame: 0, from: 0, to: FADE_FRAMES, fromGain: 0, toGain: 0 };
  private framesLeft = 0;

  isEmpty(): boolean {
    return this.framesLeft <= 0;
  }

  /** Fades `voice` out from `frame`, which is in the block about to be mixed. */
  add(voice: Voice, frame: number, gain: number, direction: TailDirection): void {
    const { pending, mixer, span, tail } = this;
    const onward = direction === 'onward';
    span.frame = onward ? frame : frame - FADE_FRAMES;
    span.fromGain = onward ? gain : 0;
    span.toGain = onward ? 0 : gain;
    mixer.begin(tail);
    voice.addTo(mixer, span);
    mixer.finish();

    const offset = frame & (BLOCK_FRAMES - 1);
    for (let i = 0; i < FADE_FRAMES; i++) {
      const read = onward ? i : FADE_FRAMES - 1 - i;
      pending.left[offset + i] += tail.left[read];
      pending.right[offset + i] += tail.right[read];
    }
    this.framesLeft = offset + FADE_FRAMES;
  }

  mixInto(block: Stereo): void {
    if (this.isEmpty()) return;
    const { left, right } = this.pending;
    addBlock(this.pending, block);
    left.copyWithin(0, BLOCK_FRAMES).fill(0, FADE_FRAMES);
    right.copyWithin(0, BLOCK_FRAMES).fill(0, FADE_FRAMES);
    this.framesLeft -= BLOCK_FRAMES;
  }

  clear(): void {
    silence(this.pending);
    this.framesLeft = 0;
  }
}
