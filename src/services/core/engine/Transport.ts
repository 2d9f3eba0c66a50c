import { clamp } from '@/config/clamp';
import { MAX_TAKE_MS, SONG_BARS } from '@/config/limits';
import { BLOCK_FRAMES, FADE_FRAMES, silence, SILENCE, type Stereo } from '../dsp/block';
import { Limiter } from '../dsp/Limiter';
import { Ramp } from '../dsp/Ramp';
import { beatsToFrames, msToFrames } from '../time/musicalTime';
import { BarLog } from './BarLog';
import { Effects } from './Effects';
import { lateFrames } from './lateness';
import type { Command, EngineEvent, RunId } from './protocol';
import type { Recorder } from './Recorder';
import { endBarOf, isEndless, startBarOf } from './score';
import type { Sequencer } from './Sequencer';

/**
 * `preparing` waits for the first bar's plans. `ringing` lets the echoes die after the song has ended.
 * `fading` is the short fade that closes every run.
 */
export type Phase = 'stopped' | 'preparing' | 'playing' | 'ringing' | 'fading';

/** After this long Play goes ahead anyway, and late lanes fade in as their plans arrive. */
const LONGEST_WAIT_FRAMES = msToFrames(2000);
/** A tail has died when it stays under this many 16-bit steps: -78 dB. */
const SILENT_PEAK = 4;
const LAST_TAKE_FADE_FRAME = msToFrames(MAX_TAKE_MS) - FADE_FRAMES;

export type LiveCommand = Extract<Command, { type: 'tapPad' | 'backToSong' | 'jump' }>;

/** Starts and ends runs of the song, and carries its sound from the lanes through to the recorder. */
export class Transport {
  readonly effects = new Effects();
  readonly limiter = new Limiter();
  phase: Phase = 'stopped';
  run: RunId = 0;
  private cuedBar = 0;
  private startBar = 0;
  /** Frames spent preparing, or in silence while ringing. */
  private waitedFrames = 0;
  private readonly fade = new Ramp();
  private readonly log: BarLog;
  /** The take's length, when a late finish has taken back its end. */
  private cutTakeFrames: number | null = null;

  constructor(
    private readonly sequencer: Sequencer,
    private readonly recorder: Recorder,
    private readonly emit: (event: EngineEvent) => void,
  ) {
    this.log = new BarLog(sequencer, this.effects, (bar) => emit({ type: 'barPlayed', run: this.run, bar }));
  }

  isSounding(): boolean {
    return this.phase !== 'stopped' && this.phase !== 'preparing';
  }

  positionAt(frame: number): number {
    if (this.isSounding()) return this.sequencer.positionAt(frame);
    return startBarOf(this.sequencer.score, this.phase === 'preparing' ? this.startBar : this.cuedBar);
  }

  play(run: RunId, padLoopIds: string[]): void {
    this.run = run;
    this.emit({ type: 'started', run });
    if (this.phase === 'stopped') this.prepare(padLoopIds);
  }

  startTake(run: RunId, padLoopIds: string[], frame: number): void {
    this.run = run;
    this.emit({ type: 'started', run });
    if (this.recorder.recording) return;
    this.recorder.start();
    this.log.originFrame = frame;
    this.emit({ type: 'takeStarted', run });
    if (this.phase === 'stopped') this.prepare(padLoopIds);
  }

  finishTake(frame: number, latencyMs: number): void {
    const { sequencer } = this;
    if (!this.recorder.recording) return;
    if (this.phase === 'preparing') return this.finish();
    const framesToLine = sequencer.barFrame - this.log.originFrame;
    // A take that has only just begun goes on to the next line, rather than be left with nothing.
    const hasBegun = framesToLine >= beatsToFrames(1, sequencer.grid.bpm);
    if (!hasBegun || !this.isJustLate(frame, latencyMs)) return sequencer.endAtBarLine();
    this.cutTakeFrames = framesToLine;
    this.stop();
  }

