import { MAX_LOADED_BYTES } from '@/config/limits';
import { pcmBytesOf } from '../../core/dsp/pcm';
import { Status, type LiveLayers, type RunId, type Score } from '../../core/engine/protocol';
import { EMPTY_SCORE } from '../../core/engine/score';
import type { Loop } from '../../core/pack/format';
import type { SessionContext } from './AudioSession';
import { loadingOrder } from './loadingOrder';
import { LoopLoader } from './LoopLoader';

/** On a slow line, Play begins after this long with what has come of the first bars. The rest joins in step. */
const FIRST_BARS_PATIENCE_MS = 3000;

function describeFailure(failed: Loop[], wantedCount: number, reason: string): string {
  if (failed.length === 1) return `“${failed[0].name}” could not be loaded, so it is silent. ${reason}`;
  const subject =
    failed.length === wantedCount
      ? 'None of the loops could be loaded.'
      : `${failed.length} loops could not be loaded, so they are silent.`;
  return `${subject} ${reason}`;
}

/** What the engine should hold: the score, the live layers and exactly the loops in use. It fills each new engine. */
export class EngineContents {
  score: Score | null = null;
  private layers: LiveLayers | null = null;
  private scoreLoops: Loop[] = [];
  private previewLoop: Loop | null = null;
  private sparingMemory = false;
  private readonly tappedLoopIds = new Set<string>();
  private readonly reportedLoopIds = new Set<string>();
  private readonly loader: LoopLoader;

  constructor(private readonly session: SessionContext) {
    this.loader = new LoopLoader(session.output, {
      change: () => this.holdWanted(),
      progress: () => this.publish(),
    });
  }

  setScore(score: Score, loops: Loop[]): void {
    this.score = score;
    this.scoreLoops = loops;
    this.session.output.send({ type: 'setScore', score });
    this.holdWanted();
  }

  setLiveLayers(layers: LiveLayers): void {
    this.layers = layers;
    this.session.output.send({ type: 'setLiveLayers', layers });
  }

  setPreviewLoop(loop: Loop | null): void {
    this.previewLoop = loop;
    this.holdWanted();
  }

  /** A tapped pad's loop goes ahead of the others. */
  hurry(loopId: string): void {
    this.tappedLoopIds.add(loopId);
  }

  /** Whether second copies of these would fit beside all the score's loops. */
  hasRoomFor(copies: Loop[]): boolean {
    return pcmBytesOf([...this.scoreLoops, ...copies]) <= MAX_LOADED_BYTES;
  }

  /** While memory is spared, the score's loops are freed and its edits load nothing. */
  spareMemory(sparing: boolean): void {
    this.sparingMemory = sparing;
    this.holdWanted();
  }

  fillNewEngine(): void {
    this.loader.onNewEngine();
    if (this.layers) this.setLiveLayers(this.layers);
    if (this.score) this.session.output.send({ type: 'setScore', score: this.score });
    this.holdWanted();
  }

  /** A loop that failed is not tried again, nor reported again, until this is called. */
  retryFailed(): void {
    this.loader.failures.clear();
    this.reportedLoopIds.clear();
    this.tappedLoopIds.clear();
    this.holdWanted();
  }

  // Each of these three resolves with whether there is anything to hear, and at once when it is no longer wanted.

  async untilFirstBars(run: RunId): Promise<boolean> {
    const { loader } = this;
    let patient = true;
    const patience = setTimeout(() => {
      patient = false;
      this.publish();
    }, FIRST_BARS_PATIENCE_MS);
    await this.untilRunOr(run, () => {
      const { first } = this.order();
      if (first.every(({ id }) => loader.isSettled(id))) return this.hasSound() || this.isSettled();
      return !patient && first.some(({ id }) => loader.has(id));
    });
    clearTimeout(patience);
    return this.hasSound();
  }

  async untilEveryLoop(run: RunId): Promise<boolean> {
    await this.untilRunOr(run, () => this.isSettled());
    return this.hasSound();
  }

  async untilPreview({ id }: Loop): Promise<boolean> {
    await this.until(() => this.previewLoop?.id !== id || this.loader.isSettled(id));
    return this.loader.has(id);
  }

  private untilRunOr(run: RunId, isReady: () => boolean): Promise<void> {
    return this.until(() => this.session.store.getState().run !== run || isReady());
  }

  /** Every change in the loading is published, so the store's listeners hear of them all. */
  private until(isOver: () => boolean): Promise<void> {
    return new Promise((resolve) => {
      const check = () => {
        if (!isOver()) return;
        stopListening();
        resolve();
      };
      const stopListening = this.session.store.subscribe(check);
      check();
    });
  }

  private songLoops(): Loop[] {
    return this.sparingMemory ? [] : this.scoreLoops;
  }

  private isSettled(): boolean {
    return this.songLoops().every(({ id }) => this.loader.isSettled(id));
  }

  private hasSound(): boolean {
    return this.scoreLoops.length === 0 || this.scoreLoops.some(({ id }) => this.loader.has(id));
  }

  private order() {
    const { transport, cueBar } = this.session.store.getState();
    const bar = transport === 'playing' ? Math.floor(this.session.output.status[Status.bar]) : cueBar;
    return loadingOrder(this.songLoops(), {
      score: this.score ?? EMPTY_SCORE,
      bar,
      tappedLoopIds: this.tappedLoopIds,
    });
  }

  private holdWanted(): void {
    const { loader, previewLoop } = this;
    loader.keepOnly(previewLoop ? [previewLoop, ...this.songLoops()] : this.songLoops());
    // A preview waits for nothing. The song's loops download one at a time, so that the soonest has the whole line.
    if (previewLoop && loader.isMissing(previewLoop.id)) void loader.load(previewLoop);
    if (!loader.isBusy() && !this.isSettled()) {
      const next = this.order().all.find(({ id }) => loader.isMissing(id));
      if (next) void loader.load(next);
    }
    if (previewLoop) this.reportFailed([previewLoop]);
    if (this.isSettled()) this.reportFailed(this.songLoops());
    this.publish();
  }

  /** One message for them all, since they mostly fail for one reason. */
  private reportFailed(loops: Loop[]): void {
    const failed = loops.filter(({ id }) => this.loader.failures.has(id));
    const news = failed.find(({ id }) => !this.reportedLoopIds.has(id));
    if (!news) return;
    for (const { id } of failed) this.reportedLoopIds.add(id);
    this.session.events.emit(
      'problem',
      describeFailure(failed, loops.length, this.loader.failures.get(news.id)!),
    );
  }

  private publish(): void {
    const { loader, previewLoop } = this;
    const loading = loader.progressOf(this.songLoops());
    this.session.store.setState({
      loading,
      isLoading: loading !== null || (previewLoop !== null && !loader.isSettled(previewLoop.id)),
      loadedLoops: loader.heldCount,
      loadedBytes: this.session.output.heldBytes(),
    });
  }
}
