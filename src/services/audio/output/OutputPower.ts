import type { RunId } from '../../core/engine/protocol';
import type { SessionContext } from './AudioSession';
import type { EngineContents } from './EngineContents';

/** Runs the audio device while anything sounds or is about to, and stops it in silence. */
export class OutputPower {
  /** The run that the engine was last told to start. */
  private lastRun: RunId = 0;
  private engineSounds = false;

  constructor(
    private readonly session: SessionContext,
    private readonly contents: EngineContents,
  ) {}

  isWanted(): boolean {
    const { transport, take, previewLoopId } = this.session.store.getState();
    return transport !== 'stopped' || take !== 'none' || previewLoopId !== null;
  }

  /** Opens the device, and waits for the loops. False if the device refused, or there is nothing to hear. */
  async start(untilLoaded: () => Promise<boolean>): Promise<boolean> {
    this.contents.retryFailed();
    try {
      await this.session.output.resume();
    } catch (error) {
      this.session.events.emit('problem', `The sound could not start. ${(error as Error).message}`);
      return false;
    }
    const hasSound = await untilLoaded();
    this.stopIfSilent();
    return hasSound;
  }

  stopIfSilent(): void {
    if (!this.engineSounds && !this.isWanted()) this.session.output.suspend();
  }

  /** The engine has been told to start a run or a preview, and must render until it says that it is idle. */
  onSounding(run = this.lastRun): void {
    this.lastRun = run;
    this.engineSounds = true;
  }

  onIdle(run: RunId): void {
    if (run === this.lastRun && this.session.store.getState().previewLoopId === null)
      this.engineSounds = false;
    this.stopIfSilent();
  }

  onNewEngine(): void {
    this.lastRun = 0;
    this.engineSounds = false;
  }
}
