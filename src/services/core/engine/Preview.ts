import { clamp } from '@/config/clamp';
import { BLOCK_FRAMES, createStereo, FULL_SCALE, type Stereo } from '../dsp/block';
import { CEILING, LOOK_AHEAD_FRAMES } from '../dsp/Limiter';
import { Ramp } from '../dsp/Ramp';
import type { StretchPlan } from '../stretch/plan';
import { BarGrid } from '../time/BarGrid';
import { barsToFrames } from '../time/musicalTime';
import { Bus } from './Bus';
import { Lane } from './Lane';
import type { LoadedLoop, LoopStore } from './LoopStore';

/** Over the song, the two share the output like a DJ's cue mix, so together they stay under the ceiling. */
const SONG_SHARE = 0.5;
const PREVIEW_SHARE = ((1 - SONG_SHARE) * CEILING) / FULL_SCALE;

const toOutput = (sample: number) => clamp(Math.round(sample), -FULL_SCALE, FULL_SCALE - 1) / FULL_SCALE;

/** Plays one loop over and over, past the effects and the recorder. */
export class Preview {
  private loopId: string | null = null;
  private semitones = 0;
  private readonly grid = new BarGrid();
  private readonly bus = new Bus();
  private readonly block = createStereo();
  private readonly lane = new Lane(this.bus);
  private readonly songGain = new Ramp();

  constructor(private readonly loops: LoopStore) {
    this.songGain.jumpTo(1);
  }

  start(loopId: string, semitones: number, frame: number): void {
    this.stop(frame);
    this.loopId = loopId;
    this.semitones = semitones;
  }

  stop(frame: number): void {
    this.loopId = null;
    this.lane.release(frame - LOOK_AHEAD_FRAMES, 'change');
  }

  forget(loopId: string, frame: number): void {
    if (loopId === this.loopId) this.stop(frame);
  }

  isActive(): boolean {
    return this.loopId !== null || !this.bus.tails.isEmpty() || this.songGain.to < 1;
  }

  progressAt(frame: number): number {
    return this.lane.voice.progressAt(frame - LOOK_AHEAD_FRAMES);
  }

  /** Only while it is active. `songGrid` is null unless the song is being heard. */
  joinInto(output: Stereo<Float32Array>, blockFrame: number, songGrid: BarGrid | null): void {
    const { lane, bus, block, songGain } = this;
    // The song reaches the output late, through the limiter.
    const frame = blockFrame - LOOK_AHEAD_FRAMES;
    // Over the song it rises only as fast as the song makes room.
    if (!lane.voice.loop) lane.gain.jumpTo(songGrid ? 0 : 1);
    lane.gain.moveTo(songGrid ? PREVIEW_SHARE : 1);
    lane.gain.advance();
    songGain.moveTo(this.loopId === null ? 1 : SONG_SHARE);
    songGain.advance();

    const loop = this.loopId === null ? null : this.loops.loop(this.loopId);
    if (loop && songGrid) this.cueInTime(loop, frame, songGrid);
    else if (loop) this.cueAlone(loop, frame);
    const isAdded = lane.addAhead(frame);
    bus.mixer.begin(block);
    if (!isAdded) lane.addTo(frame, 0, BLOCK_FRAMES);
    bus.finish(block);

    const { left, right } = output;
    const step = songGain.stepPerFrame() * FULL_SCALE;
    for (let i = 0, gain = songGain.from * FULL_SCALE; i < BLOCK_FRAMES; i++, gain += step) {
      left[i] = toOutput(left[i] * gain + block.left[i]);
      right[i] = toOutput(right[i] * gain + block.right[i]);
    }
  }

  private cueInTime(loop: LoadedLoop, frame: number, songGrid: BarGrid): void {
    const plan = this.loops.plan(loop, songGrid.bpm, this.semitones);
    if (!plan) return this.lane.release(frame, 'change');
    this.grid.follow(songGrid);
    this.lane.play(loop, plan, this.grid, this.passBarAt(frame, plan), frame, 'change');
  }

  /** Starts the loop as it is. One that the song has left behind carries on at the song's tempo. */
  private cueAlone(loop: LoadedLoop, frame: number): void {
    const { lane, grid } = this;
    if (!lane.voice.plan) grid.pin(0, frame, barsToFrames(loop.bars, 1) / loop.pcm.length);
    const plan = lane.voice.plan ?? loop.untouched;
    lane.play(loop, plan, grid, this.passBarAt(frame, plan), frame, 'start');
  }

  private passBarAt(frame: number, { bars }: StretchPlan): number {
    return Math.floor(this.grid.barAt(frame + 0.5) / bars) * bars;
  }
}
