import { clamp } from '@/config/clamp';
import { LANE_COUNT, SONG_BARS } from '@/config/limits';
import { addBlock, BLOCK_FRAMES, createStereo, type Stereo } from '../dsp/block';
import { BarGrid } from '../time/BarGrid';
import { Bus } from './Bus';
import { Lane, type Occasion } from './Lane';
import { Launcher } from './Launcher';
import type { LoopStore } from './LoopStore';
import type { Score, ScoreClip, ScorePad } from './protocol';
import { clipAt, EMPTY_SCORE, endBarOf, isEndless, repeatAt } from './score';

const BEFORE_BAR_LINE = 1e-9;

/** Walks the score bar by bar, with the pads over it, and mixes the lanes. */
export class Sequencer {
  readonly grid = new BarGrid();
  private readonly effectBus = new Bus();
  private readonly dryBus = new Bus();
  private readonly dryBlock = createStereo();
  readonly lanes = Array.from({ length: LANE_COUNT }, () => new Lane(this.effectBus));
  readonly launcher = new Launcher();
  /** For each lane, the bar of its loop that it is on, and the shift that is really heard. */
  readonly barsOfLoops = new Int32Array(LANE_COUNT);
  readonly semitones = new Int32Array(LANE_COUNT);
  score = EMPTY_SCORE;
  running = false;
  /** Where the next bar line leads, if not onward. */
  queuedJump: number | null = null;
  /** The frame on which this bar began, or the song ended. */
  barFrame = 0;
  /** Counts each time that the lanes are told what to play. */
  cues = 0;
  private bar = 0;
  private nextLineFrame = 0;
  /** How often the repeat at the playhead has gone back to its start. */
  private returns = 0;
  private gainsMove = false;
  private hasDryLane = false;
  private endsAtBarLine = false;
  private needsCue = false;

  constructor(private readonly loops: LoopStore) {}

