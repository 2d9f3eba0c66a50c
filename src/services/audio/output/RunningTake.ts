import { MAX_TAKE_MS } from '@/config/limits';
import { Status, type BarReport, type EngineEvent, type RunId } from '../../core/engine/protocol';
import { msToFrames } from '../../core/time/musicalTime';
import type { AudioOutput } from './AudioOutput';
import type { TakeEnd } from './AudioSession';

/** A take whose file is open. It ends once, by the engine or without it. */
export class RunningTake {
  /** Resolves when the file is closed. */
  readonly ended: Promise<TakeEnd>;
  private end!: (end: Promise<TakeEnd>) => void;
  /** Until the engine has begun it, the status is that of the take before. */
  private phase: 'waiting' | 'rolling' | 'closed' = 'waiting';

  constructor(
    private readonly output: AudioOutput,
    private readonly run: RunId,
    private readonly onBar?: (bar: BarReport) => void,
  ) {
    this.ended = new Promise((resolve) => (this.end = resolve));
  }

  onEngineEvent(event: EngineEvent): void {
    if (event.run !== this.run) return;
    // The last bar of a take that was cut off may still come while its file closes.
    if (event.type === 'barPlayed') return this.onBar?.(event.bar);
    if (this.phase === 'closed') return;
    if (event.type === 'takeStarted') this.phase = 'rolling';
    if (event.type === 'takeEnded')
      this.close(event.frames, event.frames >= msToFrames(MAX_TAKE_MS) ? 'longest' : 'asked');
  }

  /** Keeps what has been played, without waiting for an engine that may never render again. */
  cutOff(cause: TakeEnd): void {
    if (this.phase !== 'closed') this.close(this.frames(), cause);
  }

  frames(): number {
    return this.phase === 'waiting' ? 0 : this.output.status[Status.takeFrames];
  }

  private close(frames: number, cause: TakeEnd): void {
    this.phase = 'closed';
    this.end(
      this.output.closeTake(frames).then(
        () => cause,
        () => 'storage',
      ),
    );
  }
}
