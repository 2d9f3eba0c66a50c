import type { BarReport, EngineEvent, RunId } from '../../core/engine/protocol';
import { barInRegion } from '../../core/engine/score';
import type { SessionContext, SessionState, TakeEnd } from './AudioSession';
import type { EngineContents } from './EngineContents';
import type { LivePlay } from './LivePlay';
import type { OutputPower } from './OutputPower';
import { RunningTake } from './RunningTake';

/** Starts, steers and ends runs of the song, and the take that a run may have. */
export class SongRunner {
  private take: RunningTake | null = null;
  private seekBar = 0;
  private newestRun: RunId = 0;

  constructor(
    private readonly session: SessionContext,
    private readonly contents: EngineContents,
    private readonly power: OutputPower,
    private readonly live: LivePlay,
  ) {}

  private get state(): SessionState {
    return this.session.store.getState();
  }

  async play(): Promise<void> {
    if (this.state.transport === 'stopped')
      await this.playFrom(() => this.state.cueBar, this.beginFromRest());
  }

  stop(): void {
    this.session.output.send({ type: 'stop' });
    this.endRun();
    this.power.stopIfSilent();
  }

  seek(bar: number): void {
    this.seekBar = bar;
    this.updateCue();
    const { transport, cueBar } = this.state;
    if (transport === 'playing') this.session.output.send({ type: 'seek', bar: cueBar });
  }

  jumpTo(bar: number): void {
    if (this.state.transport === 'playing') this.live.send({ type: 'jump', bar });
    else this.seek(bar);
  }

  updateCue(): void {
    const cueBar = barInRegion(this.seekBar, this.contents.score?.loopRegion ?? null);
    if (cueBar !== this.state.cueBar) this.session.store.setState({ cueBar });
  }

  async record(fileUri: string, onBar?: (bar: BarReport) => void): Promise<TakeEnd> {
    const { output, store } = this.session;
    const before = this.state;
    if (before.take !== 'none') throw new Error('Another recording is under way.');
    const fromRest = before.transport !== 'playing';
    const run = before.transport === 'playing' ? before.run : this.beginFromRest();
    store.setState({ take: 'recording' });
    try {
      // A loop that joined late would be missing from the recording for good.
      const loaded = () => this.contents.untilEveryLoop(run);
      await Promise.all([fromRest ? this.getReady(run, loaded) : loaded(), output.openTake(fileUri)]);
      // A new id, in case the song has just ended by itself and word of that is on its way.
      const takeRun = ++this.newestRun;
      this.take = new RunningTake(output, takeRun, onBar);
      if (fromRest) output.send({ type: 'seek', bar: this.state.cueBar });
      if (this.state.run === run) this.start('startTake', takeRun);
      else this.take.cutOff('asked');
      return await this.take.ended;
    } catch (error) {
      if (fromRest) this.stop();
      throw error;
    } finally {
      this.take = null;
      store.setState({ take: 'none' });
      this.power.stopIfSilent();
    }
  }

  finishTake(): void {
    if (this.state.take !== 'recording') return;
    this.session.store.setState({ take: 'finishing' });
    const { output } = this.session;
    if (this.take) output.send({ type: 'finishTake', latencyMs: output.latencyMs });
    else this.stop();
  }

  /** Stops, and keeps the take without waiting for the engine. */
  halt(cause: TakeEnd): void {
    this.stop();
    this.take?.cutOff(cause);
  }

  isRecording(): boolean {
    return this.take !== null;
  }

  takeFrames(): number {
    return this.take?.frames() ?? 0;
  }

  onEngineEvent(event: EngineEvent): void {
    this.take?.onEngineEvent(event);
    this.live.onEngineEvent(event);
    if (event.type !== 'stopped' || event.run !== this.state.run) return;
    if (this.state.take === 'recording') this.session.events.emit('takeRanOut');
    this.endRun();
  }

  /** Has a new engine go on from where the last one was. */
  carryOn(bar: number, padLoopIds: string[]): void {
    if (this.state.transport !== 'playing') return;
    void this.playFrom(() => bar, this.beginRun());
    for (const loopId of padLoopIds) this.live.tapPad(loopId);
  }

  /** The bar is asked for late, since it may be sought while the loops load. */
  private async playFrom(bar: () => number, run: RunId): Promise<void> {
    await this.getReady(run, () => this.contents.untilFirstBars(run));
    if (this.state.run !== run) return;
    this.session.output.send({ type: 'seek', bar: bar() });
    this.start('play', run);
  }

  private beginFromRest(): RunId {
    // Record may be pressed while pads are still waiting to start.
    if (this.state.transport === 'stopped') this.live.beginRun(this.newestRun + 1);
    return this.beginRun();
  }

  private beginRun(): RunId {
    const run = ++this.newestRun;
    this.session.store.setState({ transport: 'starting', run });
    return run;
  }

  private async getReady(run: RunId, untilLoaded: () => Promise<boolean>): Promise<void> {
    this.contents.spareMemory(false);
    if (!(await this.power.start(untilLoaded)) && this.state.run === run) this.stop();
  }

  private start(type: 'play' | 'startTake', run: RunId): void {
    this.power.onSounding(run);
    const padLoopIds = this.live.takeWaiting();
    this.session.store.setState({ transport: 'playing', run });
    this.session.output.send({ type, run, padLoopIds });
  }

  private endRun(): void {
    const take = this.state.take === 'none' ? 'none' : 'finishing';
    this.session.store.setState({ transport: 'stopped', run: null, take });
  }
}