  perform(command: LiveCommand, frame: number): void {
    const { sequencer } = this;
    // In the song's last echoes, a pad starts the music again.
    const restarts = this.phase === 'ringing' && command.type === 'tapPad' && !this.recorder.recording;
    if (this.phase !== 'playing' && this.phase !== 'preparing' && !restarts) return;
    if (command.type === 'tapPad') sequencer.launcher.tap(command.loopId);
    else if (command.type === 'backToSong') sequencer.launcher.backToSong();
    else if (this.phase === 'preparing') this.startBar = command.bar;
    else sequencer.queuedJump = sequencer.queuedJump === command.bar ? null : command.bar;

    if (!sequencer.running || this.isJustLate(frame, command.latencyMs ?? 0)) sequencer.catchUp();
    if (!restarts) return;
    this.phase = 'playing';
    sequencer.start(startBarOf(sequencer.score, this.cuedBar), frame);
  }

  stop(): void {
    if (!this.isSounding()) return this.finish();
    this.phase = 'fading';
    this.fade.moveTo(0);
  }

  seek(bar: number, frame: number): void {
    this.cuedBar = this.startBar = clamp(bar, 0, SONG_BARS);
    if (this.phase !== 'playing') return;
    this.sequencer.seek(this.cuedBar, frame);
    this.effects.looper.interrupt();
  }

  render(output: Stereo<Float32Array>, frame: number): void {
    if (this.phase === 'preparing') this.startWhenReady(frame);
    if (!this.isSounding()) return silence(output);

    const { fade, sequencer, recorder, effects } = this;
    if (recorder.recording && recorder.heardFrames >= LAST_TAKE_FADE_FRAME) this.stop();
    sequencer.render(effects.looper.inputAt(frame), frame);
    // A held Looper would otherwise outlast the song for ever.
    if (!sequencer.running) effects.looper.interrupt();
    effects.follow(sequencer.score, sequencer.movePositionAt(frame + BLOCK_FRAMES));
    this.log.follow(frame);
    const mix = effects.process(frame, sequencer.grid);
    sequencer.addDryLanes(mix);
    fade.advance();
    if (!fade.restsAt(1)) fade.blend(SILENCE, mix);
    this.limiter.process(mix, effects.volume, output);
    if (recorder.recording) recorder.write(output);

    // One block of silence after the fade has pushed its end out of the limiter.
    if (fade.restsAt(0)) this.finish();
    else if (this.phase !== 'fading' && !sequencer.running) this.ringOut();
  }

  private isJustLate(frame: number, latencyMs: number): boolean {
    const { running, barFrame, grid } = this.sequencer;
    return running && frame - barFrame <= lateFrames(grid.bpm, latencyMs);
  }

  private prepare(padLoopIds: string[]): void {
    const { score, launcher } = this.sequencer;
    if (!score.loopRegion && endBarOf(score) === 0 && !isEndless(score)) return this.finish();
    for (const loopId of padLoopIds) launcher.tap(loopId);
    launcher.launchQueued();
    this.phase = 'preparing';
    this.startBar = this.cuedBar;
    this.waitedFrames = 0;
  }

  private startWhenReady(frame: number): void {
    const bar = this.positionAt(frame);
    this.waitedFrames += BLOCK_FRAMES;
    if (!this.sequencer.isReadyAt(bar) && this.waitedFrames < LONGEST_WAIT_FRAMES) return;
    this.phase = 'playing';
    this.waitedFrames = 0;
    this.effects.reset(this.sequencer.score, bar);
    this.limiter.reset();
    this.fade.jumpTo(1);
    this.log.originFrame = frame;
    this.sequencer.start(bar, frame);
  }

  private ringOut(): void {
    this.phase = 'ringing';
    this.waitedFrames = this.limiter.recentPeak < SILENT_PEAK ? this.waitedFrames + BLOCK_FRAMES : 0;
    if (this.waitedFrames > this.effects.delay.gapFrames()) this.stop();
  }

  private finish(): void {
    const { recorder, run, cutTakeFrames } = this;
    if (cutTakeFrames === null) this.log.close();
    else this.log.forget();
    this.cutTakeFrames = null;
    this.phase = 'stopped';
    this.sequencer.halt();
    if (recorder.recording) {
      recorder.recording = false;
      this.emit({ type: 'takeEnded', run, frames: cutTakeFrames ?? recorder.framesInRing() });
    }
    this.emit({ type: 'stopped', run });
  }
}
