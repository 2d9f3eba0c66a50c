import { clamp } from '@/config/clamp';
import { LANE_COUNT } from '@/config/limits';
import { addBlock, BLOCK_FRAMES, type Stereo } from '../dsp/block';
import { BarGrid } from '../time/BarGrid';
import { Bus } from './Bus';
import { Lane, type Occasion } from './Lane';
import type { LoopStore } from './LoopStore';
import type { Score } from './protocol';
import { clipAt, EMPTY_SCORE, endBarOf, repeatAt } from './score';

const BEFORE_BAR_LINE = 1e-9;

/** Walks the score bar by bar, and mixes the lanes. */
export class Sequencer {
  readonly grid = new BarGrid();
  private readonly effectBus = new Bus();
  private readonly dryBus = new Bus();
  readonly lanes = Array.from({ length: LANE_COUNT }, () => new Lane(this.effectBus));
  score = EMPTY_SCORE;
  running = false;
  private bar = 0;
  /** How often the repeat at the playhead has gone back to its start. */
  private returns = 0;
  private hasDryLane = false;
  private endsAtBarLine = false;
  private needsCue = false;

  constructor(private readonly loops: LoopStore) {}

  setScore(score: Score): void {
    this.score = score;
    this.hasDryLane = score.lanes.some(({ dry }) => dry);
    this.lanes.forEach((lane, index) => lane.gain.moveTo(clamp(score.lanes[index]?.gain ?? 0, 0, 1)));
    this.refresh();
  }

  /** Has the lanes look again at what they should play, as a loop or a plan has come or gone. */
  refresh(): void {
    this.needsCue = true;
  }

  /** Lets go of a loop at once, so that its memory is freed even if nothing more is rendered. */
  forget(loopId: string, frame: number): void {
    const loop = this.loops.loop(loopId);
    for (const lane of this.lanes) if (lane.voice.loop === loop) lane.release(frame, 'change');
  }

  /** Whether each loaded loop in this bar can be played at the score's tempo and key. */
  isReadyAt(bar: number): boolean {
    const { score, loops } = this;
    for (let lane = 0; lane < LANE_COUNT; lane++) {
      const clip = clipAt(score, lane, bar);
      const loop = clip && loops.loop(clip.loopId);
      if (loop && !loops.plan(loop, score.bpm, clip.semitones)) return false;
    }
    return true;
  }

  start(bar: number, frame: number): void {
    for (let i = 0; i < LANE_COUNT; i++) this.lanes[i].gain.settle();
    this.running = true;
    this.endsAtBarLine = false;
    this.grid.cue(bar, frame, this.score.bpm);
    this.bar = Math.floor(bar);
    this.returns = 0;
    this.cueLanes(frame, 'start', true);
  }

  seek(wanted: number, frame: number): void {
    const { loopRegion } = this.score;
    const bar = loopRegion && wanted >= loopRegion.endBar ? loopRegion.startBar : wanted;
    const takesOver = this.isReadyAt(bar);
    this.grid.cue(bar, frame, takesOver ? this.score.bpm : this.grid.bpm);
    this.bar = Math.floor(bar);
    this.returns = 0;
    this.cueLanes(frame, 'change', takesOver);
  }

  endAtBarLine(): void {
    this.endsAtBarLine = true;
  }

  /** Cuts everything off, so the sound must have been faded already. */
  halt(): void {
    this.running = false;
    for (let i = 0; i < LANE_COUNT; i++) this.lanes[i].voice.clear();
    this.effectBus.tails.clear();
    this.dryBus.tails.clear();
  }

  positionAt(frame: number): number {
    return this.running ? clamp(this.grid.barAt(frame), this.bar, this.bar + 1 - BEFORE_BAR_LINE) : this.bar;
  }

  /** Where moves are read. Once the song has ended, that stays at the end of its last bar. */
  movePositionAt(frame: number): number {
    return this.running ? this.positionAt(frame) : this.bar - BEFORE_BAR_LINE;
  }

  /** The lanes that go through the effects, in the block that begins on `frame`. It is good until the next call. */
  render(frame: number): Stereo {
    this.effectBus.mixer.begin();
    if (this.hasDryLane) this.dryBus.mixer.begin();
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
    return this.effectBus.finish();
  }

  /** Adds the dry lanes of the block that was last rendered. */
  addDryLanes(block: Stereo): void {
    if (this.hasDryLane) addBlock(this.dryBus.mixer.finish(), block);
    this.dryBus.tails.mixInto(block);
  }

  private addLanes(frame: number, from: number, to: number): void {
    for (let i = 0; i < LANE_COUNT; i++) this.lanes[i].addTo(frame, from, to);
  }

  private crossBarLine(frame: number): void {
    const { grid, score } = this;
    const { loopRegion } = score;
    const repeat = repeatAt(score, this.bar);
    this.bar += 1;
    const endsRepeat = repeat !== null && this.bar === repeat.endBar;
    const goesBack = endsRepeat && this.returns + 1 < repeat.plays;
    if (goesBack) this.returns += 1;
    else if (endsRepeat || !repeat) this.returns = 0;
    if (this.endsAtBarLine || (!goesBack && !loopRegion && this.bar >= endBarOf(score))) {
      this.running = false;
      for (let i = 0; i < LANE_COUNT; i++) this.lanes[i].release(frame, 'change');
      return;
    }

    const exactFrame = grid.frameOf(this.bar);
    const wraps = !goesBack && loopRegion !== null && this.bar >= loopRegion.endBar;
    if (goesBack) this.bar = repeat.startBar;
    if (wraps) this.bar = loopRegion.startBar;
    // A new tempo or key takes over for all lanes at once, on the first bar line for which all are ready.
    const takesOver = this.isReadyAt(this.bar);
    const bpm = takesOver ? score.bpm : grid.bpm;
    if (goesBack || wraps || bpm !== grid.bpm) grid.pin(this.bar, exactFrame, bpm);
    this.cueLanes(frame, wraps ? 'boundary' : 'change', takesOver);
  }

  private cueLanes(frame: number, occasion: Occasion, takesOver: boolean): void {
    const { loops, grid, bar } = this;
    this.needsCue = false;
    for (let i = 0; i < LANE_COUNT; i++) {
      const lane = this.lanes[i];
      lane.route(this.score.lanes[i]?.dry ? this.dryBus : this.effectBus, frame);
      const clip = clipAt(this.score, i, bar);
      const loop = clip && loops.loop(clip.loopId);
      const keepsPlan = !takesOver && lane.voice.loop === loop;
      const plan = loop && (keepsPlan ? lane.voice.plan : loops.plan(loop, grid.bpm, clip.semitones));
      if (plan) {
        const passBar = bar - ((bar - clip.startBar + clip.offsetBars) % plan.bars);
        lane.play(loop, plan, grid, passBar, frame, occasion);
      } else {
        lane.release(frame, occasion);
      }
    }
  }
}
