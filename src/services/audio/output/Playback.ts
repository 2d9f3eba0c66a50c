import type { Loop } from '../../pack/format';
import { Status } from '../engine/protocol';
import { barInRegion } from '../engine/score';
import type { AudioOutput, OutputEvent } from './AudioOutput';
import type { TakeEnd } from './AudioSession';
import type { EngineContents } from './EngineContents';
import { RunningTake } from './RunningTake';
import type { SessionNews } from './SessionNews';

/** Starts and stops the song, previews and takes. It wakes the device for them, and rests it in silence. */
export class Playback {
  private preview: { loop: Loop; semitones: number; sounds: boolean } | null = null;
  private take: RunningTake | null = null;
  private seekBar = 0;
  /** Counts stops, so that a start that was waiting for loops sees that it was called off. */
  private stops = 0;
  /** Until the engine answers a start, what it reports belongs to the run before. */
  private unansweredStarts = 0;
  private engineSounds = false;

  constructor(
    private readonly output: AudioOutput,
    private readonly contents: EngineContents,
    private readonly news: SessionNews,
  ) {}

  async play(): Promise<void> {
    if (this.news.state.transport !== 'stopped') return;
    this.stopPreview();
    if (await this.getReady()) this.start('play', this.news.state.cueBar);
  }

  stop(): void {
    this.stops++;
    this.output.send({ type: 'stop' });
    this.news.update({ transport: 'stopped' });
    this.restIfSilent();
  }

  seek(bar: number): void {
    this.seekBar = bar;
    this.updateCue();
    const { transport, cueBar } = this.news.state;
    if (transport === 'playing') this.output.send({ type: 'seek', bar: cueBar });
  }

  updateCue(): void {
    this.news.update({ cueBar: barInRegion(this.seekBar, this.contents.score?.loopRegion ?? null) });
  }

  async startPreview(loop: Loop, semitones: number): Promise<void> {
    const preview = { loop, semitones, sounds: false };
    this.preview = preview;
    this.output.send({ type: 'stopPreview' });
    this.contents.setPreviewLoop(loop);
    this.news.update({ previewLoopId: loop.id });
    const ready = await this.wake();
    if (this.preview !== preview) return;
    if (!ready || !this.contents.has(loop.id)) return this.stopPreview();
    this.engineSounds = preview.sounds = true;
    this.output.send({ type: 'startPreview', loopId: loop.id, semitones });
  }

  stopPreview(): void {
    if (!this.preview) return;
    this.preview = null;
    this.output.send({ type: 'stopPreview' });
    this.contents.setPreviewLoop(null);
    this.news.update({ previewLoopId: null });
    this.restIfSilent();
  }

  async record(fileUri: string): Promise<TakeEnd> {
    if (this.news.state.take !== 'none') throw new Error('A take is already being recorded.');
    const stopsBefore = this.stops;
    const fromRest = this.news.state.transport !== 'playing';
    if (fromRest) this.stopPreview();
    this.news.update({ take: 'recording' });
    try {
      await Promise.all([fromRest && this.getReady(), this.output.openTake(fileUri)]);
      this.take = new RunningTake(this.output);
      if (this.stops === stopsBefore) this.start('startTake', null);
      else this.take.cutOff('asked');
      return await this.take.ended;
    } catch (error) {
      if (fromRest) this.stop();
      throw error;
    } finally {
      this.take = null;
      this.news.update({ take: 'none' });
      this.restIfSilent();
    }
  }

  finishTake(): void {
    if (this.news.state.take !== 'recording') return;
    this.news.update({ take: 'finishing' });
    if (this.take) this.output.send({ type: 'finishTake' });
    else this.stop();
  }

  halt(cause: TakeEnd): void {
    this.stop();
    this.stopPreview();
    this.take?.cutOff(cause);
  }

  handle(event: OutputEvent): void {
    const current = this.unansweredStarts === 0;
    switch (event.type) {
      case 'started':
        this.unansweredStarts--;
        return;
      case 'takeStarted':
        return this.take?.onStarted();
      case 'takeEnded':
        return this.take?.onEnded(event.frames);
      case 'takeFailed':
        this.stop();
        return this.take?.cutOff('storage');
      case 'stopped':
        if (current && this.news.state.transport === 'playing') this.news.update({ transport: 'stopped' });
        return;
      case 'idle':
        if (current && !this.preview) this.engineSounds = false;
        return this.restIfSilent();
      case 'interrupted':
        if (!this.wantsSound()) return;
        this.halt('interrupted');
        this.output.suspend();
        return this.news.emit({ type: 'interrupted' });
      case 'newEngine':
        return this.carryOn();
    }
  }

  private wantsSound(): boolean {
    const { transport, take } = this.news.state;
    return transport !== 'stopped' || take !== 'none' || this.preview !== null;
  }

  private restIfSilent(): void {
    if (!this.engineSounds && !this.wantsSound()) this.output.suspend();
  }

  /** Opens the device and loads what is wanted. False if the device refused. */
  private async wake(): Promise<boolean> {
    this.contents.retryFailed();
    try {
      await this.output.resume();
    } catch (error) {
      this.news.report('The sound could not start.', error as Error);
      return false;
    }
    await this.contents.settled();
    this.restIfSilent();
    return true;
  }

  /** False if the song cannot start, or was stopped while its loops loaded. */
  private async getReady(): Promise<boolean> {
    const stopsBefore = this.stops;
    this.contents.spareMemory(false);
    this.news.update({ transport: 'starting' });
    if (!(await this.wake())) this.stop();
    return this.stops === stopsBefore;
  }

  private start(type: 'play' | 'startTake', bar: number | null): void {
    if (bar !== null) this.output.send({ type: 'seek', bar });
    this.unansweredStarts++;
    this.engineSounds = true;
    this.output.send({ type });
    this.news.update({ transport: 'playing' });
  }

  /** Has a new engine go on from where the last one was. A take cannot follow it there. */
  private carryOn(): void {
    if (this.take) this.halt('interrupted');
    const wasPlaying = this.news.state.transport === 'playing';
    const bar = this.output.status[Status.bar];
    this.unansweredStarts = 0;
    this.engineSounds = false;
    this.contents.fillNewEngine();
    this.news.update({ sharesMainThread: this.output.sharesMainThread });
    if (this.preview?.sounds) void this.startPreview(this.preview.loop, this.preview.semitones);
    this.restIfSilent();
    if (wasPlaying) void this.getReady().then((ready) => ready && this.start('play', bar));
  }
}
