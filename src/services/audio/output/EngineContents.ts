import type { Loop } from '../../pack/format';
import type { EffectParams, Score } from '../engine/protocol';
import type { AudioOutput } from './AudioOutput';
import type { SessionNews } from './SessionNews';

/** What the engine should hold: the score, the effects and exactly the loops in use. It fills each new engine. */
export class EngineContents {
  score: Score | null = null;
  private effects: EffectParams | null = null;
  private scoreLoops: Loop[] = [];
  private previewLoop: Loop | null = null;
  private sparingMemory = false;
  private engineNumber = 0;
  /** For each loop that the output holds, the engine that it was given to. */
  private readonly loaded = new Map<string, number>();
  private readonly failed = new Set<string>();
  private loading = Promise.resolve();

  constructor(
    private readonly output: AudioOutput,
    private readonly news: SessionNews,
  ) {}

  setScore(score: Score, loops: Loop[]): void {
    this.score = score;
    this.scoreLoops = loops;
    this.output.send({ type: 'setScore', score });
    this.holdWanted();
  }

  setEffects(effects: EffectParams): void {
    this.effects = effects;
    this.output.send({ type: 'setEffects', effects });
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
    if (this.effects) this.setEffects(this.effects);
    if (this.score) this.output.send({ type: 'setScore', score: this.score });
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
      this.output.unloadLoop(loopId);
    }
    this.news.update({ loadedLoops: this.loaded.size, loadedBytes: this.output.heldBytes() });
  }

  /** One at a time, since decoding needs floats. */
  private async loadMissing(): Promise<void> {
    const nextMissing = () => this.wanted().find(({ id }) => !this.has(id) && !this.failed.has(id));
    for (let loop = nextMissing(); loop; loop = nextMissing()) {
      const { engineNumber } = this;
      try {
        await this.output.loadLoop(loop);
        this.loaded.set(loop.id, engineNumber);
      } catch (error) {
        this.failed.add(loop.id);
        this.news.report(`“${loop.name}” could not be loaded, so it is silent.`, error as Error);
      }
      this.freeUnwanted();
    }
  }
}
