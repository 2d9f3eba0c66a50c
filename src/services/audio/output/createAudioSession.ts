import type { Loop } from '../../pack/format';
import { Status, type EffectParams, type Score } from '../engine/protocol';
import type { AudioOutput, CreateOutput, OutputEvent } from './AudioOutput';
import type { AudioSession, SessionEvent, SessionState, TakeEnd } from './AudioSession';
import { createLoopLoader, type LoopLoader } from './loopLoader';
import { RunningTake } from './RunningTake';

class Session implements AudioSession {
  state: SessionState = {
    transport: 'stopped',
    take: 'none',
    cueBar: 0,
    previewLoopId: null,
    loadedLoops: 0,
    loadedBytes: 0,
    sharesMainThread: false,
  };

  private readonly output: AudioOutput;
  private readonly loader: LoopLoader;
  private readonly listeners = new Set<(event: SessionEvent) => void>();
  private score: Score | null = null;
  private scoreLoops: Loop[] = [];
  private effects: EffectParams | null = null;
  private preview: { loop: Loop; semitones: number } | null = null;
  private take: RunningTake | null = null;
  private seekBar = 0;
  /** After low memory, edits load nothing until the next Play. */
  private sparingMemory = false;
  /** Counts stops, so that a start that was waiting for loops sees that it was called off. */
  private stops = 0;
  /** Until the engine answers a start, what it reports belongs to the run before. */
  private unansweredStarts = 0;
  private engineSounds = false;

  constructor(createOutput: CreateOutput) {
    this.output = createOutput((event) => this.handle(event));
    this.loader = createLoopLoader(this.output, {
      onChange: (loadedLoops) => this.update({ loadedLoops, loadedBytes: this.output.heldBytes() }),
      onDamaged: (loop, error) => this.report(`“${loop.name}” could not be loaded, so it is silent.`, error),
    });
  }

  get status(): Float64Array {
    return this.output.status;
  }

  get latencyMs(): number {
    return this.output.latencyMs;
  }

  subscribe(listener: (event: SessionEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setScore(score: Score, loops: Loop[]): void {
    this.score = score;
    this.scoreLoops = loops;
    this.output.send({ type: 'setScore', score });
    this.update({ cueBar: this.cueBar() });
    void this.holdLoops();
  }

  setEffects(effects: EffectParams): void {
    this.effects = effects;
    this.output.send({ type: 'setEffects', effects });
  }

  setBufferMs(bufferMs: number): void {
    this.output.setBufferMs(bufferMs);
  }

  async play(): Promise<void> {
    if (this.state.transport !== 'stopped') return;
    this.stopPreview();
    if (await this.getReady()) this.start('play', this.state.cueBar);
  }

  stop(): void {
    this.stops++;
    this.output.send({ type: 'stop' });
    this.update({ transport: 'stopped' });
    this.restIfSilent();
  }

  seek(bar: number): void {
    this.seekBar = bar;
    this.update({ cueBar: this.cueBar() });
    if (this.state.transport === 'playing') this.output.send({ type: 'seek', bar: this.state.cueBar });
  }

  async startPreview(loop: Loop, semitones: number): Promise<void> {
    const preview = (this.preview = { loop, semitones });
    this.output.send({ type: 'stopPreview' });
    this.update({ previewLoopId: loop.id });
    const ready = await this.wake();
    if (this.preview !== preview) return;
    if (!ready || !this.loader.has(loop.id)) return this.stopPreview();
    this.engineSounds = true;
    this.output.send({ type: 'startPreview', loopId: loop.id, semitones });
  }

  stopPreview(): void {
    if (!this.preview) return;
    this.preview = null;
    this.output.send({ type: 'stopPreview' });
    this.update({ previewLoopId: null });
    this.restIfSilent();
    void this.holdLoops();
  }

  async record(fileUri: string): Promise<TakeEnd> {
    if (this.state.take !== 'none') throw new Error('A take is already being recorded.');
    const stopsBefore = this.stops;
    const fromRest = this.state.transport !== 'playing';
    if (fromRest) this.stopPreview();
    this.update({ take: 'recording' });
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
      this.update({ take: 'none' });
      this.restIfSilent();
    }
  }

  finishTake(): void {
    if (this.state.take !== 'recording') return;
    this.update({ take: 'finishing' });
    if (this.take) this.output.send({ type: 'finishTake' });
    else this.stop();
  }

  freeMemory(): void {
    this.sparingMemory = true;
    this.halt('memory');
    void this.holdLoops();
  }

  private handle(event: OutputEvent): void {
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
        if (current && this.state.transport === 'playing') this.update({ transport: 'stopped' });
        return;
      case 'idle':
        if (current && !this.preview) this.engineSounds = false;
        return this.restIfSilent();
      case 'interrupted':
        if (!this.wantsSound()) return;
        this.halt('interrupted');
        void this.output.suspend();
        return this.emit({ type: 'interrupted' });
      case 'restarted':
        return this.restore();
    }
  }