  setScore(score: Score): void {
    this.score = score;
    this.launcher.setPads(score.pads);
    this.hasDryLane = score.lanes.some(({ dry }) => dry);
    // With few digits in their gains, lanes sum exactly, so it cannot matter in what groups the mixer takes them.
    this.lanes.forEach((lane, index) =>
      lane.gain.moveTo(Math.fround(clamp(score.lanes[index]?.gain ?? 0, 0, 1))),
    );
    this.gainsMove = true;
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
      const part = this.partAt(lane, bar);
      const loop = part && loops.loop(part.loopId);
      if (loop && !loops.plan(loop, score.bpm, part.semitones)) return false;
    }
    return true;
  }

  start(bar: number, frame: number): void {
    for (let i = 0; i < LANE_COUNT; i++) this.lanes[i].gain.settle();
    this.running = true;
    this.endsAtBarLine = false;
    this.grid.cue(bar, frame, this.score.bpm);
    this.bar = Math.floor(bar);
    this.barFrame = frame;
    this.returns = 0;
    this.cueLanes(frame, 'start', true);
  }

  seek(wanted: number, frame: number): void {
    const bar = this.reachable(wanted);
    const takesOver = this.isReadyAt(bar);
    this.grid.cue(bar, frame, takesOver ? this.score.bpm : this.grid.bpm);
    this.bar = Math.floor(bar);
    this.barFrame = frame;
    this.returns = 0;
    this.queuedJump = null;
    this.cueLanes(frame, 'change', takesOver);
  }

  /** Does now, and in step, what is queued for the next bar line, as if it had come in time for the last. */
  catchUp(): void {
    this.launcher.launchQueued();
    if (this.queuedJump !== null) {
      const lineFrame = this.grid.frameOf(this.bar);
      this.bar = this.reachable(this.queuedJump);
      this.grid.pin(this.bar, lineFrame, this.grid.bpm);
      this.returns = 0;
      this.queuedJump = null;
    }
    this.refresh();
  }

  endAtBarLine(): void {
    this.endsAtBarLine = true;
  }

  /** Cuts everything off, so the sound must have been faded already. */
  halt(): void {
    this.end();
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

  /** Mixes into `block` the lanes that go through the effects, from `frame` on. */
  render(block: Stereo, frame: number): void {
    const { lanes } = this;
    let barLine = BLOCK_FRAMES;
    if (this.running) {
      if (this.needsCue) this.cueLanes(frame, 'change', false);
      if (this.gainsMove) this.advanceGains();
      barLine = this.nextLineFrame - frame;
    }
    barLine = clamp(barLine, 0, BLOCK_FRAMES) | 0;
    const crosses = barLine < BLOCK_FRAMES;
    // A bit for each lane.
    let waiting = 0;
    for (let i = 0; i < LANE_COUNT; i += 1) if (crosses || !lanes[i].addAhead(frame)) waiting |= 1 << i;
    this.effectBus.mixer.begin(block);
    if (this.hasDryLane) this.dryBus.mixer.begin(this.dryBlock);
    for (let i = 0; waiting >> i !== 0; i += 1) if (waiting & (1 << i)) lanes[i].addTo(frame, 0, barLine);
    if (crosses) {
      this.crossBarLine(frame + barLine);
      for (let i = 0; i < LANE_COUNT; i++) lanes[i].addTo(frame, barLine, BLOCK_FRAMES);
    }
    this.effectBus.finish(block);
  }

  /** Adds the dry lanes of the block that was last rendered. */
  addDryLanes(block: Stereo): void {
    this.dryBus.tails.mixInto(block);
    if (!this.hasDryLane) return;
    this.dryBus.mixer.finish();
    addBlock(this.dryBlock, block);
  }

  private advanceGains(): void {
    this.gainsMove = false;
    for (let i = 0; i < LANE_COUNT; i++) if (this.lanes[i].gain.advance()) this.gainsMove = true;
  }

  private end(): void {
    this.running = false;
    this.queuedJump = null;
    this.launcher.clear();
    this.cues += 1;
  }

  /** A bar past the region's end means the region's start. */
  private reachable(bar: number): number {
    const { loopRegion } = this.score;
    return loopRegion && bar >= loopRegion.endBar ? loopRegion.startBar : bar;
  }

  private partAt(lane: number, bar: number): ScoreClip | ScorePad | null {
    const slot = this.launcher.slots[lane];
    return slot.takenOver ? slot.pad : clipAt(this.score, lane, bar);
  }

  private crossBarLine(frame: number): void {
    const { grid, score, queuedJump } = this;
    const { loopRegion } = score;
    const repeat = repeatAt(score, this.bar);
    const onward = this.bar + 1;
    const endsRepeat = repeat !== null && onward === repeat.endBar;
    const goesBack = queuedJump === null && endsRepeat && this.returns + 1 < repeat.plays;
    if (goesBack) this.returns += 1;
    else if (endsRepeat || !repeat || queuedJump !== null) this.returns = 0;
    const wanted = queuedJump ?? (goesBack ? repeat.startBar : onward);
    const endless = !loopRegion && isEndless(score);
    this.barFrame = frame;
    if (this.endsAtBarLine || (!loopRegion && !endless && !goesBack && wanted >= endBarOf(score))) {
      this.bar = onward;
      this.end();
      for (let i = 0; i < LANE_COUNT; i++) this.lanes[i].release(frame, 'change');
      return;
    }

    const exactFrame = grid.frameOf(onward);
    const wraps = loopRegion !== null && wanted >= loopRegion.endBar;
    this.bar = endless ? wanted % SONG_BARS : this.reachable(wanted);
    this.queuedJump = null;
    this.launcher.crossBarLine();
    // A new tempo or key takes over for all lanes at once, on the first bar line for which all are ready.
    const takesOver = this.isReadyAt(this.bar);
    const bpm = takesOver ? score.bpm : grid.bpm;
    if (this.bar !== onward || bpm !== grid.bpm) grid.pin(this.bar, exactFrame, bpm);
    this.cueLanes(frame, wraps ? 'boundary' : 'change', takesOver);
  }

  private cueLanes(frame: number, occasion: Occasion, takesOver: boolean): void {
    const { loops, grid, bar, launcher } = this;
    this.needsCue = false;
    this.nextLineFrame = Math.round(grid.frameOf(bar + 1));
    this.cues += 1;
    launcher.joinPhrase(bar);
    for (let i = 0; i < LANE_COUNT; i++) {
      const lane = this.lanes[i];
      const slot = launcher.slots[i];
      lane.route(this.score.lanes[i]?.dry ? this.dryBus : this.effectBus, frame);
      const part = this.partAt(i, bar);
      const loop = part && loops.loop(part.loopId);
      const keepsPlan = !takesOver && lane.voice.loop === loop;
      const plan = loop && (keepsPlan ? lane.voice.plan : loops.plan(loop, grid.bpm, part.semitones));
      slot.loopId = part && part.loopId;
      if (plan) {
        const partBar = 'startBar' in part ? bar - part.startBar + part.offsetBars : slot.padBar;
        lane.play(loop, plan, grid, bar - (partBar % plan.bars), frame, occasion);
        this.barsOfLoops[i] = partBar % loop.bars;
        if (!keepsPlan) this.semitones[i] = part.semitones;
      } else {
        lane.release(frame, occasion);
      }
    }
  }
}
