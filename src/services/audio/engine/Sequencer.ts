import { clamp } from '@/config/clamp';
import { LANE_COUNT } from '@/config/limits';
import { BLOCK_FRAMES, type Stereo } from '../dsp/block';
import { Mixer } from '../dsp/Mixer';
import { BarGrid } from '../time/BarGrid';
import { Lane, type Occasion } from './Lane';
import type { Library } from './Library';
import type { Score } from './protocol';
import { clipAt, EMPTY_SCORE, endBarOf } from './score';
import { Tails } from './Tails';

/** Walks the score bar by bar, and mixes the lanes. */
export class Sequencer {
  readonly grid = new BarGrid();
  private readonly mixer = new Mixer();
  private readonly tails = new Tails();
  readonly lanes = Array.from({ length: LANE_COUNT }, () => new Lane(this.tails));
  score = EMPTY_SCORE;
  running = false;
  private bar = 0;
  private endsAtBarLine = false;
  private needsCue = false;

  constructor(private readonly library: Library) {}

  setScore(score: Score): void {
    this.score = score;
    this.lanes.forEach((lane, index) => lane.gain.moveTo(clamp(score.lanes[index]?.gain ?? 0, 0, 1)));
    this.refresh();
  }

  /** Has the lanes look again at what they should play, as a loop or a plan has come or gone. */
  refresh(): void {
    this.needsCue = true;
  }

  /** Lets go of a loop at once, so that its memory is freed even if nothing more is rendered. */
  forget(loopId: string, frame: number): void {
    const loop = this.library.loop(loopId);
    for (const lane of this.lanes) if (lane.voice.loop === loop) lane.release(frame, 'change');
  }

  /** Whether each loaded loop in this bar can be played at the score's tempo and key. */
  isReadyAt(bar: number): boolean {
    const { score, library } = this;
    for (let lane = 0; lane < LANE_COUNT; lane++) {
      const clip = clipAt(score, lane, bar);
      const loop = clip && library.loop(clip.loopId);
      if (loop && !library.plan(loop, score.bpm, clip.semitones)) return false;
    }
    return true;
  }

  start(bar: number, frame: number): void {
    for (let i = 0; i < LANE_COUNT; i++) this.lanes[i].gain.settle();
    this.running = true;
    this.endsAtBarLine = false;
    this.grid.cue(bar, frame, this.score.bpm);
    this.bar = Math.floor(bar);
    this.cueLanes(frame, 'start', true);
  }

  seek(wanted: number, frame: number): void {
    const { loopRegion } = this.score;
    const bar = loopRegion && wanted >= loopRegion.endBar ? loopRegion.startBar : wanted;
    const takesOver = this.isReadyAt(bar);
    this.grid.cue(bar, frame, takesOver ? this.score.bpm : this.grid.bpm);
    this.bar = Math.floor(bar);
    this.cueLanes(frame, 'change', takesOver);
  }

  endAtBarLine(): void {
    this.endsAtBarLine = true;
  }

  /** Cuts everything off, so the sound must have been faded already. */
  halt(): void {
    this.running = false;
    for (let i = 0; i < LANE_COUNT; i++) this.lanes[i].voice.clear();
    this.tails.clear();
  }

  positionAt(frame: number): number {
    return this.running ? clamp(this.grid.barAt(frame), this.bar, this.bar + 1 - 1e-9) : this.bar;
  }

  /** The mix of the block that begins on `frame`. It is good until the next call. */
  render(frame: number): Stereo {
    this.mixer.begin();
    if (this.running) {
      if (this.needsCue) this.cueLanes(frame, 'change', false);
      for (let i = 0; i < LANE_COUNT; i++) this.lanes[i].gain.advance();
      const barLine = Math.max(0, Math.round(this.grid.frameOf(this.bar + 1)) - frame);
      this.addLanes(frame, 0, Math.min(barLine, BLOCK_FRAMES));
      if (barLine < BLOCK_FRAMES) {
        this.crossBarLine(frame + barLine);
        this.addLanes(frame, barLine, BLOCK_FRAMES);
      }
    }
    const block = this.mixer.finish();
    this.tails.mixInto(block);
    return block;
  }

  private addLanes(frame: number, from: number, to: number): void {
    for (let i = 0; i < LANE_COUNT; i++) this.lanes[i].addTo(this.mixer, frame, from, to);
  }

  private crossBarLine(frame: number): void {
    const { grid, score } = this;
    const { loopRegion } = score;
    this.bar += 1;
    if (this.endsAtBarLine || (!loopRegion && this.bar >= endBarOf(score))) {
      this.running = false;
      for (let i = 0; i < LANE_COUNT; i++) this.lanes[i].release(frame, 'change');
      return;
    }

    const exactFrame = grid.frameOf(this.bar);
    const wraps = loopRegion !== null && this.bar >= loopRegion.endBar;
    if (wraps) this.bar = loopRegion.startBar;
    // A new tempo or key takes over for all lanes at once, on the first bar line for which all are ready.
    const takesOver = this.isReadyAt(this.bar);
    const bpm = takesOver ? score.bpm : grid.bpm;
    if (wraps || bpm !== grid.bpm) grid.pin(this.bar, exactFrame, bpm);
    this.cueLanes(frame, wraps ? 'boundary' : 'change', takesOver);
  }

  private cueLanes(frame: number, occasion: Occasion, takesOver: boolean): void {
    const { library, grid, bar } = this;
    this.needsCue = false;
    for (let i = 0; i < LANE_COUNT; i++) {
      const lane = this.lanes[i];
      const clip = clipAt(this.score, i, bar);
      const loop = clip && library.loop(clip.loopId);
      const keepsPlan = !takesOver && lane.voice.loop === loop;
      const plan = loop && (keepsPlan ? lane.voice.plan : library.plan(loop, grid.bpm, clip.semitones));
      if (plan) lane.play(loop, plan, grid, bar - ((bar - clip.startBar) % plan.bars), frame, occasion);
      else lane.release(frame, occasion);
    }
  }
}
