import type { LiveLayers, Score } from '../../core/engine/protocol';
import type { Loop } from '../../core/pack/format';
import type { SessionContext } from './AudioSession';

/** What the engine should hold: the score, the live layers and exactly the loops in use. It fills each new engine. */
export class EngineContents {
  score: Score | null = null;
  private layers: LiveLayers | null = null;
  private scoreLoops: Loop[] = [];
  private previewLoop: Loop | null = null;
  private sparingMemory = false;
  private engineNumber = 0;
  /** For each loop that the output holds, the engine that it was given to. */
  private readonly loaded = new Map<string, number>();
  private readonly failed = new Set<string>();
  private loading = Promise.resolve();

  constructor(private readonly session: SessionContext) {}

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

  /** While memory is spared, the score's loops are freed and its edits load nothing. */
  spareMemory(sparing: boolean): void {
    this.sparingMemory = sparing;
    this.holdWanted();
  }

  fillNewEngine(): void {
    this.engineNumber++;
    if (this.layers) this.setLiveLayers(this.layers);
    if (this.score) this.session.output.send({ type: 'setScore', score: this.score });
    this.holdWanted();
  }

  /** A loop that failed is not tried again, nor reported again, until this is called. */
  retryFailed(): void {
    this.failed.clear();
    this.holdWanted();
  }

  /** Resolves when each wanted loop has loaded or failed. */
  settled(): Promise<void> {
    return this.loading;
  }

  has(loopId: string): boolean {
    return this.loaded.get(loopId) === this.engineNumber;
  }

  private wanted(): Loop[] {
    const scoreLoops = this.sparingMemory ? [] : this.scoreLoops;
    return this.previewLoop ? [this.previewLoop, ...scoreLoops] : scoreLoops;
  }

  private holdWanted(): void {
    this.freeUnwanted();
    this.loading = this.loading.then(() => this.loadMissing());
  }

  private freeUnwanted(): void {
    const wanted = this.wanted();
    for (const loopId of this.loaded.keys()) {
      if (wanted.some((loop) => loop.id === loopId)) continue;
      this.loaded.delete(loopId);
      this.session.output.unloadLoop(loopId);
    }
    this.session.store.setState({
      loadedLoops: this.loaded.size,
      loadedBytes: this.session.output.heldBytes(),
    });
  }

  /** One at a time, since decoding needs floats. */
  private async loadMissing(): Promise<void> {
    const nextMissing = () => this.wanted().find(({ id }) => !this.has(id) && !this.failed.has(id));
    for (let loop = nextMissing(); loop; loop = nextMissing()) {
      const { engineNumber } = this;
      try {
        await this.session.output.loadLoop(loop);
        this.loaded.set(loop.id, engineNumber);
      } catch (error) {
        this.failed.add(loop.id);
        this.session.events.emit(
          'problem',
          `“${loop.name}” could not be loaded, so it is silent. ${(error as Error).message}`,
        );
      }
      this.freeUnwanted();
    }
  }
}
