import type { Loop } from '../../core/pack/format';
import type { SessionContext } from './AudioSession';
import type { EngineContents } from './EngineContents';
import type { OutputPower } from './OutputPower';

/** Plays one loop at a time, alone or over the song. */
export class Previews {
  private current: { loop: Loop; semitones: number; sounds: boolean } | null = null;

  constructor(
    private readonly session: SessionContext,
    private readonly contents: EngineContents,
    private readonly power: OutputPower,
  ) {}

  async start(loop: Loop, semitones: number): Promise<void> {
    const preview = { loop, semitones, sounds: false };
    this.replaceWith(preview);
    const ready = await this.power.start(() => this.contents.untilPreview(loop));
    if (this.current !== preview) return;
    if (!ready) return this.stop();
    preview.sounds = true;
    this.power.onSounding();
    this.session.output.send({ type: 'startPreview', loopId: loop.id, semitones });
  }

  stop(): void {
    if (!this.current) return;
    this.replaceWith(null);
    this.power.stopIfSilent();
  }

  onNewEngine(): void {
    if (this.current?.sounds) void this.start(this.current.loop, this.current.semitones);
  }

  private replaceWith(preview: Previews['current']): void {
    this.current = preview;
    this.session.output.send({ type: 'stopPreview' });
    this.contents.setPreviewLoop(preview?.loop ?? null);
    this.session.store.setState({ previewLoopId: preview?.loop.id ?? null });
  }
}