  private wantsSound(): boolean {
    return this.state.transport !== 'stopped' || this.state.take !== 'none' || this.preview !== null;
  }

  private restIfSilent(): void {
    if (!this.engineSounds && !this.wantsSound()) void this.output.suspend();
  }

  private cueBar(): number {
    const region = this.score?.loopRegion;
    return region && (this.seekBar < region.startBar || this.seekBar >= region.endBar)
      ? region.startBar
      : this.seekBar;
  }

  private holdLoops(): Promise<void> {
    const scoreLoops = this.sparingMemory ? [] : this.scoreLoops;
    return this.loader.hold(this.preview ? [this.preview.loop, ...scoreLoops] : scoreLoops);
  }

  /** Opens the device and loads what is wanted. False if the device refused. */
  private async wake(): Promise<boolean> {
    try {
      await this.output.resume();
    } catch (error) {
      this.report('The sound could not start.', error as Error);
      return false;
    }
    this.update({ sharesMainThread: this.output.sharesMainThread });
    this.loader.forgetFailures();
    await this.holdLoops();
    this.restIfSilent();
    return true;
  }

  /** False if the song cannot start, or was stopped while its loops loaded. */
  private async getReady(): Promise<boolean> {
    const stopsBefore = this.stops;
    this.sparingMemory = false;
    this.update({ transport: 'starting' });
    if (!(await this.wake())) this.stop();
    return this.stops === stopsBefore;
  }

  private start(type: 'play' | 'startTake', bar: number | null): void {
    if (bar !== null) this.output.send({ type: 'seek', bar });
    this.unansweredStarts++;
    this.engineSounds = true;
    this.output.send({ type });
    this.update({ transport: 'playing' });
  }

  private halt(cause: TakeEnd): void {
    this.stop();
    this.stopPreview();
    this.take?.cutOff(cause);
  }

  /** Tells a new engine everything, and carries on from where the last one was. */
  private restore(): void {
    if (this.take) this.halt('interrupted');
    const wasPlaying = this.state.transport === 'playing';
    const bar = this.status[Status.bar];
    this.unansweredStarts = 0;
    this.engineSounds = false;
    this.loader.forgetLoaded();
    if (this.score) this.output.send({ type: 'setScore', score: this.score });
    if (this.effects) this.output.send({ type: 'setEffects', effects: this.effects });
    this.update({ sharesMainThread: this.output.sharesMainThread });
    if (this.preview) void this.startPreview(this.preview.loop, this.preview.semitones);
    this.restIfSilent();
    if (wasPlaying) void this.getReady().then((ready) => ready && this.start('play', bar));
  }

  private update(changes: Partial<SessionState>): void {
    const names = Object.keys(changes) as (keyof SessionState)[];
    if (names.every((name) => changes[name] === this.state[name])) return;
    this.state = { ...this.state, ...changes };
    this.emit({ type: 'state', state: this.state });
  }

  private report(problem: string, cause: Error): void {
    this.emit({ type: 'problem', message: `${problem} ${cause.message}` });
  }

  private emit(event: SessionEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}

export const createAudioSession = (createOutput: CreateOutput): AudioSession => new Session(createOutput);
