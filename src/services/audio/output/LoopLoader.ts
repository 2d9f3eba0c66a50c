import type { Loop } from '../../core/pack/format';
import { fileBytesOf } from '../../core/pack/packFiles';
import type { AudioOutput } from './AudioOutput';
import type { LoadingProgress } from './AudioSession';

/** A download that has brought nothing for this long no longer holds up the next. */
const QUIET_MS = 1500;
/** Decoding takes memory for a moment, so no more than this many run together. */
const MOST_DECODING = 2;

interface Load {
  cancel: AbortController;
  bytes: number;
  phase: 'arriving' | 'quiet' | 'decoding';
}

/** Gives the output loops and takes them away, and knows how far each has come. */
export class LoopLoader {
  /** Why each loop failed. One that has is not tried again until it is taken out. */
  readonly failures = new Map<string, string>();
  private engineNumber = 0;
  /** For each loop that the output holds, the engine that it was given to. */
  private readonly held = new Map<string, number>();
  private readonly loads = new Map<string, Load>();

  constructor(
    private readonly output: AudioOutput,
    private readonly on: { change(): void; progress(): void },
  ) {}

  get heldCount(): number {
    return this.held.size;
  }

  onNewEngine(): void {
    this.engineNumber++;
  }

  has(loopId: string): boolean {
    return this.held.get(loopId) === this.engineNumber;
  }

  isSettled(loopId: string): boolean {
    return this.has(loopId) || this.failures.has(loopId);
  }

  isMissing(loopId: string): boolean {
    return !this.isSettled(loopId) && !this.loads.has(loopId);
  }

  isBusy(): boolean {
    return this.countIn('arriving') > 0 || this.countIn('decoding') >= MOST_DECODING;
  }

  progressOf(loops: Loop[]): LoadingProgress | null {
    const doneLoops = loops.filter(({ id }) => this.isSettled(id)).length;
    if (doneLoops === loops.length) return null;
    let [doneBytes, totalBytes] = [0, 0];
    for (const loop of loops) {
      const bytes = fileBytesOf(loop);
      totalBytes += bytes;
      doneBytes += this.isSettled(loop.id) ? bytes : Math.min(bytes, this.loads.get(loop.id)?.bytes ?? 0);
    }
    const stalled = this.loads.size > 0 && this.countIn('quiet') === this.loads.size;
    return { doneLoops, totalLoops: loops.length, fraction: doneBytes / totalBytes, stalled };
  }

  keepOnly(wanted: Loop[]): void {
    const isUnwanted = (loopId: string) => wanted.every(({ id }) => id !== loopId);
    this.loads.forEach(({ cancel }, loopId) => isUnwanted(loopId) && cancel.abort());
    for (const loopId of [...this.held.keys()].filter(isUnwanted)) {
      this.held.delete(loopId);
      this.output.unloadLoop(loopId);
    }
  }

  async load(loop: Loop): Promise<void> {
    const { engineNumber } = this;
    const load: Load = { cancel: new AbortController(), bytes: 0, phase: 'arriving' };
    let quietTimer: ReturnType<typeof setTimeout> | undefined;
    const enter = (phase: Load['phase']) => {
      clearTimeout(quietTimer);
      load.phase = phase;
      this.on.change();
    };
    const onBytes = (bytes: number) => {
      clearTimeout(quietTimer);
      quietTimer = setTimeout(() => enter('quiet'), QUIET_MS);
      Object.assign(load, { bytes, phase: 'arriving' });
      this.on.progress();
    };

    this.loads.set(loop.id, load);
    try {
      await this.output.loadLoop(loop, {
        signal: load.cancel.signal,
        onBytes,
        onArrived: () => enter('decoding'),
      });
      this.held.set(loop.id, engineNumber);
    } catch (error) {
      if (!load.cancel.signal.aborted) this.failures.set(loop.id, (error as Error).message);
    }
    clearTimeout(quietTimer);
    this.loads.delete(loop.id);
    this.on.change();
  }

  private countIn(phase: Load['phase']): number {
    return [...this.loads.values()].filter((load) => load.phase === phase).length;
  }
}
