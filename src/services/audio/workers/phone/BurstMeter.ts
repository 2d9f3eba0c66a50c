/** Android asks for this much at once where it has no fast path, as over Bluetooth. It is assumed until measured. */
const LARGEST_USUAL_FRAMES = 1152;
/** Steps larger than this come from a starved pump, and not from the system. */
const LIMIT_FRAMES = 4096;
const STEPS = 8;

/** Measures how much sound the system takes at a time, from the steps of its clock. A shorter queue runs dry. */
export class BurstMeter {
  frames = LARGEST_USUAL_FRAMES;
  private lastFrame = 0;
  private readonly steps: number[] = [];

  see(playedFrames: number): void {
    if (playedFrames > this.lastFrame) this.steps.push(playedFrames - this.lastFrame);
    this.lastFrame = playedFrames;
    if (this.steps.length < STEPS) return;
    // The median, as a late look sees several bursts and an early one only part.
    this.frames = Math.min(LIMIT_FRAMES, this.steps.splice(0).sort((a, b) => a - b)[STEPS / 2]);
  }
}
