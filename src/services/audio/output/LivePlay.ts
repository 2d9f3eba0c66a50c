import { LANE_COUNT, SONG_BARS } from '@/config/limits';
import { readLane, SILENT_LANE, type LaneStatus } from '../../core/engine/liveStatus';
import type { BarReport, EngineEvent, RunId } from '../../core/engine/protocol';
import type { SessionContext } from './AudioSession';
import type { EngineContents } from './EngineContents';

/** More than a song holds, since some may have been cut short. */
const KEPT_BARS = 2 * SONG_BARS;

/** The session's side of pads and jumps: it times them by the output, and remembers what a run has played. */
export class LivePlay {
  playedBars: BarReport[] = [];
  /** The pads that a run which is still starting will begin with. */
  private waitingLoopIds: string[] = [];
  private firstRun: RunId = 0;

  constructor(
    private readonly session: SessionContext,
    private readonly contents: EngineContents,
  ) {}

  hasPad(loopId: string): boolean {
    return this.laneOf(loopId) !== undefined;
  }

  tapPad(loopId: string): void {
    this.contents.hurry(loopId);
    if (this.session.store.getState().transport === 'playing') return this.send({ type: 'tapPad', loopId });
    const others = this.waitingLoopIds.filter((other) => this.laneOf(other) !== this.laneOf(loopId));
    this.waitingLoopIds = this.waitingLoopIds.includes(loopId) ? others : [...others, loopId];
  }

  backToSong(): void {
    this.waitingLoopIds = [];
    this.send({ type: 'backToSong' });
  }

  send(
    command: { type: 'tapPad'; loopId: string } | { type: 'jump'; bar: number } | { type: 'backToSong' },
  ): void {
    const { output, store } = this.session;
    output.send({ ...command, latencyMs: output.latencyMs });
    if (command.type !== 'backToSong' && !store.getState().jammed) store.setState({ jammed: true });
  }

  readLane(lane: number): LaneStatus {
    const { output, store } = this.session;
    const { transport } = store.getState();
    const { score } = this.contents;
    if (transport === 'stopped' || !score) return SILENT_LANE;
    if (transport === 'playing') return readLane(output.status, score, lane);
    const loopId = this.waitingLoopIds.find((waiting) => this.laneOf(waiting) === lane);
    return loopId ? { ...SILENT_LANE, queued: { loopId } } : SILENT_LANE;
  }

  /** The pads that sound, for a new engine to go on with. */
  soundingLoopIds(): string[] {
    return Array.from({ length: LANE_COUNT }, (_, lane) => this.readLane(lane)).flatMap(
      ({ takenOver, loopId }) => (takenOver && loopId ? loopId : []),
    );
  }

  beginRun(run: RunId): void {
    this.firstRun = run;
    this.waitingLoopIds = [];
    this.forgetJam();
  }

  /** Gives the pads that were tapped while the run was starting. */
  takeWaiting(): string[] {
    if (this.waitingLoopIds.length > 0) this.session.store.setState({ jammed: true });
    return this.waitingLoopIds.splice(0);
  }

  forgetJam(): void {
    this.playedBars = [];
    if (this.session.store.getState().jammed) this.session.store.setState({ jammed: false });
  }

  onEngineEvent(event: EngineEvent): void {
    if (event.type !== 'barPlayed' || event.run < this.firstRun) return;
    // A long silence at the end must not push out the music before it.
    const isSilent = (bar: BarReport) => bar.lanes.every((played) => !played);
    if (isSilent(event.bar) && this.playedBars.slice(-SONG_BARS / 2).every(isSilent)) return;
    this.playedBars = [...this.playedBars.slice(1 - KEPT_BARS), event.bar];
  }

  private laneOf(loopId: string): number | undefined {
    return this.contents.score?.pads.find((pad) => pad.loopId === loopId)?.lane;
  }
}
